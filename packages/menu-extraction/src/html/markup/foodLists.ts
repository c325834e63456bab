import { calculateMean } from '../../collections';
import { hasCue, hasOnlyCues } from '../../text/cues';
import { groupBy } from '../groupBy';
import { PAGE_TITLE_RANK } from './elementContext';
import { type Field, getCohesion } from './fields';
import type { ItemRecord } from './records';
import { COHESION_PER_LEVEL } from './textRuns';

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
  const isAllergenFilter =
    !isPriced &&
    isLong &&
    calculateMean(list, ({ name }) => hasOnlyCues(name.field.wording.foldedText, 'allergenName')) >
      0.7;
  if (isAllergenFilter || (!isFoodList && !isDrinkList)) return [];
  return list.filter((record) => {
    const { wording, context } = record.name.field;
    if (
      list.length < MIN_LIST_LENGTH &&
      (context.rank === PAGE_TITLE_RANK || wording.nameScore <= 0 || wording.isBusinessText)
    )
      return false;
    return hasFood(record) || (!wording.isBusinessText && (hasPrice(record) || !isPriced));
  });
}

function hasMenuHeading({ name: { previous } }: ItemRecord): boolean {
  return [previous, previous?.previous].some((phrase) => {
    const wording = phrase?.field.wording;
    return (
      wording &&
      (wording.isHeadingTerm ||
        hasCue(wording.foldedText, 'menu') ||
        (phrase === previous && wording.hasFood))
    );
  });
}

/**
 * Returns whether `list` is a few unpriced cards outside the element that holds `pricedRecords`:
 * selling points, reviews or other restaurants.
 */
function isAside(
  list: readonly ItemRecord[],
  pricedRecords: readonly ItemRecord[],
  fields: readonly Field[]
): boolean {
  const [record] = list;
  if (!record || list.length >= MIN_LONG_LIST_LENGTH || pricedRecords.length < MIN_LONG_LIST_LENGTH)
    return false;
  if (list.some(hasPrice) || hasMenuHeading(record)) return false;
  const { index } = record.name.field;
  const [start = 0, end = 0] = [0, -1].map(
    (position) => pricedRecords.at(position)?.name.field.index
  );
  const getDepth = (startIndex: number, endIndex: number) =>
    Math.floor(getCohesion(fields, startIndex, endIndex) / COHESION_PER_LEVEL);
  return getDepth(Math.min(index, start), Math.max(index, end)) < getDepth(start, end);
}

/** Removes the lists that are not about food, such as vouchers, reviews and opening hours. */
export function selectFoodRecords(
  records: readonly ItemRecord[],
  fields: readonly Field[]
): ItemRecord[] {
  const lists = groupBy(records, ({ name: { field } }) =>
    [field.context.path.slice(0, 2), field.context.format].join()
  );
  const pricedRecords = records.filter(hasPrice);
  const items = new Set(
    [...lists.values()]
      .filter((list) => !isAside(list, pricedRecords, fields))
      .flatMap(selectListItems)
  );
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
