import type { ApiClient } from '../services/api/client';
import type { AppDependencies } from '../services/dependencies';
import type { MessageStore } from './messageStore';

/** What every store factory receives. */
export interface StoreContext extends AppDependencies {
  apiClient: ApiClient;
  messages: MessageStore;
}
