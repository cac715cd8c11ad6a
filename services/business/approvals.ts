import { parseOrRefuse } from '@waypost/domain/refusals';
import {
  decisionSchema,
  mayDecide,
  waitingStep,
  type Decision,
  type WorkflowRun,
} from '@waypost/domain/workflows';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';

/** A run, and where this user stands on the step that it waits at. */
export interface Approval {
  run: WorkflowRun;
  canDecide: boolean;
  unsentDecision: Decision | undefined;
}

export function createApprovals({ db, device, userId }: Core) {
  async function standingOn(
    { users, outbox }: Repositories,
    runs: WorkflowRun[],
  ): Promise<Approval[]> {
    const user = await users.get(userId);
    const unsent = await outbox.unsent('decision');
    return runs.map((run) => {
      const step = waitingStep(run);
      const unsentDecision = unsent.find(
        ({ entityId, payload }) => entityId === run.id && payload.stepId === step?.id,
      )?.payload;
      return {
        run,
        unsentDecision,
        canDecide: Boolean(step && mayDecide(user, step) && !unsentDecision),
      };
    });
  }

  return {
    /** The runs waiting for this user, with those they have decided but not yet sent. */
    list: (): Promise<Approval[]> =>
      db.read(async (repositories) => {
        const waiting = await standingOn(repositories, await repositories.runs.waiting());
        return waiting.filter(({ canDecide, unsentDecision }) => canDecide || unsentDecision);
      }),

    find: (runId: string): Promise<Approval | null> =>
      db.read(
        async (repositories) =>
          (await standingOn(repositories, await repositories.runs.findAll([runId])))[0] ?? null,
      ),

    /** Names the step that the user was looking at, so that it can never settle a later one. */
    decide: (run: WorkflowRun, decision: Decision['decision'], comment: string): Promise<void> =>
      db.write(async (repositories) => {
        const payload = parseOrRefuse(decisionSchema, {
          id: device.system.newId(),
          stepId: run.currentStepId,
          decision,
          comment,
        });
        const [standing] = await standingOn(repositories, [run]);
        if (standing?.unsentDecision) return;
        await repositories.outbox.add({
          kind: 'decision',
          entityId: run.id,
          appId: run.appId,
          label: run.note || run.name,
          payload,
        });
      }),
  };
}
