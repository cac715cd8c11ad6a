import { byId } from '@waypost/domain/collections';
import { parseOrRefuse, Refusal } from '@waypost/domain/refusals';
import {
  isActive,
  pickTaskFields,
  TASK_DEFAULTS,
  TASK_FIELDS,
  taskEditSchema,
  taskSchema,
  type Task,
  type TaskFields,
} from '@waypost/domain/tasks';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';

/** The table holds the server's copy. Unsent edits are laid over it, so no pull can undo one. */
async function withUnsentEdits(
  { outbox }: Repositories,
  stored: Task[],
): Promise<Map<string, Task>> {
  const tasks = byId(stored);
  function apply(id: string, changes: Partial<Task>) {
    const task = tasks.get(id);
    if (task) tasks.set(id, { ...task, ...changes });
  }
  for (const { kind, entityId, payload } of await outbox.unsentForTasks()) {
    if (kind === 'newTask') tasks.set(entityId, tasks.get(entityId) ?? payload);
    else if (kind === 'taskEdit') {
      apply(entityId, { ...pickTaskFields(payload), updatedAt: payload.updatedAt });
    } else apply(payload.taskId ?? '', { status: 'done', submissionId: payload.id });
  }
  return tasks;
}

async function findTask(repositories: Repositories, id: string): Promise<Task | null> {
  return (
    (await withUnsentEdits(repositories, await repositories.tasks.findAll([id]))).get(id) ?? null
  );
}

/** Unfinished tasks first, soonest due at the top. Then the finished ones, newest first. */
function byUrgency(a: Task, b: Task): number {
  const dueTime = (task: Task) =>
    isActive(task) && task.dueAt ? Date.parse(task.dueAt) : Number.MAX_SAFE_INTEGER;
  return (
    Number(isActive(b)) - Number(isActive(a)) ||
    dueTime(a) - dueTime(b) ||
    Date.parse(b.updatedAt) - Date.parse(a.updatedAt)
  );
}

export function createTasks({ db, device, clock, userId }: Core) {
  return {
    /** The tasks assigned to this user or by them, in every app. */
    list: (): Promise<Task[]> =>
      db.read(async (repositories) => {
        const tasks = await withUnsentEdits(
          repositories,
          await repositories.tasks.assignedToOrBy(userId),
        );
        return [...tasks.values()].sort(byUrgency);
      }),

    find: (id: string) => db.read((repositories) => findTask(repositories, id)),

    async create(
      appId: string,
      fields: Pick<TaskFields, 'title' | 'assigneeId'> & Partial<TaskFields>,
    ): Promise<Task> {
      const id = device.system.newId();
      const task = parseOrRefuse(taskSchema, {
        ...TASK_DEFAULTS,
        ...fields,
        id,
        appId,
        creatorId: userId,
        revision: 1,
        updatedAt: clock.instant(),
      });
      await db.write(({ outbox }) =>
        outbox.add({ kind: 'newTask', entityId: id, appId, label: task.title, payload: task }),
      );
      return task;
    },

    /**
     * Takes the task as the user saw it, and only the fields they changed. Others' edits to the
     * rest stand.
     */
    edit: (
      { id, revision }: Pick<Task, 'id' | 'revision'>,
      changes: Partial<TaskFields>,
    ): Promise<void> =>
      db.write(async (repositories) => {
        const task = await findTask(repositories, id);
        if (!task) throw new Refusal('not_found', 'This task is no longer on this phone');
        if (!TASK_FIELDS.some((field) => field in changes)) return;
        // An edit made while looking at a value is later than that value, whatever the clocks say.
        const updatedAt = new Date(
          Math.max(clock.now(), Date.parse(task.updatedAt) + 1),
        ).toISOString();
        const payload = parseOrRefuse(taskEditSchema, {
          ...changes,
          updatedAt,
          editId: device.system.newId(),
          seenRevision: revision,
        });
        await repositories.outbox.add({
          kind: 'taskEdit',
          entityId: id,
          appId: task.appId,
          label: task.title,
          payload,
        });
      }),
  };
}
export type Tasks = ReturnType<typeof createTasks>;
