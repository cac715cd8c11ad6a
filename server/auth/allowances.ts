import { Refusal } from '@waypost/domain/refusals';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { anyOf, fromNow } from '../database/expressions';
import { digest } from './secrets';

const WINDOW = '15 minutes';

/** How many tries something gets in one window. Counted in PostgreSQL, so across all processes. */
export interface Allowance {
  key: string;
  tries: number;
}

/** Stops at the first allowance that is used up, so put the narrowest first. */
export async function spendTry(db: Database, allowances: Allowance[]): Promise<void> {
  for (const { key, tries } of allowances) {
    const { count } = await db
      .insertInto('tries')
      .values({ key: digest(key), count: 1, expiresAt: fromNow(WINDOW) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when tries.expires_at > now() then tries.count + 1 else 1 end`,
          expiresAt: sql`case when tries.expires_at > now()
            then tries.expires_at else excluded.expires_at end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > tries) {
      throw new Refusal('too_many_requests', `Too many tries. Wait ${WINDOW}, then try again.`);
    }
  }
}

export async function refundTry(db: Database, allowances: Allowance[]): Promise<void> {
  await db
    .updateTable('tries')
    .set({ count: sql`count - 1` })
    .where('key', '=', anyOf(allowances.map(({ key }) => digest(key))))
    .execute();
}
