import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { BillingState } from './billingStore';

export const BillingStoreContext = createContext<StoreApi<BillingState> | null>(null);

export function useBillingStore<Selection>(
  selector: (state: BillingState) => Selection
): Selection {
  const store = use(BillingStoreContext);
  if (!store) throw new Error('useBillingStore requires a BillingStoreContext ancestor.');
  return useStore(store, selector);
}
