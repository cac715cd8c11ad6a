import type { HistoryEntry, RunFailure } from '@waypost/domain/workflows';
import type { Job } from 'graphile-worker';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import type { Payloads } from '../jobs/queue';
import { notify } from '../notices/notices';
import { lockRun, saveRun, type OrgRun } from './queries';
import { peopleFor, performStep } from './steps';
import { noticeAbout, type RunContext } from './tell';

// With the queue's back-off this is hours of trying, so an outage does not fail a run.
const MOST_ATTEMPTS = 10;

/** The steps and their effects commit together, so a killed server repeats none of them. */
export async function advanceRun(
  { db, mailer }: Context,
  { runId }: Payloads['advanceRun'],
  job: Pick<Job, 'attempts'>,
): Promise<void> {
  await db.transaction().execute(async (tx) => {
    const run = await lockRun(tx, runId);
    if (run?.status !== 'running') return;
    const hasGivenUp = job.attempts > MOST_ATTEMPTS;
    await saveRun(
      tx,
      await (hasGivenUp ? fail(tx, run, 'step_error') : carryOn({ db: tx, mailer }, run)),
    );
  });
}

/** Performs steps until one waits for a person, or the run ends. */
export async function carryOn(context: RunContext, run: OrgRun): Promise<OrgRun> {
  const step = run.steps.find(({ id }) => id === run.currentStepId);
  if (run.status !== 'running' || !step) return run;

  const result = await performStep(context, run, step);
  if (result === 'waiting') return { ...run, status: 'waiting_approval' };
  if (result === 'done' || result === 'not_met') {
    return carryOn(context, afterStep(run, { outcome: result }));
  }
  return fail(context.db, run, result);
}

/** The run once its current step has had this outcome. */
export function afterStep(
  run: OrgRun,
  result: Pick<HistoryEntry, 'outcome'> & Partial<HistoryEntry>,
): OrgRun {
  const stepId = run.currentStepId ?? '';
  const history = [
    ...run.history,
    { stepId, by: null, at: new Date().toISOString(), comment: '', ...result },
  ];
  const ended = { ...run, history, currentStepId: null };
  if (result.outcome === 'rejected' || result.outcome === 'failed') {
    return { ...ended, status: result.outcome };
  }
  if (result.outcome === 'not_met') return { ...ended, status: 'done' };

  const next = run.steps[run.steps.findIndex(({ id }) => id === stepId) + 1];
  if (next) return { ...run, history, currentStepId: next.id, status: 'running' };
  return {
    ...ended,
    status: history.some(({ outcome }) => outcome === 'approved') ? 'approved' : 'done',
  };
}

async function fail(db: Database, run: OrgRun, failure: RunFailure): Promise<OrgRun> {
  const people = await peopleFor(db, run, run.starterId ? 'starter' : 'managers');
  await notify(
    db,
    run.orgId,
    people.map(({ id }) => id),
    noticeAbout(run, { kind: 'run_failed' }),
  );
  return { ...afterStep(run, { outcome: 'failed' }), failure };
}
