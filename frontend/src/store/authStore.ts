import type { Account } from '@dishvane/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteAccount, fetchAccount } from '../services/api/endpoints/account';
import { requestSignInCode, revokeSession, verifySignInCode } from '../services/api/endpoints/auth';
import { STORAGE_FULL_MESSAGE } from '../services/offline/syncMessages';
import { createDeviceValue } from '../services/storage/deviceValue';
import type { StoreContext } from './storeContext';
import type { SyncStore } from './syncStore';

const SESSION_EXPIRED_MESSAGE = 'You were signed out. Please sign in again.';

interface AuthState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Opens the stored session, without a network if its account is stored too. Never rejects. */
  restoreSession: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  /** Tries to send the queued edits, then erases the account's data from this phone. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Signs out after the server refused the token. Only the account's queue stays stored. */
  expireSession: () => Promise<void>;
}

export function createAuthStore(context: StoreContext, sync: SyncStore): StoreApi<AuthState> {
  const { apiClient, tokenStorage, messages } = context;
  const { showMessage } = messages.getState();
  const tokenOwnerId = createDeviceValue(context.keyValueStorage, 'userId', z.string());
  /** A code is single-use, so its token is kept for a retry if loading the account fails. */
  let verification: { email: string; code: string; token: string } | undefined;

  async function openFetchedAccount(account: Account): Promise<void> {
    await tokenOwnerId
      .writeValue(account.user.id)
      .catch(() => showMessage({ text: STORAGE_FULL_MESSAGE }));
    await sync.getState().openSession(account.user.id, account);
  }

  async function openStoredSession(): Promise<boolean> {
    const [token, userId] = await Promise.all([tokenStorage.getToken(), tokenOwnerId.readValue()]);
    if (!token) return false;
    apiClient.setToken(token);
    // The iOS keychain keeps the token across a reinstall, which erases `userId`.
    if (userId) await sync.getState().openSession(userId);
    else await openFetchedAccount(await fetchAccount(apiClient));
    return true;
  }

  return createStore<AuthState>()((set, get) => {
    async function endSession(options = { keepsQueue: false }): Promise<void> {
      apiClient.setToken(null);
      messages.setState({ messages: [] });
      set({ status: 'signedOut' });
      await Promise.allSettled([
        sync.getState().closeSession(options),
        tokenStorage.clearToken(),
        tokenOwnerId.removeValue(),
      ]);
    }

    return {
      status: 'restoring',

      async restoreSession() {
        const isSignedIn = await openStoredSession().catch(() => false);
        set({ status: isSignedIn ? 'signedIn' : 'signedOut' });
      },

      requestCode: (email) => requestSignInCode(apiClient, email),

      async verifyCode(email, code) {
        if (verification?.email !== email || verification.code !== code) {
          const { token } = await verifySignInCode(apiClient, email, code);
          verification = { email, code, token };
        }
        const { token } = verification;
        apiClient.setToken(token);
        const account = await fetchAccount(apiClient);
        // At no moment may the stored token be paired with another account's id.
        await tokenOwnerId.removeValue();
        await tokenStorage.setToken(token);
        await openFetchedAccount(account);
        verification = undefined;
        set({ status: 'signedIn' });
      },

      async signOut() {
        await sync.getState().flushEdits();
        // Offline, the token cannot be revoked; it is erased here and expires on the server.
        revokeSession(apiClient).catch(() => undefined);
        await endSession();
      },

      async deleteAccount() {
        const { session } = sync.getState();
        await deleteAccount(apiClient);
        await endSession();
        // A concurrent request's 401 can close `session` first, which keeps its queue.
        await session?.close({ keepsQueue: false });
      },

      async expireSession() {
        const wasSignedIn = get().status === 'signedIn';
        const ending = endSession({ keepsQueue: true });
        if (wasSignedIn) showMessage({ text: SESSION_EXPIRED_MESSAGE });
        await ending;
      },
    };
  });
}
