import { calculateMean } from '../../collections';
import { groupBy } from '../groupBy';
import type { ItemRecord } from './records';

const MIN_LIST_LENGTH = 3;
const MIN_FOOD_SHARE = { longPriceList: 0.25, other: 0.5 };
const MIN_LONG_LIST_LENGTH = 7;
/** Half of a guest's name is often a food in some language. */
const MIN_CERTAIN_FOOD_COVERAGE = 0.7;

function hasFood({ name, members }: ItemRecord, minNameCoverage = 0): boolean {
  return (
    (name.field.wording.hasFood && name.field.wording.food.foodCoverage >= minNameCoverage) ||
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
  const isLong = list.length >= MIN_LONG_LIST_LENGTH;
  const minNameCoverage = isPriced || isLong ? 0 : MIN_CERTAIN_FOOD_COVERAGE;
  const isFoodList =
    calculateMean(list, (record) => hasFood(record, minNameCoverage)) >=
    MIN_FOOD_SHARE[isPriced && isLong ? 'longPriceList' : 'other'];
  // The vocabulary lacks most wines and beers.
  const isDrinkList =
    list.every(hasPrice) && (isLong || list[0]?.name.previous?.field.wording.isHeadingTerm);
  if (!isFoodList && !isDrinkList) return [];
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
  const items = new Set([...lists.values()].flatMap(selectListItems));
  // A card with a class of its own, such as "featured", forms a list of one.
  const getNameMarkup = ({ name: { field } }: ItemRecord) =>
    [field.context.path[0], field.context.format, field.context.depth].join();
  const nameMarkups = new Set([...items].map(getNameMarkup));
  const loneRecords = new Set(
    [...lists.values()].filter(({ length }) => length < MIN_LIST_LENGTH).flat()
  );
  return records.filter(
    (record) =>
      items.has(record) ||
      (loneRecords.has(record) &&
        hasPrice(record) &&
        record.name.field.wording.nameScore > 0.5 &&
        nameMarkups.has(getNameMarkup(record)))
  );
}
