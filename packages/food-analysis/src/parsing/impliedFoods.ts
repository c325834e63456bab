import type { LanguageCode } from '@dishvane/core';

import { getFood, hasRole, isKindOf, type Food } from '../knowledge/foods';
import { findReplacedFood } from '../lexicon/substitutes';
import { MODIFIERS } from '../lexicon/terms';
import { hasConnector, type Phrase } from './phrases';
import { assignFood, hasTerm, isUnknownWord, type Word } from './words';

/** Proteins that are fried without flour. */
const UNCOATED_IDS = ['salmon', 'tuna', 'chicken_wing', 'chicken_skin', 'half_chicken'];
const COATED_CUT_IDS = ['pork_chop', 'gizzard', 'chicken_breast', 'chicken_thigh', 'frog_leg'];
/** Languages besides English in which "fried" means deep-fried. */
const DEEP_FRYING_LANGUAGES: LanguageCode[] = ['es', 'it', 'pt', 'el'];
const MAX_OPTION_DISTANCE = 3;

/** A roll that food is served on is bread: "on an Italian roll". */
function resolveBreadRoll(phrase: Phrase): void {
  const rollWord = phrase.words.find((word) => !word.food && hasTerm([word], 'roll'));
  const hasBread = phrase.words.some(({ food }) => food?.role === 'bread');
  if (rollWord && !hasBread && hasConnector(phrase, 'on'))
    assignFood(rollWord, getFood('bread_roll'));
}

/** A purée of no named plant is mashed potato. */
function resolvePuree({ words }: Phrase, next: Phrase | undefined): void {
  const word = words.find((other) => !other.food && hasTerm([other], 'puree'));
  const namesSource = words.some(({ food, senses }) =>
    food ? !isKindOf(food, 'meat', 'dairy', 'truffle') : senses.length === 0
  );
  if (word && !namesSource && !hasConnector(next, 'made_from'))
    assignFood(word, getFood('mashed_potato'));
}

/** A "tartare" of nothing, after the name of an English dish, is the sauce. */
function resolveTartare({ words, field, start, language }: Phrase): void {
  const [word, otherWord] = words.filter(({ food }) => food);
  const followsName = field === 'description' || (field === 'name' && start > 0);
  if (word?.food?.id === 'tartare' && !otherWord && followsName && language === 'en')
    assignFood(word, getFood('tartar_sauce'));
}

/** The sheep of "queso viejo de oveja" gave only its milk. */
function resolveMilkAnimal({ words }: Phrase): void {
  const [cheese, animal] = words.filter(({ food }) => food);
  if (!cheese?.food || !animal?.food || !hasRole(cheese.food, 'cheese')) return;
  const isSource = words[words.indexOf(animal) - 1]?.operator === 'of';
  if (isSource && ['mutton', 'goat'].includes(animal.food.id)) animal.food = undefined;
}

/** A dish "of the sea" has seafood: "lasagna di mare". "Sal de mar" has none. */
function resolveSeafood({ words }: Phrase): void {
  const wordIndex = words.findIndex((word) => hasTerm([word], 'sea'));
  const earlierWords = words.slice(0, Math.max(0, wordIndex));
  const isSource =
    earlierWords.findLast(({ operator }) => operator !== 'article')?.operator === 'of';
  const isDish = earlierWords.every(
    ({ food }) =>
      !food || (food.kind === 'dish' && food.id !== 'seaweed_salad') || hasRole(food, 'starch')
  );
  const isAttribute = words
    .slice(wordIndex + 1, wordIndex + 2)
    .some((word) => word.food ?? isUnknownWord(word));
  if (isSource && isDish && !isAttribute) assignFood(words[wordIndex], getFood('mixed_seafood'));
}

/** An option before a free-from food omits the usual food: "whole, soy or oat milk". */
function resolveElidedOption(phrase: Phrase, earlierPhrases: readonly Phrase[]): void {
  const alternative = phrase.words.find(({ food }) => food)?.food;
  if (!alternative || !hasConnector(phrase, 'or', 'slash')) return;
  const option = earlierPhrases.findLast(({ words }) => words.length > 1 || !words[0]?.food);
  if (option?.words.every(({ food, claim }) => !food && !claim))
    assignFood(option.words.at(-1), findReplacedFood(alternative));
}

/** Returns whether `food` has a coating where `word` says how it is cooked. */
function isUsuallyCoated(food: Food, word: Word, { language, words }: Phrase): boolean {
  if (food.kind !== 'ingredient' || isKindOf(food, ...UNCOATED_IDS)) return false;
  const isSeafood = isKindOf(food, 'seafood');
  switch (word.senses[0]?.value.id) {
    case 'deep_fried':
      return isSeafood || isKindOf(food, 'chicken', ...COATED_CUT_IDS);
    case 'fried':
      return language === 'en'
        ? isSeafood || isKindOf(food, ...COATED_CUT_IDS)
        : isSeafood && DEEP_FRYING_LANGUAGES.includes(language);
    case 'crispy':
      // A crispy fillet or thigh is usually pan-fried on its skin.
      return isKindOf(food, 'fish')
        ? hasTerm(words, 'whole')
        : isSeafood || ['chicken', 'chicken_breast'].includes(food.id);
    case 'baked':
      // A German "gebackener" fish or chicken is breaded, unless a second word names the oven.
      return (
        (isSeafood || isKindOf(food, 'chicken')) &&
        word.key.startsWith('gebacken') &&
        !hasTerm(
          words.filter((other) => other !== word),
          'baked'
        )
      );
    default:
      return false;
  }
}

/** Fried seafood is floured or battered, unless it is fried with rice or noodles. */
function resolveCoating(phrase: Phrase, nameWords: readonly Word[]): void {
  const { words } = phrase;
  const foods = (phrase.field === 'section' ? nameWords : words).flatMap(({ food }) => food ?? []);
  const word = words.find(
    (other) =>
      other.modifier &&
      foods.some((food) => hasRole(food, 'protein') && isUsuallyCoated(food, other, phrase))
  );
  if (!word || hasTerm(words, 'skin', 'battered', 'breaded', 'roasted', 'grilled')) return;
  if (!foods.some((food) => hasRole(food, 'starch'))) word.modifier = MODIFIERS.get('flour_fried');
}

/** Resolves the words that imply a food which they do not name. */
export function resolveImpliedFoods(phrases: readonly Phrase[], nameWords: readonly Word[]): void {
  phrases.forEach((phrase, phraseIndex) => {
    resolveTartare(phrase);
    resolveMilkAnimal(phrase);
    resolveElidedOption(
      phrase,
      phrases.slice(Math.max(0, phraseIndex - MAX_OPTION_DISTANCE), phraseIndex)
    );
    if (!phrase.words.some(({ modifier }) => modifier)) return;
    resolveBreadRoll(phrase);
    resolveSeafood(phrase);
    resolvePuree(phrase, phrases[phraseIndex + 1]);
    resolveCoating(phrase, nameWords);
  });
}
