import substituteData from '../../data/lexicon/substitutes.json' with { type: 'json' };
import { getFood, isKindOf, type Food } from '../knowledge/foods';
import type { SubstituteRecord } from './schema';

const SUBSTITUTES: SubstituteRecord[] = substituteData;

/** Returns the first record that covers `food`; the file lists narrower foods first. */
export function findSubstituteRecord(food: Food): SubstituteRecord | undefined {
  return SUBSTITUTES.find(({ foodIds }) => isKindOf(food, ...foodIds));
}

/** Returns the food that `alternative` is a free-from version of: dairy for oat milk. */
export function findReplacedFood(alternative: Food): Food | undefined {
  const record = SUBSTITUTES.findLast(({ alternativeIds }) =>
    isKindOf(alternative, ...alternativeIds)
  );
  return getFood(record?.foodIds[0] ?? '');
}

export function isAlternativeFood(food: Food): boolean {
  return findReplacedFood(food) !== undefined;
}

/** Returns whether `alternative` is a free-from version of `food`, as oat milk is of milk. */
export function isAlternativeTo(alternative: Food, food: Food): boolean {
  return isKindOf(alternative, ...(findSubstituteRecord(food)?.alternativeIds ?? []));
}
