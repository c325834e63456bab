import { calculateMean } from '../../collections';
import { getMainScript } from '../../text/characters';
import { groupBy } from '../groupBy';
import type { RoleHint } from './elementContext';
import { type Field, getCohesion } from './fields';
import { COHESION_PER_LEVEL, Spacing } from './textRuns';

const MIN_SUBGROUP_SHARE = 0.2;
const MAX_VARIANT_COUNT = 15;
const HINT_SCORES: Record<RoleHint, number> = {
  name: 1.5,
  section: -1.5,
  description: -2,
  price: -1.5,
  tag: -2,
};

/** The phrases with one markup, which have the same role in each of their records. */
export interface StyleGroup {
  phrases: Phrase[];
  /** Above 0 when markup and wording suggest names. */
  nameScore: number;
  /** False for plain text, where names and descriptions may look alike. */
  isStyled: boolean;
  /** True when a few texts recur, as "Chicken" and "Tofu" do under every curry. */
  isRepetitive: boolean;
}

/** A field with words. */
export interface Phrase {
  field: Field;
  group: StyleGroup;
  previous?: Phrase;
  next?: Phrase;
  /** True when other words precede it on its line, with no price in between. */
  isMidLine: boolean;
}

function isStyled({ context }: Field): boolean {
  return (
    context.rank > 0 ||
    context.hint !== undefined ||
    /^(?!p\.font_)\w+\./.test(context.path[0] ?? '')
  );
}

function getMarkupKey({ field: { context }, isMidLine }: Phrase): string {
  const [selector = '', parentSelector, grandparentSelector] = context.path;
  const hasOwnClass = selector.includes('.');
  return [
    selector,
    hasOwnClass ? '' : [parentSelector, grandparentSelector?.split('.')[0]],
    context.format,
    context.rank,
    context.hint,
    isMidLine && !context.hint,
  ].join();
}

function splitMembers(members: Phrase[], predicate: (phrase: Phrase) => boolean): Phrase[][] {
  const parts = [...groupBy(members, predicate).values()];
  return parts.every(({ length }) => length >= MIN_SUBGROUP_SHARE * members.length)
    ? parts
    : [members];
}

function readsAsDish({ field: { wording } }: Phrase): boolean {
  return wording.nameScore > 0.9 && wording.food.dishTermCount > 0;
}

/** Separates the first lines of small blocks from the lines after them, if those read differently. */
function splitByPosition(members: Phrase[], fields: readonly Field[]): Phrase[][] | undefined {
  const getLink = (phrase?: Phrase) =>
    phrase?.previous ? getCohesion(fields, phrase.previous.field.index, phrase.field.index) : 0;
  const continuations = new Set<Phrase | undefined>();
  for (const phrase of members.filter(({ previous }, index) => previous === members[index - 1])) {
    const gain = getLink(phrase) - getLink(phrase.previous);
    if (gain > 0 || (gain === 0 && continuations.has(phrase.previous))) continuations.add(phrase);
  }
  const [openers = [], followers = []] = splitMembers(members, (phrase) =>
    continuations.has(phrase)
  );
  const scoreWording = (part: Phrase[]) =>
    calculateMean(
      part,
      ({ field: { wording } }) =>
        wording.nameScore +
        0.5 * Number(wording.food.dishTermCount > 0) +
        0.5 * Number(wording.isUpperCase)
    );
  const isDistinct =
    followers.length > 0 &&
    openers.length > 1 &&
    followers.length < 2.5 * openers.length &&
    scoreWording(openers) > scoreWording(followers) + 0.3 &&
    calculateMean(followers, readsAsDish) < 0.25;
  return isDistinct
    ? splitMembers(members, (phrase) => continuations.has(phrase) && !readsAsDish(phrase))
    : undefined;
}

function splitByWording(members: Phrase[]): Phrase[][] {
  const isMarked = ({ field }: Phrase) => field.context.rank > 0 || field.prices.length > 0;
  return splitMembers(members, ({ field }) => field.wording.isUpperCase)
    .flatMap((part) => splitMembers(part, isMarked))
    .flatMap((part) =>
      splitMembers(part, (phrase) => isMarked(phrase) || phrase.field.wording.nameScore > 0.55)
    );
}

/** Editors give every line the same markup, which leaves script, position and wording to go by. */
function splitMixedGroup(members: Phrase[], fields: readonly Field[]): Phrase[][] {
  const adjacentShare = calculateMean(
    members.slice(1).map(({ previous }, index) => previous === members[index]),
    Boolean
  );
  if (adjacentShare < MIN_SUBGROUP_SHARE || members.some(({ field }) => field.context.hint))
    return [members];
  const isLatin = ({ field }: Phrase) => getMainScript(field.text) === 'latin';
  const scriptParts = splitMembers(members, isLatin);
  if (
    scriptParts.length > 1 &&
    calculateMean(members, (phrase) => isLatin(phrase) !== isLatin(phrase.next ?? phrase)) > 0.6
  )
    return scriptParts.flatMap((part) => splitMixedGroup(part, fields));
  return splitByPosition(members, fields) ?? splitByWording(members);
}

function describeGroup(phrases: Phrase[]): StyleGroup {
  const fields = phrases.map(({ field }) => field);
  const distinctShare = new Set(fields.map(({ text }) => text)).size / fields.length;
  const nameScore = calculateMean(
    phrases,
    ({ field: { wording, context }, isMidLine }) =>
      wording.nameScore +
      (context.hint ? HINT_SCORES[context.hint] : 0) +
      Math.min(context.rank > 3 ? 1.5 : 1, context.rank) +
      0.3 * Number(wording.isUpperCase) +
      0.5 * Number(wording.food.dishTermCount > 0) -
      Number(isMidLine)
  );
  return {
    phrases,
    // A page with copies for phones and desktops has every name twice.
    nameScore: nameScore + 0.4 * (distinctShare - 1) + 3 * Math.min(0, distinctShare - 0.5),
    isStyled: fields.some(isStyled),
    isRepetitive:
      distinctShare < 0.45 &&
      distinctShare * fields.length <= MAX_VARIANT_COUNT &&
      calculateMean(fields, ({ wording }) => wording.food.dishTermCount > 0) < 0.5 &&
      fields.every(({ context }) => context.rank < 2 && context.hint !== 'name'),
  };
}

/** A name stays a name when a badge precedes it, if its class usually starts a line. */
function ignoreLeadingBadges(phrases: readonly Phrase[]): void {
  const getSelector = (phrase?: Phrase) => phrase?.field.context.path[0] ?? '';
  for (const members of groupBy(
    phrases,
    (phrase) => getSelector(phrase) + phrase.field.context.format
  ).values()) {
    const selector = getSelector(members[0]);
    if (!selector.includes('.') || calculateMean(members, ({ isMidLine }) => isMidLine) > 0.5)
      continue;
    for (const phrase of members) phrase.isMidLine &&= getSelector(phrase.previous) === selector;
  }
}

/** Returns the fields with words, linked in reading order and grouped by markup. */
export function createPhrases(fields: readonly Field[]): Phrase[] {
  const phrases: Phrase[] = [];
  const emptyGroup = describeGroup([]);
  for (const field of fields.filter(({ hasWords }) => hasWords)) {
    const previous = phrases.at(-1);
    const isMidLine =
      previous !== undefined &&
      (compareProminence(field, previous.field) <= 0 ||
        field.context.path === previous.field.context.path) &&
      fields
        .slice(previous.field.index, field.index)
        .every(
          ({ prices, index }) =>
            prices.length === 0 &&
            (fields[index + 1]?.cohesion ?? 0) % COHESION_PER_LEVEL === Spacing.sameLine
        );
    const phrase = { field, group: emptyGroup, previous, isMidLine };
    if (previous) previous.next = phrase;
    phrases.push(phrase);
  }
  ignoreLeadingBadges(phrases);
  const markupGroups = [...groupBy(phrases, getMarkupKey).values()];
  for (const members of markupGroups.flatMap((markupGroup) =>
    splitMixedGroup(markupGroup, fields)
  )) {
    const group = describeGroup(members);
    for (const member of members) member.group = group;
  }
  return phrases;
}

/** Returns a positive number when `first` is set larger or bolder than `second`. */
export function compareProminence({ context: first }: Field, { context: second }: Field): number {
  return (
    (first.fontSize && second.fontSize && first.fontSize - second.fontSize) ||
    first.rank - second.rank
  );
}
