export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  clearToken: () => Promise<void>;
}

/** The part of AsyncStorage's interface that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

/** The outside parts of the data layer, which the entry point passes in. */
export interface AppDependencies {
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  generateId: () => string;
  clock: { now: () => Date };
}
