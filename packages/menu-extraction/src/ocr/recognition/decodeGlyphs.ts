import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import { calculateSum } from '../../collections';
import type { Factor, RecognizerOutput } from '../inference/recognizerPool';

export const FRAME_WIDTH_PX = 8;
const STEPS_PER_FRAME = 2;
const MIN_CANDIDATE_PROBABILITY = 0.001;
const MAX_CANDIDATE_COUNT = 8;
/** The head's readings count for at most this share beside PP-OCRv4's own. */
const OVERRULED_SHARE = 0.3;
const MIN_KEPT_PROBABILITY = 0.7;

/** The text of each class. The empty base is the CTC blank. */
const CLASS_TEXTS: Record<Factor, string[]> = {
  base: ['', ...alphabet.bases],
  innerMark: ['', ...alphabet.innerMarks],
  outerMark: ['', ...alphabet.outerMarks],
  han: [...alphabet.hanCharacters],
  pretrained: ['', ...alphabet.bases],
};
const UNKNOWN_TO_PRETRAINED = /[ \p{Sc}ßœŒđĐı]/u;
const THAI_CLUSTER = /^[ก-ฮ][\u0e31-\u0e4d]+$/;

export interface Candidate {
  text: string;
  probability: number;
}

/** One printed character with its marks, or a space. */
export interface Glyph extends Candidate {
  /** Every plausible reading, including `text`, from the most probable. */
  candidates: Candidate[];
  /** The approximate distance of its center from the left edge of the crop, in crop pixels. */
  x: number;
  isRaised: boolean;
}

export function countSteps(output: RecognizerOutput): number {
  return STEPS_PER_FRAME * output.pretrainedClasses.length;
}

export function getStep({ x }: Glyph): number {
  return Math.floor((x * STEPS_PER_FRAME) / FRAME_WIDTH_PX);
}

export function hasBase({ text }: Candidate, base: string | undefined): boolean {
  return text.normalize('NFD')[0] === base;
}

function getColumnCount(output: RecognizerOutput, factor: Factor): number {
  if (factor === 'pretrained') return 1;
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

/** Returns the combinations of `base` and `marks` that form a real character. */
function combineMarks(base: string, marks: readonly Candidate[]): Candidate[] {
  const unmarked = { text: base, probability: Number.EPSILON };
  const candidates = [unmarked];
  for (const mark of marks) {
    const text = mark.text ? (base + mark.text).normalize() : base;
    if (text === base) unmarked.probability += mark.probability;
    else if (text.length === 1 || THAI_CLUSTER.test(text)) candidates.push({ ...mark, text });
  }
  return scaleCandidates(
    candidates,
    1 / calculateSum(candidates, ({ probability }) => probability)
  );
}

function scaleCandidates(candidates: readonly Candidate[], scale: number): Candidate[] {
  return candidates.map(({ text, probability }) => ({ text, probability: probability * scale }));
}

export function decodeGlyph(output: RecognizerOutput, step: number): Glyph {
  const outerMarks = listCandidates(output, 'outerMark', step);
  const marks = listCandidates(output, 'innerMark', step).flatMap((inner) =>
    outerMarks.map((outer) => ({
      text: inner.text + (outer.text === alphabet.raisedMark ? '' : outer.text),
      probability: inner.probability * outer.probability,
    }))
  );
  const expandBase = (base: string): Candidate[] =>
    base === alphabet.hanBase
      ? listCandidates(output, 'han', output.hanFrames.indexOf(Math.floor(step / STEPS_PER_FRAME)))
      : combineMarks(base, marks);
  const candidates = listCandidates(output, 'base', step)
    .flatMap(({ text, probability }) =>
      text ? scaleCandidates(expandBase(text), probability) : []
    )
    .sort((left, right) => right.probability - left.probability)
    .slice(0, MAX_CANDIDATE_COUNT);
  return {
    text: candidates[0]?.text ?? '',
    probability: candidates[0]?.probability ?? 0,
    candidates,
    x: ((step + 0.5) * FRAME_WIDTH_PX) / STEPS_PER_FRAME,
    isRaised: outerMarks[0]?.text === alphabet.raisedMark,
  };
}

/** Decodes by greedy CTC: returns the most probable row of each run of one non-blank class. */
function findPeaks(output: RecognizerOutput, factor: 'base' | 'pretrained'): number[] {
  const classes = output[`${factor}Classes`];
  const probabilities = output[`${factor}Probabilities`];
  const columnCount = getColumnCount(output, factor);
  const peaks: number[] = [];
  for (let index = 0; index < classes.length; index += columnCount) {
    if (classes[index] === 0) continue;
    if (classes[index] !== classes[index - columnCount]) peaks.push(index);
    else if (probabilities[index]! > probabilities[peaks.at(-1)!]!) peaks[peaks.length - 1] = index;
  }
  return peaks.map((index) => index / columnCount);
}

export function decodeGlyphs(output: RecognizerOutput): Glyph[] {
  return findPeaks(output, 'base').map((step) => decodeGlyph(output, step));
}

/**
 * Decodes PP-OCRv4's own prediction, which is the better one for Latin handwriting. It lacks most
 * spaces, accents and currency signs, so those are taken from the head's `glyphs`.
 */
export function decodePretrainedGlyphs(
  output: RecognizerOutput,
  glyphs: readonly Glyph[]
): Glyph[] {
  const keptGlyphs = glyphs.filter(
    ({ text, probability }) =>
      UNKNOWN_TO_PRETRAINED.test(text) && probability >= MIN_KEPT_PROBABILITY
  );
  const pretrainedGlyphs = findPeaks(output, 'pretrained').flatMap((frame) => {
    const x = (frame + 0.5) * FRAME_WIDTH_PX;
    const nearGlyphs = glyphs.filter(
      (glyph) => glyph.text !== ' ' && Math.abs(glyph.x - x) < FRAME_WIDTH_PX
    );
    const [base] = listCandidates(output, 'pretrained', frame);
    const match = nearGlyphs.find((glyph) => hasBase(glyph, base?.text));
    const counterpart = match ?? nearGlyphs[0];
    if (!base || (counterpart && keptGlyphs.includes(counterpart))) return [];
    const candidate = { text: match?.text ?? base.text, probability: base.probability };
    const otherCandidates = scaleCandidates(
      counterpart?.candidates ?? [],
      OVERRULED_SHARE * base.probability
    );
    return [
      {
        ...candidate,
        candidates: [candidate, ...otherCandidates],
        x,
        isRaised: match?.isRaised ?? false,
      },
    ];
  });
  return [...keptGlyphs, ...pretrainedGlyphs].sort((left, right) => left.x - right.x);
}

/** Splits `glyphs` at spaces. */
export function splitWords(glyphs: readonly Glyph[]): Glyph[][] {
  const words: Glyph[][] = [[]];
  for (const glyph of glyphs) {
    if (glyph.text === ' ') words.push([]);
    else words.at(-1)!.push(glyph);
  }
  return words.filter((word) => word.length > 0);
}

export function joinTexts(candidates: readonly Candidate[]): string {
  return candidates.map(({ text }) => text).join('');
}
