import type { AllergenId, DietClass } from '@dishvane/core';

import { INGREDIENT_FILES } from '../../data/ingredients';
import type { Names } from '../matching/termIndex';
import { createLazyGetter, memoizeByKey } from '../memoize';
import { mergeFiles } from './mergeFiles';
import type { IngredientRecord, Role } from './schema';

/** An `IngredientRecord` with its inherited fields filled in. */
export interface Ingredient {
  kind: 'ingredient';
  id: string;
  name: string;
  names: Names;
  /** Nearest first. */
  ancestorIds: string[];
  /** `id` and `ancestorIds`. */
  lineageIds: Set<string>;
  usdaCode: number | undefined;
  dietClass: DietClass;
  role: Role | undefined;
  portionG: number;
  mainPortionG: number;
  allergens: AllergenId[];
  possibleAllergens: AllergenId[];
}

const DEFAULT_PORTION_G = 30;

export const getIngredientRecords = createLazyGetter(() =>
  mergeFiles<IngredientRecord>(INGREDIENT_FILES)
);

function findInherited<Field extends keyof IngredientRecord>(
  id: string | undefined,
  field: Field
): IngredientRecord[Field] | undefined {
  const record = getIngredientRecords().get(id ?? '');
  return record && (record[field] ?? findInherited(record.parents?.[0], field));
}

export const getIngredient = memoizeByKey((id: string): Ingredient | undefined => {
  const record = getIngredientRecords().get(id);
  if (!record) return undefined;
  const parents = (record.parents ?? []).flatMap((parentId) => getIngredient(parentId) ?? []);
  const portionG = findInherited(id, 'portionG') ?? DEFAULT_PORTION_G;
  const ancestorIds = [
    ...new Set([
      ...parents.map((parent) => parent.id),
      ...parents.flatMap((parent) => parent.ancestorIds),
    ]),
  ];
  return {
    kind: 'ingredient',
    id,
    name: record.names.en?.[0] ?? id,
    names: record.names,
    ancestorIds,
    lineageIds: new Set([id, ...ancestorIds]),
    usdaCode: findInherited(id, 'usdaCode'),
    dietClass: findInherited(id, 'dietClass') ?? 'vegan',
    role: findInherited(id, 'role'),
    portionG,
    mainPortionG: findInherited(id, 'mainPortionG') ?? portionG,
    allergens: [
      ...new Set([...(record.allergens ?? []), ...parents.flatMap((parent) => parent.allergens)]),
    ],
    possibleAllergens: findInherited(id, 'possibleAllergens') ?? [],
  };
});
