import { type AllergenId, isPresent } from '@dishvane/core';
import { analyzeDish, findAllergensInText } from '@dishvane/food-analysis';

function analyzeText(text: string) {
  return analyzeDish({ name: '', description: text });
}

/** Returns the allergens of the foods in `text`, including the typical ones of sauces and dishes. */
export function findImpliedAllergens(text: string): AllergenId[] {
  return analyzeText(text)
    .allergens.filter(isPresent)
    .map(({ allergen }) => allergen);
}

/** Returns whether `text` names or implies an allergen that `knownText` does not. */
export function addsAllergen(text: string, knownText: string): boolean {
  return [findAllergensInText, findImpliedAllergens].some((findAllergens) => {
    const allergens = findAllergens(text);
    const knownAllergens = allergens.length > 0 ? findAllergens(knownText) : [];
    return allergens.some((allergen) => !knownAllergens.includes(allergen));
  });
}

/** Returns the ids of the allergens, meats and fish that `text` names or implies. */
export function listExcludedFoods(text: string): string[] {
  const { allergens, ingredients } = analyzeText(text);
  return [...allergens, ...ingredients.filter(({ dietClass }) => dietClass === 'omnivore')]
    .filter(isPresent)
    .map((finding) => ('allergen' in finding ? finding.allergen : finding.id));
}
