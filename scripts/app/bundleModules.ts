import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

/** Source maps list each module by its path from the repository root. */
const ENTRY_MODULE_PATH = '/frontend/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|e2e|scripts|backend)\/|\/__tests__\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readModulePaths(directory: string): Promise<string[]> {
  const modulePaths: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.map')) continue;
    const json = await readFile(path.join(directory, fileName), 'utf8');
    modulePaths.push(...sourceMapSchema.parse(JSON.parse(json)).sources);
  }
  return modulePaths;
}

/**
 * Returns the number of modules that the source maps in `directory` list.
 *
 * @throws Error if they lack the release's entry module or list a module that must not ship.
 */
export async function checkBundleModules(directory: string): Promise<number> {
  const modulePaths = await readModulePaths(directory);
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`No source map in ${directory} lists ${ENTRY_MODULE_PATH}.`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_PATH_PATTERN.test(modulePath)
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The bundle in ${directory} contains ${forbiddenPaths.join(', ')}.`);
  }
  return modulePaths.length;
}
