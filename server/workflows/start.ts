import type { WorkflowDef } from '@waypost/domain/workflows';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { enqueue } from '../jobs/queue';

export interface RunStart {
  workflow: WorkflowDef & { appId: string };
  /** The submission, due time or proposal. Each starts a workflow only once. */
  cause: string;
  submissionId?: string;
  starterId?: string;
  note?: string;
}

/** Call it in the transaction that stores the cause. A run keeps its own copy of the steps. */
export async function startRuns(tx: Database, orgId: string, starts: RunStart[]): Promise<void> {
  if (starts.length === 0) return;
  const runs = starts.map(({ workflow: { id, appId, name = id, steps }, note = '', ...start }) => ({
    ...start,
    workflowId: id,
    appId,
    name,
    steps,
    note,
  }));
  const { rows } = await sql<{ runId: string }>`
    insert into workflow_runs (org_id, app_id, workflow_id, cause, name, steps, submission_id,
      starter_id, note, current_step_id)
    select ${orgId}, given.*, steps -> 0 ->> 'id'
    from jsonb_to_recordset(${JSON.stringify(runs)}) as given ("appId" text, "workflowId" text,
      cause text, name text, steps jsonb, "submissionId" uuid, "starterId" uuid, note text)
    on conflict do nothing
    returning id as run_id`.execute(tx);
  await enqueue(tx, 'advanceRun', rows);
}
