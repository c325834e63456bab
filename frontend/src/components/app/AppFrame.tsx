import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createPaperTheme, useTheme } from '@/theme';

import { ErrorBoundary } from './ErrorBoundary';
import { MessageSnackbar } from './MessageSnackbar';
import { OfflineBanner } from './OfflineBanner';

/** The library providers and the global elements around the navigator. */
export function AppFrame({ children }: { children: ReactNode }) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={paperTheme}>
          <StatusBar style={theme.isDark ? 'light' : 'dark'} />
          <OfflineBanner>
            <ErrorBoundary>{children}</ErrorBoundary>
          </OfflineBanner>
          <MessageSnackbar />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
