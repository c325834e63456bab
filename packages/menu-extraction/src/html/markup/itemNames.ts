import { calculateMean, calculateMedian } from '../../collections';
import { ALTERNATIVE_PATTERN, hasCue } from '../../text/cues';
import { groupBy } from '../groupBy';
import { type Field, getCohesion, startsLine } from './fields';
import { compareProminence, type Phrase, type StyleGroup } from './phrases';
import { findPricedNames } from './pricedNames';

const MIN_GROUP_NAME_SCORE = 0.7;
const MIN_UNPRICED_ITEM_COUNT = 3;
/** With this share of a group priced, its other phrases are items too, such as "market price" ones. */
const MIN_PRICED_SHARE = 0.5;
const MAX_VARIANT_LETTER_COUNT = 14;
const LOOKAHEAD_PHRASE_COUNT = 12;

/** What most phrases of a group are, if that is clear. */
type GroupRole = 'items' | 'headings';

/** Returns the phrases after `phrase`, up to the next one that is like it or more prominent. */
function listFollowers(phrase: Phrase): Phrase[] {
  const followers: Phrase[] = [];
  for (let { next } = phrase; next && followers.length < LOOKAHEAD_PHRASE_COUNT; next = next.next) {
    if (next.group === phrase.group || compareProminence(next.field, phrase.field) > 0) break;
    followers.push(next);
  }
  return followers;
}

function describesFood(phrase?: Phrase): boolean {
  return (phrase?.field.wording.food.foodCoverage ?? 0) > 0.5;
}

/** Returns whether `phrase` is a course above its dishes, or one of a row of links. */
function isCategory({ field: { wording, context }, group, previous, next }: Phrase): boolean {
  const isInList = previous?.group === group || next?.group === group;
  if (wording.isHeadingTerm && !(isInList && wording.hasFood && context.href === undefined))
    return true;
  return (
    isInList && context.rank < 2 && context.hint !== 'name' && !/^#?$/.test(context.href ?? '')
  );
}

/** Returns whether `group` reads like the names of dishes, judged without prices. */
function namesDishes({ phrases, nameScore, isRepetitive }: StyleGroup): boolean {
  return (
    !isRepetitive &&
    nameScore >= MIN_GROUP_NAME_SCORE &&
    calculateMean(phrases, (phrase) => phrase.isMidLine || isCategory(phrase)) < 0.5 &&
    calculateMean(phrases, ({ field, next }) => field.wording.hasFood || describesFood(next)) >= 0.6
  );
}

function isTitle({ field }: Phrase): boolean {
  return field.context.rank > 0 || field.context.hint === 'name';
}

/** Tells "Chicken" and "King Prawn" from the names of dishes. */
function namesVariants(rows: readonly Phrase[]): boolean {
  return (
    rows.length >= 2 &&
    rows.every(
      ({ field, next }, index) =>
        field.wording.letterCount <= MAX_VARIANT_LETTER_COUNT && next === (rows[index + 1] ?? next)
    ) &&
    calculateMean(rows, ({ field }) => field.wording.hasFood) >= 0.5 &&
    calculateMean(rows, ({ field }) => field.wording.food.dishTermCount > 0) < 0.5
  );
}

/** Tells the dishes under a heading from the ingredients and variants under a dish. */
function introducesList(
  phrase: Phrase,
  dishGroups: ReadonlySet<StyleGroup>,
  pricedNames: ReadonlySet<Phrase>,
  groupRole?: GroupRole
): boolean {
  const isAmongItems = groupRole === 'items';
  const { wording, isPricePerUnit, context } = phrase.field;
  const isCourse =
    wording.isHeadingTerm ||
    isPricePerUnit ||
    context.hint === 'section' ||
    hasCue(wording.foldedText, 'menu');
  return [...groupBy(listFollowers(phrase), ({ group }) => group)].some(([group, members]) => {
    const isOnlyDish = (member: Phrase) =>
      isTitle(member) && pricedNames.has(member) && member.field.text !== phrase.field.text;
    if (members.length < 2 && !(isCourse && members.every(isOnlyDish))) return false;
    if (isAmongItems && !isCourse && wording.hasFood && namesVariants(members)) return false;
    const readsAsDishes =
      calculateMean(
        members,
        (member) => isTitle(member) || member.field.wording.food.dishTermCount > 0
      ) > 0.6;
    if (!members.some((member) => pricedNames.has(member)))
      return dishGroups.has(group) && (isCourse || (readsAsDishes && !isAmongItems));
    // A price in the note below a heading does not make that heading an item.
    if (
      pricedNames.has(phrase) &&
      !(groupRole === 'headings' && (readsAsDishes || dishGroups.has(group)))
    )
      return (
        (isCourse &&
          readsAsDishes &&
          members.every(({ field }) => compareProminence(phrase.field, field) > 0)) ||
        members.every(({ field }) => field.context.rank > 1)
      );
    return isCourse || readsAsDishes || !isAmongItems;
  });
}

/** Returns the phrases in the record of a name of another group: its variants and its prose. */
function findNestedNames(fields: readonly Field[], names: ReadonlySet<Phrase>): Phrase[] {
  const namesByGroup = groupBy(names, ({ group }) => group);
  const isProse = (group: StyleGroup) =>
    group.nameScore < 0 || (namesByGroup.get(group)?.length ?? 0) < 0.3 * group.phrases.length;
  return [...namesByGroup].flatMap(([{ nameScore }, members]) => {
    const indexes = members.map(({ field }) => field.index).sort((first, second) => first - second);
    if (indexes.length < 2) return [];
    const recordCohesion = calculateMedian(
      indexes.slice(1).map((index, position) => getCohesion(fields, indexes[position] ?? 0, index))
    );
    return members.flatMap((name) =>
      listFollowers(name).filter(({ field, group, previous }) =>
        getCohesion(fields, name.field.index, field.index) > recordCohesion &&
        field.context !== name.field.context
          ? nameScore - group.nameScore > 0.8
          : previous === name && nameScore - group.nameScore > 1.5 && isProse(group)
      )
    );
  });
}

/** Returns the priced rows, such as "Chicken" and "Steak", below a name without a price. */
function findVariantRows(fields: readonly Field[], names: ReadonlySet<Phrase>): Phrase[] {
  return [...names].flatMap((name) => {
    const followers = listFollowers(name);
    const group = followers.find((follower) => names.has(follower))?.group;
    const rows = followers.filter((follower) => follower.group === group);
    const areVariants =
      name.field.wording.hasFood &&
      namesVariants(rows) &&
      fields
        .slice(name.field.index, rows[0]?.field.index)
        .every(({ prices }) => prices.length === 0);
    return areVariants ? rows : [];
  });
}

/** Returns whether `phrase`, which has no price, is an item like the priced ones in its group. */
function isUnpricedItem(
  { field, group, previous }: Phrase,
  pricedNames: ReadonlySet<Phrase>
): boolean {
  const { wording, context } = field;
  if (wording.isBusinessText) return false;
  if (context.hint === 'name') return true;
  if (wording.isHeadingTerm) return false;
  if (context.rank > 1) return true;
  const mayBeDescription = !group.isStyled && previous !== undefined && pricedNames.has(previous);
  return (
    wording.hasFood &&
    wording.nameScore > 0 &&
    (!mayBeDescription || (wording.food.dishTermCount > 0 && wording.nameScore > 0.55))
  );
}

/** Returns whether `phrase` comes after a name, or as plain text after that name's description. */
function followsName(phrase: Phrase, names: ReadonlySet<Phrase | undefined>): boolean {
  const { previous } = phrase;
  if (!previous || names.has(previous)) return names.has(previous);
  return (
    !isTitle(phrase) &&
    !isTitle(previous) &&
    previous.field.wording.nameScore < 0.5 &&
    names.has(previous.previous)
  );
}

/** Returns whether `phrase` continues a description after a price: "… 16, or with steak 18". */
function isOption({ field, previous }: Phrase, names: ReadonlySet<Phrase>): boolean {
  return (
    previous !== undefined &&
    !names.has(previous) &&
    !startsLine(field) &&
    previous.field.context === field.context &&
    previous.field.wording.nameScore < 0.5
  );
}

/** Returns the names in `group`, which has no prices, unless it describes or captions `names`. */
function selectUnpricedNames(group: StyleGroup, names: ReadonlySet<Phrase | undefined>): Phrase[] {
  const listStarts = group.phrases.filter(
    ({ previous }) =>
      previous?.group !== group && (names.has(previous) || previous?.previous?.group !== group)
  );
  const isDescription = calculateMean(listStarts, (phrase) => followsName(phrase, names)) >= 0.5;
  const isCaption =
    calculateMean(group.phrases, ({ next }) => next?.group !== group && names.has(next)) >= 0.5;
  if (isDescription || isCaption) return [];
  return group.phrases.filter(
    ({ field: { wording, context } }) =>
      !wording.isBusinessText &&
      (wording.nameScore > 0 || group.isStyled || /^li\b/.test(context.path[0] ?? ''))
  );
}

/** Returns whether `phrase` follows a name and a line that says "or". */
function isAlternative(
  { field, previous, isMidLine }: Phrase,
  fields: readonly Field[],
  names: ReadonlySet<Phrase | undefined>
): boolean {
  return (
    !isMidLine &&
    names.has(previous) &&
    previous?.field.context.path[0] === field.context.path[0] &&
    ALTERNATIVE_PATTERN.test(fields[field.index - 1]?.printedText ?? '')
  );
}

/** Returns the phrases that name items, in reading order. */
export function findItemNames(fields: readonly Field[], phrases: readonly Phrase[]): Phrase[] {
  const pricedNames = findPricedNames(fields, phrases);
  const groups = [...new Set(phrases.map(({ group }) => group))];
  const dishGroups = new Set(groups.filter(namesDishes));
  const isHeading = (phrase: Phrase, groupRole?: GroupRole) =>
    introducesList(phrase, dishGroups, pricedNames, groupRole);
  const names = new Set<Phrase>();
  const unpricedGroups: StyleGroup[] = [];
  for (const group of groups) {
    const pricedPhrases = group.phrases.filter((phrase) => pricedNames.has(phrase));
    const pricedCount = pricedPhrases.length;
    // Page builders give headings the markup of names, but nest them less deeply.
    const minDepth = Math.min(...new Set(pricedPhrases.map(({ field }) => field.context.depth)));
    if (pricedCount === 0 && !dishGroups.has(group)) continue;
    const isHeadingGroup = calculateMean(group.phrases, (phrase) => isHeading(phrase)) >= 0.5;
    const isPricedGroup =
      pricedCount >= 2 && pricedCount >= MIN_PRICED_SHARE * group.phrases.length;
    const groupRole = isHeadingGroup ? 'headings' : isPricedGroup ? 'items' : undefined;
    for (const phrase of group.phrases) {
      const isItem =
        pricedNames.has(phrase) ||
        (isPricedGroup &&
          phrase.field.context.depth >= minDepth - 1 &&
          isUnpricedItem(phrase, pricedNames));
      if (
        isItem &&
        !(
          (isHeadingGroup ||
            isTitle(phrase) ||
            (!isPricedGroup && phrase.field.wording.isHeadingTerm)) &&
          isHeading(phrase, groupRole)
        )
      )
        names.add(phrase);
    }
    if (
      !isPricedGroup &&
      !isHeadingGroup &&
      dishGroups.has(group) &&
      group.phrases.length >= MIN_UNPRICED_ITEM_COUNT
    )
      unpricedGroups.push(group);
  }
  for (const group of unpricedGroups.sort((first, second) => second.nameScore - first.nameScore)) {
    for (const phrase of selectUnpricedNames(group, names))
      if (!(isTitle(phrase) && isHeading(phrase))) names.add(phrase);
  }
  for (const phrase of findNestedNames(fields, names)) names.delete(phrase);
  for (const phrase of findVariantRows(fields, names)) names.delete(phrase);
  for (const phrase of phrases) {
    if (isAlternative(phrase, fields, names)) names.add(phrase);
    else if (isOption(phrase, names)) names.delete(phrase);
  }
  return phrases.filter((phrase) => names.has(phrase) && !phrase.field.wording.isAddOn);
}
