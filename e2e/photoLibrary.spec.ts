import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getButton } from './support/pastScans';
import { getSampleMenuPath } from './support/sampleMenus';
import { getDishCard, pickPhotos } from './support/scanning';

const getThumbnailImage = (page, pageNumber) =>
  getButton(page, `Preview page ${pageNumber}`).locator('img');

test.beforeEach(async ({ page, createDiner, openApp }) => {
  await openApp(await createDiner());
  await getButton(page, /^Scan menu/).click();
});

test('acceptance check 6: without the camera permission, the library still works', async ({
  page,
}) => {
  await expect(page.getByText('Dishvane needs the camera to photograph a menu.')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expectAccessible(page);

  await pickPhotos(page, getSampleMenuPath('trattoria'), 'Use my photos');
  await getButton(page, 'Analyze').click();
  await expect(getDishCard(page, 'Pollo alla griglia')).toBeVisible();
});

test('pages are reordered by a drag and by the preview buttons', async ({ page }) => {
  await pickPhotos(page, ['trattoria', 'casa-lola'].map(getSampleMenuPath));
  await expect(getButton(page, 'Analyze')).toBeEnabled();
  const firstUri = await getThumbnailImage(page, 1).getAttribute('src');

  const { x, y } = await getButton(page, 'Preview page 1').boundingBox();
  await page.mouse.move(x + 15, y + 45);
  await page.mouse.down();
  await page.mouse.move(x + 105, y + 45, { steps: 15 });
  await page.mouse.up();
  await expect(getThumbnailImage(page, 2)).toHaveAttribute('src', firstUri);

  await getButton(page, 'Preview page 2').click();
  await getButton(page, 'Move earlier').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(getThumbnailImage(page, 1)).toHaveAttribute('src', firstUri);
});

test('photos shrink to 1600 pixels but never grow, and an invalid file loses no page', async ({
  page,
}) => {
  const photo = await readFile(getSampleMenuPath('trattoria'));
  const [largePhoto, smallPhoto] = await Promise.all(
    [2400, 800].map((height) => sharp(photo).resize({ height }).png().toBuffer())
  );
  await pickPhotos(
    page,
    [largePhoto, smallPhoto].map((buffer, index) => ({
      name: `${index}.png`,
      mimeType: 'image/png',
      buffer,
    }))
  );
  await expect(getThumbnailImage(page, 1)).toHaveJSProperty('naturalHeight', 1600);
  await expect(getThumbnailImage(page, 2)).toHaveJSProperty('naturalHeight', 800);

  await pickPhotos(page, {
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await expect(page.getByText("We couldn't open that photo.")).toBeVisible();
  await expect(getButton(page, /^Preview page/)).toHaveCount(2);
});

test('closing Scan menu with photos asks before it discards them', async ({ page }) => {
  await pickPhotos(page, getSampleMenuPath('trattoria'));
  await expect(getButton(page, 'Preview page 1')).toBeVisible();

  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog', { name: 'Discard your photos?' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Keep scanning').click();
  await expect(getButton(page, 'Preview page 1')).toBeVisible();

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, /^Scan menu/).click();
  await expect(getButton(page, 'Analyze')).toBeDisabled();
});
