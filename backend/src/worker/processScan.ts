import { ScanError, type ScanErrorCode } from '@dishvane/core';

import type { AnalysisInput, AnalysisOptions } from '../analysis/analyzer';
import { isDatabaseUnavailableError } from '../database/database';
import { findScanImages } from '../scans/scan.repository';
import type { ScanRow } from '../scans/scan.tables';
import { completeScan, failScan, getAccountWithinLimit } from '../scans/scanCompletion';
import { holdScanLease } from './scanLease';
import type { WorkerContext } from './workerContext';

const ANALYSIS_FAILED_MESSAGE = 'Something went wrong while we read this menu. Try again.';

async function analyzeScan(
  { analyzer, clock, database }: WorkerContext,
  scan: ScanRow,
  options: Required<AnalysisOptions>
): Promise<void> {
  // Saves the analysis if other scans have used up the limit since this one was enqueued.
  await getAccountWithinLimit(database, scan.userId, clock.now());
  const input: AnalysisInput =
    scan.url === null
      ? { source: 'photo', images: await findScanImages(database, scan.id) }
      : { source: 'link', url: scan.url };
  options.signal.throwIfAborted();
  const menu = await analyzer(input, options);
  await database
    .transaction()
    .execute((transaction) => completeScan(transaction, scan, menu, clock.now()));
}

/**
 * Runs one attempt at a claimed `scan`. If the database is unavailable, it rejects and leaves the
 * scan analyzing, so that the scan is attempted again when its lease expires.
 */
export async function processScan(
  context: WorkerContext,
  scan: ScanRow
): Promise<'done' | 'aborted' | ScanErrorCode> {
  const lease = holdScanLease(context, scan);
  try {
    await analyzeScan(context, scan, lease);
    return 'done';
  } catch (err) {
    if (lease.signal.aborted) return 'aborted';
    if (isDatabaseUnavailableError(err)) throw err;
    const isExpected = err instanceof ScanError;
    if (!isExpected) context.logger.error({ err, scanId: scan.id }, 'analysis failed');
    const scanError = isExpected ? err : new ScanError('analysis_failed', ANALYSIS_FAILED_MESSAGE);
    await failScan(context.database, scan.id, scanError);
    return scanError.code;
  } finally {
    lease.release();
  }
}
