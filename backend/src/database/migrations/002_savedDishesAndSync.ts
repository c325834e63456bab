import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- dish_id has no foreign key, because these records outlive their scan.
    create table favorites (
      user_id uuid not null references users on delete cascade,
      dish_id uuid not null,
      data jsonb not null,
      primary key (user_id, dish_id)
    );

    create table feedback (
      user_id uuid not null references users on delete cascade,
      dish_id uuid not null,
      data jsonb not null,
      primary key (user_id, dish_id)
    );

    create table orders (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      data jsonb not null,
      primary key (user_id, id)
    );

    create table applied_edits (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      primary key (user_id, id)
    );

    create table exclusion_additions (
      user_id uuid not null references users on delete cascade,
      profile_updated_at timestamptz not null,
      edit_id uuid not null,
      entries text[] not null,
      primary key (user_id, profile_updated_at)
    );

    alter table users add column revision integer not null default 0;

    create table record_revisions (
      user_id uuid not null references users on delete cascade,
      collection text not null,
      record_id uuid not null,
      revision integer not null,
      primary key (user_id, collection, record_id),
      unique (user_id, revision)
    );

    -- The update locks the user's row until commit, so one account's revisions become visible in
    -- ascending order and a cursor cannot pass an uncommitted change. tg_argv[0] is the id column.
    create function record_revision() returns trigger language plpgsql as $$
    declare
      changed_row jsonb := coalesce(to_jsonb(new), to_jsonb(old));
    begin
      with account as (
        update users set revision = revision + 1
        where id = (changed_row ->> 'user_id')::uuid
        returning id, revision
      )
      insert into record_revisions (user_id, collection, record_id, revision)
      select id, tg_table_name, (changed_row ->> tg_argv[0])::uuid, revision from account
      on conflict (user_id, collection, record_id) do update set revision = excluded.revision;
      return null;
    end $$;

    create trigger record_write after insert or update on scans
      for each row when (new.status = 'done') execute function record_revision('id');
    create trigger record_deletion after delete on scans
      for each row when (old.status = 'done') execute function record_revision('id');
    create trigger record_change after insert or update or delete on favorites
      for each row execute function record_revision('dish_id');
    create trigger record_change after insert or update or delete on feedback
      for each row execute function record_revision('dish_id');
    create trigger record_change after insert or update or delete on orders
      for each row execute function record_revision('id');
  `.execute(database);
}
