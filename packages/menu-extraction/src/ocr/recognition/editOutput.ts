import type { RecognizerOutput } from '../inference/recognizerPool';
import type { Spelling } from '../spelling/searchSpellings';
import type { Span } from '../style/inkMask';
import { CLASS_TEXTS, getColumnCount, listCandidates, STEPS_PER_FRAME } from './candidates';
import { getProbability } from './scoreWords';

const MATRIX_SUFFIXES = ['Classes', 'Probabilities'] as const;
/** PP-OCRv4 reads most spaces as blanks. */
const PRETRAINED_SPACE_SHARE = 0.2;
const STEP_FACTORS = ['base', 'innerMark', 'outerMark'] as const;

/** Returns a copy of `output` that `confirmSteps` and `copySteps` can change. */
export function copyOutput(output: RecognizerOutput): RecognizerOutput {
  const copy = { ...output };
  for (const factor of STEP_FACTORS) {
    for (const suffix of MATRIX_SUFFIXES)
      copy[`${factor}${suffix}`] = output[`${factor}${suffix}`].slice();
  }
  return copy;
}

/** Sets the probability of the best base of `steps` to 1, so that they need no further reading. */
export function confirmSteps(output: RecognizerOutput, steps: Span): void {
  const columnCount = getColumnCount(output, 'base');
  for (let step = steps.start; step < steps.end; step++)
    output.baseProbabilities[columnCount * step] = 1;
}

/** Makes `spelling` the certain reading of `steps`. */
export function writeSpelling(output: RecognizerOutput, steps: Span, spelling: Spelling): void {
  const columnCount = getColumnCount(output, 'base');
  for (const suffix of MATRIX_SUFFIXES)
    output[`base${suffix}`].fill(0, columnCount * steps.start, columnCount * steps.end);
  for (const [index, base] of [...spelling.text].entries())
    output.baseClasses[columnCount * spelling.steps[index]!] = CLASS_TEXTS.base.indexOf(base);
  confirmSteps(output, steps);
}

/** Overwrites the `steps` of `target` from `source`, whose crop begins at `startFrame` of it. */
export function copySteps(
  source: RecognizerOutput,
  target: RecognizerOutput,
  steps: Span,
  startFrame: number
): void {
  for (const factor of STEP_FACTORS) {
    const columnCount = getColumnCount(target, factor);
    const getSourceIndex = (step: number): number =>
      columnCount * (step - STEPS_PER_FRAME * startFrame);
    for (const suffix of MATRIX_SUFFIXES) {
      const key = `${factor}${suffix}` as const;
      const rows = source[key].subarray(getSourceIndex(steps.start), getSourceIndex(steps.end));
      target[key].set(rows, columnCount * steps.start);
    }
  }
  const shiftedSource = {
    ...source,
    hanFrames: source.hanFrames.map((frame) => frame + startFrame),
  };
  for (const key of ['hanFrames', 'hanClasses', 'hanProbabilities'] as const)
    target[key] = Float32Array.of(...target[key], ...shiftedSource[key]);
}

/** Returns `output` with PP-OCRv4's own prediction as the bases of each frame's first step. */
export function convertPretrainedOutput(output: RecognizerOutput): RecognizerOutput {
  const columnCount = getColumnCount(output, 'base');
  const baseClasses = new Float32Array(output.baseClasses.length);
  const baseProbabilities = new Float32Array(baseClasses.length);
  for (let frame = 0; frame < output.frameCount; frame++) {
    const row = listCandidates(output, 'pretrained', frame);
    [...row, { text: ' ', probability: PRETRAINED_SPACE_SHARE * getProbability(row, '') }]
      .sort((first, second) => second.probability - first.probability)
      .slice(0, columnCount)
      .forEach(({ text, probability }, column) => {
        const index = columnCount * STEPS_PER_FRAME * frame + column;
        baseClasses[index] = CLASS_TEXTS.base.indexOf(text);
        baseProbabilities[index] = probability;
      });
  }
  return { ...output, baseClasses, baseProbabilities };
}
