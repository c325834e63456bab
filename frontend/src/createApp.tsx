import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppFrame } from '@/components/app/AppFrame';
import { preloadIconFont } from '@/components/base/Icon';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppDependencies } from '@/services/dependencies';
import { createAppStores, StoreProvider, useSettingsStore } from '@/store';
import { ThemeProvider } from '@/theme';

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
export function createApp(dependencies: AppDependencies): ComponentType {
  void preventAutoHideAsync();
  preloadIconFont();
  const stores = createAppStores(dependencies);
  void stores.start();

  return function App() {
    return (
      <StoreProvider stores={stores}>
        <ThemedApp />
      </StoreProvider>
    );
  };
}
