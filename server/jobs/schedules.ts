import type { Org } from '@waypost/domain/people';
import { findPart, loadApps } from '../apps/catalog';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { StoredApp } from '../database/tables';
import { getOrg } from '../orgs/orgs';
import { startScheduledReport } from '../reports/runs';
import { startRuns } from '../workflows/start';
import { nextDue } from './cron';
import { enqueue, type Payloads } from './queue';

type Schedule = Pick<Payloads['fireSchedule'], 'kind' | 'id' | 'cron'>;

export async function planSchedules(db: Database, org: Org, app: StoredApp): Promise<void> {
  for (const kind of ['workflows', 'reports'] as const) {
    for (const { id, schedule } of app[kind]) {
      if (schedule) await planNext(db, org, { kind, id, cron: schedule }, new Date());
    }
  }
}

async function planNext(db: Database, org: Org, { kind, id, cron }: Schedule, after: Date) {
  const dueAt = nextDue(cron, org.timeZone, after)?.toISOString();
  if (!dueAt) return;
  await enqueue(db, 'fireSchedule', [{ orgId: org.id, kind, id, cron, dueAt }], {
    runAt: dueAt,
    key: [org.id, kind, id, dueAt].join(' '),
  });
}

/** Runs and reports are unique by due time, so firing one twice starts nothing new. */
export async function fireSchedule({ db }: Context, due: Payloads['fireSchedule']): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const org = await getOrg(tx, due.orgId);
    const part = findPart(await loadApps(tx, org.id), due.kind, due.id);
    // The schedule has been changed or withdrawn since this was planned.
    if (part?.schedule !== due.cron) return;

    if ('steps' in part) await startRuns(tx, org.id, [{ workflow: part, cause: due.dueAt }]);
    else await startScheduledReport(tx, org, part, due);

    // After downtime a schedule fires once, not once for every time it missed.
    await planNext(tx, org, due, new Date(Math.max(Date.parse(due.dueAt), Date.now())));
  });
}
