import type { Account, Scan } from '@dishvane/core';

import type { ApiClient } from '../api/client';
import { fetchAccount } from '../api/endpoints/account';
import { fetchScan } from '../api/endpoints/sync';
import type { KeyValueStorage } from '../dependencies';
import { AccountStorage } from '../storage/accountStorage';
import { Replica, type ReplicaState } from './replica';
import { createAccountRow, eraseReplicaRows, loadReplicaRows } from './replicaRows';
import { createSyncEngine, type SyncEngine } from './syncEngine';
import {
  CORRUPT_EDIT_MESSAGE,
  CORRUPT_RECORD_MESSAGE,
  getRejectionMessage,
  STORAGE_FULL_MESSAGE,
} from './syncMessages';

interface AccountSessionOptions {
  userId: string;
  /** The account as the server just returned it. Without it, the stored one is used. */
  fetchedAccount: Account | undefined;
  apiClient: ApiClient;
  keyValueStorage: KeyValueStorage;
  isOnline: () => boolean;
  onChange: (state: ReplicaState) => void;
  onMessage: (text: string) => void;
}

export interface AccountSession extends SyncEngine {
  replica: Replica;
  /** Resolves to undefined if the scan is deleted, or damaged and not downloadable. */
  readScan: (scanId: string) => Promise<Scan | undefined>;
  /** Stops the sync, and erases the account's rows from the phone. */
  close: (options: { keepsQueue: boolean }) => Promise<void>;
}

/** Loads the replica of `userId` and connects it to the server. Needs no network if it is stored. */
export async function openAccountSession(options: AccountSessionOptions): Promise<AccountSession> {
  const { apiClient, isOnline, onMessage } = options;
  const abortController = new AbortController();
  const { signal } = abortController;
  const pendingReads = new Map<string, Promise<Scan | undefined>>();
  let hasReportedWriteError = false;
  const storage = new AccountStorage(options.keyValueStorage, options.userId, () => {
    if (!hasReportedWriteError) onMessage(STORAGE_FULL_MESSAGE);
    hasReportedWriteError = true;
  });

  const storedReplica = await loadReplicaRows(storage);
  const { corruptTables } = storedReplica;
  if (corruptTables.size > 0)
    onMessage(corruptTables.has('edits') ? CORRUPT_EDIT_MESSAGE : CORRUPT_RECORD_MESSAGE);
  const account =
    options.fetchedAccount ?? storedReplica.account ?? (await fetchAccount(apiClient));
  if (account !== storedReplica.account) storage.writeRows([createAccountRow(account)]);

  const replica = new Replica(storage, { ...storedReplica, account }, (state) => {
    if (!signal.aborted) options.onChange(state);
  });

  async function downloadScan(scanId: string): Promise<Scan | undefined> {
    return isOnline() ? fetchScan(apiClient, scanId, signal).catch(() => undefined) : undefined;
  }

  /** Overlapping calls, such as those at the start and the end of a tap, share one read. */
  function readScan(scanId: string): Promise<Scan | undefined> {
    const read =
      pendingReads.get(scanId) ??
      replica.readScan(scanId, downloadScan).finally(() => pendingReads.delete(scanId));
    pendingReads.set(scanId, read);
    return read;
  }

  return {
    ...createSyncEngine({
      apiClient,
      replica,
      signal,
      isOnline,
      onEditRejected: (edit, error) => onMessage(getRejectionMessage(edit, error)),
    }),
    replica,
    readScan,
    close(closeOptions) {
      abortController.abort();
      return eraseReplicaRows(storage, closeOptions);
    },
  };
}
