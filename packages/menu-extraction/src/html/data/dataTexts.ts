import { convertHtmlToText } from '../htmlDocument';
import { type DataObject, isDataObject } from './dataObject';

export const MAX_VALUE_DEPTH = 4;
const MAX_TEXT_LENGTH = 2000;
export const createKeyPattern = (words: string) =>
  new RegExp(
    `^(?:item|dish|product|food|menu|display|base|short|long|full)?_?(?:${words})(?:_?(?!id)[a-z]{2})?$`,
    'i'
  );
export const NAME_KEY = createKeyPattern(
  'name|title|nom|nombre|nome|naam|titel|titre|titulo|dish|item|n$'
);

/** Returns the strings in `value`. Of a text in several languages, that in `language` or the first. */
export function readTexts(value: unknown, language: string, depth = 0): string[] {
  if (typeof value === 'string' || typeof value === 'number')
    return [convertHtmlToText(String(value).slice(0, MAX_TEXT_LENGTH))].filter(
      (text) => text !== '' && text !== '$undefined'
    );
  if (depth >= MAX_VALUE_DEPTH) return [];
  if (Array.isArray(value))
    return value.flatMap((element) => readTexts(element, language, depth + 1));
  if (!isDataObject(value)) return [];
  const keys = Object.keys(value).filter(
    (key) => /^(?!id)[a-z]{2}(?:[-_][A-Z]{2})?$|^text$/.test(key) || NAME_KEY.test(key)
  );
  const key = keys.find((candidate) => candidate.slice(0, 2) === language) ?? keys[0];
  return key ? readTexts(value[key], language, depth + 1) : [];
}

export function readProperties(object: DataObject, keyPattern: RegExp, language: string): string[] {
  return Object.keys(object).flatMap((key) =>
    keyPattern.test(key) ? readTexts(object[key], language) : []
  );
}
