import { countLetters, getMainScript } from '../text/characters';
import type { TextLine, TextPage } from '../textPage';
import { getOverlapX, getWidth } from './geometry';

const MIN_VERTICAL_LINE_COUNT = 2;
const MAX_PRICE_DISTANCE_EM = 10;

function isColumn(line: TextLine): boolean {
  return line.isVertical && getMainScript(line.text) !== 'latin';
}

/** Returns whether `line` is a price that is set horizontally below the vertical line `column`. */
function isPriceBelow(line: TextLine, column: TextLine): boolean {
  const distanceEm = (line.box.top - column.box.bottom) / column.fontSize;
  return (
    distanceEm > -1 &&
    distanceEm < MAX_PRICE_DISTANCE_EM &&
    getOverlapX(line.box, column.box) > getWidth(line.box) / 4 &&
    countLetters(line.text) < 3
  );
}

/**
 * Returns the lines of `page` with vertical text rotated a quarter turn anticlockwise and moved
 * below the page, so that columns read from right to left become rows read from top to bottom.
 */
export function rotateVerticalText(page: TextPage): TextLine[] {
  const columns = page.lines.filter(isColumn);
  if (columns.length < MIN_VERTICAL_LINE_COUNT) return page.lines;
  const originY = page.height + page.width;
  return page.lines.map((line) => {
    if (!line.isVertical && !columns.some((column) => isPriceBelow(line, column))) return line;
    const { left, top, right, bottom } = line.box;
    const box = { left: top, top: originY - right, right: bottom, bottom: originY - left };
    return { ...line, box, isVertical: false, words: undefined };
  });
}
