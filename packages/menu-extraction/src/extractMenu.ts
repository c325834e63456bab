import { type ExtractedMenu, NO_MENU_MESSAGE, ScanError } from '@dishvane/core';

import { parseTextPages } from './layout/parseTextPages';
import { loadOcrModels, recognizePage } from './ocr';
import type { TextPage } from './textPage';

export type MenuSource = { kind: 'images'; images: Buffer[] };

/** Loads the models, so that the first `extractMenu` call is as fast as later ones. */
export async function loadMenuExtraction(): Promise<void> {
  await loadOcrModels();
}

/** Reads the menu in `source`. Throws `ScanError` when it is unreadable or not a menu. */
export async function extractMenu(source: MenuSource): Promise<ExtractedMenu> {
  const pages: TextPage[] = [];
  for (const image of source.images) pages.push(await recognizePage(image));
  const menu = parseTextPages(pages);
  if (!menu) throw new ScanError('no_menu_detected', NO_MENU_MESSAGE);
  return menu;
}
