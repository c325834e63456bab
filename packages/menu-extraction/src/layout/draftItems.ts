import { foldText } from '@dishvane/core';

import type { DraftItem } from '../menu/menuDraft';
import { isDietMark } from '../text/annotations';
import { endsWithCue } from '../text/cues';
import { joinLines } from '../text/joinLines';
import { isExplicitPrice } from '../text/prices';
import type { PageLayout } from './analyzePage';
import type { DoubtfulLine } from './doubtfulLines';
import { isSameRow } from './geometry';
import type { ItemBlock } from './itemBlocks';
import { hasMisreadWord, isUnreadText } from './legibility';
import { getRowPrice, type Segment } from './segments';

/** Returns the text of a description line. An add-on keeps its price, which marks it as optional. */
function getDescriptionText(segment: Segment, itemPrice: Segment | undefined): string {
  const { line, text, textStart, end } = segment;
  return segment === itemPrice || segment.prices.length === 0
    ? text
    : line.text.slice(textStart, end).replace(/[.…·_]{2,}/g, ' ');
}

/**
 * Returns whether `segment` is a bare claim that is not about the item: a variant with a price of its
 * own, or an entry of a legend whose icons were not read.
 */
function isForeignClaim(
  segment: Segment,
  block: ItemBlock,
  { blocks, prices }: PageLayout
): boolean {
  const isBareClaim = (other?: Segment) =>
    isDietMark(other?.text.replace(/^[*= (]+|\)$/g, '') ?? '');
  // With a price in its own text, the claim reads as an offer.
  if (!isBareClaim(segment) || segment.prices.some(isExplicitPrice)) return false;
  const isUnlinked = (other?: Segment) =>
    !blocks.some(({ members }) => other && members.includes(other));
  const rowPrice = getRowPrice(segment);
  return (
    /^[*=]/.test(segment.line.text) ||
    (rowPrice !== undefined &&
      rowPrice !== prices.get(block) &&
      !isSameRow(segment.box, block.name.box)) ||
    [segment.left, segment.right].some((other) => isBareClaim(other) && isUnlinked(other))
  );
}

/** Without a full stop, the mark in a following "GF without the bun" would end this line's dish. */
function separateFromClaim(line: string, index: number, lines: readonly string[]): string {
  const [, firstWord = ''] = /^(\p{Lu}\p{L}*):? (?=\p{Ll})/u.exec(lines[index + 1] ?? '') ?? [];
  const isComplete = /\p{L}{3}$/u.test(line) && !endsWithCue(foldText(line), 'connector');
  return isComplete && isDietMark(firstWord) ? `${line}.` : line;
}

/** Returns the item of `block`, or several when its name line lists several names. */
export function createDraftItems(
  block: ItemBlock,
  layout: PageLayout,
  doubtfulLines: readonly DoubtfulLine[]
): DraftItem[] {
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
  for (const segment of [
    ...block.members,
    ...doubtfulLines.filter((line) => line.isProbable).map((line) => line.segment),
  ]) {
    if (block.nameLines.includes(segment) || isForeignClaim(segment, block, layout)) continue;
    const { profile, text } = segment;
    if (profile.letterCount < 2) annotationLines.push(text);
    else if (layout.roles[segment.index] === 'alternate') alternateLines.push(text);
    else descriptionLines.push(getDescriptionText(segment, price));
  }
  return names.map((nameLines) => ({
    name: joinLines(nameLines),
    alternateName: joinLines(alternateLines),
    description: joinLines(descriptionLines.map(separateFromClaim)),
    annotations: annotationLines,
    price: price?.prices[0]?.text ?? null,
    hasUnreadText:
      [block.name, ...block.members].some((line) => isUnreadText(line) || hasMisreadWord(line)) ||
      doubtfulLines.some((line) => !line.isProbable),
  }));
}
