import { byId } from '@waypost/domain/collections';
import { submissionName } from '@waypost/domain/forms';
import type { Receipt } from '@waypost/domain/submissions';
import { isStartedBy } from '@waypost/domain/workflows';
import type { Catalog } from '../apps/catalog';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { prepare } from '../database/prepare';
import { completeTask } from '../tasks/tasks';
import { startRuns, type RunStart } from '../workflows/start';
import { formOf, type Accepted } from './judge';

export interface Stored extends Receipt {
  userId: string;
  fingerprint: string;
}

// In id order, so that two overlapping batches cannot deadlock.
const insertRows = prepare<Stored>(`
  insert into submissions (org_id, user_id, id, app_id, form_id, form_version, answers, location,
    task_id, replaces_id, fingerprint, bytes, created_at, submitted_at, day)
  select $1, $2, given.*
  from jsonb_to_recordset($3) as given (id uuid, "appId" text, "formId" text, "formVersion" integer,
    "values" jsonb, location jsonb, "taskId" uuid, "replacesId" uuid, fingerprint text,
    bytes integer, "createdAt" timestamptz, "submittedAt" timestamptz, day date)
  order by id
  on conflict do nothing
  returning id, user_id, fingerprint, synced_at`);

const linkMedia = prepare(`
  insert into submission_media (org_id, submission_id, media_id)
  select $1, $2, unnest($3::uuid[]) on conflict do nothing`);

/** Stores the submissions that are new, with all that they set off, and returns those. */
export async function storeSubmissions(
  db: Database,
  caller: Caller,
  catalog: Catalog,
  given: Accepted[],
): Promise<Stored[]> {
  if (given.length === 0) return [];
  // Of two items with one id, the first is stored.
  const submissions = [...byId(given.toReversed()).values()];
  if (!submissions.some((submission) => hasEffects(caller, catalog, submission))) {
    return insert(db, caller, submissions);
  }

  return db.transaction().execute(async (tx) => {
    const stored = byId(await insert(tx, caller, submissions));
    const fresh = submissions.filter(({ id }) => stored.has(id));
    for (const submission of fresh) await updateLinked(tx, caller, submission);
    await startRuns(
      tx,
      caller.orgId,
      fresh.flatMap((submission) => runsStartedBy(caller, catalog, submission)),
    );
    return [...stored.values()];
  });
}

function insert(db: Database, caller: Caller, submissions: Accepted[]): Promise<Stored[]> {
  return insertRows(db, [caller.orgId, caller.id, JSON.stringify(submissions)]);
}

function hasEffects(caller: Caller, catalog: Catalog, submission: Accepted): boolean {
  const { taskId, replacesId, mediaIds } = submission;
  if (taskId || replacesId || mediaIds.length > 0) return true;
  return runsStartedBy(caller, catalog, submission).length > 0;
}

async function updateLinked(
  tx: Database,
  caller: Caller,
  { id, mediaIds, replacesId, taskId }: Accepted,
): Promise<void> {
  if (mediaIds.length > 0) await linkMedia(tx, [caller.orgId, id, mediaIds]);
  if (taskId) await completeTask(tx, caller, taskId, id);
  if (replacesId) {
    await tx
      .updateTable('submissions')
      .set({ replacedById: id })
      .where((match) => match.and({ orgId: caller.orgId, id: replacesId }))
      .execute();
  }
}

function runsStartedBy(caller: Caller, catalog: Catalog, submission: Accepted): RunStart[] {
  const { id, appId, values } = submission;
  const form = formOf(submission, catalog);
  const workflows = catalog.apps.find((app) => app.id === appId)?.workflows ?? [];
  return workflows
    .filter((workflow) => isStartedBy(workflow, submission))
    .map((workflow) => ({
      workflow: { ...workflow, appId },
      cause: id,
      submissionId: id,
      starterId: caller.id,
      note: submissionName(form, values),
    }));
}
