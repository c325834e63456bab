import type { Glyph } from './decodeGlyphs';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/**
 * Returns the text of one word. Raised digits become Unicode superscripts. Raised letters, which
 * are allergen codes or diet marks, are separated from the word by a space.
 */
export function formatWord(glyphs: readonly Glyph[]): string {
  return glyphs
    .map(({ text, isRaised }, index) => {
      if (!isRaised) return text;
      if (/^\d$/.test(text)) return SUPERSCRIPT_DIGITS.charAt(Number(text));
      return glyphs[index - 1]?.isRaised === false && /[\p{L}(]/u.test(text) ? ` ${text}` : text;
    })
    .join('')
    .replace(/^[.,]+(?![2-9][059]$)/, '') // A leader dot, unless the word is cents such as ".50".
    .replace(/^\/(?=\d+円)|(?<=\d)\/(?=0円)/g, '1') // A handwritten 1.
    .replace(/(?<=[一二三四五六七八九〇])[0Oo]+(?![\w.,])/g, (zeros) => '〇'.repeat(zeros.length))
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33'); // Thai SARA AM is read in two parts.
}
