import { sql, type RawBuilder } from 'kysely';

export const now = sql<string>`now()`;

/** Takes a PostgreSQL interval, such as `30 days`. */
export function fromNow(interval: string): RawBuilder<string> {
  return sql`now() + ${interval}::interval`;
}

export function ago(interval: string): RawBuilder<string> {
  return sql`now() - ${interval}::interval`;
}

/** A time as the API writes it. For bulk reads, where parsing each one in Node would add up. */
export function isoText(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** For `where(column, '=', anyOf(values))`: one parameter, however long or empty the list. */
export function anyOf<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}
