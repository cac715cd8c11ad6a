import { DAY_MS } from '@waypost/domain/days';
import { accountOf, type Core } from '../core';
import { downloadsFolder, photoPath } from './paths';

const KEEP_SYNCED_PHOTOS_DAYS = 30;
const MOST_DOWNLOADED_BYTES = 200 * 1024 * 1024;

/** Once a day, frees what the server holds and this phone no longer needs. */
export async function tidyUp({ db, device, userId }: Core): Promise<void> {
  // The server's time, so that a wrong clock on the phone can never delete anything early.
  const pulledAt = await db.read(({ settings }) => settings.get('pulledAt'));
  if (!pulledAt) return;
  const now = Date.parse(pulledAt);
  const daysAgo = (days: number) => new Date(now - days * DAY_MS).toISOString();
  const tidiedAt = await db.read(({ settings }) => settings.get('tidiedAt'));
  if (Math.abs(now - (tidiedAt ?? 0)) < DAY_MS) return;

  await db.write(async (repositories) => {
    const { org } = await accountOf(repositories, userId);
    await repositories.submissions.pruneOthers(userId, daysAgo(org.historyDays));
    const ids = (await repositories.photos.noLongerNeeded(daysAgo(KEEP_SYNCED_PHOTOS_DAYS))).map(
      ({ id }) => id,
    );
    for (const id of ids) await device.files.remove(photoPath(userId, id));
    await repositories.photos.remove(ids);
    await repositories.settings.set('tidiedAt', now);
  });
  const downloads = downloadsFolder(userId);
  if ((await device.files.folderBytes(downloads)) > MOST_DOWNLOADED_BYTES) {
    await device.files.removeFolder(downloads);
  }
}
