import { rm } from 'node:fs/promises';
import path from 'node:path';

import { bundleServer } from './bundleServer';

const outputDirectory = path.join(import.meta.dirname, '../dist');

await rm(outputDirectory, { recursive: true, force: true });
await bundleServer(outputDirectory);
