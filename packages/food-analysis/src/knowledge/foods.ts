import type { CookingMethod, Course, CuisineId } from '@dishvane/core';

import { COMPONENT_FILES } from '../../data/components';
import { DISH_FILES } from '../../data/dishes';
import { sumBy } from '../collections';
import type { Names } from '../matching/termIndex';
import { createLazyGetter, memoizeByKey } from '../memoize';
import { getIngredient, type Ingredient } from './ingredients';
import { mergeFiles } from './mergeFiles';
import type { RecipeRecord, Role } from './schema';

/** A `RecipeRecord` with its inherited fields filled in. */
export interface Recipe {
  kind: 'component' | 'dish';
  id: string;
  name: string;
  names: Names;
  /** Nearest first. */
  ancestorIds: string[];
  /** `id` and `ancestorIds`. */
  lineageIds: Set<string>;
  course: Course | undefined;
  cuisine: CuisineId | undefined;
  role: Role | undefined;
  methods: CookingMethod[];
  /** Grams by food id. */
  typical: Map<string, number>;
  possibleIds: string[];
  replaceableIds: string[];
  pieceCount: number | undefined;
  summary: string;
  portionG: number;
}

export type Food = Ingredient | Recipe;

const SAVOURY_FAMILY_IDS =
  'salad soup stew curry burger sandwich wrap pizza pie dumpling skewer omelette pancake taco'.split(
    ' '
  );
const SWEET_FAMILY_IDS = ['cake', 'tart', 'cookie', 'pudding', 'pastry', 'pancake'];

const getComponentRecords = createLazyGetter(() => mergeFiles<RecipeRecord>(COMPONENT_FILES));
export const getRecipeRecords = createLazyGetter(() =>
  mergeFiles<RecipeRecord>([...COMPONENT_FILES, ...DISH_FILES])
);

/** Returns the family that an English name of the recipe ends with: a Greek salad is a salad. */
function findFamilyIds(id: string, { names, course }: RecipeRecord): string[] {
  const familyIds = course === 'dessert' ? SWEET_FAMILY_IDS : SAVOURY_FAMILY_IDS;
  const headNouns = (names.en ?? []).map((name) => /(\w+?)s?(?: with .*)?$/.exec(name)?.[1]);
  return familyIds
    .filter((familyId) => familyId !== id && headNouns.includes(familyId))
    .slice(0, 1);
}

const getRecipe = memoizeByKey((id: string): Recipe | undefined => {
  const record = getRecipeRecords().get(id);
  if (!record) return undefined;
  const parent = record.parent ? getRecipe(record.parent) : undefined;
  const weights = new Map([...(parent?.typical ?? []), ...Object.entries(record.typical ?? {})]);
  const typical = new Map([...weights].filter(([, weightG]) => weightG > 0));
  const ancestorIds = parent ? [parent.id, ...parent.ancestorIds] : findFamilyIds(id, record);
  return {
    kind: getComponentRecords().has(id) || record.course === 'sauce' ? 'component' : 'dish',
    id,
    name: record.names.en?.[0] ?? id,
    names: record.names,
    ancestorIds,
    lineageIds: new Set([id, ...ancestorIds]),
    course: record.course ?? parent?.course,
    cuisine: record.cuisine ?? parent?.cuisine,
    role: record.role ?? parent?.role,
    methods: record.methods ?? parent?.methods ?? [],
    typical,
    possibleIds: [...new Set([...(parent?.possibleIds ?? []), ...(record.possible ?? [])])].filter(
      (foodId) => !weights.has(foodId) || record.possible?.includes(foodId)
    ),
    replaceableIds: [
      ...(record.replaceable ?? []),
      // A food that the record weighs itself is replaceable only where the record says so.
      ...(parent?.replaceableIds ?? []).filter((foodId) => !record.typical?.[foodId]),
    ],
    pieceCount: record.pieceCount ?? parent?.pieceCount,
    summary: record.summary,
    portionG: sumBy([...typical.values()], (weightG) => weightG),
  };
});

export const getFood = memoizeByKey(
  (id: string): Food | undefined => getIngredient(id) ?? getRecipe(id)
);

export function isRecipe(food: Food): food is Recipe {
  return food.kind !== 'ingredient';
}

/** Returns whether `food` is one of `foodIds` or descends from one. */
export function isKindOf(food: Food, ...foodIds: string[]): boolean {
  for (const foodId of foodIds) if (food.lineageIds.has(foodId)) return true;
  return false;
}

export function hasRole(food: Food, ...roles: Role[]): boolean {
  return food.role !== undefined && roles.includes(food.role);
}
