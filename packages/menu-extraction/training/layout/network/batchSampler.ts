import { calculateSum } from '../../../src/collections';
import type { Random } from '../random';
import type { LabelledGraph } from './learnBatch';

const BATCH_NODE_COUNT = 320;
const DROPOUT_MASK_LENGTH = 2 ** 20;

export type ScaledGraph = LabelledGraph & { inputs: Float32Array };

/** Returns a function that draws a batch with an equal share of nodes from each list of `sources`. */
export function createBatchSampler(dropout: number, random: Random) {
  // A slice of one long mask costs far less than new random numbers for each batch.
  const mask = new Float32Array(DROPOUT_MASK_LENGTH).map(() =>
    random.getBoolean(dropout) ? 0 : 1 / (1 - dropout)
  );
  return (sources: readonly ScaledGraph[][]) => {
    const graphs: ScaledGraph[] = [];
    for (const source of sources.filter(({ length }) => length > 0)) {
      for (let nodeCount = 0; nodeCount < BATCH_NODE_COUNT / sources.length;) {
        const graph = random.pickElement(source);
        graphs.push(graph);
        nodeCount += graph.nodes.length;
      }
    }
    const batchInputs = new Float32Array(calculateSum(graphs, ({ inputs }) => inputs.length));
    let offset = 0;
    for (const { inputs } of graphs) {
      const maskStart = random.getInteger(0, mask.length - inputs.length);
      for (let index = 0; index < inputs.length; index += 1)
        batchInputs[offset + index] = inputs[index]! * mask[maskStart + index]!;
      offset += inputs.length;
    }
    return { graphs, inputs: batchInputs };
  };
}
