import type { LanguageCode } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean, calculateSum, findMinimum } from '../collections';
import { countMatches, countScriptLetters, getMainScript, type Script } from '../text/characters';
import type { DraftItem, MenuDraft } from './menuDraft';

/** Each script with its language and the prices of its countries. */
const SCRIPT_LANGUAGES: [Script, LanguageCode, RegExp][] = [
  ['cyrillic', 'ru', /[₽₸р]|^\d{3}/],
  ['greek', 'el', /€|,\d\d$/],
  ['thai', 'th', /฿|บาท|^\d+0(?:\.-)?$/],
  ['hangul', 'ko', /[₩원]|\d,?\d00/],
  ['han', 'zh', /[¥￥円元]|^\d{3}/],
];
/** Spellings that are typical of each language, for words outside the food vocabulary. */
const LATIN_SPELLINGS: [LanguageCode, RegExp][] = [
  ['en', /ed\b/gi],
  ['es', /ñ|ón\b/gi],
  ['fr', /[œîû]|ée|eau/gi],
  ['de', /[äß]|sch[lmnw]/gi],
  ['it', /cch|gli|zion/gi],
  ['pt', /ão|õe|lh[ao]/gi],
  ['nl', /ij\b|aa|oe[kpr]/gi],
  ['tr', /[ğşıİĞŞ]/g],
  ['vi', /[đơưă\u1ea0-\u1ef9]/gi],
];
/** Unlike the names of foods, these words are seldom borrowed. */
const FUNCTION_WORDS: Partial<Record<LanguageCode, RegExp>> = {
  en: / (?:the|with|and)(?= )/gi,
  es: / y(?= )/gi,
  fr: / (?:avec|et)(?= )/gi,
  de: / (?:mit|und)(?= )/gi,
  pt: / com(?= )/gi,
  nl: / (?:met|van|een|het|uit)(?= )/gi,
  tr: / (?:ile|ve)(?= )/gi,
};
const FUNCTION_WORD_VOTES = 3;
const MIN_SCRIPT_SHARE = 0.35;
const MIN_KANA_SHARE = 0.08;
/** Names are often borrowed from the cuisine's language, so they count less than other text. */
const NAME_WEIGHT = 0.6;
/** The English vocabulary also holds every wine, brand and romanized name, which add up on a long menu. */
const ENGLISH_WEIGHT = 0.8;
const LONG_MENU_ITEM_COUNT = 10;
const MAX_SAMPLE_ITEM_COUNT = 36;

function countVotes(texts: readonly string[]): (language: LanguageCode) => number {
  const fullText = texts.join(' ');
  // Each word votes once, so that a repeated grape or region cannot outvote the menu's prose.
  const features = [...new Set(fullText.toLowerCase().match(/\p{L}+/gu))].map((word) =>
    getFoodTextFeatures(word)
  );
  const votes = new Map(
    LATIN_SPELLINGS.map(([language, spelling]) => [
      language,
      calculateSum(features, ({ languageVotes }) => languageVotes[language] ?? 0) +
        countMatches(fullText, spelling) / 2 +
        (FUNCTION_WORDS[language]
          ? FUNCTION_WORD_VOTES * countMatches(fullText, FUNCTION_WORDS[language])
          : 0),
    ])
  );
  return (language) => votes.get(language) ?? 0;
}

function selectLanguage(getVotes: (language: LanguageCode) => number): LanguageCode {
  return findMinimum(LATIN_SPELLINGS, ([language]) => -getVotes(language))?.[0] ?? 'en';
}

function detectScriptLanguage(items: readonly DraftItem[]): LanguageCode | undefined {
  // A translation can follow in the name, and brands and translations can pass for the names.
  const hasScript = (item: DraftItem, script: Script, localPrice: RegExp) =>
    getMainScript(item.name.replace(/(?<=\p{Lo}{2}).*/u, '')) === script ||
    (localPrice.test(item.price ?? '') &&
      [item.alternateName, item.description, item.section].some(
        (text) => getMainScript(text ?? '') === script
      ));
  const language = SCRIPT_LANGUAGES.find(
    ([script, , localPrice]) =>
      calculateMean(items, (item) => hasScript(item, script, localPrice)) >= MIN_SCRIPT_SHARE
  )?.[1];
  if (language !== 'zh') return language;
  const text = items.map((item) => [item.name, item.description, item.price].join('')).join('');
  const japaneseCount = countScriptLetters(text, 'kana') + countMatches(text, /円/g);
  return japaneseCount > MIN_KANA_SHARE * countScriptLetters(text, 'han') ? 'ja' : 'zh';
}

/** Prices in Asia have no cents, so "芥蘭雞 Chicken with broccoli 9.75" is on an English menu. */
function isEnglishWithOriginalNames(items: readonly DraftItem[], language: LanguageCode): boolean {
  const getTranslation = ({ name, alternateName, description }: DraftItem) =>
    alternateName || description || (/(?<=\p{Lo} ?)[a-z].*/iu.exec(name)?.[0] ?? '');
  const isForeignItem = (item: DraftItem) =>
    /[a-z]{4}/i.test(getTranslation(item)) && /^[$£]? ?\d{1,2}\.(?!00)\d\d$/.test(item.price ?? '');
  return (
    ['zh', 'ja', 'ko', 'th', 'vi'].includes(language) &&
    calculateMean(items, isForeignItem) > 0.5 &&
    selectLanguage(countVotes(items.map(getTranslation))) === 'en'
  );
}

function detectLatinLanguage({ items, notes }: Pick<MenuDraft, 'items' | 'notes'>): LanguageCode {
  const getNameVotes = countVotes(items.map((item) => item.name));
  const getProseVotes = countVotes([
    ...items.map((item) => item.description ?? ''),
    ...new Set(items.map((item) => item.section ?? '')),
    ...notes.map((note) => note.text),
  ]);
  const language = selectLanguage(
    (candidate) =>
      (candidate === 'en' && items.length >= LONG_MENU_ITEM_COUNT ? ENGLISH_WEIGHT : 1) *
      (NAME_WEIGHT * getNameVotes(candidate) + getProseVotes(candidate))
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

/** Returns the language that the menu is written in; for a bilingual menu, that of its names. */
export function detectLanguage(draft: Pick<MenuDraft, 'items' | 'notes'>): LanguageCode {
  const stride = Math.max(1, Math.ceil(draft.items.length / MAX_SAMPLE_ITEM_COUNT));
  const isSampled = (_: unknown, index: number) => index % stride === 0;
  const [items, notes] = [draft.items.filter(isSampled), draft.notes.filter(isSampled)];
  const language = detectScriptLanguage(items) ?? detectLatinLanguage({ items, notes });
  return isEnglishWithOriginalNames(items, language) ? 'en' : language;
}
