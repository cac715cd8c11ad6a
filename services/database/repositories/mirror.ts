import { Refusal } from '@waypost/domain/refusals';
import { LIST, type MirrorTable, type Sql } from '../sql';

/** What a pull needs of a table that mirrors the server. */
export interface Mirror<Data> {
  put(records: Data[]): Promise<void>;
  remove(ids: string[]): Promise<void>;
  /** Before pulling from the start. Each record that comes again is confirmed by `put`. */
  doubtAll(): Promise<void>;
  unconfirmedIds(): Promise<string[]>;
}

export function mirrorRepository<Data extends { id: string }>(sql: Sql, table: MirrorTable) {
  const findAll = (ids: string[]) =>
    sql.records<Data>(`SELECT data FROM ${table} WHERE id IN ${LIST}`, JSON.stringify(ids));
  const find = async (id: string): Promise<Data | undefined> => (await findAll([id]))[0];

  return {
    find,
    findAll,
    all: () => sql.records<Data>(`SELECT data FROM ${table}`),

    async get(id: string): Promise<Data> {
      const record = await find(id);
      if (!record) throw new Refusal('not_found', `Not on this phone: ${table}`);
      return record;
    },

    put: (records: Data[], idOf = (record: Data) => record.id) =>
      sql.change(
        table,
        `INSERT INTO ${table} (id, data) SELECT value ->> 0, value -> 1 FROM json_each(?) WHERE true
         ON CONFLICT (id) DO UPDATE SET data = excluded.data, unconfirmed = 0`,
        JSON.stringify(records.map((record) => [idOf(record), record])),
      ),

    remove: (ids: string[]) =>
      sql.change(table, `DELETE FROM ${table} WHERE id IN ${LIST}`, JSON.stringify(ids)),
    doubtAll: () => sql.change([], `UPDATE ${table} SET unconfirmed = 1`),

    async unconfirmedIds(): Promise<string[]> {
      const rows = await sql.rows<{ id: string }>(`SELECT id FROM ${table} WHERE unconfirmed = 1`);
      return rows.map(({ id }) => id);
    },
  };
}
