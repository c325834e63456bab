import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { exportProject } from './exportProject';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../frontend');
const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js');
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
/** Source maps list each module by its path from the repository root. */
const ENTRY_MODULE_PATH = '/frontend/index.ts';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|e2e|scripts|backend)\/|\/__tests__\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readModulePaths(platform: string): Promise<string[]> {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const modulePaths: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.map')) continue;
    const json = await readFile(path.join(directory, fileName), 'utf8');
    modulePaths.push(...sourceMapSchema.parse(JSON.parse(json)).sources);
  }
  return modulePaths;
}

async function checkBundle(platform: string): Promise<void> {
  const modulePaths = await readModulePaths(platform);
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE_PATH}.`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_PATH_PATTERN.test(modulePath)
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenPaths.join(', ')}.`);
  }
  process.stdout.write(`${platform}: ${modulePaths.length} modules, none from dev/\n`);
}

// app.config.ts requires the settings, but only a native build embeds their values.
process.loadEnvFile(path.join(PROJECT_DIRECTORY, '.env.example'));
await exportProject('frontend', [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  '--source-maps',
]);
for (const platform of PLATFORMS) await checkBundle(platform);
