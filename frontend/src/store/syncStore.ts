import { editSchema, type Account, type Edit } from '@dishvane/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openAccountSession, type AccountSession } from '../services/offline/accountSession';
import type { ReplicaState } from '../services/offline/replica';
import type { StoreContext } from './storeContext';

const FLUSH_TIMEOUT_MS = 5000;

interface SyncState {
  isOnline: boolean;
  /** Null while signed out, as is `replicaState`. The other stores derive their data from both. */
  session: AccountSession | null;
  replicaState: ReplicaState | null;
  unsentEditCount: number;
  /** False until this phone has downloaded all of the account's data once. */
  hasCompletedSync: boolean;
  setOnline: (isOnline: boolean) => void;
  openSession: (userId: string, fetchedAccount?: Account) => Promise<void>;
  closeSession: AccountSession['close'];
  /** Applies `edit` at once and queues it. `undoText` holds it while a message offers Undo. */
  enqueueEdit: (edit: Edit, undoText?: string) => void;
  /** Sends the queued edits and downloads all changes. Never rejects. */
  synchronize: () => Promise<void>;
  /** Resolves when no edit is unsent, the attempt has failed or `FLUSH_TIMEOUT_MS` has passed. */
  flushEdits: () => Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

function deriveState(replicaState: ReplicaState | null) {
  return {
    replicaState,
    unsentEditCount:
      replicaState?.pendingEdits.filter(({ status }) => status !== 'accepted').length ?? 0,
    hasCompletedSync: replicaState?.checkpoint.hasCompletedSync ?? false,
  };
}

export function createSyncStore(context: StoreContext): SyncStore {
  const { showMessage, dismissMessage } = context.messages.getState();
  let undoMessageId: number | undefined;

  function releaseHeldEdit(): void {
    if (undoMessageId !== undefined) dismissMessage(undoMessageId);
  }

  function offerUndo({ replica, synchronize }: AccountSession, editId: string, text: string): void {
    let isHeld = true;
    undoMessageId = showMessage({
      text,
      action: {
        label: 'Undo',
        onPress() {
          if (isHeld) replica.discardEdit(editId);
        },
      },
      onDismiss() {
        isHeld = false;
        replica.setEditStatus(editId, 'unsent');
        void synchronize();
      },
    });
  }

  return createStore<SyncState>()((set, get, store) => ({
    isOnline: true,
    session: null,
    ...deriveState(null),

    setOnline(isOnline) {
      if (isOnline === get().isOnline) return;
      set({ isOnline });
      void get().synchronize();
    },

    async openSession(userId, fetchedAccount) {
      const session = await openAccountSession({
        userId,
        fetchedAccount,
        apiClient: context.apiClient,
        keyValueStorage: context.keyValueStorage,
        isOnline: () => get().isOnline,
        onChange: (replicaState) => set(deriveState(replicaState)),
        onMessage: (text) => showMessage({ text }),
      });
      set({ session, ...deriveState(session.replica.state) });
      void session.synchronize();
    },

    async closeSession(options) {
      const closing = get().session?.close(options);
      set({ session: null, ...deriveState(null) });
      await closing;
    },

    enqueueEdit(edit, undoText) {
      const { session } = get();
      if (!session) return;
      const queuedEdit = {
        id: context.generateId(),
        createdAt: context.clock.now().toISOString(),
        edit: editSchema.parse(edit),
      };
      releaseHeldEdit();
      session.replica.enqueueEdit(queuedEdit, undoText ? 'held' : 'unsent');
      if (undoText) offerUndo(session, queuedEdit.id, undoText);
      else void session.synchronize();
    },

    async synchronize() {
      await get().session?.synchronize();
    },

    async flushEdits() {
      releaseHeldEdit();
      if (get().unsentEditCount === 0) return;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(stopWaiting, FLUSH_TIMEOUT_MS);
        const unsubscribe = store.subscribe(({ unsentEditCount }) => {
          if (unsentEditCount === 0) stopWaiting();
        });
        function stopWaiting(): void {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        }
        void get().synchronize().then(stopWaiting);
      });
    },
  }));
}
