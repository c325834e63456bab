import type { ProfileFields } from '@dishvane/core';
import { test as baseTest, expect } from '@playwright/test';

import type { SignedInClient } from '../../dev/server/apiClient';
import { startDevServer, type DevServer } from '../../dev/server/devServer';
import { setApiUrl, storeToken } from './browser';

interface TestFixtures {
  /** The server that the app talks to. Override it for a test that needs other options. */
  server: DevServer;
  /** Creates an onboarded account through the API. */
  createDiner: (profile?: Partial<ProfileFields>) => Promise<SignedInClient>;
  /** Opens the app with the session of `diner`, and waits for Home. */
  openApp: (diner: SignedInClient) => Promise<void>;
  /** Signs in through the Welcome screen, which must be open, with the mailed code. */
  signIn: (email: string) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { workerServer: DevServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
    async ({}, provide) => {
      const server = await startDevServer({ settings: { PHOTO_CONCURRENCY: 1 } });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  server: ({ workerServer }, provide) => provide(workerServer),

  context: async ({ context, server }, provide) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    // When E2E_APP_URL is an Expo dev server, a saved file would reload the page during a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await setApiUrl(context, server.url);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  createDiner: ({ server }, provide) =>
    provide(async (profile) => {
      const diner = await server.signIn();
      const response = await diner.request('PATCH', '/profile', { allergens: [], ...profile });
      expect(response.status).toBe(200);
      return diner;
    }),

  openApp: ({ page, baseURL }, provide) =>
    provide(async (diner) => {
      await storeToken(page, baseURL ?? '', diner.token);
      await page.goto('/');
      await expect(page.getByRole('heading', { name: "What's on the menu?" })).toBeVisible();
    }),

  signIn: ({ page, server }, provide) =>
    provide(async (email) => {
      await page.getByRole('textbox', { name: 'Email' }).fill(email);
      await page.getByRole('button', { name: 'Email me a code' }).click();
      const code = await server.inbox.waitForCode(email);
      await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
    }),
});

export { expect };
