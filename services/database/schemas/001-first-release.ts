/**
 * A table of records as the server sends them. `unconfirmed` marks one that a pull has yet to bring
 * again.
 */
function mirror(table: string, extraColumns = ''): string {
  return `CREATE TABLE ${table} (
    id TEXT PRIMARY KEY,
    unconfirmed INTEGER NOT NULL DEFAULT 0,
    ${extraColumns}
    data TEXT NOT NULL
  );
  CREATE INDEX ${table}_unconfirmed ON ${table} (id) WHERE unconfirmed = 1;`;
}

export const firstRelease = `
${mirror('orgs')}
${mirror('users')}
${mirror('apps')}
${mirror('forms')}
${mirror('report_runs')}
${mirror('preferences')}

${mirror('tasks')}
CREATE INDEX tasks_by_assignee ON tasks (data ->> 'assigneeId');
CREATE INDEX tasks_by_creator ON tasks (data ->> 'creatorId');

${mirror('workflow_runs')}
CREATE INDEX runs_by_submission ON workflow_runs (data ->> 'submissionId');
CREATE INDEX runs_by_status ON workflow_runs (data ->> 'status');

${mirror('notices', 'announced INTEGER NOT NULL DEFAULT 0,')}
CREATE INDEX notices_to_announce ON notices (id) WHERE announced = 0;

${mirror('chat_messages')}
CREATE INDEX chat_in_order ON chat_messages (data ->> 'agentId', data ->> 'createdAt');

CREATE TABLE open_questions (id TEXT PRIMARY KEY, data TEXT NOT NULL);

${mirror(
  'submissions',
  `app_id TEXT AS (data ->> 'appId') STORED,
   form_id TEXT AS (data ->> 'formId') STORED,
   user_id TEXT AS (data ->> 'userId') STORED,
   status TEXT AS (data ->> 'status') STORED,
   made_at TEXT AS (coalesce(data ->> 'submittedAt', data ->> 'updatedAt')) STORED,
   day TEXT AS (data ->> 'day') STORED,
   replaces_id TEXT AS (data ->> 'replacesId') STORED,
   asset TEXT NOT NULL,
   search TEXT NOT NULL,`,
)}
CREATE INDEX submissions_by_user ON submissions (user_id, app_id, made_at);
CREATE INDEX submissions_by_time ON submissions (app_id, made_at);
CREATE INDEX submissions_by_asset ON submissions (app_id, asset, made_at);
CREATE INDEX submissions_corrections ON submissions (replaces_id) WHERE replaces_id NOT NULL;
CREATE INDEX submissions_unsynced ON submissions (status, app_id, user_id, made_at) WHERE status <> 'synced';

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  submission_id TEXT NOT NULL,
  marks TEXT NOT NULL
);
CREATE INDEX photos_by_submission ON photos (submission_id);

CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  entity_id TEXT NOT NULL,
  app_id TEXT NOT NULL,
  label TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  next_try_at INTEGER NOT NULL DEFAULT 0,
  stopped INTEGER NOT NULL DEFAULT 0,
  reason TEXT NOT NULL DEFAULT 'null',
  waits_for TEXT NOT NULL,
  payload TEXT NOT NULL
);
CREATE INDEX outbox_by_entity ON outbox (entity_id);
CREATE INDEX outbox_by_kind ON outbox (kind);

-- A deletion shows at once, and is undone by itself if the server refuses it.
CREATE VIEW shown_submissions AS SELECT * FROM submissions
  WHERE id NOT IN (SELECT entity_id FROM outbox WHERE kind = 'deletion' AND NOT stopped);

CREATE TABLE settings (key TEXT PRIMARY KEY, data TEXT NOT NULL);
`;
