import { foldText } from '@dishvane/core';

import { FOOTNOTE_SIGNS } from './characters';
import { endsWithCue, startsWithCue } from './cues';
import { QUANTITY_PATTERN } from './quantities';

/** A list of allergen codes or diet marks, such as "(A,C,G)" or "GF". */
export interface MarkGroup {
  printedText: string;
  codes: string[];
}

interface Annotations {
  /** The text without `marks` and `quantities`. */
  text: string;
  marks: MarkGroup[];
  quantities: string[];
}

const MAX_CLAUSE_LENGTH = 60;
const DIET_ABBREVIATIONS = 'VGO|VEO|GFO|DFO|GFA|VGN|VG|VE|VO|GF|DF|NF|LF|PB|V';
const DIET_WORDS =
  'vegan[oa]?|vegetarian[oa]?|vegetarisch|veg|halal|(?:gluten|dairy|nut)[- ]free|glutenfrei';
const DIET_MARK_PATTERN = new RegExp(`^(?:${DIET_ABBREVIATIONS}|${DIET_WORDS})$`, 'i');

const SHORT_CODE = String.raw`[A-Za-z]\d?|\d{1,2}[a-f]?`;
const BRACKETED_CODE = `${DIET_WORDS}|${DIET_ABBREVIATIONS}|S[EFU]|TN|C[ER]|M[OU]|LU|${SHORT_CODE}`;
const BRACKETED_PATTERN = new RegExp(
  String.raw`[(（[{|] ?(?:${BRACKETED_CODE})(?:(?: ?[,./|;，、+] ?| )(?:${BRACKETED_CODE})){0,15}[,.*]? ?[)）\]}]`,
  'gi'
);
const SUPERSCRIPT = '[⁰¹²³⁴-⁹ᴬ-ᵂᵃ-ᵛᶜᶠʰʲˡʳⁱⁿ]';
const SUPERSCRIPT_PATTERN = new RegExp(
  `[(⁽]?${SUPERSCRIPT}{1,2}(?:[,.˒’' ]{1,2}${SUPERSCRIPT}{1,2}){0,15}[)⁾]?`,
  'g'
);
const DIET_CODE = String.raw`\*?(?:${DIET_ABBREVIATIONS}|${DIET_ABBREVIATIONS.toLowerCase().replace('ve|', '')})\*?`;
const TRAILING_PATTERNS = [
  String.raw`(?<=^| )${DIET_CODE}(?:[,./| ]{1,3}${DIET_CODE}){0,5}`,
  String.raw`(?<=^| |\p{Ll}(?=[A-Z\d]))(?:${SHORT_CODE})(?:(?:, ?|(?<=[A-Z])[/|](?=[A-Z]))(?:${SHORT_CODE})){1,15}`,
  String.raw`(?<=^|\p{Ll} ?)A(?:[,. ] ?[B-R]){1,8}`,
].map((source) => new RegExp(`${source}$`, 'u'));
/** Ascending letters such as "ACG". DOP and AOP are designations of origin. */
const UNSEPARATED_CODES_PATTERN =
  /(?<=\p{Ll} ?)(?![AD]OP$)(?=[A-R]{2})A?B?C?D?E?F?G?H?L?M?N?O?P?R?$/u;
const SINGLE_CODE_PATTERN = new RegExp(
  String.raw`(?<=^| )(?:[A-Z]{1,2}|[a-z]|\d{1,2})$|[${FOOTNOTE_SIGNS}]{1,3}`,
  'g'
);
/** Codes that only a legend defines, such as "(PN, GF)". */
const BRACKETED_INITIALS_PATTERN = /[([][A-Z]{1,3}(?:[,/ ]{1,2}[A-Z]{1,3}){0,15}[)\]]/g;
const CODE_PATTERN = new RegExp(String.raw`[a-z]+[- ]free|[a-z\d]+|^[${FOOTNOTE_SIGNS}]+$`, 'gi');
/** "2 x", "x 2" and litres without a unit. */
const UNITLESS_QUANTITY_PATTERN = /^\d{1,2} ?[x×] |(?<= )(?:[x×] ?\d{1,2}|0[.,]\d{1,2})$/g;

export function isDietMark(code: string): boolean {
  return DIET_MARK_PATTERN.test(code);
}

function splitCodes(printedText: string): string[] {
  return printedText.normalize('NFKC').match(CODE_PATTERN) ?? [];
}

/** Returns whether the words around a diet mark limit it: "can be made GF", "(VG) on request". */
export function isQualifiedMark(textBefore: string, textAfter: string): boolean {
  const foldWords = (text: string) => foldText(text.replace(BRACKETED_PATTERN, ' ')).trim();
  const clause = foldWords(textBefore.slice(-MAX_CLAUSE_LENGTH)).replace(/^.*[.;] /, '');
  return (
    endsWithCue(clause, 'beforeOffer') ||
    startsWithCue(clause, 'addOn') ||
    startsWithCue(foldWords(textAfter.slice(0, MAX_CLAUSE_LENGTH)), 'afterOffer') ||
    /^ ?\+/.test(textAfter)
  );
}

/**
 * Separates allergen codes, diet marks and quantities from the words of `printedText`. A single
 * code without brackets looks like a part of the name, so it counts only if `isLegendCode` holds.
 */
export function extractAnnotations(
  printedText: string,
  isLegendCode: (code: string) => boolean = () => false
): Annotations {
  const quantities: string[] = [];
  const removeQuantity = (quantity: string) => {
    quantities.push(quantity.trim());
    return ' ';
  };
  const text = /[\d½¼¾⅓/]/.test(printedText)
    ? printedText
        .replace(QUANTITY_PATTERN, removeQuantity)
        .replace(UNITLESS_QUANTITY_PATTERN, removeQuantity)
        .replace(/[(（[][ ,/|.-]*[)）\]]/g, ' ')
    : printedText;
  return { ...extractMarks(text, isLegendCode), quantities };
}

/** Like `extractAnnotations`, but leaves quantities in the text. */
export function extractMarks(
  printedText: string,
  isLegendCode: (code: string) => boolean
): Omit<Annotations, 'quantities'> {
  const marks: MarkGroup[] = [];
  // OCR splits small capitals, and "G F" must not read as the codes G and F.
  let text = printedText.replace(/(?<!\b[A-E] )\b([GD]) F\b(?!,? ?[A-Z]\b(?! F))/g, '$1F');
  const removeMarks = (pattern: RegExp, isMark: (match: string) => boolean = () => true) => {
    const fullText = text;
    text = fullText
      .replace(pattern, (match: string, offset: number) => {
        const codes = splitCodes(match);
        // Such a mark stays in the text, where the food analysis reads it as an offer.
        const isQualified =
          codes.some(isDietMark) &&
          (/\+ ?\d/.test(match) ||
            (codes.every(isDietMark) &&
              isQualifiedMark(fullText.slice(0, offset), fullText.slice(offset + match.length))));
        if (isQualified || !isMark(match)) return match;
        marks.push({ printedText: match, codes });
        return ' ';
      })
      .trim();
  };
  removeMarks(BRACKETED_PATTERN);
  removeMarks(BRACKETED_INITIALS_PATTERN, (match) => splitCodes(match).some(isLegendCode));
  removeMarks(SUPERSCRIPT_PATTERN);
  // "0,33" and "4,50" are decimal numbers.
  for (const pattern of TRAILING_PATTERNS)
    removeMarks(pattern, (match) => !/^0,|^\d+,(?:[02-9]\d|0)$/.test(match));
  text = text.replace(UNSEPARATED_CODES_PATTERN, (letters) => {
    if (!/^A[CG]/.test(letters) && ![...letters].every(isLegendCode)) return letters;
    marks.push({ printedText: letters, codes: [...letters] });
    return '';
  });
  removeMarks(SINGLE_CODE_PATTERN, isLegendCode);
  return { text: text.replace(/\s+/g, ' ').trim(), marks };
}

/** Like `extractMarks`, but omits the diet marks of single foods: "with fries (VG) or slaw (GF)". */
export function extractDescriptionMarks(
  printedText: string,
  isLegendCode: (code: string) => boolean
): Omit<Annotations, 'quantities'> {
  const { text, marks } = extractMarks(printedText, isLegendCode);
  const isInList = (mark: MarkGroup) =>
    printedText
      .split(mark.printedText)
      .slice(1)
      .some(
        (rest) => /^ ?[,&/] ?\p{L}{3}/u.test(rest) || startsWithCue(foldText(rest), 'connector')
      );
  if (!marks.some((mark) => mark.codes.some(isDietMark) && isInList(mark))) return { text, marks };
  return {
    text,
    marks: marks.map((mark) => ({
      ...mark,
      codes: mark.codes.filter((code) => !isDietMark(code)),
    })),
  };
}
