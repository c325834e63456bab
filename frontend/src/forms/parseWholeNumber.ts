/** Digits, optionally in groups of three, then an optional zero fraction and an optional unit. */
const WHOLE_NUMBER_PATTERN =
  /^(\d+|[1-9]\d{0,2}(?:[,.'’\u066c\s]\d{3})+)(?:[.,]0{0,2})?\s*(?:k?cals?|calories|g|grams)?$/i;

/**
 * Parses a number as people type it: "1800", "1,800", "1.800", "1 800" or "1800 kcal".
 * Returns null for blank `text`, and NaN for anything that is not a whole number.
 */
export function parseWholeNumber(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    // Arabic and Persian keypads type these digits. The low four bits hold the value.
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
  if (normalizedText === '') return null;
  const digits = WHOLE_NUMBER_PATTERN.exec(normalizedText)?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/\D/g, ''));
}
