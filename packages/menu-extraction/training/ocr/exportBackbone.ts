import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { create, toBinary } from '@bufbuild/protobuf';
import { GraphProtoSchema, ModelProtoSchema } from 'onnx-buf';

import { getPretrainedModelPath, readBackbone } from '../../src/ocr/inference/models';
import { readFloats } from '../../src/ocr/inference/onnxGraph';

// Writes the backbone exactly as the package runs it, with the files that backbone.py reads.
const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: tsx exportBackbone.ts WORK_DIRECTORY');

const head = create(GraphProtoSchema);
const backbone = await readBackbone(head);
await writeFile(path.join(outputDirectory, 'backbone.onnx'), toBinary(ModelProtoSchema, backbone));
for (const tensor of head.initializer) {
  await writeFile(path.join(outputDirectory, `${tensor.name}.bin`), readFloats(tensor));
}
await copyFile(
  getPretrainedModelPath('ppocr_keys_v1.txt'),
  path.join(outputDirectory, 'pretrained_alphabet.txt')
);
