import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '@/services/dependencies';

const TOKEN_KEY = 'dishvane.token';

/** Stands in for expo-secure-store, which has no browser implementation. */
export const browserTokenStorage: TokenStorage = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clearToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

/** Stands in for AsyncStorage, whose browser implementation holds only 5 MB, using IndexedDB. */
export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
};
