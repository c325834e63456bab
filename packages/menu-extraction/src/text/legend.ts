import { type AllergenId, foldText } from '@dishvane/core';
import { findAllergensInText } from '@dishvane/food-analysis';

import { isDietMark } from './annotations';
import { FOOTNOTE_SIGNS } from './characters';
import { hasCue, startsWithCue } from './cues';
import { normalizeLegend, rewriteLegendSentences } from './legendForms';
import { isGeneralWarning } from './warnings';

/** The meaning of one code. An entry with neither allergens nor a diet is an additive. */
interface LegendEntry {
  code: string;
  meaning: string;
  allergens: AllergenId[];
  isDiet: boolean;
  /** True when `meaning` is a diet or an allergen category, and not merely a food that has one. */
  isCategory: boolean;
  /** True when punctuation separates `code` from `meaning`, unlike in "2 eggs". */
  hasDelimiter: boolean;
}

/** Entries by upper-case code. */
export type Legend = ReadonlyMap<string, LegendEntry>;

const MAX_MEANING_LENGTH = 90;
const MAX_FOOTNOTE_CLAIM_WORD_COUNT = 6;
/** The start of a notice that follows a diet mark: "GF Gluten free PLEASE ORDER AT THE BAR". */
const UPPER_CASE_NOTICE_PATTERN = /(?<=\p{Ll}) (?=\p{Lu}{3,} \p{Lu}{2,} \p{Lu}{2})/u;
/** "(A) ", "A = ", "a: ", "1) ", "A-" or "A " before a word. */
const ENTRY_START_PATTERN = new RegExp(
  String.raw`(?:[([]([A-Za-z]{1,3}\d?|\d{1,2})[)\]] ?[=:–-]?|(?<=^|[ ,;|•·/.:])(?:([A-Za-z]{1,3}\d?) ?=|([A-Z]{1,3}|[A-Za-z]\d?|\d{1,2}[a-f]?|[${FOOTNOTE_SIGNS}]{1,3}) ?[=:)–-]|([A-Z]\d?|V[GE]|[GDN]F|\d{1,2}|(?<=^|[,;|•·:] ?)[a-z]\d?|[${FOOTNOTE_SIGNS}]{1,3})(?:\.? |\.|(?=\p{Lu}\p{Ll})))) ?(?=\p{L}{2}|[\u3041-\ud7af])`,
  'gu'
);
const DELIMITER_PATTERN = new RegExp(String.raw`[=:)\]${FOOTNOTE_SIGNS}–-]`);

/** A star also marks popular dishes, and "N" before "Gluten free" belongs to the entry before. */
function canMarkClaim(code: string, meaning: string): boolean {
  const initials = foldText(meaning).toUpperCase().match(/\b\w/g) ?? [];
  if (/[*†‡]/.test(code)) return meaning.split(' ').length <= MAX_FOOTNOTE_CLAIM_WORD_COUNT;
  return /\d/.test(code) || initials.some((initial) => code.includes(initial)) || isDietMark(code);
}

/** "Contains peanuts, spicy" has a diet's cue, but is no claim. */
function listsContents(meaning: string): boolean {
  return startsWithCue(foldText(meaning), 'serving') && findAllergensInText(meaning).length > 0;
}

/** Returns the pairs of code and meaning in `text`, such as "A = Gluten, C = Eier". */
export function parseLegendEntries(text: string): LegendEntry[] {
  const plainText = normalizeLegend(text);
  const matches = [...plainText.matchAll(ENTRY_START_PATTERN)];
  return matches.map((match, index) => {
    const start = match.index + match[0].length;
    const end = Math.min(matches[index + 1]?.index ?? Infinity, start + MAX_MEANING_LENGTH);
    const [sentence = ''] = plainText
      .slice(start, end)
      .replace(/[ ,;|•·/.–-]+$/, '')
      .split(/\. (?=\p{Lu})(?!\w+ request)/u);
    const [claim = ''] = sentence.split(UPPER_CASE_NOTICE_PATTERN);
    const meaning = hasCue(foldText(claim), 'diet') ? claim : sentence;
    const isDiet = hasCue(foldText(meaning), 'diet') && !listsContents(meaning);
    return {
      code: match.slice(1).join('').toUpperCase(),
      meaning,
      allergens: isDiet ? [] : findAllergensInText(meaning),
      isDiet,
      isCategory: isDiet || hasCue(foldText(meaning).split(' ', 4).join(' '), 'allergenName'),
      hasDelimiter: DELIMITER_PATTERN.test(match[0]),
    };
  });
}

/** Returns whether `text` is certainly a legend or a line of one. */
export function isLegendText(text: string): boolean {
  const entries = parseLegendEntries(text).filter((entry) => entry.isCategory);
  const delimitedCount = entries.filter((entry) => entry.hasDelimiter).length;
  // Counts, as in "2 eggs, 2 fish cakes, 1 milk", do not ascend as the codes of a legend do.
  const isAscending = entries.every(
    (entry, index) => !(Number(entry.code) <= Number(entries[index - 1]?.code))
  );
  return (isAscending && entries.length >= 3) || delimitedCount >= (text.includes('=') ? 1 : 2);
}

/** Collects the legend from `notes`, the text of a menu that belongs to no item. */
export function parseLegend(notes: readonly string[]): Legend {
  // "* Consuming raw or undercooked eggs ..." does not say that a marked dish has eggs.
  const entries = notes
    .map(rewriteLegendSentences)
    .flatMap(parseLegendEntries)
    .filter(({ code, meaning }) => /\w/.test(code) || !isGeneralWarning(meaning))
    .filter(({ code, meaning, isDiet }) => !isDiet || canMarkClaim(code, meaning));
  const categoryEntries = entries.filter((entry) => entry.isCategory);
  const additiveEntries = entries.filter((entry) => hasCue(foldText(entry.meaning), 'additive'));
  const isLegend =
    categoryEntries.length > 1 || categoryEntries.some((entry) => entry.hasDelimiter);
  const foodEntries = entries.filter((entry) => entry.hasDelimiter && entry.allergens.length > 0);
  // Of two entries with one code, the later one wins, but "V = vegan" never over "v = vegetarian".
  const vegetarianEntries = entries.filter(({ meaning }) =>
    hasCue(foldText(meaning), 'vegetarian')
  );
  const acceptedEntries = [
    ...additiveEntries,
    ...(isLegend ? [...foodEntries, ...categoryEntries, ...vegetarianEntries] : []),
  ];
  return new Map(acceptedEntries.map((entry) => [entry.code, entry]));
}
