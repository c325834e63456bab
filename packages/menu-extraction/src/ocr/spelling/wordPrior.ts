import { memoizeByKey } from '../../collections';
import { convertToModelText, createState, extendState, type ModelState } from './characterModel';
import type { Prior } from './searchSpellings';

const MODEL_WEIGHT = 0.7;
/** Offsets the cost of a typical letter, so that the model does not favor omissions. */
const LETTER_REWARD = 1.4;
const IRREGULARITY_PENALTY = 1.5;
export const MIXED_CASE_PATTERN = /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}/u;
/** A final character that is a digit or a symbol, or that changes the letter case inside a word. */
const IRREGULAR_PATTERN = new RegExp(
  String.raw`(?:[^\p{L} ,.:'()&/+*!"-]|${MIXED_CASE_PATTERN.source})$`,
  'u'
);

/** Returns the factor by which the rest of the page makes the character `text` less probable. */
export type CharacterWeigher = (text: string) => number;

const getModelText = memoizeByKey((base: string) => convertToModelText(base || ' '));

/** Returns the prior of the words that follow `precedingText` on its line. */
export function createWordPrior(
  precedingText: string,
  getWeight: CharacterWeigher = () => 1
): Prior {
  const createPrior = (state: ModelState, tail: string, score: number): Prior => ({
    score,
    append: (text) => {
      const next = extendState(state, getModelText(text));
      const change =
        LETTER_REWARD * (next.text.length - state.text.length) -
        MODEL_WEIGHT * (next.cost - state.cost) -
        (text && IRREGULAR_PATTERN.test(tail + text) ? IRREGULARITY_PENALTY : 0);
      return createPrior(next, tail.slice(-1) + text, score + change + Math.log(getWeight(text)));
    },
  });
  return createPrior(createState(precedingText), '', 0);
}

/** Allergen codes and diet marks, as in "A,C,G", "ACG" and "GF", follow no language. */
const CODE_PATTERN = /\p{L},\p{L}(?!\p{L})|^\P{L}*A?B?C?D?E?F?G?H?L?M?N?O?P?R?\P{L}*$/u;

export function isWordLike(text: string): boolean {
  return /\p{L}{3}|\p{Ll}{2}/u.test(text) && !/\d\P{L}*\d/u.test(text) && !CODE_PATTERN.test(text);
}
