import { startsWithCue } from '../text/cues';
import { isExplicitPrice } from '../text/prices';
import { getGapEm, getStyleDistance } from './features/relations';
import { getAlignmentOffset } from './geometry';
import { MEMBER_ROLES, type Role } from './roles';
import { getOwnPrice, getRowPrice, type Segment } from './segments';

const ITEM_ROLES = new Set<Role | undefined>(['name', ...MEMBER_ROLES]);
export const MAX_LINE_GAP_EM = 2;
const MAX_WRAPPED_LINE_GAP_EM = 0.8;
const MAX_WORD_GAP_EM = 1.6;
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
export function isCodedEntry(segment: Segment, roles: readonly Role[]): boolean {
  const { above, profile } = segment;
  if (!above || roles[above.index] !== 'name' || !profile.hasMarks || !getOwnPrice(above))
    return false;
  return (
    isListEntry(segment) &&
    isListEntry(above) &&
    getStyleDistance(segment, above) < MAX_SAME_STYLE_DISTANCE / 3
  );
}

/** Returns whether `segment` is a dish with a price, set exactly like the priced name above. */
export function isPricedEntry(segment: Segment, roles: readonly Role[]): boolean {
  const { above, profile, box, line } = segment;
  if (
    !above ||
    roles[above.index] !== 'name' ||
    !['description', 'other'].includes(roles[segment.index] ?? '')
  )
    return false;
  return (
    [above, segment].every((entry) => getOwnPrice(entry)?.prices.some(isExplicitPrice)) &&
    isListEntry(segment) &&
    profile.food.dishTermCount > 0 &&
    !profile.hasAddOn &&
    getAlignmentOffset(box, above.box) < line.fontSize / 2 &&
    getStyleDistance(segment, above) < MAX_SAME_STYLE_DISTANCE / 3
  );
}

/** Returns whether `segment` is a phrase such as "with rice and peas" beside a name without a price. */
export function describesLeftName(segment: Segment, roles: readonly Role[]): boolean {
  const { left, profile } = segment;
  if (!left || roles[left.index] !== 'name' || left.prices.length > 0 || left.priceBelow)
    return false;
  return profile.startsLowerCase && (profile.startsWithConnector || !left.profile.startsLowerCase);
}

/** Returns whether `segment` completes an unpriced name above it, such as "Grilled salmon with". */
export function completesOpenName(segment: Segment, roles: readonly Role[]): boolean {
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

/** Returns whether `segment` holds the price of an unpriced name that only a wide space separates. */
export function completesRowName(segment: Segment, roles: readonly Role[]): boolean {
  const { left, above, below, box, line } = segment;
  if (!left || roles[left.index] !== 'name' || left.prices.length > 0 || left.priceBelow)
    return false;
  return (
    box.left - left.box.right < MAX_WORD_GAP_EM * line.fontSize &&
    getOwnPrice(segment) !== undefined &&
    !segment.hasBullet &&
    !segment.hasItemNumber &&
    [left, segment].every(({ profile }) => profile.script === 'latin') &&
    ![above, below].every(
      (other) => other && Math.abs(other.box.left - box.left) < line.fontSize / 2
    )
  );
}

/** Returns whether `segment` is a word such as "Desserts", without a price or a description. */
export function isBareHeading(segment: Segment, roles: readonly Role[]): boolean {
  const { below, profile } = segment;
  if (!profile.isHeadingTerm || profile.hasMarks || getOwnPrice(segment) || segment.priceBelow)
    return false;
  return (
    below !== undefined &&
    (roles[below.index] === 'name' || getGapEm(segment, below) > MAX_LINE_GAP_EM)
  );
}

/** "Extra shrimp" is an add-on, and "Extra large pizza" is a dish. */
const ADD_ON_NAME_PATTERN =
  /^extra (?!large|small|big|long|thi[cn]|cris|crun|spicy|hot|dry|virgin|special|value|cheesy|brut|anejo|stout|grande|gross)/;
const ADD_ON_SUFFIX_PATTERN = /^[^(]{2,}(?:추가|追加)$/;

/** Returns whether `segment` is an add-on, a size, or the first of several priced fillings. */
export function isOption({ profile, right, line, prices }: Segment): boolean {
  if (
    startsWithCue(profile.foldedText, 'addOnOnly') ||
    ADD_ON_SUFFIX_PATTERN.test(profile.foldedText)
  )
    return true;
  if (
    ADD_ON_NAME_PATTERN.test(profile.foldedText) &&
    profile.food.dishTermCount + profile.food.ingredientTermCount < 2
  )
    return true;
  const startsFillingList =
    prices.length > 0 &&
    [right, right?.right].every(
      (next) =>
        next?.line === line &&
        line.text.startsWith(',', next.start) &&
        next.prices.length > 0 &&
        next.profile.wordCount === 1 &&
        next.profile.food.dishTermCount === 0
    );
  return profile.food.dishTermCount === 0 && (profile.isSizeLabel || startsFillingList);
}

/** Returns the foods that are listed without prices below a line such as "Tacos, 4.00 each". */
export function findGroupEntries(heading: Segment): Segment[] {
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
export function mustStartItem(segment: Segment, roles: readonly Role[]): boolean {
  const { above, below, profile } = segment;
  const role = roles[segment.index];
  const price = getOwnPrice(segment);
  if (role === 'continuation' || role === 'alternate')
    return Boolean(
      !profile.startsWithConnector &&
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
    !profile.isHeadingTerm &&
    profile.food.foodCoverage > 0 &&
    price !== undefined &&
    getOwnPrice(nextName)?.prices.some(isExplicitPrice) === price.prices.some(isExplicitPrice)
  );
}
