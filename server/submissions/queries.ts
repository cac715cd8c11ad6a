import type { DayRange } from '@waypost/domain/days';
import { manages } from '@waypost/domain/people';
import { sql, type SqlBool } from 'kysely';
import type { Catalog } from '../apps/catalog';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { ago, isoText } from '../database/expressions';

/** An org's submissions, without the deleted ones. Every read starts here. */
export function submissionsOf(db: Database, orgId: string) {
  return db.selectFrom('submissions').where('orgId', '=', orgId).where('deletedAt', 'is', null);
}
export type SubmissionQuery = ReturnType<typeof submissionsOf>;

/** Selects a row in the shape of a `Submission`. */
export const SUBMISSION_COLUMNS = [
  'id',
  'appId',
  'formId',
  'formVersion',
  'userId',
  'answers as values',
  'additions',
  'location',
  'taskId',
  'replacesId',
  'replacedById',
  'day',
  isoText('createdAt').as('createdAt'),
  isoText('submittedAt').as('submittedAt'),
  isoText('submittedAt').as('updatedAt'),
  isoText('syncedAt').as('syncedAt'),
  sql.lit('synced' as const).as('status'),
] as const;

export function withinDays(
  query: SubmissionQuery,
  { from = '-infinity', to = 'infinity' }: Partial<DayRange>,
): SubmissionQuery {
  return query.where('day', '>=', from).where('day', '<=', to);
}

/** A corrected submission counts through its correction, not beside it. */
export function notReplaced(query: SubmissionQuery): SubmissionQuery {
  return query.where('replacedById', 'is', null);
}

export function sharedFormIds({ apps }: Catalog): string[] {
  return apps.flatMap(({ forms }) =>
    forms.filter((form) => form.sharedHistory).map(({ id }) => id),
  );
}

/** The submissions that belong on this person's phone. */
export function submissionsHeldBy(db: Database, caller: Caller, catalog: Catalog): SubmissionQuery {
  const isManager = sql.lit(manages(caller));
  const linked = sql`org_id = submissions.org_id and submission_id = submissions.id`;
  return submissionsOf(db, caller.orgId).where(sql<SqlBool>`(
    user_id = ${caller.id}
    or synced_at > ${ago(`${caller.historyDays} days`)} and (${isManager} or form_id = any(${sharedFormIds(catalog)}))
    or exists (select from tasks where ${linked} and (${isManager} or assignee_id = ${caller.id}))
    or ${isManager} and exists (select from workflow_runs where ${linked} and status = 'waiting_approval')
  )`);
}

/** Through reports and exports, a manager may also read what is too old for their phone. */
export function submissionsReadableBy(
  db: Database,
  caller: Caller,
  catalog: Catalog,
): SubmissionQuery {
  return manages(caller) ? submissionsOf(db, caller.orgId) : submissionsHeldBy(db, caller, catalog);
}
