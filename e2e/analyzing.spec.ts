import { createFakeAnalyzer } from '../dev/analyzer.fake';
import { startDevServer } from '../dev/server/devServer';
import { expectAccessible } from './support/accessibility';
import { expect, test as baseTest } from './support/fixtures';
import { getButton, scanSampleMenu, selectTab } from './support/pastScans';
import { analyzeSampleMenu, getDishCard } from './support/scanning';

const POLL_URL_PATTERN = /\/scans\/[^/]+\?stage=/;

/** The real routes, behind which each analysis plays the next entry of `scripts`. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  scripts: ({}, provide) => provide([]),
  server: async ({ scripts }, provide) => {
    const server = await startDevServer({ analyzer: createFakeAnalyzer({ scripts }) });
    await provide(server);
    await server.close();
  },
  diner: async ({ createDiner, openApp }, provide) => {
    const diner = await createDiner();
    await scanSampleMenu(diner, 'trattoria');
    await openApp(diner);
    await provide(diner);
  },
});

const getScansUsed = async (diner) => (await diner.request('GET', '/me')).body.usage.scansUsed;
const expectResults = (page) => expect(page.getByRole('tab', { name: 'Top picks' })).toBeVisible();

test('acceptance check 5: a cancelled analysis does not count', async ({
  page,
  diner,
  scripts,
}) => {
  scripts.push({ delayMs: 55_000 });
  const creation = page.waitForResponse('**/scans');
  await analyzeSampleMenu(page, 'trattoria');
  const { id } = await (await creation).json();
  await expect(page.getByText('Reading menu')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('2 of 3 left')).toBeVisible();
  expect(await diner.waitForScan(id)).toMatchObject({ status: 'cancelled' });
  expect(await getScansUsed(diner)).toBe(1);
});

test('Cancel reaches an upload whose response has not arrived', async ({
  page,
  diner,
  scripts,
}) => {
  scripts.push({ delayMs: 55_000 });
  let scanId;
  await page.route('**/scans', async (route) => {
    const headers = { 'idempotency-key': await route.request().headerValue('idempotency-key') };
    scanId = (await diner.postScan('https://example.com/menu', headers)).body.id;
  });
  await analyzeSampleMenu(page, 'trattoria');
  await expect.poll(() => scanId).toBeDefined();

  await getButton(page, 'Cancel').click();
  await expect(page.getByText('2 of 3 left')).toBeVisible();
  expect(await diner.waitForScan(scanId)).toMatchObject({ status: 'cancelled' });
});

test('Retry after a 5xx and after a failed scan sends the same photos and counts once', async ({
  page,
  diner,
  scripts,
}) => {
  scripts.push({ error: new Error('Scripted analyzer crash.') });
  await page.route('**/scans', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await analyzeSampleMenu(page, 'trattoria');
  await getButton(page, 'Retry').click();
  await expect.poll(() => scripts.length).toBe(0);
  await getButton(page, 'Retry').click();

  await expectResults(page);
  expect(await getScansUsed(diner)).toBe(2);
});

for (const buttonName of ['Retry', 'Cancel']) {
  test(`${buttonName} after a lost connection opens the scan that finished meanwhile`, async ({
    page,
    diner,
  }) => {
    await page.route(POLL_URL_PATTERN, (route) => route.abort());
    await analyzeSampleMenu(page, 'trattoria');
    await expect(page.getByText("Can't connect.")).toBeVisible();
    await expect.poll(() => getScansUsed(diner)).toBe(2);
    await page.unrouteAll();

    await getButton(page, buttonName).click();
    await expectResults(page);
    expect(await getScansUsed(diner)).toBe(2);
  });
}

test('a scan that finishes while the app is closed is there on return', async ({
  page,
  diner,
  scripts,
}) => {
  scripts.push({ menu: { restaurantName: 'Late Kitchen' } });
  await page.route(POLL_URL_PATTERN, () => undefined);
  await analyzeSampleMenu(page, 'trattoria');
  await expect.poll(() => getScansUsed(diner)).toBe(2);

  await page.reload();
  await expect(getButton(page, /Late Kitchen/)).toBeVisible();
});

test('a 402 opens the Paywall, and a purchase returns to the photos', async ({ page, diner }) => {
  await page.route(
    '**/scans',
    async (route) => {
      await scanSampleMenu(diner, 'trattoria');
      await scanSampleMenu(diner, 'trattoria');
      await route.continue();
    },
    { times: 1 }
  );
  await analyzeSampleMenu(page, 'trattoria');
  await getButton(page, /^Subscribe/).click();

  await expect(getButton(page, 'Preview page 1')).toBeVisible();
  await getButton(page, 'Analyze').click();
  await expectResults(page);
});

test('a long menu scrolls to its last dish, and another tab starts at its top', async ({
  page,
  diner,
  scripts,
}) => {
  const items = Array.from({ length: 60 }, (_, index) => ({
    section: `COURSE ${index}`,
    name: `GRILLED SALMON ${index}`,
  }));
  scripts.push({ menu: { items } });
  await analyzeSampleMenu(page, 'trattoria');
  await selectTab(page, 'All dishes 60');
  await expect(page.getByRole('heading', { name: 'Course 0', exact: true })).toBeVisible();

  await getDishCard(page, 'Grilled Salmon 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getDishCard(page, 'Grilled Salmon 59')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await selectTab(page, 'Top picks');
  await expect(
    page.getByText('Nutrition is an estimate.').filter({ visible: true })
  ).toBeInViewport();
  await expect(getButton(page, /, Score /)).toHaveCount(5);
  expect(await getScansUsed(diner)).toBe(2);
});

for (const [expectedTitle, extraItems] of [
  ['No top pick on this menu', []],
  ['Want something else?', [{ section: 'Entrantes', name: 'Gazpacho' }]],
]) {
  test(`"${expectedTitle}" leads to the question for the staff`, async ({
    page,
    createDiner,
    openApp,
    scripts,
  }) => {
    const items = [{ name: 'Pizza de queso' }, { name: 'Zxqwv' }, ...extraItems];
    scripts.push({ menu: { language: 'es', items } });
    await openApp(await createDiner({ allergens: ['milk'] }));
    await analyzeSampleMenu(page, 'casa-lola');
    await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
    await expect(page.getByText('1 dish is marked Ask staff.')).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Show the staff').click();
    await expect(page.getByRole('dialog')).toContainText('Tengo alergia a la leche.');
    await getButton(page, 'Close').click();
    await getButton(page, 'See all dishes').click();
    await expect(getDishCard(page, 'Zxqwv')).toContainText('Ask staff');
  });
}
