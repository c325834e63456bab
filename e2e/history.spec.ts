import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  closePastDish,
  getButton,
  goOffline,
  openPastDish,
  scanSampleMenu,
  selectTab,
} from './support/pastScans';

const THAI_KITCHEN = /^Thai Kitchen,/;
const CASA_LOLA = /^Casa Lola,/;

async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, distance) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [{ x: x + width - 40 - distance, y: y + height / 2 }],
    });
  await dispatchTouch('touchStart', 0);
  for (let distance = 15; distance <= 150; distance += 15)
    await dispatchTouch('touchMove', distance);
  await dispatchTouch('touchEnd');
}

test('acceptance 9: offline, both saved scans open and Scan menu is disabled', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  const scans = [
    await scanSampleMenu(diner, 'thai-kitchen'),
    await scanSampleMenu(diner, 'casa-lola'),
  ];
  await openApp(diner);
  await expect(getButton(page, CASA_LOLA)).toBeVisible();

  await goOffline(page);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(getButton(page, /^Scan menu/)).toBeDisabled();
  await selectTab(page, 'History');
  for (const { restaurantName, dishes } of scans) {
    await page.getByRole('button', { name: restaurantName }).click();
    await selectTab(page, `All dishes ${dishes.length}`);
    await expect(page.getByRole('button', { name: `${dishes[0].name}, Score` })).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await expectAccessible(page);
});

test('an offline cold start keeps scans and edits, and sends the edits on reconnection', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  await scanSampleMenu(diner, 'thai-kitchen');
  await openApp(diner);
  await expect(getButton(page, THAI_KITCHEN)).toBeVisible();
  await goOffline(page);
  await openPastDish(page, THAI_KITCHEN, /^Chicken satay/);
  await page.getByRole('checkbox', { name: 'Favorite' }).click();
  await getButton(page, 'Add to My Orders').click();
  await closePastDish(page);

  await page.reload();
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(getButton(page, /^Analyze link/)).toBeDisabled();
  await selectTab(page, 'Saved');
  await expect(getButton(page, 'Remove Chicken satay from Favorites')).toBeVisible();
  await selectTab(page, 'My Orders');
  await expect(getButton(page, 'Edit Chicken satay')).toBeVisible();
  await openPastDish(page, THAI_KITCHEN, /^Chicken satay/);
  await expect(page.getByRole('checkbox', { name: 'Favorite' })).toBeChecked();

  const listFavorites = async () => (await diner.request('GET', '/favorites')).body.items;
  expect(await listFavorites()).toEqual([]);
  await page.context().setOffline(false);
  await expect(page.getByText("You're offline.")).toBeHidden();
  await expect.poll(listFavorites).toMatchObject([{ dish: { name: 'Chicken satay' } }]);
});

test('History is searched by restaurant or dish, and a swipe deletes with Undo', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  await scanSampleMenu(diner, 'thai-kitchen');
  const { id: scanId } = await scanSampleMenu(diner, 'casa-lola');
  await openApp(diner);
  await selectTab(page, 'History');
  const rows = getButton(page, /Today/);
  await expect(rows).toHaveText([/Casa Lola.*Spanish/, /Thai Kitchen.*English/]);

  await page.getByRole('searchbox').fill(' LÓLA');
  await expect(rows).toHaveText([/Casa Lola/]);
  await page.getByRole('searchbox').fill('satay');
  await expect(rows).toHaveText([/Thai Kitchen/]);
  await page.getByRole('searchbox').fill('haggis');
  await expect(page.getByText('No matching scans')).toBeVisible();
  await getButton(page, 'Clear search').click();

  await swipeLeft(page, getButton(page, CASA_LOLA));
  await getButton(page, 'Delete').click();
  await expect(rows).toHaveText([/Thai Kitchen/]);
  await getButton(page, 'Undo').click();
  await expect(rows).toHaveCount(2);

  await swipeLeft(page, getButton(page, CASA_LOLA));
  await getButton(page, 'Delete').click();
  await expect.poll(async () => (await diner.request('GET', `/scans/${scanId}`)).status).toBe(404);
});

test('a search with many matches updates every row', async ({ page, createDiner, openApp }) => {
  const diner = await createDiner();
  await diner.buyPremium();
  const names = ['Cafe 1', 'Cafe 2', 'Cafe 3', 'Cafe 4', 'Bistro 5', 'Bistro 6'];
  for (const restaurantName of names) {
    const { id } = await scanSampleMenu(diner, 'casa-lola');
    await diner.request('PATCH', `/scans/${id}`, { restaurantName });
  }
  await openApp(diner);
  await selectTab(page, 'History');
  const rows = getButton(page, /Today, Spanish/);
  await expect(rows).toContainText(names.toReversed());

  await page.getByRole('searchbox').fill('cafe');
  await expect(rows).toHaveText([/Cafe 4/, /Cafe 3/, /Cafe 2/, /Cafe 1/]);
  await getButton(page, /^Cafe 3,/).click();
  await expect(getButton(page, /^Cafe 3,.*Edit restaurant name/)).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await expect(rows).toContainText(names.toReversed());
});

test('a new phone shows no recent scans until the newest have downloaded', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  await scanSampleMenu(diner, 'thai-kitchen');
  const { body: firstPage } = await diner.request('GET', '/sync/changes');
  await scanSampleMenu(diner, 'casa-lola');
  await page.route('**/sync/changes*', (route) =>
    route.request().url().endsWith('cursor=0')
      ? route.fulfill({ json: { ...firstPage, hasMore: true } })
      : route.abort()
  );
  await openApp(diner);
  await selectTab(page, 'History');
  await expect(getButton(page, THAI_KITCHEN)).toBeVisible();

  await selectTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Downloading from your account…' })).toBeVisible();
  await expect(getButton(page, THAI_KITCHEN)).toBeHidden();

  await page.unrouteAll();
  await page.reload();
  await expect(getButton(page, /Today/)).toHaveText([/Casa Lola/, /Thai Kitchen/]);
});
