import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMedian } from '../../collections';
import type { DraftItem } from '../../menu/menuDraft';
import { findPriceTokens } from '../../text/prices';
import { splitIdentifiers } from '../markup/elementContext';
import { readDataMarks } from './dataMarks';
import { type DataNode, getSchemaType } from './dataNodes';
import type { DataObject } from './dataObject';
import {
  createKeyPattern,
  MAX_VALUE_DEPTH,
  NAME_KEY,
  readProperties,
  readTexts,
} from './dataTexts';

const MIN_MEDIAN_CENTS = 200;
const CENT_CURRENCIES = new Set<unknown>(['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF']);
const DESCRIPTION_KEY = createKeyPattern(
  'desc\\w*|ingred\\w+|details?|beschreibung|zutaten|omschrijving|subtitle|d$'
);
const SECTION_KEY = createKeyPattern(
  '(?:categor(?:y|ia|ie)|kategorie?|section|cat|course|group|heading)(?:_?name)?'
);
const PRICE_KEY =
  /^(?!old|original|compare|was).{0,12}price(?!_?(?:range|currency|valid|type|id|level))|^(?:preis|prix|precio|prezzo|pre[cç]o|prijs|fiyat|cost|p$|offers$)/i;
const VARIANT_KEY = /^(?:price)?(?:sizes|variants|variations)$/i;
const AMOUNT_KEY = /^(?:formatted\w*|amount|value|cents)$/i;
const LIST_KEY =
  /^(?:menu_?)?(?:items|dishes|products|entries|sections|groups|categories|plats|platos|piatti|gerichte)$/i;
const OPTION_KEY =
  /modifi|option|add_?on|extras|topping|varia|sizes|choices|offers|review|gift_?card|voucher/i;

function readAmount(value: unknown, key: string, depth: number): string | undefined {
  if (typeof value === 'number' && value > 0) {
    const amount = /cents|minor/i.test(key) ? value / 100 : value;
    return Number.isInteger(amount) ? String(amount) : amount.toFixed(2);
  }
  if (typeof value === 'string')
    return findPriceTokens(value.slice(0, 80)).find((token) => token.value > 0)?.text;
  if (typeof value !== 'object' || value === null || depth >= MAX_VALUE_DEPTH) return undefined;
  const entries: [string, unknown][] = Object.entries(value);
  const priceEntries = entries.filter(
    ([name]) =>
      PRICE_KEY.test(name) || VARIANT_KEY.test(name) || (depth > 0 && AMOUNT_KEY.test(name))
  );
  // The keys of `prices: {small: 8, large: 11}` are free text.
  const isPriceTable =
    priceEntries.length === 0 && (Array.isArray(value) || /^pr|sizes/i.test(key));
  return (isPriceTable ? entries : priceEntries)
    .map(([name, child]) => readAmount(child, name, depth + 1))
    .find(Boolean);
}

/** Returns a key or a slug such as "hot_drinks" as a heading, if it is one. */
function convertKeyToHeading(key: string): string | undefined {
  const words = splitIdentifiers(key).replaceAll(',', '').trim();
  const { headingTermCount, dishTermCount } = getFoodTextFeatures(words);
  return headingTermCount + dishTermCount > 0 && !/menu|item|dishes/.test(words)
    ? words.charAt(0).toUpperCase() + words.slice(1)
    : undefined;
}

/** Returns the names of objects by their id, and of sections by the ids of the items they list. */
function indexNames(nodes: readonly DataNode[], language: string) {
  const namesById = new Map<unknown, string>();
  const sectionsByItemId = new Map<unknown, string>();
  for (const { object } of nodes) {
    const id = object.id ?? object._id;
    const [name] = id === undefined ? [] : readProperties(object, NAME_KEY, language);
    if (!name || readAmount(object, '', 0)) continue;
    namesById.set(id, name);
    for (const itemId of [object.itemIds ?? object.item_ids ?? []].flat())
      sectionsByItemId.set(itemId, name);
  }
  return { namesById, sectionsByItemId };
}

function getSectionId(object: DataObject): unknown {
  return object.categoryId ?? object.category_id ?? object.sectionId ?? object.category;
}

function hasChildItems(object: DataObject): boolean {
  return Object.entries(object).some(
    ([key, value]) => LIST_KEY.test(key) && Array.isArray(value) && typeof value[0] === 'object'
  );
}

/** Ordering systems store $9.50 as 950. */
function hasPricesInCents(items: readonly DraftItem[], nodes: readonly DataNode[]): boolean {
  const amounts = items.flatMap(({ price }) => (price ? Number(price) : []));
  return (
    amounts.every(Number.isInteger) &&
    calculateMedian(amounts) >= MIN_MEDIAN_CENTS &&
    nodes.some(({ object }) => CENT_CURRENCIES.has(object.currency ?? object.currencyCode))
  );
}

/** Returns the objects of `nodes` that are menu items: schema.org's, or any with a name and a price. */
export function readDataItems(nodes: readonly DataNode[], language: string): DraftItem[] {
  const { namesById, sectionsByItemId } = indexNames(nodes, language);
  const readSection = ({ object, key, parent }: DataNode) =>
    sectionsByItemId.get(object.id ?? object._id) ??
    namesById.get(getSectionId(object)) ??
    readProperties(object, SECTION_KEY, language).find((text) => /^\D+$/.test(text)) ??
    convertKeyToHeading(key) ??
    (parent &&
      (readProperties(parent.object, SECTION_KEY, language)[0] ??
        readProperties(parent.object, NAME_KEY, language)[0] ??
        convertKeyToHeading(parent.key)));

  const optionIds = new Set<unknown>(
    nodes.flatMap(({ object, key }) => (OPTION_KEY.test(key) ? (object.id ?? []) : []))
  );
  const hasSectionIds = nodes.some(({ object }) => namesById.has(getSectionId(object)));
  const items: DraftItem[] = [];
  const itemParts = new Set<DataNode | undefined>();
  for (const node of nodes) {
    const { object, key, parent } = node;
    if (itemParts.has(parent) || (OPTION_KEY.test(key) && !/^extras$/i.test(key))) {
      itemParts.add(node);
      continue;
    }
    const type = getSchemaType(node);
    const isMenuItem = type.includes('MenuItem');
    const nameKey = Object.keys(object).find(
      (candidate) => NAME_KEY.test(candidate) && !Array.isArray(object[candidate])
    );
    const [name] = nameKey && (isMenuItem || !type) ? readTexts(object[nameKey], language) : [];
    if (!name || !/\p{L}/u.test(name) || hasChildItems(object)) continue;
    const price =
      readAmount(object, '', 0) ??
      (LIST_KEY.test(key) && parent ? readAmount(parent.object, '', 0) : undefined);
    const descriptions = readProperties(object, DESCRIPTION_KEY, language);
    const section = price || isMenuItem || descriptions.length > 0 ? readSection(node) : undefined;
    // A dish at the market price has an empty price field.
    const isUnpricedItem =
      Boolean(section) && Object.keys(object).some((property) => PRICE_KEY.test(property));
    const isInCourse = getFoodTextFeatures(section ?? '').headingTermCount > 0;
    if (!price && !isMenuItem && !isUnpricedItem && !isInCourse) continue;
    // Ordering systems list the options of dishes as items that belong to no section.
    if (hasSectionIds && !section && optionIds.has(object.id)) continue;
    const { allergenTexts, annotations } = readDataMarks(object, language);
    itemParts.add(node);
    items.push({
      name,
      description: [...new Set([...descriptions, ...allergenTexts])].join(', '),
      annotations,
      section,
      price,
    });
  }
  return hasPricesInCents(items, nodes)
    ? items.map((item) => ({ ...item, price: item.price && (Number(item.price) / 100).toFixed(2) }))
    : items;
}
