import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMedian } from '../collections';
import type { DraftItem, DraftNote } from '../menu/menuDraft';
import type { Box } from '../textPage';
import type { PageLayout } from './analyzePage';
import { assignSections } from './assignSections';
import { findPageClaims } from './claimScope';
import { findDoubtfulLines } from './doubtfulLines';
import { createDraftItems } from './draftItems';
import { getOverlapX, getUnionBox } from './geometry';
import { findPagePrice } from './groupPrices';
import type { ItemBlock } from './itemBlocks';
import { isMisreadName } from './legibility';
import { collectNotes } from './pageNotes';
import { sortRegions } from './readingOrder';
import { findRestaurantName } from './restaurantName';
import { getOwnPrice, getRowPrice } from './segments';

const CUT_TOLERANCE_EM = 0.4;

interface PageDraft {
  title: string | null;
  items: DraftItem[];
  notes: DraftNote[];
}

/** Only the name's own column sets the width, so that one wrong link cannot bridge a gutter. */
function getRegionBox({ name, members, box }: ItemBlock, price = name): Box {
  const columnMembers = members.filter((member) => getOverlapX(member.box, name.box) > 0);
  const { left, right } = getUnionBox(
    [name, getOwnPrice(name) === price ? price : name, ...columnMembers].map(
      (segment) => segment.box
    )
  );
  return { ...box, left, right };
}

/** Puts the items of `layout` in reading order and gives each the heading that precedes it. */
export function createPageDraft(layout: PageLayout): PageDraft {
  const { segments, roles, blocks, prices } = layout;
  const regions = [
    ...blocks.map((block) => ({
      block,
      segment: block.name,
      box: getRegionBox(block, prices.get(block)),
      isHeading: false,
    })),
    ...segments
      .filter(({ index }) => roles[index] === 'heading')
      .map((segment) => ({ block: undefined, segment, box: segment.box, isHeading: true })),
  ];
  const tolerance = CUT_TOLERANCE_EM * calculateMedian(segments.map(({ line }) => line.fontSize));
  const doubtfulLines = findDoubtfulLines(layout);
  const pageClaims = findPageClaims(layout);
  const sortedRegions = sortRegions(regions, tolerance);
  const sections = assignSections(sortedRegions, layout);
  const items = sortedRegions.flatMap(({ block }): DraftItem[] => {
    if (!block || isMisreadName(block.name)) return [];
    const section = sections.get(block.name)!;
    const hasOwnPrice = [block.name, ...block.members].some(
      (member) => (getRowPrice(member) ?? member.priceBelow ?? member.left) === prices.get(block)
    );
    const ownLines = doubtfulLines.filter((line) => line.block === block);
    return createDraftItems(block, layout, ownLines).map((item) => ({
      ...item,
      section: section.text,
      dietClaim: pageClaims.get(block),
      // The true heading may name the dish of which the item is a filling.
      hasUnreadText:
        item.hasUnreadText === true ||
        (section.isDoubtful && getFoodTextFeatures(item.name).dishTermCount === 0),
      price:
        (hasOwnPrice ? item.price : null) ??
        section.price ??
        item.price ??
        findPagePrice(block, layout),
    }));
  });
  return { title: findRestaurantName(layout), items, notes: collectNotes(layout, sections) };
}
