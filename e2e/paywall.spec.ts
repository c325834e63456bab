import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { BEHAVIOR_KEY, STORE_PURCHASE_KEY, type FakeBillingBehavior } from '../dev/billing.fake';
import type { ApiClient } from '../dev/server/apiClient';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getSampleMenuPath } from './support/sampleMenus';
import { analyzeSampleMenu, pickPhotos } from './support/scanning';

const MENU_PATH = getSampleMenuPath('thai-kitchen');
const VERIFY_ROUTE = '**/billing/verify';
const PREMIUM_MESSAGE = 'Premium is on.';

async function exhaustFreeScans(diner: ApiClient) {
  const image = await readFile(MENU_PATH);
  await Promise.all([1, 2, 3].map(() => diner.runScan([image])));
}

function setBillingBehavior(page: Page, behavior: FakeBillingBehavior) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [BEHAVIOR_KEY, behavior]
  );
}

async function openPaywall(page: Page) {
  await page.getByRole('button', { name: 'Go unlimited' }).click();
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
}

async function expectPremiumHome(page: Page, diner: ApiClient) {
  await expect(page.getByRole('heading', { name: "What's on the menu?" })).toBeVisible();
  await expect(page.getByText('left this month')).toBeHidden();
  expect((await diner.request('GET', '/me')).body).toMatchObject({ user: { tier: 'premium' } });
}

/** Pays in the store while the server is unreachable, so that it does not learn of the purchase. */
async function purchaseWithoutVerification(page: Page) {
  await page.route(VERIFY_ROUTE, (route) => route.abort());
  await openPaywall(page);
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByRole('alert')).toContainText("We couldn't confirm your purchase yet.");
  await page.unroute(VERIFY_ROUTE);
}

test('acceptance check 4: at the limit, Scan menu opens the Paywall and no camera', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  await exhaustFreeScans(diner);
  await openApp(diner);
  await expect(page.getByText('0 of 3 left this month')).toBeVisible();

  for (const name of ['Scan menu', 'Open camera', 'Analyze link']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByText("You've used your 3 free scans this month.")).toBeVisible();
    await expect(page.getByRole('button', { name: /library/i, includeHidden: true })).toHaveCount(
      0
    );
    await expect(page.locator('video')).toHaveCount(0);
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('acceptance check 11: a purchase hides the counter and lifts the limit', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  await exhaustFreeScans(diner);
  await openApp(diner);
  await openPaywall(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByText(/\$4\.99 is charged .* renews every month/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText(PREMIUM_MESSAGE)).toBeVisible();
  await expectPremiumHome(page, diner);

  await analyzeSampleMenu(page, 'thai-kitchen');
  await expect(page.getByRole('tab', { name: 'All dishes' })).toBeVisible({ timeout: 60_000 });
});

test('after a 402, a purchase returns to the photos', async ({ page, createDiner, openApp }) => {
  const diner = await createDiner();
  await openApp(diner);
  await page.getByRole('button', { name: 'Scan menu' }).click();
  await pickPhotos(page, MENU_PATH);
  await exhaustFreeScans(diner);
  await page.getByRole('button', { name: 'Analyze' }).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByRole('button', { name: 'Analyze' }).click();
  await expect(page.getByRole('tab', { name: 'All dishes' })).toBeVisible({ timeout: 60_000 });
});

test.describe('with a new free account', () => {
  let diner;

  test.beforeEach(async ({ page, createDiner, openApp }) => {
    await page.clock.install();
    diner = await createDiner();
    await openApp(diner);
  });

  test('acceptance check 12: Restore makes a reinstalled app premium', async ({ page, signIn }) => {
    await purchaseWithoutVerification(page);
    await page.goto('/legal.html');
    await page.evaluate(async (keptKey) => {
      for (const key of Object.keys(localStorage))
        if (key !== keptKey) localStorage.removeItem(key);
      for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name);
    }, STORE_PURCHASE_KEY);
    await page.goto('/');
    await signIn(diner.user.email);

    await openPaywall(page);
    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await expectPremiumHome(page, diner);
  });

  test('an unverified purchase is verified at the next start', async ({ page }) => {
    await purchaseWithoutVerification(page);
    await page.reload();
    await expectPremiumHome(page, diner);
  });

  test('Retry after a payment repeats only the verification', async ({ page }) => {
    await purchaseWithoutVerification(page);
    await setBillingBehavior(page, 'fail');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expectPremiumHome(page, diner);
  });

  test("another account's purchase cannot be restored", async ({ page, createDiner }) => {
    await purchaseWithoutVerification(page);
    const receipt = await page.evaluate((key) => localStorage.getItem(key), STORE_PURCHASE_KEY);
    await (await createDiner()).request('POST', '/billing/verify', { platform: 'ios', receipt });

    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await expect(page.getByRole('alert')).toContainText(/another .*account/);
    expect((await diner.request('GET', '/me')).body).toMatchObject({ user: { tier: 'free' } });
  });

  test('each outcome of the store has its own message', async ({ page }) => {
    await setBillingBehavior(page, 'fail');
    await page.getByRole('button', { name: 'Go unlimited' }).click();
    await expect(page.getByRole('alert')).toContainText("We couldn't get the plans");
    await setBillingBehavior(page, 'succeed');
    await page.getByRole('button', { name: 'Retry' }).click();

    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await expect(page.getByRole('alert')).toContainText('no active subscription');

    for (const [behavior, expectedMessage] of [
      ['cancel', "You weren't charged."],
      ['pending', 'waiting for approval'],
      ['fail', "couldn't complete the purchase"],
    ] as const) {
      await setBillingBehavior(page, behavior);
      await page.getByRole('button', { name: 'Subscribe' }).click();
      await expect(page.getByRole('alert')).toContainText(expectedMessage);
    }
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('3 of 3 left this month')).toBeVisible();
  });

  test.describe('after a slow store has timed out', () => {
    test.beforeEach(async ({ page }) => {
      await openPaywall(page);
      await setBillingBehavior(page, 'slow');
      await page.getByRole('button', { name: 'Subscribe' }).click();
      await expect(page.getByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
      await page.clock.fastForward(30_000);
      await expect(page.getByRole('alert')).toContainText('taking too long');
    });

    test('Retry completes the purchase', async ({ page }) => {
      await setBillingBehavior(page, 'succeed');
      await page.getByRole('button', { name: 'Retry' }).click();
      await expectPremiumHome(page, diner);
    });

    test('a late payment is still verified', async ({ page }) => {
      await page.clock.fastForward(15_000);
      await expectPremiumHome(page, diner);
    });
  });
});
