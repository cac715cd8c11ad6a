import type { Notice } from '@waypost/domain/notices';
import type { Sql } from '../sql';
import { mirrorRepository } from './mirror';

export function noticeRepository(sql: Sql) {
  return {
    ...mirrorRepository<Notice>(sql, 'notices'),

    newest: (limit: number) =>
      sql.records<Notice>(
        `SELECT data FROM notices ORDER BY data ->> 'createdAt' DESC LIMIT ?`,
        limit,
      ),

    /** Returns each notice once. */
    async takeUnannounced(): Promise<Notice[]> {
      const notices = await sql.records<Notice>(
        `SELECT data FROM notices WHERE announced = 0 ORDER BY data ->> 'createdAt'`,
      );
      await sql.change([], 'UPDATE notices SET announced = 1 WHERE announced = 0');
      return notices;
    },
  };
}
