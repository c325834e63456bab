import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  closePastDish,
  getButton,
  openPastDish,
  scanSampleMenu,
  selectTab,
} from './support/pastScans';

const THAI_KITCHEN = /^Thai Kitchen,/;
const SATAY = /^Chicken satay/;

test('acceptance 8: a favorite opens with full details after its scan is deleted', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  const scan = await scanSampleMenu(diner, 'thai-kitchen');
  await openApp(diner);
  await openPastDish(page, THAI_KITCHEN, SATAY);
  const favoriteToggle = page.getByRole('checkbox', { name: 'Favorite' });
  await favoriteToggle.click();
  const expectedHeadings = await page.getByRole('heading').allTextContents();
  expect(expectedHeadings).toEqual(
    expect.arrayContaining(['Chicken satay', 'Allergens', expect.stringContaining('kcal')])
  );
  await closePastDish(page);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete Thai Kitchen').click();
  await expect(page.getByText('No past scans')).toBeVisible();
  await expect.poll(async () => (await diner.request('GET', `/scans/${scan.id}`)).status).toBe(404);

  await page.reload();
  await selectTab(page, 'Saved');
  await expect(page.getByRole('heading', { name: 'Thai Kitchen' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, SATAY).click();
  await expect(page.getByRole('heading')).toContainText(expectedHeadings);

  await favoriteToggle.uncheck();
  await favoriteToggle.check();
  await getButton(page, 'Back').click();
  await getButton(page, 'Remove Chicken satay from Favorites').click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
});

test('a new allergy applies to past dishes at once, and a new diet on request', async ({
  page,
  createDiner,
  openApp,
}) => {
  const diner = await createDiner();
  const scan = await scanSampleMenu(diner, 'thai-kitchen');
  const satay = scan.dishes.find(({ name }) => SATAY.test(name));
  expect(satay.score).toBeGreaterThan(0);
  await diner.request('PUT', `/favorites/${satay.id}`);
  await diner.request('PATCH', '/profile', { allergens: ['peanuts'], dietStyle: 'vegan' });
  await openApp(diner);
  await selectTab(page, 'Saved');
  await expect(getButton(page, SATAY)).toContainText(/peanuts.*0Avoid/);

  await selectTab(page, 'History');
  await getButton(page, /^Thai Kitchen,.*Best pick/).click();
  await selectTab(page, 'Avoid');
  await expect(getButton(page, /^Chicken satay, Score 0, Avoid/)).toBeVisible();
  const avoidTab = page.getByRole('tab', { name: 'Avoid' });
  const previousLabel = await avoidTab.textContent();
  await getButton(page, 'Update scores').click();
  await expect(avoidTab).not.toHaveText(previousLabel);
  await expect(getButton(page, 'Update scores')).toBeHidden();
});

test('an order is added by hand, edited and removed', async ({ page, createDiner, openApp }) => {
  await openApp(await createDiner());
  await selectTab(page, 'Saved');
  await selectTab(page, 'My Orders');
  await getButton(page, 'Add order').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the name of the dish.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Dish' }).fill(' Lentil soup ');
  await page.getByRole('textbox', { name: 'Restaurant' }).fill('Corner Café');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Corner Café' })).toBeVisible();

  await selectTab(page, 'Home');
  await selectTab(page, 'Saved');
  await getButton(page, 'Edit Lentil soup').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('x'.repeat(201));
  await expect(page.getByText('Use 200 characters or fewer.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill('No croutons');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox', { name: 'Note', includeHidden: true })).toHaveCount(0);
  await expect(page.getByText('No croutons')).toBeVisible();

  await getButton(page, 'Remove Lentil soup from My Orders').click();
  await expect(page.getByText('No orders yet')).toBeVisible();
});
