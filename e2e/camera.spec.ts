import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expectAccessible } from './support/accessibility';
import { getLaunchOptions } from './support/browser';
import { expect, test as baseTest } from './support/fixtures';
import { getButton, selectTab } from './support/pastScans';
import { getSampleMenuPath } from './support/sampleMenus';
import { getDishCard } from './support/scanning';

/** Chromium's fake camera plays a Motion JPEG file, of which a JPEG is the one-frame case. */
const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  launchOptions: async ({}, provide) => {
    const videoDirectory = await mkdtemp(path.join(tmpdir(), 'dishvane-camera-'));
    const videoPath = path.join(videoDirectory, 'menu.mjpeg');
    await copyFile(getSampleMenuPath('casa-lola'), videoPath);
    await provide(
      getLaunchOptions([
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ])
    );
    await rm(videoDirectory, { recursive: true });
  },
});

test.use({ permissions: ['camera'] });

test('the camera captures up to four pages, and repeated shots give each dish once', async ({
  page,
  createDiner,
  openApp,
}) => {
  await openApp(await createDiner({ allergens: ['crustaceans'] }));
  await getButton(page, 'Open camera').click();
  await expect(getButton(page, 'Analyze')).toBeDisabled();
  await page.waitForFunction("document.querySelector('video')?.readyState === 4");

  for (const pageNumber of [1, 2, 3, 4]) {
    await getButton(page, 'Take photo').click();
    await expect(getButton(page, `Preview page ${pageNumber}`)).toBeVisible();
  }
  await expect(getButton(page, 'Take photo')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, 'Remove page 4').click();
  await getButton(page, 'Remove page 3').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();

  await getButton(page, 'Analyze').click();
  await expect(page.getByText('Spanish menu · 8 dishes')).toBeVisible();
  await selectTab(page, 'Avoid');
  await expect(getDishCard(page, 'Paella de marisco')).toContainText('Crustaceans');
});
