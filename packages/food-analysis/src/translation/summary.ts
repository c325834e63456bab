import { capitalize, isPresent } from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { isAccompaniment } from '../composition/mentions';
import { listTypicalIngredients } from '../knowledge/contents';
import { isKindOf, isRecipe } from '../knowledge/foods';
import { isNamedIn } from '../knowledge/naming';

/**
 * Returns the summary of the dish, or of the named preparation that fills a generic one. Generic
 * dishes such as a sandwich need none. A summary that names a replaced food says so.
 */
export function findSummary({ parts, leaves, isRecognized }: ComposedDish): string | null {
  const [head] = parts;
  if (!head || !isRecognized || (head.mention && isAccompaniment(head.mention))) return null;
  const recipe = [head, ...head.parts, ...parts.slice(1)]
    .filter((part) => part === head || part.mention?.isInTitle)
    .map(({ food }) => food)
    .filter(isRecipe)
    .find(({ cuisine, replaceableIds }) => cuisine ?? replaceableIds.length === 0);
  if (!recipe) return null;
  const isVariant = listTypicalIngredients(recipe).some(
    (ingredient) =>
      ingredient.dietClass !== 'vegan' &&
      isNamedIn(ingredient, recipe.summary, 'en') &&
      !leaves.some((leaf) => isPresent(leaf) && isKindOf(leaf.ingredient, ingredient.id))
  );
  if (isVariant) return `Classic ${recipe.name}: ${recipe.summary}`;
  return recipe === head.food ? recipe.summary : `${capitalize(recipe.name)}: ${recipe.summary}`;
}
