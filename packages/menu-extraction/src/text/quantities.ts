const NUMBER = String.raw`(?:\d{1,4}(?:[.,]\d{1,3})?|[½¼¾⅓])`;
const SPACED_UNITS = [
  'k?gs?|grs?|gms?|gram(?:s|m|mi|os|as)?|oz|lbs?|[mcd]l|m[/I]|cc|l|ltr?s?|lit(?:er|re|ro)s?|cm|inch(?:es)?',
  'k?ca[lI]s?|calories|kj|pcs?|pces?|pi[eè]ces?|pz|pzas?|pezzi|piezas|uds?|unidades|stk|st[üu]cks?|stuks|adet',
  '% ?(?:vol|abv|alc)|к?г|гр|мл|л|шт|ккал|γρ|τεμ',
].join('|');
const UNSPACED_UNITS = '["”″]|人前|人份|[個个本貫枚粒顆颗只隻串克斤]|인분|[개인]|마리|กรัม|ชิ้น';
/** OCR confuses the "l" of "0,33 l" with similar glyphs. */
const MISREAD_LITRES = String.raw`(?<![\d.,])0[.,]\d\d? [1I|](?= |$)`;

/** A weight, volume, size, count or calorie figure, such as "300 g", "6 x 20 gr" or "250/50 г". */
export const QUANTITY_PATTERN = new RegExp(
  String.raw`${MISREAD_LITRES}|/[本個个份串]$|(?<![\d$€£¥]|\d[.,])${NUMBER}(?:\s?[x×]\s?${NUMBER}|[/-]${NUMBER}){0,3}\s?(?:(?:${SPACED_UNITS})(?![\p{L}'’])\.?|(?:${UNSPACED_UNITS})(?![盛セ]))`,
  'giu'
);
