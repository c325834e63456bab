import { calculateMean } from '../../collections';
import { groupBy } from '../groupBy';
import type { RoleHint } from './elementContext';
import { type Field, getCohesion, startsLine } from './fields';
import { COHESION_PER_LEVEL, Spacing } from './textRuns';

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

function getStyleKey(
  { field, previous, next, isMidLine }: Omit<Phrase, 'group'>,
  fields: readonly Field[]
): string {
  const { path, format, rank, hint } = field.context;
  const [selector = '', ...ancestors] = path;
  const hasOwnClass = selector.includes('.');
  const markup = [
    selector,
    hasOwnClass ? '' : ancestors[0],
    ancestors[1]?.split('.')[0],
    format,
    rank,
    hint,
    isMidLine,
  ];
  if (hint === 'name' || hint === 'description' || rank > 1) return markup.join();
  // Editors give every line the same markup, which leaves position and wording to tell lines apart.
  const opensBlock =
    getCohesion(fields, previous?.field.index ?? -1, field.index) <
    getCohesion(fields, field.index, next?.field.index ?? fields.length);
  const closesBlock =
    !opensBlock &&
    startsLine(field) &&
    getCohesion(fields, previous?.field.index ?? -1, field.index) >
      getCohesion(fields, field.index, next?.field.index ?? fields.length);
  const followsOpener =
    closesBlock &&
    previous !== undefined &&
    getCohesion(fields, previous.previous?.field.index ?? -1, previous.field.index) <
      getCohesion(fields, previous.field.index, field.index) &&
    previous.field.context.path[0] === selector &&
    previous.field.context.format === format;
  return [
    ...markup,
    followsOpener,
    field.wording.isUpperCase,
    rank > 0 || field.wording.nameScore > 0.4,
  ].join();
}

function describeGroup(phrases: Phrase[]): StyleGroup {
  const fields = phrases.map(({ field }) => field);
  const distinctShare = new Set(fields.map(({ text }) => text)).size / fields.length;
  const nameScore = calculateMean(
    phrases,
    ({ field: { wording, context }, isMidLine }) =>
      wording.nameScore +
      (context.hint ? HINT_SCORES[context.hint] : 0) +
      Math.min(1.5, context.rank) +
      0.3 * Number(wording.isUpperCase) +
      0.5 * Number(wording.food.dishTermCount > 0) -
      Number(isMidLine)
  );
  return {
    phrases,
    nameScore: nameScore + 1.5 * (distinctShare - 1),
    isStyled: fields.some(isStyled),
    isRepetitive:
      distinctShare <= 1 / 3 &&
      fields.every(({ context }) => context.rank < 2 && context.hint !== 'name'),
  };
}

/** Returns the fields with words, linked in reading order and grouped by markup. */
export function createPhrases(fields: readonly Field[]): Phrase[] {
  const phrases: Phrase[] = [];
  const emptyGroup = describeGroup([]);
  for (const field of fields.filter(({ hasWords }) => hasWords)) {
    const previous = phrases.at(-1);
    const isMidLine =
      previous !== undefined &&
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
  for (const members of groupBy(phrases, (phrase) => getStyleKey(phrase, fields)).values()) {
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
