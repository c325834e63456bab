import { describe, expect, it } from 'vitest';

import { predictClasses } from '../../../src/layout/inference/classifier';
import { createEdges, createFeatureVector } from '../../../src/layout/inference/graph';
import { FOLD_COUNT, trainClassifiers } from '../network/trainClassifiers';
import { createRandom } from '../random';

const NODE_COUNT = 7;
const OPTIONS = {
  classCount: 2,
  networkCount: 1,
  width: 16,
  blockCount: 2,
  dropout: 0,
  stepCount: 250,
  tuningStepCount: 1,
};

/** A node's class is whether its sign differs from the next node's, which only a message can tell. */
function createRingGraph(random) {
  const signs = Array.from({ length: NODE_COUNT }, () => random.pickElement([-1, 1]));
  const getNextIndex = (index) => (index + 1) % NODE_COUNT;
  return {
    nodes: signs.map((sign, index) => ({
      features: createFeatureVector([sign, random.getNoise(1)]),
      relations: [createEdges(getNextIndex(index))],
    })),
    classes: signs.map((sign, index) => [Number(sign !== signs[getNextIndex(index)])]),
    fold: null,
  };
}

describe('trainClassifiers', () => {
  const random = createRandom(1);
  const graphs = Array.from({ length: 200 }, () => createRingGraph(random));

  it('learns from neighbouring nodes, and exports weights that inference reproduces', async () => {
    const classifiers = await trainClassifiers(graphs, OPTIONS);
    for (const { nodes, classes } of Array.from({ length: 10 }, () => createRingGraph(random))) {
      const predictions = predictClasses(classifiers[FOLD_COUNT], nodes);
      expect(predictions.map(([, probability]) => [Math.round(probability)])).toEqual(classes);
    }
  });

  it('refuses to classify nodes with other features than it was trained on', async () => {
    const [classifier] = await trainClassifiers(graphs, { ...OPTIONS, stepCount: 1 });
    const node = { features: createFeatureVector([1, 2, 3]), relations: [createEdges()] };
    expect(() => predictClasses(classifier, [node])).toThrow('expect 2 features but got 3');
  });
});
