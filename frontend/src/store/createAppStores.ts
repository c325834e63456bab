import type { AppDependencies } from '../services/dependencies';
import { createAnalysisStore } from './analysisStore';
import { createBillingStore } from './billingStore';
import { createDataStores } from './createDataStores';
import { createPageStore } from './pageStore';

export type AppStores = ReturnType<typeof createAppStores>;

/** Creates every store, and passes on the dependencies that screens use directly. */
export function createAppStores(dependencies: AppDependencies) {
  const { billing, photoService, legalUrls } = dependencies;
  const dataStores = createDataStores(dependencies);
  return {
    ...dataStores,
    billing: createBillingStore(billing, dataStores),
    pages: createPageStore(photoService, dataStores.messages),
    analysis: createAnalysisStore({ ...dependencies, apiClient: dataStores.apiClient }, dataStores),
    legalUrls,
    openSettings: photoService.openSettings,
  };
}
