import { foldText } from '@dishvane/core';
import { findAllergensInText } from '@dishvane/food-analysis';

import { countLetters } from '../text/characters';
import { type Cue, findCues, hasCue, hasOnlyCues } from '../text/cues';
import { isLegendText, parseLegend } from '../text/legend';
import type { DraftItem, DraftNote } from './menuDraft';
import { readStatement } from './readStatement';

const MAX_NOTICE_COUNT = 8;
const MAX_STATEMENT_COUNT = 40;
const MAX_SENTENCE_LENGTH = 400;
const MIN_NOTICE_LETTER_COUNT = 14;
const STEM_LENGTH = 4;
const NON_SUBJECT_CUES: Cue[] = ['universal', 'anyDish', 'choice', 'prose'];

/** A statement of ingredients, such as "All curries are served with naan". */
interface SharedStatement {
  text: string;
  appliesTo: (item: DraftItem) => boolean;
}

function splitSentences(text: string): string[] {
  return text
    .split(/(?<=(?:\p{L}{3}|\d[ap]m)[.!]) (?=\p{Lu})|(?<=。)| (?=\*)/u)
    .map((sentence) => sentence.slice(0, MAX_SENTENCE_LENGTH).trim());
}

/** Returns the items that the subject of `foldedText` names: "curries" in "all curries come with". */
function findSubjectItems(foldedText: string, items: readonly DraftItem[]): Set<DraftItem> {
  const [verb] = findCues(foldedText, 'serving');
  const stems = (
    foldedText.slice(0, verb ? foldedText.indexOf(verb) : 0).match(/\p{L}{4,}/gu) ?? []
  )
    .filter((word) => !NON_SUBJECT_CUES.some((cue) => hasOnlyCues(word, cue)))
    .map((word) => word.slice(0, Math.max(STEM_LENGTH, word.length - 3)));
  if (stems.length === 0) return new Set();
  return new Set(
    items.filter(({ name, section, description }) =>
      stems.some((stem) => foldText([name, section, description].join(' ')).includes(stem))
    )
  );
}

function createStatement(
  { text, section }: DraftNote,
  items: readonly DraftItem[]
): SharedStatement {
  const subjectItems = findSubjectItems(foldText(text), items);
  const isMenuWide = section === null && subjectItems.size === 0;
  return {
    text,
    appliesTo: (item) =>
      isMenuWide || subjectItems.has(item) || (section !== null && item.section === section),
  };
}

/** Sorts the sentences of `notes` into warnings for the whole menu and statements about items. */
export function interpretNotes(notes: readonly DraftNote[], items: readonly DraftItem[]) {
  const notices = new Set<string>();
  const statements: SharedStatement[] = [];
  const hasMarkedItem = items.some(({ name, description }) =>
    /[*†‡]/.test(`${name}${description}`)
  );
  // The legend applies a footnote to the marked items.
  const isFootnote = (text: string) =>
    hasMarkedItem &&
    /^[*†‡]/.test(text) &&
    !hasCue(foldText(text), 'warning') &&
    !hasCue(foldText(text), 'universal') &&
    parseLegend([text]).size > 0;
  for (const note of notes) {
    const warnings: string[] = [];
    for (const text of splitSentences(note.text).filter(
      (sentence) => !isLegendText(sentence) && !isFootnote(sentence)
    )) {
      const foldedText = foldText(text);
      const mentionsTraces = hasCue(foldedText, 'traces');
      const isWarning = hasCue(foldedText, 'warning') || (mentionsTraces && note.section === null);
      const statement =
        mentionsTraces && !isWarning ? text : readStatement({ ...note, text }, isWarning);
      if (statement && statements.length < MAX_STATEMENT_COUNT)
        statements.push(createStatement({ ...note, text: statement }, items));
      if (isWarning) warnings.push(text);
      else if (
        !statement &&
        hasCue(foldedText, 'serving') &&
        hasCue(foldedText, 'allergenName') &&
        findAllergensInText(text).length > 0
      ) {
        // The scope is unknown, but the diner must still see the allergen.
        warnings.push(text);
      }
    }
    if (countLetters(warnings.join('')) >= MIN_NOTICE_LETTER_COUNT) notices.add(warnings.join(' '));
  }
  return { notices: [...notices].slice(0, MAX_NOTICE_COUNT), statements };
}
