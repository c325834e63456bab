import { findAllergensInText } from '@dishvane/food-analysis';

import { findMinimum } from '../../collections';
import type { DraftItem } from '../../menu/menuDraft';
import { isDietMark } from '../../text/annotations';
import { getMainScript } from '../../text/characters';
import { removeFalseBadges } from './falseBadges';
import { type Field, startsLine } from './fields';
import type { ItemRecord } from './records';
import { splitNameLine } from './wording';

const CODE_LIST_PATTERN = /^(?:(?:[A-Za-z]{1,2}\d?|\d{1,2})(?:[,./| ]+|$)){1,16}$/;
const NON_LATIN = '\\u0370-\\u04ff\\u0e00-\\u0e7f\\u3041-\\ud7af';
const BILINGUAL_NAME_PATTERNS = [
  new RegExp(`^([${NON_LATIN}][^A-Za-z]+?)[ /|]*([A-Z][a-zA-Z][^${NON_LATIN}]{4,})$`),
  new RegExp(`^([A-Z][^${NON_LATIN}]{4,}?)[ /|]+([${NON_LATIN}]{2}[^A-Za-z]*)$`),
];

/** Returns the field with the item's first price. Ratings and codes also look like prices. */
function findPriceField(fields: readonly Field[], name: Field): Field | undefined {
  return findMinimum(fields, (field) => {
    const [price] = field.prices;
    if (!price || price.isSurcharge || field.wording.isAddOn) return Infinity;
    const notationCost =
      price.hasCurrency || field.context.hint === 'price'
        ? 0
        : /[.,](?:\d\d|-)/.test(price.text)
          ? 1
          : price.hasSeparator
            ? 3
            : 2;
    return notationCost + (field.hasWords && field !== name ? 2.5 : 0);
  });
}

/** Returns the text of a badge or a code in the brackets by which `finalizeMenu` knows marks. */
function formatAnnotation({ text }: Field): string | undefined {
  const label = text.replace(/^[^\p{L}\p{N}([]+/u, '');
  return isDietMark(label) || (CODE_LIST_PATTERN.test(label) && label !== 'Ei')
    ? `(${label})`
    : undefined;
}

function isTranslation(field: Field, name: Field): boolean {
  if (!field.hasWords || field.wording.nameScore < 0.3) return false;
  return (
    getMainScript(field.text) !== getMainScript(name.text) ||
    (field.context.hint !== 'description' &&
      /[-._](?:en|eng|english|translation)(?:\.|$)/.test(field.context.path[0] ?? ''))
  );
}

/** Joins lines with punctuation, so that a negation or a phrase does not run on into the next. */
function joinDescription(fields: readonly Field[], priceField?: Field): string {
  const seenTexts = new Set<string>();
  let description = '';
  let previous: Field | undefined;
  for (const field of fields) {
    // An add-on keeps its price, which marks it as optional.
    const text = field === priceField ? field.text : field.printedText;
    const isSeparate =
      startsLine(field) ||
      !field.hasWords ||
      !previous?.hasWords ||
      (field.context !== previous.context &&
        field.context.path[0] === previous.context.path[0] &&
        field.context.format === previous.context.format);
    if (isSeparate && seenTexts.has(text)) continue;
    seenTexts.add(text);
    const hasPunctuation = /[.,;:!&。、]$/.test(previous?.printedText ?? ':') || field.text === '';
    description += (isSeparate && !hasPunctuation ? ', ' : ' ') + text;
    previous = field;
  }
  return description.replace(/^[ )\]:]+/, '').trim();
}

export function createDraftItem(record: ItemRecord): DraftItem {
  const nameField = record.name.field;
  const members = removeFalseBadges(record.members, nameField);
  const priceField = findPriceField(
    [nameField, ...members].sort((first, second) => first.index - second.index),
    nameField
  );
  const translation = members
    .filter(({ hasWords }) => hasWords)
    .slice(0, 1)
    .find((field) => isTranslation(field, nameField));
  const annotations: string[] = [];
  const descriptionFields: Field[] = [];
  members.forEach((field, index) => {
    const { wording, text } = field;
    const isItemNumber = field.index < nameField.index && /^\w?\d+\w?\.?$/.test(field.printedText);
    if (isItemNumber || field === translation || wording.isInterfaceText || text === nameField.text)
      return;
    const annotation = field.isIcon && !isDietMark(text) ? undefined : formatAnnotation(field);
    const isAddOnPrice =
      field !== priceField && field.prices.length > 0 && members[index - 1]?.wording.isAddOn;
    const isBadge =
      field.index < nameField.index &&
      field.hasWords &&
      !wording.hasFood &&
      findAllergensInText(text).length === 0;
    if (isAddOnPrice) descriptionFields.push(field);
    else if (annotation ?? wording.letterCount < 2) annotations.push(annotation ?? text);
    else if (!wording.isSizeLabel && !isBadge) descriptionFields.push(field);
  });
  const isWholeName =
    (nameField.context.rank > 0 || nameField.context.hint === 'name') &&
    nameField.text.length < 50 &&
    !nameField.text.includes('....');
  const [fullName, inlineDescription] = isWholeName
    ? [nameField.text, '']
    : splitNameLine(nameField.text);
  const plainName = fullName.replace(/[^\P{Extended_Pictographic}®™©]/gu, '').trim();
  const [, name = plainName, alternateName = translation?.text] =
    (translation
      ? undefined
      : BILINGUAL_NAME_PATTERNS.map((pattern) => pattern.exec(plainName.slice(0, 200))).find(
          Boolean
        )) ?? [];
  return {
    name,
    alternateName,
    description: [inlineDescription, joinDescription(descriptionFields, priceField)]
      .filter(Boolean)
      .join(' '),
    annotations: annotations.filter(Boolean),
    price: priceField?.prices[0]?.text ?? null,
  };
}
