import { EventEmitter, once } from 'node:events';

import pg from 'pg';
import type { Logger } from 'pino';

import { getConnectionOptions } from '../database/database';
import { startPeriodicTask } from '../runtime/periodicTask';
import type { Closeable } from '../runtime/shutdown';

const RECONNECT_DELAY_MS = 1000;

interface ScanSubscription {
  /** Resolves to true on a change since the last call; to false on timeout or `unsubscribe`. */
  waitForChange(timeoutMs: number): Promise<boolean>;
  unsubscribe(): void;
}

export interface ScanProgressListener extends Closeable {
  subscribe(scanId: string): ScanSubscription;
}

function createSubscription(emitter: EventEmitter, scanId: string): ScanSubscription {
  let hasChanged = false;
  let endWait: (() => void) | undefined;

  function recordChange(): void {
    hasChanged = true;
    endWait?.();
  }
  emitter.on(scanId, recordChange);

  return {
    async waitForChange(timeoutMs) {
      const timer = setTimeout(() => endWait?.(), timeoutMs);
      if (!hasChanged) await new Promise<void>((resolve) => (endWait = resolve));
      clearTimeout(timer);
      const result = hasChanged;
      hasChanged = false;
      return result;
    },
    unsubscribe() {
      emitter.off(scanId, recordChange);
      endWait?.();
    },
  };
}

/**
 * Receives, on one connection per process, the notification that a trigger sends when a scan
 * changes stage, finishes or is deleted. Subscribers also poll, so a lost one only delays them.
 */
export function startScanProgressListener(
  databaseUrl: string,
  logger: Logger
): ScanProgressListener {
  const emitter = new EventEmitter().setMaxListeners(0);

  async function listenUntilDisconnected(signal: AbortSignal): Promise<void> {
    const client = new pg.Client(getConnectionOptions(databaseUrl));
    // A lost connection emits several 'error' events; `once` reports the first.
    client.on('error', () => undefined);
    client.on('notification', ({ payload: scanId = '' }) => emitter.emit(scanId));
    try {
      await client.connect();
      await client.query('listen scan_progress');
      await once(client, 'end', { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      await client.end();
    }
  }

  return {
    ...startPeriodicTask('scan progress', RECONNECT_DELAY_MS, logger, listenUntilDisconnected),
    subscribe: (scanId) => createSubscription(emitter, scanId),
  };
}
