import { expect, it } from 'vitest';

import { buildAnalysis, buildIngredient } from '../../__tests__/factories';
import { listMainIngredientNames } from '../nutritionNotes';

it('lists an ingredient once if it matches two main ingredient ids', () => {
  const analysis = buildAnalysis({
    ingredients: [buildIngredient('chorizo', { ancestorIds: ['pork'] })],
    mainIngredientIds: ['chorizo', 'pork'],
  });
  expect(listMainIngredientNames(analysis)).toEqual(['chorizo']);
});
