import { expectAccessible } from './support/accessibility';
import { expect, test as baseTest } from './support/fixtures';
import { getButton, goOffline, scanSampleMenu, selectTab } from './support/pastScans';
import { getDishCard } from './support/scanning';

const test = baseTest.extend({
  openResults: ({ page, openApp }, provide) =>
    provide(async (diner, menuName) => {
      const scan = await scanSampleMenu(diner, menuName);
      await openApp(diner);
      await getButton(page, new RegExp(scan.restaurantName)).click();
      await expect(page.getByRole('tab', { name: 'Top picks' })).toBeVisible();
      return scan;
    }),
});

test('Results renames, searches and filters', async ({ page, createDiner, openResults }) => {
  const diner = await createDiner({ allergens: ['peanuts'] });
  const scan = await openResults(diner, 'thai-kitchen');
  await expect(
    page.getByText(/The menu says.+nuts and sesame/).filter({ visible: true })
  ).toHaveCount(1);

  await getButton(page, /Edit restaurant name/).click();
  await page.getByRole('textbox', { name: 'Restaurant name' }).fill(' <b>Baan</b> Thai ');
  await page.keyboard.press('Enter');
  await expect(getButton(page, /^<b>Baan<\/b> Thai/)).toBeVisible();
  await expect
    .poll(async () => (await diner.waitForScan(scan.id)).restaurantName)
    .toBe('<b>Baan</b> Thai');

  await selectTab(page, 'All dishes');
  await expect(page.getByRole('heading', { name: 'Starters' })).toBeVisible();
  await page.getByRole('searchbox').fill(' GRÍLLED ');
  await expect(getDishCard(page, 'Chicken satay')).toBeVisible();
  await expect(getDishCard(page, 'Vegetable spring rolls')).toBeHidden();

  await getButton(page, 'Filter').click();
  await page.getByRole('switch', { name: 'Hide conflicts' }).click();
  await expect(getDishCard(page, 'Chicken satay')).toBeHidden();
  await expect(getDishCard(page, 'Grilled sea bass')).toBeVisible();

  await getButton(page, 'Reset').click();
  await page.getByRole('radio', { name: '400 kcal' }).click();
  const expectedCount = scan.dishes.filter(
    ({ kcalMin, kcalMax }) => kcalMin + kcalMax <= 800
  ).length;
  await getButton(page, `Show ${expectedCount} dishes`).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tab keeps its scroll offset until the filter changes', async ({
  page,
  createDiner,
  openResults,
}) => {
  await openResults(await createDiner({ allergens: ['peanuts'] }), 'thai-kitchen');
  const lastHeading = page.getByRole('heading', { name: 'Desserts' });
  await selectTab(page, 'All dishes');
  await page.getByRole('searchbox').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(lastHeading).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });

  await selectTab(page, 'Avoid');
  await expect(getDishCard(page, 'Chicken satay')).toBeInViewport();
  await selectTab(page, 'All dishes');
  await expect(lastHeading).toBeInViewport();

  await selectTab(page, 'Avoid');
  await getButton(page, 'Filter').click();
  await page.getByRole('switch', { name: 'Hide conflicts' }).click();
  await getButton(page, /^Show \d/).click();
  await selectTab(page, 'All dishes');
  await expect(page.getByRole('searchbox')).toBeInViewport();
  await expect(getDishCard(page, 'Chicken satay')).toBeHidden();
});

test('a premium diner sees combinations within the calorie target', async ({
  page,
  createDiner,
  openResults,
}) => {
  const diner = await createDiner({ calorieTarget: 2400 });
  await diner.buyPremium();
  await openResults(diner, 'thai-kitchen');

  const totals = page.getByText(/^≈ \d+ kcal · /);
  await expect(totals).toHaveCount(3);
  for (const text of await totals.allTextContents())
    expect(Number(/\d+/.exec(text))).toBeLessThanOrEqual(800);
});

for (const colorScheme of ['light', 'dark']) {
  test(`Results and Dish detail explain an allergen offline and are accessible (${colorScheme})`, async ({
    page,
    createDiner,
    openResults,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openResults(await createDiner({ allergens: ['crustaceans'] }), 'casa-lola');
    await expectAccessible(page);
    await getButton(page, 'Filter').click();
    await expect(getButton(page, 'Show 8 dishes')).toBeInViewport();
    await expectAccessible(page);
    await getButton(page, 'Show 8 dishes').click();

    await goOffline(page);
    await selectTab(page, 'Avoid');
    await getDishCard(page, 'Paella de marisco').click();
    await expect(page.getByText("You're allergic to crustaceans.")).toBeVisible();
    await expect(page.getByText(/^(gambas|marisco)$/).first()).toBeVisible();
    await expect(page.getByText('Confirm with staff.', { exact: true })).toBeVisible();
    await expect(page.getByText('Estimate', { exact: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Why it scores 0' })).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Show full screen').click();
    await expect(page.getByRole('dialog')).toContainText('Tengo alergia a los crustáceos.');
    await expect(page.getByRole('dialog')).toContainText('I am allergic to crustaceans.');
    await expectAccessible(page);
  });
}
