import type { DraftItem, DraftNote, NoteScope } from '../../menu/menuDraft';
import type { HtmlDocument } from '../htmlDocument';
import { createDraftItem } from './draftItem';
import { createFields, type Field, startsLine } from './fields';
import { selectFoodRecords } from './foodLists';
import { findItemNames } from './itemNames';
import { separateLegends } from './legendRuns';
import { createPhrases } from './phrases';
import { interleavePriceColumns } from './priceColumns';
import { createRecords } from './records';
import { SectionTracker } from './sections';
import { collectTextRuns, type TextRun } from './textRuns';
import { findTitleClaim } from './titleClaim';

const MAX_NOTE_LENGTH = 2000;
/** "We use cookies" would read as an ingredient of every dish. */
const COOKIE_NOTICE_PATTERN = /\b(?:us[ae]|utili[sz]|verwend|nutz|gebruik|accept)[^.]{0,40}cookie/i;

interface MarkupContent {
  items: DraftItem[];
  notes: DraftNote[];
  /** The page's text without its boilerplate. */
  fields: Field[];
}

function addNote(notes: DraftNote[], run: TextRun, scope: NoteScope): void {
  const note = notes.at(-1);
  const text = run.text.slice(0, MAX_NOTE_LENGTH);
  if (note && note.text.length < MAX_NOTE_LENGTH && !startsLine(run)) note.text += ` ${text}`;
  else notes.push({ text, ...scope });
}

/** Reads the items that the visible markup of `document` lists. */
export function readMarkup(document: HtmlDocument): MarkupContent {
  const { contentRuns, legendRuns } = separateLegends(collectTextRuns(document));
  const { fields, boilerplate } = createFields(interleavePriceColumns(contentRuns));
  const phrases = createPhrases(fields);
  const candidates = createRecords(fields, phrases, findItemNames(fields, phrases)).records;
  const names = selectFoodRecords(candidates, fields).map(({ name }) => name);
  const { records, headings, ownedFields } = createRecords(fields, phrases, names);
  const recordsByName = new Map(records.map((record) => [record.name.field, record]));
  const sections = new SectionTracker(document);
  const dietClaim = findTitleClaim(fields, headings, records[0]?.name.field);
  const items: DraftItem[] = [];
  const notes: DraftNote[] = [];

  for (const field of fields) {
    const record = recordsByName.get(field);
    sections.passField(field, record !== undefined);
    if (record) {
      const item = createDraftItem(record);
      items.push({
        ...item,
        section: sections.getSection(field),
        dietClaim,
        price: item.price ?? sections.groupPrice,
      });
    }
    if (ownedFields.has(field)) continue;
    if (headings.has(field)) sections.enterSection(field);
    else addNote(notes, { ...field, text: field.printedText }, sections.getNoteScope(field));
    sections.readGroupPrice(field);
  }
  for (const run of [...legendRuns, ...boilerplate]) addNote(notes, run, { section: null });
  const itemSections = new Set(items.map(({ section }) => section));
  return {
    items,
    fields,
    notes: notes
      .filter(({ text }) => !COOKIE_NOTICE_PATTERN.test(text))
      .map((note) => (itemSections.has(note.section) ? note : { ...note, section: null })),
  };
}
