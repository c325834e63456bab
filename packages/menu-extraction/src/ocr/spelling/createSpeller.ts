import { isKnownText } from '../../text/knownText';
import { countSteps } from '../recognition/candidates';
import { getStep, type Glyph, joinTexts, splitWords } from '../recognition/decodeGlyphs';
import type { Reading } from '../recognition/readRegion';
import { createScriptResolver } from '../recognition/resolveScripts';
import type { Span } from '../style/inkMask';
import { chooseAccents, chooseGlyphs } from './chooseGlyphs';
import { createPricePrior, isNumberLike, isPrice } from './pricePrior';
import { lowerConnectors, resolveLookalikes, unifyLetterCase } from './resolveLookalikes';
import { respellPrice, respellWord } from './respellWord';

/** How many steps before and after a word may hold a glyph that greedy decoding omitted. */
const MARGIN_STEP_COUNT = 3;
/** Handwriting has gaps inside words, so unknown neighbours of up to this length may be one. */
const MAX_FRAGMENT_LENGTH = 10;
const MIN_CERTAIN_SPACE_PROBABILITY = 0.97;

/** Joins the `words` of `glyphs` that only a doubtful space separates. The space stays a glyph. */
function joinDoubtfulWords(
  words: readonly Glyph[][],
  { glyphs, pretrainedOutput }: Reading
): Glyph[][] {
  const isFragment = (word: Glyph[]) => word.length < 3 || !isKnownText(joinTexts(word));
  const phrases: Glyph[][] = [];
  for (const word of words) {
    const previous = phrases.at(-1);
    const space =
      previous &&
      glyphs.find(({ text, x }) => text === ' ' && x >= previous.at(-1)!.x && x <= word[0]!.x);
    if (
      space &&
      (space.probability < MIN_CERTAIN_SPACE_PROBABILITY ||
        (pretrainedOutput &&
          previous.length + word.length <= MAX_FRAGMENT_LENGTH &&
          [previous, word].every(isFragment))) &&
      /^[^\d]*\p{L} \p{L}[^\d]*$/u.test(joinTexts([...previous, space, ...word]))
    )
      previous.push(space, ...word);
    else phrases.push([...word]);
  }
  return phrases;
}

function getSpan(phrases: readonly Glyph[][], index: number, stepCount: number): Span {
  const [previous, next] = [phrases[index - 1]?.at(-1), phrases[index + 1]?.[0]];
  const [start, end] = [getStep(phrases[index]![0]!), getStep(phrases[index]!.at(-1)!) + 1];
  const getMargin = (gap: number) => Math.min(MARGIN_STEP_COUNT, Math.max(0, Math.floor(gap)));
  return {
    start: start - getMargin(previous ? (start - getStep(previous) - 1) / 2 : start),
    end: end + getMargin(next ? (getStep(next) - end) / 2 : stepCount - end),
  };
}

/** Returns a function that settles the words of one of a page's `readings` by their context. */
export function createSpeller(readings: readonly Reading[]): (reading: Reading) => Glyph[][] {
  const { removeIcons, resolveScripts, getWeigher } = createScriptResolver(readings);
  const pricePrior = createPricePrior(readings.flatMap(({ glyphs }) => splitWords(glyphs)));
  return (reading) => {
    const words = splitWords(removeIcons(reading.glyphs)).map((word) =>
      resolveLookalikes(resolveScripts(word))
    );
    const phrases = joinDoubtfulWords(chooseGlyphs(words), reading);
    let precedingText = '';
    const respelledWords = phrases.flatMap((phrase, index) => {
      const text = joinTexts(phrase);
      const span = getSpan(phrases, index, countSteps(reading.output));
      const price = isNumberLike(text)
        ? respellPrice(phrase, span, reading.sources, pricePrior)
        : phrase;
      const glyphs = isPrice(joinTexts(price))
        ? price
        : respellWord(phrase, span, reading, precedingText, getWeigher(text));
      precedingText += `${joinTexts(glyphs)} `;
      return splitWords(glyphs).map(unifyLetterCase);
    });
    return lowerConnectors(chooseAccents(respelledWords));
  };
}
