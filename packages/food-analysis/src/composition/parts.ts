import type { AllergenId, FindingLevel } from '@dishvane/core';

import { sumBy } from '../collections';
import { MAX_RECIPE_DEPTH } from '../knowledge/contents';
import { getFood, isRecipe, type Food } from '../knowledge/foods';
import type { Mention } from './mentions';

/** Why a part is in the dish; it selects the wording of the explanation. */
type PartSource =
  | 'printed'
  | 'recipe'
  | 'modifier'
  | 'cuisine'
  | 'section'
  | 'sibling'
  | 'substitute'
  | 'alternative'
  | 'uncertain'
  | 'trace';

/** A node of the tree from a dish through its components to its ingredients. */
export interface Part {
  food: Food;
  level: FindingLevel;
  source: PartSource;
  menuText: string;
  /** Set on ingredients; see `getWeightG`. */
  weightG: number;
  parts: Part[];
  /** True for a recipe's default that a printed food may replace. */
  isReplaceable: boolean;
  /** True where the printed name of the recipe names this part, as "peanut sauce" does. */
  isNamed: boolean;
  /** Allergens of `food` that a claim removes. */
  excludedAllergens: AllergenId[];
  /** Allergens of `food` that a claim makes merely possible. */
  uncertainAllergens: AllergenId[];
  /** Set where the menu prints this part. */
  mention: Mention | undefined;
}

type Evidence = Pick<Part, 'level' | 'source' | 'menuText'>;

/** Returns `food` as a part of `weightG` grams, with its recipe expanded. */
export function createPart(food: Food, weightG: number, evidence: Evidence, depth = 0): Part {
  const { level, source, menuText } = evidence;
  const part: Part = {
    food,
    level,
    source,
    menuText,
    weightG: level === 'possible' || isRecipe(food) ? 0 : weightG,
    parts: [],
    isReplaceable: false,
    isNamed: false,
    excludedAllergens: [],
    uncertainAllergens: [],
    mention: undefined,
  };
  if (!isRecipe(food) || depth >= MAX_RECIPE_DEPTH) return part;

  const addChild = (foodId: string, childWeightG: number, childLevel: FindingLevel) => {
    const childFood = getFood(foodId);
    if (!childFood) return;
    const childEvidence = { level: childLevel, source: 'recipe' as const, menuText };
    const child = createPart(childFood, childWeightG, childEvidence, depth + 1);
    child.isReplaceable = childLevel !== 'possible' && food.replaceableIds.includes(foodId);
    part.parts.push(child);
  };
  for (const [foodId, grams] of food.typical) {
    addChild(foodId, (grams * weightG) / food.portionG, level === 'possible' ? level : 'typical');
  }
  // The variants of a component that is itself only possible are too remote to report.
  if (level !== 'possible') for (const foodId of food.possibleIds) addChild(foodId, 0, 'possible');
  return part;
}

/** Returns `parts` and their descendants, parents first. */
export function flattenParts(parts: readonly Part[], flatParts: Part[] = []): Part[] {
  for (const part of parts) {
    flatParts.push(part);
    flattenParts(part.parts, flatParts);
  }
  return flatParts;
}

export function getWeightG(part: Part): number {
  return part.weightG + sumBy(part.parts, getWeightG);
}

export function scaleParts(parts: readonly Part[], factor: number): void {
  for (const part of flattenParts(parts)) part.weightG *= factor;
}

export function setWeightG(part: Part, weightG: number): void {
  scaleParts([part], weightG / (getWeightG(part) || 1));
}

export function markPossible(part: Part): void {
  for (const descendant of flattenParts([part])) {
    descendant.level = 'possible';
    descendant.weightG = 0;
    descendant.isReplaceable = false;
  }
}
