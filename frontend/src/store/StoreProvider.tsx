import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import type { AppStores } from './createAppStores';

const StoresContext = createContext<AppStores | null>(null);

export function StoreProvider({ stores, children }: PropsWithChildren<{ stores: AppStores }>) {
  useEffect(() => {
    const { synchronize, flushEdits } = stores.sync.getState();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        stores.scans.getState().refreshToday();
        void synchronize();
      } else if (appState === 'background') {
        void flushEdits();
      }
    });
    return () => subscription.remove();
  }, [stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}

export function useStores(): AppStores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoreProvider ancestor.');
  return stores;
}

function createSelectorHook<State>(getStore: (stores: AppStores) => StoreApi<State>) {
  return function useSelector<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useStores()), selector);
  };
}

export const useAccountStore = createSelectorHook((stores) => stores.account);
export const useAnalysisStore = createSelectorHook((stores) => stores.analysis);
export const useAuthStore = createSelectorHook((stores) => stores.auth);
export const useBillingStore = createSelectorHook((stores) => stores.billing);
export const useMessageStore = createSelectorHook((stores) => stores.messages);
export const usePageStore = createSelectorHook((stores) => stores.pages);
export const useSavedStore = createSelectorHook((stores) => stores.saved);
export const useScanStore = createSelectorHook((stores) => stores.scans);
export const useSettingsStore = createSelectorHook((stores) => stores.settings);
export const useSyncStore = createSelectorHook((stores) => stores.sync);
