import { CompiledQuery, type Kysely } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Tables } from './tables';

const statementNames = new Map<string, string>();

/** For the few statements on the hottest paths: PostgreSQL plans them once per connection. */
export function prepare<Row>(text: string) {
  statementNames.set(text, `waypost_${statementNames.size}`);
  return async (db: Kysely<Tables>, parameters: unknown[]): Promise<Row[]> => {
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(text, parameters));
    return rows;
  };
}

/** Kysely has no prepared statements, so it is given a pool that names the ones above. */
export function namingStatements(pool: Pool): Pool {
  async function connect() {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({ name: statementNames.get(text), text, values });
    return { query, release: client.release } as PoolClient;
  }
  return { connect, end: () => pool.end() } as Pool;
}
