import type { CuisineId, MenuItem } from '@dishvane/core';

import { findMaxBy } from '../collections';
import { hasBase } from '../knowledge/contents';
import { getFood, hasRole, isKindOf, type Food } from '../knowledge/foods';
import { memoizeByKey } from '../memoize';
import { composeDish, composeParsedItem, type ComposedDish } from './composeDish';
import { SOUTHEAST_ASIAN_CUISINES } from './habits/kitchenHabit';
import { lacksOwnDish, listWords } from './recognition';

/** Dishes that menus list by a title and toppings alone. */
const BASE_DISH_IDS = ['pizza', 'burger', 'sandwich', 'wrap', 'taco', 'pancake', 'sushi'];
const SAUSAGE_IDS = ['sausage', 'beef_sausage', 'chicken_sausage'];
const MIN_EVIDENCE_COUNT = 2;
/** The least share of a heading's items, and of those with a base, that must be the base dish. */
const MIN_BASE_SHARES = { ofItems: 0.125, ofBasedDishes: 0.5 };
const MIN_CUISINE_SHARE = 0.3;
const MIN_TOPPING_COUNT = 2;
const MIN_PIZZA_COUNT = 3;
const MIN_PIZZA_SHARE = 0.4;
const MIN_MIXED_FAMILY_COUNT = 4;

/** Returns the commonest cuisine of `dishes`, where the Southeast Asian ones count as one. */
function findMenuCuisine(dishes: readonly ComposedDish[]): CuisineId | undefined {
  const foodDishes = dishes.filter(({ head, course }) => head && course !== 'drink');
  const counts = new Map<CuisineId, number>();
  for (const { cuisine } of foodDishes) {
    if (!cuisine) continue;
    const group = SOUTHEAST_ASIAN_CUISINES.includes(cuisine) ? 'southeast_asian' : cuisine;
    counts.set(group, (counts.get(group) ?? 0) + 1);
  }
  const [cuisine, count = 0] = findMaxBy([...counts], (entry) => entry[1]) ?? [];
  const minCount = Math.max(MIN_EVIDENCE_COUNT, MIN_CUISINE_SHARE * foodDishes.length);
  return count >= minCount ? cuisine : undefined;
}

function hasInformativeHeading({ parsed }: ComposedDish): boolean {
  return parsed.phrases.some(
    ({ field, words }) =>
      field === 'section' && words.some(({ food, modifier }) => food ?? modifier?.course)
  );
}

function findCommonBase(dishes: readonly ComposedDish[]): Food | undefined {
  const basedFoods = dishes.flatMap(({ head }) =>
    head?.food.kind === 'dish' && hasBase(head.food) ? head.food : []
  );
  const minCount = Math.max(
    MIN_EVIDENCE_COUNT,
    MIN_BASE_SHARES.ofItems * dishes.length,
    MIN_BASE_SHARES.ofBasedDishes * basedFoods.length
  );
  const baseId = BASE_DISH_IDS.find(
    (foodId) => basedFoods.filter((food) => isKindOf(food, foodId)).length >= minCount
  );
  return baseId ? getFood(baseId) : undefined;
}

/** Returns whether most of `dishes` list mozzarella on a base that is unnamed or called a pie. */
function isPizzaList(dishes: readonly ComposedDish[]): boolean {
  const pizzaCount = dishes.filter(
    ({ head, parsed }) =>
      head &&
      (['pie', 'pizza'].includes(head.food.id) || lacksOwnDish(head)) &&
      !hasRole(head.food, 'starch') &&
      listWords(parsed, 'description').some(({ food }) => food && isKindOf(food, 'mozzarella'))
  ).length;
  return (
    pizzaCount >= Math.max(MIN_PIZZA_COUNT, MIN_PIZZA_SHARE * dishes.length) &&
    dishes.some(({ course }) => course === 'main')
  );
}

/** Returns what the `dishes` of one heading say of each other. */
function readSection(dishes: readonly ComposedDish[]) {
  const isInformative = dishes.some(hasInformativeHeading);
  const commonBase = isInformative ? undefined : findCommonBase(dishes);
  const base = isPizzaList(dishes) ? getFood('pizza') : commonBase;
  const familyIds = dishes.flatMap(({ head }) =>
    head?.food.kind === 'dish' && head.isInTitle
      ? (head.food.ancestorIds.at(-1) ?? head.food.id)
      : []
  );
  return { base, isMixed: !base && new Set(familyIds).size >= MIN_MIXED_FAMILY_COUNT };
}

/** Returns whether `dish` is a title with a list of foods, none of which is a base. */
function isToppingList({ head, parsed }: ComposedDish): boolean {
  const foods = parsed.phrases
    .filter(({ field, status }) => field === 'description' && status === 'stated')
    .flatMap(({ words }) => words.flatMap(({ food }) => food ?? []));
  return (
    head?.phrase.field === 'description' &&
    foods.length >= MIN_TOPPING_COUNT &&
    !foods.some(hasBase)
  );
}

/** Composes each of `items` with what the other items say of the cuisine and of its base. */
export function composeMenu(
  items: readonly MenuItem[],
  language: string | undefined
): ComposedDish[] {
  const dishes = items.map((item) => composeDish(item, language));
  const cuisine = findMenuCuisine(dishes);
  const hasHotDogs = dishes.some(({ head }) => head && isKindOf(head.food, 'hot_dog'));
  const getSection = memoizeByKey((heading: string) =>
    readSection(dishes.filter(({ item }) => (item.section ?? '') === heading))
  );
  return dishes.map((dish) => {
    const { item, head, course, unknownWords } = dish;
    if (course === 'drink' || course === 'dessert') return dish;
    const { base, isMixed: hasMixedSection } = getSection(item.section ?? '');
    const isPizzaPie = base?.id === 'pizza' && head?.food.id === 'pie';
    const possibleBase = isPizzaPie || lacksOwnDish(head) ? base : undefined;
    if (possibleBase && (isPizzaPie || isToppingList(dish))) {
      const section = `${possibleBase.name} - ${item.section ?? ''}`;
      const basedDish = composeDish({ ...item, section }, language, { cuisine });
      // The base is inferred, so the words that were not understood stay reported.
      return { ...basedDish, item, unknownWords };
    }
    // Where hot dogs are sold, a sausage may come in a bun too.
    const bun =
      hasHotDogs && head && isKindOf(head.food, ...SAUSAGE_IDS) ? getFood('hot_dog') : undefined;
    const menu = { cuisine, possibleBase: possibleBase ?? bun, hasMixedSection };
    return (cuisine ?? menu.possibleBase)
      ? composeParsedItem(item, dish.parsed, menu)
      : { ...dish, menu };
  });
}
