import type { CrewMember } from '@waypost/domain/people';
import { titleSchema } from '@waypost/domain/primitives';
import { z } from 'zod';
import type { Database } from '../database/connect';
import { prepare } from '../database/prepare';

/** What a phone says of itself with each pull. */
export const contactSchema = z.object({
  appVersion: titleSchema.optional(),
  unsent: z.coerce.number().pipe(z.int32().min(0)).optional(),
});

const upsertContact = prepare(`
  insert into contacts (user_id, at, app_version, unsent_count) values ($1, now(), $2, $3)
  on conflict (user_id) do update set at = now(), app_version = $2, unsent_count = $3`);

export async function recordContact(
  db: Database,
  userId: string,
  { appVersion, unsent }: z.infer<typeof contactSchema>,
): Promise<void> {
  await upsertContact(db, [userId, appVersion, unsent]);
}

/** Longest silence first. */
export function listCrew(db: Database, orgId: string): Promise<CrewMember[]> {
  return db
    .selectFrom('users')
    .leftJoin('contacts', 'contacts.userId', 'users.id')
    .select(['id as userId', 'displayName', 'at as lastContactAt', 'appVersion', 'unsentCount'])
    .where((match) => match.and({ orgId, disabled: false }))
    .orderBy('at', (order) => order.asc().nullsFirst())
    .orderBy('displayName')
    .execute();
}
