import { findMaxBy } from '../collections';
import { containsFood, getTypicalDietRank } from '../knowledge/contents';
import { getFood, isKindOf, type Food } from '../knowledge/foods';
import { isAlternativeFood } from '../lexicon/substitutes';
import { getMenuTermIndex } from '../lexicon/terms';
import { getWordFormFinder } from '../matching/resolveWord';
import { createKey } from '../matching/tokenize';
import { MARK_PATTERN } from './exclusions';
import { resolveHeadNoun } from './headNouns';
import { markProbableImitation } from './imitations';
import type { Field } from './phrases';
import { assignFood, getPrintedFood, type Word, type WordList } from './words';

/** Between romanized Japanese words, "no" means "of": "ebi no tempura". */
const ROMAJI_PATTERN = /^(?:(?:[kgsztdnhbpmyrw]|sh|ch|ts|n[kgdz]|mp)?[aiueo])+n?$/;
const MODAL_KEYS = ['may', 'might', 'can', 'could'];
const MAX_MODAL_DISTANCE = 3;
const CITY_ADJECTIVE_KEYS = 'wiener hamburger berliner frankfurter nurnberger thuringer'.split(' ');
const PROCESSED_MEAT_IDS =
  'burger hot_dog chicken_nugget cutlet sausage cured_pork minced_meat beef_patty'.split(' ');
const MARINADE_IDS = ['ginger', 'garlic', 'honey', 'sesame', 'citrus'];

function findFoodsByKey(key: string): Food[] {
  const senses = getMenuTermIndex().senses.get(key) ?? [];
  return senses.flatMap(({ value }) =>
    value.kind === 'food' ? (getPrintedFood(value.id) ?? []) : []
  );
}

/** Returns the dish that `word` names together with its heading: "Greek" under "Salads". */
function findSectionVariant(word: Word, sectionWord: Word): Food | undefined {
  const sectionNames = [
    sectionWord.senses[0]?.name,
    ...(sectionWord.food?.names.en?.slice(0, 2) ?? []),
  ];
  const variants = sectionNames
    .map((name = '') => createKey(name).replaceAll(' ', ''))
    .flatMap((sectionKey) => [word.key + sectionKey, sectionKey + word.key])
    .flatMap(findFoodsByKey);
  return [...word.foods, ...variants].find((food) => isKindOf(food, sectionWord.food?.id ?? ''));
}

/** Drops what only looks like a claim: "we've", "vegetarian-fed", "veggie" in a list of foods. */
function resolveClaim(
  word: Word,
  previous: Word | undefined,
  next: Word | undefined,
  field: Field
): void {
  if (!word.claim) return;
  if (next?.key === 'fed') word.claim = undefined;
  if (field === 'section' && word.key.length === 1 && previous?.key !== '(') word.claim = undefined;
  const isDelimiter = (other: Word | undefined) =>
    !other || other.kind === 'punctuation' || other.claim !== undefined;
  const isDietMark = MARK_PATTERN.test(word.key) && word.claim?.diet !== undefined;
  const isLeadingMark = isDelimiter(previous) && (word.text !== word.key || next?.operator);
  if (isDietMark && !isDelimiter(next) && !isLeadingMark) word.claim = undefined;
  if (
    word.key === 'veggie' &&
    field === 'description' &&
    !next?.food &&
    !next?.operator?.startsWith('offer') &&
    (previous ?? next)
  ) {
    word.claim = undefined;
    assignFood(word, getFood('vegetable'));
  }
}

/** Resolves the second word of "may sometimes contain" and of "weder Nüsse noch Ei". */
function resolveSplitOperator(word: Word, earlierWords: readonly Word[]): void {
  if (word.key === 'noch' && earlierWords.some(({ key }) => key.endsWith('weder')))
    word.operator = 'or';
  if (
    ['contain', 'include'].includes(word.key) &&
    earlierWords.some(({ key }) => MODAL_KEYS.includes(key))
  )
    word.operator = 'trace';
}

/** Resolves the English words that are operators only beside certain others. */
function resolveOperator(word: Word, wordIndex: number, { words, text }: WordList): void {
  const [previous, next, afterNext] = [-1, 1, 2].map((offset) => words[wordIndex + offset]);
  // "Go gluten free" is an offer.
  if (word.key === 'go' && next?.claim) word.operator = 'also';
  // "Water, not milk" negates the milk, but "rich, not dairy free" does not.
  if (word.key === 'not' && previous?.key === ',' && next?.food && (afterNext?.key ?? '.') === '.')
    word.operator = 'without';
  // "Cheese-less" negates the cheese, but "milk tea less sugar" does not negate the tea.
  if (word.key === 'less' && !word.isCompoundPart && text[word.start - 1] !== '-')
    word.operator = undefined;
  // "Sugar substitute, hazelnuts" offers nothing.
  if (word.key === 'substitute' && previous?.food && !next?.food) word.operator = undefined;
  // The "n" of "chick'n" is not "and".
  if (word.key === 'n' && previous?.key === 'chick' && word.start === previous.end + 1) {
    word.operator = undefined;
    markProbableImitation(previous);
  }
}

/** In English, a soy burger is made of soy. Soy wings and a ginger soy burger have soy sauce. */
function resolveSoy(word: Word, previous: Word | undefined, next: Word | undefined): void {
  const meat = next?.food;
  if (word.key !== 'soy' || !word.food || !meat || !containsFood(meat, 'meat')) return;
  const isProcessed =
    meat.id === 'meat' ||
    isKindOf(meat, ...PROCESSED_MEAT_IDS) ||
    containsFood(meat, 'ground_beef');
  const isMarinade = previous?.food && isKindOf(previous.food, ...MARINADE_IDS);
  if (isMarinade || !isProcessed) assignFood(word, getFood('soy_sauce'));
}

/** Finds a term that starts inside the one before it: "riz au lait de coco", "jus de fruits de mer". */
function resolveOverlap(term: Word | undefined, connector: Word | undefined, word: Word): void {
  if (!term?.food || connector?.operator !== 'of' || !term.text.includes(' ')) return;
  const lastKey = createKey(term.text).replace(/.* /, '');
  // The printed word may be an inflection of the one in the term: "leche de almendra(s)".
  const foods = getWordFormFinder(getMenuTermIndex())(word.key).flatMap(({ key }) =>
    findFoodsByKey(lastKey + connector.key + key)
  );
  assignFood(word, word.food ? foods.find(isAlternativeFood) : foods[0]);
}

/** Before a dish or a meat, "Wiener" and "Hamburger" name the city. */
function removeCityFoods(words: readonly Word[]): void {
  for (const word of words.filter(({ key }) => CITY_ADJECTIVE_KEYS.includes(key))) {
    const noun = words.findLast(({ start }) => start === word.end + 1)?.food;
    const isDishNoun =
      noun?.kind === 'dish' ? noun.course !== 'side' : noun && isKindOf(noun, 'offal', 'fish');
    if (isDishNoun) Object.assign(word, { food: undefined, foods: [] });
  }
}

/** Returns whether the approximate match `guess` would be a second dish or protein of its phrase. */
function isImplausibleGuess(guess: Word, neighbour: Word | undefined): boolean {
  if (!guess.food || !neighbour?.food || neighbour.isApproximate) return false;
  if (isKindOf(guess.food, neighbour.food.id)) return false;
  if (guess.food.kind === 'dish' && neighbour.food.kind === 'dish')
    return (guess.food.course === 'dessert') !== (neighbour.food.course === 'dessert');
  return [guess.food, neighbour.food].every(({ role }) => role === 'protein');
}

/** Makes implausible approximate matches unknown words: "Calamar de platja" has no plaice. */
function removeImplausibleGuesses(words: readonly Word[]): void {
  const nouns = words.filter(({ operator }) => operator !== 'of');
  nouns.forEach((word, wordIndex) => {
    if (!word.isApproximate) return;
    const neighbours = [nouns[wordIndex - 1], nouns[wordIndex + 1]];
    if (neighbours.some((neighbour) => isImplausibleGuess(word, neighbour)))
      Object.assign(word, { senses: [], foods: [], food: undefined, allergenWord: undefined });
  });
}

/** Chooses among the foods that a word can name, from its field and the item's heading. */
export function disambiguateWords(wordList: WordList, field: Field, section: WordList): void {
  const { words } = wordList;
  const isName = field === 'name';
  removeImplausibleGuesses(words);
  if (wordList.language === 'de') removeCityFoods(words);
  words.forEach((word, wordIndex) => {
    const [previous, next] = [words[wordIndex - 1], words[wordIndex + 1]];
    resolveClaim(word, previous, next, field);
    resolveSoy(word, previous, next);
    resolveOperator(word, wordIndex, wordList);
    resolveSplitOperator(word, words.slice(Math.max(0, wordIndex - MAX_MODAL_DISTANCE), wordIndex));
    if (
      word.key === 'no' &&
      [previous, next].every((other) => ROMAJI_PATTERN.test(other?.key ?? ''))
    )
      word.operator = 'of';
  });
  for (const word of words) {
    // "Savoyarde" is a garnish before it is an origin.
    if (word.modifier?.cuisine)
      assignFood(
        word,
        word.foods.find(({ kind }) => kind === 'component')
      );
    if (!word.food || word.foods.length < 2) continue;
    // Where missing accents leave two ingredients, the one that excludes more diners is assumed.
    const getPriority = (food: Food) =>
      (isName === (food.kind === 'dish') ? 10 : 0) +
      (food.kind === 'ingredient' ? 1 + getTypicalDietRank(food) : 0);
    assignFood(word, findMaxBy(word.foods, getPriority));
  }
  words.forEach((word, wordIndex) =>
    resolveOverlap(words[wordIndex - 2], words[wordIndex - 1], word)
  );
  if (!isName) return;
  resolveHeadNoun(wordList, section);

  const sectionDishes = section.words.filter((word) => word.food?.kind === 'dish');
  const sectionDish = sectionDishes.length === 1 ? sectionDishes[0] : undefined;
  const firstWord = words.find((word) => word.kind !== 'punctuation' && !word.operator);
  if (
    sectionDish &&
    firstWord &&
    !firstWord.claim &&
    (firstWord.food?.kind !== 'ingredient' || sectionDish.food?.role === 'drink')
  ) {
    assignFood(firstWord, findSectionVariant(firstWord, sectionDish));
  }
  if (!sectionDish && !words.some((word) => word.food)) {
    for (const word of words) if (word.modifier) assignFood(word, word.foods[0]);
  }
}
