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
const DIET_CODE = `${DIET_ABBREVIATIONS}|${DIET_ABBREVIATIONS.toLowerCase().replace('ve|', '')}`;
const TRAILING_PATTERNS = [
  String.raw`(?<=^| )(?:${DIET_CODE})(?:[,./| ]{1,3}(?:${DIET_CODE})){0,5}`,
  String.raw`(?<=^| |\p{Ll}(?=[A-Z\d]))(?:${SHORT_CODE})(?:(?:, ?|(?<=[A-Z])[/|](?=[A-Z]))(?:${SHORT_CODE})){1,15}`,
  String.raw`(?<=^|\p{Ll} ?)A(?:[,. ] ?[B-R]){1,8}`,
].map((source) => new RegExp(`${source}$`, 'u'));
/** Ascending letters such as "ACG". DOP and AOP are designations of origin. */
const UNSEPARATED_CODES_PATTERN =
  /(?<=\p{Ll} ?)(?![AD]OP$)(?=[A-R]{2})A?B?C?D?E?F?G?H?L?M?N?O?P?R?$/u;
const SINGLE_CODE_PATTERN = /(?<=^| )(?:[A-Z]{1,2}|[a-z]|\d{1,2})$|[*†‡]{1,3}/g;
/** "2 x", "x 2" and litres without a unit. */
const UNITLESS_QUANTITY_PATTERN = /^\d{1,2} ?[x×] |(?<= )(?:[x×] ?\d{1,2}|0[.,]\d{1,2})$/g;

export function isDietMark(code: string): boolean {
  return DIET_MARK_PATTERN.test(code);
}

function splitCodes(printedText: string): string[] {
  return printedText.normalize('NFKC').match(/[a-z]+[- ]free|[a-z\d]+|^[*†‡]+$/gi) ?? [];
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
  const removeMarks = (match: string) => {
    marks.push({ printedText: match, codes: splitCodes(match) });
    return ' ';
  };
  // OCR splits small capitals, and "G F" must not read as the codes G and F.
  let text = printedText
    .replace(/(?<!\b[A-E] )\b([GD]) F\b(?!,? ?[A-Z]\b(?! F))/g, '$1F')
    .replace(BRACKETED_PATTERN, removeMarks)
    .replace(SUPERSCRIPT_PATTERN, removeMarks)
    .trim();
  for (const pattern of TRAILING_PATTERNS) {
    // "0,33" and "4,50" are decimal numbers.
    text = text
      .replace(pattern, (match) =>
        /^0,|^\d+,(?:[02-9]\d|0)$/.test(match) ? match : removeMarks(match)
      )
      .trim();
  }
  text = text.replace(UNSEPARATED_CODES_PATTERN, (letters) => {
    if (!/^A[CG]/.test(letters) && ![...letters].every(isLegendCode)) return letters;
    marks.push({ printedText: letters, codes: [...letters] });
    return '';
  });
  text = text.replace(SINGLE_CODE_PATTERN, (code) =>
    isLegendCode(code) ? removeMarks(code) : code
  );
  return { text: text.replace(/\s+/g, ' ').trim(), marks };
}
