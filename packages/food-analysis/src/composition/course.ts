import { isPresent, type Course } from '@dishvane/core';

import { removeDuplicates, sumBy } from '../collections';
import { hasRole, isKindOf, isRecipe, type Food } from '../knowledge/foods';
import type { Role } from '../knowledge/schema';
import { MODIFIERS } from '../lexicon/terms';
import { sumNutrients } from '../nutrition/nutrients';
import { hasConnector, type Phrase } from '../parsing/phrases';
import { hasTerm } from '../parsing/words';
import { flattenParts, getWeightG, type Part } from './parts';

const COURSES_BY_ROLE: Record<Role, Course> = {
  protein: 'main',
  starch: 'side',
  bread: 'side',
  vegetable: 'side',
  fruit: 'dessert',
  cheese: 'starter',
  dairy: 'dessert',
  sauce: 'sauce',
  stock: 'starter',
  fat: 'sauce',
  topping: 'side',
  seasoning: 'sauce',
  sweet: 'dessert',
  drink: 'drink',
};
const MIN_MEAL_PROTEIN_G = 60;
const MIN_SALAD_MEAL_WEIGHT_G = 260;
const MIN_MEAL_KCAL = 380;
const MIN_MEAL_WEIGHT_G = 330;
/** Proteins that are a small plate when they come alone. */
const APPETIZER_IDS = (
  'cured_pork oyster anchovy fish_roe foie_gras snail egg bone_marrow chicken_skin chicken_foot ' +
  'duck_foot chicken_cartilage silkworm_pupa'
).split(' ');

export function getFoodCourse(food: Food): Course {
  if (isRecipe(food) && food.course && !(food.course === 'sauce' && hasRole(food, 'bread')))
    return food.course;
  if (isKindOf(food, 'milk', 'plant_milk', 'kefir', 'buttermilk') && hasRole(food, 'dairy'))
    return 'drink';
  if (isKindOf(food, 'pasta', 'noodle', 'rice_noodle')) return 'main';
  if (isKindOf(food, ...APPETIZER_IDS)) return 'starter';
  return food.role ? COURSES_BY_ROLE[food.role] : 'side';
}

/** Returns whether the printed foods make a meal of a light dish: "chicken salad", "beef rice". */
function isMeal(parts: readonly Part[], head: Part): boolean {
  const printedParts = flattenParts(parts).filter((part) => part.mention && isPresent(part));
  const additions = printedParts.filter((part) => part !== head);
  const proteinG = sumBy(
    flattenParts(additions).filter(({ food }) => hasRole(food, 'protein', 'cheese')),
    (part) => part.weightG
  );
  if (
    isKindOf(head.food, 'salad', 'soup') &&
    getFoodCourse(head.food) === 'starter' &&
    sumNutrients(parts).kcal >= MIN_MEAL_KCAL
  )
    return true;
  if (isKindOf(head.food, 'salad', 'baked_potato')) {
    const hasFilling = additions.some(
      ({ food }) =>
        isKindOf(food, 'legume', 'grain', 'avocado', 'falafel') && !isKindOf(food, 'bread', 'corn')
    );
    return (
      proteinG >= MIN_MEAL_PROTEIN_G ||
      (hasFilling && sumBy(parts, getWeightG) >= MIN_SALAD_MEAL_WEIGHT_G)
    );
  }
  if (isRecipe(head.food)) {
    const hasStarch = additions.some(
      ({ food, mention }) => hasRole(food, 'starch') && mention?.phrase.field === 'name'
    );
    return (
      head.food.course === 'starter' &&
      hasStarch &&
      sumBy(parts, getWeightG) >= MIN_MEAL_WEIGHT_G &&
      !isKindOf(head.food, 'soup')
    );
  }
  // Ham with cheese is still a small plate.
  const isAppetizer = isKindOf(head.food, ...APPETIZER_IDS) && !isKindOf(head.food, 'egg');
  if (isAppetizer && additions.every(({ food }) => !hasRole(food, 'protein', 'bread', 'starch')))
    return false;
  return (
    (hasRole(head.food, 'bread', 'starch', 'protein') && proteinG > 0) ||
    proteinG >= MIN_MEAL_PROTEIN_G * 1.5 ||
    (isKindOf(head.food, 'egg') &&
      additions.some(({ food }) => hasRole(food, 'bread', 'starch'))) ||
    (additions.length > 0 && sumBy(parts, getWeightG) >= MIN_MEAL_WEIGHT_G)
  );
}

/** Returns the course that the foods of the dish suggest, whatever its heading says. */
export function getUsualCourse(parts: readonly Part[]): Course {
  const [head] = parts;
  if (!head) return 'main';
  const role = head.mention?.role;
  const course =
    role && role !== head.food.role && head.source === 'printed'
      ? COURSES_BY_ROLE[role]
      : getFoodCourse(head.food);
  if (course === 'side' || course === 'starter') return isMeal(parts, head) ? 'main' : course;
  const isSauceOnStarch =
    course === 'sauce' && parts.some((part) => part.mention?.role === 'starch' && isPresent(part));
  if (course !== 'main') return isSauceOnStarch ? 'main' : course;
  const presentParts = flattenParts(parts).filter(isPresent);
  const isSweet =
    presentParts.some(({ food, mention }) => mention && hasRole(food, 'sweet', 'fruit')) &&
    !presentParts.some(({ food }) =>
      isKindOf(food, 'meat', 'seafood', 'vegetable', 'cheese', 'tofu', 'oat')
    );
  return isSweet ? 'dessert' : course;
}

/** Returns the course that the words of `phrases` agree on. */
function getPrintedCourse(phrases: readonly Phrase[]): Course | undefined {
  const courses = removeDuplicates(
    phrases.flatMap(({ words, field }) =>
      words.flatMap(({ senses, food }) => {
        const headingId = senses.find(({ value }) => value.kind === 'heading')?.value.id;
        const foodCourse = food && field === 'section' ? getFoodCourse(food) : undefined;
        const isDecisive =
          foodCourse === 'drink' || (foodCourse === 'dessert' && food?.kind === 'dish');
        return MODIFIERS.get(headingId ?? '')?.course ?? (isDecisive ? foodCourse : []);
      })
    )
  );
  const isSmallPlate = courses.every((course) => ['starter', 'side', 'sauce'].includes(course));
  return courses.length === 1
    ? courses[0]
    : isSmallPlate
      ? courses.find((course) => course !== 'sauce')
      : undefined;
}

function isSetMenu(head: Part | undefined, phrases: readonly Phrase[]): boolean {
  return (
    head?.mention?.phrase.field === 'description' &&
    hasTerm(phrases[0]?.words ?? [], 'set_meal', 'menus')
  );
}

/** Returns the course of the dish on this menu. A heading cannot make a drink a main course. */
export function getServedCourse(
  usualCourse: Course,
  head: Part | undefined,
  phrases: readonly Phrase[]
): Course {
  const printedCourse =
    getPrintedCourse(
      phrases.filter((phrase) => phrase.field === 'section' && !hasConnector(phrase, 'without'))
    ) ?? getPrintedCourse(phrases.slice(0, 1));
  // The drink or dessert that a set menu lists is not all of it.
  if (!printedCourse) return isSetMenu(head, phrases) ? 'main' : usualCourse;
  if (!head) return printedCourse;
  if (usualCourse === 'drink') return usualCourse;
  const isDish = head.food.kind === 'dish' || hasRole(head.food, 'protein');
  if (printedCourse === 'drink' || printedCourse === 'sauce') {
    return isDish && usualCourse !== 'dessert' ? usualCourse : printedCourse;
  }
  const isFixed =
    (usualCourse === 'dessert' && isDish) ||
    (usualCourse === 'sauce' && head.mention?.role === 'sauce') ||
    (usualCourse === 'side' && printedCourse === 'main' && hasRole(head.food, 'starch', 'bread'));
  return isFixed ? usualCourse : printedCourse;
}
