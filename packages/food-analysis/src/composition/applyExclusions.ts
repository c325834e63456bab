import { isPresent } from '@dishvane/core';

import { getDietRank } from '../knowledge/contents';
import { getFood, isKindOf, isRecipe } from '../knowledge/foods';
import type { Ingredient } from '../knowledge/ingredients';
import { isNamedIn } from '../knowledge/naming';
import { findSubstituteRecord } from '../lexicon/substitutes';
import type { Exclusion } from '../parsing/exclusions';
import { hasConnector } from '../parsing/phrases';
import { createPart, flattenParts, markPossible, type Part } from './parts';

/** Printed, these name gluten itself; a bread or a pasta only usually has it. */
const GLUTEN_SOURCE_IDS = ['wheat', 'barley', 'rye', 'spelt', 'seitan', 'bulgur', 'semolina'];
/** Printed words that name a form of food and only imply the animal. */
const FORM_IDS = ['sausage', 'beef_patty', 'sausage_patty', 'minced_meat', 'vanilla_ice_cream'];

export function violatesDiet(food: Ingredient, { diet }: Exclusion): boolean {
  return diet !== undefined && getDietRank(food.dietClass) > getDietRank(diet);
}

/** A food with gluten or sulphites is made without them; other excluded foods are replaced. */
function mustBeReplaced({ food }: Part, exclusion: Exclusion): boolean {
  if (isRecipe(food)) return isKindOf(food, ...exclusion.foodIds);
  const isExcludedFood = isKindOf(
    food,
    ...exclusion.foodIds.filter((id) => id !== 'wheat' && id !== 'gluten_grain')
  );
  if (isKindOf(food, 'bread', 'pasta', 'noodle', 'chocolate') && !isExcludedFood) return false;
  return (
    isExcludedFood ||
    violatesDiet(food, exclusion) ||
    food.allergens.some(
      (allergen) =>
        exclusion.allergens.includes(allergen) && !['gluten', 'sulphites'].includes(allergen)
    )
  );
}

/** Returns whether the menu itself names the food of `part`, so that a claim cannot remove it. */
function isProtected(part: Part): boolean {
  if (isRecipe(part.food)) return part.mention !== undefined;
  if (part.mention)
    return !FORM_IDS.includes(part.food.id) && !isKindOf(part.food, 'confectionery');
  return part.isNamed && !isKindOf(part.food, 'dairy', 'gluten_grain');
}

function createSubstitutes(part: Part, exclusion: Exclusion): Part[] {
  const isOmission = !exclusion.diet && exclusion.allergens.length === 0;
  const food = getFood(findSubstituteRecord(part.food)?.substituteId ?? '');
  if (!food || isOmission || !isPresent(part)) return [];
  const { menuText } = part.mention ? part : exclusion;
  const substitute = createPart(food, part.weightG, {
    level: 'typical',
    source: 'substitute',
    menuText,
  });
  substitute.mention = part.mention;
  return [substitute];
}

/** Returns whether the printed name of `part` has a grain with gluten: "wheat flour". */
function namesGlutenSource({ food, mention }: Part): boolean {
  const sense = mention?.word.senses[0];
  return GLUTEN_SOURCE_IDS.flatMap((id) => getFood(id) ?? []).some(
    (source) => source === food || (sense && isNamedIn(source, sense.name, sense.language))
  );
}

/** Returns whether `part` may be a side that a claim on the dish omits: "Soup (GF), with toast". */
function isGlutenSide({ food, mention }: Part): boolean {
  return isKindOf(food, 'wheat') && hasConnector(mention?.phrase, 'with', 'on', 'in');
}

function clearAllergens(part: Part, exclusion: Exclusion, isKept: boolean): void {
  const hasGlutenSource = isKept && namesGlutenSource(part);
  const mayHaveGluten = isKept && !hasGlutenSource && isGlutenSide(part);
  if (mayHaveGluten && exclusion.allergens.includes('gluten'))
    part.uncertainAllergens.push('gluten');
  const keepsGluten = hasGlutenSource || mayHaveGluten;
  const isImplied = isKindOf(part.food, 'bread', 'pasta', 'noodle', 'chocolate');
  const ownAllergens = isKept && !isRecipe(part.food) && !isImplied ? part.food.allergens : [];
  part.excludedAllergens = [
    ...part.excludedAllergens,
    ...exclusion.allergens.filter((allergen) =>
      allergen === 'gluten' ? !keepsGluten : !ownAllergens.includes(allergen)
    ),
  ];
  if (!isKept || isImplied) {
    part.uncertainAllergens = [...part.uncertainAllergens, ...exclusion.uncertainAllergens];
  }
}

/**
 * How far an exclusion is trusted. `override`: it modifies the food itself ("vegan cheese").
 * `remove`: it removes what is not printed. `doubt`: it makes that merely possible.
 */
type ExclusionMode = 'override' | 'remove' | 'doubt';

/** Returns `parts` with the foods that `exclusion` rules out removed or replaced. */
export function applyExclusion(parts: Part[], exclusion: Exclusion, mode: ExclusionMode): Part[] {
  return parts.flatMap((part) => {
    if (part.source === 'trace') return [part];
    const isKept = mode !== 'override' && part.source !== 'substitute' && isProtected(part);
    if (!isKept && mustBeReplaced(part, exclusion)) {
      if (mode !== 'doubt') return createSubstitutes(part, exclusion);
      markPossible(part);
    } else if (mode === 'doubt') {
      if (!isKept) part.uncertainAllergens = [...part.uncertainAllergens, ...exclusion.allergens];
    } else {
      clearAllergens(part, exclusion, isKept);
    }
    part.parts = applyExclusion(
      part.parts,
      exclusion,
      mode === 'override' && part.parts.some((child) => child.mention) ? 'remove' : mode
    );
    return [part];
  });
}

/** Returns whether the menu prints meat or fish on a dish that `exclusion` calls vegetarian. */
export function isContradicted(parts: readonly Part[], exclusion: Exclusion): boolean {
  return (
    exclusion.diet !== undefined &&
    flattenParts(parts).some(
      (part) =>
        !isRecipe(part.food) &&
        part.food.dietClass === 'omnivore' &&
        isPresent(part) &&
        isProtected(part)
    )
  );
}
