import type { Boundary } from '../../src/layout/nameBoundaries';
import type { Role } from '../../src/layout/roles';
import type { Segment } from '../../src/layout/segments';

export interface SegmentLabel {
  /** The roles that the segment may have. */
  roles: readonly Role[];
  /** The item that the segment belongs to: null for none, and undefined when that is unknown. */
  itemIndex?: number | null;
  /** For a name line whose text is known: the positions at which a name ends. */
  boundaries?: Boundary[];
}

export interface TrainingPage {
  segments: Segment[];
  labels: Map<Segment, SegmentLabel>;
  /** The segment with each item's first price; null for an item without one, absent if unknown. */
  prices: Map<number, Segment | null>;
}
