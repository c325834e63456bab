import type { Feedback } from '@dishvane/core';

import { serializeJsonb } from '../database/jsonb';
import type { Database } from '../database/schema';

/** Returns the votes of `userId`; with `dishIds`, only those. */
export async function listFeedback(
  database: Database,
  userId: string,
  dishIds?: string[]
): Promise<Feedback[]> {
  let query = database.selectFrom('feedback').select('data').where('userId', '=', userId);
  if (dishIds) query = query.where('dishId', 'in', dishIds);
  return (await query.execute()).map(({ data }) => data);
}

export async function saveFeedback(database: Database, feedback: Feedback): Promise<void> {
  const data = serializeJsonb(feedback);
  await database
    .insertInto('feedback')
    .values({ userId: feedback.userId, dishId: feedback.dishId, data })
    .onConflict((conflict) => conflict.columns(['userId', 'dishId']).doUpdateSet({ data }))
    .execute();
}

export async function deleteFeedback(
  database: Database,
  userId: string,
  dishId: string
): Promise<void> {
  await database
    .deleteFrom('feedback')
    .where('userId', '=', userId)
    .where('dishId', '=', dishId)
    .execute();
}
