import type { ProfileFields, Scan } from '@dishvane/core';
import { isSameDay } from 'date-fns/isSameDay';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountSession } from '../services/offline/accountSession';
import { getCurrentScan } from '../services/offline/currentScores';
import { NEW_SCAN_DELAY_MS } from '../services/offline/replica';
import { getBestPickName, getScoringKey, type ScanEntry } from '../services/offline/scanEntry';
import { createSearchText } from '../services/offline/searchText';
import type { AccountStore } from './accountStore';
import type { SavedStore } from './savedStore';
import type { StoreContext } from './storeContext';
import type { SyncStore } from './syncStore';

const DAMAGED_SCAN_MESSAGE =
  "This phone's copy of the scan is damaged. Go online to download it again.";

export interface ScanSummary extends Omit<ScanEntry, 'bestPick' | 'pendingProfile'> {
  restaurantSearchText: string;
  /** Null if no dish is a top pick. Undefined until `refreshBestPick` applies today's allergies. */
  bestPickName: string | null | undefined;
}

interface ScanState {
  /** Newest first. */
  summaries: ScanSummary[];
  /** The reference date of labels such as "Yesterday". */
  today: Date;
  /** A phone keeps a suspended app in memory for days, so call this when it resumes. */
  refreshToday: () => void;
  /** Shows a finished scan at once, counts it, and stores it in the background. */
  saveScan: (scan: Scan) => void;
  /** Reads a scan into the cache that `useScan` renders. Resolves to false if it is unavailable. */
  prefetchScan: (scanId: string) => Promise<boolean>;
  /** Like `prefetchScan`, but tells the diner when the stored scan is damaged. */
  loadScan: (scanId: string) => Promise<boolean>;
  refreshBestPick: (scanId: string) => Promise<void>;
  renameScan: (scanId: string, restaurantName: string | null) => void;
  deleteScan: (scanId: string) => void;
  /** Scores the scan again with the current profile, on the phone and on the server. */
  updateScores: (scanId: string) => void;
}

function isBestPickCurrent(entry: ScanEntry, profile: ProfileFields): boolean {
  return entry.bestPick.scoringKey === getScoringKey(profile, entry.pendingProfile);
}

/** Keeps the identity of unchanged summaries, so that their rows do not render again. */
const summaryCache = new WeakMap<ScanEntry, { profile: ProfileFields; summary: ScanSummary }>();

function getSummary(entry: ScanEntry, profile: ProfileFields): ScanSummary {
  const cached = summaryCache.get(entry);
  if (cached?.profile === profile) return cached.summary;
  const { bestPick, pendingProfile, ...fields } = entry;
  const summary = {
    ...fields,
    restaurantSearchText: createSearchText(entry.restaurantName ?? ''),
    bestPickName: isBestPickCurrent(entry, profile) ? bestPick.dishName : undefined,
  };
  summaryCache.set(entry, { profile, summary });
  return summary;
}

export function createScanStore(
  { clock, messages }: StoreContext,
  { sync, account, saved }: { sync: SyncStore; account: AccountStore; saved: SavedStore }
): StoreApi<ScanState> {
  const { enqueueEdit } = sync.getState();
  let lastRefresh = Promise.resolve();

  async function recomputeBestPick(
    { replica, readScan }: AccountSession,
    scanId: string
  ): Promise<void> {
    const staleEntry = replica.state.data.scans[scanId];
    if (!staleEntry || isBestPickCurrent(staleEntry, replica.state.data.profile)) return;
    const storedScan = await readScan(scanId);
    const { profile, scans } = replica.state.data;
    const entry = scans[scanId];
    if (!storedScan || !entry) return;
    const scan = getCurrentScan(storedScan, entry, profile, saved.getState().likedDishes);
    replica.setBestPick(scanId, {
      dishName: getBestPickName(scan),
      scoringKey: getScoringKey(profile, entry.pendingProfile),
    });
  }

  const store = createStore<ScanState>()((set, get) => ({
    summaries: [],
    today: clock.now(),

    refreshToday() {
      const today = clock.now();
      if (!isSameDay(today, get().today)) set({ today });
    },

    saveScan(scan) {
      const { session } = sync.getState();
      if (scan.status !== 'done' || scan.userId !== session?.replica.state.data.user.id) return;
      session.replica.addScan(scan, clock.now());
      setTimeout(() => void session.synchronize(), NEW_SCAN_DELAY_MS);
    },

    async prefetchScan(scanId) {
      const { session } = sync.getState();
      const scan = await session?.readScan(scanId);
      if (scan) session?.replica.cacheScan(scan);
      return scan !== undefined;
    },

    async loadScan(scanId) {
      const isLoaded = await get().prefetchScan(scanId);
      if (!isLoaded && sync.getState().replicaState?.data.scans[scanId])
        messages.getState().showMessage({ text: DAMAGED_SCAN_MESSAGE });
      return isLoaded;
    },

    refreshBestPick(scanId) {
      const { session } = sync.getState();
      // One scan at a time: each storage read lets the JavaScript thread handle input.
      if (session) lastRefresh = lastRefresh.then(() => recomputeBestPick(session, scanId));
      return lastRefresh;
    },

    renameScan: (scanId, restaurantName) =>
      enqueueEdit({ kind: 'rename_scan', scanId, restaurantName }),
    deleteScan: (scanId) => enqueueEdit({ kind: 'delete_scan', scanId }, 'Scan deleted.'),
    updateScores: (scanId) =>
      enqueueEdit({
        kind: 'rescore_scan',
        scanId,
        scoredProfile: account.getState().effectiveProfile,
      }),
  }));

  sync.subscribe(({ replicaState }, previous) => {
    const data = replicaState?.data;
    const previousData = previous.replicaState?.data;
    if (data?.scans === previousData?.scans && data?.profile === previousData?.profile) return;
    const summaries = data
      ? Object.values(data.scans).map((entry) => getSummary(entry, data.profile))
      : [];
    store.setState({
      summaries: summaries.sort((left, right) => (left.createdAt < right.createdAt ? 1 : -1)),
    });
  });
  return store;
}
