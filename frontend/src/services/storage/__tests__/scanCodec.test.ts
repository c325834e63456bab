import { buildDish, buildScan } from '@dishvane/core/testing';

import { decodeScan, encodeScan } from '../scanCodec';

const ANDROID_MAX_ROW_BYTES = 2 * 2 ** 20;

test.each([1, 600])('a scan of %i dishes fits in a row and decodes unchanged', (dishCount) => {
  const dish = { ...buildDish(), description: 'Crème brûlée, 麻婆豆腐. '.repeat(150) };
  const scan = buildScan({ dishes: Array.from({ length: dishCount }, () => dish) });

  const text = encodeScan(scan);

  expect(new TextEncoder().encode(text).length).toBeLessThan(ANDROID_MAX_ROW_BYTES);
  expect(decodeScan(text)).toEqual(scan);
});

test('a scan with an invalid dish does not decode', () => {
  const dishes = [buildDish(), { ...buildDish(), allergens: ['pea'] }];

  expect(() => decodeScan(JSON.stringify({ ...buildScan(), dishes }))).toThrow();
});
