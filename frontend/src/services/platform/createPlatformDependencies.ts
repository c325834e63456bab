import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';

import { API_ROUTES } from '../api/routes';
import type { DataDependencies, Connectivity } from '../dependencies';

function createConnectivity(apiUrl: string): Connectivity {
  // NetInfo's default reachabilityUrl belongs to a third party, and configure() drops listeners,
  // so this call must precede every other use of NetInfo.
  NetInfo.configure({
    reachabilityUrl: apiUrl + API_ROUTES.health,
    // A 503 comes from a server that is reachable, and its requests report their own errors.
    reachabilityTest: ({ status }) => Promise.resolve(status === 200 || status === 503),
    useNativeReachability: false,
  });
  return {
    // Both fields are null until the first result, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false)
      ),
  };
}

/** Returns the platform's implementation of every dependency except the token storage. */
export function createPlatformDependencies(apiUrl: string): Omit<DataDependencies, 'tokenStorage'> {
  return {
    apiUrl,
    keyValueStorage: AsyncStorage,
    connectivity: createConnectivity(apiUrl),
    generateId: randomUUID,
    clock: { now: () => new Date() },
  };
}
