import {
  getPeriodStart,
  mergeProfile,
  type Account,
  type ChangesPage,
  type QueuedEdit,
  type Scan,
} from '@dishvane/core';

import type { AccountStorage, Row } from '../storage/accountStorage';
import { decodeScan, encodeScan } from '../storage/scanCodec';
import {
  applyChanges,
  EMPTY_COLLECTIONS,
  mergeRecords,
  reuseIfEqual,
  type AccountData,
  type RecordChanges,
} from './accountData';
import { applyEdit } from './applyEdit';
import {
  createChangeRows,
  createCheckpointRow,
  createRow,
  getRowKey,
  type Checkpoint,
  type StoredEdit,
  type StoredReplica,
} from './replicaRows';
import { createScanEntry, type ScanEntry } from './scanEntry';

const MAX_CACHED_SCAN_COUNT = 8;
/** Keeps the storage and sync of a new scan out of the transition to Results. */
export const NEW_SCAN_DELAY_MS = 500;

/** `held`: it can still be undone. `accepted`: the server applied it, and its result is awaited. */
type EditStatus = 'held' | 'unsent' | 'accepted';

export interface PendingEdit extends StoredEdit {
  status: EditStatus;
}

export interface ReplicaState {
  /** The server's data with `pendingEdits` applied. */
  data: AccountData;
  pendingEdits: PendingEdit[];
  /** Recently opened scans, as the server sent them. */
  cachedScans: Record<string, Scan>;
  checkpoint: Checkpoint;
}

/**
 * The phone's copy of one account: the server's data and, separately, the queue of edits on top of
 * it. Removing an edit from the queue therefore reverts it.
 */
export class Replica {
  state: ReplicaState;
  private serverData: AccountData;
  private lastSequence: number;
  /** Removals of confirmed edits, which wait until the records that replace them are on disk. */
  private confirmedEditRows: Row[] = [];
  private readonly deletedScanIds = new Set<string>();

  constructor(
    private readonly storage: AccountStorage,
    { account, collections, edits, checkpoint }: StoredReplica & { account: Account },
    private readonly onChange: (state: ReplicaState) => void
  ) {
    this.serverData = { ...account, ...collections };
    this.lastSequence = edits.at(-1)?.sequence ?? 0;
    this.state = {
      data: edits.reduce(applyEdit, this.serverData),
      pendingEdits: edits.map((edit) => ({ ...edit, status: 'unsent' })),
      cachedScans: {},
      checkpoint,
    };
  }

  enqueueEdit(queuedEdit: QueuedEdit, status: EditStatus): void {
    this.lastSequence += 1;
    const storedEdit = { ...queuedEdit, sequence: this.lastSequence };
    this.storage.writeRows([createRow('edits', storedEdit.id, storedEdit)]);
    this.setState({
      data: applyEdit(this.state.data, queuedEdit),
      pendingEdits: [...this.state.pendingEdits, { ...storedEdit, status }],
    });
  }

  setEditStatus(editId: string, status: EditStatus): void {
    const pendingEdits = this.state.pendingEdits.map((edit) =>
      edit.id === editId ? { ...edit, status } : edit
    );
    this.setState({ pendingEdits });
  }

  /** Reverts an edit that was undone or rejected. */
  discardEdit(editId: string): void {
    this.storage.writeRows([createRow('edits', editId, null)]);
    this.rebaseEdits({ pendingEdits: this.state.pendingEdits.filter(({ id }) => id !== editId) });
  }

  /** Stores `page`. The last page of a sync includes the result of every accepted edit. */
  async applyPage({ cursor, hasMore, ...changes }: ChangesPage): Promise<void> {
    const { pendingEdits } = this.state;
    const isConfirmed = ({ status }: PendingEdit) => !hasMore && status === 'accepted';
    const checkpoint = {
      cursor,
      hasCompletedSync: this.state.checkpoint.hasCompletedSync || !hasMore,
    };
    this.confirmedEditRows.push(
      ...pendingEdits.filter(isConfirmed).map(({ id }) => createRow('edits', id, null))
    );
    this.storeChanges(changes, {
      checkpoint,
      pendingEdits: pendingEdits.filter((edit) => !isConfirmed(edit)),
    });
    this.writeScanBodies(changes.scans);

    // The stored cursor must not pass a record that a full disk has refused.
    if (await this.storage.flushRows()) {
      this.storage.writeRows([
        createCheckpointRow(checkpoint),
        ...this.confirmedEditRows.splice(0),
      ]);
    }
  }

  /** Stores a scan that has just finished on this phone, ahead of the sync that delivers it. */
  addScan(scan: Scan, now: Date): void {
    if (this.serverData.scans[scan.id] || this.deletedScanIds.has(scan.id)) return;
    const account = predictAccount(this.serverData, scan, now);
    this.cacheScan(scan);
    this.storeChanges({ ...EMPTY_COLLECTIONS, account, scans: { [scan.id]: scan } });
    setTimeout(() => {
      if (this.state.cachedScans[scan.id] === scan) this.writeScanBodies({ [scan.id]: scan });
    }, NEW_SCAN_DELAY_MS);
  }

  /**
   * Resolves to the stored scan, or to undefined if it is deleted. A missing or corrupt row is
   * replaced with the result of `downloadScan`.
   */
  async readScan(
    scanId: string,
    downloadScan: (scanId: string) => Promise<Scan | undefined>
  ): Promise<Scan | undefined> {
    const entry = this.serverData.scans[scanId];
    const cachedScan = this.state.cachedScans[scanId];
    if (!entry || cachedScan) return cachedScan;

    const storedScan = await this.storage
      .readRows([getRowKey('scanBodies', scanId)])
      .then(([row]) => decodeScan(row?.[1] ?? ''))
      .catch(() => undefined);
    const scan = storedScan ?? (await downloadScan(scanId));
    // A sync can replace or delete the scan during the read.
    if (this.serverData.scans[scanId] !== entry) return this.readScan(scanId, downloadScan);
    if (scan && !storedScan) this.writeScanBodies({ [scanId]: scan });
    return scan;
  }

  cacheScan(scan: Scan): void {
    if (this.state.cachedScans[scan.id] === scan) return;
    const recentEntries = Object.entries(this.state.cachedScans).slice(1 - MAX_CACHED_SCAN_COUNT);
    this.setState({ cachedScans: { ...Object.fromEntries(recentEntries), [scan.id]: scan } });
  }

  setBestPick(scanId: string, bestPick: ScanEntry['bestPick']): void {
    const previousEntry = this.serverData.scans[scanId];
    if (!previousEntry) return;
    const entry = { ...previousEntry, bestPick };
    this.storage.writeRows([createRow('scans', scanId, entry)]);
    this.serverData = { ...this.serverData, scans: { ...this.serverData.scans, [scanId]: entry } };
    this.rebaseEdits();
  }

  private storeChanges(
    page: Omit<ChangesPage, 'cursor' | 'hasMore'>,
    stateChanges?: Partial<ReplicaState>
  ): void {
    let { cachedScans } = this.state;
    const scans: RecordChanges<ScanEntry> = {};
    for (const [scanId, scan] of Object.entries(page.scans)) {
      scans[scanId] = scan && createScanEntry(scan);
      if (!scan) this.deletedScanIds.add(scanId);
      const cachedScan = cachedScans[scanId];
      if (cachedScan)
        cachedScans = mergeRecords(cachedScans, { [scanId]: reuseIfEqual(cachedScan, scan) });
    }
    const changes = { ...page, scans };
    this.storage.writeRows(createChangeRows(changes));
    this.serverData = applyChanges(this.serverData, changes);
    this.rebaseEdits({ ...stateChanges, cachedScans });
  }

  private writeScanBodies(scans: RecordChanges<Scan>): void {
    this.storage.writeRows(
      Object.entries(scans).map(([scanId, scan]) => [
        getRowKey('scanBodies', scanId),
        scan && encodeScan(scan),
      ])
    );
  }

  private rebaseEdits(stateChanges?: Partial<ReplicaState>): void {
    const pendingEdits = stateChanges?.pendingEdits ?? this.state.pendingEdits;
    this.setState({ ...stateChanges, data: pendingEdits.reduce(applyEdit, this.serverData) });
  }

  private setState(stateChanges: Partial<ReplicaState>): void {
    this.state = { ...this.state, ...stateChanges };
    this.onChange(this.state);
  }
}

/**
 * Returns the account as the finished `scan` implies it. The scan's exclusions are added to the
 * profile, because they can include an allergy from another phone that no sync has delivered yet.
 */
function predictAccount({ user, profile, usage }: Account, scan: Scan, now: Date): Account {
  const { allergens, restrictions } = scan.scoredProfile;
  const periodStart = getPeriodStart(now);
  const currentUsage = usage.periodStart < periodStart ? { periodStart, scansUsed: 0 } : usage;
  return {
    user,
    profile: mergeProfile(
      profile,
      { allergens, restrictions },
      { allergens: [], restrictions: [] }
    ),
    usage: { ...currentUsage, scansUsed: currentUsage.scansUsed + Number(scan.countsTowardLimit) },
  };
}
