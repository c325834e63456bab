import { foldText } from '@dishvane/core';

import { type Cue, findCues, hasOnlyCues } from '../text/cues';
import { mentionsClaim } from '../text/dietClaim';
import type { DraftItem, DraftNote } from './menuDraft';

const STEM_LENGTH = 4;
const ASTERISK_PATTERN = /^\* ?these|ast[eé]ris|sternchen/i;
const NON_SUBJECT_CUES: Cue[] = ['universal', 'anyDish', 'choice', 'prose'];

/** Returns the folded words of `text` before the first of `cue`, or undefined without one. */
function readWordsBefore(text: string, cue: Cue): string | undefined {
  const foldedText = foldText(text);
  const [word] = findCues(foldedText, cue);
  return word === undefined ? undefined : foldedText.slice(0, foldedText.indexOf(word));
}

function joinItemTexts({ name, section, description }: DraftItem): string {
  return foldText([name, section, description].join(' '));
}

/** Returns the items that the subject of `text` names: "curries" in "All curries come with". */
export function findSubjectItems(text: string, items: readonly DraftItem[]): DraftItem[] {
  if (ASTERISK_PATTERN.test(text)) return items.filter((item) => joinItemTexts(item).includes('*'));
  const stems = (readWordsBefore(text, 'serving')?.match(/\p{L}{4,}/gu) ?? [])
    .filter((word) => !NON_SUBJECT_CUES.some((cue) => hasOnlyCues(word, cue)))
    .map((word) => word.slice(0, Math.max(STEM_LENGTH, word.length - 3)));
  if (stems.length === 0) return [];
  return items.filter((item) => stems.some((stem) => joinItemTexts(item).includes(stem)));
}

/** Returns the `items` that a statement of ingredients applies to. */
export function findStatementItems(
  { text, section }: DraftNote,
  items: readonly DraftItem[]
): Set<DraftItem> {
  const subjectItems = findSubjectItems(text, items);
  const scopeItems =
    section === null && subjectItems.length === 0
      ? items
      : [...subjectItems, ...items.filter((item) => section !== null && item.section === section)];
  // "Our gluten-free crust contains egg" does not put egg in every pizza.
  const isAboutVariant = mentionsClaim(
    readWordsBefore(text, 'serving') ?? readWordsBefore(text, 'connector') ?? text
  );
  return new Set(
    isAboutVariant ? scopeItems.filter(({ name }) => mentionsClaim(name)) : scopeItems
  );
}
