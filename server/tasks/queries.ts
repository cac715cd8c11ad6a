import { manages } from '@waypost/domain/people';
import { taskSchema } from '@waypost/domain/tasks';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';

export const TASK_COLUMNS = taskSchema.keyof().options;

export function tasksSeenBy(db: Database, caller: Caller) {
  const tasks = db.selectFrom('tasks').select(TASK_COLUMNS).where('orgId', '=', caller.orgId);
  return manages(caller) ? tasks : tasks.where('assigneeId', '=', caller.id);
}
