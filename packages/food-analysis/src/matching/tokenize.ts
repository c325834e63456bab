import { foldText } from '@dishvane/core';

import { memoizeByKey } from '../memoize';

export interface Token {
  /** A `character` is one grapheme of a script whose words are not separated reliably. */
  kind: 'character' | 'word' | 'number' | 'punctuation';
  /** The lookup key; see `createKey`. */
  key: string;
  /** Offsets in the tokenized text. */
  start: number;
  end: number;
}

/** Thai, kana, Han and Hangul. */
const UNSPACED_RANGES =
  '\\u0e01-\\u0e30\\u0e32\\u0e33\\u0e40-\\u0e46\\u3005\u3006\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc' +
  '\\u3400-\\u9fff\\uac00-\\ud7af\\uf900-\\ufaff\\uff66-\\uff9d';
const CHARACTER = `[${UNSPACED_RANGES}][\\p{M}\\uff9e\\uff9f]*|[\\u1100-\\u115f][\\u1160-\\u11ff]+`;
const LETTER = `(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{M}])`;
/** Capitals that are set apart by spaces or full stops: "S O U P", "B.L.T.". */
const SPACED_WORD = '\\p{Lu}(?:(?: \\p{Lu}(?!\\p{L})){3,}|(?:\\.\\p{Lu}(?!\\p{L})){2,}\\.?)';
/** OCR reads o, l and s as 0, 1 and 5, so these digits can be part of a word. */
const WORD =
  `${SPACED_WORD}|(?:[015](?=${LETTER}{4}))?${LETTER}(?:${LETTER}|\\p{Cf}|[015]{1,2}(?=${LETTER})|[|!](?=\\p{Ll}))*` +
  `(?:['’\`´][sS](?!${LETTER})|[01](?![\\d.,]))?`;
const NUMBER = '\\p{N}+(?:[.,/]\\p{N}+)?';
/** A hyphen or apostrophe that touches a word is not a token. */
const PUNCTUATION = '[,.;:!?()[\\]/|&+•·\\n、。，；：！？（）【】／＆＋・–—$€£¥]|\\s-(?=\\s)';
const TOKEN_PATTERN = new RegExp(`(${CHARACTER})|(${WORD})|(${NUMBER})|${PUNCTUATION}`, 'gu');
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`);
/** Text that folding only puts in lower case. */
const FOLDED_PATTERN = /^[\w ,.&() \u3041-\u3096\u4e00-\u9fff\uac00-\ud7af-]*$/;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_PATTERN.test(text);
}

const foldCharacter = memoizeByKey((character: string) =>
  foldText(character.replace(/\p{Cf}/u, '')).replace(/[\u30a1-\u30f6]/, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET)
  )
);

/** Returns `text` folded, with katakana as hiragana and without the apostrophe of a possessive. */
export function createKey(text: string): string {
  if (FOLDED_PATTERN.test(text)) return text.toLowerCase();
  let key = '';
  for (const character of text
    .replace(/['’`´](?=s\b)/gi, '')
    .normalize('NFKC')
    .toLowerCase()) {
    key += character <= '~' ? character : foldCharacter(character);
  }
  return key;
}

/** Returns the letters of `text` with their accents, which separate "bò" from "bơ". */
export function getSpelling(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]/gu, '');
}

const getWordKey = memoizeByKey((word: string) => createKey(word).replace(/[ .]/g, ''));

export function tokenizeText(text: string): Token[] {
  // OCR reads the katakana length mark as the numeral one or as a dash.
  const correctedText = text.replace(/([\u30a1-\u30fa])[一-](?=[\u30a1-\u30fa]|$)/g, '$1ー');
  const tokens: Token[] = [];
  for (let match; (match = TOKEN_PATTERN.exec(correctedText));) {
    const [printedText, character, word, number] = match;
    const kind = character ? 'character' : word ? 'word' : number ? 'number' : 'punctuation';
    const key =
      kind === 'word'
        ? getWordKey(printedText)
        : printedText === '\n'
          ? ','
          : createKey(printedText).trim();
    tokens.push({ kind, key, start: match.index, end: match.index + printedText.length });
  }
  return tokens;
}
