import { sql } from 'kysely';

import type { DatabaseTransaction } from '../database/schema';

/** A phone repeats an edit only until it has seen the result, which is far sooner than this. */
const RETAINED_EDIT_COUNT = 10_000;
/** A phone whose cursor is further behind than this misses the older deletions. */
const RETAINED_REVISION_COUNT = 100_000;

/** Returns the edit's number in the account, or undefined if `editId` was already recorded. */
export async function insertAppliedEdit(
  transaction: DatabaseTransaction,
  userId: string,
  editId: string
): Promise<number | undefined> {
  const { rows } = await sql<{ editNumber: number }>`
    insert into applied_edits (user_id, id, edit_number)
    select ${userId}, ${editId}, coalesce(max(edit_number), 0) + 1
    from applied_edits where user_id = ${userId}
    on conflict do nothing
    returning edit_number
  `.execute(transaction);
  return rows[0]?.editNumber;
}

/** Deletes the oldest edit ids and deletion markers of `userId`, so that their number is bounded. */
export async function pruneSyncHistory(
  transaction: DatabaseTransaction,
  userId: string,
  lastEditNumber: number
): Promise<void> {
  await transaction
    .deleteFrom('appliedEdits')
    .where('userId', '=', userId)
    .where('editNumber', '<=', lastEditNumber - RETAINED_EDIT_COUNT)
    .execute();
  await sql`
    delete from record_revisions
    where user_id = ${userId}
      and revision <= (select revision from users where id = ${userId}) - ${RETAINED_REVISION_COUNT}
      and (collection, record_id) not in (
        select 'scans', id from scans where user_id = ${userId}
        union all select 'favorites', dish_id from favorites where user_id = ${userId}
        union all select 'feedback', dish_id from feedback where user_id = ${userId}
        union all select 'orders', id from orders where user_id = ${userId}
      )
  `.execute(transaction);
}
