import type { AppDef } from '@waypost/domain/apps';
import { LIST, type Sql } from '../sql';
import { mirrorRepository } from './mirror';

export interface LocalApp extends AppDef {
  withdrawn?: true;
}

export function appRepository(sql: Sql) {
  return {
    ...mirrorRepository<LocalApp>(sql, 'apps'),

    /** A withdrawn app is only marked, so that drafts and unsent work in it can still be opened. */
    remove: (ids: string[]) =>
      sql.change(
        'apps',
        `UPDATE apps SET data = json_patch(data, '{"withdrawn": true}'), unconfirmed = 0 WHERE id IN ${LIST}`,
        JSON.stringify(ids),
      ),
  };
}
