import {
  collectLikedDishes,
  updateSoftDislikes,
  type Feedback,
  type LikedDish,
} from '@dishvane/core';

import type { Database, DatabaseTransaction } from '../database/schema';
import { listFavorites } from '../favorites/favorite.repository';
import { listOrders } from '../orders/order.repository';
import { changeProfile } from '../profile/profile.service';
import { deleteFeedback, listFeedback, saveFeedback } from './feedback.repository';

/** Replaces the vote on a dish with `nextVote`, or clears it, and updates the soft dislikes. */
export async function changeVote(
  transaction: DatabaseTransaction,
  { userId, dishId, nextVote }: { userId: string; dishId: string; nextVote?: Feedback },
  now: Date
): Promise<void> {
  const votes = await listFeedback(transaction, userId);
  const previousVote = votes.find((vote) => vote.dishId === dishId);
  const voteChange = {
    previousVote,
    nextVote,
    otherVotes: votes.filter((vote) => vote !== previousVote),
  };
  if (nextVote) await saveFeedback(transaction, nextVote);
  else await deleteFeedback(transaction, userId, dishId);
  await changeProfile(
    transaction,
    userId,
    (fields) => ({ ...fields, dislikes: updateSoftDislikes(fields.dislikes, voteChange) }),
    now
  );
}

export async function listLikedDishes(database: Database, userId: string): Promise<LikedDish[]> {
  return collectLikedDishes({
    favorites: await listFavorites(database, userId),
    orders: await listOrders(database, userId),
    feedback: await listFeedback(database, userId),
  });
}
