import { Refusal } from '@waypost/domain/refusals';
import { mayDecide, waitingStep, type Decision, type WorkflowRun } from '@waypost/domain/workflows';
import type { Caller } from '../auth/callers';
import { notFound } from '../http/errors';
import { notify } from '../notices/notices';
import { afterStep, carryOn } from './advance';
import { lockRun, saveRun, type OrgRun } from './queries';
import { noticeAbout, tellStarter, type RunContext } from './tell';

/** The first decision on a step wins. It names its step, so a late one never settles the next. */
export async function decide(
  { db, mailer }: RunContext,
  caller: Caller,
  runId: string,
  decision: Decision,
): Promise<WorkflowRun> {
  const run = await db.transaction().execute(async (tx) => {
    const locked = await lockRun(tx, runId);
    if (locked?.orgId !== caller.orgId) notFound('workflow run');
    const step = waitingStep(locked);
    if (step?.id !== decision.stepId) return locked;
    if (!mayDecide(caller, step)) {
      throw new Refusal('forbidden', "You are not one of this step's approvers");
    }
    return settle({ db: tx, mailer }, caller, locked, decision);
  });

  const entry = run.history.find(({ stepId }) => stepId === decision.stepId);
  if (entry?.decisionId === decision.id) return run;
  if (!entry) throw new Refusal('invalid_request', 'stepId: The run is not waiting at this step');
  await notify(db, run.orgId, [caller.id], {
    ...noticeAbout(run, { kind: 'decision_lost' }),
    id: decision.id,
    actorId: entry.by,
  });
  throw new Refusal('already_decided', 'Someone decided this step first');
}

async function settle(
  context: RunContext,
  caller: Caller,
  run: OrgRun,
  { id, decision, comment }: Decision,
): Promise<OrgRun> {
  const outcome = decision === 'approve' ? 'approved' : 'rejected';
  const decided = afterStep(run, { outcome, by: caller.id, comment, decisionId: id });
  if (run.starterId !== caller.id) {
    await tellStarter(context.db, decided, { kind: outcome, comment });
  }
  const advanced = await carryOn(context, decided);
  await saveRun(context.db, advanced);
  return advanced;
}
