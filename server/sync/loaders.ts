import { groupBy } from '@waypost/domain/collections';
import { formVersionId } from '@waypost/domain/forms';
import type { Change, Entities, EntityName } from '@waypost/domain/sync';
import { sql } from 'kysely';
import { appAsSeenBy, loadApps, type Catalog } from '../apps/catalog';
import { messagesOf } from '../assistant/messages';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { anyOf } from '../database/expressions';
import { noticesOf } from '../notices/notices';
import { getOrg } from '../orgs/orgs';
import { selectUsers } from '../people/queries';
import { listPreferences } from '../preferences/preferences';
import { reportRunsOf } from '../reports/runs';
import { SUBMISSION_COLUMNS, submissionsHeldBy } from '../submissions/queries';
import { tasksSeenBy } from '../tasks/queries';
import { runsSeenBy } from '../workflows/queries';
import type { LogRow } from './changeLog';

interface Reader {
  db: Database;
  caller: Caller;
  catalog: Catalog;
}

type Loaders = {
  [Name in EntityName]: (reader: Reader, ids: string[]) => Promise<Entities[Name][]>;
};

/** Each returns only what the caller may see now. */
const loaders: Loaders = {
  org: async ({ db, caller }) => [await getOrg(db, caller.orgId)],
  user: ({ db, caller }, ids) =>
    selectUsers(db).where('orgId', '=', caller.orgId).where('id', '=', anyOf(ids)).execute(),
  app: async ({ db, caller }) =>
    (await loadApps(db, caller.orgId)).map((app) => appAsSeenBy(caller, app)),
  async form({ db, caller }, ids) {
    const rows = await db
      .selectFrom('forms')
      .select('definition')
      .where('orgId', '=', caller.orgId)
      .where(sql`id || '@' || version`, '=', anyOf(ids))
      .execute();
    return rows.map(({ definition }) => definition);
  },
  submission: ({ db, caller, catalog }, ids) =>
    submissionsHeldBy(db, caller, catalog)
      .select(SUBMISSION_COLUMNS)
      .where('id', '=', anyOf(ids))
      .execute(),
  task: ({ db, caller }, ids) => tasksSeenBy(db, caller).where('id', '=', anyOf(ids)).execute(),
  workflowRun: ({ db, caller }, ids) =>
    runsSeenBy(db, caller).where('id', '=', anyOf(ids)).execute(),
  notice: ({ db, caller }, ids) => noticesOf(db, caller.id).where('id', '=', anyOf(ids)).execute(),
  reportRun: ({ db, caller }, ids) =>
    reportRunsOf(db, caller.orgId).where('id', '=', anyOf(ids)).execute(),
  chatMessage: ({ db, caller }, ids) =>
    messagesOf(db, caller.id).where('id', '=', anyOf(ids)).execute(),
  userPrefs: ({ db, caller }) => listPreferences(db, caller.id),
};

/** Turns log rows into the records as they are now. One that is gone or out of sight is null. */
export async function loadChanges(reader: Reader, rows: LogRow[]): Promise<Change[]> {
  const changes: Change[] = [];
  for (const [entity, logged] of groupBy(rows, (row) => row.entity)) {
    const ids = [...new Set(logged.map(({ entityId }) => entityId))];
    const records = await loaders[entity](reader, ids);
    const found = new Map(records.map((record) => [changeIdOf(record), record]));
    for (const id of ids) changes.push({ entity, id, data: found.get(id) ?? null });
  }
  return changes;
}

function changeIdOf(record: Entities[EntityName]): string {
  return 'fields' in record ? formVersionId(record.id, record.version) : record.id;
}
