import { parsePriceValue } from '@dishvane/core';

import type { ComposedDish } from './composeDish';

const MIN_PRICED_MAIN_COUNT = 5;
const OUTLIER_PRICE_RATIO = 3;

function getPriceValue({ item }: ComposedDish): number {
  return parsePriceValue(item.price ?? '');
}

/** Sets `menu.priceOutlier` on the dishes that cost far less or far more than most mains. */
export function markPriceOutliers(dishes: ComposedDish[]): ComposedDish[] {
  const mainPrices = dishes
    .filter(({ course, isRecognized }) => isRecognized && course === 'main')
    .map(getPriceValue)
    .filter((price) => price > 0);
  if (mainPrices.length < MIN_PRICED_MAIN_COUNT) return dishes;
  const matchesMostMains = (predicate: (mainPrice: number) => boolean) =>
    mainPrices.filter(predicate).length > mainPrices.length / 2;

  return dishes.map((dish) => {
    const price = getPriceValue(dish);
    const isLow = matchesMostMains((mainPrice) => price * OUTLIER_PRICE_RATIO < mainPrice);
    const isHigh = matchesMostMains((mainPrice) => price > mainPrice * OUTLIER_PRICE_RATIO);
    if (!isLow && !isHigh) return dish;
    return { ...dish, menu: { ...dish.menu, priceOutlier: isLow ? 'low' : 'high' } };
  });
}
