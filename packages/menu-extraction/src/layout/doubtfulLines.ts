import { calculateSum } from '../collections';
import { addsAllergen } from '../text/impliedAllergens';
import type { PageLayout } from './analyzePage';
import type { ItemBlock } from './itemBlocks';
import { isLegendLine, isStatementLine, isWarningLine } from './noteLines';
import { getRoleProbability, MEMBER_ROLES } from './roles';
import type { Segment } from './segments';
import { findRowName, findSideName } from './sideDescriptions';

const MIN_DOUBT_PROBABILITY = 0.12;
const MIN_UNPRICED_DOUBT_PROBABILITY = 0.02;
const MIN_ATTACHMENT_PROBABILITY = 0.3;

/** A line that was given to another item or to none, although it may belong to `block`. */
export interface DoubtfulLine {
  block: ItemBlock;
  segment: Segment;
  isProbable: boolean;
}

type OwnerMap = ReadonlyMap<Segment | undefined, ItemBlock>;

/** Returns the lines that the link classifier ties to an item other than their own. */
function findLinkedLines(
  { segments, prices, probabilities, roles, findLink }: PageLayout,
  owners: OwnerMap
): DoubtfulLine[] {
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
    if (block && owner && findSideName(segment, block.name, roles) === owner.name) continue;
    // Two items with one price between them may well be one item.
    const lacksPrice = block && owner && prices.has(block) !== prices.has(owner);
    if (block && block !== owner && (lacksPrice || probability >= MIN_DOUBT_PROBABILITY))
      doubts.set(segment, {
        block,
        segment,
        isProbable: probability >= MIN_ATTACHMENT_PROBABILITY,
      });
    else if (parentDoubt && segment !== owner?.name)
      doubts.set(segment, { ...parentDoubt, segment });
  }
  return [...doubts.values()];
}

/**
 * Returns the lines beside a name that its item lacks: a description that no item has, and the start
 * of a sentence that runs into the name's row, as in a table with vertically centred cells.
 */
function findSideLines({ segments, roles }: PageLayout, owners: OwnerMap): DoubtfulLine[] {
  const isDescription = (line?: Segment): line is Segment =>
    line !== undefined && roles[line.index] === 'description';
  return segments.filter(isDescription).flatMap((segment) => {
    const block = owners.get(findRowName(segment, roles));
    if (!block) return [];
    const listLines = (direction: 'above' | 'below', isIncluded: (line: Segment) => boolean) => {
      const lines = [];
      let line = segment[direction];
      for (
        ;
        isDescription(line) && !findRowName(line, roles) && isIncluded(line);
        line = line[direction]
      )
        lines.push(line);
      return lines;
    };
    if (!owners.has(segment))
      return [segment, ...listLines('below', (line) => !owners.has(line))].map(
        (line): DoubtfulLine => ({ block, segment: line, isProbable: false })
      );
    if (owners.get(segment) !== block) return [];
    return listLines(
      'above',
      (line) =>
        owners.get(line) !== block && (line.profile.endsWithComma || line.profile.endsWithConnector)
    )
      .reverse()
      .map((line) => ({ block, segment: line, isProbable: true }));
  });
}

/** Returns the lines that would add an allergen to an item if layout analysis misplaced them. */
export function findDoubtfulLines(layout: PageLayout): DoubtfulLine[] {
  const owners = new Map(
    layout.blocks.flatMap((block) =>
      [block.name, ...block.members].map((segment) => [segment, block] as const)
    )
  );
  return [...findLinkedLines(layout, owners), ...findSideLines(layout, owners)].filter(
    ({ block, segment }) =>
      addsAllergen(segment.text, [block.name, ...block.members].map(({ text }) => text).join(', '))
  );
}
