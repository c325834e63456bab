import { addEventListener, getLinkingURL } from 'expo-linking';
import { useShareIntent } from 'expo-share-intent';
import { useCallback, useEffect, useState } from 'react';

/** Matches dishvane://analyze and, in development, a path that ends in /analyze. */
const ANALYZE_LINK_PATTERN = /^[^?#]*\/analyze\/?(?:\?(.*))?$/i;

/** Returns the `url` parameter of an analyze link ('' if absent), or null for any other link. */
function parseDeepLink(deepLink: string | null): string | null {
  const match = ANALYZE_LINK_PATTERN.exec(deepLink ?? '');
  // Linking.parse() decodes parameters twice, which corrupts the escapes of a nested URL.
  return match && (new URLSearchParams(match[1]).get('url') ?? '');
}

/** Holds the text that a deep link or the share sheet delivered until it is cleared. */
export function useSharedLink(): { sharedLink: string | null; clearSharedLink: () => void } {
  const [sharedLink, setSharedLink] = useState(() => parseDeepLink(getLinkingURL()));
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent();

  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) =>
      setSharedLink((pendingLink) => parseDeepLink(url) ?? pendingLink)
    );
    return () => subscription.remove();
  }, []);

  // The library drops an intent when the app is backgrounded, as it is to read the sign-in code.
  useEffect(() => {
    if (!hasShareIntent) return;
    setSharedLink(shareIntent.text ?? '');
    resetShareIntent();
  }, [hasShareIntent, shareIntent, resetShareIntent]);

  const clearSharedLink = useCallback(() => setSharedLink(null), []);
  return { sharedLink, clearSharedLink };
}
