import {
  FINDING_LEVELS,
  isPresent,
  type FindingLevel,
  type IngredientFinding,
} from '@dishvane/core';

import { removeDuplicates, sumBy } from '../collections';
import type { Leaf } from '../composition/leaves';
import { hasRole, isKindOf } from '../knowledge/foods';
import type { Role } from '../knowledge/schema';

const MAX_MAIN_INGREDIENT_COUNT = 3;
const GLUTEN_GRAIN_IDS = ['gluten_grain', 'wheat', 'wheat_flour', 'barley', 'rye'];
/** Foods whose descendants are mere cuts or shapes of them, narrowest first. */
const EVERYDAY_FOOD_IDS = (
  'bacon ham sausage salami chorizo veal beef pork lamb chicken turkey duck salmon tuna cod shrimp crab ' +
  'lobster egg pasta noodle bread tofu potato tomato onion mushroom lettuce cabbage chocolate cream'
).split(' ');
/** How much a gram of each role says about the character of a dish. */
const ROLE_SALIENCE: Partial<Record<Role, number>> = {
  protein: 3,
  cheese: 2.5,
  dairy: 1.5,
  topping: 2,
  starch: 0.7,
  bread: 0.4,
  sauce: 0.5,
};
const PRINTED_SALIENCE = 3;
const MIN_SALIENCE = 30;
const STAPLE_IDS = ['water', 'sugar', 'wheat_flour', 'starch', 'oil', 'salt'];

export function getLevelRank({ level }: { level: FindingLevel }): number {
  return FINDING_LEVELS.indexOf(level);
}

function createFinding(
  { ingredient, part, level, path }: Leaf,
  weightG: number
): IngredientFinding {
  const isGlutenFree =
    ingredient.allergens.includes('gluten') && part.excludedAllergens.includes('gluten');
  const isFlour = isGlutenFree && GLUTEN_GRAIN_IDS.includes(ingredient.id);
  // A vegan brioche stays a brioche, but loses the butter and egg among its ancestors.
  const isMadeVegan =
    ingredient.dietClass === 'vegetarian' &&
    ingredient.id !== 'honey' &&
    part.excludedAllergens.includes('milk') &&
    part.excludedAllergens.includes('eggs');
  const droppedIds = [
    ...(isGlutenFree ? GLUTEN_GRAIN_IDS : []),
    ...(isMadeVegan ? ['dairy', 'milk', 'butter', 'egg'] : []),
  ];
  return {
    id: isFlour ? 'gluten_free_flour' : ingredient.id,
    name: isGlutenFree ? `gluten-free ${isFlour ? 'flour' : ingredient.name}` : ingredient.name,
    ancestorIds: ingredient.ancestorIds.filter((id) => !droppedIds.includes(id)),
    dietClass: isMadeVegan ? 'vegan' : ingredient.dietClass,
    level,
    menuText: part.menuText,
    componentName: path.at(-1)?.food.name ?? null,
    weightG: Math.round(weightG),
  };
}

/** Returns one finding per ingredient. A food gives way to a narrower one of the same role. */
export function findIngredients(leaves: readonly Leaf[]): IngredientFinding[] {
  const sortedLeaves = leaves
    .filter(
      ({ ingredient, path }) => path.length === 0 || !['water', 'salt'].includes(ingredient.id)
    )
    .sort((left, right) => getLevelRank(left) - getLevelRank(right));
  const groups = new Map<string, [Leaf, ...Leaf[]]>();
  for (const leaf of sortedLeaves) {
    const group = groups.get(leaf.ingredient.id);
    if (group) group.push(leaf);
    else groups.set(leaf.ingredient.id, [leaf]);
  }
  for (const group of groups.values()) {
    const [narrower] = group;
    for (const ancestorId of narrower.ingredient.ancestorIds) {
      const broaderGroup = groups.get(ancestorId);
      const isMergeable =
        ancestorId !== 'vegetable' &&
        broaderGroup?.[0].ingredient.role === narrower.ingredient.role &&
        broaderGroup?.[0].ingredient.dietClass === narrower.ingredient.dietClass;
      if (!broaderGroup || !isMergeable || (isPresent(broaderGroup[0]) && !isPresent(narrower)))
        continue;
      group.push(...broaderGroup);
      groups.delete(ancestorId);
    }
  }
  return Array.from(groups.values(), (group) =>
    createFinding(
      group[0],
      sumBy(group, ({ part }) => part.weightG)
    )
  ).sort((left, right) => getLevelRank(left) - getLevelRank(right) || right.weightG - left.weightG);
}

/** Returns the everyday ids of the ingredients that characterize the dish, most salient first. */
export function findMainIngredientIds(leaves: readonly Leaf[]): string[] {
  const candidates = leaves
    .filter(
      (leaf) =>
        isPresent(leaf) &&
        leaf.ingredient.id !== 'vegetable' &&
        !hasRole(leaf.ingredient, 'seasoning', 'fat') &&
        !isKindOf(leaf.ingredient, ...STAPLE_IDS) &&
        !leaf.path.some(({ food }) => hasRole(food, 'stock'))
    )
    .map(({ ingredient, part, level }) => ({
      id:
        EVERYDAY_FOOD_IDS.find(
          (id) => isKindOf(ingredient, id) && !(id === 'egg' && !hasRole(ingredient, 'protein'))
        ) ?? ingredient.id,
      salience:
        part.weightG *
        ((ingredient.role && ROLE_SALIENCE[ingredient.role]) ?? 1) *
        (level === 'stated' ? PRINTED_SALIENCE : 1),
    }))
    .sort((left, right) => right.salience - left.salience)
    .filter(({ salience }, rank) => rank === 0 || salience >= MIN_SALIENCE);
  return removeDuplicates(candidates.map(({ id }) => id)).slice(0, MAX_MAIN_INGREDIENT_COUNT);
}
