import type { TreeEnsemble } from './treeEnsemble';

/** The classifiers of layout analysis, in the order in which they run. */
export interface LayoutModel {
  /** `ROLES` from a segment and its neighbours. */
  initialRole: TreeEnsemble;
  /** `ROLES` again, given the initial roles of the whole page. */
  role: TreeEnsemble;
  /** Whether a segment belongs to the same item as a neighbour. */
  link: TreeEnsemble;
  /** Whether a price is an item's first price. */
  price: TreeEnsemble;
  /** `BOUNDARY_KINDS` of a position in a name line. */
  boundary: TreeEnsemble;
}
