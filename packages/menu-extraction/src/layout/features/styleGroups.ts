import { getAlignmentOffset, getCenterY } from '../geometry';
import type { Segment } from '../segments';
import type { FeatureList } from '../treeEnsemble';
import { getStyleDistance } from './relations';

const MAX_STYLE_DISTANCE = 9;
const COLUMN_TOLERANCE_EM = 1;
const COLUMN_REACH_EM = 15;
/** Keeps the mean of an almost empty group near zero. */
const PRIOR_WEIGHT = 0.05;

/** Other segments, weighted by their similarity to one segment. */
interface PeerGroup {
  indexes: number[];
  weights: number[];
  totalWeight: number;
}

export interface StyleGroups {
  /** The segments in a similar type style anywhere on the page. */
  page: PeerGroup;
  /** Those of them that are nearby and aligned. */
  column: PeerGroup;
}

function addPeer(group: PeerGroup, index: number, weight: number): void {
  group.indexes.push(index);
  group.weights.push(weight);
  group.totalWeight += weight;
}

/** A menu sets all lines of one role alike, so a segment's peers are evidence of its role. */
export function findStyleGroups(segment: Segment, wordSegments: readonly Segment[]): StyleGroups {
  const page: PeerGroup = { indexes: [], weights: [], totalWeight: 0 };
  const column: PeerGroup = { indexes: [], weights: [], totalWeight: 0 };
  const em = segment.line.fontSize;
  for (const other of wordSegments) {
    const distance = getStyleDistance(segment, other);
    if (other === segment || distance > MAX_STYLE_DISTANCE) continue;
    const weight = Math.exp(-distance / 2);
    addPeer(page, other.index, weight);
    if (getAlignmentOffset(segment.box, other.box) > COLUMN_TOLERANCE_EM * em) continue;
    const distanceEm = Math.abs(getCenterY(segment.box) - getCenterY(other.box)) / em;
    addPeer(column, other.index, weight * Math.exp(-distanceEm / COLUMN_REACH_EM));
  }
  return { page, column };
}

/** Returns the weighted mean over `group` of each column of `rows`, which has a row per segment. */
export function averageOverGroup(group: PeerGroup, rows: readonly Float32Array[]): FeatureList {
  const sums = new Float64Array(rows[0]?.length ?? 0);
  group.indexes.forEach((segmentIndex, peerIndex) => {
    const row = rows[segmentIndex];
    const weight = (group.weights[peerIndex] ?? 0) / (group.totalWeight + PRIOR_WEIGHT);
    for (let index = 0; index < sums.length; index += 1)
      sums[index] = (sums[index] ?? 0) + weight * (row?.[index] ?? 0);
  });
  return Array.from(sums);
}
