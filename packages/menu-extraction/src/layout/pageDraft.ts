import { calculateMedian, findMinimum } from '../collections';
import type { DraftItem, DraftNote } from '../menu/menuDraft';
import { joinLines } from '../text/joinLines';
import type { PageLayout } from './analyzePage';
import { createDraftItems } from './draftItems';
import { getGapEm, getStyleDistance } from './features/relations';
import { getUnionBox } from './geometry';
import { sortByReadingOrder } from './itemBlocks';
import { collectNotes } from './pageNotes';
import { sortRegions } from './readingOrder';
import { getRoleProbability } from './roles';
import { getRowPrice, getWordNeighbor, isPriceOnly, type Segment } from './segments';

const CUT_TOLERANCE_EM = 0.4;
const MAX_SECTION_NOTE_COUNT = 3;
const MIN_TITLE_PROBABILITY = 0.3;
const MIN_TITLE_CONFIDENCE = 0.75;

export interface PageDraft {
  title: string | null;
  items: DraftItem[];
  notes: DraftNote[];
}

function findTitle({ segments, roles, probabilities }: PageLayout): string | null {
  const candidates = segments.filter(
    (segment) =>
      (roles[segment.index] === 'title' ||
        (roles[segment.index] === 'other' &&
          getRoleProbability(probabilities, segment, 'title') >= MIN_TITLE_PROBABILITY)) &&
      segment.line.confidence >= MIN_TITLE_CONFIDENCE &&
      !segment.profile.hasMenuWord
  );
  const best = findMinimum(
    candidates,
    (segment) => -getRoleProbability(probabilities, segment, 'title') * segment.line.fontSize
  );
  if (!best) return null;
  const titleLines = candidates.filter(
    (segment) => getGapEm(best, segment) < 0.8 && getStyleDistance(best, segment) < 9
  );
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

/** Puts the items of `layout` in reading order and gives each the heading that precedes it. */
export function createPageDraft(layout: PageLayout): PageDraft {
  const { segments, roles, blocks, prices } = layout;
  const regions = [
    ...blocks.map((block) => ({
      block,
      segment: block.name,
      box: getUnionBox([
        block.box,
        ...[prices.get(block) ?? []]
          .flat()
          .filter(isPriceOnly)
          .map(({ box }) => box),
      ]),
      isHeading: false,
    })),
    ...segments
      .filter(({ index }) => roles[index] === 'heading')
      .map((segment) => ({ block: undefined, segment, box: segment.box, isHeading: true })),
  ];
  const tolerance = CUT_TOLERANCE_EM * calculateMedian(segments.map(({ line }) => line.fontSize));
  const items: DraftItem[] = [];
  const sections = new Map<Segment, string | null>();
  let section: string | null = null;
  let groupPrice: string | null = null;
  let previousHeading: Segment | undefined;
  for (const { block, segment } of sortRegions(regions, tolerance)) {
    if (block) {
      for (const item of createDraftItems(block, layout))
        items.push({ ...item, section, price: item.price ?? groupPrice });
    } else {
      const continuesHeading =
        previousHeading !== undefined &&
        getGapEm(segment, previousHeading) < 0.7 &&
        segment.above === previousHeading &&
        !previousHeading.profile.hasMenuWord &&
        !segment.isPricePerUnit;
      section = joinLines([continuesHeading ? (section ?? '') : '', segment.text]);
      groupPrice = findGroupPrice(segment, layout) ?? (continuesHeading ? groupPrice : null);
    }
    previousHeading = block ? undefined : segment;
    for (const member of [segment, ...(block?.members ?? [])]) sections.set(member, section);
  }
  return { title: findTitle(layout), items, notes: collectNotes(layout, sections) };
}
