import { type DietClaim, isLimitedClaim, readDietClaim } from '../text/dietClaim';
import type { PageLayout } from './analyzePage';
import { getCenterX, getCenterY, getOverlapX, getOverlapY, getUnionBox } from './geometry';
import type { ItemBlock } from './itemBlocks';
import type { Segment } from './segments';

/** A title is at least this many times the size of the headings below it. */
const MIN_TITLE_SIZE_RATIO = 1.2;
/** A gap that exceeds the list's earlier ones by this much has room for a heading. */
const MAX_EXTRA_GAP_EM = 1.3;
const MAX_FIRST_GAP_EM = 3;

function isBesideUnreadLine({ box, line }: Segment, segments: readonly Segment[]): boolean {
  return segments.some(
    (other) => other.line.text === '' && getOverlapY(other.box, box) > -line.fontSize
  );
}

/** Returns the items that a title such as "Vegan menu" covers, each with that claim. */
export function findPageClaims(layout: PageLayout): Map<ItemBlock, DietClaim> {
  const { segments, roles, blocks, prices } = layout;
  const itemTop = Math.min(...blocks.map(({ box }) => box.top));
  const header = segments.filter(({ box }) => getCenterY(box) < itemTop);
  const title = blocks.length > 0 ? header.find(({ line }) => readDietClaim(line.text)) : undefined;
  const claim = title && readDietClaim(title.line.text);
  if (!claim || isBesideUnreadLine(title, segments)) return new Map();

  const headings = segments.filter((other) => other !== title && roles[other.index] === 'heading');
  const isAboveHeadings =
    headings.some((heading) => header.includes(heading)) &&
    headings.every(({ box }) => getCenterY(box) > title.box.bottom);
  // Unlike a sentence, "Vegan menu" can also be one heading among others.
  const isProminent =
    title.profile.hasUniversal ||
    headings.every(({ line }) => MIN_TITLE_SIZE_RATIO * line.fontSize <= title.line.fontSize);
  const listTexts = (others: Segment[]) => others.map(({ line }) => line.text);
  if (
    !isAboveHeadings ||
    !isProminent ||
    isLimitedClaim(claim, listTexts(header), listTexts(headings))
  )
    return new Map();

  // A title that is off centre belongs to one page of a spread.
  const { left, right } = getUnionBox([...blocks, ...prices.values()].map(({ box }) => box));
  const mirrorX = (x: number) => 2 * getCenterX(title.box) - x;
  const coveredBlocks = blocks.filter(
    ({ box }) => box.left < mirrorX(left) && box.right > mirrorX(right)
  );
  return new Map(coveredBlocks.map((block) => [block, claim]));
}

/** Returns whether `block` follows `earlierBlocks` in their column and at their spacing. */
export function continuesList(block: ItemBlock, earlierBlocks: readonly ItemBlock[]): boolean {
  const previous = earlierBlocks.at(-1);
  if (!previous) return true;
  const gapsEm = [...earlierBlocks, block]
    .slice(1)
    .map(
      ({ box, name }, index) => -getOverlapY(box, earlierBlocks[index]!.box) / name.line.fontSize
    );
  const gapEm = gapsEm.pop()!;
  const maxGapEm = gapsEm.length > 0 ? Math.max(0, ...gapsEm) + MAX_EXTRA_GAP_EM : MAX_FIRST_GAP_EM;
  return getOverlapX(block.box, previous.box) > 0 && gapEm <= maxGapEm;
}
