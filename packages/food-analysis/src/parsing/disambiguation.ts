import headNounData from '../../data/lexicon/head-nouns.json' with { type: 'json' };
import { findMaxBy } from '../collections';
import { getTypicalDietRank } from '../knowledge/contents';
import { getFood, isKindOf, type Food } from '../knowledge/foods';
import type { HeadNounRecord } from '../lexicon/schema';
import { getMenuTermIndex } from '../lexicon/terms';
import { createKey } from '../matching/tokenize';
import type { Field } from './phrases';
import { isHeadInitial, type Word, type WordList } from './words';

const HEAD_NOUNS: HeadNounRecord[] = headNounData;

/** Returns the dish that `word` names together with its heading: "Greek" under "Salads". */
function findSectionVariant(word: Word, sectionWord: Word): Food | undefined {
  const sectionKey = createKey(sectionWord.senses[0]?.name ?? '').replaceAll(' ', '');
  const variants = [word.key + sectionKey, sectionKey + word.key]
    .flatMap((key) => getMenuTermIndex().senses.get(key) ?? [])
    .flatMap(({ value }) => (value.kind === 'food' ? (getFood(value.id) ?? []) : []));
  return [...word.foods, ...variants].find((food) => isKindOf(food, sectionWord.food?.id ?? ''));
}

function assignFood(word: Word, food: Food | undefined): void {
  if (!food) return;
  word.food = food;
  word.modifier = undefined;
}

/** Applies the first record of `HEAD_NOUNS` that fits the head noun of the name. */
function resolveHeadNoun({ words, language }: WordList, section: WordList): void {
  const titleEnd = words.findIndex(
    ({ key, operator }) => /^[(:-]$/.test(key) || ['with', 'in', 'on'].includes(operator ?? '')
  );
  const titleWords = titleEnd > 0 ? words.slice(0, titleEnd) : words;
  const nouns = titleWords.filter((word) => word.food ?? word.modifier?.isNoun);
  const headNoun = nouns.at(isHeadInitial(language) ? 0 : -1);
  const contextFoods = [...words, ...section.words].flatMap((word) =>
    word === headNoun ? [] : (word.food ?? [])
  );
  const record = HEAD_NOUNS.find(
    ({ termId, languages, contextIds }) =>
      termId === headNoun?.senses[0]?.value.id &&
      languages.includes(language) &&
      (contextIds.length === 0 || contextFoods.some((food) => isKindOf(food, ...contextIds)))
  );
  if (headNoun && record) assignFood(headNoun, getFood(record.foodId));
}

/** Chooses among the foods that a word can name, from its field and the item's heading. */
export function disambiguateWords(wordList: WordList, field: Field, section: WordList): void {
  const { words } = wordList;
  const isName = field === 'name';
  for (const word of words) {
    if (!word.food || word.foods.length < 2) continue;
    // Where missing accents leave two ingredients, the one that excludes more diners is assumed.
    const getPriority = (food: Food) =>
      (isName === (food.kind === 'dish') ? 10 : 0) +
      (food.kind === 'ingredient' ? 1 + getTypicalDietRank(food) : 0);
    assignFood(word, findMaxBy(word.foods, getPriority));
  }
  if (!isName) return;
  resolveHeadNoun(wordList, section);

  const sectionDishes = section.words.filter((word) => word.food?.kind === 'dish');
  const sectionDish = sectionDishes.length === 1 ? sectionDishes[0] : undefined;
  const firstWord = words.find((word) => word.kind !== 'punctuation' && !word.operator);
  if (sectionDish && firstWord && !firstWord.claim && firstWord.food?.kind !== 'ingredient') {
    assignFood(firstWord, findSectionVariant(firstWord, sectionDish));
  }
  if (!sectionDish && !words.some((word) => word.food)) {
    for (const word of words) if (word.modifier) assignFood(word, word.foods[0]);
  }
}
