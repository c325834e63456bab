import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { extractAnnotations } from '../text/annotations';
import { type Cue, findCues, hasOnlyCues } from '../text/cues';
import { parsePriceValue } from '../text/prices';
import type { DraftItem } from './menuDraft';

const MIN_FOOD_COVERAGE = 0.3;
const MIN_PRICED_FOOD_SHARE = 0.25;
const MIN_UNPRICED_FOOD_SHARE = 0.5;
/** With fewer foods than this, a few accidental matches could make up the share. */
const MIN_RELIABLE_FOOD_COUNT = 3;

/** A line of a document and the price on its row. */
export interface TextRow {
  text: string;
  price?: string | null;
}

function namesFood(item: DraftItem): boolean {
  return (
    hasCodeList(item) ||
    [item.name, item.alternateName, item.description].some((text = '') => {
      const { foodCoverage, dishTermCount, ingredientTermCount } = getFoodTextFeatures(text);
      return foodCoverage >= MIN_FOOD_COVERAGE && dishTermCount + ingredientTermCount > 0;
    })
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

/** Returns whether `rows` are a receipt, a recipe or a package label, which name foods too. */
export function isOtherDocument(rows: readonly TextRow[], items: readonly DraftItem[]): boolean {
  const foldedText = foldText(rows.map((row) => row.text).join(' | '));
  const countCues = (cue: Cue) => new Set(findCues(foldedText, cue)).size;
  const getValue = ({ price }: Pick<TextRow, 'price'>) => parsePriceValue(price ?? '') || 0;
  const totalRows = rows.filter(
    ({ text, price }) => price && /\p{L}{2}/u.test(text) && hasOnlyCues(foldText(text), 'receipt')
  );
  const pricedFoods = items.filter((item) => item.price && namesFood(item));
  const hasGrandTotal = totalRows.some((row) =>
    pricedFoods.every((item) => getValue(item) <= getValue(row))
  );
  if (
    hasGrandTotal ||
    totalRows.length >= 2 ||
    countCues('receipt') >= (totalRows.length > 0 ? 4 : 7)
  )
    return true;
  const minCueCount = pricedFoods.length === 0 ? 3 : 4;
  const cueCount = Math.max(countCues('recipe'), countCues('packaging'));
  return cueCount >= minCueCount && cueCount > pricedFoods.length;
}

/** Returns whether `items` are dishes and drinks, and not the entries of some other list. */
export function isMenu(items: readonly DraftItem[]): boolean {
  const foods = items.filter(namesFood);
  const foodShare = foods.length / items.length;
  const pricedCount = foods.filter((item) => item.price ?? hasCodeList(item)).length;
  if (pricedCount >= MIN_RELIABLE_FOOD_COUNT) return foodShare >= MIN_PRICED_FOOD_SHARE;
  if (!(foodShare >= MIN_UNPRICED_FOOD_SHARE)) return false;
  const dishCount = foods.filter(namesDish).length;
  return (
    pricedCount >= foods.length / 2 ||
    (dishCount >= 2 &&
      dishCount >= foods.length / 3 &&
      (foods.length >= MIN_RELIABLE_FOOD_COUNT || foodShare === 1))
  );
}
