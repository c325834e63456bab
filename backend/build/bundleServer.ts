import path from 'node:path';

import { build, type Plugin } from 'esbuild';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../src');

/** The workspace packages are TypeScript source, so they are bundled; npm packages are not. */
const externalPackagesPlugin: Plugin = {
  name: 'external-packages',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, ({ kind, path: specifier }) =>
      kind === 'entry-point' || specifier.startsWith('@dishvane/') ? undefined : { external: true }
    );
  },
};

/** Writes main.js, analysisProcess.js and their shared chunks to `outputDirectory`. */
export async function bundleServer(
  outputDirectory: string,
  analysisModulePath = path.join(SOURCE_DIRECTORY, 'analysis/analysisProcess.ts')
): Promise<void> {
  await build({
    entryPoints: {
      main: path.join(SOURCE_DIRECTORY, 'main.ts'),
      analysisProcess: analysisModulePath,
    },
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    plugins: [externalPackagesPlugin],
  });
}
