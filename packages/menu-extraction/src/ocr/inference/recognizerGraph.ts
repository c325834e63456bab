import type { GraphProto, NodeProto } from 'onnx-buf';

import { fuseOperators } from './fuseOperators';
import {
  createFloatValues,
  createNode,
  findInitializer,
  findSoleConsumer,
  getConv,
  pruneGraph,
  readFloats,
  replaceNode,
  requireNode,
  setInitializer,
} from './onnxGraph';

const COLOR_CHANNEL_COUNT = 3;

function getConvInput(graph: GraphProto, weightsName: string): string[] {
  return getConv(graph, weightsName).input.slice(0, 1);
}

/** Makes the input `x` a single gray channel of any height. */
function convertInputToGray(graph: GraphProto): void {
  const conv = requireNode(
    graph.node.find(({ opType }) => opType === 'Conv'),
    'Conv'
  );
  const tensor = findInitializer(graph, conv.input[1])!;
  const kernelSize = Number(tensor.dims[2]! * tensor.dims[3]!);
  const colorWeights = readFloats(tensor);
  const grayWeights = new Float32Array(colorWeights.length / COLOR_CHANNEL_COUNT);
  colorWeights.forEach((weight, index) => {
    const filterIndex = Math.floor(index / (COLOR_CHANNEL_COUNT * kernelSize));
    grayWeights[filterIndex * kernelSize + (index % kernelSize)]! += weight;
  });
  setInitializer(graph, tensor.name, grayWeights, tensor.dims.with(1, 1n));
  graph.input = createFloatValues(['x']);
}

/** Supplies the output layer of `backbone` to `head`, which declares it as two inputs. */
function moveClassifier(backbone: GraphProto, head: GraphProto, matMul: NodeProto): void {
  const add = requireNode(findSoleConsumer(backbone, matMul, 'Add'), 'classifier bias');
  const sources = { pretrained_weights: matMul, pretrained_biases: add };
  for (const [name, node] of Object.entries(sources)) {
    head.initializer.push({ ...findInitializer(backbone, node.input[1])!, name });
  }
  head.input = head.input.filter(({ name }) => !(name in sources));
}

/** Makes `head` return as many candidates of PP-OCRv4's own prediction as of its bases. */
function widenPretrainedOutput(head: GraphProto): void {
  const selections = head.node.filter(({ opType }) => opType === 'TopK');
  selections.at(-1)!.input[1] = selections[0]!.input[1]!;
  head.output = createFloatValues(head.output.map(({ name }) => name));
  pruneGraph(head);
}

/**
 * Turns PP-OCRv4's recognizer into a `backbone` whose outputs are the inputs of our multilingual
 * `head`. Both graphs are modified in place.
 */
export function connectRecognizerGraphs(backbone: GraphProto, head: GraphProto): void {
  fuseOperators(backbone);
  convertInputToGray(backbone);
  const findLastNode = (type: string): NodeProto =>
    requireNode(
      backbone.node.findLast(({ opType }) => opType === type),
      type
    );
  const pool = findLastNode('AveragePool');
  const classifier = findLastNode('MatMul');
  const columnPairs = { kernel_shape: [1, 2], strides: [1, 2] };
  replaceNode(backbone, pool, [
    createNode('AveragePool', pool.input, 'frames', columnPairs),
    createNode('ReduceMean', ['frames'], pool.output[0]!, { axes: [2] }),
  ]);
  backbone.node.push(
    createNode('AveragePool', getConvInput(backbone, 'conv2d_178.w_0'), 'early', columnPairs),
    createNode('Identity', getConvInput(backbone, 'conv2d_182.w_0'), 'middle'),
    createNode('Identity', pool.output, 'late'),
    createNode('Identity', classifier.input.slice(0, 1), 'embedding')
  );
  backbone.output = createFloatValues(['early', 'middle', 'late', 'embedding']);
  moveClassifier(backbone, head, classifier);
  widenPretrainedOutput(head);
  pruneGraph(backbone);
}
