import { capitalize, foldText } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { isRecipe } from '../knowledge/foods';
import type { OperatorId } from '../lexicon/schema';
import { isHeadInitial, isUnknownWord, type Word, type WordList } from '../parsing/words';

const OPERATOR_GLOSSES: Partial<Record<OperatorId, string>> = {
  with: 'with',
  with_postfix: 'and',
  and: 'and',
  or: 'or',
  in: 'in',
  on: 'on',
  without: 'without',
  instead_of: 'instead of',
  made_from: 'of',
  choice: 'with a choice of',
};
const PUNCTUATION_GLOSSES: Partial<Record<string, string>> = {
  '、': ',',
  '・': '',
  '【': '(',
  '】': ')',
  '。': '.',
};
/** Plurals that stay plural before another noun. */
const INVARIANT_PLURAL_PATTERN = /(?:ss|us|fries|chips|greens|brussels|nachos|grits|herbs de .*)$/i;

function singularizeNoun(name: string): string {
  if (INVARIANT_PLURAL_PATTERN.test(name)) return name;
  return name
    .replace(/(?<=[rv])ies$/, 'y')
    .replace(/leaves$/, 'leaf')
    .replace(/(?<=o|ch|sh|lli|li)es$|s$/, '');
}

function getGloss(word: Word): string {
  const sense = word.senses[0];
  if (sense?.language === 'en' && !word.food && !word.isCompoundPart && !word.modifier)
    return word.text;
  const record = word.claim ?? word.modifier ?? word.allergenWord;
  const printedText = word.isCompoundPart ? word.key : word.text;
  return word.food?.name ?? record?.names.en?.[0] ?? printedText;
}

function isAdjective({ claim, modifier, kind }: Word): boolean {
  return Boolean(claim) || kind === 'number' || (modifier !== undefined && !modifier.isNoun);
}

/** Translates a noun phrase: adjectives first, then the nouns with the head last. */
function translatePhrase(words: readonly Word[], isReversed: boolean): string {
  const contentWords = words.filter(
    (word) =>
      !word.operator && !(word.kind === 'character' && word.senses[0]?.value.kind === 'neutral')
  );
  const isNegated = (word: Word) => words[words.indexOf(word) + 1]?.operator === 'without_postfix';
  const nouns = contentWords.filter((word) => !isAdjective(word) && !isNegated(word));
  const hasOf = words.some(({ operator, kind }) => operator === 'of' && kind === 'word');
  if ((isReversed || hasOf) && nouns.filter(isUnknownWord).length < 2) nouns.reverse();
  const glosses = [
    ...contentWords.filter(isNegated).map((word) => `${singularizeNoun(getGloss(word))}-free`),
    ...contentWords.filter(isAdjective).map(getGloss),
    ...nouns.map((word) =>
      word.food && word !== nouns.at(-1) ? singularizeNoun(getGloss(word)) : getGloss(word)
    ),
  ];
  // Glosses overlap where two words say the same: "pizza" and "Margherita pizza".
  const glossWords = glosses.join(' ').split(' ');
  const stems = glossWords.map((glossWord) => singularizeNoun(glossWord.toLowerCase()));
  return glossWords.filter((_, at) => stems.lastIndexOf(stems[at] ?? '') === at).join(' ');
}

function getConnectorGloss(words: readonly Word[], wordIndex: number): string | undefined {
  const { kind, key = '', operator } = words[wordIndex] ?? {};
  if (kind === 'punctuation') return PUNCTUATION_GLOSSES[key] ?? key;
  if (operator !== 'a_la') return operator && OPERATOR_GLOSSES[operator];
  const food = words.slice(wordIndex + 1, wordIndex + 3).find((word) => !word.operator)?.food;
  return food && food.kind !== 'dish' && wordIndex > 0 ? 'with' : undefined;
}

function translateWords({ words, language }: WordList): string {
  const segments: string[] = [];
  let phraseStart = 0;
  for (let wordIndex = 0; wordIndex <= words.length; wordIndex++) {
    const connector = wordIndex < words.length ? getConnectorGloss(words, wordIndex) : '';
    if (connector === undefined) continue;
    segments.push(
      translatePhrase(words.slice(phraseStart, wordIndex), isHeadInitial(language)),
      connector
    );
    phraseStart = wordIndex + 1;
  }
  return capitalize(
    segments
      .filter(Boolean)
      .join(' ')
      .replace(/ (?=[,.:;!?)\]])|(?<=[([]) /g, '')
  );
}

function isEnglish({ words, language }: WordList): boolean {
  return (
    language === 'en' &&
    words.every(
      ({ senses, food }) =>
        !food || senses.length === 0 || senses.some((sense) => sense.language === 'en')
    )
  );
}

/** Returns the English name of the dish, or null where the printed name is English or unknown. */
export function translateName({ item, parsed }: ComposedDish): string | null {
  const { nameWords, phrases } = parsed;
  const hasEnglishAlternate = phrases.some(
    ({ field, language, words }) =>
      field === 'alternateName' && language === 'en' && words.some(({ food }) => food)
  );
  if (hasEnglishAlternate && nameWords.language !== 'en') return item.alternateName ?? null;
  if (isEnglish(nameWords) || !nameWords.words.some((word) => word.food ?? word.modifier))
    return null;
  const englishName = translateWords(nameWords);
  return englishName && foldText(englishName) !== foldText(item.name) ? englishName : null;
}

/** Returns the summary of the dish, or of the named preparation that fills a generic one. */
export function findSummary({ parts, isRecognized }: ComposedDish): string | null {
  const [head] = parts;
  if (!head || !isRecognized) return null;
  const recipes = [head, ...head.parts, ...parts.slice(1)]
    .filter((part) => part === head || part.mention?.isInTitle)
    .map(({ food }) => food)
    .filter(isRecipe);
  const recipe = recipes.find(({ cuisine }) => cuisine);
  if (!recipe) return null;
  return recipe === head.food
    ? recipe.summary
    : `${capitalize(recipe.name)}: ${recipe.summary.replace(/^An? /, (article) => article.toLowerCase())}`;
}
