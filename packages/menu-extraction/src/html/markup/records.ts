import { calculateMean, calculateMedian } from '../../collections';
import { hasCue, startsWithCue } from '../../text/cues';
import { isLegendText } from '../../text/legend';
import { groupBy } from '../groupBy';
import { type Field, getCohesion, startsLine } from './fields';
import { compareProminence, type Phrase, type StyleGroup } from './phrases';
import { COHESION_PER_LEVEL } from './textRuns';

const MAX_HEADING_LETTER_COUNT = 60;

/** The fields of one item. */
export interface ItemRecord {
  name: Phrase;
  /** The other fields, in reading order. */
  members: Field[];
}

/** Returns, per name, the cohesion between neighbouring records. Fields of one record exceed it. */
function measureRecordCohesions(
  fields: readonly Field[],
  names: readonly Phrase[]
): Map<Phrase, number> {
  const links = names.map(({ field }, index) => {
    const previous = names[index - 1];
    return previous ? getCohesion(fields, previous.field.index, field.index) : 0;
  });
  const cohesions = new Map(
    names.map((name, index) => [name, Math.max(links[index] ?? 0, links[index + 1] ?? 0)])
  );
  // The only item of a section has no neighbour to show where its record ends.
  for (const members of groupBy(names, ({ field }) =>
    [field.context.depth, field.context.path[0]].join()
  ).values()) {
    const median = calculateMedian(members.map((name) => cohesions.get(name) ?? 0));
    for (const name of members) {
      if ((cohesions.get(name) ?? 0) < median - (median % COHESION_PER_LEVEL))
        cohesions.set(name, median);
    }
  }
  return cohesions;
}

/** Returns the groups whose phrases usually come directly after a name. */
function findDescriptionGroups(names: readonly Phrase[]): Set<StyleGroup> {
  const groups = [...groupBy(names, ({ group }) => group).values()].flatMap((members) =>
    [...groupBy(members, ({ next }) => next?.group)].flatMap(([group, described]) =>
      group && described.length >= Math.max(2, 0.4 * members.length) ? group : []
    )
  );
  return new Set(groups);
}

/** Returns whether `phrase` is short, plain and not in a list of links or options. */
function canBeHeading({ field, group, isMidLine, previous, next }: Phrase, name: Field): boolean {
  const { wording, context } = field;
  // "to start" and "from the grill" read like descriptions.
  const isShortTitle =
    context.rank > Math.max(1, name.context.rank) &&
    wording.letterCount <= MAX_HEADING_LETTER_COUNT / 3 &&
    !wording.hasFood;
  const isInList = [
    previous?.isMidLine ? previous.previous : previous,
    next?.isMidLine ? next.next : next,
  ].some((neighbor) => neighbor?.group === group);
  return (
    !isMidLine &&
    (startsLine(field) || previous?.field.context !== context) &&
    wording.letterCount <= MAX_HEADING_LETTER_COUNT &&
    (isShortTitle || wording.nameScore > (context.rank > 1 ? -0.3 : 0.2)) &&
    !(wording.isSentence && wording.letterCount > MAX_HEADING_LETTER_COUNT / 2) &&
    context.hint !== 'description' &&
    !(
      (context.href !== undefined || (context.rank === 0 && context.path[0] === 'li')) &&
      isInList
    ) &&
    !hasCue(wording.foldedText, 'traces') &&
    !isStatement(field)
  );
}

/** Returns whether `phrase` is one of several adjacent rows that each have a price. */
function isVariantRow(fields: readonly Field[], phrase: Phrase): boolean {
  const hasPrice = ({ field }: Phrase) =>
    field.prices.length > 0 ||
    (fields[field.index + 1]?.text === '' && fields[field.index + 1]?.prices.length !== 0);
  return (
    hasPrice(phrase) &&
    [phrase.previous, phrase.next].some((row) => row?.group === phrase.group && hasPrice(row))
  );
}

/** Returns whether `phrase`, which follows `heading`, is a note on that section and no subsection. */
function isSubtitle({ field, next }: Phrase, heading: Field): boolean {
  const { context, wording } = field;
  const isInHeader = context.hint === 'section' && heading.context.parent === context;
  const isProse =
    (wording.nameScore < 0.2 && startsWithCue(wording.foldedText, 'serving')) ||
    (next?.field.context === context && !startsLine(next.field));
  return compareProminence(heading, field) > 0 && (isInHeader || (isProse && wording.hasFood));
}

function findHeadings(
  fields: readonly Field[],
  phrases: readonly Phrase[],
  names: readonly Phrase[],
  ownedFields: ReadonlySet<Field>
): Set<Field> {
  const descriptionGroups = findDescriptionGroups(names);
  const courseGroups = new Set(
    [...new Set(phrases.map(({ group }) => group))].filter(
      (group) => calculateMean(group.phrases, ({ field }) => field.wording.isHeadingTerm) >= 0.4
    )
  );
  const headings = new Set<Field>();
  let nameIndex = 0;
  for (const phrase of phrases) {
    const { field, group, next } = phrase;
    const { wording, context } = field;
    if (phrase === names[nameIndex]) nameIndex += 1;
    const name = (names[nameIndex] ?? names.at(-1))?.field;
    if (!name || ownedFields.has(field) || !canBeHeading(phrase, name)) continue;
    // "Chicken 9.95" below a name is a variant.
    if (compareProminence(field, name) < 0 && isVariantRow(fields, phrase)) continue;
    if (
      phrase.previous &&
      headings.has(phrase.previous.field) &&
      isSubtitle(phrase, phrase.previous.field)
    )
      continue;
    const isProminent = compareProminence(field, name) > 0 || context.hint === 'section';
    const opensList =
      [next, next?.next].some((other) => other?.field === name) &&
      getCohesion(fields, field.index, name.index) - field.cohesion >= COHESION_PER_LEVEL - 1;
    const isDistinct =
      context.rank > 0 ||
      context.hint === 'name' ||
      wording.isUpperCase ||
      wording.isHeadingTerm ||
      field.isPricePerUnit ||
      courseGroups.has(group);
    const followsHeading =
      phrase.previous !== undefined &&
      headings.has(phrase.previous.field) &&
      !hasCue(phrase.previous.field.wording.foldedText, 'menu');
    if (
      isProminent ||
      (opensList && !followsHeading && wording.nameScore > 0.5) ||
      (descriptionGroups.has(group)
        ? wording.isHeadingTerm && next?.field === name && !wording.hasFood
        : isDistinct)
    )
      headings.add(field);
  }
  return headings;
}

function isStatement({ wording: { foldedText } }: Field): boolean {
  return hasCue(foldedText.split(' ', 2).join(' '), 'universal') && hasCue(foldedText, 'serving');
}

/** Returns whether `field` addresses the menu or a section, although it follows an item. */
function isNote(field: Field): boolean {
  const { foldedText } = field.wording;
  const isWarning = hasCue(foldedText, 'warning') && !/^\S+ ?:/.test(foldedText);
  return (
    startsLine(field) &&
    (isWarning || isStatement(field) || isLegendText(field.printedText.slice(0, 400)))
  );
}

/** Assigns the fields around each of `names` to its record, and finds the headings between records. */
export function createRecords(
  fields: readonly Field[],
  phrases: readonly Phrase[],
  names: readonly Phrase[]
) {
  const cohesions = measureRecordCohesions(fields, names);
  const ownedFields = new Set(names.map(({ field }) => field));
  const takeFields = (startIndex: number, step: number, belongs: (field: Field) => boolean) => {
    const takenFields: Field[] = [];
    for (
      let field = fields[startIndex];
      field && !ownedFields.has(field) && belongs(field);
      field = fields[field.index + step]
    ) {
      ownedFields.add(field);
      takenFields.push(field);
    }
    return takenFields;
  };
  const records = names.map((name): ItemRecord => {
    const cohesion = cohesions.get(name) ?? 0;
    const { index } = name.field;
    const leadingFields = takeFields(
      index - 1,
      -1,
      (field) =>
        (fields[field.index + 1]?.cohesion ?? 0) > cohesion &&
        !(
          field.hasWords &&
          (field.wording.isHeadingTerm || compareProminence(field, name.field) > 0)
        )
    );
    return {
      name,
      members: [
        ...leadingFields.reverse(),
        ...takeFields(index + 1, 1, (field) => field.cohesion > cohesion),
      ],
    };
  });

  // In flat markup, descriptions and prices are siblings of their names.
  const headings = findHeadings(fields, phrases, names, ownedFields);
  for (const { name, members } of records) {
    const cohesion = cohesions.get(name) ?? 0;
    const siblingCohesion = cohesion - (cohesion % COHESION_PER_LEVEL);
    const endIndex = Math.max(name.field.index, members.at(-1)?.index ?? 0);
    for (const field of takeFields(
      endIndex + 1,
      1,
      (next) => next.cohesion >= siblingCohesion && !headings.has(next) && !isNote(next)
    ))
      members.push(field);
  }
  return { records, headings, ownedFields };
}
