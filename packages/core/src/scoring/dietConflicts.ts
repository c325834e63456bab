import { getAllergenName, isPresent, type AllergenId } from '../model/allergen';
import type { DietClass, DishAnalysis, IngredientFinding } from '../model/analysis';
import type { DietStyle, ProfileFields, Strictness } from '../model/profile';
import { formatInteger, formatList } from '../text/sentences';
import type { Factor } from './factor';
import { getIntake, isKcalKnown, type Intake } from './nutritionFigures';

type Conflict = Pick<Factor, 'label' | 'clause' | 'sentence'>;
type PlantBasedDiet = Extract<DietStyle, DietClass>;

interface NutrientLimit {
  nutrient: 'kcal' | 'carbsG' | 'sugarG';
  /** Each threshold that the dish exceeds is one conflict. */
  thresholds: [number, ...number[]];
  /** Completes "a lot for": "keto". */
  purpose: string;
  /** True if the limit is the point of the diet, so that a top pick must meet it clearly. */
  isPrimary?: boolean;
}

const CONFLICT_POINTS: Record<Strictness, number> = { strict: -40, flexible: -20 };
const NUTRIENT_UNITS = { kcal: 'kcal', carbsG: 'g of carbs', sugarG: 'g of sugar' };
const MAX_LISTED_FOOD_COUNT = 3;

const SEAFOOD_ALLERGENS: AllergenId[] = ['fish', 'crustaceans', 'molluscs'];
const EXCLUDED_BY_DIET: Record<PlantBasedDiet, { classes: DietClass[]; allergens: AllergenId[] }> =
  {
    vegetarian: { classes: ['omnivore'], allergens: SEAFOOD_ALLERGENS },
    vegan: {
      classes: ['omnivore', 'vegetarian'],
      allergens: [...SEAFOOD_ALLERGENS, 'milk', 'eggs'],
    },
  };

export function isPlantBasedDiet(dietStyle: DietStyle): dietStyle is PlantBasedDiet {
  return dietStyle in EXCLUDED_BY_DIET;
}

/** Returns the ingredients, at any level, that a vegetarian or vegan `dietStyle` excludes. */
export function findExcludedIngredients(
  analysis: DishAnalysis,
  dietStyle: DietStyle
): IngredientFinding[] {
  if (!isPlantBasedDiet(dietStyle)) return [];
  const { classes } = EXCLUDED_BY_DIET[dietStyle];
  return analysis.ingredients.filter(({ dietClass }) => classes.includes(dietClass));
}

/**
 * Returns the names of the foods outside `dietStyle`. Allergen findings count where no ingredient
 * does, because an allergen code can be the only evidence of fish or milk.
 */
export function findExcludedFoodNames(
  analysis: DishAnalysis,
  dietStyle: DietStyle
): { present: string[]; possible: string[] } {
  if (!isPlantBasedDiet(dietStyle)) return { present: [], possible: [] };
  const ingredients = findExcludedIngredients(analysis, dietStyle);
  const allergens = analysis.allergens
    .filter(({ allergen }) => EXCLUDED_BY_DIET[dietStyle].allergens.includes(allergen))
    .map(({ allergen, level }) => ({ name: getAllergenName(allergen), level }));
  const listNames = (expectedPresence: boolean) => {
    const findings = [ingredients, allergens]
      .map((candidates) => candidates.filter((finding) => isPresent(finding) === expectedPresence))
      .find((candidates) => candidates.length > 0);
    return [...new Set(findings?.map(({ name }) => name))];
  };
  return { present: listNames(true), possible: listNames(false) };
}

function findIngredientConflicts(analysis: DishAnalysis, dietStyle: DietStyle): Conflict[] {
  const foodNames = findExcludedFoodNames(analysis, dietStyle).present;
  if (foodNames.length === 0) return [];
  const isInferred = findExcludedIngredients(analysis, dietStyle).some(
    ({ level }) => level === 'typical'
  );
  const verb = isInferred ? 'usually has' : 'has';
  const clause = `not ${dietStyle}: ${verb} ${formatList(foodNames.slice(0, MAX_LISTED_FOOD_COUNT))}`;
  const sentence = `It isn't ${dietStyle}: it ${verb} ${formatList(foodNames)}.`;
  const labels = [`Not ${dietStyle}`, ...foodNames.map((name) => `Contains ${name}`)];
  return labels.map((label) => ({ label, clause, sentence }));
}

export function getNutrientLimits({ dietStyle, goal }: ProfileFields): NutrientLimit[] {
  switch (dietStyle) {
    case 'keto':
      return [{ nutrient: 'carbsG', thresholds: [20, 50], purpose: 'keto', isPrimary: true }];
    case 'low_calorie':
      return [
        {
          nutrient: 'kcal',
          thresholds: [600, 900],
          purpose: 'a low-calorie diet',
          isPrimary: true,
        },
      ];
    case 'balanced':
      return [
        { nutrient: 'sugarG', thresholds: [25], purpose: 'a balanced diet' },
        goal === 'lose_weight'
          ? { nutrient: 'kcal', thresholds: [700, 1000], purpose: 'losing weight', isPrimary: true }
          : { nutrient: 'kcal', thresholds: [1000], purpose: 'one meal' },
      ];
    default:
      return [];
  }
}

export function formatAmount(amount: number, nutrient: NutrientLimit['nutrient']): string {
  return `${formatInteger(amount)} ${NUTRIENT_UNITS[nutrient]}`;
}

/** Returns one entry for each threshold of the profile's diet that `intake` exceeds. */
export function findExceededLimits(intake: Intake, profile: ProfileFields) {
  return getNutrientLimits(profile).flatMap(({ nutrient, thresholds, purpose }) =>
    thresholds
      .filter((threshold) => intake[nutrient] > threshold)
      .map((threshold) => ({ nutrient, threshold, purpose }))
  );
}

function findNutrientConflicts(analysis: DishAnalysis, profile: ProfileFields): Conflict[] {
  const intake = getIntake(analysis.nutrition);
  return findExceededLimits(intake, profile)
    .filter(({ nutrient }) => (nutrient === 'kcal' ? isKcalKnown(analysis) : analysis.isRecognized))
    .map(({ nutrient, threshold, purpose }) => {
      const amount = `about ${formatAmount(intake[nutrient], nutrient)}`;
      return {
        label: `Over ${formatAmount(threshold, nutrient)}`,
        clause: `${amount} is a lot for ${purpose}`,
        sentence: `It has ${amount}, which is a lot for ${purpose}.`,
      };
    });
}

const DEEP_FRIED_CONFLICT: Conflict = {
  label: 'Deep-fried',
  clause: 'includes deep-fried food',
  sentence: 'Deep-frying counts against it on a balanced diet.',
};

export function findDietConflicts(analysis: DishAnalysis, profile: ProfileFields): Factor[] {
  const isFriedConflict =
    profile.dietStyle === 'balanced' && analysis.methods.includes('deep_fried');
  return [
    ...findIngredientConflicts(analysis, profile.dietStyle),
    ...(isFriedConflict ? [DEEP_FRIED_CONFLICT] : []),
    ...findNutrientConflicts(analysis, profile),
  ].map((conflict) => ({
    ...conflict,
    kind: 'diet_conflict',
    points: CONFLICT_POINTS[profile.strictness],
  }));
}
