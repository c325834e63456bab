import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table applied_edits add column edit_number integer not null default 0;
    create index on applied_edits (user_id, edit_number);

    alter table exclusion_additions
      add foreign key (user_id, edit_id) references applied_edits on delete cascade;
    create index on exclusion_additions (user_id, edit_id);
  `.execute(database);
}
