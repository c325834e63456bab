import type { GraphProto, NodeProto } from 'onnx-buf';

import { fuseOperators } from './fuseOperators';
import {
  createNode,
  findSoleConsumer,
  getConv,
  getProducer,
  pruneGraph,
  readOperand,
  replaceNode,
  requireNode,
  setInitializer,
} from './onnxGraph';

/** The channels of the finest backbone output, of each pyramid level, and of the layers after it. */
const CHANNEL_COUNTS = { backbone: 12, pyramid: 96, head: 24 };
const SAME_PADDING = { pads: [1, 1, 1, 1] };

type WeightGetter = (outer: number, inner: number, row: number, column: number) => number;

/** Adds the initializer `name` of the shape [`outerCount`, `innerCount`, `side`, `side`]. */
function setWeights(
  graph: GraphProto,
  name: string,
  [outerCount, innerCount, side]: [number, number, number],
  getWeight: WeightGetter
): string {
  const values = new Float32Array(outerCount * innerCount * side ** 2).map((_, index) => {
    const kernel = Math.floor(index / side ** 2);
    const row = Math.floor(index / side) % side;
    return getWeight(Math.floor(kernel / innerCount), kernel % innerCount, row, index % side);
  });
  return setInitializer(graph, name, values, [outerCount, innerCount, side, side]);
}

/**
 * Replaces the 3 × 3 `conv` with the sum of a convolution of `fineInput` (features and weights) and
 * of its first `channelCount` channels applied to `coarseName` at twice its size. That is a
 * transposed 4 × 4 convolution of `coarseName`, which needs 4 of 9 multiplications.
 */
function splitConv(
  graph: GraphProto,
  conv: NodeProto,
  fineInput: string[],
  coarseName: string,
  channelCount: number
): NodeProto[] {
  const name = conv.output[0]!;
  const weights = readOperand(graph, conv, 1);
  const coarseWeights = setWeights(
    graph,
    `${name}.coarseWeights`,
    [channelCount, CHANNEL_COUNTS.head, 4],
    (channel, filter, row, column) => {
      let sum = 0;
      for (let y = Math.max(0, 2 - row); y <= Math.min(2, 3 - row); y++) {
        for (let x = Math.max(0, 2 - column); x <= Math.min(2, 3 - column); x++)
          sum += weights[9 * (filter * CHANNEL_COUNTS.pyramid + channel) + 3 * y + x]!;
      }
      return sum;
    }
  );
  return [
    createNode('Conv', fineInput, `${name}.fine`, SAME_PADDING),
    createNode('ConvTranspose', [coarseName, coarseWeights], `${name}.coarse`, {
      ...SAME_PADDING,
      strides: [2, 2],
    }),
    createNode('Add', [`${name}.fine`, `${name}.coarse`], name),
  ];
}

/**
 * The finest level is `conv(lateral(x) * (1 + gate) + upsample(coarse))`. Folding `lateral` and
 * `gate` into the weights of `conv` avoids every tensor of 96 channels at that resolution.
 */
function rewriteFinestLevel(graph: GraphProto): void {
  const { backbone, pyramid } = CHANNEL_COUNTS;
  const lateral = getConv(graph, 'conv2d_135.w_0');
  const pool = getProducer(graph, getConv(graph, 'conv2d_136.w_0'), 0);
  const gate = findSoleConsumer(graph, getConv(graph, 'conv2d_137.w_0'), 'HardSigmoid');
  const conv = getConv(graph, 'conv2d_138.w_0');
  const coarseName = getConv(graph, 'conv2d_144.w_0').input[0]!;
  const weights = readOperand(graph, lateral, 1);
  const transposedName = setWeights(
    graph,
    'finest.lateral',
    [backbone, pyramid, 1],
    (channel, filter) => weights[filter * backbone + channel]!
  );
  const oneName = setInitializer(graph, 'finest.one', Float32Array.of(1));
  replaceNode(graph, pool, [
    createNode('GlobalAveragePool', [lateral.input[0]!], 'finest.mean'),
    createNode('Conv', lateral.input.with(0, 'finest.mean'), pool.output[0]!),
  ]);
  replaceNode(graph, conv, [
    createNode('Add', [...requireNode(gate, 'pyramid gate').output, oneName], 'finest.gain'),
    createNode('Mul', [conv.input[1]!, 'finest.gain'], 'finest.gated'),
    createNode('Conv', ['finest.gated', transposedName], 'finest.weights'),
    ...splitConv(graph, conv, [lateral.input[0]!, 'finest.weights'], coarseName, pyramid),
  ]);
}

/** Concatenates the three coarse levels at half the resolution of the finest. */
function rewriteLevelFusion(graph: GraphProto): void {
  const { pyramid, head } = CHANNEL_COUNTS;
  const conv = getConv(graph, 'conv2d_159.w_0');
  const concat = getProducer(graph, conv, 0);
  const resizes = [0, 1, 2].map((index) => getProducer(graph, concat, index));
  const coarseNames = resizes.map((resize, index) => {
    const finerResize = resizes[index + 1];
    if (!finerResize) return resize.input[0]!;
    resize.input = finerResize.input.with(0, resize.input[0]!);
    return resize.output[0]!;
  });
  const weights = readOperand(graph, conv, 1);
  const fineWeights = setWeights(
    graph,
    'fusion.weights',
    [head, head, 3],
    (filter, channel, row, column) =>
      weights[9 * ((filter + 1) * pyramid - head + channel) + 3 * row + column]!
  );
  replaceNode(graph, conv, [
    createNode('Concat', coarseNames, 'fusion.levels', { axis: 1n }),
    ...splitConv(graph, conv, [concat.input[3]!, fineWeights], 'fusion.levels', pyramid - head),
  ]);
}

/** Computes the two transposed 2 × 2 convolutions as 1 × 1 ones with a channel per output pixel. */
function rewriteUpsampling(graph: GraphProto): void {
  const { head } = CHANNEL_COUNTS;
  const getConsumer = (node: NodeProto, opType: string): NodeProto =>
    requireNode(findSoleConsumer(graph, node, opType), `${opType} after ${node.name}`);
  const first = getConv(graph, 'conv2d_transpose_0.w_0');
  const second = getConv(graph, 'conv2d_transpose_1.w_0');
  const [firstAdd, secondAdd] = [getConsumer(first, 'Add'), getConsumer(second, 'Add')];
  const norm = getConsumer(firstAdd, 'BatchNormalization');
  const repeatOperand = (node: NodeProto, inputIndex: number, length: number): string => {
    const values = readOperand(graph, node, inputIndex);
    const repeated = new Float32Array(length).map((_, index) => values[index % values.length]!);
    return setInitializer(graph, node.input[inputIndex]!, repeated);
  };
  const [firstWeights, secondWeights] = [
    readOperand(graph, first, 1),
    readOperand(graph, second, 1),
  ];
  setWeights(
    graph,
    first.input[1]!,
    [4 * head, head, 1],
    (filter, channel) =>
      firstWeights[4 * (channel * head + (filter % head)) + Math.floor(filter / head)]!
  );
  setWeights(graph, second.input[1]!, [16, 4 * head, 1], (pixel, channel) => {
    const [row, column] = [pixel >> 2, pixel & 3];
    const isInQuadrant = 2 * (row >> 1) + (column >> 1) === Math.floor(channel / head);
    return isInQuadrant ? secondWeights[4 * (channel % head) + 2 * (row & 1) + (column & 1)]! : 0;
  });
  for (const inputIndex of [1, 2, 3, 4]) repeatOperand(norm, inputIndex, 4 * head);
  replaceNode(graph, firstAdd, [
    createNode('Conv', [...first.input, repeatOperand(firstAdd, 1, 4 * head)], norm.input[0]!),
  ]);
  replaceNode(graph, secondAdd, [
    createNode('Conv', [...second.input, repeatOperand(secondAdd, 1, 16)], 'pixelLogits'),
    createNode('DepthToSpace', ['pixelLogits'], secondAdd.output[0]!, { blocksize: 4n }),
  ]);
}

/** Rewrites PP-OCRv4's detector in place to a faster graph with the same output. */
export function optimizeDetectorGraph(graph: GraphProto): void {
  fuseOperators(graph);
  rewriteFinestLevel(graph);
  rewriteLevelFusion(graph);
  rewriteUpsampling(graph);
  pruneGraph(graph);
}
