import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection, Sqlite } from '@/services/device/sqlite';

/** What a simulated phone keeps when its app is killed. */
export function createDisk() {
  return {
    databases: new Map<string, Database>(),
    files: new Map<string, Buffer>(),
    secrets: new Map<string, string>(),
  };
}
export type Disk = ReturnType<typeof createDisk>;

/** Awaited before each database, file or network call. It fails that call by throwing. */
export type Gate = (call: string) => Promise<void>;

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** Real SQLite, compiled to WebAssembly, behind expo-sqlite's interface. */
export function sqliteOn({ databases }: Disk, gate: Gate): Sqlite {
  return {
    async open(name) {
      await gate('database open');
      const database = databases.get(name) ?? new (await (sqlJs ??= initSqlJs())).Database();
      databases.set(name, database);
      return connectionTo(database, gate);
    },
    async remove(name) {
      databases.delete(name);
    },
  };
}

function connectionTo(database: Database, gate: Gate): SqlConnection {
  const getAllAsync: SqlConnection['getAllAsync'] = async <Row>(
    text: string,
    values: Parameters<SqlConnection['runAsync']>[1],
  ) => {
    await gate(`database ${text}`);
    const statement = database.prepare(text, values);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  };
  return {
    getAllAsync,
    runAsync: getAllAsync,
    async execAsync(script) {
      await gate(`database ${script}`);
      database.exec(script);
    },
    closeAsync: async () => {},
  };
}

/** What SQLite does by itself when a process dies in the middle of a transaction. */
export function rollBackAll({ databases }: Disk): void {
  // A savepoint opens a transaction if none is open, so there is always one to roll back.
  for (const database of databases.values()) database.exec('SAVEPOINT killed; ROLLBACK');
}
