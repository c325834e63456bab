import { expect, it } from 'vitest';

import { analyzePage } from '../analyzePage';
import { assignSections } from '../assignSections';
import layoutWeights from '../layout.weights.json' with { type: 'json' };
import { createSegments } from '../segments';
import { buildTextPage } from './pages';

it("doubts the section of items that the reading order puts below another column's heading", () => {
  const page = buildTextPage(
    [
      '# Sandwiches\t\tSalads',
      'Ham\t6.50\tCaesar salad\t9.50',
      'Cheese\t6.00',
      'Tuna\t7.00',
      'Chicken\t7.50',
    ],
    { tabStopsEm: [14, 24, 38] }
  );
  const layout = analyzePage(createSegments(page), layoutWeights);
  const entries = ['Sandwiches', 'Ham', 'Cheese', 'Salads', 'Caesar salad', 'Tuna', 'Chicken']
    .map((text) => layout.segments.find((segment) => segment.text === text))
    .map((segment) => ({ segment, block: layout.blocks.find(({ name }) => name === segment) }));
  const doubtfulSegments = [...assignSections(entries, layout)].flatMap(
    ([segment, { isDoubtful }]) => (isDoubtful ? segment.text : [])
  );
  expect(doubtfulSegments).toEqual(['Tuna', 'Chicken']);
});
