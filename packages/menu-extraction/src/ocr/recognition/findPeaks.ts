import { calculateMedian, calculateSum } from '../../collections';
import type { RecognizerOutput } from '../inference/recognizerPool';
import {
  type Candidate,
  CJK_CHARACTER,
  countSteps,
  listBaseRows,
  listCandidates,
  STEPS_PER_FRAME,
} from './candidates';

/** Two glyphs are more than this share of the line's median pitch apart, unless they are narrow. */
const MIN_PITCH_SHARE = 0.5;
const NARROW_BASE = /[iIıιl1tfrj\p{P}]/u;
const MIN_CJK_PITCH_STEPS = 5;
/** The summed probability, over a step and two on each side, that reveals a missed glyph. */
const MIN_MISSED_MASS = 0.2;
const MIN_MISSED_PROBABILITY = 0.07;
/** A CJK glyph is spread over more steps, and a real gap gives it almost no probability. */
const MIN_MISSED_CJK_PROBABILITY = 0.02;
/** The margin at the end of a crop, which lies beyond the text that the detector found. */
const MARGIN_STEP_COUNT = 3;
/** A longer line can be a sentence with a real period. */
const MAX_NAME_GLYPH_COUNT = 28;

interface Peak extends Candidate {
  row: number;
}

/** Decodes by greedy CTC: returns the most probable row of each run of one non-blank class. */
export function findGreedyPeaks(rows: readonly Candidate[][]): Peak[] {
  const peaks: Peak[] = [];
  rows.forEach(([best], row) => {
    if (!best?.text) return;
    const peak = { text: best.text, probability: best.probability, row };
    if (best.text !== rows[row - 1]?.[0]?.text) peaks.push(peak);
    else if (best.probability > peaks.at(-1)!.probability) peaks[peaks.length - 1] = peak;
  });
  return peaks;
}

/** Returns the glyphs of PP-OCRv4's own prediction; each `row` is a frame. */
function findPretrainedPeaks(output: RecognizerOutput): Peak[] {
  return findGreedyPeaks(
    Array.from({ length: output.frameCount }, (_, frame) =>
      listCandidates(output, 'pretrained', frame)
    )
  );
}

/** The head omits leader dots, but can take the few at the end of a crop for one period. */
function endsInLeaderDot(peaks: readonly Peak[], output: RecognizerOutput): boolean {
  const [lastGlyph, dot] = peaks.slice(-2);
  if (!lastGlyph || dot?.text !== '.') return false;
  const isName =
    peaks.length <= MAX_NAME_GLYPH_COUNT &&
    /\p{Lu}/u.test(peaks[0]!.text) &&
    /\p{L}/u.test(lastGlyph.text);
  if (isName && dot.row >= countSteps(output) - MARGIN_STEP_COUNT) return true;
  const lastGlyphFrame = lastGlyph.row / STEPS_PER_FRAME;
  return (
    findPretrainedPeaks(output).filter(({ text, row }) => text === '.' && row > lastGlyphFrame)
      .length > 1
  );
}

function removeRepeatedPeaks(peaks: readonly Peak[], pitch: number): Peak[] {
  const keptPeaks: Peak[] = [];
  for (const peak of peaks) {
    const previous = keptPeaks.at(-1);
    const glyphPitch = Math.max(pitch, CJK_CHARACTER.test(peak.text) ? MIN_CJK_PITCH_STEPS : 0);
    const isRepeated =
      previous?.text === peak.text &&
      peak.row - previous.row <= MIN_PITCH_SHARE * glyphPitch &&
      !NARROW_BASE.test(peak.text);
    if (!isRepeated) keptPeaks.push(peak);
    else if (peak.probability > previous.probability) keptPeaks[keptPeaks.length - 1] = peak;
  }
  return keptPeaks;
}

/** Returns the runner-up of each blank row where that class has enough mass nearby. */
function listWeakPeaks(rows: readonly Candidate[][]): Peak[] {
  return rows.flatMap(([best, second], row) => {
    if (best?.text || !second) return [];
    if (CJK_CHARACTER.test(second.text) && second.probability >= MIN_MISSED_CJK_PROBABILITY)
      return [{ ...second, row }];
    if (second.probability < MIN_MISSED_PROBABILITY) return [];
    const nearCandidates = rows.slice(Math.max(0, row - 2), row + 3).flat();
    const mass = calculateSum(
      nearCandidates,
      ({ text, probability }) => text === second.text && probability
    );
    return mass >= MIN_MISSED_MASS ? [{ ...second, row }] : [];
  });
}

function addMissedPeaks(peaks: Peak[], rows: readonly Candidate[][], pitch: number): Peak[] {
  for (const peak of listWeakPeaks(rows).sort(
    (first, second) => second.probability - first.probability
  )) {
    const index = peaks.findLastIndex(({ row }) => row < peak.row) + 1;
    const neighbors = [peaks[index - 1], peaks[index]];
    const isDecimalPoint =
      /[.,]/.test(peak.text) && neighbors.every((other) => /\d/.test(other?.text ?? ''));
    const isCjk = CJK_CHARACTER.test(peak.text);
    const clearance = Math.max(isCjk ? MIN_CJK_PITCH_STEPS - 1 : 2, MIN_PITCH_SHARE * pitch);
    const hasRoom = neighbors.every((other) =>
      other
        ? Math.abs(other.row - peak.row) > clearance
        : isCjk && peak.probability >= MIN_MISSED_MASS
    );
    if (isDecimalPoint || (hasRoom && /[\p{L}\d]/u.test(peak.text))) peaks.splice(index, 0, peak);
  }
  return peaks;
}

/**
 * Returns the step of each glyph. When the head is unsure of a glyph's position, greedy decoding
 * emits it twice or not at all; the line's pitch reveals both errors.
 */
export function findBasePeaks(output: RecognizerOutput): number[] {
  const rows = listBaseRows(output);
  const peaks = findGreedyPeaks(rows);
  if (endsInLeaderDot(peaks, output)) peaks.pop();
  const pitch = calculateMedian(peaks.slice(1).map(({ row }, index) => row - peaks[index]!.row));
  return addMissedPeaks(removeRepeatedPeaks(peaks, pitch), rows, pitch).map(({ row }) => row);
}
