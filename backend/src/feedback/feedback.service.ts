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

/** Every vote reads all the others, so their size is bounded as well as their number. */
const MAX_DISH_NAME_LENGTH = 500;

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
  if (nextVote) {
    const dishName = nextVote.dishName.slice(0, MAX_DISH_NAME_LENGTH);
    await saveFeedback(transaction, { ...nextVote, dishName });
  } else {
    await deleteFeedback(transaction, userId, dishId);
  }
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
