import { calculateSum, findMinimum } from '../collections';
import { ALTERNATIVE_PATTERN, hasOnlyCues } from '../text/cues';
import { isExplicitPrice } from '../text/prices';
import { describePriceCadence } from './features/priceCadence';
import { getGapEm } from './features/relations';
import { isLegendLine, isStatementLine, isWarningLine } from './noteLines';
import {
  completesHyphenatedWord,
  completesOpenName,
  completesRowName,
  describesLeftName,
  findGroupEntries,
  isBareHeading,
  isCodedEntry,
  isOption,
  isPricedEntry,
  MAX_LINE_GAP_EM,
  mustStartItem,
} from './roleRules';
import { getRoleProbability, type Role, type RoleProbabilities, ROLES } from './roles';
import { getOwnPrice, type Segment } from './segments';
import { findTranslatedNames } from './translatedNames';

const MIN_NAME_PROBABILITY = 0.4;
const MIN_UNPRICED_NAME_PROBABILITY = 0.5;
const MIN_BILINGUAL_SHARE = 0.3;

function isBesideWords({ left, box, line }: Segment): boolean {
  return (
    left !== undefined &&
    left.profile.letterCount >= 2 &&
    box.left - left.box.right < MAX_LINE_GAP_EM * line.fontSize
  );
}

function selectProbableRole(
  segment: Segment,
  probabilities: RoleProbabilities,
  isBilingual: boolean
): Role {
  const { profile } = segment;
  const isNote =
    (isLegendLine(segment) || isStatementLine(segment) || isWarningLine(segment)) &&
    !getOwnPrice(segment)?.prices.some(isExplicitPrice);
  // An order form has a line for the total.
  const isFormLabel = profile.food.foodCoverage === 0 && hasOnlyCues(profile.foldedText, 'receipt');
  if (profile.letterCount < 2 || isNote || isFormLabel) return 'other';
  if (ALTERNATIVE_PATTERN.test(segment.text))
    return getRoleProbability(probabilities, segment.below, 'description') > 0.5
      ? 'description'
      : 'other';
  if (completesHyphenatedWord(segment)) return 'continuation';
  const [isPriced] = describePriceCadence(
    segment,
    (other) => getRoleProbability(probabilities, other, 'name') >= MIN_NAME_PROBABILITY
  );
  // A line in the type of the names that follows no other line closely starts a name.
  const canContinue =
    (getGapEm(segment, segment.above) < MAX_LINE_GAP_EM &&
      !ALTERNATIVE_PATTERN.test(segment.above?.text ?? '')) ||
    isBesideWords(segment);
  const nameProbability = calculateSum<Role>(
    canContinue ? ['name'] : ['name', 'continuation'],
    (role) => getRoleProbability(probabilities, segment, role)
  );
  const isName =
    nameProbability >= (isPriced ? MIN_NAME_PROBABILITY : MIN_UNPRICED_NAME_PROBABILITY);
  const candidates = ROLES.filter(
    (candidate) => (candidate !== 'alternate' || isBilingual) && (candidate !== 'name' || isPriced)
  );
  const role = isName
    ? 'name'
    : findMinimum(
        candidates,
        (candidate) => -getRoleProbability(probabilities, segment, candidate)
      );
  return role === 'name' && isOption(segment) ? 'other' : (role ?? 'other');
}

/** Returns the most probable role of each segment, corrected where wording or prices settle it. */
export function selectRoles(
  segments: readonly Segment[],
  probabilities: RoleProbabilities
): Role[] {
  const countRole = (role: Role) =>
    calculateSum(segments, (segment) => getRoleProbability(probabilities, segment, role));
  const isBilingual = countRole('alternate') >= MIN_BILINGUAL_SHARE * countRole('name');
  const roles = segments.map((segment) => selectProbableRole(segment, probabilities, isBilingual));
  for (const segment of segments) {
    const entries = getOwnPrice(segment)?.isPricePerUnit ? findGroupEntries(segment) : [];
    if (entries.length > 1) {
      roles[segment.index] = 'heading';
      for (const { index } of entries) roles[index] = 'name';
    } else if (
      segment.profile.letterCount >= 2 &&
      (mustStartItem(segment, roles) ||
        isCodedEntry(segment, roles) ||
        isPricedEntry(segment, roles))
    )
      roles[segment.index] = 'name';
  }
  for (const segment of segments) {
    if (roles[segment.index] !== 'name') continue;
    if (describesLeftName(segment, roles)) roles[segment.index] = 'description';
    else if (completesOpenName(segment, roles) || completesRowName(segment, roles))
      roles[segment.index] = 'continuation';
    else if (isBareHeading(segment, roles)) roles[segment.index] = 'heading';
  }
  for (const { name, translation } of findTranslatedNames(segments, roles)) {
    roles[name.index] = 'name';
    roles[translation.index] = 'alternate';
  }
  if (roles.includes('name')) return roles;
  // A close-up of a line or two gives the classifier no context.
  const isDishLine = (segment: Segment) =>
    !isLegendLine(segment) &&
    segment.profile.letterCount >= 2 &&
    (segment.profile.hasMarks || getOwnPrice(segment));
  return segments.map((segment) =>
    isDishLine(segment) ? 'name' : (roles[segment.index] ?? 'other')
  );
}
