import type { Billing } from './billing/billing';
import type { PhotoService } from './capture/photoService';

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

/** The external dependencies of the data layer. */
export interface DataDependencies {
  apiUrl: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  /** Returns a random UUID. */
  generateId: () => string;
  clock: { now: () => Date };
}

/** The pages that both app stores require a subscription app to link to. */
export interface LegalUrls {
  terms: string;
  privacy: string;
}

/** The external dependencies of the app, which the entry point passes to `createApp`. */
export interface AppDependencies extends DataDependencies {
  billing: Billing;
  photoService: PhotoService;
  legalUrls: LegalUrls;
}
