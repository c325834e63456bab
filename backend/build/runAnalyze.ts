// Bundles the `analyze` command and runs it, which is faster than loading its sources.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { bundleServer } from './bundleServer';

/** Inside the workspace, so that the bundle resolves its external packages. */
const CACHE_DIRECTORY = path.join(import.meta.dirname, '../.cache');

mkdirSync(CACHE_DIRECTORY, { recursive: true });
const outputDirectory = mkdtempSync(path.join(CACHE_DIRECTORY, 'analyze-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
await bundleServer(outputDirectory);
await import(pathToFileURL(path.join(outputDirectory, 'analyze.js')).href);
