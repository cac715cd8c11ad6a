import type { Org } from '@waypost/domain/people';
import { reportHtml } from '@waypost/domain/report/template';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Payloads } from '../jobs/queue';
import { getOrg } from '../orgs/orgs';
import { gatherReport, type StoredRun } from './build';
import { composeReportMail } from './reportMail';

/** A failure shows on the run at once. The queue then tries again from where it stopped. */
export async function deliverReport(
  context: Context,
  { orgId, runId }: Payloads['deliverReport'],
): Promise<void> {
  const { db } = context;
  const org = await getOrg(db, orgId);
  let run = await db
    .selectFrom('reportRuns')
    .selectAll()
    .where((match) => match.and({ orgId, id: runId }))
    .executeTakeFirstOrThrow();
  try {
    if (!run.fileKey) run = await update(db, run, await buildFile(context, org, run));
    if (run.fileKey && run.delivery !== 'file' && !run.sentAt) {
      await update(db, run, await mailFile(context, org, run, run.fileKey));
    }
  } catch (error) {
    await update(db, run, {
      status: 'failed',
      failure: run.fileKey ? 'mail_failed' : 'build_failed',
    });
    throw error;
  }
}

async function buildFile(context: Context, org: Org, run: StoredRun): Promise<Partial<StoredRun>> {
  const report = await gatherReport(context, org, run);
  const fileKey = `${org.id}/report-${run.id}.pdf`;
  await context.media.put(fileKey, [await context.printPdf(reportHtml(report))]);
  return {
    fileKey,
    isPartial: report.entries.length < report.total,
    status: run.delivery === 'file' ? 'ready' : 'queued',
    failure: null,
  };
}

async function mailFile(
  context: Context,
  org: Org,
  run: StoredRun,
  fileKey: string,
): Promise<Partial<StoredRun>> {
  if (!context.mailer) return { status: 'failed', failure: 'mail_not_set_up' };
  const { refusedAny } = await context.mailer.send(
    await composeReportMail(context, org, run, fileKey),
  );
  const sentAt = new Date().toISOString();
  // Trying again would mail the other recipients twice.
  return refusedAny
    ? { status: 'failed', failure: 'mail_refused', sentAt }
    : { status: 'sent', failure: null, sentAt };
}

function update(
  db: Database,
  { orgId, id }: StoredRun,
  changes: Partial<StoredRun>,
): Promise<StoredRun> {
  return db
    .updateTable('reportRuns')
    .set(changes)
    .where((match) => match.and({ orgId, id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}
