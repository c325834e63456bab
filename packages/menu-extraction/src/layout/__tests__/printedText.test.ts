import { foldText } from '@dishvane/core';
import { distance } from 'fastest-levenshtein';
import { describe, expect, it } from 'vitest';

import { extractMenu } from '../../extractMenu';
import { parseTextPages } from '../parseTextPages';
import { buildTextPage, renderRows } from './pages';
import { PRINTED_CASES } from './printedCases';

/** OCR may misread a letter or two of a name or a unit; prices and structure must be exact. */
function allowMisreadLetters(expectedItem) {
  const createMatcher = (expectedText) =>
    expect.toSatisfy((text) => distance(foldText(String(text)), foldText(expectedText)) <= 2);
  return Object.fromEntries(
    Object.entries(expectedItem).map(([key, value]) => [
      key,
      key === 'name' || key === 'quantityText' ? createMatcher(value) : value,
    ])
  );
}

describe.each(PRINTED_CASES)(
  '$kind',
  ({ rows, footerRows = [], tabStopsEm, expectedItems, expectedNotices = [] }) => {
    const allRows = [...rows, ...footerRows];
    const expectedMenu = { items: expectedItems, notices: expectedNotices, hardToReadPages: [] };

    it('is parsed from exact text', () => {
      expect(parseTextPages([buildTextPage(allRows, { tabStopsEm })])).toMatchObject(expectedMenu);
    });

    it('is read from an image', async () => {
      const images = [await renderRows(allRows, { tabStopsEm })];
      expect(await extractMenu({ kind: 'images', images })).toMatchObject({
        ...expectedMenu,
        items: expectedItems.map(allowMisreadLetters),
      });
    });
  }
);
