import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sign_in_codes
      add column network_hash text not null default '',
      add column foreign_attempt_count integer not null default 0,
      drop constraint sign_in_codes_pkey,
      add primary key (email_hash, network_hash);
  `.execute(database);
}
