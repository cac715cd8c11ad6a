import { DAY_MS } from '@waypost/domain/days';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from './store';
import { syncFolder } from './syncFolder';

// Room for a whole photo, so that a busy disk takes it in one or two writes.
const WRITE_BUFFER_BYTES = 1024 * 1024;

export function createFolderStore(root: string): MediaStore {
  const incoming = join(root, '.incoming');

  return {
    async check() {
      try {
        await mkdir(incoming, { recursive: true });
        await access(incoming, constants.W_OK);
      } catch (error) {
        throw new Error(`MEDIA_DIR: the folder cannot be written (${String(error)})`);
      }
      await removeAbandoned(incoming);
    },

    async put(key, bytes) {
      const partial = join(incoming, randomUUID());
      const path = join(root, key);
      const file = createWriteStream(partial, { flush: true, highWaterMark: WRITE_BUFFER_BYTES });
      await once(file, 'open');
      try {
        await pipeline(bytes, file);
        if (await mkdir(dirname(path), { recursive: true })) await syncFolder(root);
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await syncFolder(dirname(path));
    },

    open: async (key) => (await open(join(root, key))).createReadStream(),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}

/** Removes what a killed process left half written. Newer files may be another process's. */
async function removeAbandoned(folder: string): Promise<void> {
  const paths = (await readdir(folder)).map((name) => join(folder, name));
  await Promise.allSettled(
    paths.map(async (path) => {
      if ((await stat(path)).mtimeMs < Date.now() - DAY_MS) await rm(path);
    }),
  );
}
