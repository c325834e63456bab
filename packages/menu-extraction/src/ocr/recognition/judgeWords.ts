import { isKnownWord } from '@dishvane/food-analysis';

import type { RecognizerOutput } from '../inference/recognizerPool';
import type { Span } from '../style/inkMask';
import { countSteps, listBaseRows, listCandidates } from './candidates';
import { confirmSteps, copySteps } from './editOutput';
import { calculateTextProbability, type ScoredWord, scoreWord } from './scoreWords';

/** From these probabilities, the multilingual model rarely improves a word of the Latin model. */
const MIN_ACCEPTED_PROBABILITIES = { knownWord: 0.5, unknownWord: 0.9, other: 0.8 };
const MIN_FORM_PROBABILITY = 0.9;
/** A word on which both models agree with this product of probabilities needs no third reading. */
const MIN_AGREEMENT_SCORE = 0.3;
/** The Latin model reads every glyph of another script as the Han base class. */
export const OTHER_SCRIPT = /[^\P{L}\p{sc=Latin}]/u;
const LONG_WORD = /^\p{P}?(\p{L}{4,})\p{P}*$/u;

/** Returns true if a word of the Latin model needs no second reading. */
export function isAccepted({ text, probability, formProbability }: ScoredWord): boolean {
  const { knownWord, unknownWord, other } = MIN_ACCEPTED_PROBABILITIES;
  if (probability < knownWord || formProbability < MIN_FORM_PROBABILITY) return false;
  if (OTHER_SCRIPT.test(text) || /\p{Ll}\p{Lu}/u.test(text)) return false;
  if (probability >= unknownWord) return true;
  const letters = LONG_WORD.exec(text)?.[1];
  return letters ? isKnownWord(letters) : probability >= other;
}

/** Returns false if `output` has a glyph directly before or after `span`. */
export function isDelimited(output: RecognizerOutput, { start, end }: Span): boolean {
  return [start - 1, end].every(
    (step) =>
      step < 0 ||
      step >= countSteps(output) ||
      !listCandidates(output, 'base', step)[0]!.text.trim()
  );
}

/** Restores the `word` of `draft` in `output` if the product of both probabilities favors it. */
export function reconcileWord(
  word: ScoredWord,
  draft: RecognizerOutput,
  output: RecognizerOutput
): void {
  if (!isDelimited(output, word)) return;
  const revised = scoreWord(output, word);
  if (OTHER_SCRIPT.test(word.text + revised.text)) return;
  const listRows = (source: RecognizerOutput) => listBaseRows(source, word.start, word.end);
  // The multilingual model often omits the blank in a double letter or digit.
  const draftScore = word.probability * calculateTextProbability(listRows(output), word.text, 1);
  const revisedScore =
    revised.probability * calculateTextProbability(listRows(draft), revised.text);
  if (revised.text === word.text) {
    if (word.formProbability >= MIN_FORM_PROBABILITY) copySteps(draft, output, word, 0);
    if (draftScore >= MIN_AGREEMENT_SCORE) confirmSteps(output, word);
  } else if (draftScore > revisedScore) copySteps(draft, output, word, 0);
}
