import type { DishSnapshot, Scan } from '@dishvane/core';
import { useMemo, useState } from 'react';

import { getCurrentSnapshot } from '../services/offline/currentScores';
import type { SavedState } from './savedStore';
import { useAccountStore, useSavedStore } from './StoreProvider';
import { useScan } from './useScan';

type DishSnapshotResult =
  { status: 'ready'; snapshot: DishSnapshot } | { status: 'loading' | 'missing' };

function findScanSnapshot(scan: Scan, dishId: string): DishSnapshot | null {
  const { restaurantName, language, notices, scoredProfile } = scan;
  const dish = scan.dishes.find(({ id }) => id === dishId);
  return dish ? { restaurantName, language, notices, scoredProfile, dish } : null;
}

function findSavedSnapshot({ favorites, orders }: SavedState, dishId: string): DishSnapshot | null {
  return (
    favorites[dishId] ??
    Object.values(orders).find(({ snapshot }) => snapshot?.dish.id === dishId)?.snapshot ??
    null
  );
}

/** Returns `snapshot` with today's allergies and restrictions applied. */
export function useCurrentSnapshot(snapshot: DishSnapshot | null): DishSnapshot | null {
  const profile = useAccountStore((state) => state.effectiveProfile);
  return useMemo(() => snapshot && getCurrentSnapshot(snapshot, profile), [snapshot, profile]);
}

/**
 * Returns a dish from its scan, or else from a favorite or an order. The dish stays available to
 * the mounted screen after its last copy is removed, so that it can be favorited again.
 */
export function useDishSnapshot({
  dishId,
  scanId,
}: {
  dishId: string;
  scanId: string;
}): DishSnapshotResult {
  const scanResult = useScan(scanId);
  const savedSnapshot = useSavedStore((state) => findSavedSnapshot(state, dishId));
  const storedSnapshot = useMemo(() => {
    if (scanResult.status === 'ready') return findScanSnapshot(scanResult.scan, dishId);
    return scanResult.status === 'missing' ? savedSnapshot : null;
  }, [scanResult, savedSnapshot, dishId]);

  const [lastSnapshot, setLastSnapshot] = useState(storedSnapshot);
  if (storedSnapshot && storedSnapshot.dish !== lastSnapshot?.dish) setLastSnapshot(storedSnapshot);

  const snapshot = useCurrentSnapshot(
    storedSnapshot ?? (lastSnapshot?.dish.id === dishId ? lastSnapshot : null)
  );
  if (snapshot) return { status: 'ready', snapshot };
  return { status: scanResult.status === 'loading' ? 'loading' : 'missing' };
}
