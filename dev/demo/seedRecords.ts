import { DAY_MS, dayIn } from '@waypost/domain/days';
import { Refusal } from '@waypost/domain/refusals';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Caller } from '@/server/auth/callers';
import type { Context } from '@/server/context';
import { storeUpload } from '@/server/media/upload';
import { receiveSubmissions } from '@/server/submissions/receive';
import { createTask } from '@/server/tasks/tasks';
import { advanceRun } from '@/server/workflows/advance';
import { decide } from '@/server/workflows/decide';
import { createRandom, type Random } from '../random';
import { RECIPES } from './answers';
import { drawPump, drawSignature } from './pictures';

const DAYS = 30;
const HOUR_MS = DAY_MS / 24;
const LEFT_WAITING = 3;

const hoursFromNow = (hours: number) =>
  new Date(Math.round(Date.now() / HOUR_MS + hours) * HOUR_MS).toISOString();

/** A month of work, made through the same code that takes a phone's. */
export async function seedRecords(
  context: Context,
  manager: Caller,
  workers: Caller[],
): Promise<void> {
  const random = createRandom(7);
  for (const worker of workers) await seedSubmissions(context, worker, random);
  await backdate(context, manager.orgId);
  await seedDecisions(context, manager);
  await context.db.deleteFrom('notices').where('orgId', '=', manager.orgId).execute();

  for (const [index, worker] of workers.entries()) {
    await seedTasks(context, manager, worker, index);
    const contact = {
      userId: worker.id,
      at: hoursFromNow(-1 - 9 * index ** 2),
      appVersion: '1.0.0',
      unsentCount: index === 3 ? 4 : 0,
    };
    await context.db.insertInto('contacts').values(contact).execute();
  }
}

async function seedSubmissions(context: Context, worker: Caller, random: Random): Promise<void> {
  async function upload(picture: Promise<Buffer>) {
    const { id } = await storeUpload(context, worker, randomUUID(), Readable.from(await picture));
    return { id };
  }

  const bodies = [];
  for (let daysAgo = DAYS - 1; daysAgo >= 0; daysAgo -= 1) {
    for (const { appId, formId, answers } of RECIPES.filter(({ frequency }) =>
      random.chance(frequency),
    )) {
      const submittedAt = new Date(
        Date.now() - daysAgo * DAY_MS - random.between(1, 6 * HOUR_MS),
      ).toISOString();
      const values = answers(random, dayIn(worker.timeZone, submittedAt));
      if (values.condition === 'Failed') {
        Object.assign(values, {
          photos: [await upload(drawPump())],
          signature: await upload(drawSignature()),
        });
      }
      bodies.push({
        id: randomUUID(),
        appId,
        formId,
        formVersion: 1,
        values,
        createdAt: submittedAt,
        submittedAt,
      });
    }
  }
  const refusal = (await receiveSubmissions(context, worker, bodies)).find(
    (result) => result instanceof Refusal,
  );
  if (refusal) throw refusal;
}

async function backdate({ db }: Context, orgId: string): Promise<void> {
  await db
    .updateTable('submissions')
    .set({ syncedAt: sql`submitted_at` })
    .where('orgId', '=', orgId)
    .execute();
  await db
    .updateTable('workflowRuns')
    .set({
      createdAt: sql`(select submitted_at from submissions where org_id = ${orgId} and id = submission_id)`,
    })
    .where('orgId', '=', orgId)
    .execute();
}

async function seedDecisions(context: Context, manager: Caller): Promise<void> {
  const runs = await context.db
    .selectFrom('workflowRuns')
    .select(['id', 'steps'])
    .where('orgId', '=', manager.orgId)
    .orderBy('createdAt', 'desc')
    .execute();
  for (const [index, { id: runId, steps }] of runs.entries()) {
    await advanceRun(context, { runId }, { attempts: 1 });
    if (index < LEFT_WAITING) continue;
    for (const step of steps.filter(({ kind }) => kind === 'approval')) {
      await decide(context, manager, runId, {
        id: randomUUID(),
        stepId: step.id,
        decision: 'approve',
        comment: '',
      });
    }
  }
}

async function seedTasks(
  { db }: Context,
  manager: Caller,
  worker: Caller,
  index: number,
): Promise<void> {
  const asset = `PUMP-${12 - index}`;
  const tasks = [
    {
      appId: 'pump-stations',
      title: `Inspect ${asset}`,
      notes: 'The night shift heard a knock at start-up.',
      dueAt: hoursFromNow(index * 20 - 3),
      formId: 'pump-inspection',
      prefill: { asset },
    },
    {
      appId: 'pump-stations',
      title: `Test the alarm at station ${index + 1}`,
      dueAt: hoursFromNow(72),
      status: index % 2 ? 'done' : 'in_progress',
    },
    {
      appId: 'site-safety',
      title: `Recheck SC-${index + 2} after the storm`,
      dueAt: hoursFromNow(24),
      formId: 'scaffold-check',
      prefill: { tag: `SC-${index + 2}` },
    },
    { appId: 'cold-chain', title: 'Calibrate your probe', dueAt: hoursFromNow(120) },
  ] as const;
  for (const task of tasks) {
    await createTask(db, manager, { ...task, id: randomUUID(), assigneeId: worker.id });
  }
}
