import { mergeChoices, type Choices, type UserPrefs } from '@waypost/domain/preferences';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';

export async function listPreferences(db: Database, userId: string): Promise<UserPrefs[]> {
  const rows = await db
    .selectFrom('preferences')
    .select(['appId', 'choices'])
    .where('userId', '=', userId)
    .execute();
  return rows.map(({ appId, choices }) => ({ ...choices, id: appId, appId, userId }));
}

export function changePreferences(
  db: Database,
  { orgId, id: userId }: Caller,
  appId: string,
  changes: Partial<Choices>,
): Promise<UserPrefs> {
  return db.transaction().execute(async (tx) => {
    // Makes the row or locks it, so that two phones merge one after the other.
    const known = await tx
      .insertInto('preferences')
      .values({ orgId, userId, appId, choices: '{}' })
      .onConflict((conflict) => conflict.columns(['userId', 'appId']).doUpdateSet({ appId }))
      .returning('choices')
      .executeTakeFirstOrThrow();
    const choices = mergeChoices(known.choices, changes);
    await tx
      .updateTable('preferences')
      .set({ choices: JSON.stringify(choices) })
      .where((match) => match.and({ userId, appId }))
      .execute();
    return { ...choices, id: appId, appId, userId };
  });
}
