import { FINDING_LEVELS, getAllergenName, type FindingLevel } from '../model/allergen';
import type { AllergenFinding, IngredientFinding } from '../model/analysis';
import type { AnalyzedDish, Exclusion } from '../model/dish';
import type { ResolvedTerm } from '../model/profile';
import { foldText } from '../text/foldText';
import { capitalize } from '../text/sentences';

type TermMatch = Pick<Exclusion, 'foodName' | 'level' | 'menuText' | 'explanation'>;

const LEVEL_VERBS: Record<FindingLevel, string> = {
  stated: 'has',
  typical: 'usually has',
  possible: 'may have',
};

/** A literal that matches this pattern must be a whole word: "ube" is not in "cubes". */
const SHORT_LITERAL_PATTERN = /^[a-z]{1,3}$/;

export function isKindOf(ingredient: IngredientFinding, foodId: string): boolean {
  return ingredient.id === foodId || ingredient.ancestorIds.includes(foodId);
}

export function findTermIngredients(dish: AnalyzedDish, term: ResolvedTerm): IngredientFinding[] {
  const { foodIds, exemptFoodIds = [] } = term;
  return dish.analysis.ingredients.filter(({ id, ancestorIds }) => {
    // The narrowest food that the term names decides.
    const namedId = [id, ...ancestorIds].find(
      (foodId) => foodIds.includes(foodId) || exemptFoodIds.includes(foodId)
    );
    return namedId !== undefined && foodIds.includes(namedId);
  });
}

export function createAllergenMatch({ allergen, ...evidence }: AllergenFinding): TermMatch {
  return { foodName: getAllergenName(allergen), ...evidence };
}

function createIngredientMatch(ingredient: IngredientFinding): TermMatch {
  const { name, level, menuText, componentName } = ingredient;
  const subject = componentName ? capitalize(componentName) : `“${menuText}”`;
  const explanation =
    level === 'stated' ? `The menu lists ${name}.` : `${subject} ${LEVEL_VERBS[level]} ${name}.`;
  return { foodName: name, level, menuText, explanation };
}

function createDishMatch(dish: AnalyzedDish, foodName: string, level: FindingLevel): TermMatch {
  const explanation = `This dish ${LEVEL_VERBS[level]} ${foodName}.`;
  return { foodName, level, menuText: dish.name, explanation };
}

function findLiteralMatches(dish: AnalyzedDish, literal: string): TermMatch[] {
  const foldedLiteral = foldText(literal);
  const menuText = [dish.name, dish.alternateName, dish.description, dish.translatedName].find(
    (text) =>
      SHORT_LITERAL_PATTERN.test(foldedLiteral)
        ? foldText(text ?? '')
            .split(/[^a-z]+/)
            .includes(foldedLiteral)
        : foldText(text ?? '').includes(foldedLiteral)
  );
  if (!menuText || !foldedLiteral) return [];
  const explanation = `This dish mentions “${literal}”.`;
  return [{ foodName: literal, level: 'stated', menuText, explanation }];
}

/** Returns the strongest evidence that `dish` has what `term` names. */
export function matchTerm(dish: AnalyzedDish, term: ResolvedTerm): TermMatch | undefined {
  const { allergens, methods, recipeIds, possibleRecipeIds } = dish.analysis;
  const matchRecipes = (ids: string[], level: FindingLevel) =>
    term.foodIds
      .filter((foodId) => ids.includes(foodId))
      .map((foodId) => createDishMatch(dish, foodId.replaceAll('_', ' '), level));
  const matches = [
    ...findTermIngredients(dish, term).map(createIngredientMatch),
    ...allergens
      .filter(({ allergen }) => term.allergens.includes(allergen))
      .map(createAllergenMatch),
    ...term.literals.flatMap((literal) => findLiteralMatches(dish, literal)),
    ...matchRecipes(recipeIds, 'typical'),
    ...matchRecipes(possibleRecipeIds, 'possible'),
    ...methods
      .filter((method) => term.methods.includes(method))
      .map((method) => createDishMatch(dish, `${method.replace('_', '-')} food`, 'typical')),
  ];
  return FINDING_LEVELS.flatMap((level) => matches.filter((match) => match.level === level))[0];
}
