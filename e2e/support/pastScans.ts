import { readFile } from 'node:fs/promises';

import type { Scan } from '@dishvane/core';
import type { Locator, Page } from '@playwright/test';

import type { SignedInClient } from '../../dev/server/apiClient';
import { getSampleMenuPath } from './sampleMenus';

/** Scans the photo `dev/sample-menus/<menuName>.jpg` through the API. */
export async function scanSampleMenu(diner: SignedInClient, menuName: string): Promise<Scan> {
  return diner.runScan([await readFile(getSampleMenuPath(menuName))]);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Opens Dish detail from a tab, through History and Results. */
export async function openPastDish(
  page: Page,
  restaurantName: RegExp,
  dishName: RegExp
): Promise<void> {
  await selectTab(page, 'History');
  await getButton(page, restaurantName).click();
  await selectTab(page, 'All dishes');
  await getButton(page, dishName).click();
}

/** Goes back from Dish detail to the tabs. */
export async function closePastDish(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'All dishes' }).waitFor();
  await getButton(page, 'Back').click();
}

/** Cuts the network. The app's own files still load, as they do from a phone's disk. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${new URL(page.url()).origin}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  // Chromium treats an intercepted page as public, and asks before it may reach the local API.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}
