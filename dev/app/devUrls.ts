import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { LegalUrls } from '@/services/dependencies';

declare global {
  /** Set by browser tests before the app loads, so that one export works with any server. */
  var dishvaneApiUrl: string | undefined;
}

const DEFAULT_API_PORT = '4000';

/** Returns the origin that served the app: the page's, or in Expo Go the Expo dev server's. */
function getAppOrigin(): string {
  return Platform.OS === 'web' ? location.origin : `http://${Constants.expoConfig?.hostUri}`;
}

export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return (
    globalThis.dishvaneApiUrl ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${new URL(getAppOrigin()).hostname}:${port}`
  );
}

/** Both links open dev/public/legal.html. */
export function getLegalUrls(): LegalUrls {
  const pageUrl = `${getAppOrigin()}/legal.html`;
  return { terms: pageUrl, privacy: pageUrl };
}
