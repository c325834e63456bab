import type { ExtractedMenu, MenuItem } from '@dishvane/core';

import type { TextLine, TextPage } from '../textPage';

const TRAILING_PRICE = /[\s.]*([$€£¥]?\s?\d+(?:[.,]\d+)?\s?[€円]?)$/u;

function groupRows(lines: TextLine[]): TextLine[] {
  const rows: TextLine[] = [];
  for (const line of lines.toSorted((first, second) => first.box.left - second.box.left)) {
    const centerY = (line.box.top + line.box.bottom) / 2;
    const row = rows.find(({ box }) => box.top < centerY && centerY < box.bottom);
    if (row) row.text += ` ${line.text}`;
    else rows.push({ ...line });
  }
  return rows.sort((first, second) => first.box.top - second.box.top);
}

/** Returns the menu that `pages` show, or null when they show none. */
export function parseTextPages(pages: TextPage[]): ExtractedMenu | null {
  const [title, ...rows] = pages.flatMap((page) => groupRows(page.lines));
  const items: MenuItem[] = [];
  const notices: string[] = [];
  let section: string | null = null;
  for (const { text } of rows) {
    const priceMatch = TRAILING_PRICE.exec(text);
    const lastItem = items.at(-1);
    if (priceMatch) {
      items.push({ name: text.slice(0, priceMatch.index), price: priceMatch[1], section });
    } else if (/allerg| = /i.test(text)) notices.push(text);
    else if (/^[\p{Lu} ]+$/u.test(text)) section = text;
    else if (lastItem) lastItem.description ??= text;
  }
  if (items.filter((item) => item.description).length < 2) return null;
  const language = rows.some(({ text }) => / con /.test(text)) ? 'es' : 'en';
  return { restaurantName: title?.text ?? null, language, items, notices, hardToReadPages: [] };
}
