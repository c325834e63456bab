import { dishAnalysisSchema, isPresent, LANGUAGE_CODES } from '@dishvane/core';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { analyzeDish } from '..';
import { composeDish } from '../composition/composeDish';
import { findKnownAllergens } from '../findings/allergenFindings';
import { listTypicalAllergens } from '../knowledge/contents';
import { getFood, getRecipeRecords } from '../knowledge/foods';
import { getIngredientRecords } from '../knowledge/ingredients';
import { getMenuTermIndex } from '../lexicon/terms';
import { matchTerms } from '../matching/matchTerms';
import { readCases } from './readCases';

const OPTIONS = { seed: 1, numRuns: 500 };
const cases = readCases();
const caseWords = [
  ...new Set(cases.flatMap(({ name, description }) => `${name} ${description}`.split(' '))),
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 60 }),
  fc
    .array(fc.constantFrom(...caseWords, '(', ')', '/', '0', '1/0', '9999 g', 'or', 'no'), {
      maxLength: 14,
      size: 'max',
    })
    .map((words) => words.join(' '))
);

const listPresentAllergens = (item, language) =>
  analyzeDish(item, language)
    .allergens.filter(isPresent)
    .map(({ allergen }) => allergen);

describe('any item', () => {
  it('gives a valid analysis whose evidence is verbatim', () => {
    const itemArbitrary = fc.record({
      name: textArbitrary,
      description: textArbitrary,
      section: textArbitrary,
    });
    fc.assert(
      fc.property(
        itemArbitrary,
        fc.constantFrom(undefined, ...LANGUAGE_CODES),
        (item, language) => {
          const analysis = dishAnalysisSchema.parse(analyzeDish(item, language));
          const quotes = [...analysis.allergens, ...analysis.ingredients].map(
            ({ menuText }) => menuText
          );
          for (const quote of [...quotes, ...analysis.unknownWords])
            expect(Object.values(item).join('\n')).toContain(quote);
          expect(analyzeDish(item, language)).toEqual(analysis);
        }
      ),
      OPTIONS
    );
  });

  it.each([
    ['upper case', (text, language) => text.toLocaleUpperCase(language)],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['non-breaking and double spaces', (text) => ` ${text.replace(/(?<=\S\S) /g, '\u00a0 ')} `],
    [
      'typographic apostrophes and hyphens',
      (text) => text.replaceAll("'", '’').replaceAll('-', '\u2011'),
    ],
  ])('has the same allergens in %s', (_, transformText) => {
    const changedCases = cases.filter(({ kind, name, description, language }) => {
      const variant = {
        name: transformText(name, language),
        description: transformText(description, language),
      };
      return (
        kind !== 'spelling' &&
        String(listPresentAllergens(variant, language)) !==
          String(listPresentAllergens({ name, description }, language))
      );
    });
    expect(changedCases.map(({ name }) => name)).toEqual([]);
  });
});

describe('every name of a food', () => {
  const foods = [...getIngredientRecords().keys(), ...getRecipeRecords().keys()].map(getFood);

  it.each(LANGUAGE_CODES)('gives its allergens in %s', (language) => {
    const missedNames = foods.flatMap((food) => {
      const allergens = listTypicalAllergens(food);
      return (allergens.length > 0 ? (food.names[language] ?? []) : []).filter((name) => {
        const findings = findKnownAllergens(composeDish({ name }, language)).filter(isPresent);
        return !allergens.every((allergen) =>
          findings.some((finding) => finding.allergen === allergen)
        );
      });
    });
    expect(missedNames).toEqual([]);
  });
});

describe('long input', () => {
  it.each(['chicken, ', 'no egg or ', 'käse', '鸡', 'ไก่', '(', 'A ', 'xqzjw vvv '])(
    'needs a linear number of look-ups for a run of "%s"',
    (text) => {
      const index = getMenuTermIndex();
      const countLookups = (repeatCount) => {
        const spy = vi.spyOn(index.senses, 'get');
        matchTerms(index, text.repeat(repeatCount));
        const lookupCount = spy.mock.calls.length;
        spy.mockRestore();
        return lookupCount;
      };
      const shortCount = countLookups(100);
      expect(countLookups(1000)).toBeLessThanOrEqual(shortCount * 12);
    }
  );

  it('reads only the start of a huge field', () => {
    const text = 'vegan pizza, no nuts or '.repeat(50_000);
    expect(analyzeDish({ name: text, description: text, section: text }).hasUnreadText).toBe(true);
  });
});
