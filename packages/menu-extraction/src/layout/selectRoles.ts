import { calculateSum, findMinimum } from '../collections';
import { startsWithCue } from '../text/cues';
import { isExplicitPrice } from '../text/prices';
import { describePriceCadence } from './features/priceCadence';
import { getGapEm, getStyleDistance } from './features/relations';
import { isLegendLine, isStatementLine, isWarningLine } from './noteLines';
import {
  getRoleProbability,
  MEMBER_ROLES,
  type Role,
  type RoleProbabilities,
  ROLES,
} from './roles';
import { getOwnPrice, getRowPrice, type Segment } from './segments';
import { findTranslatedNames } from './translatedNames';

const MIN_NAME_PROBABILITY = 0.4;
const MIN_UNPRICED_NAME_PROBABILITY = 0.5;
const MIN_BILINGUAL_SHARE = 0.3;
const ITEM_ROLES = new Set<Role | undefined>(['name', ...MEMBER_ROLES]);
const MAX_LINE_GAP_EM = 2;
const MAX_WRAPPED_LINE_GAP_EM = 0.8;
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

function selectProbableRole(
  segment: Segment,
  probabilities: RoleProbabilities,
  isBilingual: boolean
): Role {
  const { profile } = segment;
  const isNote =
    (isLegendLine(segment) || isStatementLine(segment) || isWarningLine(segment)) &&
    !getOwnPrice(segment)?.prices.some(isExplicitPrice);
  if (profile.letterCount < 2 || isNote) return 'other';
  if (completesHyphenatedWord(segment)) return 'continuation';
  const [isPriced] = describePriceCadence(
    segment,
    (other) => getRoleProbability(probabilities, other, 'name') >= MIN_NAME_PROBABILITY
  );
  const isName =
    getRoleProbability(probabilities, segment, 'name') >=
    (isPriced ? MIN_NAME_PROBABILITY : MIN_UNPRICED_NAME_PROBABILITY);
  const candidates = ROLES.filter(
    (candidate) => (candidate !== 'alternate' || isBilingual) && (candidate !== 'name' || isPriced)
  );
  const role = isName
    ? 'name'
    : findMinimum(
        candidates,
        (candidate) => -getRoleProbability(probabilities, segment, candidate)
      );
  const isOption =
    startsWithCue(profile.foldedText, 'addOnOnly') ||
    (profile.isSizeLabel && profile.food.dishTermCount === 0);
  return role === 'name' && isOption ? 'other' : (role ?? 'other');
}

/** Returns whether `segment` reads as a short name on its own, unlike a part of a sentence. */
function isListEntry({ profile }: Segment): boolean {
  const isFragment =
    profile.startsLowerCase || profile.startsWithConnector || profile.endsWithConnector;
  return (
    profile.wordCount <= MAX_LIST_ENTRY_WORD_COUNT &&
    profile.commaCount === 0 &&
    !profile.hasServing &&
    !isFragment
  );
}

/** Returns whether `segment` is a dish with allergen codes but no price, set like the name above. */
function isCodedEntry(segment: Segment, roles: readonly Role[]): boolean {
  const { above, profile } = segment;
  if (!above || roles[above.index] !== 'name' || !profile.hasMarks || !getOwnPrice(above))
    return false;
  return (
    isListEntry(segment) &&
    isListEntry(above) &&
    getStyleDistance(segment, above) < MAX_SAME_STYLE_DISTANCE / 3
  );
}

/** Returns whether `segment` is a phrase such as "with rice and peas" beside a name without a price. */
function describesLeftName(segment: Segment, roles: readonly Role[]): boolean {
  const { left, profile } = segment;
  if (!left || roles[left.index] !== 'name' || left.prices.length > 0 || left.priceBelow)
    return false;
  return profile.startsLowerCase && (profile.startsWithConnector || !left.profile.startsLowerCase);
}

/** Returns whether `segment` completes an unpriced name above it, such as "Grilled salmon with". */
function completesOpenName(segment: Segment, roles: readonly Role[]): boolean {
  const { above } = segment;
  if (!above || roles[above.index] !== 'name' || segment.priceAbove || segment.hasItemNumber)
    return false;
  // A final single letter may be an allergen code instead of a connector.
  return (
    above.profile.endsWithConnector &&
    /(?:\p{L}{2}|&)$/u.test(above.text) &&
    !(getOwnPrice(above) && getOwnPrice(segment)) &&
    getGapEm(segment, above) < MAX_WRAPPED_LINE_GAP_EM
  );
}

/** Returns whether `segment` is a word such as "Desserts", without a price, above a priced name. */
function isBareHeading(segment: Segment, roles: readonly Role[]): boolean {
  const { below, profile } = segment;
  if (!profile.isHeadingTerm || profile.hasMarks || getOwnPrice(segment) || segment.priceBelow)
    return false;
  return below !== undefined && roles[below.index] === 'name' && getOwnPrice(below) !== undefined;
}

/** Returns the foods that are listed without prices below a line such as "Tacos, 4.00 each". */
function findGroupEntries(heading: Segment): Segment[] {
  const entries: Segment[] = [];
  for (let entry = heading.below; entry; entry = entry.below) {
    const previous = entries.at(-1);
    if (
      !isListEntry(entry) ||
      getRowPrice(entry) ||
      getGapEm(entry, previous ?? heading) > MAX_LINE_GAP_EM
    )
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
      (mustStartItem(segment, roles) || isCodedEntry(segment, roles))
    )
      roles[segment.index] = 'name';
  }
  for (const segment of segments) {
    if (roles[segment.index] !== 'name') continue;
    if (describesLeftName(segment, roles)) roles[segment.index] = 'description';
    else if (completesOpenName(segment, roles)) roles[segment.index] = 'continuation';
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
