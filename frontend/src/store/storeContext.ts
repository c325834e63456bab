import type { ApiClient } from '../services/api/client';
import type { DataDependencies } from '../services/dependencies';
import type { MessageStore } from './messageStore';

/** What every store factory receives. */
export interface StoreContext extends DataDependencies {
  apiClient: ApiClient;
  messages: MessageStore;
}
