import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const MENU_URL = 'https://restaurant.example/Fish%20%26%20Chips.pdf?table=4&lang=en';
const DEEP_LINK = `/analyze?url=${encodeURIComponent(`Dinner tonight? ${MENU_URL}`)}`;

/** Returns the bodies of the app's POST /scans requests, none of which reaches the server. */
async function interceptScanRequests(page) {
  const bodies = [];
  await page.route('**/scans', (route) => {
    bodies.push(route.request().postDataJSON());
    return route.abort();
  });
  return bodies;
}

test('acceptance check 7: an ftp link is blocked with an inline error', async ({
  page,
  createDiner,
  openApp,
}) => {
  const scanRequests = await interceptScanRequests(page);
  const linkField = page.getByRole('textbox', { name: 'Menu link' });
  await openApp(await createDiner());
  await page.getByRole('button', { name: 'Analyze link' }).click();

  for (const [text, expectedError] of [
    ['', 'Paste a link to the menu.'],
    ['ftp://x', 'Enter a web link that starts with http:// or https://.'],
    [`https://restaurant.example/${'a'.repeat(500)}`, 'Use a link of 500 characters or fewer.'],
  ]) {
    await linkField.fill(text);
    await page.getByRole('button', { name: 'Analyze' }).click();
    await expect(page.getByRole('alert')).toHaveText(expectedError);
  }
  await expectAccessible(page);
  expect(scanRequests).toEqual([]);

  await linkField.fill('  restaurant.example/menu ');
  await page.getByRole('button', { name: 'Analyze' }).click();
  await expect
    .poll(() => scanRequests[0])
    .toEqual({ source: 'link', url: 'https://restaurant.example/menu' });
});

test('a deep link prefills the field on a cold start', async ({ page, createDiner, openApp }) => {
  await openApp(await createDiner());
  await page.goto(DEEP_LINK);
  await expect(page.getByRole('textbox', { name: 'Menu link' })).toHaveValue(MENU_URL);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: "What's on the menu?" })).toBeVisible();
});

test('a deep link prefills the field after sign-in', async ({ page, createDiner, signIn }) => {
  const diner = await createDiner();
  await page.goto(DEEP_LINK);
  await signIn(diner.user.email);
  await expect(page.getByRole('textbox', { name: 'Menu link' })).toHaveValue(MENU_URL);
});
