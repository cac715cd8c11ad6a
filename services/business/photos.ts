import { REPORT_PICTURE_EDGE } from '@waypost/domain/report/content';
import pLimit from 'p-limit';
import type { Core } from '../core';
import type { Photo } from '../database/repositories/photos';
import { Failure } from '../failure';
import type { Mark } from './marks';
import { downloadsFolder, photoPath } from './paths';

const LONG_EDGE = 2048;
const JPEG_QUALITY = 0.8;
// Leaves the database room to record what has been captured.
const SPARE_BYTES = 20 * 1024 * 1024;

export type PictureSize = 'thumbnail' | 'full';

/** The files behind photos and signatures. Their rows are written with the draft they belong to. */
export function createPhotos({ device, api, userId }: Core) {
  const { files, images, system } = device;
  const oneInMemory = pLimit(1);
  const fewAtOnce = pLimit(3);
  const downloading = new Map<string, Promise<void>>();

  /** The path of a picture: this phone's own file, or else the server's, fetched now if need be. */
  async function obtain(id: string, size: PictureSize): Promise<string> {
    const own = photoPath(userId, id);
    if (await files.uriOf(own)) return own;

    const path = `${downloadsFolder(userId)}/${id}-${size}.jpg`;
    if (await files.uriOf(path)) return path;
    const address = size === 'full' ? `/media/${id}` : `/media/${id}?edge=${REPORT_PICTURE_EDGE}`;
    if (!downloading.has(path)) {
      downloading.set(
        path,
        fewAtOnce(() => api.download(address, path)).finally(() => downloading.delete(path)),
      );
    }
    await downloading.get(path);
    return path;
  }

  async function uriOf(id: string, size: PictureSize): Promise<string> {
    const uri = await files.uriOf(await obtain(id, size));
    if (!uri) throw new Failure('photo_missing');
    return uri;
  }

  return {
    uriOf,

    isOnPhone: async (id: string) => Boolean(await files.uriOf(photoPath(userId, id))),

    async toDataUrl(id: string): Promise<string> {
      const uri = await uriOf(id, 'thumbnail');
      return oneInMemory(() => images.toDataUrl(uri, REPORT_PICTURE_EDGE));
    },

    /** Compresses a picture just made, and moves it into durable storage under a new id. */
    keep: (temporaryUri: string, submissionId: string, marks: Mark[]): Promise<Photo> =>
      oneInMemory(async () => {
        if ((files.freeBytes() ?? Infinity) < SPARE_BYTES) throw new Failure('storage_full');
        const id = system.newId();
        const uri = await images.shrink(temporaryUri, LONG_EDGE, JPEG_QUALITY);
        await files.keep(uri, photoPath(userId, id));
        return { id, submissionId, marks };
      }),

    /** Returns the copy's id. */
    async duplicate(id: string): Promise<string> {
      const copyId = system.newId();
      await files.copy(await obtain(id, 'full'), photoPath(userId, copyId));
      return copyId;
    },

    /** Call it after the commit that removed their rows. A file left behind only costs space. */
    async removeFiles(photos: Pick<Photo, 'id'>[]): Promise<void> {
      await Promise.allSettled(photos.map(({ id }) => files.remove(photoPath(userId, id))));
    },
  };
}
export type Photos = ReturnType<typeof createPhotos>;
