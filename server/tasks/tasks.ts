import type { NoticeEvent } from '@waypost/domain/notices';
import { manages } from '@waypost/domain/people';
import { Refusal } from '@waypost/domain/refusals';
import {
  pickTaskFields,
  TASK_DEFAULTS,
  TASK_FIELDS,
  WORKER_TASK_FIELDS,
  type NewTask,
  type Task,
  type TaskEdit,
} from '@waypost/domain/tasks';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';
import { notFound } from '../http/errors';
import { notify } from '../notices/notices';
import { cappedAtNow, merge, type StampedTask, type Write } from './merge';
import { TASK_COLUMNS, tasksSeenBy } from './queries';

export function createTask(db: Database, caller: Caller, given: NewTask): Promise<Task> {
  const task = { ...TASK_DEFAULTS, ...given, updatedAt: cappedAtNow(given.updatedAt) };
  const stamp = { at: task.updatedAt, by: caller.id, revision: 1 };
  const stamps = Object.fromEntries(TASK_FIELDS.map((field) => [field, stamp]));

  return db.transaction().execute(async (tx) => {
    await checkReferences(tx, caller.orgId, task);
    const created = await tx
      .insertInto('tasks')
      .values({
        ...task,
        orgId: caller.orgId,
        creatorId: caller.id,
        prefill: JSON.stringify(task.prefill),
        stamps: JSON.stringify(stamps),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(TASK_COLUMNS)
      .executeTakeFirst();
    if (created) await tellAssignee(tx, caller, created);
    return created ?? getTask(tx, caller, task.id);
  });
}

export async function editTask(
  db: Database,
  caller: Caller,
  id: string,
  edit: TaskEdit,
): Promise<Task> {
  const { updatedAt, editId, seenRevision, ...fields } = edit;
  const allowed = manages(caller) ? TASK_FIELDS : WORKER_TASK_FIELDS;
  if (TASK_FIELDS.some((field) => field in fields && !allowed.includes(field))) {
    throw new Refusal('forbidden', "A worker can change only a task's status and reminder");
  }

  return db.transaction().execute(async (tx) => {
    const task = (await lockTask(tx, caller, id)) ?? notFound('task');
    await checkReferences(tx, caller.orgId, fields);
    if (!editId || (await isFirstArrival(tx, caller, editId))) {
      await applyWrite(tx, caller, task, {
        fields,
        at: cappedAtNow(updatedAt),
        by: caller.id,
        seenRevision,
      });
    }
    return getTask(tx, caller, id);
  });
}

/** Call it in the transaction that stores the submission. */
export async function completeTask(
  tx: Database,
  caller: Caller,
  id: string,
  submissionId: string,
): Promise<void> {
  const task = await lockTask(tx, caller, id);
  if (!task) return;
  const at = new Date(Math.max(Date.now(), Date.parse(task.updatedAt))).toISOString();
  await applyWrite(tx, caller, task, {
    fields: { status: 'done', submissionId },
    at,
    by: caller.id,
  });
}

function getTask(db: Database, caller: Caller, id: string): Promise<Task> {
  return tasksSeenBy(db, caller).where('id', '=', id).executeTakeFirstOrThrow();
}

function lockTask(tx: Database, caller: Caller, id: string): Promise<StampedTask | undefined> {
  return tasksSeenBy(tx, caller)
    .select('stamps')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

async function isFirstArrival(tx: Database, caller: Caller, editId: string): Promise<boolean> {
  const noted = await tx
    .insertInto('taskEdits')
    .values({ userId: caller.id, id: editId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return noted.length > 0;
}

const REFERENCES = [
  ['appId', 'apps', 'app'],
  ['assigneeId', 'users', 'person to assign'],
  ['formId', 'forms', 'form'],
  ['submissionId', 'submissions', 'submission to link'],
] as const;

async function checkReferences(db: Database, orgId: string, fields: Partial<Task>): Promise<void> {
  for (const [field, table, name] of REFERENCES) {
    const id = fields[field];
    if (!id) continue;
    const found = await db
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (!found) notFound(name);
  }
}

async function applyWrite(
  tx: Database,
  caller: Caller,
  before: StampedTask,
  write: Write,
): Promise<void> {
  const { won, lost } = merge(before, write);
  const changes = pickTaskFields(write.fields, won);
  const task = { ...before, ...changes };
  if (won.length > 0) {
    const revision = before.revision + 1;
    const stamps = { ...before.stamps };
    for (const field of won) stamps[field] = { at: write.at, by: write.by, revision };
    const updatedAt = write.at > before.updatedAt ? write.at : before.updatedAt;
    await tx
      .updateTable('tasks')
      .set({
        ...changes,
        revision,
        updatedAt,
        prefill: JSON.stringify(task.prefill),
        stamps: JSON.stringify(stamps),
      })
      .where((match) => match.and({ orgId: caller.orgId, id: task.id }))
      .execute();
  }

  if (task.assigneeId !== before.assigneeId) await tellAssignee(tx, caller, task);
  for (const [loserId, values] of lost) {
    const [field = 'status'] = TASK_FIELDS.filter((name) => name in values);
    const winnerId = loserId === caller.id ? before.stamps[field].by : caller.id;
    await tell(tx, { orgId: caller.orgId, id: winnerId }, loserId, task, {
      kind: 'task_edit_lost',
      lost: values,
    });
  }
}

async function tellAssignee(tx: Database, caller: Caller, task: Task): Promise<void> {
  if (task.assigneeId !== caller.id) {
    await tell(tx, caller, task.assigneeId, task, { kind: 'task_assigned' });
  }
}

function tell(
  tx: Database,
  actor: Pick<Caller, 'orgId' | 'id'>,
  userId: string,
  task: Task,
  event: NoticeEvent,
): Promise<void> {
  const about = {
    appId: task.appId,
    entity: 'task',
    entityId: task.id,
    subject: task.title,
  } as const;
  return notify(tx, actor.orgId, [userId], { ...about, actorId: actor.id, event });
}
