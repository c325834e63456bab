import { foldText, parsePriceValue } from '@dishvane/core';
import { getFoodTextFeatures, isKnownWord } from '@dishvane/food-analysis';

import { calculateMedian } from '../collections';
import { extractAnnotations } from '../text/annotations';
import { type Cue, findCues, hasCue, hasOnlyCues, startsWithCue } from '../text/cues';
import type { DraftItem } from './menuDraft';

const MANY_CUES_COUNT = 4;
const MAX_TOTAL_WORD_COUNT = 3;
const MIN_FOOD_COVERAGE = 0.3;
const MIN_FOOD_SHARE = 0.25;
const MIN_SHORT_LIST_FOOD_SHARE = 0.5;
/** With fewer foods than this, a few accidental matches could make up the share. */
const MIN_RELIABLE_FOOD_COUNT = 3;

/** A line of a document and the price on its row. */
export interface TextRow {
  text: string;
  price?: string | null;
}

function namesFood(item: DraftItem): boolean {
  return (
    [item.name, item.alternateName, item.description].some((text = '') => {
      const { foodCoverage, dishTermCount, ingredientTermCount } = getFoodTextFeatures(text);
      return foodCoverage >= MIN_FOOD_COVERAGE && dishTermCount + ingredientTermCount > 0;
    }) || hasCodeList(item)
  );
}

/** Allergen codes are as typical of a menu as prices are. */
function hasCodeList({ name, annotations = [] }: DraftItem): boolean {
  return [name, ...annotations].some((text) =>
    extractAnnotations(text).marks.some(({ codes }) => codes.length > 1)
  );
}

/** Tells a prepared dish from an entry of a shopping list. */
function namesDish({ name, description = '', section }: DraftItem): boolean {
  const { dishTermCount, ingredientTermCount } = getFoodTextFeatures(`${name}, ${description}`);
  return (
    dishTermCount > 0 ||
    ingredientTermCount > 1 ||
    getFoodTextFeatures(section ?? '').headingTermCount > 0
  );
}

function isTotalLabel(text: string): boolean {
  const { dishTermCount, ingredientTermCount, foodCoverage } = getFoodTextFeatures(text);
  return (
    startsWithCue(foldText(text), 'receipt') &&
    text.split(' ').length <= MAX_TOTAL_WORD_COUNT &&
    (dishTermCount + ingredientTermCount === 0 || foodCoverage <= MIN_FOOD_COVERAGE)
  );
}

function countCues(rows: readonly TextRow[], cue: Cue): number {
  return new Set(findCues(foldText(rows.map((row) => row.text).join(' | ')), cue)).size;
}

function isReceipt(rows: readonly TextRow[], pricedFoods: readonly DraftItem[]): boolean {
  const getValue = ({ price }: Pick<TextRow, 'price'>) => parsePriceValue(price ?? '') || 0;
  const totalRows = rows.filter(({ text, price }) => price && isTotalLabel(text));
  if (
    pricedFoods.length > 0 &&
    totalRows.some((row) => pricedFoods.every((item) => getValue(item) <= getValue(row)))
  )
    return true;
  // On a crumpled receipt, an amount often lies off its label's row.
  const labelRows = rows.filter(
    ({ text }) => hasOnlyCues(foldText(text), 'receipt') && !hasCue(foldText(text), 'orderForm')
  );
  const repeatedCount = pricedFoods.filter(
    (item, index) =>
      item.name === pricedFoods[index - 1]?.name && item.price === pricedFoods[index - 1]?.price
  ).length;
  const cueCount = countCues(rows, 'receipt');
  const signalCount =
    countCues([...totalRows, ...labelRows], 'receipt') +
    Number(repeatedCount >= 2) +
    Number(cueCount >= MANY_CUES_COUNT);
  // The empty cart of an ordering page has the labels too, but no amount above the prices.
  const typicalValue = calculateMedian(pricedFoods.map(getValue));
  const hasSum = rows.some((row) => getValue(row) > 2 * typicalValue);
  return (signalCount >= 2 && hasSum) || cueCount >= 2 * MANY_CUES_COUNT;
}

function isRecipeOrLabel(
  rows: readonly TextRow[],
  items: readonly DraftItem[],
  pricedFoods: readonly DraftItem[]
): boolean {
  const cueCount = Math.max(countCues(rows, 'recipe'), countCues(rows, 'packaging'));
  const describedCount = items.filter(
    (item) => item.description && getFoodTextFeatures(item.name).dishTermCount > 0
  ).length;
  if (cueCount <= Math.max(pricedFoods.length, describedCount - 1)) return false;
  if (pricedFoods.length > 0) return cueCount >= MANY_CUES_COUNT;
  const amountCount = rows.filter(({ text }) => /^[\d½¼¾]/.test(text)).length;
  return Math.max(cueCount, amountCount) >= MANY_CUES_COUNT - 1;
}

/** Returns whether `rows` are a receipt, a recipe or a package label, which name foods too. */
export function isOtherDocument(rows: readonly TextRow[], items: readonly DraftItem[]): boolean {
  const pricedFoods = items.filter(
    (item) => item.price && namesFood(item) && !startsWithCue(foldText(item.name), 'recipe')
  );
  return isReceipt(rows, pricedFoods) || isRecipeOrLabel(rows, items, pricedFoods);
}

/** Returns whether `item` alone proves a menu, unlike a shop's name beside its house number. */
function isCertainItem(item: DraftItem): boolean {
  const { name, description = '', price } = item;
  if (hasCodeList(item) || /\D/.test(price ?? '')) return true;
  const text = `${name} ${description}`.trim();
  return (
    Boolean(price) &&
    !hasCue(foldText(text), 'venue') &&
    getFoodTextFeatures(text).foodCoverage > 2 * MIN_FOOD_COVERAGE &&
    (/[^a-z]/i.test(name) || isKnownWord(name))
  );
}

/** Returns whether `items` are dishes and drinks, and not the entries of some other list. */
export function isMenu(items: readonly DraftItem[]): boolean {
  const foods = items.filter(namesFood);
  const foodShare = foods.length / items.length;
  const pricedCount = foods.filter((item) => item.price ?? hasCodeList(item)).length;
  if (pricedCount >= MIN_RELIABLE_FOOD_COUNT) return foodShare >= MIN_FOOD_SHARE;
  const dishCount = foods.filter(namesDish).length;
  if (dishCount >= 2 * MIN_RELIABLE_FOOD_COUNT) return foodShare >= MIN_FOOD_SHARE;
  if (!(foodShare >= MIN_SHORT_LIST_FOOD_SHARE)) return false;
  return (
    (pricedCount >= foods.length / 2 && foods.some(isCertainItem)) ||
    (dishCount >= 2 &&
      dishCount >= foods.length / 3 &&
      (foods.length >= MIN_RELIABLE_FOOD_COUNT || foodShare === 1))
  );
}
