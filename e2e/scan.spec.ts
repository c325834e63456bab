import { expect, test } from './support/fixtures';
import { closePastDish, getButton, selectTab } from './support/pastScans';
import { analyzeSampleMenu, getDishCard } from './support/scanning';

test('acceptance checks 2 and 3: a new diner with a peanut allergy scans a menu', async ({
  page,
  signIn,
}) => {
  await page.goto('/');
  await signIn('first-scan@example.com');
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  for (const stepNumber of [3, 4, 5]) {
    await getButton(page, 'Next').click();
    await expect(page.getByText(`${stepNumber} of 5`)).toBeVisible();
  }
  await getButton(page, 'Finish').click();

  await analyzeSampleMenu(page, 'thai-kitchen');
  await expect(getDishCard(page, 'Grilled sea bass')).toContainText('Top pick');
  await selectTab(page, 'Avoid');
  const satayCard = getDishCard(page, 'Chicken satay');
  await expect(satayCard).toHaveAccessibleName(/Score 0, Avoid/);
  await expect(satayCard.getByText('Peanuts', { exact: true })).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByText('2 of 3 left')).toBeVisible();
});

test('acceptance check 10: a thumbs-down lowers a similar dish in the next scan', async ({
  page,
  createDiner,
  openApp,
}) => {
  async function scanAndReadScore() {
    await analyzeSampleMenu(page, 'trattoria');
    await selectTab(page, 'All dishes');
    await page.getByRole('searchbox').fill('cream');
    const label = await getDishCard(page, 'Tagliatelle ai funghi').getAttribute('aria-label');
    return Number(/Score (\d+)/.exec(label)[1]);
  }
  await openApp(await createDiner());
  const firstScore = await scanAndReadScore();

  await getDishCard(page, 'Fettuccine Alfredo').click();
  await page.getByRole('checkbox', { name: 'Thumbs up' }).check();
  await page.getByRole('checkbox', { name: 'Thumbs down' }).check();
  // `count` does not retry, so the first vote's message cannot pass by timing out.
  expect(await page.getByText('will rank higher').count()).toBe(0);
  await closePastDish(page);

  expect(await scanAndReadScore()).toBeLessThan(firstScore);
});

test('a photo that is no menu offers a retake and costs no scan', async ({
  page,
  createDiner,
  openApp,
}) => {
  await openApp(await createDiner());
  await analyzeSampleMenu(page, 'not-a-menu');
  await expect(page.getByText("We couldn't find a menu in these photos.")).toBeVisible();
  await expect(page.getByText(/We read English, Spanish.+Korean/)).toBeVisible();

  await getButton(page, 'Retake photos').click();
  await expect(getButton(page, 'Analyze')).toBeDisabled();
  await getButton(page, 'Close').click();
  await expect(page.getByText('3 of 3 left')).toBeVisible();
});
