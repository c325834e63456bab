import { calculateMean } from '../../collections';
import { isKnownText } from '../../text/knownText';
import type { RecognizerOutput } from '../inference/recognizerPool';
import { SAME_SHAPE_LETTER } from '../spelling/resolveLookalikes';
import { searchSpellings, type Spelling } from '../spelling/searchSpellings';
import { createWordPrior, isWordLike } from '../spelling/wordPrior';
import type { Span } from '../style/inkMask';
import { countSteps, listBaseRows, listCandidates } from './candidates';
import { confirmSteps, copySteps } from './editOutput';
import { calculateTextProbability, type ScoredWord, scoreWord } from './scoreWords';

/** From this probability, the multilingual model rarely improves a word of the Latin model. */
const MIN_ACCEPTED_PROBABILITY = 0.8;
const MIN_UNMARKED_PROBABILITY = 0.98;
const MIN_CASE_AGREEMENT = 0.65;
const MIN_SETTLED_PROBABILITY = 0.03;
/** The lead of the best spelling's score over any other's. */
const MIN_SETTLED_MARGIN = 1.2;
const MIN_FORM_PROBABILITY = 0.9;
/** A word on which both models agree with this product of probabilities needs no third reading. */
const MIN_AGREEMENT_SCORE = 0.3;
/** The Latin model reads every glyph of another script as the Han base class. */
export const OTHER_SCRIPT = /[^\P{L}\p{sc=Latin}]/u;

/** Returns whether the accents and the letter case of the word at `index` can be trusted. */
function isFormSettled(words: readonly ScoredWord[], index: number): boolean {
  const { text, formProbability, unmarkedProbability } = words[index]!;
  const isCapitalized = (word: string) => /^\P{L}*\p{Lu}/u.test(word);
  const peers = words.slice(1).filter((word) => word.text !== text && /\p{L}{4}/u.test(word.text));
  const agreement = calculateMean(
    peers,
    (word) => isCapitalized(word.text) === isCapitalized(text)
  );
  return (
    formProbability >= MIN_FORM_PROBABILITY ||
    (unmarkedProbability >= MIN_UNMARKED_PROBABILITY &&
      (index === 0 ? !SAME_SHAPE_LETTER.test(text.charAt(0)) : agreement >= MIN_CASE_AGREEMENT))
  );
}

/** Returns the only spelling of `word` that the character model leaves, if it is a known one. */
function findSettledSpelling(
  word: ScoredWord,
  draft: RecognizerOutput,
  previous: ScoredWord | undefined
): Spelling | undefined {
  if (!isWordLike(word.text) || word.probability < MIN_SETTLED_PROBABILITY) return undefined;
  const [best, ...others] = searchSpellings(
    [draft],
    word,
    createWordPrior(`${previous?.text ?? ''} `)
  );
  if (!best || best.probability < MIN_SETTLED_PROBABILITY) return undefined;
  const getKey = (text: string) => text.toLowerCase().replace(/[ .,]/g, '');
  const isBest = (text: string) => getKey(text) === getKey(best.text);
  const isSettled =
    others.every(
      ({ text, score }) =>
        score < best.score - MIN_SETTLED_MARGIN || isBest(text) || !isKnownText(text)
    ) &&
    isWordLike(best.text) &&
    isKnownText(best.text) &&
    (isBest(word.text) || !isKnownText(word.text));
  return isSettled ? best : undefined;
}

/**
 * Judges the `words` of the Latin model's `draft`. An accepted word needs no second reading; its
 * `spelling` replaces the greedy one.
 */
export function judgeWords(words: readonly ScoredWord[], draft: RecognizerOutput) {
  return words.map((word, index): { isAccepted: boolean; spelling?: Spelling } => {
    if (OTHER_SCRIPT.test(word.text) || !isFormSettled(words, index)) return { isAccepted: false };
    if (word.probability >= MIN_ACCEPTED_PROBABILITY) return { isAccepted: true };
    const spelling = findSettledSpelling(word, draft, words[index - 1]);
    return { isAccepted: spelling !== undefined, spelling };
  });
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
