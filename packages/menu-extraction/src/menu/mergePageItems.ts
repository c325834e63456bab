import { foldText, parsePriceValue } from '@dishvane/core';
import { findAllergensInText } from '@dishvane/food-analysis';

import { isDietMark } from '../text/annotations';
import { createNameKey } from '../text/characters';
import { addsAllergen } from '../text/impliedAllergens';
import { hasCue } from '../text/cues';
import { getEditSimilarity } from '../text/similarity';
import type { DraftItem } from './menuDraft';

const MIN_NAME_SIMILARITY = 0.88;
const MIN_CONTEXT_SIMILARITY = 0.7;

/** Returns whether two readings may be of one text. The edge of a photo can cut either short. */
function isCompatibleText(first?: string | null, second?: string | null): boolean {
  const [firstKey, secondKey] = [createNameKey(first ?? ''), createNameKey(second ?? '')];
  return (
    getEditSimilarity(firstKey.slice(0, secondKey.length), secondKey.slice(0, firstKey.length)) >=
    MIN_CONTEXT_SIMILARITY
  );
}

/** Compares two items whose names are similar. */
function isSameItem(first: DraftItem, second: DraftItem): boolean {
  return (
    (!first.price ||
      !second.price ||
      parsePriceValue(first.price) === parsePriceValue(second.price)) &&
    first.name.replace(/\D/g, '') === second.name.replace(/\D/g, '') &&
    first.dietClaim === second.dietClaim &&
    isCompatibleText(first.section, second.section) &&
    isCompatibleText(first.description, second.description) &&
    findAllergensInText(first.name).join() === findAllergensInText(second.name).join()
  );
}

function mergeReadings(first: DraftItem, second: DraftItem): DraftItem {
  const getLength = ({ name, alternateName = '', description = '' }: DraftItem) =>
    name.length + alternateName.length + description.length;
  const [fuller, other] = getLength(second) > getLength(first) ? [second, first] : [first, second];
  // The edge of one photo may have cut "GF on request" short.
  const isConfirmed = (text: string) =>
    !isDietMark(text) || [first, second].every((item) => item.annotations?.includes(text));
  return {
    ...fuller,
    description: addsAllergen(other.description ?? '', fuller.description ?? '')
      ? [fuller.description, other.description].filter(Boolean).join('; ')
      : fuller.description,
    annotations: [...new Set([...(first.annotations ?? []), ...(second.annotations ?? [])])].filter(
      isConfirmed
    ),
    section: first.section ?? second.section,
    price: first.price ?? second.price,
  };
}

/**
 * Concatenates the items of consecutive pages. An item that overlapping photos show twice is kept
 * once, and the items before a page's first heading continue the section of the item before them.
 */
export function mergePageItems(pages: readonly DraftItem[][]): DraftItem[] {
  const entries: { item: DraftItem; nameKey: string }[] = [];
  for (const pageItems of pages) {
    const unmatchedEntries = [...entries];
    let previousSection = entries.at(-1)?.item.section;
    for (const item of pageItems) {
      const nameKey = createNameKey(item.name);
      const matchIndex = unmatchedEntries.findIndex(
        (entry) =>
          Math.abs(entry.nameKey.length - nameKey.length) <= 3 &&
          getEditSimilarity(entry.nameKey, nameKey) >= MIN_NAME_SIMILARITY &&
          isSameItem(entry.item, item)
      );
      const [match] = matchIndex < 0 ? [] : unmatchedEntries.splice(matchIndex, 1);
      // A claim such as "Vegan dishes" must not reach items that may not stand under it.
      const inheritedSection = hasCue(foldText(previousSection ?? ''), 'diet')
        ? null
        : previousSection;
      if (match) match.item = mergeReadings(match.item, item);
      else entries.push({ item: { ...item, section: item.section ?? inheritedSection }, nameKey });
      previousSection = (match ?? entries.at(-1))?.item.section;
    }
  }
  return entries.map((entry) => entry.item);
}
