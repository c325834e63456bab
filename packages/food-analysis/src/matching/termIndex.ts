import { LANGUAGE_CODES, type LanguageCode } from '@dishvane/core';

import { createKey, hasUnspacedScript } from './tokenize';

export type Names = Partial<Record<LanguageCode, string[]>>;

/** One meaning of a key in one language. */
export interface Sense<Value> {
  value: Value;
  language: LanguageCode;
  /** The name as the data file spells it. */
  name: string;
  wordCount: number;
  isFallback: boolean;
}

interface TermEntry<Value> {
  names: Names;
  value: Value;
  /** True for words that count in another language only where no other sense fits. */
  isFallback?: boolean;
}

/** A bit set over `LANGUAGE_CODES`. */
export type LanguageMask = number;

export interface TermIndex<Value = unknown> {
  /** By the name's words joined without spaces. Senses are in the order of the entries. */
  senses: Map<string, Sense<Value>[]>;
  /** The joined leading words of every name that has further words. */
  prefixes: Set<string>;
  /** Per word, the languages and the number of the names in which it occurs. */
  vocabulary: Map<string, { languageMask: LanguageMask; nameCount: number }>;
}

const SEPARATOR_PATTERN = /[ '’.,/()!・·&-]+/;
/** Most names are their own key, and need no folding. */
const PLAIN_NAME_PATTERN = /^[a-zа-ик-я]+(?: [a-zа-ик-я]+)*$/;

export function getLanguageMask(language: LanguageCode): LanguageMask {
  return 1 << LANGUAGE_CODES.indexOf(language);
}

function splitName(name: string): string[] {
  if (PLAIN_NAME_PATTERN.test(name)) return name.includes(' ') ? name.split(' ') : [name];
  const nameKey = createKey(name);
  return SEPARATOR_PATTERN.test(nameKey)
    ? nameKey.replace('&', ' and ').split(SEPARATOR_PATTERN).filter(Boolean)
    : [nameKey];
}

function addName<Value>(
  index: TermIndex<Value>,
  { value, isFallback = false }: TermEntry<Value>,
  language: LanguageCode,
  name: string
): void {
  const words = splitName(name);
  const isSpaced = !hasUnspacedScript(name);
  const languageMask = getLanguageMask(language);
  let key = '';
  for (const word of words) {
    if (isSpaced) {
      if (key) index.prefixes.add(key);
      const usage = index.vocabulary.get(word) ?? { languageMask: 0, nameCount: 0 };
      if (usage.nameCount++ === 0) index.vocabulary.set(word, usage);
      usage.languageMask |= languageMask;
    }
    key += word;
  }
  const sense = { value, language, name, wordCount: words.length, isFallback };
  const senses = index.senses.get(key);
  if (senses) senses.push(sense);
  else index.senses.set(key, [sense]);
}

/** Indexes `entries` by name. Where two entries share a name, the earlier one has priority. */
export function createTermIndex<Value>(
  entries: readonly TermEntry<Value>[],
  languages: readonly LanguageCode[] = LANGUAGE_CODES
): TermIndex<Value> {
  const index: TermIndex<Value> = { senses: new Map(), prefixes: new Set(), vocabulary: new Map() };
  for (const entry of entries) {
    for (const language of languages) {
      for (const name of entry.names[language] ?? []) addName(index, entry, language, name);
    }
  }
  return index;
}
