import {
  ALLERGEN_IDS,
  getAllergenName,
  isPresent,
  type AllergenFinding,
  type AllergenId,
} from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { isExcludedAllergen, selectStrongestFindings } from '../findings/allergenFindings';
import { getAllergenFeatures } from './features';
import { computeActivations, computeSigmoid, type Network } from './network';

/**
 * The probability from which an allergen is `possible`. It is low for the allergens that are rare
 * and often severe, and high for those that would otherwise be flagged on every dish.
 */
const POSSIBLE_THRESHOLDS: Record<AllergenId, number> = {
  peanuts: 0.07,
  tree_nuts: 0.08,
  milk: 0.3,
  eggs: 0.2,
  gluten: 0.25,
  soy: 0.16,
  fish: 0.08,
  crustaceans: 0.07,
  molluscs: 0.07,
  sesame: 0.09,
  mustard: 0.14,
  celery: 0.14,
  lupin: 0.1,
  sulphites: 0.15,
};
/** A flag for these makes a plant dish "Ask staff" for a vegetarian or vegan. */
const ANIMAL_ALLERGENS: AllergenId[] = ['milk', 'eggs', 'fish', 'crustaceans', 'molluscs'];
const PLANT_DISH_THRESHOLD_FACTOR = 2;

/** Returns `findings` plus the allergens that restaurants often declare for dishes like `dish`. */
export function addLikelyAllergens(
  network: Network,
  dish: ComposedDish,
  findings: AllergenFinding[]
): AllergenFinding[] {
  if (!dish.isRecognized || dish.course === 'drink') return findings;
  const logits = computeActivations(network, getAllergenFeatures(dish, findings));
  const isPlantDish = dish.leaves.every(
    (leaf) => !isPresent(leaf) || leaf.ingredient.dietClass === 'vegan'
  );
  const likelyAllergens = ALLERGEN_IDS.filter((allergen, outputIndex) => {
    const factor =
      isPlantDish && ANIMAL_ALLERGENS.includes(allergen) ? PLANT_DISH_THRESHOLD_FACTOR : 1;
    const probability = computeSigmoid(logits[outputIndex] ?? -Infinity);
    return (
      probability >= POSSIBLE_THRESHOLDS[allergen] * factor && !isExcludedAllergen(dish, allergen)
    );
  });
  return selectStrongestFindings([
    ...findings,
    ...likelyAllergens.map((allergen) => ({
      allergen,
      level: 'possible' as const,
      menuText: dish.head?.word.text ?? dish.item.name,
      explanation: `Some restaurants list ${getAllergenName(allergen)} for dishes like this one.`,
    })),
  ]);
}
