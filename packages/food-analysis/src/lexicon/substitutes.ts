import substituteData from '../../data/lexicon/substitutes.json' with { type: 'json' };
import { isKindOf, type Food } from '../knowledge/foods';
import type { SubstituteRecord } from './schema';

const SUBSTITUTES: SubstituteRecord[] = substituteData;

/** Returns the first record that covers `food`; the file lists narrower foods first. */
export function findSubstituteRecord(food: Food): SubstituteRecord | undefined {
  return SUBSTITUTES.find(({ foodIds }) => isKindOf(food, ...foodIds));
}

export function isAlternativeFood(food: Food): boolean {
  return SUBSTITUTES.some(({ alternativeIds }) => isKindOf(food, ...alternativeIds));
}

/** Returns whether `alternative` is a free-from version of `food`, as oat milk is of milk. */
export function isAlternativeTo(alternative: Food, food: Food): boolean {
  return isKindOf(alternative, ...(findSubstituteRecord(food)?.alternativeIds ?? []));
}
