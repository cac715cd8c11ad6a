export const records = `
create table apps (
  org_id text not null references orgs,
  id text not null,
  version integer not null,
  definition jsonb not null,
  published_at timestamptz not null,
  withdrawn boolean not null default false,
  primary key (org_id, id)
);

create table forms (
  org_id text not null references orgs,
  id text not null,
  version integer not null,
  definition jsonb not null,
  published_at timestamptz not null default now(),
  primary key (org_id, id, version)
);

-- No foreign keys: people and forms are never deleted, and each key costs every insert a row lock.
create table submissions (
  org_id text not null,
  id uuid not null,
  app_id text not null,
  form_id text not null,
  form_version integer not null,
  user_id uuid not null,
  answers jsonb not null,
  additions jsonb not null default '{}',
  location jsonb,
  task_id uuid,
  replaces_id uuid,
  replaced_by_id uuid,
  fingerprint text not null,
  bytes integer not null,
  day date not null,
  created_at timestamptz(3) not null,
  submitted_at timestamptz(3) not null,
  synced_at timestamptz(3) not null default now(),
  deleted_at timestamptz,
  primary key (org_id, id)
);
create index submissions_in_order on submissions (org_id, form_id, day, submitted_at, id);
create unique index on submissions (org_id, replaces_id) where replaces_id is not null;

create table media (
  org_id text not null,
  id uuid not null,
  user_id uuid not null,
  key text not null,
  content_type text not null,
  bytes integer not null,
  sha256 text not null,
  created_at timestamptz not null default now(),
  primary key (org_id, id)
);

create table submission_media (
  org_id text not null,
  media_id uuid not null,
  submission_id uuid not null,
  primary key (org_id, media_id, submission_id),
  foreign key (org_id, media_id) references media
);

create table tasks (
  org_id text not null references orgs,
  id uuid not null,
  app_id text not null,
  title text not null,
  notes text not null,
  assignee_id uuid not null references users,
  creator_id uuid not null references users,
  due_at timestamptz(3),
  remind_at timestamptz(3),
  status text not null,
  submission_id uuid,
  form_id text,
  prefill jsonb not null,
  -- Who last wrote each field, and when: conflicts are settled field by field.
  stamps jsonb not null,
  revision integer not null default 1,
  updated_at timestamptz(3) not null,
  primary key (org_id, id)
);
create index on tasks (submission_id) where submission_id is not null;

create table task_edits (
  user_id uuid not null references users,
  id uuid not null,
  primary key (user_id, id)
);

create table workflow_runs (
  org_id text not null,
  id uuid primary key default gen_random_uuid(),
  app_id text not null,
  workflow_id text not null,
  -- The submission, due time or proposal that started the run. Each starts a workflow once.
  cause text not null,
  name text not null,
  steps jsonb not null,
  submission_id uuid,
  starter_id uuid,
  note text not null,
  current_step_id text,
  status text not null default 'running',
  failure text,
  history jsonb not null default '[]',
  created_at timestamptz not null default now(),
  unique (org_id, workflow_id, cause)
);
create index on workflow_runs (submission_id);

create table notices (
  org_id text not null,
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  app_id text not null,
  entity text not null,
  entity_id uuid not null,
  subject text not null,
  actor_id uuid,
  event jsonb not null,
  created_at timestamptz not null default now()
);

create table report_runs (
  org_id text not null references orgs,
  id uuid not null default gen_random_uuid(),
  app_id text not null,
  template_id text not null,
  title text not null,
  form_id text not null,
  recipients text[] not null,
  range_from date not null,
  range_to date not null,
  delivery text not null,
  due_at timestamptz,
  -- A scheduled run also takes older work that arrived after the previous one's cut-off.
  late_since timestamptz(3),
  cut_off timestamptz(3),
  status text not null default 'queued',
  failure text,
  file_key text,
  is_partial boolean not null default false,
  sent_at timestamptz,
  created_at timestamptz not null default now(),
  primary key (org_id, id),
  unique (org_id, template_id, due_at)
);

create table chat_messages (
  org_id text not null,
  user_id uuid not null,
  id uuid not null default gen_random_uuid(),
  agent_id text not null,
  question_id uuid not null,
  role text not null,
  text text not null,
  action_name text,
  action_state text,
  run_id uuid,
  created_at timestamptz not null default clock_timestamp(),
  primary key (user_id, id)
);
create index on chat_messages (user_id, agent_id, created_at);
create index on chat_messages (user_id, question_id);

create table preferences (
  org_id text not null,
  user_id uuid not null references users,
  app_id text not null,
  choices jsonb not null,
  primary key (user_id, app_id)
);
`;
