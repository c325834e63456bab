import { type AllergenId, foldText } from '@dishvane/core';
import { findAllergensInText } from '@dishvane/food-analysis';

import { hasCue } from './cues';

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
/** The start of a notice that follows a diet mark: "GF Gluten free PLEASE ORDER AT THE BAR". */
const UPPER_CASE_NOTICE_PATTERN = /(?<=\p{Ll}) (?=\p{Lu}{3,} \p{Lu}{2,} \p{Lu}{2})/u;
/** "(A) ", "A = ", "a: ", "1) ", "A-" or "A " before a word. */
const ENTRY_START_PATTERN =
  /(?:[([]([A-Za-z]{1,3}\d?|\d{1,2})[)\]] ?[=:–-]?|(?<=^|[ ,;|•·/.:])(?:([A-Za-z]{1,3}\d?) ?=|([A-Z]{1,3}|[A-Za-z]\d?|\d{1,2}[a-f]?|[*†‡]{1,3}) ?[=:)–-]|([A-Z]\d?|V[GE]|[GDN]F|\d{1,2}|(?<=^|[,;|•·:] ?)[a-z]\d?|[*†‡]{1,3})(?:\.? |\.|(?=\p{Lu}\p{Ll})))) ?(?=\p{L}{2}|[\u3041-\ud7af])/gu;

/** Returns the pairs of code and meaning in `text`, such as "A = Gluten, C = Eier". */
export function parseLegendEntries(text: string): LegendEntry[] {
  const plainText = text.normalize('NFKC');
  const matches = [...plainText.matchAll(ENTRY_START_PATTERN)];
  return matches.map((match, index) => {
    const start = match.index + match[0].length;
    const end = Math.min(matches[index + 1]?.index ?? Infinity, start + MAX_MEANING_LENGTH);
    const [sentence = ''] = plainText
      .slice(start, end)
      .replace(/[ ,;|•·/.–-]+$/, '')
      .split(/\. (?=\p{Lu})/u);
    const [claim = ''] = sentence.split(UPPER_CASE_NOTICE_PATTERN);
    const meaning = hasCue(foldText(claim), 'diet') ? claim : sentence;
    const isDiet = hasCue(foldText(meaning), 'diet');
    return {
      code: match.slice(1).join('').toUpperCase(),
      meaning,
      allergens: isDiet ? [] : findAllergensInText(meaning),
      isDiet,
      isCategory: isDiet || hasCue(foldText(meaning).split(' ', 4).join(' '), 'allergenName'),
      hasDelimiter: /[=:)\]*†‡–-]/.test(match[0]),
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
    .flatMap(parseLegendEntries)
    .filter(({ code, meaning }) => /\w/.test(code) || !hasCue(foldText(meaning), 'warning'));
  const categoryEntries = entries.filter((entry) => entry.isCategory);
  const additiveEntries = entries.filter((entry) => hasCue(foldText(entry.meaning), 'additive'));
  const isLegend =
    categoryEntries.length > 1 || categoryEntries.some((entry) => entry.hasDelimiter);
  const foodEntries = entries.filter((entry) => entry.hasDelimiter && entry.allergens.length > 0);
  // Of two entries with one code, the later one wins.
  const acceptedEntries = [
    ...additiveEntries,
    ...(isLegend ? [...foodEntries, ...categoryEntries] : []),
  ];
  return new Map(acceptedEntries.map((entry) => [entry.code, entry]));
}
