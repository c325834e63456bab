import { foldText } from '@dishvane/core';
import { findAllergensInText } from '@dishvane/food-analysis';

import { countLetters, FOOTNOTE_SIGNS } from '../text/characters';
import { hasCue } from '../text/cues';
import { isLegendText, parseLegend } from '../text/legend';
import { isGeneralWarning } from '../text/warnings';
import type { DraftItem, DraftNote } from './menuDraft';
import { readStatement } from './readStatement';
import { findStatementItems, findSubjectItems } from './statementScope';

const MAX_NOTICE_COUNT = 8;
const MAX_STATEMENT_COUNT = 40;
/** A section with more sentences is an article, and analyzing each would take seconds. */
const MAX_SECTION_SENTENCE_COUNT = 40;
const MAX_SENTENCE_LENGTH = 400;
const MIN_NOTICE_LETTER_COUNT = 14;
const FOOTNOTE_SIGN_PATTERN = new RegExp(`[${FOOTNOTE_SIGNS}]`);

function splitSentences(text: string): string[] {
  return text
    .split(/(?<=(?:\p{L}{3}|\d[ap]m)[.!]) (?=\p{Lu})|(?<=。)| (?=\*)/u)
    .map((sentence) => sentence.slice(0, MAX_SENTENCE_LENGTH).trim());
}

function isWarning({ text, section }: DraftNote): boolean {
  const foldedText = foldText(text);
  return (
    hasCue(foldedText, 'warning') ||
    (section === null && hasCue(foldedText, 'traces')) ||
    isGeneralWarning(text)
  );
}

/** Matches "Our chicken is fried in peanut oil", which may concern more dishes than it names. */
function mentionsAllergenUse(text: string): boolean {
  const foldedText = foldText(text);
  return (
    hasCue(foldedText, 'serving') &&
    hasCue(foldedText, 'allergenName') &&
    findAllergensInText(text).length > 0
  );
}

/** Sorts the sentences of `notes` into warnings for the whole menu and statements about items. */
export function interpretNotes(notes: readonly DraftNote[], items: readonly DraftItem[]) {
  const notices = new Set<string>();
  const statements: DraftNote[] = [];
  const sentenceCounts = new Map<DraftNote['section'], number>();
  const hasMarkedItem = items.some(({ name, description }) =>
    FOOTNOTE_SIGN_PATTERN.test(`${name}${description}`)
  );
  // The legend applies a footnote to the marked items.
  const isFootnote = (text: string) =>
    hasMarkedItem &&
    FOOTNOTE_SIGN_PATTERN.test(text.charAt(0)) &&
    !isGeneralWarning(text) &&
    !hasCue(foldText(text), 'universal') &&
    parseLegend([text]).size > 0;
  for (const note of notes) {
    const warnings: string[] = [];
    for (const text of splitSentences(note.text)) {
      if (isLegendText(text) || isFootnote(text)) continue;
      const sentence = { ...note, text };
      const sentenceCount = (sentenceCounts.get(note.section) ?? 0) + 1;
      sentenceCounts.set(note.section, sentenceCount);
      const isArticle = note.section !== null && sentenceCount > MAX_SECTION_SENTENCE_COUNT;
      const statement = isArticle ? undefined : readStatement(sentence);
      if (statement) statements.push({ ...note, text: statement });
      if (isWarning(sentence)) warnings.push(text);
      else if (!statement && mentionsAllergenUse(text)) {
        warnings.push(text);
        if (statements.length < MAX_STATEMENT_COUNT && findSubjectItems(text, items).length > 0)
          statements.push(sentence);
      }
    }
    if (countLetters(warnings.join('')) >= MIN_NOTICE_LETTER_COUNT) notices.add(warnings.join(' '));
  }
  return {
    notices: [...notices].slice(0, MAX_NOTICE_COUNT),
    statements: statements
      .slice(0, MAX_STATEMENT_COUNT)
      .map((statement) => ({ text: statement.text, items: findStatementItems(statement, items) })),
  };
}
