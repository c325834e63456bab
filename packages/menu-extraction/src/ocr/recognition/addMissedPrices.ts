import { findMinimum } from '../../collections';
import {
  getCenterY,
  getHeight,
  getOverlapX,
  getRowOverlap,
  getWidth,
  isSameRow,
} from '../../layout/geometry';
import type { Box } from '../../textPage';
import { createPageRegion, getPageBox, isParallel } from '../geometry/textRegion';
import { isPrice } from '../spelling/pricePrior';
import { joinTexts } from './decodeGlyphs';
import { calculateConfidence, type Reading, type RegionReader } from './readRegion';

const MIN_PRICE_CONFIDENCE = 0.85;
const MIN_PRICED_ROW_COUNT = 2;
/** The detector does not miss wider prices. */
const MAX_PRICE_LENGTH = 4;
/** Lengths in heights of the name. */
const ALIGNMENT_TOLERANCE = 1;
const SLOT_MARGIN = 0.5;
const MAX_HEIGHT_RATIO = 1.3;

interface Line {
  reading: Reading;
  box: Box;
  text: string;
  isReliable: boolean;
}

interface PricedRow {
  name: Box;
  price: Box;
}

function createLine(reading: Reading, pageAngle: number): Line {
  const { region, glyphs } = reading;
  return {
    reading,
    box: getPageBox(region, pageAngle),
    text: joinTexts(glyphs).replace(/^[ .]+|[ .]+$/g, ''),
    isReliable:
      isParallel(region, pageAngle) && calculateConfidence(glyphs) >= MIN_PRICE_CONFIDENCE,
  };
}

function isShortPrice({ text, isReliable }: Line): boolean {
  return isReliable && text.length <= MAX_PRICE_LENGTH && isPrice(text) && !/^[01]?$|^0/.test(text);
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    getOverlapX(first, second) > 0.3 * Math.min(getWidth(first), getWidth(second)) &&
    getRowOverlap(first, second) > 0.4
  );
}

/** Returns where the price of `name` would be, by the nearest of `rows` that is set like it. */
function findPriceSlot(name: Box, rows: readonly PricedRow[]): Box | undefined {
  const height = getHeight(name);
  const peers = rows.filter(
    (row) =>
      Math.abs(row.name.left - name.left) < ALIGNMENT_TOLERANCE * height &&
      Math.abs(Math.log(getHeight(row.name) / height)) < Math.log(MAX_HEIGHT_RATIO) &&
      row.price.left > name.right
  );
  const peer = findMinimum(peers, (row) => Math.abs(row.name.top - name.top));
  if (!peer || peer.name === name || peers.length < MIN_PRICED_ROW_COUNT) return undefined;
  const centerY = getCenterY(peer.price) + getCenterY(name) - getCenterY(peer.name);
  const radius = Math.max(height, getHeight(peer.price)) / 2;
  return {
    left: peer.price.left - SLOT_MARGIN * height,
    top: centerY - radius,
    right: peer.price.right + SLOT_MARGIN * height,
    bottom: centerY + radius,
  };
}

/**
 * The detector overlooks lone digits, or takes a column of them for one line. Returns `readings`
 * with the prices that the gaps of a price column hold.
 */
export async function addMissedPrices(
  readings: readonly Reading[],
  pageAngle: number,
  readRegion: RegionReader
): Promise<Reading[]> {
  let lines = readings.map((reading) => createLine(reading, pageAngle));
  const hasWords = ({ text }: Line) => /\p{L}{3}|\p{Lo}{2}/u.test(text);
  const names = lines.filter(hasWords).map(({ box }) => box);
  const rows = lines.filter(isShortPrice).flatMap(({ box: price }) => {
    const name = findMinimum(names, (box) =>
      isSameRow(box, price) && box.right < price.right ? -box.right : Infinity
    );
    return name ? [{ name, price }] : [];
  });
  const isFree = (slot: Box) =>
    !lines.some((line) => (line.isReliable || hasWords(line)) && isOverlapping(line.box, slot));
  const slots = names.flatMap((name) => findPriceSlot(name, rows) ?? []).filter(isFree);
  const probes = slots.map((slot) => readRegion(createPageRegion(slot, pageAngle), 'latin'));
  for (const reading of await Promise.all(probes)) {
    const price = createLine(reading, pageAngle);
    if (isShortPrice(price) && isFree(price.box))
      lines = [...lines.filter(({ box }) => !isOverlapping(box, price.box)), price];
  }
  return lines.map(({ reading }) => reading);
}
