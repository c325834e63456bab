import { isDietMark } from '../../text/annotations';
import { splitIdentifiers } from '../markup/elementContext';
import { isAllergenLabel } from '../markup/icons';
import { type DataObject, isDataObject } from './dataObject';
import { readTexts } from './dataTexts';

const MAX_DEPTH = 3;
const ALLERGEN_KEY = /al+erg|^(?:may_?)?contains?$/i;
const FLAG_KEY = /^(?:may_?contain|contain|has)/i;
const TAG_KEY = /^(?:suitableForDiet|diet\w*|tags|labels|badges|notes?|warnings?)$/i;
/** Such a list holds what a dish lacks, or what it can be made without. */
const INVERSE_KEY = /free|option|avail|request|exclu/i;
const SWITCH_KEY = /value|enabled|active|selected|checked|present|suitable/i;
const CODE_LIST_PATTERN = /^(?:(?:[A-Za-z]\d?|\d{1,2})(?:, ?|$))+$/;

function convertToWords(identifier: string): string {
  return splitIdentifiers(identifier.replace(/^https?:.*\/|Diet$/g, ''))
    .replaceAll(',', '')
    .trim();
}

/** Reads `["milk"]`, `[{label: "milk"}]`, `{milk: true}` and `{contains: ["milk"]}` alike. */
function readLabels(value: unknown, language: string, depth = 0): string[] {
  if (depth > MAX_DEPTH) return [];
  if (Array.isArray(value))
    return value.flatMap((element) => readLabels(element, language, depth + 1));
  if (!isDataObject(value)) return readTexts(value, language);
  const [label] = readTexts([value, value.label, value.code, value.type], language);
  if (label)
    return Object.keys(value).some((key) => value[key] === false && SWITCH_KEY.test(key))
      ? []
      : [label];
  return Object.entries(value).flatMap(([key, child]) => {
    if (child === true) return convertToWords(key);
    return ALLERGEN_KEY.test(key) ? readLabels(child, language, depth + 1) : [];
  });
}

/** Returns the allergens that the properties of `item` name, and its codes and diet marks. */
export function readDataMarks(item: DataObject, language: string) {
  const entries = [item, item.nutrition].filter(isDataObject).flatMap(Object.entries<unknown>);
  const readValues = (keyPattern: RegExp) =>
    entries.flatMap(([key, value]) =>
      keyPattern.test(key) && !INVERSE_KEY.test(key) ? readLabels(value, language) : []
    );
  const allergens = readValues(ALLERGEN_KEY);
  const codes = allergens.filter((text) => CODE_LIST_PATTERN.test(text));
  const flags = entries.flatMap(([key, value]) =>
    value === true && FLAG_KEY.test(key) ? key : []
  );
  const tags = readValues(TAG_KEY).map(convertToWords);
  const labels = [...tags, ...flags.map((key) => convertToWords(key).replace(/^has /, ''))];
  return {
    allergenTexts: [
      ...allergens.filter((text) => !codes.includes(text)),
      ...labels.filter((label) => isAllergenLabel(label, false)),
    ],
    annotations: [codes.join(), ...tags.filter(isDietMark)]
      .filter(Boolean)
      .map((mark) => `(${mark})`),
  };
}
