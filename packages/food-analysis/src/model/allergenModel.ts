import {
  ALLERGEN_IDS,
  getAllergenName,
  isPresent,
  type AllergenFinding,
  type AllergenId,
  type LanguageCode,
} from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import { isExcludedAllergen, selectStrongestFindings } from '../findings/allergenFindings';
import { isAlternativeFood } from '../lexicon/substitutes';
import { getAllergenFeatures } from './features';
import { computeSigmoid, predictOutputs, type Network } from './network';

/**
 * The probability from which an allergen is `possible`. One threshold for all would find the most
 * allergens per false flag. It is lower for those that are rare and often severe, and higher for
 * milk and eggs, which also decide whether a dish suits a vegan.
 */
const THRESHOLDS = { rare: 0.035, common: 0.09, milkAndEggs: 0.12 };
const POSSIBLE_THRESHOLDS: Record<AllergenId, number> = {
  peanuts: THRESHOLDS.rare,
  tree_nuts: THRESHOLDS.rare,
  milk: THRESHOLDS.milkAndEggs,
  eggs: THRESHOLDS.milkAndEggs,
  gluten: THRESHOLDS.common,
  soy: THRESHOLDS.common,
  fish: THRESHOLDS.rare,
  crustaceans: THRESHOLDS.rare,
  molluscs: THRESHOLDS.rare,
  sesame: THRESHOLDS.rare,
  mustard: THRESHOLDS.common,
  celery: THRESHOLDS.common,
  lupin: THRESHOLDS.common,
  sulphites: THRESHOLDS.common,
};
/** A flag for these makes a plant dish "Ask staff" for a vegetarian or vegan. */
const ANIMAL_ALLERGENS: AllergenId[] = ['milk', 'eggs', 'fish', 'crustaceans', 'molluscs'];
const PLANT_DISH_THRESHOLD_FACTOR = 1.5;
/**
 * The model knows bare names on English and German menus, whose declarations include unprinted
 * sides and factory-made sauces. For other dishes it must be surer.
 */
const TRAINED_LANGUAGES: LanguageCode[] = ['en', 'de'];
const UNTRAINED_THRESHOLD_FACTOR = 2.2;

/** The probability from which an allergen is `typical`: most restaurants declare it. */
const TYPICAL_THRESHOLD = 0.67;

function getThresholdFactor(
  dish: ComposedDish,
  allergen: AllergenId,
  isPlantDish: boolean
): number {
  const isLikeTrainingRow = !dish.isDescribed && TRAINED_LANGUAGES.includes(dish.parsed.language);
  return (
    (isLikeTrainingRow ? 1 : UNTRAINED_THRESHOLD_FACTOR) *
    (isPlantDish && ANIMAL_ALLERGENS.includes(allergen) ? PLANT_DISH_THRESHOLD_FACTOR : 1)
  );
}

/** Returns whether a claim, negation or substitute sets the dish apart from the usual one. */
function isFreeFromDish({ parsed }: ComposedDish): boolean {
  return parsed.phrases.some(
    ({ exclusions, words }) =>
      exclusions.length > 0 ||
      words.some(({ food, isSubstitute }) => isSubstitute ?? (food && isAlternativeFood(food)))
  );
}

/** Returns `findings` plus the allergens that restaurants often declare for dishes like `dish`. */
export function addLikelyAllergens(
  model: Network,
  dish: ComposedDish,
  findings: AllergenFinding[]
): AllergenFinding[] {
  if (!dish.isRecognized || dish.course === 'drink') return findings;
  const logits = predictOutputs(model, getAllergenFeatures(dish, findings));
  const isPlantDish = dish.leaves.every(
    (leaf) => !isPresent(leaf) || leaf.ingredient.dietClass === 'vegan'
  );
  // What restaurants declare for a bare cut comes from sides that this menu may not serve.
  const isLoneIngredient = !dish.item.section && dish.leaves.filter(isPresent).length === 1;
  const likelyFindings = ALLERGEN_IDS.flatMap((allergen, outputIndex): AllergenFinding[] => {
    const probability = computeSigmoid(logits[outputIndex] ?? -Infinity);
    const factor = getThresholdFactor(dish, allergen, isPlantDish);
    if (probability < POSSIBLE_THRESHOLDS[allergen] * factor || isExcludedAllergen(dish, allergen))
      return [];
    const isTypical =
      probability >= TYPICAL_THRESHOLD * factor && !isLoneIngredient && !isFreeFromDish(dish);
    return [
      {
        allergen,
        level: isTypical ? 'typical' : 'possible',
        menuText: dish.head?.word.text ?? dish.item.name,
        explanation: `${isTypical ? 'Most' : 'Some'} restaurants list ${getAllergenName(allergen)} for dishes like this one.`,
      },
    ];
  });
  return selectStrongestFindings([...findings, ...likelyFindings]);
}
