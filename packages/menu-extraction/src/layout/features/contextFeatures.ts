import { calculateSum } from '../../collections';
import { getRoleProbability, type Role, type RoleProbabilities, ROLES } from '../roles';
import { getRowPrice, getWordNeighbor, type Segment } from '../segments';
import { createFeatureVector, type FeatureList, type FeatureVector } from '../treeEnsemble';
import { describePriceCadence, findInColumn } from './priceCadence';
import { allowMissing, compareSegments, getGapEm } from './relations';
import type { DescribedSegment } from './segmentFeatures';
import { averageOverGroup } from './styleGroups';

const ABSENT_PROBABILITIES = ROLES.map(() => -1);

function getTraits(segment: Segment, isName: (other: Segment) => boolean): FeatureVector {
  const { style, profile } = segment;
  return createFeatureVector([
    ...describePriceCadence(segment, isName),
    style.logFontSize,
    style.logAdvance,
    segment.leadingStyle.logStrokeWidth,
    style.slant,
    profile.leadingUpperCaseShare,
    profile.startsLowerCase,
    Math.log(1 + profile.letterCount),
    getRowPrice(segment) !== undefined,
    segment.hasItemNumber || segment.hasBullet || profile.startsWithDigit,
    profile.hasDelimiter,
    Math.min(3, getGapEm(segment, segment.above)),
    Math.min(3, getGapEm(segment, segment.below)),
  ]);
}

/** Returns a function that compares traits with those of the page's typical segment of `role`. */
function createRoleComparer(
  traitRows: FeatureVector[],
  probabilities: RoleProbabilities,
  role: Role
) {
  const weights = traitRows.map(
    (_, index) => getRoleProbability(probabilities, { index }, role) ** 2
  );
  const totalWeight = calculateSum(weights, (weight) => weight) + 1e-6;
  const means = Array.from(
    traitRows[0] ?? [],
    (_, column) =>
      traitRows.reduce((sum, row, index) => sum + (weights[index] ?? 0) * (row[column] ?? 0), 0) /
      totalWeight
  );
  return ({ index }: Segment): FeatureList =>
    means.map((mean, column) => (traitRows[index]?.[column] ?? 0) - mean);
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
  const hasRole = (role: Role) => (segment: Segment) =>
    getRoleProbability(probabilities, segment, role) > 0.5;
  const traitRows = segments.map((segment) => getTraits(segment, hasRole('name')));
  const roleComparers = (['name', 'description', 'heading'] as const).map((role) =>
    createRoleComparer(traitRows, probabilities, role)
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
      findInColumn(segment, 'above', hasRole('name')),
      findInColumn(segment, 'below', hasRole('name')),
      findInColumn(segment, 'above', hasRole('heading')),
    ];
    return createFeatureVector(
      features,
      ...neighbors.map(getProbabilities),
      averageOverGroup(groups.page, rows),
      averageOverGroup(groups.column, rows),
      ...roleComparers.map((compareWithRole) => compareWithRole(segment)),
      ...columnNeighbors.map(({ other, stepCount, pricedCount }) => [
        stepCount,
        pricedCount,
        ...describeColumnNeighbor(segment, other),
      ])
    );
  });
}
