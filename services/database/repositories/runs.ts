import type { WorkflowRun } from '@waypost/domain/workflows';
import { LIST, type Sql } from '../sql';
import { mirrorRepository } from './mirror';

export function runRepository(sql: Sql) {
  return {
    ...mirrorRepository<WorkflowRun>(sql, 'workflow_runs'),

    waiting: () =>
      sql.records<WorkflowRun>(
        `SELECT data FROM workflow_runs WHERE data ->> 'status' = 'waiting_approval'
         ORDER BY data ->> 'createdAt'`,
      ),

    ofSubmissions: (ids: string[]) =>
      sql.records<WorkflowRun>(
        `SELECT data FROM workflow_runs WHERE data ->> 'submissionId' IN ${LIST}`,
        JSON.stringify(ids),
      ),
  };
}
