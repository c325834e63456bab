import path from 'node:path';

import { checkBundleModules } from './bundleModules';
import { exportProject } from './exportProject';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../frontend');
const BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js');
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

// app.config.ts requires the settings, but only a native build embeds their values.
process.loadEnvFile(path.join(PROJECT_DIRECTORY, '.env.example'));
await exportProject('frontend', [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  '--source-maps',
]);
for (const platform of PLATFORMS) {
  const moduleCount = await checkBundleModules(path.join(BUNDLE_DIRECTORY, platform));
  process.stdout.write(`${platform}: ${moduleCount} modules, none from dev/\n`);
}
