import { findMinimum } from '../collections';
import { startsWithCue } from '../text/cues';
import { isLegendText } from '../text/legend';
import { isExplicitPrice } from '../text/prices';
import { getGapEm, getStyleDistance } from './features/relations';
import { getRoleProbability, type Role, type RoleProbabilities, ROLES } from './roles';
import { getRowPrice, getWordNeighbor, type Segment } from './segments';

const MIN_NAME_PROBABILITY = 0.45;
const ITEM_ROLES = new Set<Role | undefined>(['name', 'continuation', 'alternate', 'description']);
const MAX_LINE_GAP_EM = 2;
const MAX_LIST_ENTRY_WORD_COUNT = 4;
const MAX_SAME_STYLE_DISTANCE = 9;

/** Returns whether `segment` completes a word that is hyphenated at the end of the line above. */
export function completesHyphenatedWord(segment: Segment): boolean {
  const { above } = segment;
  return (
    above !== undefined &&
    above.prices.length === 0 &&
    /\p{L}{2}[-\u00ad‐]$/u.test(above.text.slice(-3)) &&
    segment.profile.startsLowerCase &&
    getGapEm(segment, above) < MAX_LINE_GAP_EM
  );
}

export function isLegendLine({ profile, text }: Segment): boolean {
  return profile.legendEntryCount > 0 && isLegendText(text);
}

/** Returns whether `segment` warns of allergens in general, unlike "Allergens: milk" under a dish. */
export function isWarningLine({ profile }: Segment): boolean {
  return profile.hasWarning && !/^\W?al+erg\w+ ?:/.test(profile.foldedText);
}

/** Returns the price on `segment`'s row, unless other words are nearer to it. */
function getOwnPrice(segment: Segment | undefined): Segment | undefined {
  const price = segment && getRowPrice(segment);
  return price && (price === segment || getWordNeighbor(price, 'left') === segment)
    ? price
    : undefined;
}

function selectProbableRole(segment: Segment, probabilities: RoleProbabilities): Role {
  const { profile } = segment;
  const isNote =
    (isLegendLine(segment) || isWarningLine(segment)) &&
    !getOwnPrice(segment)?.prices.some(isExplicitPrice);
  if (profile.letterCount < 2 || isNote) return 'other';
  if (completesHyphenatedWord(segment)) return 'continuation';
  const isName = getRoleProbability(probabilities, segment, 'name') >= MIN_NAME_PROBABILITY;
  const role = isName
    ? 'name'
    : findMinimum(ROLES, (candidate) => -getRoleProbability(probabilities, segment, candidate));
  const isOption =
    startsWithCue(profile.foldedText, 'addOnOnly') ||
    (profile.isSizeLabel && profile.food.dishTermCount === 0);
  return role === 'name' && isOption ? 'other' : (role ?? 'other');
}

/** Returns the foods that are listed without prices below a line such as "Tacos, 4.00 each". */
function findGroupEntries(heading: Segment): Segment[] {
  const entries: Segment[] = [];
  for (let entry = heading.below; entry; entry = entry.below) {
    const {
      wordCount,
      commaCount,
      startsLowerCase,
      startsWithConnector,
      endsWithConnector,
      hasServing,
    } = entry.profile;
    const previous = entries.at(-1);
    const isProse =
      wordCount > MAX_LIST_ENTRY_WORD_COUNT ||
      commaCount > 0 ||
      startsLowerCase ||
      startsWithConnector ||
      endsWithConnector ||
      hasServing;
    if (isProse || getRowPrice(entry) || getGapEm(entry, previous ?? heading) > MAX_LINE_GAP_EM)
      break;
    if (previous && getStyleDistance(previous, entry) > MAX_SAME_STYLE_DISTANCE) break;
    entries.push(entry);
  }
  return entries;
}

/** Returns whether `segment` must start an item, because its `role` leaves a price unexplained. */
function mustStartItem(segment: Segment, roles: readonly Role[]): boolean {
  const { above, below, profile } = segment;
  const role = roles[segment.index];
  const price = getOwnPrice(segment);
  if (role === 'continuation' || role === 'alternate')
    return Boolean(
      price?.prices.some(isExplicitPrice) &&
      getOwnPrice(above) &&
      above &&
      roles[above.index] === 'name'
    );
  if (below && completesHyphenatedWord(below)) {
    const followsUnpricedItem = above && ITEM_ROLES.has(roles[above.index]) && !getOwnPrice(above);
    return (
      getOwnPrice(below) !== undefined &&
      !followsUnpricedItem &&
      !profile.startsLowerCase &&
      !profile.hasAddOn
    );
  }
  const nextName = [below, below?.below].find((next) => next && roles[next.index] === 'name');
  return (
    role === 'heading' &&
    profile.food.foodCoverage > 0 &&
    price !== undefined &&
    getOwnPrice(nextName) !== undefined
  );
}

/** Returns the most probable role of each segment, corrected where wording or prices settle it. */
export function selectRoles(
  segments: readonly Segment[],
  probabilities: RoleProbabilities
): Role[] {
  const roles = segments.map((segment) => selectProbableRole(segment, probabilities));
  for (const segment of segments) {
    const entries = getOwnPrice(segment)?.isPricePerUnit ? findGroupEntries(segment) : [];
    if (entries.length > 1) {
      roles[segment.index] = 'heading';
      for (const { index } of entries) roles[index] = 'name';
    } else if (mustStartItem(segment, roles)) roles[segment.index] = 'name';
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
