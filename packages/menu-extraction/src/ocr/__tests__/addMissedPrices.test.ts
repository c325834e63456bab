import { describe, expect, it } from 'vitest';

import { createPageRegion } from '../geometry/textRegion';
import { addMissedPrices } from '../recognition/addMissedPrices';
import { joinTexts } from '../recognition/decodeGlyphs';

const createGlyphs = (text, probability = 1) =>
  Array.from(text, (character) => ({ text: character, probability }));

function createReading(text, left, row) {
  const box = { left, right: left + 12 * text.length, top: 40 * row, bottom: 40 * row + 24 };
  return { region: createPageRegion(box, 0), glyphs: createGlyphs(text) };
}

const READINGS = [
  ...['Wings', 'Onion rings', 'Fries'].map((name, row) => createReading(name, 20, row)),
  createReading('10', 400, 0),
  createReading('5', 412, 2),
];

/** Returns the added prices and their y, when every gap reads as `glyphs`. */
async function listAddedPrices(glyphs) {
  const readings = await addMissedPrices(READINGS, 0, async (region) => ({ region, glyphs }));
  return readings
    .slice(READINGS.length)
    .map((reading) => [joinTexts(reading.glyphs), reading.region.center.y]);
}

describe('addMissedPrices', () => {
  it('reads the price column at the row of the name that lacks a price', async () => {
    expect(await listAddedPrices(createGlyphs('6'))).toEqual([['6', 52]]);
  });

  it.each([
    ['', 1],
    ['6', 0.6],
    ['1', 1],
  ])('adds nothing for "%s" at a probability of %d', async (text, probability) => {
    expect(await listAddedPrices(createGlyphs(text, probability))).toEqual([]);
  });
});
