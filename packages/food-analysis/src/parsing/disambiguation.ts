import { findMaxBy } from '../collections';
import { getTypicalDietRank } from '../knowledge/contents';
import { getFood, isKindOf, type Food } from '../knowledge/foods';
import { getMenuTermIndex } from '../lexicon/terms';
import { createKey } from '../matching/tokenize';
import type { Field } from './phrases';
import type { Word, WordList } from './words';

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

/** Chooses among the foods that a word can name, from its field and the item's heading. */
export function disambiguateWords({ words }: WordList, field: Field, section: WordList): void {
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
