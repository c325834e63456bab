import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean, calculateSum } from '../collections';
import { isMenu, isOtherDocument } from '../menu/menuDetection';
import type { DraftItem } from '../menu/menuDraft';
import { hasCue } from '../text/cues';
import { QUANTITY_PATTERN } from '../text/quantities';
import type { Field } from './markup/fields';
import { type PageIdentity, RESTAURANT_TYPE_PATTERN } from './pageIdentity';

const MIN_PROSE_LENGTH = 200;
const RECIPE_PATTERN =
  /recipe|rezept|recette|receta|ricett|receita|recept|tarifi|рецепт|συνταγ|レシピ|食谱|食譜|做法|레시피/;
const ARTICLE_PATTERN =
  /\b(?:review|blog|wikipedia|guide|meal plan|calories|\d+ (?:best|\w+ (?:dishes|foods))|top \d+|to (?:try|eat)|must[- ]try|ideas|kritik|resena|recensione)\b/;
const SHOP_PATTERN =
  /\b(?:shipping|(?:in|out of) stock|wish ?list|sku|sort by|returns|grocer\w*|supermarket|aisles?|brands?|subscribe (?:&|and) save|per (?:kg|100 ?g)|versand\w*|lieferzeit|auf lager|supermarkt|en stock|frais de port|epicerie|supermarche|supermercado|gastos de envio|spedizion\w+|verzend\w+|frete)\b|\/ ?(?:kg|100 ?g|lb)\b|送料|在庫/g;

function isShop(items: readonly DraftItem[], pageText: string, isRestaurant: boolean): boolean {
  const cueCount = new Set(pageText.match(SHOP_PATTERN)).size;
  const packageShare = calculateMean(items, ({ name, annotations = [] }) =>
    [name, ...annotations].some(
      (text) => text.search(QUANTITY_PATTERN) >= 0 || /\b(?:pack|jar|bag|tin)\b/i.test(text)
    )
  );
  const dishShare = calculateMean(
    items,
    ({ name, section }) => getFoodTextFeatures(`${name}, ${section ?? ''}`).dishTermCount > 0
  );
  const evidence = Math.min(3, cueCount) + Number(packageShare > 0.5) + Number(dishShare < 0.3);
  return evidence >= (isRestaurant ? 4 : 2);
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
  const title = foldText(
    [
      identity.title,
      ...fields.filter(({ context }) => context.rank === 7).map(({ text }) => text),
    ].join(' ')
  );
  const hasMenuHeading =
    hasCue(title, 'menu') ||
    fields.some(({ context, wording }) => context.rank > 1 && hasCue(wording.foldedText, 'menu'));
  const isRestaurant =
    hasMenuHeading || hasCue(title, 'venue') || RESTAURANT_TYPE_PATTERN.test(schemaTypes);
  const pricedCount = calculateSum(items, ({ price }) => Boolean(price));
  const isPriceList = pricedCount >= Math.max(3, items.length / 2);
  const proseShare =
    calculateSum(fields, ({ text }) => (text.length >= MIN_PROSE_LENGTH ? text.length : 0)) /
    calculateSum(fields, ({ text }) => text.length);
  const isArticle = ARTICLE_PATTERN.test(title) || /BlogPosting|NewsArticle/.test(schemaTypes);

  if (
    (/\bRecipe\b/.test(schemaTypes) || RECIPE_PATTERN.test(title)) &&
    !(isPriceList && hasMenuHeading)
  )
    return false;
  if (isArticle && !(isPriceList && hasMenuHeading)) return false;
  if (proseShare > 0.6 && !(hasMenuHeading && isPriceList)) return false;
  if (isShop(items, foldText(`${identity.title} ${pageText}`), isRestaurant)) return false;
  if (isPriceList && isRestaurant) return true;
  if (
    isOtherDocument(
      fields.map(({ text, prices }) => ({ text, price: prices[0]?.text })),
      items
    )
  )
    return false;
  const courseCount = calculateSum(
    [...new Set(items.map(({ section }) => section ?? ''))],
    (section) => getFoodTextFeatures(section).headingTermCount > 0
  );
  return (
    isPriceList ||
    (items.length >= 3 && (isRestaurant || courseCount >= 2)) ||
    (pricedCount > 0 && fields.length <= 6 * items.length)
  );
}
