import type { SignedInClient } from '../dev/server/apiClient';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectServerProfile } from './support/profile';

let diner: SignedInClient;

test.beforeEach(async ({ page, createDiner, openApp }) => {
  diner = await createDiner({
    allergens: ['peanuts'],
    dislikes: ['okra', 'soft:cream', 'soft:pasta'],
  });
  await openApp(diner);
  await page.getByRole('tab', { name: 'Profile' }).click();
});

test('an edit shows at once and keeps an allergy that another phone added', async ({ page }) => {
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Allergies and restrictions' }).click();
  await diner.request('PATCH', '/profile', { allergens: ['peanuts', 'milk'] });
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('textbox').fill('zorblax');
  await expect(page.getByText("We don't know “zorblax”")).toBeInViewport();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /sesame.*zorblax/ })).toBeVisible();
  await expectServerProfile(diner, {
    allergens: expect.arrayContaining(['peanuts', 'milk', 'sesame']),
    restrictions: ['zorblax'],
  });
});

test('the focused field stays in view when the keyboard shrinks the screen', async ({ page }) => {
  const calorieField = page.getByRole('textbox', { name: 'Daily calorie target' });
  await page.getByRole('button', { name: 'Goal' }).click();
  await calorieField.click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(calorieField).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('A dish with more than a third')).toBeInViewport();
});

test('leaving an edited form asks first', async ({ page }) => {
  const calorieField = page.getByRole('textbox', { name: 'Daily calorie target' });
  await page.getByRole('button', { name: 'Goal' }).click();
  await calorieField.fill('1 800');
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: '1,800 kcal a day' }).click();
  await calorieField.fill('2500');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('button', { name: '1,800 kcal a day' })).toBeVisible();
});

test('learned dislikes survive an edit of the tastes and can be removed', async ({ page }) => {
  await page.getByRole('button', { name: 'Tastes' }).click();
  await page.getByRole('button', { name: 'Remove Okra' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expectServerProfile(diner, { dislikes: ['soft:cream', 'soft:pasta'] });

  await page.getByRole('button', { name: 'Remove Cream' }).click();
  await expectServerProfile(diner, { dislikes: ['soft:pasta'] });
});

test('a locked option opens the Paywall, and a purchase unlocks all three', async ({ page }) => {
  await page.getByRole('button', { name: 'Macro targets Unlock with Premium' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();

  await page.getByRole('button', { name: 'Macro targets Not set' }).click();
  await page.getByRole('textbox', { name: 'Protein' }).fill('140 g');
  await page.getByRole('textbox', { name: 'Carbs' }).fill('200');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Fill in all three targets')).toBeVisible();
  await page.getByRole('textbox', { name: 'Fat' }).fill('70');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Cuisine dislikes' }).click();
  await page.getByRole('checkbox', { name: 'Thai' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Strictness' }).click();
  await page.getByRole('radio', { name: 'Flexible' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expectServerProfile(diner, {
    macroTargets: { proteinG: 140, carbsG: 200, fatG: 70 },
    cuisineDislikes: ['thai'],
    strictness: 'flexible',
  });
});

test('the dark theme survives a restart', async ({ page }) => {
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByText("What's on the menu?")).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expectAccessible(page);
});

test('signing out offline warns about the unsent edit', async ({ page, context }) => {
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Remove Cream' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText("1 change hasn't been saved");
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
});

test('Delete account asks first, reports a failure, and revokes the token', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('dialog')).toContainText("Can't connect");
  expect((await diner.request('GET', '/me')).status).toBe(200);

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  expect((await diner.request('GET', '/me')).status).toBe(401);
});
