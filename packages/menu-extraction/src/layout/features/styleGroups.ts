import { getAlignmentOffset, getCenterY } from '../geometry';
import type { Edges, FeatureVector } from '../inference/graph';
import type { Segment } from '../segments';
import { getStyleDistance } from './relations';

const MAX_STYLE_DISTANCE = 7;
const COLUMN_TOLERANCE_EM = 1;
const COLUMN_REACH_EM = 12;
/** Keeps the mean of an almost empty group near zero. */
const PRIOR_WEIGHT = 0.05;

/** Other segments, weighted by their share of the group's similarity to one segment. */
interface PeerGroup extends Edges {
  totalSimilarity: number;
}

function addPeer(group: PeerGroup, index: number, similarity: number): void {
  group.indexes.push(index);
  group.weights.push(similarity);
  group.totalSimilarity += similarity;
}

/**
 * A menu sets all lines of one role alike, so a segment's peers are evidence of its role. Returns,
 * for each of `segments`, those in a similar type style on the `page` and in its own `column`.
 */
export function findStyleGroups(
  segments: readonly Segment[]
): { page: PeerGroup; column: PeerGroup }[] {
  const createGroup = (): PeerGroup => ({ indexes: [], weights: [], totalSimilarity: 0 });
  const groups = segments.map(() => ({ page: createGroup(), column: createGroup() }));
  segments.forEach((segment, index) => {
    for (let otherIndex = 0; otherIndex < index; otherIndex += 1) {
      const other = segments[otherIndex]!;
      const distance = getStyleDistance(segment, other);
      if (distance > MAX_STYLE_DISTANCE) continue;
      const similarity = Math.exp(-distance / 2);
      addPeer(groups[index]!.page, otherIndex, similarity);
      addPeer(groups[otherIndex]!.page, index, similarity);
      const em = segment.line.fontSize;
      if (getAlignmentOffset(segment.box, other.box) > COLUMN_TOLERANCE_EM * em) continue;
      const distanceEm = Math.abs(getCenterY(segment.box) - getCenterY(other.box)) / em;
      const columnSimilarity = similarity * Math.exp(-distanceEm / COLUMN_REACH_EM);
      addPeer(groups[index]!.column, otherIndex, columnSimilarity);
      addPeer(groups[otherIndex]!.column, index, columnSimilarity);
    }
  });
  for (const group of groups.flatMap(({ page, column }) => [page, column]))
    group.weights = group.weights.map((weight) => weight / (group.totalSimilarity + PRIOR_WEIGHT));
  return groups;
}

/** Returns the weighted mean of the `rows` that `group` refers to. */
export function averageOverGroup(
  { indexes, weights }: Edges,
  rows: readonly FeatureVector[]
): FeatureVector {
  const sums = new Float32Array(rows[0]?.length ?? 0);
  for (let edge = 0; edge < indexes.length; edge += 1) {
    const row = rows[indexes[edge]!]!;
    const weight = weights[edge]!;
    for (let index = 0; index < sums.length; index += 1) sums[index]! += weight * row[index]!;
  }
  return sums;
}
