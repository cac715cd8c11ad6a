import { Logger, run, type Job, type TaskList, type WorkerEvents } from 'graphile-worker';
import { sql } from 'kysely';
import { EventEmitter, once } from 'node:events';
import { mailPasswordLink } from '../auth/passwordMail';
import type { Context } from '../context';
import { holdConnection } from '../database/holdConnection';
import { sendLetter } from '../mail/sendLetter';
import { deliverReport } from '../reports/deliver';
import { advanceRun } from '../workflows/advance';
import { cleanUp } from './cleanUp';
import type { Payloads } from './queue';
import { fireSchedule } from './schedules';

const RESCUE_EVERY_MS = 5_000;

type Handler<Payload> = (context: Context, payload: Payload, job: Job) => Promise<void>;

const handlers: { [Name in keyof Payloads]: Handler<Payloads[Name]> } = {
  advanceRun,
  deliverReport,
  fireSchedule,
  mailPasswordLink,
  sendLetter,
  cleanUp,
};

export async function startJobs(context: Context): Promise<{ stop(): Promise<void> }> {
  const taskList: TaskList = {};
  for (const [name, handle] of Object.entries(handlers)) {
    taskList[name] = (payload, { job }) => handle(context, payload as never, job);
  }

  const events: WorkerEvents = new EventEmitter();
  const poolCreated = once(events, 'pool:create');
  const runner = await run({
    pgPool: context.pool,
    taskList,
    events,
    concurrency: 4,
    noHandleSignals: true,
    crontab: '17 3 * * * cleanUp ?fill=1d',
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
  });

  const [{ workerPool }] = await poolCreated;
  const presence = await holdConnection(context.url, async (client) => {
    await client.query(`select set_config('application_name', $1, false)`, [workerPool.id]);
  });
  const rescuing = setInterval(() => rescueJobs(context), RESCUE_EVERY_MS);

  return {
    async stop() {
      clearInterval(rescuing);
      await runner.stop();
      await presence.release();
    },
  };
}

/**
 * The queue would leave a killed process's jobs locked for four hours. Each process holds a
 * connection named after its workers, so a lock with no such connection can be freed now.
 */
async function rescueJobs({ db, log }: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '3 seconds'
        and not exists (select from pg_stat_activity where application_name = locked_by)
    ))`
    .execute(db)
    .catch((error: unknown) => log.error({ err: error }, 'Could not look for abandoned jobs'));
}
