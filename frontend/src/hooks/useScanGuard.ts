import { useNavigation } from '@react-navigation/native';

import { useAccountStore, useSyncStore } from '@/store';

/** The checks that precede every scan. Callers disable their control while `isOffline`. */
export function useScanGuard() {
  const navigation = useNavigation();
  const isOffline = useSyncStore((state) => !state.isOnline);
  const isLimitReached = useAccountStore((state) => state.remainingScanCount === 0);

  /** Runs `action` unless the phone is offline. At the scan limit, opens the Paywall instead. */
  function guardScan(action: () => void): void {
    if (isOffline) return;
    if (isLimitReached) navigation.navigate('Paywall');
    else action();
  }

  function openScanScreen(screenName: 'ScanMenu' | 'AnalyzeLink'): void {
    guardScan(() => navigation.navigate(screenName));
  }

  return { isOffline, guardScan, openScanScreen };
}
