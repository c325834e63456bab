import { formatSubtitle } from '../dishText';

const DISH = { name: 'Ham', translatedName: null, alternateName: null, section: null, price: '5' };

test.each([
  [{}, '5'],
  [{ section: 'HOT SUBS' }, 'Hot Subs · 5'],
  [{ name: 'Jamón', translatedName: 'Ham sandwich', section: 'Bocadillos' }, 'Ham sandwich · 5'],
  [{ name: 'Ham pizza', section: 'Pizza' }, '5'],
])('formatSubtitle of %j is %s', (fields, expectedSubtitle) => {
  expect(formatSubtitle({ ...DISH, ...fields })).toBe(expectedSubtitle);
});
