import {
  capitalize,
  foldText,
  getAllergenName,
  type AllergenId,
  type FindingLevel,
} from '@dishvane/core';

import type { Leaf } from '../composition/leaves';
import { hasRole, isKindOf } from '../knowledge/foods';

/** Foods that a diner knows to be the allergen, so that a sentence need not say so. */
const SELF_EVIDENT_FOOD_IDS: Partial<Record<AllergenId, string>> = {
  fish: 'fish',
  crustaceans: 'crustacean',
  molluscs: 'mollusc',
  tree_nuts: 'tree_nut',
};

function isPlural(name: string): boolean {
  return /[^su]s$/.test(name.replace(/ (?:with|in|of|on) .*/, ''));
}

/** Returns the form of the verb that agrees with `name`. */
function conjugateVerb(name: string, singularVerb: string, pluralVerb: string): string {
  return isPlural(name) ? pluralVerb : singularVerb;
}

/** Returns the ingredient's name, with the step to `allergen` unless that is evident. */
function describeIngredient(leaf: Leaf, allergen: AllergenId, level: FindingLevel): string {
  const { ingredient } = leaf;
  const { name } = ingredient;
  const allergenName = getAllergenName(allergen);
  if (!ingredient.allergens.includes(allergen) || level !== leaf.level) {
    return `${name}, which may contain ${allergenName}`;
  }
  const isEvident =
    name.includes(allergenName.replace(/s$/, '')) ||
    (allergen === 'gluten' && name.includes('wheat')) ||
    (isKindOf(ingredient, SELF_EVIDENT_FOOD_IDS[allergen] ?? '') &&
      hasRole(ingredient, 'protein', 'topping'));
  return isEvident
    ? name
    : `${name}, which ${conjugateVerb(name, 'contains', 'contain')} ${allergenName}`;
}

function explainPrintedIngredient({ ingredient, part }: Leaf, description: string): string {
  const word = part.mention?.word;
  const quotedText = `“${capitalize(part.menuText)}”`;
  if (word?.isApproximate) return `${quotedText} seems to be ${description}.`;
  if (word?.isCompoundPart) return `${quotedText} has ${description}.`;
  const printedText = foldText(part.menuText);
  const headNounStem = foldText(ingredient.name).replace(/^.* |(?:ies|es|[esy])$/g, '');
  if (word?.senses[0]?.language === 'en' && printedText.includes(headNounStem)) {
    const isSameName = printedText === foldText(ingredient.name);
    return `The menu lists ${isSameName ? description : description.replace(ingredient.name, () => part.menuText.toLowerCase())}.`;
  }
  const agreesInNumber = isPlural(printedText) === isPlural(ingredient.name);
  return `${quotedText} ${agreesInNumber ? conjugateVerb(ingredient.name, 'is', 'are') : 'means'} ${description}.`;
}

function explainRecipe({ path, part, level }: Leaf, description: string): string {
  const steps = [...path, part];
  // The sentence starts at the last recipe that the dish is sure to have.
  const subjectIndex = Math.max(
    0,
    path.findLastIndex((step) => step.level !== 'possible')
  );
  const subject = steps[subjectIndex]?.food.name ?? '';
  const verb = conjugateVerb(subject, 'has', 'have');
  if (level !== 'possible') {
    return `${capitalize(subject)} ${level === 'stated' ? '' : 'usually '}${verb} ${description}.`;
  }
  const component = path[subjectIndex + 1]?.food.name;
  return `${capitalize(subject)} sometimes ${verb} ${component ? `${component}, made with ` : ''}${description}.`;
}

/** Returns the sentence that leads from the printed words of `leaf` to `allergen`. */
export function explainAllergen(leaf: Leaf, allergen: AllergenId, level: FindingLevel): string {
  const origin = leaf.path[0] ?? leaf.part;
  const description = describeIngredient(leaf, allergen, level);
  const fullDescription =
    origin === leaf.part ? description : `${origin.food.name}, made with ${description}`;
  switch (origin.source) {
    case 'trace':
      return `The menu says it may contain ${origin.food.name}.`;
    case 'alternative':
      return `One of the choices is ${fullDescription}.`;
    case 'uncertain':
      return `It may come with ${fullDescription}.`;
    case 'substitute':
      return `It is likely made with ${origin.food.name}, which may contain ${getAllergenName(allergen)}.`;
    case 'cuisine':
      return `Dishes of this kind often have ${fullDescription}.`;
    case 'section':
      return `It is listed under “${origin.menuText}”, so it may have ${description}.`;
    case 'sibling':
      return `It is listed among ${origin.food.name} dishes, so it may have ${description}.`;
    case 'modifier':
      return `“${capitalize(origin.menuText)}” ${leaf.level === 'possible' ? 'can mean' : 'usually means'} ${fullDescription}.`;
    default:
      return origin === leaf.part
        ? explainPrintedIngredient(leaf, description)
        : explainRecipe(leaf, description);
  }
}
