import { calculateMean, findMinimum } from '../collections';
import { isExplicitPrice } from '../text/prices';
import type { PageLayout } from './analyzePage';
import { getOverlapY } from './geometry';
import type { ItemBlock } from './itemBlocks';
import { getRowPrice, getWordNeighbor, type Segment } from './segments';

const MAX_SECTION_NOTE_COUNT = 4;
const MIN_UNPRICED_SHARE = 0.5;
const SET_MENU_PRICE_PATTERN = /per person|pp$/i;

function lackPrices(blocks: readonly ItemBlock[], { prices }: PageLayout): boolean {
  return calculateMean(blocks, (block) => !prices.has(block)) > MIN_UNPRICED_SHARE;
}

/** Returns the first segment of each line between `heading` and its first item. */
function listSectionNotes(heading: Segment, { roles, segments }: PageLayout): Segment[] {
  const notes: Segment[] = [];
  for (let note = heading.below; note && notes.length < MAX_SECTION_NOTE_COUNT; note = note.below) {
    const { index, line, profile } = note;
    if (roles[index] === 'name' || roles[index] === 'heading' || profile.hasAddOn) break;
    notes.push(segments.find((segment) => segment.line === line) ?? note);
  }
  return notes.filter(({ profile }) => !profile.hasAddOn);
}

/** Returns the price that `heading`, or a note directly below it, sets for all of `sectionBlocks`. */
export function findSectionPrice(
  heading: Segment,
  sectionBlocks: readonly ItemBlock[],
  layout: PageLayout
): string | null {
  const isUnpriced = lackPrices(sectionBlocks, layout);
  // The first item often takes the section's price for its own.
  const isTaken = (candidate: Segment) =>
    [...layout.prices].some(
      ([block, price]) => price === candidate && !(isUnpriced && sectionBlocks.includes(block))
    );
  const right = getWordNeighbor(heading, 'right');
  const segment = [
    getRowPrice(heading),
    right?.isPricePerUnit ? right : undefined,
    heading.priceBelow,
    ...listSectionNotes(heading, layout).map((note) => getRowPrice(note) ?? note.priceBelow),
  ].find(
    (candidate) =>
      candidate && (candidate === heading || candidate.isPricePerUnit || !isTaken(candidate))
  );
  const price = segment?.prices[0];
  return price && !price.isSurcharge && !heading.profile.hasMenuWord ? price.text : null;
}

/**
 * Returns the price of `block` on a page that states one for all its items: the nearest "300 each",
 * or else the first of a table of sizes.
 */
export function findPagePrice(block: ItemBlock, layout: PageLayout): string | null {
  const { segments, blocks, roles } = layout;
  if (!lackPrices(blocks, layout)) return null;
  const isNote = ({ index }: Segment) => roles[index] === 'other' || roles[index] === 'heading';
  const unitPrices = segments.filter(
    ({ isPricePerUnit, text, line }) =>
      isPricePerUnit && text === '' && !SET_MENU_PRICE_PATTERN.test(line.text)
  );
  const segment =
    findMinimum(unitPrices, ({ box }) => -getOverlapY(box, block.box)) ??
    segments
      .filter(
        (label) =>
          isNote(label) &&
          !label.profile.hasAddOn &&
          (label.profile.isSizeLabel || label.profile.hasUniversal)
      )
      .map(getRowPrice)
      .find((price) => price?.prices.some(isExplicitPrice));
  return segment?.prices[0]?.text ?? null;
}
