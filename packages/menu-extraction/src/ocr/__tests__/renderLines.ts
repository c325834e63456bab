import { renderPage } from '../../../training/layout/synthetic/renderPage';

export const FONT_SIZE_PX = 28;

/** Returns a run of black text; `row` counts lines from the top of the page. */
export function createRun(text, row, left = 60, style = {}) {
  return {
    text,
    left,
    baseline: 80 + 56 * row,
    style: { fontSize: FONT_SIZE_PX, isBold: false, isItalic: false, color: [0, 0, 0], ...style },
  };
}

export function renderRuns(runs, fontFamily = 'Noto Sans') {
  return renderPage({
    width: 800,
    height: 560,
    backgroundColor: [250, 246, 235],
    fontFamily,
    runs,
  });
}

/** Returns the texts of the lines that share a y, from left to right. */
export function groupRows({ lines }) {
  const getCenter = ({ box }) => (box.top + box.bottom) / 2;
  const rows = [];
  for (const line of lines.toSorted((first, second) => getCenter(first) - getCenter(second))) {
    const row = rows.at(-1);
    if (row && getCenter(line) - getCenter(row[0]) < 0.4 * line.fontSize) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) =>
    row.sort((first, second) => first.box.left - second.box.left).map(({ text }) => text)
  );
}
