import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';

import { useAccountStore, useAuthStore } from '@/store';
import { createNavigationTheme, useTheme } from '@/theme';

import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignInNavigator } from './SignInNavigator';
import { useSharedLink } from './useSharedLink';

const NAVIGATORS = {
  signIn: SignInNavigator,
  onboarding: OnboardingNavigator,
  main: MainNavigator,
};
type Flow = keyof typeof NAVIGATORS;

/** Returns the flow that the session calls for, or null while the session is being restored. */
function useFlow(): Flow | null {
  const status = useAuthStore((state) => state.status);
  const isOnboarded = useAccountStore((state) => state.user?.isOnboarded);
  if (status === 'restoring') return null;
  if (status === 'signedOut' || isOnboarded === undefined) return 'signIn';
  return isOnboarded ? 'main' : 'onboarding';
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const flow = useFlow();
  const [readyFlow, setReadyFlow] = useState<Flow | null>(null);
  const { sharedLink, clearSharedLink } = useSharedLink();
  const isMainFlowReady = flow === 'main' && readyFlow === 'main';

  useEffect(() => {
    if (!isMainFlowReady || sharedLink === null) return;
    navigationRef.navigate('AnalyzeLink', { url: sharedLink });
    clearSharedLink();
  }, [isMainFlowReady, sharedLink, clearSharedLink, navigationRef]);

  if (flow === null) return null;
  const Navigator = NAVIGATORS[flow];
  return (
    <NavigationContainer
      key={flow}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setReadyFlow(flow);
        hideSplashScreen();
      }}
    >
      <Navigator />
    </NavigationContainer>
  );
}
