import { findAllergensInText } from '@dishvane/food-analysis';

import { calculateSum } from '../collections';
import type { PageLayout } from './analyzePage';
import type { ItemBlock } from './itemBlocks';
import { getRoleProbability, MEMBER_ROLES } from './roles';
import type { Segment } from './segments';
import { isLegendLine, isStatementLine, isWarningLine } from './noteLines';

const MIN_DOUBT_PROBABILITY = 0.12;
const MIN_UNPRICED_DOUBT_PROBABILITY = 0.02;
const MIN_ATTACHMENT_PROBABILITY = 0.3;

/** A line that was given to another item or to none, although it may belong to `block`. */
export interface DoubtfulLine {
  block: ItemBlock;
  segment: Segment;
  isProbable: boolean;
}

/** Returns the lines that would add an allergen to an item if layout analysis misplaced them. */
export function findDoubtfulLines({
  segments,
  blocks,
  prices,
  probabilities,
  findLink,
}: PageLayout): DoubtfulLine[] {
  const owners = new Map(
    blocks.flatMap((block) =>
      [block.name, ...block.members].map((segment) => [segment, block] as const)
    )
  );
  const listAllergens = (lines: Segment[]) =>
    lines.flatMap(({ text }) => findAllergensInText(text));
  const doubts = new Map<Segment, DoubtfulLine>();
  for (const segment of segments) {
    const probability = calculateSum(MEMBER_ROLES, (role) =>
      getRoleProbability(probabilities, segment, role)
    );
    if (
      probability < MIN_UNPRICED_DOUBT_PROBABILITY ||
      isLegendLine(segment) ||
      isStatementLine(segment) ||
      isWarningLine(segment)
    )
      continue;
    const link = findLink(segment);
    if (!link || link.probability < MIN_DOUBT_PROBABILITY) continue;
    const parentDoubt = doubts.get(link.parent);
    const block = owners.get(link.parent);
    const owner = owners.get(segment);
    // Two items with one price between them may well be one item.
    const lacksPrice = block && owner && prices.has(block) !== prices.has(owner);
    if (block && block !== owner && (lacksPrice || probability >= MIN_DOUBT_PROBABILITY))
      doubts.set(segment, {
        block,
        segment,
        isProbable: probability >= MIN_ATTACHMENT_PROBABILITY,
      });
    else if (parentDoubt) doubts.set(segment, { ...parentDoubt, segment });
  }
  return [...doubts.values()].filter(({ block, segment }) => {
    const knownAllergens = listAllergens([block.name, ...block.members]);
    return listAllergens([segment]).some((allergen) => !knownAllergens.includes(allergen));
  });
}
