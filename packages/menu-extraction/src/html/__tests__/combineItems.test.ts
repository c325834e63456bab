import { expect, it } from 'vitest';

import { combineItems } from '../combineItems';

const buildItems = (description) =>
  ['Grilled chicken', 'Beef skewers', 'Fried rice'].map((name) => ({
    name,
    description,
    price: '9.50',
  }));

it('keeps a sauce that only one of the two sources mentions', () => {
  const [item] = combineItems(buildItems('with cucumber'), buildItems('in peanut sauce'));
  expect(item.description).toBe('with cucumber; in peanut sauce');
});
