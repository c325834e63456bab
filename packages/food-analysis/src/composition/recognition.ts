import { removeDuplicates } from '../collections';
import { getDietRank, getTypicalDietRank, hasBase } from '../knowledge/contents';
import { hasRole, isKindOf, isRecipe } from '../knowledge/foods';
import type { ParsedItem } from '../parsing/parseItem';
import { hasConnector, type Field } from '../parsing/phrases';
import { isProseWord } from '../parsing/prose';
import { hasTerm, isHeadInitial, isUnknownWord, type Word } from '../parsing/words';
import { isAccompaniment, type Mention } from './mentions';

const MIN_LISTED_FOOD_COUNT = 3;
/** Forms that imply a dough, wrapper or coating without saying which. */
const AMBIGUOUS_FORM_IDS = ['roll', 'parcel', 'balls', 'bites', 'shapes', 'base'];
/** Dishes that can consist of anything. */
const ASSORTMENT_IDS = ['platter', 'chinese_cold_dish'];
const SET_MEAL_IDS = ['bento', 'baekban'];

export function listWords({ phrases }: ParsedItem, ...fields: Field[]): Word[] {
  return phrases
    .filter(({ field, status }) => fields.includes(field) && status !== 'offered')
    .flatMap((phrase) => phrase.words);
}

function isDoubtfulWord(word: Word): boolean {
  return isUnknownWord(word) || (word.isApproximate && !word.operator);
}

export function countFoods(words: readonly Word[]): number {
  return words.filter(({ food }) => food).length;
}

/** Returns the sauces whose contents the menu does not give: "house sauce". */
function listUnspecifiedSauces({ phrases }: ParsedItem): string[] {
  return phrases
    .filter(
      ({ field, status, words }, phraseIndex) =>
        field !== 'section' &&
        status === 'stated' &&
        hasTerm(words, 'sauce') &&
        !words.some(({ food, modifier }) => food ?? modifier?.typical) &&
        !hasConnector(phrases[phraseIndex + 1], 'with', 'made_from', 'bracket')
    )
    .map(({ fieldText, words, end }) => fieldText.slice(words[0]?.start, end));
}

/** Returns the cuts of an item that names no animal or other protein: "Grilled fillet, rice". */
function listUnattributedCuts(parsed: ParsedItem): Word[] {
  const words = listWords(parsed, 'name', 'alternateName', 'description', 'section');
  if (
    words.some(
      ({ food }) =>
        food &&
        (food.kind === 'dish' || hasRole(food, 'protein')) &&
        getTypicalDietRank(food) === getDietRank('omnivore')
    )
  )
    return [];
  return parsed.phrases
    .filter(
      (phrase) => !phrase.words.some(({ food }) => food && hasRole(food, 'protein', 'vegetable'))
    )
    .flatMap((phrase) =>
      phrase.words.filter((word) => word.modifier?.isCut && words.includes(word))
    );
}

/** Returns whether the dish changes or its contents are unsaid: "Pie of the day". */
export function isUnspecifiedDish(parsed: ParsedItem, head: Mention | undefined): boolean {
  const words = listWords(parsed, 'name', 'alternateName', 'description');
  // Under a name such as "The Brooklyn", a list of toppings may omit the bread that they are on.
  if (
    head?.phrase.field === 'description' &&
    !words.some(
      ({ food }) => food && (food.kind === 'dish' || hasRole(food, 'bread', 'starch', 'drink'))
    )
  )
    return true;
  if (head && isAccompaniment(head)) return true;
  const isLoneIngredient =
    head?.food.kind === 'ingredient' && head.role !== 'drink' && countFoods(words) === 1;
  if (isLoneIngredient && head.phrase.field === 'description') return true;
  const isSetMeal = hasTerm(words, 'set_meal') || (head && isKindOf(head.food, ...SET_MEAL_IDS));
  if (isSetMeal && countFoods(words) < MIN_LISTED_FOOD_COUNT) return true;
  if (!head || !isRecipe(head.food) || countFoods(words) > 1) return false;
  const isChanging =
    hasTerm(words, 'daily', 'special', 'chefs', 'selection') ||
    words.some(({ key }) => key.startsWith('assort'));
  return (
    countFoods(words) === 0 ||
    ASSORTMENT_IDS.includes(head.food.id) ||
    (isChanging && head.food.replaceableIds.length > 0)
  );
}

/** Returns whether `head` may be only the filling or topping of a dish that the item omits. */
export function lacksOwnDish(head: Mention | undefined): head is Mention {
  if (!head || hasRole(head.food, 'drink')) return false;
  if (head.food.kind !== 'dish') return !hasRole(head.food, 'bread');
  return (
    head.phrase.field === 'description' &&
    !hasBase(head.food) &&
    !isKindOf(head.food, 'salad', 'soup')
  );
}

/** Returns the words that may name the dish that `head` is a part of: "roll", or the heading. */
export function listUnresolvedBaseWords(parsed: ParsedItem, head: Mention | undefined): Word[] {
  if (!lacksOwnDish(head)) return [];
  const formWords = parsed.phrases
    .filter(({ field, status }) => field === 'name' && status === 'stated')
    .flatMap(({ words, language }) => {
      const nouns = words.filter(({ food, modifier }) => food ?? modifier?.isNoun);
      return nouns.at(isHeadInitial(language) ? 0 : -1) ?? [];
    })
    .filter(({ food, senses }) => !food && AMBIGUOUS_FORM_IDS.includes(senses[0]?.value.id ?? ''));
  return [...formWords, ...listWords(parsed, 'section').filter(isUnknownWord)];
}

/** Returns the printed words that may name a food and were not understood. */
export function findUnknownWords(parsed: ParsedItem, head: Mention | undefined): string[] {
  const names = [listWords(parsed, 'name'), listWords(parsed, 'alternateName')];
  const otherWords = listWords(parsed, 'description', 'statement');
  // The two names of a bilingual menu say the same, so one that is understood is enough.
  const isNameUnderstood = names.some(
    (words) => countFoods(words) > 0 && !words.some(isDoubtfulWord)
  );
  // "The Godfather", under "Pizza" and with its toppings listed, is a title and not a food.
  const isTitle =
    head?.phrase.field === 'section' &&
    countFoods(names.flat()) === 0 &&
    countFoods(otherWords) >= MIN_LISTED_FOOD_COUNT;
  const proseWords = new Set(
    parsed.phrases.flatMap(({ words, language }) =>
      words.filter((word, wordIndex) => isProseWord(word, language, wordIndex === 0))
    )
  );
  const words = [
    ...(isNameUnderstood || isTitle ? [] : names.flat().filter(isDoubtfulWord)),
    ...listUnattributedCuts(parsed),
    ...[...otherWords.filter(isDoubtfulWord), ...listUnresolvedBaseWords(parsed, head)].filter(
      (word) => !proseWords.has(word)
    ),
  ];
  const unknownWords = [
    ...words.map(({ text }) => text),
    ...parsed.splitWords,
    ...listUnspecifiedSauces(parsed),
  ];
  return unknownWords.length === 0 && isUnspecifiedDish(parsed, head)
    ? [parsed.nameWords.text]
    : removeDuplicates(unknownWords);
}

/** Returns whether `head` says what the dish is, rather than what seasons an unknown dish. */
export function isRecognizedDish(parsed: ParsedItem, head: Mention | undefined): boolean {
  if (!head || !parsed.nameWords.words.some(({ kind }) => kind !== 'punctuation')) return false;
  const { food, phrase, word } = head;
  if (phrase.field === 'section')
    return food.kind === 'dish' || hasRole(food, 'drink', 'bread', 'starch');
  const nameWords = listWords(parsed, 'name');
  if (countFoods(listWords(parsed, 'name', 'alternateName', 'description')) > 1) return true;
  const unknownCount = nameWords.filter(isUnknownWord).length;
  if (word.isApproximate) return false;
  return unknownCount === 0 || isRecipe(food) || !hasRole(food, 'seasoning', 'fat');
}
