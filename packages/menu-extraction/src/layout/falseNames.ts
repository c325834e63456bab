import { calculateSum } from '../collections';
import type { PageLayout } from './analyzePage';
import { getGapEm } from './features/relations';
import { getRoleProbability, MEMBER_ROLES } from './roles';
import type { Segment } from './segments';

const MIN_PRICED_ITEM_COUNT = 5;
const MIN_PRICED_SHARE = 0.7;
/** On a page where most items have a price, a name without one needs this probability. */
const MIN_UNPRICED_NAME_PROBABILITY = 0.85;
/** For a name with more space above than below it, as a heading has. */
const MIN_LIST_OPENER_PROBABILITY = 0.95;
const MIN_HEADING_GAP_EM = 0.3;
const MIN_MEMBER_PROBABILITY = 0.15;
const MAX_LINE_GAP_EM = 0.8;

/**
 * Where most items have a price of their own, one without suggests a wrong name: its own, or the
 * one directly below, which may be its second line. Returns the more doubtful of the two.
 */
export function findFalseNames({
  blocks,
  prices,
  probabilities,
}: Omit<PageLayout, 'boundaries'>): Segment[] {
  if (prices.size < Math.max(MIN_PRICED_ITEM_COUNT, MIN_PRICED_SHARE * blocks.length)) return [];
  const getNameProbability = (name: Segment) => getRoleProbability(probabilities, name, 'name');
  const mayContinue = (name: Segment) =>
    getGapEm(name, name.above) < MAX_LINE_GAP_EM &&
    !name.hasItemNumber &&
    calculateSum(MEMBER_ROLES, (role) => getRoleProbability(probabilities, name, role)) >=
      MIN_MEMBER_PROBABILITY;
  return blocks.flatMap((block) => {
    const { name, members } = block;
    const next = blocks.find(({ name: { above } }) => above && [name, ...members].includes(above));
    const price = prices.get(block);
    if (
      next &&
      (!price || price === prices.get(next)) &&
      mayContinue(next.name) &&
      getNameProbability(next.name) < getNameProbability(name)
    )
      return [next.name];
    const opensList =
      next &&
      members.length === 0 &&
      getGapEm(name, name.above) > getGapEm(name, next.name) + MIN_HEADING_GAP_EM;
    const minProbability = opensList ? MIN_LIST_OPENER_PROBABILITY : MIN_UNPRICED_NAME_PROBABILITY;
    return !price && getNameProbability(name) < minProbability ? [name] : [];
  });
}
