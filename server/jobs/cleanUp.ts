import type { Context } from '../context';
import { ago, now } from '../database/expressions';

const EXPIRING = ['sessions', 'tokens', 'signInCodes', 'passwordLinks', 'tries'] as const;

export async function cleanUp({ db, media }: Context): Promise<void> {
  for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  await db.deleteFrom('notices').where('createdAt', '<', ago('120 days')).execute();

  // The row goes first: a phone that still needs the photo is then told to upload it again.
  const unnamed = await db
    .deleteFrom('media')
    .where('createdAt', '<', ago('30 days'))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('submissionMedia')
            .whereRef('submissionMedia.orgId', '=', 'media.orgId')
            .whereRef('mediaId', '=', 'media.id'),
        ),
      ),
    )
    .returning('key')
    .execute();
  for (const { key } of unnamed) await media.remove(key);
}
