import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import { namingStatements } from './prepare';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

export interface Connection {
  url: string;
  pool: Pool;
  db: Database;
}

// Rows come back as the API speaks: ISO times, plain days, and counts as numbers.
const apiTypes = new TypeOverrides();
apiTypes.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
apiTypes.setTypeParser(types.builtins.DATE, (text) => text);
apiTypes.setTypeParser(types.builtins.INT8, Number);

export function connect(url: string): Connection {
  const pool = new Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10_000,
    types: apiTypes,
  });
  // A lost connection fails the query that was using it. Unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: namingStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { url, pool, db };
}
