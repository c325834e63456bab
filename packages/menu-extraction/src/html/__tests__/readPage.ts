import { readHtmlPage } from '../readHtmlPage';

export function readMenu(body, title = 'Menu') {
  return readHtmlPage(Buffer.from(`<!doctype html><title>${title}</title>${body}`)).menu;
}

/** Returns each item as its non-empty `keys`, joined with " | ". */
export function readItems(body, keys = ['name', 'price', 'description']) {
  return readMenu(body)?.items.map((item) =>
    keys
      .map((key) => String(item[key] ?? ''))
      .filter(Boolean)
      .join(' | ')
  );
}

/** Renders `rows`, whose cells are separated by " | ". */
export function renderRows(rows, renderRow) {
  return rows.map((row) => renderRow(...row.split(' | '))).join('\n');
}
