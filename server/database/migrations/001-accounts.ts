export const accounts = `
create table orgs (
  id text primary key,
  name text not null,
  time_zone text not null,
  brand_color text not null,
  logo_url text,
  history_days integer not null default 90,
  -- Changes with every publish, so that each process can cache the org's definitions.
  catalog_tag uuid not null default gen_random_uuid()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id text not null references orgs,
  email text not null,
  display_name text not null,
  role text not null check (role in ('worker', 'manager', 'admin')),
  disabled boolean not null default false,
  password_hash text,
  push_token text,
  unique (org_id, email)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  refresh_hash text not null unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- An API token has no session and never expires.
create table tokens (
  hash text primary key,
  user_id uuid not null references users,
  session_id uuid references sessions on delete cascade,
  expires_at timestamptz
);
create index on tokens (session_id);

create table sign_in_codes (
  hash text primary key,
  user_id uuid not null references users,
  challenge text not null,
  redirect_uri text not null,
  expires_at timestamptz not null
);

create table password_links (
  hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);

-- Unlogged: after a crash of PostgreSQL, counting tries may start again from nothing.
create unlogged table tries (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);

create table contacts (
  user_id uuid primary key references users,
  at timestamptz not null,
  app_version text,
  unsent_count integer
);
`;
