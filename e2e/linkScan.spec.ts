import { startAnalyzerPool } from '@dishvane/backend';

import { startWebsite } from '../backend/src/links/__tests__/website';
import { startDevServer } from '../dev/server/devServer';
import { expectAccessible } from './support/accessibility';
import { expect, test as baseTest } from './support/fixtures';
import { getButton } from './support/pastScans';
import { getDishCard } from './support/scanning';

const ANALYSIS_PROGRAM = {
  moduleUrl: new URL('../backend/src/links/__tests__/loopbackAnalysisProcess.ts', import.meta.url),
  nodeArguments: ['--import', 'tsx'],
};

const PAGES = {
  '/': '<!doctype html><title>Siam Garden</title><h1>Welcome</h1><a href="/menu">See our menu</a>',
  '/menu': `<!doctype html><title>Menu | Siam Garden</title><h2>Mains</h2>
    <div><h3>Garden Bowl</h3><p>Rice, greens and peanut sauce</p><b>$11.50</b></div>
    <div><h3>Grilled Salmon</h3><p>Lemon, broccoli</p><b>$18.00</b></div>
    <div><h3>Roast Chicken</h3><p>Potatoes, rosemary</p><b>$16.00</b></div>`,
  '/story': '<!doctype html><title>Our story</title><p>We opened in 1998.</p>',
};

/** The real analysis processes, which may connect only to loopback. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  server: async ({}, provide) => {
    const pool = await startAnalyzerPool(ANALYSIS_PROGRAM, {
      PHOTO_CONCURRENCY: 1,
      LINK_CONCURRENCY: 1,
    });
    const server = await startDevServer({ analyzer: pool.analyzer });
    await provide(server);
    await server.close();
    await pool.close();
  },
  analyzeLink: async ({ page }, provide) => {
    const website = await startWebsite(PAGES);
    await provide(async (path) => {
      await page.getByRole('textbox', { name: 'Menu link' }).fill(website.url + path);
      await page.getByRole('button', { name: 'Analyze', exact: true }).click();
      return website.url + path;
    });
    await website.close();
  },
});

test('a link without a menu is free, and a home page leads to the scored menu', async ({
  page,
  context,
  createDiner,
  openApp,
  analyzeLink,
}) => {
  const diner = await createDiner({ allergens: ['peanuts'] });
  await openApp(diner);
  await page.getByRole('button', { name: 'Analyze link' }).click();

  await analyzeLink('/story');
  await expect(page.getByText("We couldn't find a menu at this link.")).toBeVisible();
  await expect(getButton(page, 'Use a photo or screenshot')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Edit the link').click();

  const url = await analyzeLink('/');
  await expect(page.getByRole('tab', { name: 'Top picks' })).toBeVisible();
  await page.getByRole('tab', { name: /^All/ }).click();
  await expect(getDishCard(page, 'Garden Bowl')).toHaveAccessibleName(/Score 0.*peanuts/i);
  await expect(getDishCard(page, 'Grilled Salmon')).toContainText('$18.00');
  expect((await diner.request('GET', '/me')).body.usage.scansUsed).toBe(1);

  const openedPage = context.waitForEvent('page');
  await getButton(page, 'Open menu').click();
  await expect(await openedPage).toHaveURL(url);
});
