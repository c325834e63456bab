import { containsFood, hasBase, listTypicalAllergens } from '../knowledge/contents';
import { getFood, hasRole, isKindOf, type Food } from '../knowledge/foods';
import type { ParsedItem } from '../parsing/parseItem';
import type { Phrase } from '../parsing/phrases';
import { createPossibleBase } from './contextParts';
import type { Mention } from './mentions';
import type { Part } from './parts';
import { listWords } from './recognition';

const MEAT_AND_SEAFOOD_IDS = ['meat', 'seafood'];

/** A dish of potatoes can fill a sandwich, unlike one of rice or bread, and unlike a side of fries. */
function canBeFilling(food: Food): boolean {
  if (food.kind !== 'dish' || food.course === 'drink' || isKindOf(food, 'soup')) return false;
  const parts = [...food.typical.keys()].flatMap((id) => getFood(id) ?? []);
  return (
    !hasBase(food) ||
    (food.course !== 'side' && parts.every((part) => !hasBase(part) || isKindOf(part, 'potato')))
  );
}

/** "Ratatouille" under "Crêpes". */
function mayBeWrapper(food: Food, head: Mention): boolean {
  const isWrapper =
    (hasBase(food) && containsFood(food, 'gluten_grain')) || isKindOf(food, 'omelette');
  return isWrapper && head.phrase.field !== 'section' && canBeFilling(head.food);
}

/** "Tuna" under "Sandwiches & salads". */
function mayBeBase(food: Food, head: Mention | undefined): boolean {
  if (head && hasBase(head.food)) return false;
  return hasBase(food) || (food.kind === 'dish' && head?.food.kind !== 'dish');
}

/** "Chicken" under "Cashew nut dishes", and "Risotto", unlike "Ribeye", under "Fish & seafood". */
function mayBeIngredient(food: Food, parsed: ParsedItem, head: Mention | undefined): boolean {
  if (food.kind === 'dish' || hasBase(food)) return false;
  if (!isKindOf(food, ...MEAT_AND_SEAFOOD_IDS)) return listTypicalAllergens(food).length > 0;
  if (head?.food.kind === 'ingredient' && isKindOf(head.food, 'rice', 'bread')) return false;
  return !listWords(parsed, 'name', 'alternateName', 'description').some((word) =>
    MEAT_AND_SEAFOOD_IDS.some((foodId) => word.food && containsFood(word.food, foodId))
  );
}

/** Returns the foods of the heading that are not certainly in the dish, as possible parts. */
export function listHeadingParts(
  parsed: ParsedItem,
  appliedPhrases: readonly Phrase[],
  head: Mention | undefined
): Part[] {
  if (head && hasRole(head.food, 'drink')) return [];
  const namesHead = (food: Food | undefined) => food && head && isKindOf(head.food, food.id);
  const phrases = parsed.phrases.filter(
    ({ field, status }) => field === 'section' && status === 'stated'
  );
  const headPhrase = phrases.find(({ words }) => words.some(({ food }) => namesHead(food)));
  const mayBeDish = (food: Food, phrase: Phrase) =>
    !headPhrase &&
    ((head && mayBeWrapper(food, head)) ||
      (!appliedPhrases.includes(phrase) && mayBeBase(food, head)));
  return (headPhrase ? [headPhrase] : phrases).flatMap((phrase) =>
    phrase.words.flatMap(({ food, text }) =>
      food && !namesHead(food) && (mayBeIngredient(food, parsed, head) || mayBeDish(food, phrase))
        ? createPossibleBase(food, 'section', text)
        : []
    )
  );
}
