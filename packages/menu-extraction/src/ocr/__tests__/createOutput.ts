import alphabet from '../../../models/recognizer-alphabet.json' with { type: 'json' };

/**
 * Creates an output with one character of `steps` per step; "_" is the blank. `alternatives` maps
 * a step to its second candidate and that candidate's probability.
 */
export function createOutput(steps, alternatives = {}) {
  const rows = Array.from(steps, (text, step) => [text, ...(alternatives[step] ?? ['_', 0])]);
  const createMatrix = (getRow) => Float32Array.from(rows.flatMap(getRow));
  const emptyMatrix = new Float32Array(0);
  return {
    baseClasses: createMatrix((row) =>
      row.slice(0, 2).map((text) => alphabet.bases.indexOf(text) + 1)
    ),
    baseProbabilities: createMatrix(([, , probability]) => [1 - probability, probability]),
    innerMarkClasses: createMatrix(() => 0),
    innerMarkProbabilities: createMatrix(() => 1),
    outerMarkClasses: createMatrix(() => 0),
    outerMarkProbabilities: createMatrix(() => 1),
    pretrainedClasses: new Float32Array(rows.length / 2),
    pretrainedProbabilities: new Float32Array(rows.length / 2),
    frameCount: rows.length / 2,
    hanClasses: emptyMatrix,
    hanProbabilities: emptyMatrix,
    hanFrames: emptyMatrix,
    orientations: Float32Array.of(1, 0, 0, 0),
  };
}
