import type { LanguageCode } from '@dishvane/core';

import type { TermIndex } from './termIndex';

export interface CompoundPart {
  key: string;
  /** Offset of the part in the folded word. */
  offset: number;
  isKnown: boolean;
}

/** Letters that join the parts of a compound or inflect its last part. */
const LINKING_ELEMENTS: Partial<Record<LanguageCode, string[]>> = {
  de: ['', 's', 'n', 'e', 'en', 'er', 'es', 'em', 'chen'],
  nl: ['', 's', 'n', 'e', 'en', 'je', 'jes', 'tje', 'tjes', 'pen', 'er'],
};
/** In other languages, words are joined only where OCR dropped a space. */
const DEFAULT_LINKING_ELEMENTS = ['', 's'];
const TWO_LETTER_PARTS: Partial<Record<LanguageCode, string[]>> = {
  de: ['ei', 'ol', 'in'],
  nl: ['ei', 'ui'],
  en: ['in', 'of', 'on', 'or'],
  es: ['de', 'al', 'en', 'la'],
  fr: ['de', 'au', 'et', 'du', 'la'],
  it: ['di', 'al', 'ai'],
  pt: ['de', 'ao', 'da', 'do'],
};
const GREEK_NOUN_ENDINGS = ['ο', 'ι', 'α', 'η', 'οσ', 'εσ', 'ια'];
const MAX_PART_LENGTH = 22;
const MIN_LOANWORD_LENGTH = 4;
/** A shorter part beside an unknown one is more often a coincidence than a word. */
const MIN_LENGTH_BESIDE_UNKNOWN = 4;
const MIN_UNKNOWN_LENGTH = 3;
/** Mean part length below which a split outside German and Dutch is taken for a coincidence. */
const MIN_MEAN_PART_LENGTH = 3.6;
const LINK_COST = 0.2;
const LOANWORD_COST = 0.4;
const SHORT_PART_COST = 0.5;
const UNKNOWN_COST = 2;
const UNKNOWN_LETTER_COST = 0.45;

interface Split {
  cost: number;
  parts: CompoundPart[];
}

export function isCompounding(language: LanguageCode): boolean {
  return language in LINKING_ELEMENTS;
}

function getPartCost(index: TermIndex, key: string, language: LanguageCode): number | undefined {
  const senses = index.senses.get(key);
  if (!senses) return undefined;
  if (key.length === 2) {
    return TWO_LETTER_PARTS[language]?.includes(key) ? 1 + SHORT_PART_COST : undefined;
  }
  if (senses.some((sense) => sense.language === language)) {
    return key.length === 3 ? 1 + SHORT_PART_COST : 1;
  }
  const isLoanword =
    key.length >= MIN_LOANWORD_LENGTH &&
    isCompounding(language) &&
    (key.length > MIN_LOANWORD_LENGTH + 1 || senses.some((sense) => sense.language === 'en'));
  return isLoanword ? 1 + LOANWORD_COST : undefined;
}

/** Returns the words that `text` can stand for before another part of a compound. */
function listLeadingPartKeys(text: string, language: LanguageCode): string[] {
  if (text.length <= 3) return [text];
  // German drops a final -e: Kirsche, Kirschtorte.
  if (language === 'de') return [text, `${text}e`];
  // Greek replaces the ending with -ο-: ταχίνι, ταχινόπιτα.
  if (language === 'el' && text.endsWith('ο'))
    return GREEK_NOUN_ENDINGS.map((ending) => text.slice(0, -1) + ending);
  return [text];
}

/** Returns the cheapest split of each suffix of `word`, by the suffix's offset. */
function splitSuffixes(index: TermIndex, word: string, language: LanguageCode) {
  const links = LINKING_ELEMENTS[language] ?? DEFAULT_LINKING_ELEMENTS;

  const splits: (Split | undefined)[] = [];
  splits[word.length] = { cost: 0, parts: [] };
  const offerSplit = (part: CompoundPart, partCost: number, rest: Split | undefined) => {
    if (!rest || partCost + rest.cost >= (splits[part.offset]?.cost ?? Infinity)) return;
    const next = rest.parts[0];
    if (next && !(part.isKnown && next.isKnown)) {
      const neighbour = part.isKnown ? part : next;
      if (!neighbour.isKnown || neighbour.key.length < MIN_LENGTH_BESIDE_UNKNOWN) return;
    }
    splits[part.offset] = { cost: partCost + rest.cost, parts: [part, ...rest.parts] };
  };
  for (let offset = word.length - 2; offset >= 0; offset--) {
    for (let end = Math.min(word.length, offset + MAX_PART_LENGTH); end >= offset + 2; end--) {
      const text = word.slice(offset, end);
      for (const key of end < word.length ? listLeadingPartKeys(text, language) : [text]) {
        const cost = getPartCost(index, key, language);
        if (cost === undefined) continue;
        for (const link of links.filter((element) => word.startsWith(element, end))) {
          const linkCost = link || key !== text ? LINK_COST : 0;
          offerSplit({ key, offset, isKnown: true }, cost + linkCost, splits[end + link.length]);
        }
      }
      if (isCompounding(language) && text.length >= MIN_UNKNOWN_LENGTH) {
        const cost = UNKNOWN_COST + text.length * UNKNOWN_LETTER_COST;
        offerSplit({ key: text, offset, isKnown: false }, cost, splits[end]);
      }
    }
  }
  return splits;
}

/**
 * Splits the folded `word` into terms of `language`. A German or Dutch compound may keep unknown
 * parts. Returns an empty array when no plausible split exists.
 */
export function splitCompound(
  index: TermIndex,
  word: string,
  language: LanguageCode
): CompoundPart[] {
  const parts = splitSuffixes(index, word, language)[0]?.parts ?? [];
  const isPlausible = isCompounding(language) || word.length / parts.length >= MIN_MEAN_PART_LENGTH;
  return isPlausible && parts.some((part) => part.isKnown) ? parts : [];
}
