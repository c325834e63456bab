import sharp from 'sharp';

import { analyzePage } from '../../packages/menu-extraction/src/layout/analyzePage';
import {
  getCenterY,
  getHeight,
  getWidth,
} from '../../packages/menu-extraction/src/layout/geometry';
import layoutWeights from '../../packages/menu-extraction/src/layout/layout.weights.json' with { type: 'json' };
import type { Role } from '../../packages/menu-extraction/src/layout/roles';
import { createSegments, isPriceOnly } from '../../packages/menu-extraction/src/layout/segments';
import type { Box, TextPage } from '../../packages/menu-extraction/src/textPage';

const KEY_HEIGHT_PX = 40;
const COLORS: Record<Role | 'price', string> = {
  name: '#86efac',
  continuation: '#d9f99d',
  alternate: '#5eead4',
  description: '#bfdbfe',
  heading: '#f0abfc',
  title: '#fdba74',
  price: '#fde047',
  other: '#e5e7eb',
};

function drawBox(box: Box, attributes: string): string {
  return `<rect x="${box.left}" y="${box.top}" width="${getWidth(box)}" height="${getHeight(box)}" ${attributes}/>`;
}

/** Returns an SVG of the photo with its detected lines, and beside it the roles and the grouping. */
export async function drawLayout(photo: Buffer, page: TextPage): Promise<string> {
  const { data, info } = await sharp(photo)
    .autoOrient()
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  const { segments, roles, blocks, prices, boundaries } = analyzePage(
    createSegments(page),
    layoutWeights
  );
  const outlines = page.lines.map(
    ({ sourceCorners = [] }) =>
      `<polygon points="${sourceCorners.map(({ x, y }) => `${x},${y}`).join(' ')}" fill="none" stroke="red"/>`
  );
  const labels = segments.map((segment) => {
    const { box, line, start, end, textStart, style } = segment;
    const cut = textStart + (boundaries.get(segment)?.[0]?.offset ?? Infinity);
    const text =
      cut < end
        ? `${line.text.slice(start, cut)}‖${line.text.slice(cut, end)}`
        : line.text.slice(start, end);
    const color = COLORS[isPriceOnly(segment) ? 'price' : (roles[segment.index] ?? 'other')];
    const fontSize = Math.min(getHeight(box), Math.exp(style.logAdvance));
    const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `${drawBox(box, `fill="${color}"`)}<text x="${box.left}" y="${getCenterY(box) + fontSize / 3}" font-size="${fontSize}">${escapedText}</text>`;
  });
  const groups = blocks.map((block) =>
    drawBox(block.box, 'fill="none" stroke="#15803d" stroke-width="2"')
  );
  const priceLinks = [...prices].map(
    ([{ name }, { box }]) =>
      `<path d="M${name.box.right} ${getCenterY(name.box)}L${box.right} ${getCenterY(box)}" stroke="#dc2626"/>`
  );
  const key = Object.entries(COLORS).map(
    ([role, color]) => `<tspan fill="${color}">■</tspan> ${role} `
  );
  const width = info.width + Math.max(page.width, ...segments.map(({ box }) => box.right));
  const height = KEY_HEIGHT_PX + Math.max(info.height, ...segments.map(({ box }) => box.bottom));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="Liberation Sans, Arial, sans-serif">
<rect width="100%" height="100%" fill="white"/>
<image href="data:image/jpeg;base64,${data.toString('base64')}" width="${info.width}" height="${info.height}"/>${outlines.join('')}
<g transform="translate(${info.width})">${[...labels, ...groups, ...priceLinks].join('\n')}</g>
<text x="10" y="${height - 12}" font-size="20">${key.join('')}</text>
</svg>`;
}
