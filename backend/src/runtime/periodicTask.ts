import { setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import type { Closeable } from './shutdown';

/** Runs `task` now and `intervalMs` after each run ends. A failed run is logged and not fatal. */
export function startPeriodicTask(
  name: string,
  intervalMs: number,
  logger: Logger,
  task: (stopSignal: AbortSignal) => Promise<void>
): Closeable {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask(): Promise<void> {
    while (!signal.aborted) {
      await task(signal).catch((err: unknown) => logger.warn({ err, task: name }, 'task failed'));
      await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = repeatTask();
  return {
    async close() {
      controller.abort();
      await completion;
    },
  };
}
