import {
  createAnalyzedDish,
  DEFAULT_PROFILE,
  scoreDish,
  type DietStyle,
  type ScoredDish,
} from '@dishvane/core';
import { analyzeDish } from '@dishvane/food-analysis';
import { resolveProfile } from '@dishvane/food-analysis/profile';

import type { CaseRow, DishRow } from './datasets';

export function scoreRow(
  { language, name, description, section }: DishRow,
  dietStyle: DietStyle = 'balanced'
): ScoredDish {
  const item = { name, description, section };
  const dish = createAnalyzedDish(item, analyzeDish(item, language));
  return { ...dish, ...scoreDish(dish, resolveProfile({ ...DEFAULT_PROFILE, dietStyle })) };
}

/** Returns a description of each expectation of `row` that the analysis does not meet. */
export function findCaseFailures(row: CaseRow): string[] {
  const { isRecognized, allergens, possibleAllergens } = scoreRow(row);
  const { present, notPresent, flagged } = row.expected;
  const wrongDiets = (['vegetarian', 'vegan'] as const).filter((diet) => {
    const isExpected = row.expected[diet];
    return isExpected !== undefined && isExpected !== (scoreRow(row, diet).conflicts.length === 0);
  });
  return [
    ...(isRecognized ? [] : ['unrecognized']),
    ...present.filter((id) => !allergens.includes(id)).map((id) => `${id} missing`),
    ...notPresent.filter((id) => allergens.includes(id)).map((id) => `${id} present`),
    ...flagged
      .filter((id) => ![...allergens, ...possibleAllergens].includes(id))
      .map((id) => `${id} not flagged`),
    ...wrongDiets.map((diet) => (row.expected[diet] ? `not ${diet}` : diet)),
  ];
}
