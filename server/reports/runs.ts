import { addDays, dayIn } from '@waypost/domain/days';
import type { Org } from '@waypost/domain/people';
import { Refusal } from '@waypost/domain/refusals';
import { reportRunSchema, type ReportRequest, type ReportRun } from '@waypost/domain/reports';
import { sql, type InsertObject } from 'kysely';
import type { Part } from '../apps/catalog';
import type { Database } from '../database/connect';
import type { Tables } from '../database/tables';
import { notFound } from '../http/errors';
import { previousDue } from '../jobs/cron';
import { enqueue } from '../jobs/queue';

// A submission still being stored bears an earlier time than now, and must fall in the next report.
const beforeOpenTransactions = sql<string>`(
  select min(xact_start) - interval '1 millisecond' from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend')`;

export function reportRunsOf(db: Database, orgId: string) {
  return db
    .selectFrom('reportRuns')
    .select(reportRunSchema.keyof().options)
    .where('orgId', '=', orgId);
}

export async function getReportRun(db: Database, orgId: string, id: string): Promise<ReportRun> {
  return (
    (await reportRunsOf(db, orgId).where('id', '=', id).executeTakeFirst()) ??
    notFound('report run')
  );
}

export async function requestReport(
  db: Database,
  orgId: string,
  template: Part<'reports'>,
  request: ReportRequest,
): Promise<ReportRun> {
  if (request.delivery === 'mail' && template.recipients.length === 0) {
    throw new Refusal('invalid_request', 'This report has no recipients');
  }
  await db
    .transaction()
    .execute((tx) => startRun(tx, { ...fromTemplate(orgId, template), ...request }));
  return getReportRun(db, orgId, request.id);
}

/** Covers the whole days since the last scheduled report, and older work that arrived after it. */
export async function startScheduledReport(
  tx: Database,
  org: Org,
  template: Part<'reports'>,
  { cron, dueAt }: { cron: string; dueAt: string },
): Promise<void> {
  const last = await reportRunsOf(tx, org.id)
    .select('cutOff')
    .where('templateId', '=', template.id)
    .where('dueAt', '<', dueAt)
    .orderBy('dueAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const rangeTo = addDays(dayIn(org.timeZone, dueAt), -1);
  const firstNewDay = last
    ? addDays(last.rangeTo, 1)
    : dayIn(org.timeZone, previousDue(cron, org.timeZone, new Date(dueAt)) ?? dueAt);

  await startRun(tx, {
    ...fromTemplate(org.id, template),
    delivery: 'schedule',
    // A schedule that fires twice in a day reports on yesterday both times.
    rangeFrom: firstNewDay < rangeTo ? firstNewDay : rangeTo,
    rangeTo,
    dueAt,
    lateSince: last?.cutOff,
    cutOff: beforeOpenTransactions,
  });
}

function fromTemplate(orgId: string, { id, appId, title, formId, recipients }: Part<'reports'>) {
  return { orgId, templateId: id, appId, title, formId, recipients };
}

async function startRun(tx: Database, run: InsertObject<Tables, 'reportRuns'>): Promise<void> {
  const started = await tx
    .insertInto('reportRuns')
    .values(run)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['orgId', 'id as runId'])
    .execute();
  await enqueue(tx, 'deliverReport', started, { queue: 'reports', maxAttempts: 12 });
}
