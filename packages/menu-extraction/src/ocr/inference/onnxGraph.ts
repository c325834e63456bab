import { create } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType,
  type GraphProto,
  type ModelProto,
  type NodeProto,
  NodeProtoSchema,
  type TensorProto,
  TensorProto_DataType,
  TensorProtoSchema,
  type ValueInfoProto,
  ValueInfoProtoSchema,
} from 'onnx-buf';

export type OnnxModel = ModelProto & { graph: GraphProto };

type AttributeValue = number | bigint | number[];

function encodeAttribute(value: AttributeValue) {
  if (typeof value === 'number') return { type: AttributeProto_AttributeType.FLOAT, f: value };
  if (typeof value === 'bigint') return { type: AttributeProto_AttributeType.INT, i: value };
  return { type: AttributeProto_AttributeType.INTS, ints: value.map(BigInt) };
}

/** Creates a node. Of `attributes`, a number is a float, and an array is a list of integers. */
export function createNode(
  opType: string,
  input: string[],
  outputName: string,
  attributes: Record<string, AttributeValue> = {}
): NodeProto {
  const attribute = Object.entries(attributes).map(([name, value]) => ({
    name,
    ...encodeAttribute(value),
  }));
  return create(NodeProtoSchema, { opType, input, output: [outputName], attribute });
}

export function requireNode(node: NodeProto | undefined, description: string): NodeProto {
  if (!node) throw new Error(`The OCR model is not PP-OCRv4: it has no ${description}`);
  return node;
}

/** Returns the convolution whose weights are the tensor `weightsName`. */
export function getConv(graph: GraphProto, weightsName: string): NodeProto {
  return requireNode(
    graph.node.find(({ input }) => input[1] === weightsName),
    weightsName
  );
}

/** Returns the node that computes the input `inputIndex` of `node`. */
export function getProducer(graph: GraphProto, node: NodeProto, inputIndex: number): NodeProto {
  return requireNode(
    graph.node.find(({ output }) => output[0] === node.input[inputIndex]),
    `input ${inputIndex} of ${node.name}`
  );
}

export function replaceNode(graph: GraphProto, node: NodeProto, replacements: NodeProto[]): void {
  graph.node.splice(graph.node.indexOf(node), 1, ...replacements);
}

export function findConsumers(graph: GraphProto, node: NodeProto): NodeProto[] {
  return graph.node.filter(({ input }) => input.includes(node.output[0]!));
}

/** Returns the node that reads the output of `node`, if it is the only one and is an `opType`. */
export function findSoleConsumer(
  graph: GraphProto,
  node: NodeProto | undefined,
  opType: string
): NodeProto | undefined {
  const [consumer, ...otherConsumers] = node ? findConsumers(graph, node) : [];
  return consumer?.opType === opType && otherConsumers.length === 0 ? consumer : undefined;
}

export function findInitializer(graph: GraphProto, name?: string): TensorProto | undefined {
  return graph.initializer.find((tensor) => tensor.name === name);
}

export function readFloats({ rawData, floatData }: TensorProto): Float32Array<ArrayBuffer> {
  return rawData.length > 0
    ? new Float32Array(new Uint8Array(rawData).buffer)
    : Float32Array.from(floatData);
}

export function readOperand(
  graph: GraphProto,
  node: NodeProto,
  inputIndex: number
): Float32Array<ArrayBuffer> {
  const tensor = findInitializer(graph, node.input[inputIndex]);
  if (!tensor)
    throw new Error(`Input ${inputIndex} of ${node.opType} ${node.name} is not constant`);
  return readFloats(tensor);
}

/** Adds the float tensor `name` to `graph`, replacing any of that name, and returns `name`. */
export function setInitializer(
  graph: GraphProto,
  name: string,
  values: Float32Array<ArrayBuffer>,
  shape: (number | bigint)[] = [values.length]
): string {
  const dims = shape.map(BigInt);
  const rawData = new Uint8Array(values.buffer);
  graph.initializer = graph.initializer.filter((tensor) => tensor.name !== name);
  graph.initializer.push(
    create(TensorProtoSchema, { name, dims, rawData, dataType: TensorProto_DataType.FLOAT })
  );
  return name;
}

export function convertConstantsToInitializers(graph: GraphProto): void {
  for (const { opType, attribute, output } of graph.node) {
    if (opType === 'Constant') graph.initializer.push({ ...attribute[0]!.t!, name: output[0]! });
  }
  graph.node = graph.node.filter(({ opType }) => opType !== 'Constant');
}

export function createFloatValues(names: string[]): ValueInfoProto[] {
  const value = { case: 'tensorType', value: { elemType: TensorProto_DataType.FLOAT } } as const;
  return names.map((name) => create(ValueInfoProtoSchema, { name, type: { value } }));
}

/** Removes the nodes and initializers on which no output of `graph` depends. */
export function pruneGraph(graph: GraphProto): void {
  const requiredNames = new Set(graph.output.map(({ name }) => name));
  const isRequired = ({ output }: NodeProto): boolean =>
    output.some((name) => requiredNames.has(name));
  for (const node of graph.node.toReversed()) {
    if (isRequired(node)) for (const name of node.input) requiredNames.add(name);
  }
  graph.node = graph.node.filter(isRequired);
  graph.initializer = graph.initializer.filter(({ name }) => requiredNames.has(name));
  graph.valueInfo = [];
}
