import { foldText } from '@dishvane/core';

import { calculateMedian, findMinimum } from '../collections';
import type { DraftItem, DraftNote } from '../menu/menuDraft';
import { startsWithCue } from '../text/cues';
import { joinLines } from '../text/joinLines';
import type { Box } from '../textPage';
import type { PageLayout } from './analyzePage';
import { findDoubtfulLines } from './doubtfulLines';
import { createDraftItems } from './draftItems';
import { getGapEm, getStyleDistance } from './features/relations';
import { getOverlapX, getUnionBox } from './geometry';
import { type ItemBlock, sortByReadingOrder } from './itemBlocks';
import { isMisreadName } from './legibility';
import { collectNotes } from './pageNotes';
import { sortRegions } from './readingOrder';
import { getRoleProbability } from './roles';
import { getOwnPrice, getRowPrice, getWordNeighbor, type Segment } from './segments';

const CUT_TOLERANCE_EM = 0.4;
const MAX_LINE_GAP_EM = 0.7;
const MAX_STYLE_DISTANCE = 9;
const MAX_SECTION_NOTE_COUNT = 3;
const MIN_TITLE_LINE_PROBABILITY = 0.5;
const MIN_TITLE_PROBABILITY = 0.7;
/** OCR misreads the lettering of logos at confidences that are reliable for plain type. */
const MIN_TITLE_CONFIDENCE = 0.96;

interface PageDraft {
  title: string | null;
  items: DraftItem[];
  notes: DraftNote[];
}

/** Returns the restaurant's name, or null when its role or its spelling is uncertain. */
function findTitle({ segments, roles, probabilities }: PageLayout): string | null {
  const candidates = segments.filter(
    (segment) =>
      roles[segment.index] === 'title' &&
      getRoleProbability(probabilities, segment, 'title') >= MIN_TITLE_LINE_PROBABILITY &&
      !segment.profile.hasMenuWord
  );
  const best = findMinimum(
    candidates,
    (segment) => -getRoleProbability(probabilities, segment, 'title') * segment.line.fontSize
  );
  if (!best) return null;
  const titleLines = candidates.filter(
    (segment) =>
      getGapEm(best, segment) < MAX_LINE_GAP_EM &&
      getStyleDistance(best, segment) < MAX_STYLE_DISTANCE
  );
  const isCertain =
    titleLines.every(({ line }) => line.confidence >= MIN_TITLE_CONFIDENCE) &&
    titleLines.some(
      (segment) => getRoleProbability(probabilities, segment, 'title') >= MIN_TITLE_PROBABILITY
    );
  if (!isCertain) return null;
  return joinLines(
    sortByReadingOrder(titleLines).map(({ line, start, end }) => line.text.slice(start, end))
  );
}

/** Returns the price that a heading, or a note directly below it, sets for the whole section. */
function findGroupPrice(heading: Segment, layout: PageLayout): string | null {
  const assignedPrices = new Set(layout.prices.values());
  const notes: Segment[] = [];
  for (let note = heading.below; note && notes.length < MAX_SECTION_NOTE_COUNT; note = note.below) {
    if (
      layout.roles[note.index] === 'name' ||
      layout.roles[note.index] === 'heading' ||
      note.profile.hasAddOn
    )
      break;
    notes.push(note);
  }
  const right = getWordNeighbor(heading, 'right');
  const candidates = [
    getRowPrice(heading),
    right?.isPricePerUnit ? right : undefined,
    heading.priceBelow,
    ...notes.map(getRowPrice),
  ];
  const segment = candidates.find(
    (candidate) =>
      candidate &&
      (candidate === heading || candidate.isPricePerUnit || !assignedPrices.has(candidate))
  );
  const price = segment?.prices[0];
  return price && !price.isSurcharge && !heading.profile.hasMenuWord ? price.text : null;
}

/** Only the name's own column sets the width, so that one wrong link cannot bridge a gutter. */
function getRegionBox({ name, members, box }: ItemBlock): Box {
  const columnMembers = members.filter((member) => getOverlapX(member.box, name.box) > 0);
  const { left, right } = getUnionBox(
    [name, getOwnPrice(name) ?? name, ...columnMembers].map((segment) => segment.box)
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
      box: getRegionBox(block),
      isHeading: false,
    })),
    ...segments
      .filter(({ index }) => roles[index] === 'heading')
      .map((segment) => ({ block: undefined, segment, box: segment.box, isHeading: true })),
  ];
  const tolerance = CUT_TOLERANCE_EM * calculateMedian(segments.map(({ line }) => line.fontSize));
  const doubtfulLines = findDoubtfulLines(layout);
  const items: DraftItem[] = [];
  const sections = new Map<Segment, string | null>();
  let section: string | null = null;
  let groupPrice: string | null = null;
  let previousSegment: Segment | undefined;
  for (const { block, segment } of sortRegions(regions, tolerance)) {
    if (block) {
      // Items under "Add-ons" are dropped, so that section ends where its plain list does.
      if (
        startsWithCue(foldText(section ?? ''), 'addOnOnly') &&
        !continuesPlainList(block, previousSegment, layout)
      )
        section = '';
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
          price: hasOwnPrice ? (item.price ?? groupPrice) : (groupPrice ?? item.price),
        });
    } else {
      const continuesHeading = isHeadingContinuation(segment, previousSegment, layout);
      section = joinLines([continuesHeading ? (section ?? '') : '', segment.text]);
      groupPrice = findGroupPrice(segment, layout) ?? (continuesHeading ? groupPrice : null);
    }
    previousSegment = segment;
    for (const member of [segment, ...(block?.members ?? [])]) sections.set(member, section);
  }
  return { title: findTitle(layout), items, notes: collectNotes(layout, sections) };
}
