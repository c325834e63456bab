import { useValueAfterFrame } from '../hooks/useValueAfterFrame';
import type { ScanSummary } from './scanStore';
import { useScanStore, useSyncStore } from './StoreProvider';

/**
 * Returns the scans, newest first. A new scan shifts every row of the covered lists, so it is added
 * in a background render, after its Results screen. Every other change shows at once.
 */
export function useScanSummaries(): ScanSummary[] {
  const summaries = useScanStore((state) => state.summaries);
  const previousSummaries = useValueAfterFrame(summaries);
  const hadCompletedSync = useValueAfterFrame(useSyncStore((state) => state.hasCompletedSync));
  const hasNewScan = hadCompletedSync && summaries.length > previousSummaries.length;
  return hasNewScan ? previousSummaries : summaries;
}
