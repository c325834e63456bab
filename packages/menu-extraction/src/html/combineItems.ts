import { foldText, parsePriceValue } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMean } from '../collections';
import { isMenu } from '../menu/menuDetection';
import type { DraftItem } from '../menu/menuDraft';
import { extractAnnotations, isDietMark } from '../text/annotations';
import { createNameKey } from '../text/characters';
import { hasOnlyCues } from '../text/cues';
import { addsAllergen } from '../text/impliedAllergens';
import { groupBy } from './groupBy';

/** Markup that shows this share of the data's items is the whole menu, as the diner sees it. */
const MIN_SHOWN_SHARE = 0.8;

function getNameKey({ name }: DraftItem): string {
  return createNameKey(extractAnnotations(name.slice(0, 200)).text);
}

function hasSameDietMarks(first: DraftItem, second: DraftItem): boolean {
  const joinMarks = ({ annotations = [] }: DraftItem) =>
    annotations.filter((text) => isDietMark(text.slice(1, -1))).join();
  return joinMarks(first) === joinMarks(second);
}

function isCopy(first: DraftItem, second: DraftItem): boolean {
  const [firstText, secondText] = [
    createNameKey(first.description ?? ''),
    createNameKey(second.description ?? ''),
  ];
  const namesOtherDish = ({ section }: DraftItem) =>
    getFoodTextFeatures(section ?? '').dishTermCount > 0;
  // "Chicken" under Tacos is not "Chicken" under Burritos.
  if (first.section !== second.section && namesOtherDish(first) && namesOtherDish(second))
    return false;
  return (
    hasSameDietMarks(first, second) &&
    (!first.price ||
      !second.price ||
      parsePriceValue(first.price) === parsePriceValue(second.price)) &&
    (firstText.includes(secondText) || secondText.includes(firstText))
  );
}

function combineDescriptions(description = '', otherDescription = ''): string {
  if (otherDescription.includes(description)) return otherDescription;
  if (
    description.includes(otherDescription) ||
    createNameKey(description) === createNameKey(otherDescription)
  )
    return description;
  return addsAllergen(otherDescription, description)
    ? `${description}; ${otherDescription}`
    : description;
}

/** Adds to `item` what only `other` says about it. */
function completeItem(item: DraftItem, other: DraftItem): DraftItem {
  return {
    ...item,
    description: combineDescriptions(item.description, other.description),
    annotations: [...new Set([...(item.annotations ?? []), ...(other.annotations ?? [])])],
    section: item.section ?? other.section,
    price: item.price ?? other.price,
  };
}

/** Keeps one of the copies that a page has for phones and desktops, or in an "All" tab. */
function removeCopies(items: readonly DraftItem[]): DraftItem[] {
  const entries: { item: DraftItem }[] = [];
  const entriesByName = new Map<string, { item: DraftItem }[]>();
  for (const item of items) {
    const nameKey = createNameKey(item.name);
    const namesakes = entriesByName.get(nameKey) ?? [];
    const original = namesakes.find((entry) => isCopy(entry.item, item));
    if (original) {
      const hasCourse = getFoodTextFeatures(original.item.section ?? '').headingTermCount > 0;
      original.item = completeItem(
        hasCourse || !item.section ? original.item : { ...original.item, section: null },
        item
      );
    } else {
      const entry = { item };
      entries.push(entry);
      entriesByName.set(nameKey, [...namesakes.slice(-20), entry]);
    }
  }
  return entries.map(({ item }) => item);
}

function isTopping({ name, section }: DraftItem): boolean {
  return (
    Boolean(section) &&
    hasOnlyCues(foldText(section ?? ''), 'addOn') &&
    getFoodTextFeatures(name).dishTermCount === 0
  );
}

/** "Starter + Main" is the price of a set menu. */
function isSetMenuPrice({ name }: DraftItem): boolean {
  const courses = name.split(/[+/]| (?:ou|or) /i).map(getFoodTextFeatures);
  return (
    courses.length > 1 &&
    courses.some(({ headingTermCount }) => headingTermCount > 0) &&
    courses.every(
      (course) =>
        course.knownCoverage === 1 && course.dishTermCount + course.ingredientTermCount === 0
    )
  );
}

function isOrderable(item: DraftItem): boolean {
  return !isTopping(item) && !isSetMenuPrice(item);
}

/** Returns the items of the fuller source, completed with the other's descriptions and marks. */
export function combineItems(
  markupItems: readonly DraftItem[],
  dataItems: readonly DraftItem[]
): DraftItem[] {
  const markup = removeCopies(markupItems);
  const data = isMenu(dataItems) || markup.length === 0 ? removeCopies(dataItems) : [];
  if (data.length === 0) return markup.filter(isOrderable);
  const markupByName = groupBy(markup, getNameKey);
  const shownShare = calculateMean(data, (item) => markupByName.has(getNameKey(item)));
  const prefersMarkup =
    markup.length > (shownShare >= MIN_SHOWN_SHARE ? data.length - 1 : 1.5 * data.length);
  const otherItems = prefersMarkup ? groupBy(data, getNameKey) : markupByName;
  return (prefersMarkup ? markup : data)
    .map((item) => {
      const namesakes = otherItems.get(getNameKey(item)) ?? [];
      const other =
        namesakes.length === 1
          ? namesakes[0]
          : namesakes.find(({ section }) => section === item.section);
      return other ? completeItem(item, other) : item;
    })
    .filter(isOrderable);
}
