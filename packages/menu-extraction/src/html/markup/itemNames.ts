import { foldText } from '@dishvane/core';

import { calculateMean, calculateMedian, calculateSum } from '../../collections';
import { hasCue } from '../../text/cues';
import { groupBy } from '../groupBy';
import { type Field, getCohesion } from './fields';
import { compareProminence, type Phrase, type StyleGroup } from './phrases';
import { findPricedNames } from './pricedNames';

const MIN_GROUP_NAME_SCORE = 0.7;
const MIN_UNPRICED_ITEM_COUNT = 3;
/** With this share of a group priced, its other phrases are items too, such as "market price" ones. */
const MIN_PRICED_SHARE = 0.5;
const LOOKAHEAD_PHRASE_COUNT = 12;

/** Returns the phrases after `phrase`, up to the next one that is like it or more prominent. */
function listFollowers(phrase: Phrase): Phrase[] {
  const followers: Phrase[] = [];
  for (let { next } = phrase; next && followers.length < LOOKAHEAD_PHRASE_COUNT; next = next.next) {
    if (next.group === phrase.group || compareProminence(next.field, phrase.field) > 0) break;
    followers.push(next);
  }
  return followers;
}

/** Returns whether `group` reads like the names of dishes, judged without prices. */
function namesDishes({ phrases, nameScore, isRepetitive }: StyleGroup): boolean {
  if (
    isRepetitive ||
    nameScore < MIN_GROUP_NAME_SCORE ||
    phrases.some(({ isMidLine }) => isMidLine)
  )
    return false;
  const getShare = (predicate: (field: Field, phrase: Phrase) => boolean) =>
    calculateMean(phrases, (phrase) => predicate(phrase.field, phrase));
  if (
    getShare(
      ({ wording, context }) =>
        wording.isHeadingTerm ||
        (context.rank < 2 && context.hint !== 'name' && context.href !== undefined)
    ) >= 0.5
  )
    return false;
  return (
    getShare(
      ({ wording }, { next }) =>
        wording.hasFood || (next?.field.wording.food.foodCoverage ?? 0) > 0.5
    ) >= 0.6
  );
}

/** Tells the dishes under a heading from the ingredients under a dish. */
function introducesList(
  phrase: Phrase,
  dishGroups: ReadonlySet<StyleGroup>,
  pricedNames: ReadonlySet<Phrase>
): boolean {
  const { wording, isPricePerUnit, context } = phrase.field;
  const isCourse =
    wording.isHeadingTerm ||
    isPricePerUnit ||
    context.hint === 'section' ||
    hasCue(foldText(phrase.field.text), 'menu');
  return [...groupBy(listFollowers(phrase), ({ group }) => group)].some(([group, members]) => {
    if (members.length < 2) return false;
    if (members.some((member) => pricedNames.has(member))) return !pricedNames.has(phrase);
    return (
      dishGroups.has(group) &&
      (isCourse ||
        calculateMean(
          members,
          ({ field }) =>
            field.context.rank > 0 ||
            field.context.hint === 'name' ||
            field.wording.food.dishTermCount > 0
        ) > 0.6)
    );
  });
}

/** Returns the phrases in the record of a name of another group: its variants and its prose. */
function findNestedNames(fields: readonly Field[], names: ReadonlySet<Phrase>): Phrase[] {
  return [...groupBy(names, ({ group }) => group).values()].flatMap((members) => {
    const indexes = members.map(({ field }) => field.index).sort((first, second) => first - second);
    if (indexes.length < 2) return [];
    const recordCohesion = calculateMedian(
      indexes.slice(1).map((index, position) => getCohesion(fields, indexes[position] ?? 0, index))
    );
    return members.flatMap((name) =>
      listFollowers(name).filter(
        ({ field, group, previous }) =>
          group.nameScore < name.group.nameScore &&
          (getCohesion(fields, name.field.index, field.index) > recordCohesion ||
            (previous === name &&
              group.nameScore < 0 &&
              name.group.nameScore - group.nameScore > 2))
      )
    );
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
  return (
    wording.hasFood &&
    wording.nameScore > 0 &&
    (group.isStyled || !previous || !pricedNames.has(previous) || wording.food.dishTermCount > 0)
  );
}

/** Returns the phrases that name items, in reading order. */
export function findItemNames(fields: readonly Field[], phrases: readonly Phrase[]): Phrase[] {
  const pricedNames = findPricedNames(fields, phrases);
  const groups = [...new Set(phrases.map(({ group }) => group))];
  const dishGroups = new Set(groups.filter(namesDishes));
  const isHeading = (phrase: Phrase) => introducesList(phrase, dishGroups, pricedNames);
  const names = new Set<Phrase>();
  const unpricedGroups: StyleGroup[] = [];
  for (const group of groups) {
    const pricedCount = calculateSum(group.phrases, (phrase) => pricedNames.has(phrase));
    if (pricedCount === 0 && !dishGroups.has(group)) continue;
    const isHeadingGroup = calculateMean(group.phrases, isHeading) >= 0.5;
    const isPricedGroup =
      pricedCount >= 2 && pricedCount >= MIN_PRICED_SHARE * group.phrases.length;
    for (const phrase of group.phrases) {
      if (isHeadingGroup && isHeading(phrase)) continue;
      if (pricedNames.has(phrase) || (isPricedGroup && isUnpricedItem(phrase, pricedNames)))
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
  for (const { phrases: members } of unpricedGroups.sort(
    (first, second) => second.nameScore - first.nameScore
  )) {
    const listStarts = members.filter(({ previous, group }) => previous?.group !== group);
    const isDescription =
      calculateMean(listStarts, ({ previous }) => previous !== undefined && names.has(previous)) >=
      0.5;
    const isCaption =
      calculateMean(
        members,
        ({ next, group }) => next !== undefined && next.group !== group && names.has(next)
      ) >= 0.5;
    if (!isDescription && !isCaption)
      for (const member of members) if (!member.field.wording.isBusinessText) names.add(member);
  }
  for (const phrase of findNestedNames(fields, names)) names.delete(phrase);
  return phrases.filter((phrase) => names.has(phrase) && !phrase.field.wording.isAddOn);
}
