import { calculateMean } from '../../collections';
import type { DraftItem, DraftNote } from '../../menu/menuDraft';
import { groupBy } from '../groupBy';
import type { HtmlDocument } from '../htmlDocument';
import { createDraftItem } from './draftItem';
import { createFields, type Field, startsLine } from './fields';
import { findItemNames } from './itemNames';
import { createPhrases, type Phrase } from './phrases';
import { createRecords, type ItemRecord } from './records';
import { SectionTracker } from './sections';
import { collectTextRuns, type TextRun } from './textRuns';

const MIN_LIST_FOOD_SHARE = 0.25;
const MIN_LIST_LENGTH = 3;
const MAX_NOTE_LENGTH = 2000;

export interface MarkupContent {
  items: DraftItem[];
  notes: DraftNote[];
  /** The page's text without its boilerplate. */
  fields: Field[];
}

/** Removes the lists that are not about food, such as vouchers, delivery fees and opening hours. */
function selectFoodRecords(records: readonly ItemRecord[]): ItemRecord[] {
  const hasFood = ({ name, members }: ItemRecord) =>
    name.field.wording.hasFood ||
    members.some(({ wording }) => wording.hasFood && wording.food.foodCoverage > 0.3);
  const hasPrice = ({ name, members }: ItemRecord) =>
    [name.field, ...members].some(({ prices }) => prices.length > 0);
  const getMarkup = ({ field: { context } }: Phrase) =>
    [context.path.slice(0, 2), context.format].join();
  return [...groupBy(records, ({ name }) => getMarkup(name)).values()].flatMap((list) => {
    const isShort = list.length < MIN_LIST_LENGTH;
    const pricedShare = calculateMean(list, hasPrice);
    const isWineList = list.length > 2 * MIN_LIST_LENGTH && pricedShare > 0.9;
    if (!isWineList && calculateMean(list, hasFood) < MIN_LIST_FOOD_SHARE) return [];
    const pricedDepths = new Set(list.filter(hasPrice).map(({ name }) => name.field.context.depth));
    return list.filter((record) => {
      const { wording, context } = record.name.field;
      if (wording.isBusinessText && !hasFood(record)) return false;
      if (isShort) return wording.nameScore > 0 && (hasPrice(record) || hasFood(record));
      return (
        hasPrice(record) ||
        pricedShare < 0.5 ||
        (hasFood(record) && (pricedDepths.has(context.depth) || wording.food.dishTermCount > 0))
      );
    });
  });
}

function addNote(notes: DraftNote[], run: TextRun, section: string | null): void {
  const note = notes.at(-1);
  // In a legend, a code and its meaning may be separate elements.
  const isCode = note !== undefined && /^\w{1,3}$/.test(note.text);
  if (note && note.text.length < MAX_NOTE_LENGTH && (isCode || !startsLine(run)))
    note.text +=
      (isCode && /^\p{L}/u.test(run.text) ? ' = ' : ' ') + run.text.slice(0, MAX_NOTE_LENGTH);
  else notes.push({ text: run.text.slice(0, MAX_NOTE_LENGTH), section });
}

/** Reads the items that the visible markup of `document` lists. */
export function readMarkup(document: HtmlDocument): MarkupContent {
  const { fields, boilerplate } = createFields(collectTextRuns(document));
  const phrases = createPhrases(fields);
  const candidates = createRecords(fields, phrases, findItemNames(fields, phrases)).records;
  const names = selectFoodRecords(candidates)
    .map(({ name }) => name)
    .sort((first, second) => first.field.index - second.field.index);
  const { records, headings, ownedFields } = createRecords(fields, phrases, names);
  const recordsByName = new Map(records.map((record) => [record.name.field, record]));
  const sections = new SectionTracker(document);
  const items: DraftItem[] = [];
  const notes: DraftNote[] = [];
  let isIntroduction = false;
  for (const field of fields) {
    const record = recordsByName.get(field);
    if (record) {
      const item = createDraftItem(record);
      items.push({
        ...item,
        section: sections.getSection(field),
        price: item.price ?? sections.groupPrice,
      });
      isIntroduction = false;
    }
    if (ownedFields.has(field)) continue;
    if (headings.has(field)) sections.enterSection(field);
    else addNote(notes, { ...field, text: field.printedText }, sections.getSection(field));
    isIntroduction ||= headings.has(field);
    if (isIntroduction) sections.addIntroduction(field);
  }
  for (const run of boilerplate) addNote(notes, run, null);
  const itemSections = new Set(items.map(({ section }) => section));
  return {
    items,
    fields,
    notes: notes.map((note) =>
      itemSections.has(note.section) ? note : { ...note, section: null }
    ),
  };
}
