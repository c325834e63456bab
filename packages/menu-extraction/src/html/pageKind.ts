import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean, calculateSum } from '../collections';
import { isMenu, isOtherDocument, type TextRow } from '../menu/menuDetection';
import type { DraftItem } from '../menu/menuDraft';
import { hasCue } from '../text/cues';
import { QUANTITY_PATTERN } from '../text/quantities';
import { PAGE_TITLE_RANK } from './markup/elementContext';
import type { Field } from './markup/fields';
import { type PageIdentity, RESTAURANT_TYPE_PATTERN } from './pageIdentity';

const MIN_PROSE_LENGTH = 200;
const MIN_ITEM_COUNT = 3;
const MIN_LONG_LIST_LENGTH = 12;
const MAX_FIELDS_PER_ITEM = 6;
const MAX_MENU_HEADING_LETTER_COUNT = 35;
const RECIPE_PATTERN =
  /recipe|rezept|recette|receta|ricett|receita|recept|tarifi|рецепт|συνταγ|レシピ|食谱|食譜|做法|레시피/;
const ARTICLE_PATTERN =
  /\b(?:reviews?|blog|wikipedia|guide|meal plan|calories|\d+ (?:best|\w+ (?:dishes|foods))|top \d+|to (?:try|eat)|must[- ]try|ideas|kritik|resena|recensione)\b/;
const SHOP_PATTERN =
  /^(?:shop|store|products)\b|\b(?:online[- ]?(?:shop|store|kaufen)|free(?= shipping)|shipping|(?:in|out of) stock|wish ?list|sku|sort by|returns|grocer\w*|supermarket|aisles?|brands?|subscribe (?:&|and) save|per (?:kg|100 ?g)|versand\w*|lieferzeit|auf lager|supermarkt|en stock|frais de port|epicerie|supermarche|supermercado|gastos de envio|spedizion\w+|verzend\w+|frete)\b|\/ ?(?:kg|100 ?g|lb)\b|送料|在庫/g;

function isShop(items: readonly DraftItem[], pageText: string, isRestaurant: boolean): boolean {
  const cueCount = new Set(pageText.match(SHOP_PATTERN)).size;
  const packageShare = calculateMean(items, ({ name, annotations = [] }) =>
    [name, ...annotations].some(
      (text) => text.search(QUANTITY_PATTERN) >= 0 || /\b(?:pack|jar|bag|tin)\b/i.test(text)
    )
  );
  const dishShare = calculateMean(items, ({ name, section }) =>
    [name, section ?? ''].some((text) => getFoodTextFeatures(text).dishTermCount > 0)
  );
  const evidence = Math.min(3, cueCount) + Number(packageShare > 0.5) + Number(dishShare < 0.3);
  return evidence >= (isRestaurant ? 4 : 2);
}

/** Tells "Pad Thai" from "Carrots" and "Pizza Stone". */
function isPreparedDish({ name, description = '' }: DraftItem): boolean {
  const { dishTermCount, ingredientTermCount, foodCoverage } = getFoodTextFeatures(name);
  return (
    ((dishTermCount > 0 || ingredientTermCount > 1) && foodCoverage >= 0.75) ||
    getFoodTextFeatures(description).foodCoverage >= 0.4
  );
}

function isCourse(section: string): boolean {
  const { headingTermCount, dishTermCount } = getFoodTextFeatures(section);
  return headingTermCount + dishTermCount > 0;
}

function listRows(fields: readonly Field[]): TextRow[] {
  return fields.map(({ text, prices, index }) => {
    const next = fields[index + 1];
    return { text, price: (prices[0] ?? (next?.text === '' ? next.prices[0] : undefined))?.text };
  });
}

/** Returns whether the page offers `items` to diners. Recipes, articles and shops name foods too. */
export function isMenuPage(
  items: readonly DraftItem[],
  fields: readonly Field[],
  pageText: string,
  identity: PageIdentity
): boolean {
  const { schemaTypes } = identity;
  if (items.length > 0 && schemaTypes.includes('MenuItem')) return true;
  if (!isMenu(items)) return false;
  const pageHeadings = fields.filter(({ context }) => context.rank === PAGE_TITLE_RANK).slice(0, 2);
  const title = foldText([identity.title, ...pageHeadings.map(({ text }) => text)].join(' '));
  const hasMenuHeading =
    hasCue(title, 'menu') ||
    fields.some(
      ({ context, wording }) =>
        context.rank > 1 &&
        wording.letterCount < MAX_MENU_HEADING_LETTER_COUNT &&
        hasCue(wording.foldedText, 'menu')
    );
  const sections = new Set(items.map(({ section }) => section ?? ''));
  const courseCount = calculateSum([...sections], isCourse);
  const isRestaurant = hasMenuHeading || RESTAURANT_TYPE_PATTERN.test(schemaTypes);
  const pricedCount = calculateSum(items, ({ price }) => Boolean(price));
  const isPriceList = pricedCount >= Math.max(MIN_ITEM_COUNT, items.length / 2);
  const proseLength = calculateSum(fields, ({ text, wording }) =>
    text.length >= MIN_PROSE_LENGTH && wording.food.foodCoverage < 0.3 ? text.length : 0
  );
  const isProse = proseLength > 0.6 * calculateSum(fields, ({ text }) => text.length);
  const isEditorial =
    RECIPE_PATTERN.test(title) ||
    ARTICLE_PATTERN.test(title) ||
    /\b(?:Recipe|BlogPosting|NewsArticle)\b/.test(schemaTypes);

  if (
    isShop(items, foldText(`${identity.title} ${pageText}`), isRestaurant || hasCue(title, 'venue'))
  )
    return false;
  const dishShare = calculateMean(items, isPreparedDish);
  const isLongDishList = pricedCount >= MIN_LONG_LIST_LENGTH && dishShare >= 0.5 && !isEditorial;
  if (isPriceList && (isRestaurant || (!isProse && (courseCount >= 2 || isLongDishList))))
    return true;
  if (
    isProse ||
    (isEditorial && !(isPriceList && courseCount > 0)) ||
    isOtherDocument(listRows(fields), items)
  )
    return false;
  if (isRestaurant || courseCount >= 2)
    return (
      items.length >= MIN_ITEM_COUNT ||
      (pricedCount > 0 && fields.length <= MAX_FIELDS_PER_ITEM * items.length)
    );

  if (isPriceList) return dishShare >= 0.3;
  // Without prices or a heading, only a page that is little but dishes is a menu.
  return (
    dishShare >= 0.6 &&
    fields.length <= MAX_FIELDS_PER_ITEM * items.length &&
    (pricedCount > 0 || courseCount > 0)
  );
}
