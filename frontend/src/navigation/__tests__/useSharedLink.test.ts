import { act, renderHook } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { useShareIntent } from 'expo-share-intent';

import { useSharedLink } from '../useSharedLink';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-share-intent', () => ({ useShareIntent: jest.fn() }));

const MENU_URL = 'https://example.com/Fish%20%26%20Chips.pdf?table=4&lang=en';
const DEEP_LINK = `dishvane://analyze?url=${encodeURIComponent(MENU_URL)}`;

function setShareIntent(text) {
  useShareIntent.mockReturnValue({
    hasShareIntent: text !== null,
    shareIntent: { text },
    resetShareIntent: () => setShareIntent(null),
  });
}

beforeEach(() => {
  getLinkingURL.mockReturnValue(null);
  addEventListener.mockReturnValue({ remove: jest.fn() });
  setShareIntent(null);
});

test.each([
  [DEEP_LINK, MENU_URL],
  [`exp://localhost:8081/--/analyze?url=${encodeURIComponent(MENU_URL)}`, MENU_URL],
  ['dishvane://analyze', ''],
  ['dishvane://dataUrl=dishvaneShareKey#weburl', null],
  [null, null],
])('a cold start from %j yields %j', (launchUrl, expectedLink) => {
  getLinkingURL.mockReturnValue(launchUrl);
  expect(renderHook(useSharedLink).result.current.sharedLink).toBe(expectedLink);
});

test('the running app receives the same deep link again after it was cleared', () => {
  getLinkingURL.mockReturnValue(DEEP_LINK);
  const { result } = renderHook(useSharedLink);
  act(() => result.current.clearSharedLink());
  expect(result.current.sharedLink).toBeNull();

  const [, listener] = addEventListener.mock.lastCall;
  act(() => listener({ url: DEEP_LINK }));
  expect(result.current.sharedLink).toBe(MENU_URL);
});

test('shared text is held after the library has reset its intent', () => {
  setShareIntent(`Dinner? ${MENU_URL}`);
  const { result, rerender } = renderHook(useSharedLink);
  rerender();
  expect(useShareIntent.mock.results.at(-1).value.hasShareIntent).toBe(false);
  expect(result.current.sharedLink).toBe(`Dinner? ${MENU_URL}`);
});
