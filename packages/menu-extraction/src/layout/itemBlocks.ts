import { findAllergensInText } from '@dishvane/food-analysis';

import type { Box } from '../textPage';
import { getGapEm } from './features/relations';
import { getAlignmentOffset, getOverlapX, getUnionBox, isSameRow } from './geometry';
import { isMisreadName } from './legibility';
import { isLegendLine, isStatementLine, isWarningLine } from './noteLines';
import { findRowPartners } from './pairedColumns';
import { completesHyphenatedWord } from './roleRules';
import { getRoleProbability, MEMBER_ROLES, type Role, type RoleProbabilities } from './roles';
import { getOwnPrice, getWordNeighbor, type Segment } from './segments';
import { selectRoles } from './selectRoles';
import { findSideName } from './sideDescriptions';

/** The segments of one dish or drink. */
export interface ItemBlock {
  name: Segment;
  /** `name` and its continuations. */
  nameLines: Segment[];
  /** Every segment of the item except `name` and separate prices, in reading order. */
  members: Segment[];
  box: Box;
}

export interface Link {
  parent: Segment;
  probability: number;
}

/** A description that is left out hides its allergens, so a weak link suffices for it. */
const MIN_LINK_PROBABILITIES: Partial<Record<Role, number>> = {
  continuation: 0.1,
  alternate: 0.1,
  description: 0.1,
  other: 0.5,
};
const MIN_NOTE_LINK_PROBABILITY = 0.9;
const MIN_ORPHAN_NAME_PROBABILITY = 0.2;
const MIN_HEADING_SIZE_FACTOR = 1.2;
const MAX_FRAGMENT_GAP_EM = 3;
const MAX_LINE_GAP_EM = 1.2;
const MIN_GUTTER_EM = 0.5;

export function sortByReadingOrder(segments: readonly Segment[]): Segment[] {
  return segments.toSorted((first, second) =>
    isSameRow(first.box, second.box) ? first.box.left - second.box.left : first.index - second.index
  );
}

/** Returns the segment that a code list, quantity or unread line follows. */
function findMarkParent(segment: Segment): Segment | undefined {
  const left = getWordNeighbor(segment, 'left');
  const above = getGapEm(segment, segment.above) < MAX_LINE_GAP_EM ? segment.above : undefined;
  const startsLine =
    above && Math.abs(above.box.left - segment.box.left) < 2 * segment.line.fontSize;
  return startsLine ? above : (left ?? above);
}

/** Food words that touch an item stay with it whatever the classifiers say, so that none vanish. */
function findTouchingSegments(segment: Segment): (Segment | undefined)[] {
  const { profile, above, box, line } = segment;
  const isNote =
    profile.hasWarning ||
    profile.hasUniversal ||
    profile.hasBusiness ||
    profile.hasContact ||
    profile.hasHours;
  const namesFood =
    profile.food.dishTermCount + profile.food.ingredientTermCount > 0 ||
    findAllergensInText(segment.text).length > 0;
  if (isNote || !namesFood) return [];
  const left = getWordNeighbor(segment, 'left');
  return [
    left && box.left - left.box.right < MAX_FRAGMENT_GAP_EM * line.fontSize ? left : undefined,
    getGapEm(segment, above) < MAX_LINE_GAP_EM ? above : undefined,
  ];
}

/** Returns whether `segment` ends a description's row without a price or a column of its own. */
function isDescriptionFragment(segment: Segment, roles: readonly Role[]): boolean {
  const { above, below, box, line } = segment;
  const [left] = findTouchingSegments(segment);
  if (
    !left ||
    roles[left.index] !== 'description' ||
    getOwnPrice(segment) ||
    line.fontSize >= MIN_HEADING_SIZE_FACTOR * left.line.fontSize
  )
    return false;
  return ![above, below].some(
    (other) => other && getAlignmentOffset(box, other.box) < line.fontSize
  );
}

/** Groups `segments` into items. `findLink` returns the most probable parent of a segment. */
export function buildItemBlocks(
  segments: readonly Segment[],
  probabilities: RoleProbabilities,
  findLink: (segment: Segment) => Link | undefined
): { blocks: ItemBlock[]; roles: Role[] } {
  const roles = selectRoles(segments, probabilities);
  for (const segment of segments) {
    if (roles[segment.index] === 'name' && isDescriptionFragment(segment, roles))
      roles[segment.index] = 'description';
  }
  const rowPartners = findRowPartners(
    segments.filter(({ index }) => roles[index] === 'name' || roles[index] === 'alternate')
  );
  for (const [right, left] of rowPartners)
    roles[right.index] = getOwnPrice(left) ? 'alternate' : 'description';
  const blocksBySegment = new Map<Segment, ItemBlock | undefined>();

  const continuesItemAbove = (segment: Segment): boolean => {
    const { above, box, line } = segment;
    if (
      !above ||
      getGapEm(segment, above) > MAX_LINE_GAP_EM ||
      getAlignmentOffset(box, above.box) > 2 * line.fontSize
    )
      return false;
    const name = resolveBlock(above)?.name;
    return name !== undefined && getAlignmentOffset(name.box, box) < 2 * line.fontSize;
  };

  const findParent = (segment: Segment, role: Role): Segment | undefined => {
    if (segment.profile.letterCount < 2) {
      return segment.text === '' && segment.prices.length > 0 ? undefined : findMarkParent(segment);
    }
    if (role === 'name' || isLegendLine(segment) || isStatementLine(segment)) return undefined;
    if (rowPartners.has(segment)) return rowPartners.get(segment);
    if (completesHyphenatedWord(segment)) return segment.above;
    // A warning between two items concerns the first of them.
    const precedesItem = roles[segment.below?.index ?? -1] === 'name';
    if (
      isWarningLine(segment) &&
      precedesItem &&
      getGapEm(segment, segment.above) < MAX_LINE_GAP_EM
    )
      return segment.above;
    const minProbability = isWarningLine(segment)
      ? MIN_NOTE_LINK_PROBABILITY
      : MIN_LINK_PROBABILITIES[role];
    if (!minProbability) {
      const [left] = findTouchingSegments(segment);
      return left && segment.line.fontSize < MIN_HEADING_SIZE_FACTOR * left.line.fontSize
        ? left
        : undefined;
    }
    const link = findLink(segment);
    const gutterEm = link ? -getOverlapX(link.parent.box, segment.box) / segment.line.fontSize : 0;
    // A name does not continue in another column, and neither does the text below a name.
    const isAcrossGutter =
      (role === 'continuation' && gutterEm > MAX_FRAGMENT_GAP_EM) ||
      (gutterEm > MIN_GUTTER_EM && continuesItemAbove(segment));
    const linkedParent =
      link && link.probability >= minProbability && !isAcrossGutter ? link.parent : undefined;
    const parent = [linkedParent, ...findTouchingSegments(segment)].find(
      (candidate) => candidate && resolveBlock(candidate)
    );
    if (role !== 'description') return parent;
    return findSideName(segment, parent && resolveBlock(parent)?.name, roles) ?? parent;
  };

  const resolveBlock = (segment: Segment): ItemBlock | undefined => {
    if (blocksBySegment.has(segment)) return blocksBySegment.get(segment);
    // The placeholder ends a cycle of parents.
    blocksBySegment.set(segment, undefined);
    const role = roles[segment.index] ?? 'other';
    const parent = findParent(segment, role);
    let block = parent && resolveBlock(parent);
    const isItemText = MEMBER_ROLES.includes(role);
    if (parent && block) {
      block.members.push(segment);
      // "With cheese 3.95" below a priced name is a variant.
      const hasTwoPrices =
        segment.profile.startsWithConnector && getOwnPrice(segment) && getOwnPrice(parent);
      if (
        role === 'continuation' &&
        block.nameLines.includes(parent) &&
        !hasTwoPrices &&
        !isMisreadName(segment)
      )
        block.nameLines.push(segment);
      else if (role === 'continuation' && roles[parent.index] === 'alternate')
        roles[segment.index] = 'alternate';
      else if (role !== 'alternate') roles[segment.index] = 'description';
    } else if (
      role === 'name' ||
      (isItemText &&
        getRoleProbability(probabilities, segment, 'name') >= MIN_ORPHAN_NAME_PROBABILITY)
    ) {
      roles[segment.index] = 'name';
      block = { name: segment, nameLines: [segment], members: [], box: segment.box };
    }
    blocksBySegment.set(segment, block);
    return block;
  };

  const blocks = [...new Set(segments.map(resolveBlock))].filter((block) => block !== undefined);
  for (const block of blocks) {
    block.members = sortByReadingOrder(block.members);
    block.box = getUnionBox(
      [block.name, ...block.members.filter(({ profile }) => profile.letterCount >= 2)].map(
        ({ box }) => box
      )
    );
  }
  return { blocks: blocks.sort((first, second) => first.name.index - second.name.index), roles };
}
