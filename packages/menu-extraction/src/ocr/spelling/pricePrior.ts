import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import { calculateMean } from '../../collections';
import { QUANTITY_PATTERN } from '../../text/quantities';
import { type Glyph, joinTexts } from '../recognition/decodeGlyphs';
import type { Prior } from './searchSpellings';

const PRICE_PATTERN = /^\p{Sc}?\d+(?:[.,]\d+)*(?:[\p{Sc}円元원đkK]|[.,][=-])?$/u;
/** Words, other scripts, item numbers, marks after a price, and lists of codes. */
const OTHER_NUMBER_PATTERN = /\p{L}{3}|[^\P{L}\p{sc=Latin}円元원]|[#%():V]|^\d\d?,\d$|,.*,/u;
const MIN_REFERENCE_PROBABILITY = 0.75;
const MIN_REFERENCE_COUNT = 3;
/** The weights of a price in a notation that the page lacks, and of text that is no price. */
const UNSEEN_WEIGHTS = { notation: 0.06, ending: 0.06, roundEnding: 0.3, other: 0.012 };

const getNotation = (text: string): string =>
  text.replace(/[1-9]|(?<=[\d.,])0/g, '9').replace(/[円元원]/, '円');
/** Base classes do not tell a currency from other Han characters and Hangul syllables. */
const CURRENCY_BASE_PATTERN = new RegExp(`[${alphabet.hanBase}\\u110b]$`);
/** Returns the last two digits of a number that has more. */
const getEnding = (text: string): string | undefined => /\d[.,]?(\d\d)\D*$/.exec(text)?.[1];

export function isPrice(text: string): boolean {
  return PRICE_PATTERN.test(text);
}

export function isNumberLike(text: string): boolean {
  return (
    /[\d\p{Sc}]/u.test(text) &&
    !OTHER_NUMBER_PATTERN.test(text) &&
    text.search(QUANTITY_PATTERN) < 0
  );
}

/** Returns a prior for the notations and endings of the prices among a page's `words`, if any. */
export function createPricePrior(words: readonly Glyph[][]): Prior | undefined {
  const references = words
    .filter((word) => word.every(({ probability }) => probability >= MIN_REFERENCE_PROBABILITY))
    .map(joinTexts)
    .filter(isPrice)
    .map((text) => ({ notation: getNotation(text), ending: getEnding(text) }));
  if (references.length < MIN_REFERENCE_COUNT) return undefined;
  const getWeight = (text: string): number => {
    if (!PRICE_PATTERN.test(text)) return UNSEEN_WEIGHTS.other;
    const [notation, ending] = [getNotation(text), getEnding(text)];
    const endingWeight =
      calculateMean(references, (reference) => reference.ending === ending) +
      (/[059]$/.test(ending ?? '0') ? UNSEEN_WEIGHTS.roundEnding : UNSEEN_WEIGHTS.ending);
    const notationShare = calculateMean(references, (reference) => reference.notation === notation);
    return Math.max(
      UNSEEN_WEIGHTS.other,
      endingWeight * (Math.sqrt(notationShare) + UNSEEN_WEIGHTS.notation)
    );
  };
  const createPrior = (text: string, score: number): Prior => ({
    score,
    append: (base) =>
      createPrior(
        text + base,
        base
          ? 0
          : Math.log(
              getWeight(text.replace(/^[(+-]|[ ).,-]+$/g, '').replace(CURRENCY_BASE_PATTERN, '円'))
            )
      ),
  });
  return createPrior('', 0);
}
