import {
  createAnalyzedDish,
  isPresent,
  type AnalyzedMenu,
  type DishAnalysis,
  type ExtractedMenu,
  type MenuItem,
} from '@dishvane/core';

import { removeDuplicates } from './collections';
import { composeDish, type ComposedDish } from './composition/composeDish';
import { composeMenu } from './composition/composeMenu';
import { flattenParts, type Part } from './composition/parts';
import { findKnownAllergens } from './findings/allergenFindings';
import { isIncompleteDish } from './findings/completeness';
import { findIngredients, findMainIngredientIds } from './findings/ingredientFindings';
import { getMealCourse } from './findings/mealCourse';
import { findModifications } from './findings/modifications';
import { isRecipe } from './knowledge/foods';
import { addLikelyAllergens } from './model/allergenModel';
import allergenModel from './model/allergens.weights.json' with { type: 'json' };
import nutritionModel from './model/nutrition.weights.json' with { type: 'json' };
import { estimateNutrition } from './nutrition/estimateNutrition';
import { findSummary } from './translation/summary';
import { translateName } from './translation/translateName';

function listRecipeIds(parts: readonly Part[]): string[] {
  return removeDuplicates(
    parts.flatMap(({ food }) => (isRecipe(food) ? [food.id, ...food.ancestorIds] : []))
  );
}

function createAnalysis(dish: ComposedDish): DishAnalysis {
  const parts = flattenParts(dish.parts);
  const recipeIds = listRecipeIds(parts.filter(isPresent));
  return {
    isRecognized: dish.isRecognized,
    englishName: translateName(dish),
    summary: findSummary(dish),
    recipeIds,
    possibleRecipeIds: listRecipeIds(parts).filter((id) => !recipeIds.includes(id)),
    ingredients: findIngredients(dish.leaves),
    mainIngredientIds: findMainIngredientIds(dish.leaves),
    allergens: addLikelyAllergens(allergenModel, dish, findKnownAllergens(dish)),
    unknownWords: dish.unknownWords,
    hasUnreadText: (dish.item.hasUnreadText ?? false) || dish.parsed.isTruncated,
    isIncomplete: isIncompleteDish(dish),
    cuisine: dish.cuisine,
    course: getMealCourse(dish),
    methods: dish.methods,
    nutrition: estimateNutrition(nutritionModel, dish),
    modifications: findModifications(dish),
  };
}

/** Analyzes one menu item. `language` is a hint, which the item's own words can outvote. */
export function analyzeDish(item: MenuItem, language?: string): DishAnalysis {
  return createAnalysis(composeDish(item, language));
}

/** Analyzes every item in the context of the others; see `composeMenu`. */
export function analyzeMenu({ items, ...menu }: ExtractedMenu): AnalyzedMenu {
  const dishes = composeMenu(items, menu.language).map((dish) =>
    createAnalyzedDish(dish.item, createAnalysis(dish))
  );
  return { ...menu, dishes };
}
