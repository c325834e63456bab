import { getMainScript } from './characters';

/** What OCR makes of chilli and leaf icons, leaders, and the remains of a bracketed mark. */
const TRAILING_SYMBOL_PATTERN = /[\p{Sc}\p{Sm}«[{@&©^\\/.…。 ]/u;
const ICON_AND_NUMBER_PATTERN = /^[〆¼½¾] ?\d{1,3}\. /;
const EMPTY_BRACKETS_PATTERN = /[([] ?[)\]]$/;
const ABBREVIATION_PATTERN = /\p{L}\.\p{L}\.$/u;

/** Removes misread icons and a final full stop from the ends of the item name `name`. */
export function removeStraySymbols(name: string): string {
  const unnumberedName = name
    .replace(ICON_AND_NUMBER_PATTERN, '')
    .replace(EMPTY_BRACKETS_PATTERN, '');
  // 〆 is a word in Japanese, as in 〆さば.
  const text =
    getMainScript(name) === 'han' ? unnumberedName : unnumberedName.replaceAll('〆', ' ');
  let end = text.length;
  while (
    TRAILING_SYMBOL_PATTERN.test(text.charAt(end - 1)) &&
    !ABBREVIATION_PATTERN.test(text.slice(Math.max(0, end - 4), end))
  )
    end -= 1;
  return text.slice(0, end).trimStart();
}
