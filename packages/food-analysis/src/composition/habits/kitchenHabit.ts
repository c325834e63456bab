import type { CookingMethod, CuisineId, LanguageCode } from '@dishvane/core';

import type { Food } from '../../knowledge/foods';

export interface Preparation {
  head: Food;
  /** Every stated or typical food of the dish, recipes included. */
  foods: Food[];
  /** True when a claim makes a printed protein a substitute: "plant-based sausage". */
  hasVeganProtein: boolean;
  /** True when only the heading names `head`, so that the item is its filling. */
  isFilling: boolean;
  /** True when the menu names a sauce only by its flavour: "herb sauce". */
  hasFlavouredSauce: boolean;
  hasVegetablePuree: boolean;
  methods: CookingMethod[];
  /** Includes the methods of small parts and of choices. */
  printedMethods: CookingMethod[];
  /** The cuisines of the dish, of its menu and of its language, in that order. */
  cuisines: CuisineId[];
  menuCuisine: CuisineId | undefined;
  language: LanguageCode;
}

/** Foods that kitchens add to a kind of dish without printing them. */
export interface KitchenHabit {
  foodIds: string[];
  appliesTo: (preparation: Preparation) => boolean;
}

export const SOUTHEAST_ASIAN_CUISINES: CuisineId[] = ['thai', 'vietnamese', 'southeast_asian'];
