import { isPresent, type CuisineId, type MenuItem } from '@dishvane/core';

import { findMaxBy } from '../collections';
import { hasBase } from '../knowledge/contents';
import { getFood, hasRole, isKindOf, type Food } from '../knowledge/foods';
import { memoizeByKey } from '../memoize';
import { isBareClaim } from '../parsing/phrases';
import { hasTerm } from '../parsing/words';
import { resolveAmbiguousMarks } from './ambiguousMarks';
import { composeDish, composeParsedItem, type ComposedDish } from './composeDish';
import { SOUTHEAST_ASIAN_CUISINES } from './habits/kitchenHabit';
import { markPriceOutliers } from './priceOutliers';
import { lacksOwnDish, listWords } from './recognition';

/** Dishes that menus list by a title and toppings alone. */
const BASE_DISH_IDS = [
  'pizza',
  'burger',
  'sandwich',
  'wrap',
  'taco',
  'pancake',
  'galette_bretonne',
  'sushi',
];
const SAUSAGE_IDS = ['sausage', 'beef_sausage', 'chicken_sausage'];
const MIN_EVIDENCE_COUNT = 2;
/** The least share of a heading's or the menu's items, and of those with a base, that are the base. */
const MIN_BASE_SHARES = { ofSection: 0.125, ofMenu: 0.4, ofBasedDishes: 0.5 };
const MIN_CUISINE_SHARE = 0.3;
const MIN_TOPPING_COUNT = 2;
const MIN_PIZZA_COUNT = 3;
const MIN_PIZZA_SHARE = 0.4;
const MIN_MIXED_FAMILY_COUNT = 4;
const MIN_STARCH_SIDE_SHARE = 0.5;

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

function hasVeganMark({ parsed }: ComposedDish): boolean {
  return parsed.phrases.some(
    (phrase) =>
      phrase.field !== 'section' &&
      phrase.status === 'stated' &&
      phrase.exclusions.some(
        ({ diet, isMark }) => diet === 'vegan' && (isMark || isBareClaim(phrase))
      )
  );
}

function isPlantDish({ leaves }: ComposedDish): boolean {
  return leaves.every(({ ingredient }) => ingredient.dietClass === 'vegan');
}

function hasInformativeHeading({ parsed }: ComposedDish): boolean {
  return parsed.phrases.some(
    ({ field, words }) =>
      field === 'section' && words.some(({ food, modifier }) => food ?? modifier?.course)
  );
}

function findCommonBase(dishes: readonly ComposedDish[], minItemShare: number): Food | undefined {
  const basedFoods = dishes.flatMap(({ head }) =>
    head?.food.kind === 'dish' && hasBase(head.food) ? head.food : []
  );
  const minCount = Math.max(
    MIN_EVIDENCE_COUNT,
    minItemShare * dishes.length,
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
  const hasPepperoniPie = dishes.some(
    ({ head, parsed }) =>
      head?.food.id === 'pie' && hasTerm(listWords(parsed, 'name', 'description'), 'pepperoni')
  );
  if (hasPepperoniPie) return true;
  return (
    pizzaCount >= Math.max(MIN_PIZZA_COUNT, MIN_PIZZA_SHARE * dishes.length) &&
    dishes.some(({ course }) => course === 'main')
  );
}

function hasOwnBase({ head }: ComposedDish): boolean {
  return head !== undefined && hasBase(head.food);
}

function hasStarchSide({ head, parts }: ComposedDish): boolean {
  return (
    head !== undefined &&
    !hasBase(head.food) &&
    parts.some((part) => isPresent(part) && hasRole(part.food, 'starch', 'bread'))
  );
}

/** Returns what the `dishes` of one heading say of each other. */
function readSection(dishes: readonly ComposedDish[]) {
  const isInformative = dishes.some(hasInformativeHeading);
  const commonBase = isInformative ? undefined : findCommonBase(dishes, MIN_BASE_SHARES.ofSection);
  const base = isPizzaList(dishes) ? getFood('pizza') : commonBase;
  const familyIds = dishes.flatMap(({ head }) =>
    head?.food.kind === 'dish' && head.isInTitle
      ? (head.food.ancestorIds.at(-1) ?? head.food.id)
      : []
  );
  const minSideCount = Math.max(MIN_EVIDENCE_COUNT, MIN_STARCH_SIDE_SHARE * dishes.length);
  return {
    base,
    hasStarchSides: dishes.filter(hasStarchSide).length >= minSideCount,
    isMixed: !base && new Set(familyIds).size >= MIN_MIXED_FAMILY_COUNT,
  };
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
  const dishes = resolveAmbiguousMarks(items.map((item) => composeDish(item, language)));
  const cuisine = findMenuCuisine(dishes);
  const hasHotDogs = dishes.some(({ head }) => head && isKindOf(head.food, 'hot_dog'));
  const tacoPrices = dishes.flatMap(({ head, item }) =>
    head && isKindOf(head.food, 'taco') ? (item.price ?? []) : []
  );
  const marksVeganDishes = dishes.filter(hasVeganMark).length >= MIN_EVIDENCE_COUNT;
  const menuBase = findCommonBase(
    dishes.filter(({ course }) => course === 'main'),
    MIN_BASE_SHARES.ofMenu
  );
  const getSection = memoizeByKey((heading: string) =>
    readSection(dishes.filter(({ item }) => (item.section ?? '') === heading))
  );
  const dishesInContext = dishes.map((dish, index) => {
    const { item, head, course, unknownWords } = dish;
    if (course === 'drink' || course === 'dessert') return dish;
    const { base, hasStarchSides, isMixed: hasMixedSection } = getSection(item.section ?? '');
    const isPizzaPie = base?.id === 'pizza' && head?.food.id === 'pie';
    // A "Salad" between two pizzas may be a topping too.
    const isBetweenFillings = [dishes[index - 1], dishes[index + 1]].every(
      (other) => other && other.item.section === item.section && lacksOwnDish(other.head)
    );
    const mayBeFilling = lacksOwnDish(head) || (isBetweenFillings && !hasOwnBase(dish));
    const possibleBase = isPizzaPie || mayBeFilling ? base : undefined;
    if (possibleBase && (isPizzaPie || isToppingList(dish))) {
      const section = `${possibleBase.name} - ${item.section ?? ''}`;
      const basedDish = composeDish({ ...item, section }, language, { cuisine });
      // The base is inferred, so the words that were not understood stay reported.
      return { ...basedDish, item, unknownWords };
    }
    // Where hot dogs are sold, a sausage may come in a bun too.
    const bun =
      hasHotDogs && head && isKindOf(head.food, ...SAUSAGE_IDS) ? getFood('hot_dog') : undefined;
    // A taqueria lists the fillings of its tacos at the price of one.
    const taco =
      course === 'main' &&
      head &&
      !hasBase(head.food) &&
      item.price &&
      tacoPrices.includes(item.price)
        ? getFood('taco')
        : undefined;
    const mayShareMenuBase =
      course === 'main' && lacksOwnDish(head) && !hasInformativeHeading(dish);
    const needsVeganMark = marksVeganDishes && isPlantDish(dish);
    const menu = {
      cuisine,
      possibleBase: possibleBase ?? bun ?? taco ?? (mayShareMenuBase ? menuBase : undefined),
      hasMixedSection,
      hasStarchSides,
      needsVeganMark,
    };
    return (cuisine ?? menu.possibleBase ?? needsVeganMark)
      ? composeParsedItem(item, dish.parsed, menu)
      : { ...dish, menu };
  });
  return markPriceOutliers(dishesInContext);
}
