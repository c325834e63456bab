import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStorage } from '../dependencies';

const TOKEN_KEY = 'dishvane.token';

/** Keeps the session token in the iOS keychain or under an Android Keystore key. */
export const secureTokenStorage: TokenStorage = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  clearToken: () => deleteItemAsync(TOKEN_KEY),
};
