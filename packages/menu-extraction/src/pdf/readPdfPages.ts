import { MAX_IMAGE_PIXELS } from '@dishvane/core';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createLimitError, MAX_PAGE_COUNT } from '../linkLimits';
import type { TextPage } from '../textPage';
import { type PageContent, readPageContent } from './pageContent';
import { usePdfDocument } from './pdfDocument';
import { needsRecognition, recognizePdfPage } from './scannedPages';
import { createTextPage } from './textLayer';

/** A dense folded takeaway menu has about 25,000 characters, most of them leader dots. */
const MAX_PAGE_GLYPH_COUNT = 60_000;
/** Layout analysis reads no more lines of a page than this. */
const MAX_PAGE_LINE_COUNT = 1500;

async function readContents(document: PDFDocumentProxy): Promise<PageContent[]> {
  if (document.numPages > MAX_PAGE_COUNT) {
    throw createLimitError('This PDF', MAX_PAGE_COUNT, 'pages');
  }
  const contents: PageContent[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const content = await readPageContent(await document.getPage(pageNumber));
    if (content.glyphs.length > MAX_PAGE_GLYPH_COUNT)
      throw createLimitError('A page of this PDF', MAX_PAGE_GLYPH_COUNT, 'characters');
    contents.push(content);
  }
  return contents;
}

/**
 * Returns the text of each page of `file`: its text layer, with OCR where that is incomplete.
 *
 * @throws ScanError with the code `link_unreadable`.
 */
export async function readPdfPages(file: Buffer): Promise<TextPage[]> {
  // Decoding a menu's photos takes far longer than reading its text, so this pass decodes none.
  const contents = await usePdfDocument(file, 0, readContents);
  const pages = contents.map(createTextPage);
  if (pages.some(({ lines }) => lines.length > MAX_PAGE_LINE_COUNT))
    throw createLimitError('A page of this PDF', MAX_PAGE_LINE_COUNT, 'lines');
  const scannedEntries = [...contents.entries()].filter(([, content]) =>
    needsRecognition(content, contents)
  );
  if (scannedEntries.length === 0) return pages;
  return usePdfDocument(file, MAX_IMAGE_PIXELS, async (document) => {
    for (const [index, content] of scannedEntries)
      pages[index] = await recognizePdfPage(document, index + 1, content);
    return pages;
  });
}
