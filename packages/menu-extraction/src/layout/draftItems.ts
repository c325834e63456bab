import { findAllergensInText } from '@dishvane/food-analysis';

import type { DraftItem } from '../menu/menuDraft';
import { joinLines } from '../text/joinLines';
import type { PageLayout } from './analyzePage';
import type { ItemBlock } from './itemBlocks';
import { isUnreadText } from './legibility';
import { getRoleProbability } from './roles';
import type { Segment } from './segments';

const MIN_DOUBTFUL_PROBABILITY = 0.2;
const MAX_DOUBTFUL_LINE_COUNT = 3;

/**
 * Returns the lines below `block` that were given to another item or to none, although they may
 * describe this one, and that name an allergen. Reporting it for both items is the safe error.
 */
function findDoubtfulLines(block: ItemBlock, layout: PageLayout): Segment[] {
  const ownSegments = [block.name, ...block.members];
  const doubtfulLines: Segment[] = [];
  let next = ownSegments.findLast(({ profile }) => profile.letterCount >= 2)?.below;
  while (
    next &&
    !ownSegments.includes(next) &&
    !next.profile.hasWarning &&
    doubtfulLines.length < MAX_DOUBTFUL_LINE_COUNT
  ) {
    const probability =
      getRoleProbability(layout.probabilities, next, 'description') +
      getRoleProbability(layout.probabilities, next, 'continuation');
    const isLinkedElsewhere =
      next.above && !ownSegments.includes(next.above) && !doubtfulLines.includes(next.above);
    if (
      probability < MIN_DOUBTFUL_PROBABILITY ||
      isLinkedElsewhere ||
      next.profile.legendEntryCount > 0
    )
      break;
    if (
      doubtfulLines.length === 0 &&
      layout.blocks.some(({ members }) => members.some((member) => member === next))
    )
      break;
    doubtfulLines.push(next);
    next = next.below;
  }
  return doubtfulLines.filter(({ text }) => findAllergensInText(text).length > 0);
}

/** Returns the text of a description line. An add-on keeps its price, which marks it as optional. */
function getDescriptionText(segment: Segment, itemPrice: Segment | undefined): string {
  const { line, text, textStart, end } = segment;
  return segment === itemPrice || segment.prices.length === 0
    ? text
    : line.text.slice(textStart, end).replace(/[.…·_]{2,}/g, ' ');
}

/** Returns the item of `block`, or several when its name line lists several names. */
export function createDraftItems(block: ItemBlock, layout: PageLayout): DraftItem[] {
  const alternateLines: string[] = [];
  const descriptionLines: string[] = [];
  let currentLines: string[] = [];
  const names = [currentLines];
  for (const segment of block.nameLines) {
    let start = 0;
    for (const { offset, kind } of currentLines === descriptionLines
      ? []
      : (layout.boundaries.get(segment) ?? [])) {
      currentLines.push(segment.text.slice(start, offset));
      start = offset;
      currentLines =
        kind === 'item' ? [] : kind === 'alternate' ? alternateLines : descriptionLines;
      if (kind === 'item') names.push(currentLines);
    }
    currentLines.push(segment.text.slice(start));
  }

  const price = layout.prices.get(block);
  const annotationLines: string[] = [];
  for (const segment of [...block.members, ...findDoubtfulLines(block, layout)]) {
    if (block.nameLines.includes(segment)) continue;
    const { profile, text } = segment;
    if (profile.letterCount < 2) annotationLines.push(text);
    else if (layout.roles[segment.index] === 'alternate') alternateLines.push(text);
    else descriptionLines.push(getDescriptionText(segment, price));
  }
  return names.map((nameLines) => ({
    name: joinLines(nameLines),
    alternateName: joinLines(alternateLines),
    description: joinLines(descriptionLines),
    annotations: annotationLines,
    price: price?.prices[0]?.text ?? null,
    hasUnreadText: [block.name, ...block.members].some(isUnreadText),
  }));
}
