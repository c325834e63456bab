import type { LanguageCode } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean, calculateSum, findMinimum } from '../collections';
import { countMatches, countScriptLetters, getMainScript, type Script } from '../text/characters';
import type { DraftItem, MenuDraft } from './menuDraft';

const SCRIPT_LANGUAGES: [Script, LanguageCode][] = [
  ['cyrillic', 'ru'],
  ['greek', 'el'],
  ['thai', 'th'],
  ['hangul', 'ko'],
  ['han', 'zh'],
];
/** Spellings that are typical of each language, for words outside the food vocabulary. */
const LATIN_SPELLINGS: [LanguageCode, RegExp][] = [
  ['en', /\bthe\b|\bwith\b|\band\b|ed\b/gi],
  ['es', /ñ|ón\b/gi],
  ['fr', /[œîû]|ée|eau/gi],
  ['de', /[äß]|sch[lmnw]/gi],
  ['it', /cch|gli|zion/gi],
  ['pt', /ão|õe|lh[ao]/gi],
  ['nl', /ij\b|aa|oe[kpr]/gi],
  ['tr', /[ğşıİĞŞ]/g],
  ['vi', /[đơưă\u1ea0-\u1ef9]/gi],
];
const MIN_SCRIPT_SHARE = 0.35;
const MIN_KANA_SHARE = 0.08;
/** Names are often borrowed from the cuisine's language, so they count less than other text. */
const NAME_WEIGHT = 0.6;

function countVotes(texts: readonly string[]): (language: LanguageCode) => number {
  const features = texts.map((text) => getFoodTextFeatures(text));
  const fullText = texts.join(' ');
  const votes = new Map(
    LATIN_SPELLINGS.map(([language, spelling]) => [
      language,
      calculateSum(features, ({ languageVotes }) => languageVotes[language] ?? 0) +
        countMatches(fullText, spelling) / 2,
    ])
  );
  return (language) => votes.get(language) ?? 0;
}

function selectLanguage(getVotes: (language: LanguageCode) => number): LanguageCode {
  return findMinimum(LATIN_SPELLINGS, ([language]) => -getVotes(language))?.[0] ?? 'en';
}

function detectScriptLanguage(items: readonly DraftItem[]): LanguageCode | undefined {
  const scripts = items.map((item) => getMainScript(item.name));
  const language = SCRIPT_LANGUAGES.find(
    ([script]) => calculateMean(scripts, (other) => other === script) >= MIN_SCRIPT_SHARE
  )?.[1];
  if (language !== 'zh') return language;
  const text = items.map((item) => [item.name, item.description, item.price].join('')).join('');
  const japaneseCount = countScriptLetters(text, 'kana') + countMatches(text, /円/g);
  return japaneseCount > MIN_KANA_SHARE * countScriptLetters(text, 'han') ? 'ja' : 'zh';
}

/** Returns the language that the menu is written in; for a bilingual menu, that of its names. */
export function detectLanguage({ items, notes }: Pick<MenuDraft, 'items' | 'notes'>): LanguageCode {
  const scriptLanguage = detectScriptLanguage(items);
  if (scriptLanguage) return scriptLanguage;
  const getNameVotes = countVotes(items.map((item) => item.name));
  const getProseVotes = countVotes([
    ...items.map((item) => item.description ?? ''),
    ...new Set(items.map((item) => item.section ?? '')),
    ...notes.map((note) => note.text),
  ]);
  const language = selectLanguage(
    (candidate) => NAME_WEIGHT * getNameVotes(candidate) + getProseVotes(candidate)
  );
  const nameLanguage = selectLanguage(getNameVotes);
  // English under foreign names is a translation for tourists where prices are in local notation.
  const hasLocalPrices =
    calculateMean(items, ({ price }) => /,\d{1,2}(?!\d)|\.000|[€₺₫đ]|TL|\dk/i.test(price ?? '')) >
    0.5;
  return language === 'en' &&
    hasLocalPrices &&
    getNameVotes(nameLanguage) > 1.5 * getNameVotes('en')
    ? nameLanguage
    : language;
}
