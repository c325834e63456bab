import type { DraftItem } from '../menu/menuDraft';
import { joinLines } from '../text/joinLines';
import type { PageLayout } from './analyzePage';
import type { DoubtfulLine } from './doubtfulLines';
import type { ItemBlock } from './itemBlocks';
import { hasMisreadWord, isUnreadText } from './legibility';
import type { Segment } from './segments';

/** Returns the text of a description line. An add-on keeps its price, which marks it as optional. */
function getDescriptionText(segment: Segment, itemPrice: Segment | undefined): string {
  const { line, text, textStart, end } = segment;
  return segment === itemPrice || segment.prices.length === 0
    ? text
    : line.text.slice(textStart, end).replace(/[.…·_]{2,}/g, ' ');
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
    hasUnreadText:
      [block.name, ...block.members].some((line) => isUnreadText(line) || hasMisreadWord(line)) ||
      doubtfulLines.some((line) => !line.isProbable),
  }));
}
