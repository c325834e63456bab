import type { Favorite } from '@dishvane/core';
import { sql } from 'kysely';

import { serializeJsonb } from '../database/jsonb';
import type { Database } from '../database/schema';

/** Returns the favorites of `userId`, newest first; with `dishIds`, only those. */
export async function listFavorites(
  database: Database,
  userId: string,
  dishIds?: string[]
): Promise<Favorite[]> {
  let query = database.selectFrom('favorites').select('data').where('userId', '=', userId);
  if (dishIds) query = query.where('dishId', 'in', dishIds);
  const rows = await query
    .orderBy((builder) => builder.ref('data', '->>').key('savedAt'), 'desc')
    .execute();
  return rows.map(({ data }) => data);
}

/** Keeps an existing favorite of the same dish. */
export async function insertFavorite(database: Database, favorite: Favorite): Promise<void> {
  await database
    .insertInto('favorites')
    .values({ userId: favorite.userId, dishId: favorite.dishId, data: serializeJsonb(favorite) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteFavorite(
  database: Database,
  userId: string,
  dishId: string
): Promise<void> {
  await database
    .deleteFrom('favorites')
    .where('userId', '=', userId)
    .where('dishId', '=', dishId)
    .execute();
}

export async function renameFavoritesOfScan(
  database: Database,
  userId: string,
  scanId: string,
  restaurantName: string | null
): Promise<void> {
  await database
    .updateTable('favorites')
    .set({ data: sql`data || ${serializeJsonb({ restaurantName })}::jsonb` })
    .where('userId', '=', userId)
    .where((builder) => builder.ref('data', '->>').key('dish').key('scanId'), '=', scanId)
    .execute();
}
