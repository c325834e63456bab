import type { Account } from '@dishvane/core';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { RawBuilder } from 'kysely';

import { getAccount } from '../account/account.repository';
import { hasReachedScanLimit } from '../account/account.service';
import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { ScanSource } from './scan.tables';
import { countPendingScans, getDatabaseTime, getQueueLoad } from './scanQueue.repository';
import { countWorkers } from './workerCapacity.repository';

/**
 * A premium scan is queued as if it had arrived this much earlier. It overtakes only the free scans
 * of that period, so no stream of premium scans can starve a free one.
 */
const PREMIUM_PRIORITY_MS = 15_000;
/** With PREMIUM_PRIORITY_MS added, it leaves 10 of a scan's 60 seconds for the analysis. */
const MAX_QUEUE_WAIT_MS = 35_000;
/** A short queue, such as one table's burst, reserves no time for premium scans to overtake it. */
const SHORT_QUEUE_PAGE_COUNT = 20;
/** Applies while no worker is running, so that scans are still accepted during a restart. */
const FALLBACK_PAGES_PER_SECOND = 1;
/** Longer than a restart. After this time without a worker, new scans are refused. */
const WORKER_ABSENCE_TIMEOUT_MS = 30_000;

export interface AdmissionRequest {
  userId: string;
  source: ScanSource;
  now: Date;
  /** The start of this process. Workers that start with it get WORKER_ABSENCE_TIMEOUT_MS too. */
  startedAt: Date;
}

async function assertRecentWorker(
  database: Database,
  { now, startedAt }: AdmissionRequest
): Promise<void> {
  if (differenceInMilliseconds(now, startedAt) < WORKER_ABSENCE_TIMEOUT_MS) return;
  if ((await countWorkers(database, WORKER_ABSENCE_TIMEOUT_MS)) > 0) return;
  throw new ApiError('service_unavailable', {
    message: "We can't read menus right now. Try again in a few minutes.",
    cause: new Error('No worker is running.'),
  });
}

/**
 * Returns the `queuedAt` of a new scan, and the account that it was admitted for.
 *
 * @throws ApiError `limit_reached`; `service_unavailable` if no worker is expected; `server_busy`
 * if the scan would not start in time.
 */
export async function admitScan(
  database: Database,
  request: AdmissionRequest
): Promise<{ account: Account; queuedAt: RawBuilder<Date> }> {
  const { userId, source, now } = request;
  const account = await getAccount(database, userId, now);
  if (hasReachedScanLimit(account, now)) throw new ApiError('limit_reached');

  const queuedAt = getDatabaseTime(account.user.tier === 'premium' ? -PREMIUM_PRIORITY_MS : 0);
  const { pageCount, pagesPerSecond } = await getQueueLoad(database, source, queuedAt);
  if (pagesPerSecond === null) await assertRecentWorker(database, request);
  const expectedWaitMs = (1000 * pageCount) / (pagesPerSecond ?? FALLBACK_PAGES_PER_SECOND);
  const extraWaitMs = pageCount < SHORT_QUEUE_PAGE_COUNT ? PREMIUM_PRIORITY_MS : 0;
  if (expectedWaitMs <= MAX_QUEUE_WAIT_MS + extraWaitMs) return { account, queuedAt };

  // `server_busy` asks for a retry, which cannot succeed once the pending scans are counted.
  if (hasReachedScanLimit(account, now, await countPendingScans(database, userId))) {
    throw new ApiError('limit_reached');
  }
  throw new ApiError('server_busy', { retryAfterMs: expectedWaitMs - MAX_QUEUE_WAIT_MS / 2 });
}
