import { calculateMedian, calculateSum } from '../../collections';
import {
  getCenterX,
  getHeight,
  getOverlapX,
  getUnionBox,
  getWidth,
  isSameRow,
} from '../../layout/geometry';
import type { Box } from '../../textPage';
import {
  createPageRegion,
  getPageBox,
  isParallel,
  sliceRegion,
  turnRegion,
} from '../geometry/textRegion';
import { convertToModelText, createState, extendState } from '../spelling/characterModel';
import { isPrice } from '../spelling/pricePrior';
import { CJK_CHARACTER } from './candidates';
import { joinTexts, splitWords } from './decodeGlyphs';
import { getColumnOffset, type Reading, type RegionReader } from './readRegion';

const MIN_COLUMN_COUNT = 5;
/** Distances between the prices of a row, and between the rows of a grid, in their heights. */
const MAX_PITCH = 3;
const MAX_ROW_GAP = 1.5;
/** A row of prices is itself evidence of columns. */
const COLUMN_COST_ALLOWANCE = 0.5;
const MIN_HORIZONTAL_SHARE = 0.3;

interface Placement {
  reading: Reading;
  box: Box;
}

function countCjkGlyphs(readings: readonly Reading[]): number {
  return calculateSum(
    readings.flatMap(({ glyphs }) => glyphs),
    ({ text }) => CJK_CHARACTER.test(text)
  );
}

/** Returns the runs of prices that stand side by side. */
function findPriceRows(readings: readonly Reading[], pageAngle: number): Placement[][] {
  const prices = readings
    .filter(({ region }) => isParallel(region, pageAngle))
    .flatMap((reading) =>
      splitWords(reading.glyphs)
        .filter((word) => word.length > 1 && isPrice(joinTexts(word)))
        .map((word) => {
          const getOffset = (index: number) => getColumnOffset(reading, word.at(index)!.x);
          const region = sliceRegion(reading.region, getOffset(0), getOffset(-1));
          return { reading, box: getPageBox(region, pageAngle) };
        })
    );
  const rows: Placement[][] = [];
  for (const price of prices.sort((first, second) => first.box.left - second.box.left)) {
    const isAdjacent = ({ box }: Placement) =>
      isSameRow(box, price.box) &&
      getCenterX(price.box) - getCenterX(box) < MAX_PITCH * getHeight(box);
    const row = rows.find((candidate) => isAdjacent(candidate.at(-1)!));
    if (row) row.push(price);
    else rows.push([price]);
  }
  return rows.filter(({ length }) => length >= MIN_COLUMN_COUNT);
}

/** Returns the CJK lines that adjoin `priceBox` from above, directly or through one another. */
function findGridLines(
  readings: readonly Reading[],
  priceBox: Box,
  pageAngle: number
): Placement[] {
  let { top } = priceBox;
  return readings
    .map((reading) => ({ reading, box: getPageBox(reading.region, pageAngle) }))
    .sort((first, second) => second.box.bottom - first.box.bottom)
    .filter(({ reading, box }) => {
      const isInGrid =
        box.bottom < priceBox.bottom - getHeight(priceBox) / 2 &&
        box.bottom > top - MAX_ROW_GAP * getHeight(priceBox) &&
        getOverlapX(box, priceBox) > getWidth(box) / 2 &&
        countCjkGlyphs([reading]) > 0;
      if (isInGrid) top = Math.min(top, box.top);
      return isInGrid;
    });
}

function getCostPerGlyph(readings: readonly Reading[]): number {
  const text = readings.map(({ glyphs }) => `${joinTexts(glyphs).replaceAll(' ', '')} `).join('');
  const { cost, text: modelText } = extendState(createState(''), convertToModelText(text));
  return cost / modelText.length;
}

async function readGrid(
  readings: Reading[],
  prices: readonly Placement[],
  pageAngle: number,
  readRegion: RegionReader
): Promise<Reading[]> {
  const lines = findGridLines(readings, getUnionBox(prices.map(({ box }) => box)), pageAngle);
  const rows = lines.map(({ reading }) => reading);
  const horizontalRows = rows.filter(({ region }) => isParallel(region, pageAngle));
  if (
    countCjkGlyphs(horizontalRows) <=
    Math.max(prices.length, MIN_HORIZONTAL_SHARE * countCjkGlyphs(rows))
  )
    return readings;
  const { top, bottom } = getUnionBox(lines.map(({ box }) => box));
  const centers = prices.map(({ box }) => getCenterX(box));
  const radius = calculateMedian(centers.slice(1).map((x, index) => x - centers[index]!)) / 2;
  const readCells = (getRows: (price: Box) => Pick<Box, 'top' | 'bottom'>, turnCount: number) =>
    Promise.all(
      prices.map(({ box }) => {
        const cell = {
          ...getRows(box),
          left: getCenterX(box) - radius,
          right: getCenterX(box) + radius,
        };
        return readRegion(turnRegion(createPageRegion(cell, pageAngle), turnCount), 'multilingual');
      })
    );
  const columns = await readCells((price) => ({ top, bottom: Math.min(bottom, price.top) }), 1);
  if (getCostPerGlyph(columns) >= getCostPerGlyph(rows) + COLUMN_COST_ALLOWANCE) return readings;
  const replaced = new Set([...lines, ...prices].map(({ reading }) => reading));
  return [
    ...readings.filter((reading) => !replaced.has(reading)),
    ...columns,
    ...(await readCells((price) => price, 0)),
  ];
}

/**
 * The detector finds rows in an even grid of CJK characters. Above a row of prices, this reads the
 * grid downwards as well, and keeps the direction in which the text reads more like a menu.
 */
export async function readGridColumns(
  readings: Reading[],
  pageAngle: number,
  readRegion: RegionReader
): Promise<Reading[]> {
  let result = readings;
  for (const prices of findPriceRows(readings, pageAngle))
    result = await readGrid(result, prices, pageAngle, readRegion);
  return result;
}
