import type { ReportRun } from '@waypost/domain/reports';
import type { Sql } from '../sql';
import { mirrorRepository } from './mirror';

export function reportRunRepository(sql: Sql) {
  return {
    ...mirrorRepository<ReportRun>(sql, 'report_runs'),

    newest: (appId: string, limit: number) =>
      sql.records<ReportRun>(
        `SELECT data FROM report_runs WHERE data ->> 'appId' = ?
         ORDER BY data ->> 'createdAt' DESC LIMIT ?`,
        appId,
        limit,
      ),
  };
}
