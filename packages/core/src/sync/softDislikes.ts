import { SOFT_DISLIKE_PREFIX } from '../model/profile';
import type { Feedback } from '../model/saved';

export const MAX_SOFT_DISLIKES_PER_VOTE = 3;

type Vote = Pick<Feedback, 'value' | 'mainIngredientIds'>;

interface VoteChange {
  previousVote: Vote | undefined;
  /** Undefined when the vote is cleared. */
  nextVote: Vote | undefined;
  /** The diner's votes on all other dishes. */
  otherVotes: readonly Vote[];
}

export function isSoftDislike(dislike: string): boolean {
  return dislike.startsWith(SOFT_DISLIKE_PREFIX);
}

function listSoftDislikes(vote: Vote | undefined): string[] {
  if (vote?.value !== 'down') return [];
  return vote.mainIngredientIds
    .slice(0, MAX_SOFT_DISLIKES_PER_VOTE)
    .map((ingredientId) => SOFT_DISLIKE_PREFIX + ingredientId);
}

/**
 * Returns `dislikes` after the vote on one dish changes. A thumbs-down adds each main ingredient
 * once; withdrawing it removes those that no thumbs-down in `otherVotes` supports.
 */
export function updateSoftDislikes(
  dislikes: readonly string[],
  { previousVote, nextVote, otherVotes }: VoteChange
): string[] {
  const withdrawnEntries = new Set(listSoftDislikes(previousVote));
  const supportedEntries = new Set([nextVote, ...otherVotes].flatMap(listSoftDislikes));
  const keptEntries = dislikes.filter(
    (entry) => !withdrawnEntries.has(entry) || supportedEntries.has(entry)
  );
  return [...new Set([...keptEntries, ...listSoftDislikes(nextVote)])];
}
