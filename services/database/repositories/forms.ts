import { formVersionId, type FormDef } from '@waypost/domain/forms';
import { LIST, type Sql } from '../sql';
import { mirrorRepository } from './mirror';

export function formRepository(sql: Sql) {
  const { get, put, doubtAll, unconfirmedIds } = mirrorRepository<FormDef>(sql, 'forms');
  return {
    doubtAll,
    unconfirmedIds,
    get: (id: string, version: number) => get(formVersionId(id, version)),
    put: (forms: FormDef[]) => put(forms, ({ id, version }) => formVersionId(id, version)),

    /** No version ever leaves the phone: a draft may have been filled in on it. */
    remove: (ids: string[]) =>
      sql.change([], `UPDATE forms SET unconfirmed = 0 WHERE id IN ${LIST}`, JSON.stringify(ids)),
  };
}
