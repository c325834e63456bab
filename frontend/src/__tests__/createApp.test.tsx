import { DEFAULT_PROFILE, getPeriodStart } from '@dishvane/core';
import { buildDish, buildScan } from '@dishvane/core/testing';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { AppState } from 'react-native';

import { createApp } from '@/createApp';
import { createApiClient } from '@/services/api/client';

import { createFakeBilling } from '../../../dev/billing.fake';

jest.mock('@/services/api/client');
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-share-intent', () => ({ useShareIntent: () => ({ hasShareIntent: false }) }));
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => [{ status: 'granted' }, jest.fn(), jest.fn()],
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/menu.heic' }] }),
}));

configure({ asyncUtilTimeout: 30_000 });

const scanId = crypto.randomUUID();
const scan = buildScan({ id: scanId, dishes: [buildDish({ scanId, name: 'GRILLED SALMON' })] });
const { userId, createdAt } = scan;
const account = {
  user: {
    id: userId,
    email: 'diner@example.com',
    createdAt,
    premiumUntil: null,
    isOnboarded: false,
  },
  profile: { ...DEFAULT_PROFILE, userId, updatedAt: createdAt },
  usage: { periodStart: getPeriodStart(new Date(createdAt)), scansUsed: 0 },
};
const RESPONSES = {
  '/auth/code/request': null,
  '/auth/code/verify': { token: 'token' },
  '/me': account,
  '/sync/changes': {
    account,
    scans: {},
    favorites: {},
    orders: {},
    feedback: {},
    cursor: 0,
    hasMore: false,
  },
  '/scans': { id: scanId },
  [`/scans/${scanId}`]: scan,
};

/** Requests with edits fail, so the edits stay queued and applied. */
function renderApp(photoService) {
  createApiClient.mockReturnValue({
    setToken: jest.fn(),
    request: async ({ url }) =>
      url in RESPONSES ? RESPONSES[url] : Promise.reject(new Error(url)),
  });
  const dependencies = {
    tokenStorage: { getToken: async () => null, setToken: jest.fn(), clearToken: jest.fn() },
    keyValueStorage: {
      getAllKeys: async () => [],
      multiGet: async () => [],
      multiSet: async () => undefined,
      multiRemove: async () => undefined,
    },
    connectivity: { subscribe: jest.fn() },
    generateId: () => crypto.randomUUID(),
    clock: { now: () => new Date() },
  };
  const App = createApp({
    ...dependencies,
    billing: createFakeBilling(dependencies),
    photoService,
  });
  render(<App />);
}

async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function resumeAppAt(date) {
  jest.setSystemTime(date);
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });
}

// The browser tests render react-native-web. This test renders React Native's own components.
test('the screens render on React Native, from sign-in to sign-out', async () => {
  jest.useFakeTimers({ now: new Date(createdAt) });
  const photoService = {
    compressPhoto: async () => 'file:///cache/page.jpg',
    appendPhoto: jest.fn(),
    deletePhoto: jest.fn(),
  };
  renderApp(photoService);

  await userEvent.paste(await screen.findByLabelText('Email'), account.user.email);
  await pressControl('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await pressControl('Next');
  await pressControl('None', 'checkbox');
  for (const label of ['Next', 'Next', 'Next', 'Finish']) await pressControl(label);

  for (const label of ['Open camera', 'Choose from library', 'Analyze']) await pressControl(label);
  await pressControl(/^All dishes/, 'tab');
  // The queries also find the card in the hidden Top picks tab.
  await userEvent.press(screen.getAllByRole('button', { name: /^Grilled Salmon, Score/ }).at(-1));
  await pressControl('Favorite', 'checkbox');
  await pressControl('Add to My Orders');
  await pressControl('In My Orders');
  await pressControl('Edit Grilled Salmon');
  await userEvent.paste(await screen.findByLabelText('Note'), 'No butter');
  await pressControl('Save');
  expect(await screen.findByText('No butter')).toBeOnTheScreen();
  expect(photoService.deletePhoto.mock.calls).toEqual([
    ['file:///cache/menu.heic'],
    ['file:///cache/page.jpg'],
  ]);

  await pressControl('History', 'tab');
  expect(await screen.findByRole('button', { name: /^Corner Grill, Today/ })).toBeOnTheScreen();
  await resumeAppAt(addDays(createdAt, 1));
  await pressControl(/^Corner Grill, Yesterday/);
  await pressControl('Filter');
  expect(await screen.findByText('Hide conflicts')).toBeOnTheScreen();
  await pressControl('Back');

  await pressControl('Profile', 'tab');
  for (const label of [/Diet style/, 'Back', /Macro targets/]) await pressControl(label);
  expect(await screen.findByText(/^Subscribe for/)).toBeOnTheScreen();
  for (const label of ['Close', 'Sign out', 'Sign out anyway']) await pressControl(label);
  expect(await screen.findByText('Know what to order')).toBeOnTheScreen();
});
