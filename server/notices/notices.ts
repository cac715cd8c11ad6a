import type { Notice } from '@waypost/domain/notices';
import { sql } from 'kysely';
import type { Database } from '../database/connect';

export function noticesOf(db: Database, userId: string) {
  return db
    .selectFrom('notices')
    .select(['id', 'appId', 'entity', 'entityId', 'subject', 'actorId', 'event', 'createdAt'])
    .where('userId', '=', userId);
}

export interface NewNotice extends Omit<Notice, 'id' | 'createdAt'> {
  /** Give one when the same notice could be raised again, as by a resend. */
  id?: string;
}

/** Stores a notice for each person. Its commit reaches their open streams, in whichever process. */
export async function notify(
  db: Database,
  orgId: string,
  userIds: string[],
  notice: NewNotice,
): Promise<void> {
  const { id = null, appId, entity, entityId, subject, actorId, event } = notice;
  await sql`
    insert into notices (id, org_id, user_id, app_id, entity, entity_id, subject, actor_id, event)
    select coalesce(${id}, gen_random_uuid()), ${orgId}, user_id, ${appId}, ${entity}, ${entityId},
      ${subject}, ${actorId}, ${JSON.stringify(event)}
    from unnest(${userIds}::uuid[]) as user_id
    on conflict do nothing`.execute(db);
}
