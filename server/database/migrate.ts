import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Connection } from './connect';
import { accounts } from './migrations/001-accounts';
import { records } from './migrations/002-records';
import { changeLog } from './migrations/003-change-log';

function migrationOf(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db);
    },
  };
}

// A released migration is never edited: add the next one.
const migrations = {
  '001-accounts': migrationOf(accounts),
  '002-records': migrationOf(records),
  '003-change-log': migrationOf(changeLog),
};

/** Safe to run from several processes at once: both migrators take turns through the database. */
export async function migrate({ db, pool }: Connection): Promise<void> {
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: PostgreSQL did not let us in (${error.message || error.code})`);
  });
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
