import { makeWorkerUtils } from 'graphile-worker';

import { deleteExpiredSessions } from '../auth/session.service';
import { deleteExpiredCodes } from '../auth/signIn.service';
import { deleteObsoleteTransactions } from '../billing/billing.service';
import type { Config } from '../config';
import { createDatabase, createPool, getConnectionOptions } from '../database/database';
import { startPeriodicTask } from '../runtime/periodicTask';
import { combineCloseables, type Closeable } from '../runtime/shutdown';
import { deleteOldUnsuccessfulScans } from '../scans/scan.service';
import { deleteExpiredWorkerCapacities } from '../scans/workerCapacity.repository';
import { createQueueLogger } from './queueLogger';
import { startScanConsumer } from './scanConsumer';
import type { WorkerContext } from './workerContext';

const CLEANUP_INTERVAL_MS = 3_600_000;
/** Each of the two job runners holds one connection for LISTEN. */
const LISTEN_CONNECTION_COUNT = 2;

async function deleteExpiredRows({ clock, database, logger, pool }: WorkerContext): Promise<void> {
  const now = clock.now();
  await deleteExpiredCodes(database, now);
  await deleteExpiredSessions(database, now);
  await deleteOldUnsuccessfulScans(database, now);
  await deleteObsoleteTransactions(database, now);
  await deleteExpiredWorkerCapacities(database);

  const queue = await makeWorkerUtils({ pgPool: pool, logger: createQueueLogger(logger) });
  try {
    await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] });
  } finally {
    await queue.release();
  }
}

/**
 * Starts the background work, on its own connection pool so that a busy API cannot delay a lease.
 * Links have their own consumer, so that a slow website never delays a photo.
 */
export function startWorker(
  config: Config,
  dependencies: Omit<WorkerContext, 'database' | 'pool'>
): Closeable {
  const { logger } = dependencies;
  const max = Math.max(config.PHOTO_CONCURRENCY, config.LINK_CONCURRENCY) + LISTEN_CONNECTION_COUNT;
  const pool = createPool({ ...getConnectionOptions(config.DATABASE_URL), max }, logger);
  const context = { ...dependencies, pool, database: createDatabase(pool) };
  const tasks = combineCloseables([
    startScanConsumer(context, 'photo', config.PHOTO_CONCURRENCY),
    startScanConsumer(context, 'link', config.LINK_CONCURRENCY),
    startPeriodicTask('cleanup', CLEANUP_INTERVAL_MS, logger, () => deleteExpiredRows(context)),
  ]);
  return { close: () => tasks.close().then(() => pool.end()) };
}
