import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Dishes are read only whole. Converting them to and from jsonb took most of their time.
    alter table dishes alter data type json;
    do $$ begin
      execute 'alter table dishes alter data set compression lz4';
    exception when feature_not_supported or syntax_error then
      raise notice 'This PostgreSQL has no lz4, so dishes keep the default compression.';
    end $$;

    -- Counting a request no longer waits for the disk. A database crash resets the counters.
    alter table rate_limits set unlogged;
  `.execute(database);
}
