import { sql } from 'kysely';
import type { Database } from '../database/connect';
import type { Letter } from '../mail/compose';

/** A job can run twice, after a crash, so each one is safe to repeat. */
export interface Payloads {
  advanceRun: { runId: string };
  deliverReport: { orgId: string; runId: string };
  fireSchedule: {
    orgId: string;
    kind: 'workflows' | 'reports';
    id: string;
    cron: string;
    dueAt: string;
  };
  mailPasswordLink: { userId: string; invited: boolean };
  sendLetter: { orgId: string; to: string; letter: Letter };
  cleanUp: object;
}

interface JobOptions {
  runAt?: string;
  /** Takes the place of a waiting job with the same key. */
  key?: string;
  /** Jobs in one queue run one at a time, across all processes. */
  queue?: string;
  maxAttempts?: number;
}

/** Give it the transaction that calls for the jobs: they then exist only if it commits. */
export async function enqueue<Name extends keyof Payloads>(
  db: Database,
  name: Name,
  payloads: Payloads[Name][],
  { runAt, key, queue, maxAttempts }: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, payload, queue_name => ${queue ?? null}, run_at => ${runAt ?? null},
      max_attempts => ${maxAttempts ?? null}, job_key => ${key ?? null}
    ) is null
    from json_array_elements(${JSON.stringify(payloads)}) as payload`.execute(db);
}
