import { calculateSum } from '../../../src/collections';
import type { GraphNode } from '../../../src/layout/inference/graph';
import {
  addRectified,
  addScaledRange,
  gatherMessages,
  normalizeRows,
} from '../../../src/layout/inference/network';
import {
  backpropagateMessages,
  backpropagateNormalization,
  backpropagateRectifier,
  calculateLossGradients,
} from './gradients';
import { runLayer, type TrainableLayer } from './trainableLayer';

const SMALL_PAGE_NODE_COUNT = 20;

export interface TrainableNetwork {
  input: TrainableLayer;
  blocks: { message: TrainableLayer; update: TrainableLayer }[];
  output: TrainableLayer;
}

/** The nodes of one page and their labels. */
export interface LabelledGraph {
  nodes: readonly GraphNode[];
  /** Per node, the classes that its label allows, or undefined when it has no label. */
  classes: (readonly number[] | undefined)[];
  /** The cross-validation fold of a photo, or null for a generated page. */
  fold: number | null;
}

/** Returns each of `graphs` with a getter of its rows in a matrix that has a row per node of all. */
function listGraphRows(graphs: readonly LabelledGraph[], rowCount: number) {
  let nextRow = 0;
  return graphs.map(({ nodes, classes }) => {
    const [start, end] = [nextRow, (nextRow += nodes.length)];
    const getRows = (matrix: Float32Array) =>
      matrix.subarray((start * matrix.length) / rowCount, (end * matrix.length) / rowCount);
    return { nodes, classes, getRows };
  });
}
type GraphRows = ReturnType<typeof listGraphRows>;

function calculateLogitGradients(
  pages: GraphRows,
  logits: Float32Array,
  classCount: number
): Float32Array {
  const gradients = new Float32Array(logits.length);
  for (const { nodes, classes, getRows } of pages) {
    // Accuracy is averaged over menus, so a node of a long menu counts less.
    const weight = 1 / Math.sqrt(nodes.length + SMALL_PAGE_NODE_COUNT);
    const [pageLogits, pageGradients] = [getRows(logits), getRows(gradients)];
    classes.forEach((allowedClasses, row) => {
      if (!allowedClasses) return;
      const start = row * classCount;
      calculateLossGradients(pageLogits.slice(start, start + classCount), allowedClasses).forEach(
        (gradient, label) => (pageGradients[start + label] = weight * gradient)
      );
    });
  }
  return gradients;
}

/** Takes one optimizer step. The forward pass is that of `runNetwork`, on `graphs` at once. */
export async function learnBatch(
  network: TrainableNetwork,
  graphs: readonly LabelledGraph[],
  inputs: Float32Array,
  learningRate: number
): Promise<void> {
  const rowCount = calculateSum(graphs, ({ nodes }) => nodes.length);
  const pages = listGraphRows(graphs, rowCount);
  const width = network.input.biases.values.length;
  const applyLayer = (layer: TrainableLayer, rows: Float32Array) =>
    runLayer(layer, rows, rowCount, learningRate);

  const states = new Float32Array(rowCount * width);
  const input = await applyLayer(network.input, inputs);
  addRectified(states, input.outputs);
  const blockPasses = [];
  for (const block of network.blocks) {
    const rows = normalizeRows(states, width);
    const message = await applyLayer(block.message, rows);
    const contexts = new Float32Array((rowCount * block.update.weights.values.length) / width);
    for (const { nodes, getRows } of pages)
      gatherMessages(nodes, getRows(rows), getRows(message.outputs), getRows(contexts));
    const update = await applyLayer(block.update, contexts);
    blockPasses.push({ blockStates: states.slice(), message, update });
    addRectified(states, update.outputs);
  }
  const output = await applyLayer(network.output, normalizeRows(states, width));

  const logitGradients = calculateLogitGradients(
    pages,
    output.outputs,
    network.output.biases.values.length
  );
  const gradients = new Float32Array(states.length);
  backpropagateNormalization(await output.backpropagate(logitGradients), states, width, gradients);
  for (const { blockStates, message, update } of blockPasses.reverse()) {
    const contextGradients = await update.backpropagate(
      backpropagateRectifier(gradients, update.outputs)
    );
    const rowGradients = new Float32Array(states.length);
    const messageGradients = new Float32Array(message.outputs.length);
    for (const { nodes, getRows } of pages)
      backpropagateMessages(
        nodes,
        getRows(rowGradients),
        getRows(messageGradients),
        getRows(contextGradients)
      );
    addScaledRange(
      rowGradients,
      0,
      await message.backpropagate(messageGradients),
      0,
      states.length,
      1
    );
    backpropagateNormalization(rowGradients, blockStates, width, gradients);
  }
  await input.applyGradients(backpropagateRectifier(gradients, input.outputs));
}
