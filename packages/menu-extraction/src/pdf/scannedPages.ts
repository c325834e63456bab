import { isDeepStrictEqual } from 'node:util';

import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { calculateMean, calculateSum } from '../collections';
import { getHeight, getWidth } from '../layout/geometry';
import { recognizePage } from '../ocr';
import type { Box, TextPage } from '../textPage';
import type { Glyph } from './glyphs';
import { getBoundingBox, multiplyMatrices, transformBox } from './matrix';
import type { PageContent } from './pageContent';
import { createPageMatrix, createTextPage, UNMAPPED_CHARACTER_PATTERN } from './textLayer';

const RENDERED_SIDE_PX = 2000;
const JPEG_QUALITY = 92;
/** A header and a footer have fewer characters than this, and a page of dishes has more. */
const MIN_BODY_GLYPH_COUNT = 200;
const MAX_UNMAPPED_SHARE = 0.1;
/** The share of a page that images without text on them must cover to be worth recognizing. */
const MIN_IMAGE_SHARE = { withBodyText: 0.25, withoutBodyText: 0.05 };
const BAND_COUNT = 10;
const MIN_BACKGROUND_BAND_COUNT = 2;
const LETTER_COMPLEXITY = 100;
const MIN_OUTLINED_LETTER_COUNT = 80;
const MAX_OUTLINED_LINE_HEIGHT_SHARE = 0.03;

/** The canvas factory that PDF.js has in Node.js, where it declares no type. */
interface CanvasFactory {
  create(
    width: number,
    height: number
  ): { canvas: { encode(format: 'jpeg', quality: number): Promise<Buffer> } };
}

function containsPoint(
  { left, top, right, bottom }: Box,
  { x, y }: Pick<Glyph, 'x' | 'y'>
): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Returns whether text is spread over the image in `box`, and not just stamped on its edges. */
function isBackground(box: Box, glyphs: readonly Glyph[]): boolean {
  const bandIndexes = glyphs
    .filter((glyph) => containsPoint(box, glyph))
    .map(({ y }) => Math.floor((BAND_COUNT * (y - box.top)) / getHeight(box)));
  return (
    new Set(bandIndexes.filter((index) => index > 0 && index < BAND_COUNT - 1)).size >=
    MIN_BACKGROUND_BAND_COUNT
  );
}

/** A short page shows the same background as a full one, with less text on it. */
function isTemplateImage(box: Box, contents: readonly PageContent[]): boolean {
  return contents.some(
    ({ imageBoxes, glyphs }) =>
      imageBoxes.some((other) => isDeepStrictEqual(other, box)) && isBackground(box, glyphs)
  );
}

function getPageShare({ left, top, right, bottom }: Box, { width, height }: PageContent): number {
  const visibleWidth = Math.max(0, Math.min(right, width) - Math.max(left, 0));
  const visibleHeight = Math.max(0, Math.min(bottom, height) - Math.max(top, 0));
  return (visibleWidth * visibleHeight) / (width * height);
}

/** Returns whether the text layer is a scanner's own OCR, or in a font without an encoding. */
function hasUnreliableText(content: PageContent): boolean {
  const { glyphs, imageBoxes } = content;
  const isScan = imageBoxes.some((box) => getPageShare(box, content) > 0.5);
  return (
    (isScan && calculateMean(glyphs, (glyph) => glyph.isInvisible) > 0.9) ||
    calculateMean(glyphs, ({ text }) => text.search(UNMAPPED_CHARACTER_PATTERN) >= 0) >
      MAX_UNMAPPED_SHARE
  );
}

/** Returns whether the page may show text that its text layer lacks, as an image or as outlines. */
export function needsRecognition(
  content: PageContent,
  allContents: readonly PageContent[]
): boolean {
  const { glyphs, imageBoxes, paths, height } = content;
  const hasBodyText = glyphs.length >= MIN_BODY_GLYPH_COUNT;
  const imageShare = calculateSum(imageBoxes, (box) => {
    const share = getPageShare(box, content);
    if (hasBodyText && share < MIN_IMAGE_SHARE.withBodyText / 2) return 0;
    return hasBodyText && isTemplateImage(box, allContents) ? 0 : share;
  });
  const outlines = paths.filter(
    ({ box, complexity }) =>
      complexity > LETTER_COMPLEXITY / 2 &&
      (!hasBodyText || getHeight(box) < MAX_OUTLINED_LINE_HEIGHT_SHARE * height)
  );
  const outlinedLetterCount =
    calculateSum(outlines, ({ complexity }) => complexity) / LETTER_COMPLEXITY -
    2 * calculateSum(glyphs, (glyph) => glyph.isInvisible);
  return (
    imageShare >= MIN_IMAGE_SHARE[hasBodyText ? 'withBodyText' : 'withoutBodyText'] ||
    outlinedLetterCount >= Math.max(MIN_OUTLINED_LETTER_COUNT, glyphs.length / 4) ||
    hasUnreliableText(content)
  );
}

async function renderPage(
  document: PDFDocumentProxy,
  pageNumber: number,
  scale: number
): Promise<Buffer> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale });
  const factory = document.canvasFactory as CanvasFactory;
  const { canvas } = factory.create(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas.encode('jpeg', JPEG_QUALITY);
}

/** Returns the page's text layer, completed or replaced by what OCR reads on its rendering. */
export async function recognizePdfPage(
  document: PDFDocumentProxy,
  pageNumber: number,
  content: PageContent
): Promise<TextPage> {
  const scale = RENDERED_SIDE_PX / Math.max(content.width, content.height);
  const recognizedPage = await recognizePage(await renderPage(document, pageNumber, scale));
  if (hasUnreliableText(content)) return recognizedPage;

  const textPage = createTextPage(content);
  const matrix = multiplyMatrices(createPageMatrix(content), [1 / scale, 0, 0, 1 / scale, 0, 0]);
  const addedLines = recognizedPage.lines.flatMap((line) => {
    const box = transformBox(matrix, getBoundingBox(line.sourceCorners ?? []));
    const y = (box.top + box.bottom) / 2;
    const isInTextLayer = textPage.lines.some(
      ({ box: other }) =>
        other.top < y && other.bottom > y && other.left < box.right && other.right > box.left
    );
    const fontSize = (line.fontSize * getWidth(box)) / getWidth(line.box);
    return isInTextLayer ? [] : { ...line, box, fontSize, words: undefined };
  });
  // OCR's own coordinates are deskewed, which matters more on a scan than an exact header does.
  return addedLines.length > 4 * textPage.lines.length
    ? recognizedPage
    : { ...textPage, lines: [...textPage.lines, ...addedLines] };
}
