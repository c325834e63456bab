import {
  capitalize,
  type ExtractedMenu,
  foldText,
  type MenuItem,
  removeControlCharacters,
} from '@dishvane/core';

import { extractAnnotations, extractDescriptionMarks, extractMarks } from '../text/annotations';
import { getBracketDepth } from '../text/characters';
import { removeFinalCue, startsWithCue } from '../text/cues';
import { parseLegend } from '../text/legend';
import { removeStraySymbols } from '../text/straySymbols';
import { detectLanguage } from './detectLanguage';
import { interpretNotes } from './interpretNotes';
import type { DraftItem, MenuDraft } from './menuDraft';
import { type MarkContext, resolveMarks } from './resolveMarks';

const MAX_NAME_LENGTH = 200;
const MAX_RESTAURANT_NAME_LENGTH = 100;
const MIN_NUMBERED_ITEM_COUNT = 3;
const LEADING_NUMBER_PATTERN = /^(\d{1,3})[a-z]?[ -]+(?=\p{L})|^(\d{1,3})(?=\p{Lu})/u;
const EDGE_ORNAMENTS = ' *•·|/:：,，、;–—~_=-';

/** Removes ornaments at both ends of `text`, and brackets that enclose all of it. */
function cleanText(text: string): string {
  const plainText = removeControlCharacters(text)
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;])/g, '');
  let [start, end] = [0, plainText.length];
  while (start < end && EDGE_ORNAMENTS.includes(plainText.charAt(start))) start += 1;
  while (end > start && `${EDGE_ORNAMENTS}(（`.includes(plainText.charAt(end - 1))) end -= 1;
  const trimmedText = plainText.slice(start, end);
  const innerText = /^[(（【]([^()（）【】]*)[)）】]?$/.exec(trimmedText)?.[1];
  return (
    innerText?.trim() ??
    (getBracketDepth(trimmedText) < 0 ? trimmedText.replace(/[)）]$/, '') : trimmedText)
  );
}

/** Returns the items whose leading number continues a sequence, unlike the 6 of "6 wings". */
function findNumberedItems(items: readonly DraftItem[]): Set<DraftItem> {
  const numbers = items.map(({ name }) =>
    LEADING_NUMBER_PATTERN.test(name) ? Number.parseInt(name, 10) : NaN
  );
  const isStep = (from = NaN, to = NaN) => to - from === 1;
  const sequenceLength = numbers.filter(
    (number, index) => isStep(numbers[index - 1], number) || isStep(number, numbers[index + 1])
  ).length;
  const numberedItems = items.filter((_, index) => !Number.isNaN(numbers[index]));
  // "1 taco, 2 tacos, 3 tacos" counts one food.
  const stemCount = new Set(
    numberedItems.map(({ name }) => name.replace(LEADING_NUMBER_PATTERN, '').replace(/s\b/gi, ''))
  ).size;
  return new Set(
    Math.min(sequenceLength, stemCount) >= MIN_NUMBERED_ITEM_COUNT ? numberedItems : []
  );
}

/** In the section, a claim is visible to the diner and counts like a heading's own. */
function formatSection(heading: string, { dietClaim }: DraftItem): string {
  if (!dietClaim) return heading;
  return heading ? `${heading} (${dietClaim})` : capitalize(dietClaim);
}

function finalizeItem(item: DraftItem, context: MarkContext): MenuItem {
  // The legend of the usual mark for nuts may be on another page.
  const isLegendCode = (code: string) =>
    context.legend.has(code.toUpperCase()) || (code === 'N' && context.language === 'en');
  const name = extractAnnotations(removeStraySymbols(item.name), isLegendCode);
  const alternateName = extractAnnotations(item.alternateName ?? '', isLegendCode);
  const description = extractDescriptionMarks(item.description ?? '', isLegendCode);
  const section = extractMarks(item.section ?? '', () => false);
  const annotations = [
    name,
    alternateName,
    ...(item.annotations ?? []).map((text) => extractAnnotations(text, isLegendCode)),
  ];
  const { quantities, ...marks } = resolveMarks(
    [...annotations, description, section].flatMap((part) => part.marks),
    context
  );
  return {
    name: cleanText(
      removeFinalCue(removeStraySymbols(name.text.slice(0, MAX_NAME_LENGTH)), 'priceLabel')
    ),
    alternateName: cleanText(alternateName.text.slice(0, MAX_NAME_LENGTH)) || null,
    description: cleanText(description.text),
    section: formatSection(cleanText(section.text.slice(0, MAX_NAME_LENGTH)), item) || null,
    price: item.price ?? null,
    quantityText:
      [...new Set([...annotations.flatMap((part) => part.quantities), ...quantities])].join(', ') ||
      null,
    ...marks,
    hasUnreadText: item.hasUnreadText ?? false,
  };
}

/** Separates names from their numbers, codes and quantities, and applies the legend and notes. */
export function finalizeMenu(draft: MenuDraft): ExtractedMenu {
  const language = detectLanguage(draft);
  const { notices, statements } = interpretNotes(draft.notes, draft.items);
  const numberedItems = findNumberedItems(draft.items);
  const context: MarkContext = {
    language,
    legend: parseLegend(draft.notes.map((note) => note.text)),
    hasNumberCodes: draft.items
      .flatMap(({ name, description = '', annotations = [] }) => [
        name,
        description,
        ...annotations,
      ])
      .some(
        (text) =>
          /\d[,.] ?\d/.test(text) &&
          extractAnnotations(text).marks.some(({ codes }) => codes.length > 1)
      ),
  };
  const items = draft.items.map((item) => ({
    ...finalizeItem(
      numberedItems.has(item)
        ? { ...item, name: item.name.replace(LEADING_NUMBER_PATTERN, '') }
        : item,
      context
    ),
    sharedStatements: statements
      .filter((statement) => statement.items.has(item))
      .map((statement) => cleanText(statement.text)),
  }));
  return {
    restaurantName:
      cleanText((draft.restaurantName ?? '').slice(0, MAX_RESTAURANT_NAME_LENGTH)) || null,
    language,
    items: items.filter(
      (item) => item.name !== '' && !startsWithCue(foldText(item.section ?? ''), 'addOnOnly')
    ),
    notices: notices.map(cleanText),
    hardToReadPages: draft.hardToReadPages,
  };
}
