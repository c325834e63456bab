import {
  createNode,
  findInitializer,
  type OnnxModel,
  pruneGraph,
  replaceNode,
  setInitializer,
} from './onnxGraph';

const OPERATOR_DOMAIN = 'com.microsoft';
/** Reduces weights to 7 bits: without VNNI, x86 adds pairs of products in a saturating int16. */
const WEIGHT_SCALE = 127 / 63;

/**
 * Makes the large matrix products of the Latin model run on 8-bit integers. export.py stores such
 * a matrix as NAME.int8, with a scale per row in NAME.scales, which moves to the other operand.
 */
export function quantizeProducts({ graph, opsetImport }: OnnxModel): void {
  for (const node of graph.node.filter(({ opType }) => opType === 'MatMul')) {
    const name = node.input[1]!;
    const weights = findInitializer(graph, `${name}.int8`);
    const rowScales = findInitializer(graph, `${name}.scales`);
    if (!weights || !rowScales) continue;
    const values = new Int8Array(weights.rawData).map((value) => Math.round(value / WEIGHT_SCALE));
    weights.rawData = new Uint8Array(values.buffer);
    rowScales.dims = rowScales.dims.slice(0, 1);
    const scaleName = setInitializer(graph, `${name}.scale`, Float32Array.of(WEIGHT_SCALE));
    const input = [`${name}.input`, weights.name, scaleName];
    replaceNode(graph, node, [
      createNode('Mul', [node.input[0]!, rowScales.name], `${name}.input`),
      { ...createNode('DynamicQuantizeMatMul', input, node.output[0]!), domain: OPERATOR_DOMAIN },
    ]);
  }
  opsetImport.push({ ...opsetImport[0]!, domain: OPERATOR_DOMAIN, version: 1n });
  pruneGraph(graph);
}
