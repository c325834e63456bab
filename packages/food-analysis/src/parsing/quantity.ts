import type { MenuItem } from '@dishvane/core';

import type { Phrase } from './phrases';
import { MAX_FIELD_LENGTH } from './words';

export interface Quantity {
  kcal?: number;
  /** A volume counts as 1 g per ml. */
  weightG?: number;
  isVolume: boolean;
  /** True when the description gives `weightG` for a protein, not for the whole dish. */
  isProteinWeight?: boolean;
  pieceCount?: number;
  /** The diameter of a pizza, or the length of a sandwich. */
  diameterCm?: number;
}

const NUMBER = String.raw`(?<![\d.,/])(\d{1,2}/\d|\d{1,4}(?:[.,]\d{1,3})?)[ -]?`;
const WORD_END = '(?![a-zà-ÿа-я])';
const PIECE_UNITS =
  'pieces?|pcs?|pces?|ct|count|x|uds?|unidades|piezas|pzas?|pièces?|stück|stk|st|pezzi|pz|peças|' +
  'stuks|adet|cái|cuốn|miếng|шт|τεμ|ชิ้น|个|個|只|隻|件|粒|本|貫|枚|ヶ|ピース|개|조각';

function createPattern(units: string): RegExp {
  return new RegExp(`${NUMBER}(?:${units})${WORD_END}`, 'iu');
}

const KCAL_PATTERN = createPattern(
  'k?cals?|calories|calorías|kalorien|ккал|大卡|千卡|キロカロリー|칼로리'
);
const PER_WEIGHT_PATTERN = /(?:per|\/|pro|por|pour|на) ?100 ?[gг]|a day|per day|daily/i;
const WEIGHT_UNITS = [
  {
    pattern: createPattern('g|gr|grs|gm|grams?|gramm|gramos|grammi|г|гр|γρ|克|グラム|กรัม'),
    factor: 1,
  },
  { pattern: createPattern('kg|кг'), factor: 1000 },
  { pattern: createPattern('oz|ounces?'), factor: 28.35 },
  { pattern: createPattern('lbs?|pounds?'), factor: 453.6 },
];
const VOLUME_UNITS = [
  { pattern: createPattern('ml|cc|мл|毫升'), factor: 1 },
  { pattern: createPattern('cl'), factor: 10 },
  { pattern: createPattern('dl'), factor: 100 },
  { pattern: createPattern('l|lt|ltr|litres?|liters?|litros?|л'), factor: 1000 },
  { pattern: createPattern(String.raw`fl\.? ?oz`), factor: 29.6 },
];
const DIAMETER_UNITS = [
  { pattern: createPattern('cm|см'), factor: 1 },
  { pattern: createPattern(`inch|inches|"|”|''|′′|寸`), factor: 2.54 },
];
const COUNT_PATTERNS = [
  createPattern(PIECE_UNITS),
  /(?<![a-z])[x×] ?(\d{1,2})(?![\d.,]| ?(?:oz|g)\b)/i,
  /^(\d{1,2}) (?!(?:oz|g|lb|in|inch|cm|hours?|hr|days?|years?|spices?|beans?|veg)\b)\p{L}/iu,
  /\((\d{1,2})\)/,
];
const KCAL_LIMITS = { min: 1, max: 6000 };
const WEIGHT_LIMITS_G = { min: 15, max: 2500 };
const DIAMETER_LIMITS_CM = { min: 10, max: 60 };
const COUNT_LIMITS = { min: 1, max: 50 };

/** A separator before three digits marks thousands, unless the integer part is 0. */
function parseNumber(text: string): number {
  const [numerator, denominator] = text.split('/');
  if (denominator) return Number(numerator) / Number(denominator);
  return Number(text.replace(/^([1-9]\d*)[.,](\d{3})$/, '$1$2').replace(',', '.'));
}

function findAmount(
  text: string,
  units: readonly { pattern: RegExp; factor?: number }[],
  limits: { min: number; max: number }
): number | undefined {
  return units
    .map(({ pattern, factor = 1 }) => parseNumber(pattern.exec(text)?.[1] ?? '0') * factor)
    .find((amount) => amount >= limits.min && amount <= limits.max);
}

function normalizeText(text: string): string {
  return text.slice(0, MAX_FIELD_LENGTH).normalize('NFKC').replaceAll('⁄', '/');
}

/** Returns `description` with its offered phrases blanked: their amounts are not the dish's. */
function removeOffers(description: string, phrases: readonly Phrase[]): string {
  return phrases
    .filter(({ field, status }) => field === 'description' && status === 'offered')
    .reduce(
      (text, { start, end }) => text.slice(0, start).padEnd(end) + text.slice(end),
      description
    );
}

/** Returns whether `phrase` describes a protein of `weightG` grams: "grilled 12 oz ribeye". */
function isWeighedProtein(phrase: Phrase, weightG: number): boolean {
  const { field, fieldText, start, end, words } = phrase;
  const numberIndex = words.findIndex(({ kind }) => kind === 'number');
  // A weight after the last food of a list is that of the whole dish.
  return (
    field === 'description' &&
    words.slice(numberIndex + 1).some(({ food }) => food?.role === 'protein') &&
    findAmount(normalizeText(fieldText.slice(start, end)), WEIGHT_UNITS, WEIGHT_LIMITS_G) ===
      weightG
  );
}

/** Reads the printed calories, weight, volume, count and diameter of `item`. */
export function parseQuantity(
  { name, quantityText, description }: MenuItem,
  phrases: readonly Phrase[]
): Quantity {
  const title = normalizeText(`${quantityText ?? ''} ${name}`).trim();
  const text = `${title} ; ${normalizeText(description ?? '')}`;
  if (!/\d/.test(text)) return { isVolume: false };

  const servedText = `${title} ; ${normalizeText(removeOffers(description ?? '', phrases))}`;
  // The name can end in the number, and the description start with its unit.
  const kcalText = PER_WEIGHT_PATTERN.test(text) ? '' : servedText.replace(' ; ', ' ');
  const weightG = findAmount(servedText, WEIGHT_UNITS, WEIGHT_LIMITS_G);
  const volumeMl = findAmount(title, VOLUME_UNITS, WEIGHT_LIMITS_G);
  const countUnits = COUNT_PATTERNS.map((pattern) => ({ pattern }));
  return {
    kcal: findAmount(kcalText, [{ pattern: KCAL_PATTERN }], KCAL_LIMITS),
    weightG: kcalText ? (weightG ?? volumeMl) : undefined,
    isVolume: weightG === undefined && volumeMl !== undefined,
    isProteinWeight:
      weightG !== undefined && phrases.some((phrase) => isWeighedProtein(phrase, weightG)),
    pieceCount:
      findAmount(title, countUnits, COUNT_LIMITS) ??
      findAmount(servedText, countUnits.slice(0, 1), COUNT_LIMITS),
    diameterCm: findAmount(servedText, DIAMETER_UNITS, DIAMETER_LIMITS_CM),
  };
}
