import { getAlignmentOffset, getCenterY, getOverlapX } from '../geometry';
import type { Segment } from '../segments';

const COLUMN_TOLERANCE_EM = 1.5;
const RUN_GAP_FACTOR = 1.7;

/** The position of a segment among the aligned segments of its kind. */
interface ColumnPosition {
  previous?: Segment;
  next?: Segment;
  /** Counts of segments before and after: in the whole column, then in the evenly spaced run. */
  ranks: number[];
}

export function findColumnPositions(segments: readonly Segment[]): Map<Segment, ColumnPosition> {
  const countRun = (start: Segment, others: Segment[], pitch: number) => {
    const breakIndex = others.findIndex(
      ({ box }, index) =>
        Math.abs(getCenterY(box) - getCenterY((others[index - 1] ?? start).box)) >
        RUN_GAP_FACTOR * pitch
    );
    return breakIndex < 0 ? others.length : breakIndex;
  };
  return new Map(
    segments.map((segment) => {
      const column = segments.filter(
        ({ box }) =>
          getOverlapX(box, segment.box) > 0 &&
          getAlignmentOffset(box, segment.box) < COLUMN_TOLERANCE_EM * segment.line.fontSize
      );
      const before = column.filter(({ index }) => index < segment.index).reverse();
      const after = column.filter(({ index }) => index > segment.index);
      const [previous, next] = [before[0], after[0]];
      const pitch = Math.min(
        ...[previous, next].map((other) =>
          other ? Math.abs(getCenterY(other.box) - getCenterY(segment.box)) : Infinity
        )
      );
      const ranks = [
        before.length,
        after.length,
        countRun(segment, before, pitch),
        countRun(segment, after, pitch),
      ];
      return [segment, { previous, next, ranks }];
    })
  );
}
