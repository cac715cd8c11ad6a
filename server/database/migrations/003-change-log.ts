/** Deferred to commit, so that the org's lock is held for as short a time as possible. */
function logAtCommit(table: string, events: string, statements: string): string {
  return `
    create function log_${table}() returns trigger language plpgsql as $$
    begin
      ${statements}
      return null;
    end $$;

    create constraint trigger log_changes after ${events} on ${table}
      deferrable initially deferred for each row execute function log_${table}();`;
}

const WRITES = 'insert or update';

export const changeLog = `
-- A change concerns one person, an audience ('everyone', 'managers' or 'form:<id>'), or both.
create table changes (
  seq bigint generated always as identity (cache 1) primary key,
  tag integer not null default floor(random() * 2147483647),
  org_id text not null,
  entity text not null,
  entity_id text not null,
  user_id uuid,
  audience text,
  bytes integer not null,
  logged_at timestamptz not null default now()
);
create index on changes (user_id, seq);
create index on changes (org_id, audience, seq);

-- The lock lasts until the commit is visible, so within an org log order is commit order.
-- Without it a reader could pass a number whose transaction has yet to commit, and miss it.
create function log_change(
  org text, entity text, entity_id text, user_id uuid, audience text, bytes integer default 1000
) returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(org, 0));
  insert into changes (org_id, entity, entity_id, user_id, audience, bytes)
  values (org, entity, entity_id, user_id, audience, bytes);
end $$;

${logAtCommit(
  'orgs',
  'insert or update of name, time_zone, brand_color, logo_url, history_days',
  `perform log_change(new.id, 'org', new.id, null, 'everyone');`,
)}

${logAtCommit(
  'users',
  'insert or update of email, display_name, role, disabled',
  `perform log_change(new.org_id, 'user', new.id::text, null, 'everyone');`,
)}

${logAtCommit('apps', WRITES, `perform log_change(new.org_id, 'app', new.id, null, 'everyone');`)}

${logAtCommit(
  'forms',
  'insert',
  `perform log_change(new.org_id, 'form', new.id || '@' || new.version, null, 'everyone',
     octet_length(new.definition::text));`,
)}

${logAtCommit(
  'submissions',
  WRITES,
  `perform log_change(new.org_id, 'submission', new.id::text, new.user_id,
     'form:' || new.form_id, new.bytes);
   if tg_op = 'UPDATE' then
     perform log_change(org_id, 'submission', submission_id::text, assignee_id, null, new.bytes)
     from tasks where org_id = new.org_id and submission_id = new.id;
   end if;`,
)}

${logAtCommit(
  'tasks',
  WRITES,
  `perform log_change(new.org_id, 'task', new.id::text, new.assignee_id, 'managers');
   if old.assignee_id <> new.assignee_id then
     perform log_change(new.org_id, 'task', new.id::text, old.assignee_id, null);
   end if;
   -- A linked submission follows its task onto a phone, and off it again.
   if (old.assignee_id, old.submission_id) is distinct from (new.assignee_id, new.submission_id) then
     perform log_change(new.org_id, 'submission', link.id::text, link.user_id, 'managers')
     from (values (old.submission_id, old.assignee_id), (new.submission_id, new.assignee_id))
       as link (id, user_id)
     where link.id is not null;
   end if;`,
)}

${logAtCommit(
  'workflow_runs',
  WRITES,
  `-- Managers hold a submission that awaits approval, however old it is.
   if new.status = 'waiting_approval' and new.submission_id is not null then
     perform log_change(new.org_id, 'submission', new.submission_id::text, null, 'managers');
   end if;
   perform log_change(new.org_id, 'workflowRun', new.id::text, new.starter_id, 'managers');`,
)}

${logAtCommit(
  'notices',
  'insert',
  `perform log_change(new.org_id, 'notice', new.id::text, new.user_id, null);
   perform pg_notify('push', json_build_object('userId', new.user_id, 'noticeId', new.id)::text);`,
)}

${logAtCommit(
  'report_runs',
  WRITES,
  `perform log_change(new.org_id, 'reportRun', new.id::text, null, 'managers');`,
)}

${logAtCommit(
  'chat_messages',
  WRITES,
  `perform log_change(new.org_id, 'chatMessage', new.id::text, new.user_id, null,
     octet_length(new.text));`,
)}

${logAtCommit(
  'preferences',
  WRITES,
  `perform log_change(new.org_id, 'userPrefs', new.app_id, new.user_id, null);`,
)}
`;
