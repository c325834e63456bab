import { sql } from 'kysely';

import type { Database } from '../database/schema';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
