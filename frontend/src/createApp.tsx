import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppFrame } from '@/components/app/AppFrame';
import { LegalUrlsContext, type LegalUrls } from '@/config/legalUrls';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Billing } from '@/services/billing/billing';
import type { PhotoService } from '@/services/capture/photoService';
import type { AppDependencies } from '@/services/dependencies';
import { createAppStores, StoreProvider, useSettingsStore } from '@/store';
import { createBillingStore } from '@/store/billingStore';
import { createScanFlowStores, ScanFlowContext } from '@/store/scanFlow';
import { BillingStoreContext } from '@/store/useBillingStore';
import { ThemeProvider } from '@/theme';

interface EntryDependencies extends AppDependencies {
  billing: Billing;
  photoService: PhotoService;
  legalUrls: LegalUrls;
}

function ThemedApp() {
  const themePreference = useSettingsStore((state) => state.themePreference);
  return (
    <ThemeProvider mode={themePreference}>
      <AppFrame>
        <RootNavigator />
      </AppFrame>
    </ThemeProvider>
  );
}

/** Starts the stores on `dependencies` and returns the root component. */
export function createApp(dependencies: EntryDependencies): ComponentType {
  void preventAutoHideAsync();
  const stores = createAppStores(dependencies);
  const billingStore = createBillingStore(dependencies.billing, stores);
  const scanFlowStores = createScanFlowStores(dependencies, stores);
  void stores.start();

  return function App() {
    return (
      <StoreProvider stores={stores}>
        <LegalUrlsContext value={dependencies.legalUrls}>
          <BillingStoreContext value={billingStore}>
            <ScanFlowContext value={scanFlowStores}>
              <ThemedApp />
            </ScanFlowContext>
          </BillingStoreContext>
        </LegalUrlsContext>
      </StoreProvider>
    );
  };
}
