import { SCAN_TIMEOUT_MS, type ScanStage } from '@dishvane/core';

import type { AnalysisOptions } from '../analysis/analyzer';
import type { ScanRow } from '../scans/scan.tables';
import { renewScanLease } from '../scans/scanQueue.repository';
import type { WorkerContext } from './workerContext';

const LEASE_RENEWAL_INTERVAL_MS = 2000;

interface ScanLease extends Required<AnalysisOptions> {
  release(): void;
}

/**
 * Renews the lease of `scan` until `release`. `signal` aborts once the scan is cancelled, deleted,
 * timed out or claimed by another worker.
 */
export function holdScanLease(
  { database, scanProgress, logger }: WorkerContext,
  scan: ScanRow
): ScanLease {
  const controller = new AbortController();
  const subscription = scanProgress.subscribe(scan.id);
  // Ends a hung analysis even while the database cannot report the timeout.
  const timer = setTimeout(release, SCAN_TIMEOUT_MS);
  let currentStage: ScanStage = 'reading';
  let lastRenewal = Promise.resolve();

  function release(): void {
    clearTimeout(timer);
    controller.abort();
    subscription.unsubscribe();
  }

  /** Renewals run in sequence, so that an earlier stage never overwrites a later one. */
  function renewLease(): Promise<void> {
    lastRenewal = lastRenewal
      .then(async () => {
        if (controller.signal.aborted) return;
        if (!(await renewScanLease(database, scan, currentStage))) release();
      })
      .catch((err: unknown) => logger.warn({ err, scanId: scan.id }, 'lease renewal failed'));
    return lastRenewal;
  }

  async function renewUntilReleased(): Promise<void> {
    while (!controller.signal.aborted) {
      await subscription.waitForChange(LEASE_RENEWAL_INTERVAL_MS);
      await renewLease();
    }
  }

  void renewUntilReleased();
  return {
    signal: controller.signal,
    onStage: (stage) => {
      currentStage = stage;
      void renewLease();
    },
    release,
  };
}
