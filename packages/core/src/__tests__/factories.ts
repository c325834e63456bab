import {
  DEFAULT_PROFILE,
  scoreDish,
  type AllergenFinding,
  type AllergenId,
  type AnalyzedDish,
  type Dish,
  type DishAnalysis,
  type FindingLevel,
  type IngredientFinding,
  type Nutrition,
  type ResolvedProfile,
  type ResolvedTerm,
  type Scan,
} from '../index';

export function buildNutrition(overrides: Partial<Nutrition> = {}): Nutrition {
  return {
    kcal: { min: 400, max: 560 },
    proteinG: { min: 30, max: 42 },
    carbsG: { min: 10, max: 18 },
    fatG: { min: 18, max: 28 },
    sugarG: 4,
    fibreG: 4,
    saturatedFatG: 5,
    sodiumMg: 800,
    produceG: 120,
    portionG: 350,
    isKcalPrinted: false,
    ...overrides,
  };
}

export function buildIngredient(
  id: string,
  overrides: Partial<IngredientFinding> = {}
): IngredientFinding {
  const name = id.replaceAll('_', ' ');
  return {
    id,
    name,
    ancestorIds: [],
    dietClass: 'vegan',
    level: 'stated',
    menuText: name,
    componentName: null,
    weightG: 100,
    ...overrides,
  };
}

export function buildAllergenFinding(
  allergen: AllergenId,
  level: FindingLevel = 'stated'
): AllergenFinding {
  return { allergen, level, menuText: allergen, explanation: `The menu lists ${allergen}.` };
}

export function buildAnalysis(overrides: Partial<DishAnalysis> = {}): DishAnalysis {
  return {
    isRecognized: true,
    englishName: null,
    summary: null,
    recipeIds: [],
    possibleRecipeIds: [],
    ingredients: [
      buildIngredient('chicken', { ancestorIds: ['poultry', 'meat'], dietClass: 'omnivore' }),
    ],
    mainIngredientIds: ['chicken'],
    allergens: [],
    unknownWords: [],
    hasUnreadText: false,
    cuisine: null,
    course: 'main',
    methods: ['grilled'],
    nutrition: buildNutrition(),
    modifications: [],
    ...overrides,
  };
}

export function buildAnalyzedDish(overrides: Partial<AnalyzedDish> = {}): AnalyzedDish {
  return {
    name: 'Grilled chicken',
    alternateName: null,
    translatedName: null,
    description: '',
    section: null,
    price: '12.50',
    analysis: buildAnalysis(),
    ...overrides,
  };
}

export function buildTerm(text: string, overrides: Partial<ResolvedTerm> = {}): ResolvedTerm {
  return { text, foodIds: [text], allergens: [], methods: [], literals: [], ...overrides };
}

export function buildResolvedProfile(overrides: Partial<ResolvedProfile> = {}): ResolvedProfile {
  return {
    ...DEFAULT_PROFILE,
    restrictionTerms: [],
    likeTerms: [],
    dislikeTerms: [],
    ...overrides,
  };
}

/** Returns a dish that is scored for the default profile. */
export function buildDish(overrides: Partial<Dish> = {}): Dish {
  const dish = buildAnalyzedDish(overrides);
  return {
    id: crypto.randomUUID(),
    scanId: crypto.randomUUID(),
    rank: 1,
    ...dish,
    ...scoreDish(dish, buildResolvedProfile()),
    ...overrides,
  };
}

export function buildScan(overrides: Partial<Scan> = {}): Scan {
  const id = overrides.id ?? crypto.randomUUID();
  return {
    id,
    userId: crypto.randomUUID(),
    source: 'photo',
    url: null,
    imageCount: 1,
    restaurantName: 'Corner Grill',
    language: 'en',
    createdAt: '2027-01-05T12:00:00.000Z',
    status: 'done',
    stage: null,
    errorCode: null,
    errorMessage: null,
    countsTowardLimit: true,
    notices: [],
    hardToReadPages: [],
    scoredProfile: DEFAULT_PROFILE,
    dishes: [buildDish({ scanId: id })],
    ...overrides,
  };
}
