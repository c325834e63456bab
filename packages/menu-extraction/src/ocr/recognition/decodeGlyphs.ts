import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };
import { calculateMedian, calculateSum } from '../../collections';
import type { RecognizerOutput } from '../inference/recognizerPool';
import { type Candidate, CJK_CHARACTER, listCandidates, STEPS_PER_FRAME } from './candidates';
import { findBasePeaks } from './findPeaks';

export const FRAME_WIDTH_PX = 8;
const MAX_CANDIDATE_COUNT = 8;
/** Glyphs that exceed both distances belong to different words, even without a decoded space. */
const MAX_GLYPH_DISTANCE = { pitches: 2.4, units: 1.25, cjkUnits: 1.5 };

const SPACED_DECIMAL_PATTERN = /(?:\d|\bO)(?: [.,] ?|[.,] )\d[0359](?![\d.,])/g;
const MAX_DECIMAL_PITCH_COUNT = 2.8;
const THAI_CLUSTER = /^[ก-ฮ][\u0e31-\u0e4d]+$/;

/** One printed character with its marks, or a space. */
export interface Glyph extends Candidate {
  /** Every plausible reading, including `text`, from the most probable. */
  candidates: Candidate[];
  /** The approximate distance of its center from the left edge of the crop, in crop pixels. */
  x: number;
  isRaised: boolean;
}

export function getStep({ x }: Glyph): number {
  return Math.floor((x * STEPS_PER_FRAME) / FRAME_WIDTH_PX);
}

export function hasBase({ text }: Candidate, base: string): boolean {
  return text.normalize('NFD')[0] === base;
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
  const bases = listCandidates(output, 'base', step).filter(({ text }) => text !== '');
  // The blank's share is partly doubt about the position only, so it counts by its square root.
  const scale = calculateSum(bases, ({ probability }) => probability) ** -0.5;
  const candidates = bases
    .flatMap(({ text, probability }) => scaleCandidates(expandBase(text), scale * probability))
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

/** In monospaced type, a decimal separator is as wide as a digit, and looks like one with a space. */
function removeDecimalSpaces(glyphs: Glyph[]): Glyph[] {
  const spaces = new Set<Glyph>();
  const text = glyphs.map((glyph) => glyph.text.charAt(0) || '_').join('');
  for (const { index, 0: number } of text.matchAll(SPACED_DECIMAL_PATTERN)) {
    const run = glyphs.slice(index, index + number.length);
    const [tens, ones] = [run.at(-2)!, run.at(-1)!];
    if (tens.x - run[0]!.x > MAX_DECIMAL_PITCH_COUNT * (ones.x - tens.x)) continue;
    for (const glyph of run) if (glyph.text === ' ') spaces.add(glyph);
  }
  return glyphs.filter((glyph) => !spaces.has(glyph));
}

/** Decodes a crop in which a square of the photo is `unitWidthPx` wide. */
export function decodeGlyphs(output: RecognizerOutput, unitWidthPx: number): Glyph[] {
  const glyphs = removeDecimalSpaces(
    findBasePeaks(output).map((step) => decodeGlyph(output, step))
  );
  const distances = glyphs.slice(1).map(({ x }, index) => x - glyphs[index]!.x);
  const maxPitchDistance = MAX_GLYPH_DISTANCE.pitches * calculateMedian(distances);
  // Spread-out CJK names have no typical pitch.
  const endsWord = ({ text }: Glyph, distance = 0) =>
    distance > MAX_GLYPH_DISTANCE.units * unitWidthPx &&
    (distance > maxPitchDistance ||
      (distance > MAX_GLYPH_DISTANCE.cjkUnits * unitWidthPx && CJK_CHARACTER.test(text)));
  return glyphs.flatMap((glyph, index) =>
    endsWord(glyph, distances[index])
      ? [glyph, { ...glyph, text: ' ', probability: 1, x: glyph.x + unitWidthPx / 2 }]
      : [glyph]
  );
}

/** Splits `glyphs` at spaces, and omits stray leader dots. */
export function splitWords(glyphs: readonly Glyph[]): Glyph[][] {
  const words: Glyph[][] = [[]];
  for (const glyph of glyphs) {
    if (glyph.text === ' ') words.push([]);
    else words.at(-1)!.push(glyph);
  }
  return words.filter((word) => word.some(({ text }) => text !== '.'));
}

export function joinTexts(items: readonly { text: string }[]): string {
  return items.map(({ text }) => text).join('');
}
