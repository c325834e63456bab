/** Writes the sample menus beside this file: `npx tsx dev/sample-menus/generate.mts`. */
import { join } from 'node:path';

import sharp from 'sharp';

import { SAMPLE_MENUS, type SampleMenu } from './sampleMenus';

const WIDTH_PX = 1200;
const TABLE_MARGIN_PX = 50;
const TEXT_MARGIN_PX = 150;
const UPLOAD_SIZE_PX = 1600;

function renderMenuSvg(menu: SampleMenu): string {
  const elements: string[] = [];
  let baseline = 0;
  const addText = (text: string, advance: number, attributes: string) => {
    baseline += advance;
    elements.push(`<text y="${baseline}" ${attributes}>${text}</text>`);
  };
  const centered = `x="${WIDTH_PX / 2}" text-anchor="middle"`;
  const accented = `${centered} font-weight="bold" fill="${menu.accentColor}"`;
  const rightAligned = `x="${WIDTH_PX - TEXT_MARGIN_PX}" text-anchor="end"`;

  addText(menu.title, 200, `${accented} font-size="76"`);
  for (const [heading, dishes] of Object.entries(menu.sections)) {
    addText(heading, 88, `${accented} font-size="36" letter-spacing="4"`);
    for (const [name, description, price] of dishes) {
      addText(name, 60, `x="${TEXT_MARGIN_PX}" font-size="33" font-weight="bold"`);
      addText(price, 0, `${rightAligned} font-size="33" font-weight="bold"`);
      if (description)
        addText(description, 39, `x="${TEXT_MARGIN_PX}" font-size="28" fill="#4d463d"`);
    }
  }
  baseline += 50;
  for (const line of menu.footerLines ?? []) addText(line, 38, `${centered} font-size="25"`);

  const height = baseline + 120;
  const renderInsetRectangle = (inset: number, attributes: string) =>
    `<rect x="${inset}" y="${inset}" width="${WIDTH_PX - 2 * inset}" height="${height - 2 * inset}" ${attributes}/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${height}">
    <linearGradient id="table" x2="1" y2="1">
      <stop stop-color="#5d4330"/><stop offset="1" stop-color="#33231a"/>
    </linearGradient>
    ${renderInsetRectangle(0, 'fill="url(#table)"')}
    ${renderInsetRectangle(TABLE_MARGIN_PX, `rx="10" fill="${menu.paperColor}"`)}
    ${renderInsetRectangle(TABLE_MARGIN_PX + 26, `fill="none" stroke="${menu.accentColor}" stroke-width="2"`)}
    <g font-family="${menu.fontFamily}" fill="#26201a">${elements.join('')}</g>
  </svg>`;
}

for (const [fileName, menu] of Object.entries(SAMPLE_MENUS)) {
  await sharp(Buffer.from(renderMenuSvg(menu)))
    .resize(UPLOAD_SIZE_PX, UPLOAD_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toFile(join(import.meta.dirname, `${fileName}.jpg`));
}
