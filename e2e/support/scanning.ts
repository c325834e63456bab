import type { FileChooser, Locator, Page } from '@playwright/test';

import { getButton } from './pastScans';
import { getSampleMenuPath } from './sampleMenus';

/** Adds pages on Scan menu. */
export async function pickPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
  buttonName = 'Choose from library'
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** Goes from Home to the tap on Analyze. */
export async function analyzeSampleMenu(page: Page, menuName: string): Promise<void> {
  await getButton(page, /^Scan menu/).click();
  await pickPhotos(page, getSampleMenuPath(menuName));
  await getButton(page, 'Analyze').click();
}

export function getDishCard(page: Page, dishName: string): Locator {
  return page.getByRole('button', { name: `${dishName}, Score` });
}
