import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null,
      premium_until timestamptz,
      is_onboarded boolean not null default false
    );

    create table profiles (
      user_id uuid primary key references users on delete cascade,
      fields jsonb not null,
      updated_at timestamptz not null
    );

    create table usage_counters (
      user_id uuid not null references users on delete cascade,
      period_start date not null,
      scans_used integer not null,
      primary key (user_id, period_start)
    );

    create table sign_in_codes (
      email_hash text primary key,
      code_hash text not null,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (last_used_at);

    -- The layout that rate-limiter-flexible expects.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table scans (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      idempotency_key text,
      source text not null check (source in ('photo', 'link')),
      url text check ((url is not null) = (source = 'link')),
      image_count smallint not null,
      status text not null default 'analyzing'
        check (status in ('analyzing', 'done', 'failed', 'cancelled')),
      stage text default 'queued' check ((stage is not null) = (status = 'analyzing')),
      error_code text,
      error_message text,
      restaurant_name text,
      language text not null default 'und',
      notices jsonb not null default '[]',
      hard_to_read_pages jsonb not null default '[]',
      scored_profile jsonb not null,
      created_at timestamptz not null,
      queued_at timestamptz not null default now(),
      lease_expires_at timestamptz not null default now(),
      attempt_count smallint not null default 0,
      unique (user_id, idempotency_key)
    );
    create index on scans (source, queued_at) where status = 'analyzing';
    create index on scans (created_at) where status in ('failed', 'cancelled');

    create table scan_images (
      scan_id uuid not null references scans on delete cascade,
      page_index smallint not null,
      content bytea not null,
      primary key (scan_id, page_index)
    );
    -- The images are already compressed.
    alter table scan_images alter content set storage external;

    create table dishes (
      id uuid primary key,
      scan_id uuid not null references scans on delete cascade,
      menu_index integer not null,
      data jsonb not null,
      unique (scan_id, menu_index)
    );

    create function notify_scan_progress() returns trigger language plpgsql as $$
    begin
      perform pg_notify('scan_progress', old.id::text);
      return null;
    end $$;
    create trigger notify_on_stage_change after update on scans
      for each row when (old.stage is distinct from new.stage)
      execute function notify_scan_progress();
    create trigger notify_on_delete after delete on scans
      for each row when (old.status = 'analyzing')
      execute function notify_scan_progress();

    create table worker_capacities (
      id uuid primary key,
      source text not null,
      pages_per_second real not null,
      expires_at timestamptz not null
    );

    create table purchases (
      platform text not null,
      purchase_id text not null,
      user_id uuid not null references users on delete cascade,
      primary key (platform, purchase_id)
    );
    create index on purchases (user_id);

    create table store_transactions (
      platform text not null,
      purchase_id text not null,
      transaction_id text not null,
      expires_at timestamptz not null,
      reported_at timestamptz not null,
      primary key (platform, purchase_id, transaction_id)
    );
    create index on store_transactions (expires_at);
  `.execute(database);
}
