import { parseWholeNumber } from '../parseWholeNumber';

test.each([
  '1800',
  ' 1800 ',
  '1,800',
  '1.800',
  '1 800',
  "1'800",
  '1800.0',
  '1.800,00',
  '１８００',
  '1800 kcal',
  '\u200e1800',
])('parses %j as 1800', (text) => expect(parseWholeNumber(text)).toBe(1800));

test.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG', 'fa-IR'])(
  'parses every number up to 5,000 as %s formats it',
  (locale) => {
    const numbers = Array.from({ length: 5001 }, (_, index) => index);
    const { format } = new Intl.NumberFormat(locale);
    expect(numbers.map((number) => parseWholeNumber(format(number)))).toEqual(numbers);
  }
);

test.each([
  '1,8',
  '18,00,0',
  '1800.5',
  '-1800',
  '1e3',
  '0x708',
  '0.800',
  '1800-2000',
  '7500 kJ',
  'abc',
])('returns NaN for %j', (text) => expect(parseWholeNumber(text)).toBeNaN());

test('returns null for blank text', () => {
  expect(parseWholeNumber(' \u00a0')).toBeNull();
});
