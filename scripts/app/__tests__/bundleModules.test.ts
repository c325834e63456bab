import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { checkBundleModules } from '../bundleModules';

const RELEASE_MODULE_PATHS = [
  '/frontend/index.ts',
  '/packages/core/src/index.ts',
  '/node_modules/expo/src/dev/index.ts',
];

async function checkSourceMap(sources) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dishvane-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'index.hbc'), 'bytecode');
  await writeFile(path.join(directory, 'index.hbc.map'), JSON.stringify({ version: 3, sources }));
  return checkBundleModules(directory);
}

describe('checkBundleModules', () => {
  it('counts the modules of a release bundle', async () => {
    expect(await checkSourceMap(RELEASE_MODULE_PATHS)).toBe(3);
  });

  it.each([
    '/dev/billing.fake.ts',
    '/backend/src/config.ts',
    '/packages/core/src/__tests__/factories.ts',
  ])('names %s in its error', async (modulePath) => {
    await expect(checkSourceMap([...RELEASE_MODULE_PATHS, modulePath])).rejects.toThrow(
      `contains ${modulePath}.`
    );
  });

  it('fails on paths in another form, which its rule would not match', async () => {
    await expect(checkSourceMap(['index.ts', '../dev/billing.fake.ts'])).rejects.toThrow(
      '/frontend/index.ts'
    );
  });
});
