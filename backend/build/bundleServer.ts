import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

/**
 * The workspaces, which are TypeScript source, and the ES module packages whose many files load
 * slowly. fastify-type-provider-zod must use the same copy of zod as the schemas.
 */
const BUNDLED_PACKAGE_PATTERN =
  /^(?:@dishvane|@bufbuild|@date-fns|date-fns|entities|fastify-type-provider-zod|kysely|onnx-buf|parse5|zod)(?:\/|$)/;

const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, ({ kind, path: specifier }) =>
      kind === 'entry-point' || BUNDLED_PACKAGE_PATTERN.test(specifier)
        ? undefined
        : { external: true }
    );
  },
};

/** V8 parses a JSON string faster than the same data as an object literal. */
const jsonStringPlugin: Plugin = {
  name: 'json-string',
  setup(bundler) {
    bundler.onLoad({ filter: /\.json$/ }, async (file) => {
      const json = JSON.stringify(JSON.parse(await readFile(file.path, 'utf8')));
      return { contents: `export default /* @__PURE__ */ JSON.parse(${JSON.stringify(json)});` };
    });
  },
};

/** Writes main.js, analysisProcess.js, analyze.js and their shared chunks to `outputDirectory`. */
export async function bundleServer(
  outputDirectory: string,
  analysisModulePath = path.join(SOURCE_DIRECTORY, 'analysis/analysisProcess.ts')
): Promise<void> {
  await build({
    entryPoints: {
      main: path.join(SOURCE_DIRECTORY, 'main.ts'),
      analysisProcess: analysisModulePath,
      analyze: path.join(SOURCE_DIRECTORY, 'cli/main.ts'),
    },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    sourcesContent: false,
    plugins: [externalPackagesPlugin, jsonStringPlugin],
  });
}
