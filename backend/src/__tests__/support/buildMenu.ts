import { buildAnalyzedDish } from '@dishvane/core/testing';

export function buildMenu(overrides = {}) {
  return {
    restaurantName: 'Thai Kitchen',
    language: 'en',
    notices: [],
    hardToReadPages: [],
    dishes: [buildAnalyzedDish()],
    ...overrides,
  };
}
