import { calculateMean } from '../../collections';
import { groupBy } from '../groupBy';
import type { ItemRecord } from './records';

const MIN_LIST_LENGTH = 3;
const MIN_FOOD_SHARE = { priced: 0.25, unpriced: 0.5 };
/** The vocabulary lacks most wines and beers, so a long price list needs no food words. */
const MIN_DRINK_LIST_LENGTH = 7;

function hasFood({ name, members }: ItemRecord): boolean {
  return (
    name.field.wording.hasFood ||
    members.some(
      ({ wording }) =>
        wording.hasFood && wording.food.foodCoverage > (wording.isSentence ? 0.45 : 0.3)
    )
  );
}

function hasPrice({ name, members }: ItemRecord): boolean {
  return [name.field, ...members].some(({ prices }) => prices.length > 0);
}

function selectListItems(list: readonly ItemRecord[]): ItemRecord[] {
  const isPriced = calculateMean(list, hasPrice) >= 0.5;
  const isFoodList =
    calculateMean(list, hasFood) >= MIN_FOOD_SHARE[isPriced ? 'priced' : 'unpriced'];
  if (!isFoodList && !(list.length >= MIN_DRINK_LIST_LENGTH && list.every(hasPrice))) return [];
  return list.filter((record) => {
    const { wording } = record.name.field;
    if (list.length < MIN_LIST_LENGTH && (wording.nameScore <= 0 || wording.isBusinessText))
      return false;
    return hasFood(record) || (!wording.isBusinessText && (hasPrice(record) || !isPriced));
  });
}

/** Removes the lists that are not about food, such as vouchers, reviews and opening hours. */
export function selectFoodRecords(records: readonly ItemRecord[]): ItemRecord[] {
  const lists = groupBy(records, ({ name: { field } }) =>
    [field.context.path.slice(0, 2), field.context.format].join()
  );
  return [...lists.values()].flatMap(selectListItems);
}
