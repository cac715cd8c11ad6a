import type { Task } from '@waypost/domain/tasks';
import type { Sql } from '../sql';
import { mirrorRepository } from './mirror';

export function taskRepository(sql: Sql) {
  return {
    ...mirrorRepository<Task>(sql, 'tasks'),

    assignedToOrBy: (userId: string) =>
      sql.records<Task>(
        `SELECT data FROM tasks WHERE data ->> 'assigneeId' = ? OR data ->> 'creatorId' = ?`,
        userId,
        userId,
      ),
  };
}
