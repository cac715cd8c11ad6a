import type { ChatMessage } from '@waypost/domain/assistant';
import { Refusal } from '@waypost/domain/refusals';
import type { WorkflowRun } from '@waypost/domain/workflows';
import type { Part } from '../apps/catalog';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import { runsSeenBy } from '../workflows/queries';
import { startRuns } from '../workflows/start';
import { messagesOf } from './messages';

type ProposalKey = Pick<ChatMessage, 'id' | 'agentId'> & { actionName?: string };

async function lockProposal(tx: Database, caller: Caller, key: ProposalKey): Promise<ChatMessage> {
  const proposal = await messagesOf(tx, caller.id)
    .where((match) => match.and({ ...key, role: 'action' }))
    .forUpdate()
    .executeTakeFirst();
  return proposal ?? notFound('proposal');
}

async function settle(
  tx: Database,
  { userId, id }: ChatMessage,
  outcome: Partial<ChatMessage>,
): Promise<void> {
  await tx
    .updateTable('chatMessages')
    .set(outcome)
    .where((match) => match.and({ userId, id }))
    .execute();
}

/** The only way that an agent's action runs: once, for the user it was proposed to. */
export function confirmProposal(
  db: Database,
  caller: Caller,
  key: ProposalKey,
  workflow: Part<'workflows'>,
): Promise<WorkflowRun> {
  return db.transaction().execute(async (tx) => {
    const proposal = await lockProposal(tx, caller, key);
    if (proposal.actionState === 'dismissed') {
      throw new Refusal('already_decided', 'This action was dismissed');
    }
    if (proposal.runId) {
      return runsSeenBy(tx, caller).where('id', '=', proposal.runId).executeTakeFirstOrThrow();
    }

    await startRuns(tx, caller.orgId, [
      { workflow, cause: proposal.id, starterId: caller.id, note: proposal.text },
    ]);
    const run = await runsSeenBy(tx, caller)
      .where((match) => match.and({ workflowId: workflow.id, cause: proposal.id }))
      .executeTakeFirstOrThrow();
    await settle(tx, proposal, { actionState: 'confirmed', runId: run.id });
    return run;
  });
}

export function dismissProposal(
  db: Database,
  caller: Caller,
  key: ProposalKey,
): Promise<ChatMessage> {
  return db.transaction().execute(async (tx) => {
    const proposal = await lockProposal(tx, caller, key);
    if (proposal.actionState === 'confirmed') {
      throw new Refusal('already_decided', 'This action has already run');
    }
    await settle(tx, proposal, { actionState: 'dismissed' });
    return { ...proposal, actionState: 'dismissed' };
  });
}
