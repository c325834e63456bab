import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Closeable } from '@dishvane/backend';

const READINESS_POLL_INTERVAL_MS = 250;

interface ExpoServer extends Closeable {
  exited: Promise<unknown>;
}

function isMetroReady(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/status`).then(
    (response) => response.ok,
    () => false
  );
}

/** Starts the Expo dev server of the project in dev/, and resolves once it accepts requests. */
export async function startExpoServer(port: number, apiPort: number): Promise<ExpoServer> {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cliPath, 'start', '--go', '--port', String(port)], {
    cwd: path.join(import.meta.dirname, '..'),
    // A piped stdout turns off Expo's interactive screen, which would clear the sign-in codes.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
  child.stdout.pipe(process.stdout);
  process.on('exit', () => child.kill());
  const exited = once(child, 'exit');

  while (!(await isMetroReady(port))) {
    const exitReason = child.exitCode ?? child.signalCode;
    if (exitReason !== null) throw new Error(`The Expo dev server exited with ${exitReason}.`);
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  return {
    exited,
    async close() {
      child.kill();
      await exited;
    },
  };
}
