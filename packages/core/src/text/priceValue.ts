import { convertToHalfWidth } from './halfWidth';

/** Returns the first number in `price`. A separator before exactly three digits marks thousands. */
export function parsePriceValue(price: string): number {
  const [number = ''] =
    /\d+(?:[.,]\d+|[ ']\d{3}(?!\d))*|[.,]\d+/.exec(convertToHalfWidth(price)) ?? [];
  return Number.parseFloat(number.replace(/[., '](?=\d{3}(?!\d))/g, '').replace(',', '.'));
}
