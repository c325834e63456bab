import {
  ALLERGEN_IDS,
  getAllergenName,
  type AllergenFinding,
  type AllergenId,
  type FindingLevel,
} from '@dishvane/core';

import type { ComposedDish } from '../composition/composeDish';
import type { Leaf } from '../composition/leaves';
import { explainAllergen } from './explainAllergen';
import { getLevelRank } from './ingredientFindings';

/** Returns, per allergen, the finding of the ingredient with the strongest and nearest evidence. */
function listIngredientFindings(leaves: readonly Leaf[]): AllergenFinding[] {
  const sources = new Map<AllergenId, { leaf: Leaf; level: FindingLevel; cost: number }>();
  for (const leaf of leaves) {
    for (const { allergen, level } of leaf.allergens) {
      const isIndirect = !leaf.ingredient.allergens.includes(allergen);
      // An allergen that a possible ingredient only possibly has is too remote to report.
      if (isIndirect && leaf.level === 'possible') continue;
      const cost =
        getLevelRank({ level }) * 100 + leaf.path.length - Math.log1p(leaf.part.weightG) / 2;
      if (cost < (sources.get(allergen)?.cost ?? Infinity))
        sources.set(allergen, { leaf, level, cost });
    }
  }
  return Array.from(sources, ([allergen, { leaf, level }]) => ({
    allergen,
    level,
    menuText: leaf.part.menuText,
    explanation: explainAllergen(leaf, allergen, level),
  }));
}

function createPrintedFinding(
  allergen: AllergenId,
  level: FindingLevel,
  menuText: string
): AllergenFinding {
  const verb = level === 'possible' ? 'may contain' : 'contains';
  const explanation = `The menu says it ${verb} ${getAllergenName(allergen)}.`;
  return { allergen, level, menuText, explanation };
}

/** Returns the findings of words such as "sulphites", which name an allergen but no food. */
function listWordFindings({ parsed }: ComposedDish): AllergenFinding[] {
  return parsed.phrases
    .filter(({ field, status }) => field !== 'section' && status !== 'offered')
    .flatMap(({ words, status }) =>
      words.flatMap(({ food, allergenWord, text }) =>
        (food ? [] : (allergenWord?.allergens ?? [])).map((allergen) =>
          createPrintedFinding(allergen, status === 'stated' ? status : 'possible', text)
        )
      )
    );
}

function listCodeFindings({ item }: ComposedDish): AllergenFinding[] {
  return (item.printedAllergens ?? []).map((printed) => ({
    ...printed,
    explanation:
      printed.level === 'possible'
        ? `The allergen codes ${printed.menuText} may mean ${getAllergenName(printed.allergen)}.`
        : `The menu’s allergen codes list ${getAllergenName(printed.allergen)}.`,
  }));
}

export function isExcludedAllergen({ exclusions }: ComposedDish, allergen: AllergenId): boolean {
  return exclusions.some(
    ({ allergens, isDoubtful }) => !isDoubtful && allergens.includes(allergen)
  );
}

function listFryerFindings(dish: ComposedDish): AllergenFinding[] {
  if (!dish.methods.includes('deep_fried') || isExcludedAllergen(dish, 'gluten')) return [];
  const friedWord = dish.parsed.phrases
    .flatMap(({ words }) => words)
    .find(
      ({ modifier, food }) =>
        modifier?.method === 'deep_fried' ||
        (food?.kind === 'dish' && food.methods.includes('deep_fried'))
    );
  const explanation = 'Deep-fried food often shares its oil with battered food, which has gluten.';
  return [
    {
      allergen: 'gluten',
      level: 'possible',
      menuText: friedWord?.text ?? dish.item.name,
      explanation,
    },
  ];
}

/** Returns the first of the strongest `findings` of each allergen, in display order. */
export function selectStrongestFindings(findings: readonly AllergenFinding[]): AllergenFinding[] {
  const sortedFindings = [...findings].sort(
    (left, right) => getLevelRank(left) - getLevelRank(right)
  );
  return ALLERGEN_IDS.flatMap(
    (allergen) => sortedFindings.find((finding) => finding.allergen === allergen) ?? []
  );
}

/** Returns the allergens that the menu's words and the knowledge base give for `dish`. */
export function findKnownAllergens(dish: ComposedDish): AllergenFinding[] {
  return selectStrongestFindings([
    ...listIngredientFindings(dish.leaves),
    ...listWordFindings(dish),
    ...listCodeFindings(dish),
    ...listFryerFindings(dish),
  ]);
}
