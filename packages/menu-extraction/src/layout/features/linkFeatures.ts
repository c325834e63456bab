import { findMinimum } from '../../collections';
import { getCenterY, getOverlapX, isSameRow } from '../geometry';
import { createFeatureVector, type GraphNode } from '../inference/graph';
import { type RoleProbabilities, ROLES } from '../roles';
import { getWordNeighbor, type Segment } from '../segments';
import { allowMissing, compareSegments } from './relations';
import { summarizeSegment } from './wordingFeatures';

/** The number of preceding segments that are searched for a diagonal neighbour. */
const SEARCH_WINDOW = 24;
const NO_PROBABILITIES = ROLES.map(() => -1);

interface LinkCandidate extends GraphNode {
  parent: Segment;
}

const compareIfPresent = allowMissing(compareSegments);

/** Finds a short name above an indented description, which `above` misses for lack of overlap. */
function findDiagonalNeighbor(segment: Segment, segments: readonly Segment[]): Segment | undefined {
  return findMinimum(
    segments.slice(Math.max(0, segment.index - SEARCH_WINDOW), segment.index),
    ({ box, profile }) =>
      profile.letterCount < 2 || isSameRow(box, segment.box) || box.left > segment.box.right
        ? Infinity
        : getCenterY(segment.box) -
          getCenterY(box) +
          0.3 * Math.max(0, -getOverlapX(box, segment.box))
  );
}

/** Returns the neighbours that `segment` may share an item with. */
export function findLinkCandidates(
  segment: Segment,
  segments: readonly Segment[],
  probabilities: RoleProbabilities
): LinkCandidate[] {
  const getProbabilities = (other?: Segment) =>
    (other && probabilities[other.index]) ?? NO_PROBABILITIES;
  const left = getWordNeighbor(segment, 'left');
  const neighbors = [segment.above, left, findDiagonalNeighbor(segment, segments)];
  const sharedFeatures = createFeatureVector(
    summarizeSegment(segment),
    getProbabilities(segment),
    [segment.left !== left, segment.start > 0],
    ...[...neighbors, segment.below].flatMap((other) => [
      compareIfPresent(segment, other),
      getProbabilities(other),
    ])
  );
  return [...new Set(neighbors)]
    .filter((parent) => parent !== undefined)
    .map((parent) => ({
      parent,
      relations: [],
      features: createFeatureVector(
        neighbors.map((neighbor) => neighbor === parent),
        compareSegments(segment, parent),
        summarizeSegment(parent),
        getProbabilities(parent),
        sharedFeatures
      ),
    }));
}
