import { open } from 'node:fs/promises';
import pLimit from 'p-limit';

const inTurn = pLimit(1);
const notYetStarted = new Map<string, Promise<void>>();

/** Makes the names in a folder survive a power cut. Callers share a sync that has yet to start. */
export function syncFolder(path: string): Promise<void> {
  const syncing =
    notYetStarted.get(path) ??
    inTurn(async () => {
      notYetStarted.delete(path);
      const folder = await open(path);
      await folder.sync().finally(() => folder.close());
    });
  notYetStarted.set(path, syncing);
  return syncing;
}
