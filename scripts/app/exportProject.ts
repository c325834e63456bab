import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

/** Runs `expo export` offline in the workspace `projectName`. A rejection includes its stderr. */
export async function exportProject(
  projectName: 'frontend' | 'dev',
  exportArguments: string[]
): Promise<void> {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  await promisify(execFile)(process.execPath, [cliPath, 'export', ...exportArguments], {
    cwd: new URL(`../../${projectName}/`, import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
