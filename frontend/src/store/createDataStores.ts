import { createApiClient } from '../services/api/client';
import type { DataDependencies } from '../services/dependencies';
import { createAccountStore } from './accountStore';
import { createAuthStore } from './authStore';
import { createMessageStore } from './messageStore';
import { createSavedStore } from './savedStore';
import { createScanStore } from './scanStore';
import { createSettingsStore } from './settingsStore';
import type { StoreContext } from './storeContext';
import { createSyncStore } from './syncStore';

export type DataStores = ReturnType<typeof createDataStores>;

/** Creates the data layer. It imports nothing from React Native, so it also runs in Node.js. */
export function createDataStores(dependencies: DataDependencies) {
  const messages = createMessageStore();
  const apiClient = createApiClient(dependencies.apiUrl, handleUnauthorized);
  const context: StoreContext = { ...dependencies, apiClient, messages };
  const settings = createSettingsStore(context);
  const sync = createSyncStore(context);
  const auth = createAuthStore(context, sync);
  const account = createAccountStore(context, sync);
  const saved = createSavedStore(context, sync);
  const scans = createScanStore(context, { sync, account, saved });

  function handleUnauthorized(): void {
    void auth.getState().expireSession();
  }

  /** Restores settings and session, and starts the sync. Call it once. */
  async function start(): Promise<void> {
    dependencies.connectivity.subscribe(sync.getState().setOnline);
    await settings.getState().restoreSettings();
    await auth.getState().restoreSession();
  }

  return {
    apiClient,
    messages,
    settings,
    sync,
    auth,
    account,
    saved,
    scans,
    start,
  };
}
