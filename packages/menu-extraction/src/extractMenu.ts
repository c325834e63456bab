import { type ExtractedMenu, NO_MENU_MESSAGE, ScanError } from '@dishvane/core';

import { detectFileKind } from './fileKind';
import { readHtmlPage } from './html/readHtmlPage';
import { combinePages, type ParsedPage, parsePage, parseTextPages } from './layout/parseTextPages';
import { createLinkError } from './linkLimits';
import { loadOcrModels, recognizePage } from './ocr';

/** The recognizer's threads read one page while the main thread works on another. */
const CONCURRENT_PAGE_COUNT = 2;

/** Photos of one menu, or one file that is a photo, a PDF or a web page. */
type MenuSource = { kind: 'images'; images: Buffer[] } | { kind: 'file'; file: Buffer };

/** Loads the models, so that the first `extractMenu` call is as fast as later ones. */
export async function loadMenuExtraction(): Promise<void> {
  await loadOcrModels();
}

/** Returns null when `images` show no menu. */
export async function readImageMenu(images: readonly Buffer[]): Promise<ExtractedMenu | null> {
  const pages: Promise<ParsedPage>[] = [];
  const readPage = async (image: Buffer) => {
    await pages.at(-CONCURRENT_PAGE_COUNT);
    return parsePage(await recognizePage(image));
  };
  for (const image of images) pages.push(readPage(image));
  return combinePages(await Promise.all(pages));
}

/** Returns null when the PDF shows no menu. */
export async function readPdfMenu(file: Buffer): Promise<ExtractedMenu | null> {
  // Photos and web pages should not wait for PDF.js to load.
  const { readPdfPages } = await import('./pdf/readPdfPages');
  return parseTextPages(await readPdfPages(file));
}

async function extractFileMenu(file: Buffer): Promise<ExtractedMenu> {
  const kind = detectFileKind(file);
  if (kind === 'image' || file.length === 0) return extractMenu({ kind: 'images', images: [file] });
  if (kind === 'unknown') {
    throw new ScanError(
      'invalid_image',
      'This file is not a JPEG, PNG or WebP photo, a PDF or a web page.'
    );
  }
  const menu = kind === 'pdf' ? await readPdfMenu(file) : readHtmlPage(file).menu;
  if (!menu)
    throw createLinkError(`We couldn't find a menu in this ${kind === 'pdf' ? 'PDF' : 'page'}.`);
  return menu;
}

/** Reads the menu in `source`. Throws `ScanError` when it is unreadable or not a menu. */
export async function extractMenu(source: MenuSource): Promise<ExtractedMenu> {
  if (source.kind === 'file') return extractFileMenu(source.file);
  const menu = await readImageMenu(source.images);
  if (!menu) throw new ScanError('no_menu_detected', NO_MENU_MESSAGE);
  return menu;
}
