import type { GraphProto, NodeProto } from 'onnx-buf';

import {
  convertConstantsToInitializers,
  createNode,
  findConsumers,
  findInitializer,
  findSoleConsumer,
  readFloats,
  readOperand,
  replaceNode,
  setInitializer,
} from './onnxGraph';

function findScalarOperand(graph: GraphProto, node: NodeProto | undefined): number | undefined {
  const tensor = node?.input.map((name) => findInitializer(graph, name)).find(Boolean);
  return tensor?.dims.every((size) => size === 1n) ? readFloats(tensor)[0] : undefined;
}

/** Matches `scale * x + offset` with scalar constants directly after `node`. */
function matchScalarAffine(graph: GraphProto, node: NodeProto) {
  const mul = findSoleConsumer(graph, node, 'Mul');
  const add = findSoleConsumer(graph, mul, 'Add');
  const scale = findScalarOperand(graph, mul);
  const offset = findScalarOperand(graph, add);
  return add && scale !== undefined && offset !== undefined ? { scale, offset, add } : undefined;
}

/** Multiplies each filter of `conv` by `scale` and replaces its bias, as `update` returns them. */
function updateFilters(
  graph: GraphProto,
  conv: NodeProto,
  update: (bias: number, channel: number, filter: Float32Array) => { scale: number; bias: number }
): void {
  const { name, dims } = findInitializer(graph, conv.input[1])!;
  const weights = readOperand(graph, conv, 1);
  const biases = conv.input[2] ? readOperand(graph, conv, 2) : new Float32Array(Number(dims[0]));
  const filterSize = weights.length / biases.length;
  for (let channel = 0; channel < biases.length; channel++) {
    const filter = weights.subarray(channel * filterSize, (channel + 1) * filterSize);
    const { scale, bias } = update(biases[channel]!, channel, filter);
    for (let index = 0; index < filterSize; index++) filter[index]! *= scale;
    biases[channel] = bias;
  }
  setInitializer(graph, name, weights, dims);
  conv.input[2] = setInitializer(graph, `${name}.bias`, biases);
}

/** Makes `conv` produce the output of `foldedNode`, which it now includes. */
function takeOverOutput(graph: GraphProto, conv: NodeProto, foldedNode: NodeProto): void {
  conv.output = foldedNode.output;
  replaceNode(graph, foldedNode, []);
}

function foldOutputAffine(graph: GraphProto, conv: NodeProto): void {
  const affine = matchScalarAffine(graph, conv);
  if (!affine) return;
  const { scale, offset, add } = affine;
  updateFilters(graph, conv, (bias) => ({ scale, bias: bias * scale + offset }));
  takeOverOutput(graph, conv, add);
}

/** Rewrites `x * clip(x + 3, 0, 6) / 6` after `conv` as `x * HardSigmoid(x)`; returns that Mul. */
function fuseHardSwish(graph: GraphProto, conv: NodeProto): NodeProto | undefined {
  const add = findConsumers(graph, conv).find(({ opType }) => opType === 'Add');
  const clip = findSoleConsumer(graph, add, 'Clip');
  const div = findSoleConsumer(graph, findSoleConsumer(graph, clip, 'Mul'), 'Div');
  if (!div || findScalarOperand(graph, add) !== 3 || findScalarOperand(graph, div) !== 6) {
    return undefined;
  }
  const gateName = `${conv.output[0]}.gate`;
  const gate = createNode('HardSigmoid', [...conv.output], gateName, { alpha: 1 / 6, beta: 0.5 });
  const activation = createNode('Mul', [...conv.output, gateName], div.output[0]!);
  replaceNode(graph, div, [gate, activation]);
  return activation;
}

function hasPadding({ attribute }: NodeProto): boolean {
  return attribute.some(({ name, ints }) => name === 'pads' && ints.some((size) => size > 0n));
}

/** Folds the scalar affine block after `activation` into the convolutions that read it. */
function foldActivationAffine(
  graph: GraphProto,
  activation: NodeProto,
  channelCount: number
): void {
  const affine = matchScalarAffine(graph, activation);
  if (!affine) return;
  const { scale, offset, add } = affine;
  const consumers = findConsumers(graph, add);
  if (consumers.every((node) => node.opType === 'Conv' && !hasPadding(node))) {
    for (const conv of consumers) {
      conv.input[0] = activation.output[0]!;
      updateFilters(graph, conv, (bias, _channel, filter) => ({
        scale,
        bias: bias + offset * filter.reduce((sum, weight) => sum + weight, 0),
      }));
    }
    return;
  }
  // Zero padding would not receive `offset`. BatchNormalization applies the block in one pass and,
  // unlike a scalar Mul or Add, stays in onnxruntime's blocked channel layout.
  const outputName = add.output[0]!;
  const parameterNames = [scale, offset, 0, 1].map((value, index) =>
    setInitializer(graph, `${outputName}.${index}`, new Float32Array(channelCount).fill(value))
  );
  const input = [...activation.output, ...parameterNames];
  replaceNode(graph, add, [createNode('BatchNormalization', input, outputName, { epsilon: 0 })]);
}

/**
 * Rewrites the PP-LCNetV3 blocks of `graph` to equivalent, faster operators. As exported, each
 * convolution is followed by eight elementwise nodes that onnxruntime does not fuse.
 */
export function fuseOperators(graph: GraphProto): void {
  convertConstantsToInitializers(graph);
  for (const conv of graph.node.filter(({ opType }) => opType === 'Conv')) {
    foldOutputAffine(graph, conv);
    const activation = fuseHardSwish(graph, conv);
    const channelCount = Number(findInitializer(graph, conv.input[1])?.dims[0]);
    if (activation) foldActivationAffine(graph, activation, channelCount);
  }
}
