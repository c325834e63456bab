import { foldText } from '@dishvane/core';
import { getFoodTextFeatures } from '@dishvane/food-analysis';

import { calculateMedian } from '../collections';
import type { DraftItem, DraftNote } from '../menu/menuDraft';
import { startsWithCue } from '../text/cues';
import { mentionsClaim } from '../text/dietClaim';
import { joinLines } from '../text/joinLines';
import type { Box } from '../textPage';
import type { PageLayout } from './analyzePage';
import { findDoubtfulLines } from './doubtfulLines';
import { createDraftItems } from './draftItems';
import { getGapEm, getStyleDistance } from './features/relations';
import { getOverlapX, getUnionBox } from './geometry';
import { findPagePrice, findSectionPrice } from './groupPrices';
import { readHeading } from './headingText';
import type { ItemBlock } from './itemBlocks';
import { isMisreadName } from './legibility';
import { continuesList, findPageClaims } from './claimScope';
import { collectNotes } from './pageNotes';
import { sortRegions } from './readingOrder';
import { findRestaurantName } from './restaurantName';
import { getOwnPrice, getRowPrice, type Segment } from './segments';

const CUT_TOLERANCE_EM = 0.4;
const MAX_LINE_GAP_EM = 0.7;
const MAX_STYLE_DISTANCE = 9;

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

function isHeadingContinuation(
  heading: Segment,
  previous: Segment | undefined,
  { roles }: PageLayout
): boolean {
  if (!previous || heading.above !== previous || roles[previous.index] !== 'heading') return false;
  return (
    getGapEm(heading, previous) < MAX_LINE_GAP_EM &&
    !previous.profile.hasMenuWord &&
    !heading.isPricePerUnit
  );
}

function continuesPlainList(
  { name, members }: ItemBlock,
  previous: Segment | undefined,
  { roles }: PageLayout
): boolean {
  if (!previous || name.above !== previous || members.some(({ profile }) => profile.wordCount > 1))
    return false;
  return (
    roles[previous.index] === 'heading' || getStyleDistance(name, previous) < MAX_STYLE_DISTANCE
  );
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
  const items: DraftItem[] = [];
  const sections = new Map<Segment, string | null>();
  let section: string | null = null;
  let isSectionPartial = false;
  let groupPrice: string | null = null;
  let previousSegment: Segment | undefined;
  let sectionBlocks: ItemBlock[] = [];
  const sortedRegions = sortRegions(regions, tolerance);
  for (const [regionIndex, { block, segment }] of sortedRegions.entries()) {
    if (block) {
      // Items under "Add-ons" are dropped, so that section ends where its plain list does.
      if (
        startsWithCue(foldText(section ?? ''), 'addOnOnly') &&
        !continuesPlainList(block, previousSegment, layout)
      )
        section = '';
      // A claim must not reach the dishes below a heading that was missed.
      if (section && mentionsClaim(section) && !continuesList(block, sectionBlocks)) {
        isSectionPartial ||= getFoodTextFeatures(section).dishTermCount > 0;
        section = '';
      }
      sectionBlocks.push(block);
      const blockItems = isMisreadName(block.name)
        ? []
        : createDraftItems(
            block,
            layout,
            doubtfulLines.filter((line) => line.block === block)
          );
      const hasOwnPrice = [block.name, ...block.members].some(
        (member) => (getRowPrice(member) ?? member.priceBelow ?? member.left) === prices.get(block)
      );
      for (const item of blockItems)
        items.push({
          ...item,
          section,
          dietClaim: pageClaims.get(block),
          // The unread word of a heading may be the dish of which the item is a filling.
          hasUnreadText:
            item.hasUnreadText === true ||
            (isSectionPartial && getFoodTextFeatures(item.name).dishTermCount === 0),
          price:
            (hasOwnPrice ? item.price : null) ??
            groupPrice ??
            item.price ??
            findPagePrice(block, layout),
        });
    } else {
      const continuesHeading = isHeadingContinuation(segment, previousSegment, layout);
      const heading = readHeading(segment);
      section = joinLines([continuesHeading ? (section ?? '') : '', heading.text]);
      isSectionPartial = heading.isPartial || (continuesHeading && isSectionPartial);
      const laterRegions = sortedRegions.slice(regionIndex + 1);
      const blockCount = laterRegions.findIndex((region) => region.isHeading);
      sectionBlocks = [];
      const laterBlocks = laterRegions
        .slice(0, blockCount < 0 ? undefined : blockCount)
        .flatMap((region) => region.block ?? []);
      groupPrice =
        findSectionPrice(segment, laterBlocks, layout) ?? (continuesHeading ? groupPrice : null);
    }
    previousSegment = segment;
    for (const member of [segment, ...(block?.members ?? [])]) sections.set(member, section);
  }
  return { title: findRestaurantName(layout), items, notes: collectNotes(layout, sections) };
}
