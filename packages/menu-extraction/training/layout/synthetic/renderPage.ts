import sharp, { type OverlayOptions } from 'sharp';

import type { TextLine } from '../../../src/textPage';
import type { SyntheticMenu } from './composeMenu';
import type { PlacedWord } from './typesetter';

const UPLOAD_SIZE_PX = 1600;
const UPLOAD_QUALITY = 70;
/** An invisible bar gives every run the same ink height, and so a known baseline. */
const STRUT_MARKUP =
  '<span alpha="1" font_family="Liberation Sans" weight="normal" style="normal">|</span>';
const STRUT_WIDTH_EM = 0.2;
const STRUT_DESCENT_EM = 0.21;

/** Text at a position. Without `right`, it keeps its natural width. */
export type PrintedRun = Pick<PlacedWord, 'text' | 'style' | 'left' | 'baseline'> & {
  right?: number;
};

interface PrintedPage {
  width: number;
  height: number;
  backgroundColor: TextLine['backgroundColor'];
  fontFamily: string;
  runs: PrintedRun[];
}

const formatColor = (color: TextLine['inkColor']) => `#${Buffer.from(color).toString('hex')}`;

async function renderRun(
  { text, style, left, right, baseline }: PrintedRun,
  fontFamily: string
): Promise<OverlayOptions> {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const font = `${fontFamily}, ${style.isBold ? 'Bold' : ''} ${style.isItalic ? 'Italic' : ''} ${style.fontSize.toFixed(1)}`;
  const markup = `<span foreground="${formatColor(style.color)}">${escapedText}</span>${STRUT_MARKUP}`;
  const image = sharp({ text: { text: markup, font, rgba: true } });
  if (right !== undefined) {
    image.resize(
      Math.ceil(right - left + STRUT_WIDTH_EM * style.fontSize),
      (await image.metadata()).height,
      { fit: 'fill' }
    );
  }
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const top = Math.round(baseline + STRUT_DESCENT_EM * style.fontSize - info.height);
  return {
    input: data,
    raw: { width: info.width, height: info.height, channels: info.channels },
    left: Math.round(left),
    top,
  };
}

/** Returns `page` as a JPEG of the size and quality that the app uploads. */
export async function renderPage(page: PrintedPage): Promise<Buffer> {
  const size = {
    width: Math.ceil(page.width),
    height: Math.ceil(page.height),
    channels: 4,
  } as const;
  const pixels = await sharp({ create: { ...size, background: formatColor(page.backgroundColor) } })
    .composite(await Promise.all(page.runs.map((run) => renderRun(run, page.fontFamily))))
    .raw()
    .toBuffer();
  return sharp(pixels, { raw: size })
    .resize(UPLOAD_SIZE_PX, UPLOAD_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: UPLOAD_QUALITY })
    .toBuffer();
}

export function renderMenu(
  { words, width, height, theme }: SyntheticMenu,
  fontFamily: string
): Promise<Buffer> {
  const runs: PlacedWord[] = [];
  for (const word of words) {
    const run = runs.at(-1);
    const gapEm = (word.left - (run?.right ?? 0)) / word.style.fontSize;
    if (run?.baseline === word.baseline && run.style === word.style && Math.abs(gapEm) < 0.3) {
      run.text += (gapEm > 0.1 ? ' ' : '') + word.text;
      run.right = word.right;
    } else runs.push({ ...word });
  }
  return renderPage({
    width,
    height,
    backgroundColor: theme.styles.backgroundColor,
    fontFamily,
    runs,
  });
}
