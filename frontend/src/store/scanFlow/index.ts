import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SubmissionDependencies } from '../../services/capture/scanSubmission';
import type { AppStores } from '../createAppStores';
import { createAnalysisStore, type AnalysisState } from './analysisStore';
import { createPageStore, type PageState } from './pageStore';

export type { AnalysisFailure } from './analysisStore';

export function createScanFlowStores(
  dependencies: Omit<SubmissionDependencies, 'apiClient'>,
  stores: AppStores
) {
  return {
    pages: createPageStore(dependencies.photoService, stores.messages),
    analysis: createAnalysisStore({ ...dependencies, apiClient: stores.apiClient }, stores),
    openSettings: dependencies.photoService.openSettings,
  };
}

export const ScanFlowContext = createContext<ReturnType<typeof createScanFlowStores> | null>(null);

export function useScanFlow() {
  const stores = use(ScanFlowContext);
  if (!stores) throw new Error('useScanFlow requires a ScanFlowContext ancestor.');
  return stores;
}

export function usePageStore<Selection>(selector: (state: PageState) => Selection): Selection {
  return useStore(useScanFlow().pages, selector);
}

export function useAnalysisStore<Selection>(
  selector: (state: AnalysisState) => Selection
): Selection {
  return useStore(useScanFlow().analysis, selector);
}
