import type { Classifier } from './inference/classifier';

/** The classifiers of layout analysis, in the order in which they run. */
export interface LayoutModel {
  /** `ROLES` of a segment. */
  role: Classifier;
  /** Whether a segment belongs to the same item as a neighbour. */
  link: Classifier;
  /** Whether a price is an item's first price. */
  price: Classifier;
  /** `BOUNDARY_KINDS` of a position in a name line. */
  boundary: Classifier;
}
