import { calculateSum } from '../../collections';
import { getRoleProbability, type Role, type RoleProbabilities, ROLES } from '../roles';
import { getRowPrice, getWordNeighbor, type Segment } from '../segments';
import { createFeatureVector, type FeatureList, type FeatureVector } from '../treeEnsemble';
import { allowMissing, compareSegments, getGapEm } from './relations';
import type { DescribedSegment } from './segmentFeatures';
import { averageOverGroup } from './styleGroups';

const MAX_CHAIN_LENGTH = 25;
const ABSENT_PROBABILITIES = ROLES.map(() => -1);

function getTraits(segment: Segment): FeatureVector {
  const { style, profile } = segment;
  return createFeatureVector([
    style.logFontSize,
    style.logAdvance,
    segment.leadingStyle.logStrokeWidth,
    style.slant,
    profile.leadingUpperCaseShare,
    profile.startsLowerCase,
    Math.log(1 + profile.letterCount),
    getRowPrice(segment) !== undefined,
    segment.hasItemNumber || segment.hasBullet || profile.startsWithDigit,
    Math.min(3, getGapEm(segment, segment.above)),
  ]);
}

/** Returns a function that compares a segment with the page's typical segment of `role`. */
function createRoleComparer(segments: Segment[], probabilities: RoleProbabilities, role: Role) {
  const rows = segments.map((segment) => ({
    traits: getTraits(segment),
    weight: getRoleProbability(probabilities, segment, role) ** 2,
  }));
  const totalWeight = calculateSum(rows, (row) => row.weight) + 1e-6;
  const means = Array.from(
    rows[0]?.traits ?? [],
    (_, index) => calculateSum(rows, (row) => row.weight * (row.traits[index] ?? 0)) / totalWeight
  );
  return (traits: FeatureVector): FeatureList => [
    totalWeight / segments.length,
    ...means.map((mean, index) => (traits[index] ?? 0) - mean),
  ];
}

/** Follows `direction` from `segment` to the first probable segment of `role`. */
function findInColumn(
  segment: Segment,
  direction: 'above' | 'below',
  probabilities: RoleProbabilities,
  role: Role
) {
  let pricedCount = 0;
  let other = segment[direction];
  for (let stepCount = 1; other && stepCount < MAX_CHAIN_LENGTH; stepCount += 1) {
    if (getRoleProbability(probabilities, other, role) > 0.5)
      return { other, stepCount, pricedCount };
    if (getRowPrice(other) ?? other.priceBelow) pricedCount += 1;
    other = other[direction];
  }
  return { other: undefined, stepCount: MAX_CHAIN_LENGTH, pricedCount };
}

const describeColumnNeighbor = allowMissing((segment, other) => [
  ...compareSegments(segment, other),
  (getRowPrice(other) ?? other.priceBelow) !== undefined,
  other.profile.hasAddOn,
  other.profile.hasChoice || other.profile.endsWithColon,
]);

/** Extends each segment's features with the roles that the previous pass gave to the page. */
export function describeContexts(
  segments: readonly Segment[],
  describedSegments: readonly DescribedSegment[],
  probabilities: RoleProbabilities
): FeatureVector[] {
  const getProbabilities = (segment?: Segment) =>
    (segment && probabilities[segment.index]) ?? ABSENT_PROBABILITIES;
  const wordSegments = describedSegments.map(({ segment }) => segment);
  const roleComparers = (['name', 'description', 'heading'] as const).map((role) =>
    createRoleComparer(wordSegments, probabilities, role)
  );
  const rows = segments.map((segment) =>
    createFeatureVector(getProbabilities(segment), [
      getRoleProbability(probabilities, segment.above, 'name'),
      getRoleProbability(probabilities, segment.below, 'name'),
      getRoleProbability(probabilities, segment.below, 'description'),
    ])
  );
  return describedSegments.map(({ segment, groups, features }) => {
    const { above, below } = segment;
    const neighbors = [
      segment,
      above,
      below,
      above?.above,
      below?.below,
      getWordNeighbor(segment, 'left'),
      getWordNeighbor(segment, 'right'),
    ];
    const columnNeighbors = [
      findInColumn(segment, 'above', probabilities, 'name'),
      findInColumn(segment, 'below', probabilities, 'name'),
      findInColumn(segment, 'above', probabilities, 'heading'),
    ];
    const traits = getTraits(segment);
    return createFeatureVector(
      features,
      ...neighbors.map(getProbabilities),
      averageOverGroup(groups.page, rows),
      averageOverGroup(groups.column, rows),
      ...roleComparers.map((compareWithRole) => compareWithRole(traits)),
      ...columnNeighbors.map(({ other, stepCount, pricedCount }) => [
        stepCount,
        pricedCount,
        ...describeColumnNeighbor(segment, other),
      ])
    );
  });
}
