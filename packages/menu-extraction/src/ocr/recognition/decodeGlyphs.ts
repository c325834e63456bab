import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import type { RecognizerOutput } from '../inference/recognizerPool';

export const FRAME_WIDTH_PX = 8;
const STEPS_PER_FRAME = 2;
const MIN_CANDIDATE_PROBABILITY = 0.001;
const MAX_CANDIDATE_COUNT = 8;
const BLANK_CLASS = 0;

const BASES = ['', ...alphabet.bases];
const INNER_MARKS = ['', ...alphabet.innerMarks];
const OUTER_MARKS = ['', ...alphabet.outerMarks];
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

function listCandidates(matrix: Float32Array, step: number, classes: string[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (let index = 0; index < classes.length; index++) {
    const probability = matrix[step * classes.length + index]!;
    if (probability >= MIN_CANDIDATE_PROBABILITY)
      candidates.push({ text: classes[index]!, probability });
  }
  return candidates;
}

function listHanCandidates(output: RecognizerOutput, step: number): Candidate[] {
  const row = output.hanFrames.indexOf(Math.floor(step / STEPS_PER_FRAME));
  const columnCount = row < 0 ? 0 : output.hanClasses.length / output.hanFrames.length;
  return Array.from({ length: columnCount }, (_, column) => ({
    text: alphabet.hanCharacters.charAt(output.hanClasses[row * columnCount + column]!),
    probability: output.hanProbabilities[row * columnCount + column]!,
  }));
}

/** Returns the combinations of `base` and the marks at `step` that form a real character. */
function listMarkedCandidates(output: RecognizerOutput, step: number, base: string): Candidate[] {
  const probabilities = new Map([[base, Number.EPSILON]]);
  let sum = Number.EPSILON;
  for (const inner of listCandidates(output.innerMarks, step, INNER_MARKS)) {
    for (const outer of listCandidates(output.outerMarks, step, OUTER_MARKS)) {
      const text = (base + inner.text + outer.text.replace(alphabet.raisedMark, '')).normalize();
      if (text.length > 1 && !THAI_CLUSTER.test(text)) continue;
      const probability = inner.probability * outer.probability;
      probabilities.set(text, (probabilities.get(text) ?? 0) + probability);
      sum += probability;
    }
  }
  return Array.from(probabilities, ([text, probability]) => ({
    text,
    probability: probability / sum,
  }));
}

function decodeGlyph(output: RecognizerOutput, step: number): Glyph {
  const candidates = listCandidates(output.bases, step, BASES)
    .filter(({ text }) => text !== '')
    .flatMap((base) =>
      (base.text === alphabet.hanBase
        ? listHanCandidates(output, step)
        : listMarkedCandidates(output, step, base.text)
      ).map(({ text, probability }) => ({ text, probability: probability * base.probability }))
    )
    .sort((left, right) => right.probability - left.probability)
    .slice(0, MAX_CANDIDATE_COUNT);
  const raisedIndex = step * OUTER_MARKS.length + OUTER_MARKS.indexOf(alphabet.raisedMark);
  return {
    ...(candidates[0] ?? { text: '', probability: 0 }),
    candidates,
    x: ((step + 0.5) * FRAME_WIDTH_PX) / STEPS_PER_FRAME,
    isRaised: output.outerMarks[raisedIndex]! > 0.5,
  };
}

/** Collapses a CTC path: returns the most probable index of each run of a non-blank class. */
function findPeaks(
  classes: ArrayLike<number>,
  getProbability: (index: number) => number
): number[] {
  const peaks: number[] = [];
  for (let index = 0; index < classes.length; index++) {
    if (classes[index] === BLANK_CLASS) continue;
    if (classes[index] !== classes[index - 1]) peaks.push(index);
    else if (getProbability(index) > getProbability(peaks.at(-1)!)) peaks[peaks.length - 1] = index;
  }
  return peaks;
}

export function decodeGlyphs(output: RecognizerOutput): Glyph[] {
  const classes = Array.from({ length: output.bases.length / BASES.length }, (_, step) => {
    const probabilities = output.bases.subarray(step * BASES.length);
    let bestClass = BLANK_CLASS;
    for (let index = 1; index < BASES.length && probabilities[bestClass]! <= 0.5; index++) {
      if (probabilities[index]! > probabilities[bestClass]!) bestClass = index;
    }
    return bestClass;
  });
  return findPeaks(classes, (step) => output.bases[step * BASES.length + classes[step]!]!).map(
    (step) => decodeGlyph(output, step)
  );
}

/**
 * Decodes PP-OCRv4's own prediction, which is the better one for Latin handwriting. It lacks most
 * spaces, accents and currency signs, so those are taken from the head's `glyphs`.
 */
export function decodePretrainedGlyphs(
  { pretrainedClasses, pretrainedProbabilities }: RecognizerOutput,
  glyphs: readonly Glyph[]
): Glyph[] {
  const keptGlyphs = glyphs.filter(
    ({ text, probability }) => /[ \p{Sc}ßœŒđĐı]/u.test(text) && probability > 0.7
  );
  const pretrainedGlyphs = findPeaks(
    pretrainedClasses,
    (frame) => pretrainedProbabilities[frame]!
  ).flatMap((frame) => {
    const x = (frame + 0.5) * FRAME_WIDTH_PX;
    const isNear = (glyph: Glyph): boolean => Math.abs(glyph.x - x) < FRAME_WIDTH_PX;
    if (keptGlyphs.some((glyph) => glyph.text !== ' ' && isNear(glyph))) return [];
    const base = BASES[pretrainedClasses[frame]!]!;
    const match = glyphs.find((glyph) => isNear(glyph) && glyph.text.normalize('NFD')[0] === base);
    const candidate = { text: match?.text ?? base, probability: pretrainedProbabilities[frame]! };
    const candidates = [candidate, ...((match ?? glyphs.find(isNear))?.candidates ?? [])];
    return [
      {
        ...candidate,
        candidates: candidates.map((other) => ({
          ...other,
          probability: Math.min(
            other.probability,
            other === candidate ? 1 : 0.3 * candidate.probability
          ),
        })),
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
