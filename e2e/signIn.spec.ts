import { randomUUID } from 'node:crypto';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('a returning diner goes to Home and stays signed in', async ({
  page,
  createDiner,
  signIn,
}) => {
  const diner = await createDiner();
  await signIn(` ${diner.user.email.toUpperCase()} `);
  await expect(page.getByText('No scans yet — try your first menu.')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByText('3 of 3 left this month')).toBeVisible();
});

test('an invalid address gets an inline error', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Email' }).fill('diner@example');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toHaveText('Enter an email address like name@example.com.');
  await expectAccessible(page);
});

test('an unreachable server keeps the typed address', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.route('**/auth/code/request', (route) => route.abort(), { times: 1 });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);

  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('a wrong code gets an inline error, and a resent code works', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.keyboard.press('Enter');
  const firstCode = await server.inbox.waitForCode(email);
  await codeField.fill(firstCode === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByRole('alert')).toContainText('A new code is on its way.');
  await expect(codeField).toHaveValue('');
  const secondCode = await server.inbox.waitForCode(email);
  await codeField.fill(`${secondCode.slice(0, 3)} ${secondCode.slice(3)}`);
  await expect(page.getByRole('heading', { name: 'How do you eat?' })).toBeVisible();
});
