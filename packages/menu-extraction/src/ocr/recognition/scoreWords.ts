import type { RecognizerOutput } from '../inference/recognizerPool';
import type { Span } from '../style/inkMask';
import { type Candidate, countSteps, listBaseRows, listCandidates } from './candidates';
import { joinTexts } from './decodeGlyphs';
import { findGreedyPeaks } from './findPeaks';

/** The assumed probability of a class that is not among a step's candidates. */
const UNLISTED_PROBABILITY = 0.0002;
/** The Latin model is overconfident about case, for which it sees too few neighboring letters. */
const CASE_EXPONENT = 4;
const MIN_SPACE_PROBABILITY = 0.9;
/** The probability of one space is spread over this many steps on each side of its peak. */
const SPACE_RADIUS = 1;

/** A span of steps. */
export interface ScoredWord extends Span {
  /** The greedy reading, without marks. */
  text: string;
  /** The probability of that reading with its most probable marks. */
  probability: number;
  /** The probability that it has no accents. */
  unmarkedProbability: number;
  /** The probability of its marks and letter case alone, which no vocabulary confirms. */
  formProbability: number;
}

export function getProbability(row: readonly Candidate[], text: string): number {
  for (const candidate of row) if (candidate.text === text) return candidate.probability;
  return UNLISTED_PROBABILITY;
}

/**
 * Sums the CTC paths through `rows` that spell `text`, with or without surrounding spaces. A path
 * without a blank between two equal glyphs has the weight `mergedPairWeight`.
 */
export function calculateTextProbability(
  rows: readonly Candidate[][],
  text: string,
  mergedPairWeight = 0
): number {
  // Element i sums the paths that have emitted i glyphs.
  const endingInBlank = new Array<number>(text.length + 1).fill(0);
  const endingInGlyph = [...endingInBlank];
  endingInBlank[0] = 1;
  for (const row of rows) {
    if (row.length === 0) continue;
    const blank = getProbability(row, '');
    const space = getProbability(row, ' ');
    for (let count = text.length; count > 0; count--) {
      const glyph = text.charAt(count - 1);
      const pairWeight = glyph === text.charAt(count - 2) ? mergedPairWeight : 1;
      const entering = endingInBlank[count - 1]! + pairWeight * endingInGlyph[count - 1]!;
      const leaving = endingInBlank[count]! + endingInGlyph[count]!;
      endingInBlank[count] = leaving * (count === text.length ? blank + space : blank);
      endingInGlyph[count] = (endingInGlyph[count]! + entering) * getProbability(row, glyph);
    }
    endingInBlank[0] *= blank + space;
  }
  return endingInBlank.at(-1)! + endingInGlyph.at(-1)!;
}

function findCertainSpaces(rows: readonly Candidate[][]): number[] {
  const spaceSteps = findGreedyPeaks(rows).flatMap(({ text, row }) => (text === ' ' ? [row] : []));
  return spaceSteps.filter((step) => {
    const absenceProbability = rows
      .slice(Math.max(0, step - SPACE_RADIUS), step + SPACE_RADIUS + 1)
      .reduce((product, row) => product * (1 - getProbability(row, ' ')), 1);
    return 1 - absenceProbability >= MIN_SPACE_PROBABILITY;
  });
}

/** Reads the steps `span` as one word, with a probability that covers omitted glyphs too. */
export function scoreWord(output: RecognizerOutput, { start, end }: Span): ScoredWord {
  const rows = listBaseRows(output, start, end);
  const peaks = findGreedyPeaks(rows);
  const text = joinTexts(peaks).trim();
  let markProbability = 1;
  let unmarkedProbability = 1;
  let caseProbability = 1;
  for (const { row, text: base } of peaks) {
    for (const factor of ['innerMark', 'outerMark'] as const) {
      const mark = listCandidates(output, factor, start + row)[0]!;
      markProbability *= mark.probability;
      unmarkedProbability *= mark.text ? 0 : mark.probability;
    }
    for (const other of rows[row]!.slice(1))
      if (other.text.toUpperCase() === base.toUpperCase()) caseProbability *= 1 - other.probability;
  }
  const probability = markProbability * calculateTextProbability(rows, text);
  return {
    start,
    end,
    text,
    probability,
    unmarkedProbability,
    formProbability: markProbability * caseProbability ** CASE_EXPONENT,
  };
}

/** Splits a line at its certain spaces. */
export function scoreWords(output: RecognizerOutput): ScoredWord[] {
  const spaceSteps = findCertainSpaces(listBaseRows(output));
  return [...spaceSteps, countSteps(output)].map((end, index) =>
    scoreWord(output, { start: index === 0 ? 0 : spaceSteps[index - 1]! + 1, end })
  );
}
