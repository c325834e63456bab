import { expect, it } from 'vitest';

import { createPdf, drawSection } from '../../../../../dev/links/createPdf';

it('reads a PDF without leaving polyfills in place of native functions', async () => {
  const listBuiltIns = () => [Array.prototype.push, JSON.parse, JSON.stringify];
  const expectedBuiltIns = listBuiltIns();
  const { readPdfPages } = await import('../readPdfPages');
  await readPdfPages(createPdf([{ content: drawSection('Drinks', [['Espresso', '2.50']]) }]));
  expect(listBuiltIns()).toEqual(expectedBuiltIns);
});
