import type { Edit } from '@dishvane/core';

import type { ApiClient } from '../api/client';
import { fetchChanges, sendEdit } from '../api/endpoints/sync';
import { hasErrorCode, type ErrorCode } from '../api/errors';
import type { PendingEdit, Replica } from './replica';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Responses that a retry cannot change. After any other failure the edit stays queued. */
const REJECTION_CODES: ErrorCode[] = ['invalid_request', 'not_found', 'payload_too_large'];

interface SyncEngineOptions {
  apiClient: ApiClient;
  replica: Replica;
  /** Aborting it cancels the current request and stops the engine. */
  signal: AbortSignal;
  isOnline: () => boolean;
  onEditRejected: (edit: Edit, error: unknown) => void;
}

export interface SyncEngine {
  /**
   * Sends the queued edits, then stores one page of changes; resolves to the page's `hasMore`.
   * Rounds never overlap, and callers share the round that has not started yet.
   */
  requestRound: () => Promise<boolean>;
  /** Runs rounds up to the last page. A failure schedules a retry instead of rejecting. */
  synchronize: () => Promise<void>;
}

export function createSyncEngine({
  apiClient,
  replica,
  signal,
  isOnline,
  onEditRejected,
}: SyncEngineOptions): SyncEngine {
  let lastRound: Promise<unknown> = Promise.resolve();
  let nextRound: Promise<boolean> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  function findNextEdit(): PendingEdit | undefined {
    const nextEdit = replica.state.pendingEdits.find(({ status }) => status !== 'accepted');
    return nextEdit?.status === 'unsent' ? nextEdit : undefined;
  }

  async function pushEdits(): Promise<void> {
    for (let nextEdit = findNextEdit(); nextEdit; nextEdit = findNextEdit()) {
      const { id, createdAt, edit } = nextEdit;
      try {
        await sendEdit(apiClient, { id, createdAt, edit }, signal);
        replica.setEditStatus(id, 'accepted');
      } catch (error) {
        if (!hasErrorCode(error, ...REJECTION_CODES)) throw error;
        replica.discardEdit(id);
        onEditRejected(edit, error);
      }
    }
  }

  async function runRound(): Promise<boolean> {
    nextRound = undefined;
    // An edit that keeps failing must not hold back changes from other phones, such as an allergy.
    await pushEdits().catch(scheduleRetry);
    const page = await fetchChanges(apiClient, replica.state.checkpoint.cursor, signal);
    await replica.applyPage(page);
    return page.hasMore;
  }

  function requestRound(): Promise<boolean> {
    nextRound ??= lastRound.then(runRound, runRound);
    lastRound = nextRound;
    return nextRound;
  }

  function scheduleRetry(): void {
    if (signal.aborted || retryTimer !== undefined) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      void synchronize();
    }, retryDelayMs);
  }

  async function synchronize(): Promise<void> {
    try {
      let hasMore = true;
      while (hasMore && isOnline()) hasMore = await requestRound();
      if (retryTimer === undefined) retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      scheduleRetry();
    }
  }

  return { requestRound, synchronize };
}
