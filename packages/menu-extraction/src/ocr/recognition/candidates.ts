import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import type { Factor, RecognizerOutput } from '../inference/recognizerPool';

export const STEPS_PER_FRAME = 2;
export const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const MIN_CANDIDATE_PROBABILITY = 0.001;

/** The text of each class. The empty base is the CTC blank. */
export const CLASS_TEXTS: Record<Factor, string[]> = {
  base: ['', ...alphabet.bases],
  innerMark: ['', ...alphabet.innerMarks],
  outerMark: ['', ...alphabet.outerMarks],
  han: [...alphabet.hanCharacters],
  pretrained: ['', ...alphabet.bases],
};

export interface Candidate {
  text: string;
  probability: number;
}

export function countSteps(output: RecognizerOutput): number {
  return STEPS_PER_FRAME * output.frameCount;
}

export function getColumnCount(output: RecognizerOutput, factor: Factor): number {
  if (factor === 'pretrained') return output.pretrainedClasses.length / output.frameCount;
  const rowCount = factor === 'han' ? output.hanFrames.length : countSteps(output);
  return output[`${factor}Classes`].length / rowCount;
}

export function listCandidates(output: RecognizerOutput, factor: Factor, row: number): Candidate[] {
  const classes = output[`${factor}Classes`];
  const probabilities = output[`${factor}Probabilities`];
  const columnCount = getColumnCount(output, factor);
  const candidates: Candidate[] = [];
  for (let index = Math.max(0, row * columnCount); index < (row + 1) * columnCount; index++) {
    if (probabilities[index]! < MIN_CANDIDATE_PROBABILITY) break;
    candidates.push({
      text: CLASS_TEXTS[factor][classes[index]!]!,
      probability: probabilities[index]!,
    });
  }
  return candidates;
}

/** Returns the base candidates of each step from `start` up to `end`. */
export function listBaseRows(
  output: RecognizerOutput,
  start = 0,
  end = countSteps(output)
): Candidate[][] {
  const rows: Candidate[][] = [];
  for (let step = start; step < end; step++) rows.push(listCandidates(output, 'base', step));
  return rows;
}
