import { isPresent, type AllergenId, type FindingLevel } from '@dishvane/core';

import { isRecipe } from '../knowledge/foods';
import type { Ingredient } from '../knowledge/ingredients';
import type { Part } from './parts';

/** An ingredient of the dish, with the recipes that lead to it. */
export interface Leaf {
  ingredient: Ingredient;
  part: Part;
  level: FindingLevel;
  /** The enclosing parts, from the nearest one that the menu accounts for down to the parent. */
  path: Part[];
  allergens: { allergen: AllergenId; level: FindingLevel }[];
}

function createLeaf(part: Part, ingredient: Ingredient, path: Part[]): Leaf {
  const level = part.isNamed && part.level === 'typical' ? 'stated' : part.level;
  // Which substitute a kitchen uses is a guess, and so are its allergens.
  const isSubstitute = (path[0] ?? part).source === 'substitute';
  const allergens = [...ingredient.allergens, ...ingredient.possibleAllergens]
    .filter((allergen) => !part.excludedAllergens.includes(allergen))
    .map((allergen) => {
      const isCertain =
        ingredient.allergens.includes(allergen) &&
        !isSubstitute &&
        !part.uncertainAllergens.includes(allergen);
      return { allergen, level: isCertain ? level : ('possible' as const) };
    });
  return { ingredient, part, level, path, allergens };
}

export function listLeaves(
  parts: readonly Part[],
  parentPath: Part[] = [],
  leaves: Leaf[] = []
): Leaf[] {
  for (const part of parts) {
    const path = part.source === 'recipe' ? parentPath : [];
    if (isRecipe(part.food)) listLeaves(part.parts, [...path, part], leaves);
    else leaves.push(createLeaf(part, part.food, path));
  }
  return leaves;
}

/** Returns the `leaves` that `laterLeaves` lack. A choice of proteins may make one only possible. */
export function listLostLeaves(leaves: readonly Leaf[], laterLeaves: readonly Leaf[]): Leaf[] {
  const isKeptAs = (leaf: Leaf, later: Leaf) =>
    later.ingredient === leaf.ingredient &&
    later.allergens.length === leaf.allergens.length &&
    (isPresent(later) || !isPresent(leaf) || later.part.source === 'alternative');
  return leaves.filter((leaf) => !laterLeaves.some((later) => isKeptAs(leaf, later)));
}
