import { isPresent } from '@dishvane/core';

import { isKindOf, isRecipe, type Food } from '../knowledge/foods';
import type { Role } from '../knowledge/schema';
import type { Phrase } from '../parsing/phrases';
import { applyExclusion } from './applyExclusions';
import type { Part } from './parts';

/** The roles of a sauce, a coating and a dough. */
const COMPONENT_ROLES: Role[] = ['sauce', 'topping', 'bread'];

/** Returns whether `phrase` names a component of `role`, rather than a side such as a bread. */
function namesComponent({ words }: Phrase, role: Role): boolean {
  const isSide = (food: Food) =>
    food.kind !== 'component' && !['breadcrumb', 'pastry'].includes(food.id);
  return (
    (role === 'sauce' || !words.some(({ food }) => food && isSide(food))) &&
    words.some(
      ({ food, modifier }) => (food?.id === 'pastry' ? 'bread' : (food ?? modifier)?.role) === role
    )
  );
}

/** Returns whether the flour in the recipe of `food` is its coating. */
function isCoated(food: Food): boolean {
  return (
    isKindOf(food, 'crumble') ||
    (isRecipe(food) && food.methods.includes('deep_fried') && food.course !== 'dessert')
  );
}

/** Returns the part of `role` that the dish has without its description, unless it has several. */
function findOwnComponent(parts: readonly Part[], role: Role): Part | undefined {
  const [head] = parts;
  const getRole = (food: Food) =>
    food.id === 'wheat_flour' && head && isCoated(head.food) ? 'topping' : food.role;
  const components = [...parts, ...(head?.parts ?? [])].filter(
    (part) =>
      getRole(part.food) === role && isPresent(part) && part.mention?.phrase.field !== 'description'
  );
  return components.length === 1 ? components[0] : undefined;
}

/**
 * An "anchovy-free dressing" or a "gluten-free batter" is probably the dish's own, so that its
 * anchovy or gluten becomes merely possible.
 */
export function applyComponentClaims(parts: readonly Part[], phrases: readonly Phrase[]): void {
  for (const phrase of phrases) {
    if (phrase.field !== 'description' || phrase.exclusions.length === 0) continue;
    const role = COMPONENT_ROLES.find((candidate) => namesComponent(phrase, candidate));
    const component = role && findOwnComponent(parts, role);
    for (const exclusion of phrase.exclusions)
      if (component && !exclusion.isMark) applyExclusion([component], exclusion, 'doubt');
  }
}
