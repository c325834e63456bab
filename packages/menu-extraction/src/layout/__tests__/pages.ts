import { type PrintedRun, renderPage } from '../../../training/layout/synthetic/renderPage';
import { measureText } from '../../../training/layout/synthetic/typesetter';
import type { TextPage } from '../../textPage';

const MARGIN_PX = 60;
const ROW_STYLES = {
  '!': { scale: 2, isBold: true },
  '#': { scale: 1.4, isBold: true },
  '*': { scale: 1, isBold: true },
  '>': { scale: 0.8, isBold: false },
};

/**
 * Sets `rows` from top to bottom. The prefix "! " makes a title, "# " a heading, "* " bold text and
 * "> " small text. A tab moves to the next of `tabStopsEm`.
 */
function setRows(rows: string[], { fontSize = 32, lineHeight = 1.5, tabStopsEm = [22, 28] } = {}) {
  const runs: PrintedRun[] = [];
  let baseline = MARGIN_PX;
  for (const row of rows) {
    const [, prefix, text] = /^(?:([!#*>]) )?(.*)$/s.exec(row);
    const { scale = 1, isBold = false } = ROW_STYLES[prefix] ?? {};
    const style = {
      fontSize: scale * fontSize,
      isBold,
      isItalic: false,
      color: [20, 20, 20],
      letterCase: 'original',
    };
    baseline += lineHeight * style.fontSize;
    text.split('\t').forEach((cell, index) => {
      if (cell)
        runs.push({
          text: cell,
          style,
          baseline,
          left: MARGIN_PX + fontSize * (tabStopsEm[index - 1] ?? 0),
        });
    });
  }
  const width =
    MARGIN_PX + Math.max(...runs.map((run) => run.left + 1.2 * measureText(run.text, run.style)));
  return { runs, width, height: baseline + MARGIN_PX };
}

/** Returns the page that faultless OCR would report for `rows`. */
export function buildTextPage(rows: string[], options = {}): TextPage {
  const { runs, width, height } = setRows(rows, options);
  const lines = runs.map(({ text, style, left, baseline }) => ({
    text,
    box: {
      left,
      right: left + measureText(text, style),
      top: baseline - 0.85 * style.fontSize,
      bottom: baseline + 0.2 * style.fontSize,
    },
    confidence: 0.98,
    fontSize: style.fontSize,
    strokeRatio: style.isBold ? 0.14 : 0.085,
    inkColor: style.color,
    backgroundColor: [255, 255, 255],
    slant: 0,
    isVertical: false,
  }));
  return { width, height, lines };
}

export function renderRows(
  rows: string[],
  { fontFamily = 'Noto Sans', ...options } = {}
): Promise<Buffer> {
  return renderPage({ ...setRows(rows, options), backgroundColor: [255, 255, 255], fontFamily });
}
