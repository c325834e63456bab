import { DEFAULT_PROFILE, type Profile } from '@dishvane/core';

import { serializeJsonb } from '../database/jsonb';
import type { Database } from '../database/schema';

/** Inserts the default profile unless `userId` has one. */
export async function ensureProfile(database: Database, userId: string, now: Date): Promise<void> {
  await database
    .insertInto('profiles')
    .values({ userId, fields: serializeJsonb(DEFAULT_PROFILE), updatedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function saveProfile(database: Database, profile: Profile): Promise<void> {
  const { userId, updatedAt, ...fields } = profile;
  await database
    .updateTable('profiles')
    .set({ fields: serializeJsonb(fields), updatedAt: new Date(updatedAt) })
    .where('userId', '=', userId)
    .execute();
}
