import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseLegend } from '../legend';

const ENTRIES = Object.entries({
  V: 'Vegetarian',
  VG: 'Vegan',
  GF: 'Gluten free',
  DF: 'Dairy free',
  N: 'Contains nuts',
  T: 'Tree nuts',
  E: 'Eggs',
  S: 'Spicy',
});
const FORMATS = ['(CODE) TEXT', 'CODE = TEXT', 'CODE - TEXT', 'CODE TEXT'].flatMap((format) => [
  format,
  format.split(' ').reverse().join(' '),
]);

it('pairs each code with its own meaning, on whichever side it stands', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ENTRIES, { minLength: 3 }),
      fc.constantFrom(...FORMATS),
      fc.constantFrom(' ', ', ', ' | '),
      fc.constantFrom('', 'Key: '),
      fc.constantFrom('', '. Please tell us about allergies.'),
      (entries, format, separator, label, notice) => {
        const texts = entries.map(([code, text]) =>
          format.replace('CODE', code).replace('TEXT', text)
        );
        const legend = parseLegend([label + texts.join(separator) + notice]);
        expect(entries.map(([code]) => [code, legend.get(code)?.meaning])).toEqual(entries);
      }
    ),
    { seed: 8, numRuns: 500 }
  );
});
