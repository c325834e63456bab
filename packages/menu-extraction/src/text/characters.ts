import { foldText } from '@dishvane/core';

const FIRST_WIDE_CODE_POINT = 0x2e80;
/** A Han, kana or Hangul character carries about as much as this many Latin letters. */
const WIDE_LETTER_WEIGHT = 2.5;

const SCRIPT_PATTERNS = {
  latin: /[a-zA-Z\u00c0-\u024f\u1e00-\u1eff]/g,
  cyrillic: /[\u0400-\u04ff]/g,
  greek: /[\u0370-\u03ff]/g,
  thai: /[\u0e01-\u0e2e]/g,
  hangul: /[\uac00-\ud7af]/g,
  kana: /[\u3041-\u30fa]/g,
  han: /[\u3400-\u9fff]/g,
};
export type Script = keyof typeof SCRIPT_PATTERNS;
const SCRIPTS = Object.keys(SCRIPT_PATTERNS) as Script[];

export function countMatches(text: string, globalPattern: RegExp): number {
  return text.match(globalPattern)?.length ?? 0;
}

export function countScriptLetters(text: string, script: Script): number {
  return countMatches(text, SCRIPT_PATTERNS[script]);
}

/** Returns the script with the most letters in `text`. Kana counts as `han`: Japanese mixes both. */
export function getMainScript(text: string): Script {
  if (!/[\u0370-\u0e7f\u3041-\ud7af]/.test(text)) return 'latin';
  const counts = SCRIPTS.map((script) => countScriptLetters(text, script));
  const script = SCRIPTS[counts.indexOf(Math.max(...counts))] ?? 'latin';
  return script === 'kana' ? 'han' : script;
}

/** Returns the number of letters in `text`, in Latin-letter equivalents. */
export function countLetters(text: string): number {
  const wideCount = countMatches(text, /[\u3041-\u30fa\u3400-\u9fff\uac00-\ud7af]/g);
  return countMatches(text, /\p{L}/gu) + wideCount * (WIDE_LETTER_WEIGHT - 1);
}

/** Returns the letters and digits of `text` in folded form, for comparing names. */
export function createNameKey(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{N}\p{M}]/gu, '');
}

function getCharacterWidthEm(character: string): number {
  if (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT) return 1;
  if (" ijlI.,:;'!|ı".includes(character)) return 0.26;
  if ('ftr()[]/-*'.includes(character)) return 0.33;
  if ('mwMW'.includes(character)) return 0.83;
  if (character > '~' && /\p{M}/u.test(character)) return 0;
  return character === character.toLowerCase() ? 0.53 : 0.68;
}

const ASCII_WIDTHS_EM = Float64Array.from({ length: 128 }, (_, code) =>
  getCharacterWidthEm(String.fromCharCode(code))
);

/** Returns the width of `text` in a typical proportional typeface. */
export function estimateTextWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text)
    widthEm += ASCII_WIDTHS_EM[character.charCodeAt(0)] ?? getCharacterWidthEm(character);
  return widthEm;
}

export function getUpperCaseShare(text: string): number {
  const upperCount = countMatches(text, /\p{Lu}/gu);
  return upperCount / Math.max(1, upperCount + countMatches(text, /\p{Ll}/gu));
}

/** Returns the number of opening brackets in `text` minus the number of closing ones. */
export function getBracketDepth(text: string): number {
  return countMatches(text, /[(（[]/g) - countMatches(text, /[)）\]]/g);
}

/** The signs that refer to a footnote, for use in a character class. */
export const FOOTNOTE_SIGNS = '*†‡§◆◇♦▲△★☆';
