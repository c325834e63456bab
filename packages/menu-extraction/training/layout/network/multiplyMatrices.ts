import { create, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';

import { createFloatValues, createNode } from '../../../src/ocr/inference/onnxGraph';

process.env.ORT_DISABLE_TELEMETRY = '1';
const { InferenceSession, Tensor } = await import('onnxruntime-node');

/** Row-major values, and the number of rows. */
type Matrix = [values: Float32Array, rowCount: number];

/** Returns a matrix product that runs in onnxruntime, which is ten times as fast as JavaScript. */
async function createProduct(attributes: { transA?: bigint; transB?: bigint }) {
  const model = create(ModelProtoSchema, {
    irVersion: 8n,
    opsetImport: [{ version: 13n }],
    graph: {
      node: [createNode('Gemm', ['first', 'second'], 'product', attributes)],
      input: createFloatValues(['first', 'second']),
      output: createFloatValues(['product']),
    },
  });
  const session = await InferenceSession.create(toBinary(ModelProtoSchema, model), {
    intraOpNumThreads: 1,
    enableMemPattern: false,
    extra: { session: { set_denormal_as_zero: '1' } },
  });
  const createTensor = ([values, rowCount]: Matrix) =>
    new Tensor('float32', values, [rowCount, values.length / rowCount]);
  return async (first: Matrix, second: Matrix): Promise<Float32Array> => {
    const { product } = await session.run({
      first: createTensor(first),
      second: createTensor(second),
    });
    if (product?.data instanceof Float32Array) return product.data;
    throw new Error('Gemm did not return a float32 tensor');
  };
}

export const multiplyMatrices = await createProduct({});
export const multiplyFirstTransposed = await createProduct({ transA: 1n });
export const multiplySecondTransposed = await createProduct({ transB: 1n });
