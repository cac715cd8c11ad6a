import { DAY_MS } from '@waypost/domain/days';
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { MediaStore } from './store';

const WRITE_BUFFER_BYTES = 256 * 1024;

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
      const file = await open(partial, 'wx');
      try {
        await pipeline(
          Readable.from(bytes),
          createWriteStream('', { fd: file, flush: true, highWaterMark: WRITE_BUFFER_BYTES }),
        );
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

// A file's name survives a power cut only once its folder is synced too.
async function syncFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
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
