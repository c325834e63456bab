import { isSameProfile, type Scan } from '@dishvane/core';
import { useEffect, useMemo, useState } from 'react';

import { getCurrentScan } from '../services/offline/currentScores';
import { useAccountStore, useStores, useSyncStore } from './StoreProvider';

type ScanResult =
  { status: 'ready'; scan: Scan; canUpdateScores: boolean } | { status: 'loading' | 'missing' };

/** Returns a stored scan with pending edits and today's allergies and restrictions applied. */
export function useScan(scanId: string): ScanResult {
  const { scans, saved } = useStores();
  const entry = useSyncStore((state) => state.replicaState?.data.scans[scanId]);
  const storedScan = useSyncStore((state) => state.replicaState?.cachedScans[scanId]);
  const isOnline = useSyncStore((state) => state.isOnline);
  const profile = useAccountStore((state) => state.effectiveProfile);
  const [failedScanId, setFailedScanId] = useState<string | null>(null);
  const needsLoad = entry !== undefined && storedScan === undefined;

  // `isOnline` is a dependency so that a damaged scan is downloaded when the connection returns.
  useEffect(() => {
    if (!needsLoad) return;
    void scans
      .getState()
      .loadScan(scanId)
      .then((isLoaded) => setFailedScanId(isLoaded ? null : scanId));
  }, [scans, scanId, needsLoad, isOnline]);

  return useMemo(() => {
    if (!entry) return { status: 'missing' };
    if (!storedScan) return { status: failedScanId === entry.id ? 'missing' : 'loading' };
    // `likedDishes` is not a dependency: a favorite must not reorder the list that is on screen.
    const scan = getCurrentScan(storedScan, entry, profile, saved.getState().likedDishes);
    return { status: 'ready', scan, canUpdateScores: !isSameProfile(scan.scoredProfile, profile) };
  }, [entry, storedScan, failedScanId, profile, saved]);
}
