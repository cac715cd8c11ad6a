import { manages } from '@waypost/domain/people';
import { runSchema, type WorkflowRun } from '@waypost/domain/workflows';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';

const RUN_COLUMNS = runSchema.keyof().options;

export interface OrgRun extends WorkflowRun {
  orgId: string;
}

export function runsSeenBy(db: Database, caller: Caller) {
  const runs = db.selectFrom('workflowRuns').select(RUN_COLUMNS).where('orgId', '=', caller.orgId);
  return manages(caller) ? runs : runs.where('starterId', '=', caller.id);
}

export function lockRun(tx: Database, id: string): Promise<OrgRun | undefined> {
  return tx
    .selectFrom('workflowRuns')
    .select([...RUN_COLUMNS, 'orgId'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function saveRun(
  tx: Database,
  { id, status, currentStepId, failure, history }: WorkflowRun,
): Promise<void> {
  await tx
    .updateTable('workflowRuns')
    .set({ status, currentStepId, failure, history: JSON.stringify(history) })
    .where('id', '=', id)
    .execute();
}
