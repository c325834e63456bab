import type { Tier } from '@dishvane/core';
import type { RawBuilder } from 'kysely';

import type { Database } from '../database/schema';
import { ApiError } from '../http/apiError';
import type { ScanSource } from './scan.tables';
import { getDatabaseTime, getQueueLoad } from './scanQueue.repository';

/**
 * A premium scan is queued as if it had arrived this much earlier. It overtakes only the free scans
 * of that period, so no stream of premium scans can starve a free one.
 */
const PREMIUM_PRIORITY_MS = 15_000;
/** With PREMIUM_PRIORITY_MS added, it leaves 10 of a scan's 60 seconds for the analysis. */
const MAX_QUEUE_WAIT_MS = 35_000;
/** Applies while no worker is running, so that scans are still accepted during a restart. */
const FALLBACK_PAGES_PER_SECOND = 1;

/**
 * Returns the `queuedAt` of a new scan.
 *
 * @throws ApiError `server_busy` if the scan would not start within MAX_QUEUE_WAIT_MS.
 */
export async function admitScan(
  database: Database,
  source: ScanSource,
  tier: Tier
): Promise<RawBuilder<Date>> {
  const queuedAt = getDatabaseTime(tier === 'premium' ? -PREMIUM_PRIORITY_MS : 0);
  const { pageCount, pagesPerSecond } = await getQueueLoad(database, source, queuedAt);
  const expectedWaitMs = (1000 * (pageCount ?? 0)) / (pagesPerSecond ?? FALLBACK_PAGES_PER_SECOND);
  if (expectedWaitMs > MAX_QUEUE_WAIT_MS) {
    throw new ApiError('server_busy', { retryAfterMs: expectedWaitMs - MAX_QUEUE_WAIT_MS / 2 });
  }
  return queuedAt;
}
