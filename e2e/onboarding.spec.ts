import { DEFAULT_PROFILE } from '@dishvane/core';

import type { SignedInClient } from '../dev/server/apiClient';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectServerProfile } from './support/profile';

let diner: SignedInClient;

test.beforeEach(async ({ page, server, signIn }) => {
  diner = await server.signIn();
  await page.goto('/');
  await signIn(diner.user.email);
});

test('acceptance check 1: the allergy step needs an allergen or None', async ({ page }) => {
  const nextButton = page.getByRole('button', { name: 'Next' });
  const peanutsChip = page.getByRole('checkbox', { name: 'Peanuts' });
  const noneChip = page.getByRole('checkbox', { name: 'None' });
  await nextButton.click();
  await expect(page.getByRole('heading', { name: 'Any allergies?' })).toBeVisible();
  await expect(nextButton).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Skip' })).toBeHidden();

  await peanutsChip.click();
  await expect(nextButton).toBeEnabled();
  await peanutsChip.click();
  await expect(nextButton).toBeDisabled();
  await noneChip.click();
  await expect(nextButton).toBeEnabled();
  await peanutsChip.click();
  await expect(noneChip).not.toBeChecked();
  await expectAccessible(page);
});

test('the five steps save every answer, including text that was not added', async ({ page }) => {
  const nextButton = page.getByRole('button', { name: 'Next' });
  await page.getByRole('radio', { name: 'Low-calorie' }).click();
  await expectAccessible(page);
  await nextButton.click();

  const restrictionField = page.getByRole('textbox', { name: "Anything else you don't eat?" });
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await restrictionField.fill('Pork');
  await page.getByRole('button', { name: 'Add' }).click();
  await expect(page.getByText(/Pork also covers/)).toBeVisible();
  await restrictionField.fill('kiwi, PORK');
  await nextButton.click();

  const calorieField = page.getByRole('textbox', { name: 'Daily calorie target' });
  await page.getByRole('radio', { name: 'Lose weight' }).click();
  await calorieField.fill('180');
  await nextButton.click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 800 to 5,000.');
  await calorieField.fill('1,800');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(restrictionField).toBeVisible();
  await nextButton.click();
  await expect(calorieField).toHaveValue('1,800');
  await nextButton.click();

  const getTofuChip = (groupName) =>
    page.getByRole('group', { name: groupName }).getByRole('checkbox', { name: 'Tofu' });
  await getTofuChip('I dislike').click();
  await getTofuChip('I like').click();
  await page.getByRole('textbox', { name: 'Another food you dislike' }).fill('okra');
  await nextButton.click();

  await page.getByRole('radio', { name: 'Every day' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('3 of 3 left this month')).toBeVisible();
  await expectServerProfile(diner, {
    dietStyle: 'low_calorie',
    allergens: ['peanuts'],
    restrictions: ['Pork', 'kiwi'],
    goal: 'lose_weight',
    calorieTarget: 1800,
    likes: ['tofu'],
    dislikes: ['okra'],
    eatOutFrequency: 'daily',
  });
});

test('skipped steps keep their defaults, even after invalid input', async ({ page }) => {
  async function skipStep(question) {
    await expect(page.getByRole('heading', { name: question })).toBeVisible();
    await page.getByRole('button', { name: 'Skip' }).click();
  }
  await skipStep('How do you eat?');
  await page.getByRole('checkbox', { name: 'None' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('textbox', { name: 'Daily calorie target' }).fill('12');
  await skipStep("What's your goal?");
  await skipStep("What's your taste?");
  await page.getByRole('radio', { name: 'Every day' }).click();
  await skipStep('How often do you eat out?');

  await expect(page.getByRole('heading', { name: "What's on the menu?" })).toBeVisible();
  await expect
    .poll(async () => (await diner.request('GET', '/me')).body)
    .toMatchObject({ user: { isOnboarded: true }, profile: DEFAULT_PROFILE });
});
