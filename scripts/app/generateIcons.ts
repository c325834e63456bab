import { fileURLToPath } from 'node:url';

import {
  TILE_RADIUS_RATIO,
  VANE_PATH,
  VANE_STROKE_WIDTH,
} from '@dishvane/frontend/src/theme/brandMark';
import { BRAND_GRADIENT, lightColors } from '@dishvane/frontend/src/theme/colors';
import sharp from 'sharp';

const ICON_SIZE_PX = 1024;
const ASSET_DIRECTORY = new URL('../../frontend/assets/', import.meta.url);
/** Android shows the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108;

function drawTile(radiusRatio: number): string {
  const [startColor, endColor] = BRAND_GRADIENT;
  return `
    <linearGradient id="brand" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${radiusRatio * 100}" fill="url(#brand)"/>`;
}

function drawVane(scale: number): string {
  return `
    <path d="${VANE_PATH}" transform="translate(50 50) scale(${scale}) translate(-50 -50)"
      fill="${lightColors.white}" stroke="${lightColors.white}"
      stroke-width="${VANE_STROKE_WIDTH}" stroke-linejoin="round"/>`;
}

async function writeIcon(fileName: string, shapes: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(fileName, ASSET_DIRECTORY)));
}

await writeIcon('icon.png', drawTile(0) + drawVane(1));
await writeIcon('splash-icon.png', drawTile(TILE_RADIUS_RATIO) + drawVane(1));
await writeIcon('adaptive-icon.png', drawVane(ADAPTIVE_ICON_SCALE));
