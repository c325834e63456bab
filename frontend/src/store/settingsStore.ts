import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { STORAGE_FULL_MESSAGE } from '../services/offline/syncMessages';
import { createDeviceValue } from '../services/storage/deviceValue';
import type { StoreContext } from './storeContext';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

interface SettingsState {
  themePreference: ThemePreference;
  setThemePreference: (themePreference: ThemePreference) => void;
  restoreSettings: () => Promise<void>;
}

export function createSettingsStore({
  keyValueStorage,
  messages,
}: StoreContext): StoreApi<SettingsState> {
  const storedTheme = createDeviceValue(keyValueStorage, 'theme', themePreferenceSchema);
  return createStore<SettingsState>()((set) => ({
    themePreference: 'system',
    setThemePreference(themePreference) {
      set({ themePreference });
      storedTheme
        .writeValue(themePreference)
        .catch(() => messages.getState().showMessage({ text: STORAGE_FULL_MESSAGE }));
    },
    async restoreSettings() {
      set({ themePreference: (await storedTheme.readValue()) ?? 'system' });
    },
  }));
}
