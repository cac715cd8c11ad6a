import pLimit from 'p-limit';
import type { Unsubscribe } from '../device/device';
import type { SqlConnection, Sqlite } from '../device/sqlite';
import { repositoriesOn, type Repositories } from './repositories';
import { migrations } from './schemas/migrations';
import type { Sql, Topic } from './sql';

const PRAGMAS = `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16000`;

type Work<Result> = (repositories: Repositories) => Promise<Result>;

/**
 * One connection, used by one caller at a time. Never call it from inside its own `read` or
 * `write`.
 */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction. Listeners hear of it only after it has committed. */
  write<Result>(work: Work<Result>): Promise<Result>;
  onChange(topics: readonly Topic[], listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

export async function openDatabase(sqlite: Sqlite, name: string): Promise<Database> {
  const connection = await sqlite.open(name);
  try {
    await connection.execAsync(PRAGMAS);
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const inTurn = pLimit(1);
  const listeners = new Set<{ topics: readonly Topic[]; listener(): void }>();
  const changed = new Set<Topic>();
  const repositories = repositoriesOn(sqlOn(connection, changed));

  return {
    read: (work) => inTurn(() => work(repositories)),
    write: (work) =>
      inTurn(async () => {
        changed.clear();
        const result = await inTransaction(connection, () => work(repositories));
        for (const { topics, listener } of [...listeners]) {
          if (topics.some((topic) => changed.has(topic))) listener();
        }
        return result;
      }),
    onChange(topics, listener) {
      const entry = { topics, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    },
    close: () => inTurn(() => connection.closeAsync()),
  };
}

function sqlOn(connection: SqlConnection, changed: Set<Topic>): Sql {
  return {
    rows: (statement, ...values) => connection.getAllAsync(statement, values),
    async records(statement, ...values) {
      const rows = await connection.getAllAsync<{ data: string }>(statement, values);
      return rows.map(({ data }) => JSON.parse(data));
    },
    async change(topics, statement, ...values) {
      await connection.runAsync(statement, values);
      for (const topic of [topics].flat()) changed.add(topic);
    },
  };
}

async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and this failure would hide the real one.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(connection: SqlConnection): Promise<void> {
  const [stored] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  const applied = stored?.user_version ?? 0;
  if (applied > migrations.length) {
    throw new Error('This data was saved by a newer Waypost. Update the app.');
  }
  for (const [index, script] of migrations.entries()) {
    if (index < applied) continue;
    await inTransaction(connection, () =>
      connection.execAsync(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
