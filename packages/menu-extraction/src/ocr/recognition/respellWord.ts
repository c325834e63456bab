import { isKnownWord } from '@dishvane/food-analysis';

import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import type { RecognizerOutput } from '../inference/recognizerPool';
import { countSteps } from './candidates';
import { decodeGlyph, getStep, type Glyph, hasBase, joinTexts } from './decodeGlyphs';
import { searchSpellings } from './searchSpellings';

const LETTER_RUN = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]+/gu;
const MIN_LETTER_COUNT = 3;

function listLetterRuns(text: string): string[] {
  return text.match(LETTER_RUN) ?? [];
}

/**
 * Replaces an unknown alphabetic `word` with the recognizer's most probable reading of it that is a
 * known word. A known word is kept, so no food becomes another.
 */
export function respellWord(word: Glyph[], output: RecognizerOutput): Glyph[] {
  const text = joinTexts(word);
  const runs = listLetterRuns(text);
  if (
    runs.join('').length < MIN_LETTER_COUNT ||
    /\d\P{L}*\d/u.test(text) ||
    runs.every(isKnownWord)
  )
    return word;
  const keptRuns = runs.filter((run) => run.length >= MIN_LETTER_COUNT && isKnownWord(run));
  const firstStep = Math.max(0, getStep(word[0]!) - 1);
  const lastStep = Math.min(countSteps(output) - 1, getStep(word.at(-1)!) + 1);
  const spelling = searchSpellings(output, firstStep, lastStep).find((option) => {
    const newRuns = listLetterRuns(option.text);
    return (
      !option.text.includes(alphabet.hanBase) &&
      newRuns.length > 0 &&
      newRuns.length <= runs.length &&
      keptRuns.every((run) => newRuns.some((newRun) => newRun === run)) &&
      newRuns.every(isKnownWord)
    );
  });
  return (
    spelling?.steps.map((step, index) => {
      const glyph = decodeGlyph(output, step);
      const base = spelling.text.charAt(index);
      return {
        ...glyph,
        text: glyph.candidates.find((candidate) => hasBase(candidate, base))?.text ?? base,
      };
    }) ?? word
  );
}
