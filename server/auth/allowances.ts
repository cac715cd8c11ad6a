import { Refusal } from '@waypost/domain/refusals';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { anyOf } from '../database/expressions';
import { prepare } from '../database/prepare';
import { digest } from './secrets';

const WINDOW = '15 minutes';

/** How many tries something gets in one window. Counted in PostgreSQL, so across all processes. */
export interface Allowance {
  key: string;
  tries: number;
}

const countTry = prepare<{ count: number }>(`
  insert into tries values ($1, 1, now() + interval '${WINDOW}')
  on conflict (key) do update set
    count = case when tries.expires_at > now() then tries.count + 1 else 1 end,
    expires_at = case when tries.expires_at > now() then tries.expires_at else excluded.expires_at end
  returning count`);

/** Stops at the first allowance that is used up, so put the narrowest first. */
export async function spendTry(db: Database, allowances: Allowance[]): Promise<void> {
  for (const { key, tries } of allowances) {
    const [spent] = await countTry(db, [digest(key)]);
    if (spent && spent.count > tries) {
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
