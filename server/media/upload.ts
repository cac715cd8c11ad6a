import { limits } from '@waypost/domain/limits';
import { Refusal } from '@waypost/domain/refusals';
import { imageDimensionsFromData } from 'image-dimensions';
import { createHash, randomUUID } from 'node:crypto';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';
import { prepare } from '../database/prepare';

// A camera's metadata comes before the picture's size, and can be long.
const MOST_HEADER_BYTES = 1024 * 1024;

export function checkPhotoSize(bytes: number): void {
  if (bytes > limits.photoBytes) {
    throw new Refusal('too_large', `A photo may be ${limits.photoBytes / 1024 / 1024} MB at most`);
  }
}

// The update changes nothing. It makes the statement return the row that was there first.
const claimId = prepare<{ key: string; userId: string; sha256: string }>(`
  insert into media (org_id, user_id, id, key, content_type, bytes, sha256)
  values ($1, $2, $3, $4, $5, $6, $7)
  on conflict (org_id, id) do update set key = media.key
  returning key, user_id, sha256`);

/**
 * Streams a photo to the store under a key of its own, so that no upload can touch another's bytes.
 */
export async function storeUpload(
  { db, media }: Context,
  caller: Caller,
  id: string,
  body: AsyncIterable<Buffer>,
) {
  const key = `${caller.orgId}/${randomUUID()}`;
  const image = inspect(body);
  await media.put(key, image.chunks);

  const { contentType, bytes, sha256 } = image.facts();
  const [stored] = await claimId(db, [
    caller.orgId,
    caller.id,
    id,
    key,
    contentType,
    bytes,
    sha256,
  ]);
  if (stored?.key !== key) await media.remove(key);
  if (stored?.userId !== caller.id || stored.sha256 !== sha256) {
    throw new Refusal('id_in_use', 'Another photo already has this id');
  }
  return { id, remoteKey: stored.key };
}

/** Passes the bytes on, and stops as soon as they turn out not to be a photo we take. */
function inspect(body: AsyncIterable<Buffer>) {
  const hash = createHash('sha256');
  let bytes = 0;
  let contentType: string | undefined;

  async function* chunks() {
    const header: Buffer[] = [];
    for await (const chunk of body) {
      bytes += chunk.length;
      checkPhotoSize(bytes);
      if (!contentType) {
        header.push(chunk);
        contentType = imageTypeOf(Buffer.concat(header));
        if (!contentType && bytes > MOST_HEADER_BYTES) break;
      }
      hash.update(chunk);
      yield chunk;
    }
    if (!contentType) throw new Refusal('not_an_image', 'Send the bytes of a JPEG or a PNG');
  }

  return { chunks: chunks(), facts: () => ({ contentType, bytes, sha256: hash.digest('hex') }) };
}

function imageTypeOf(header: Buffer): string | undefined {
  const image = imageDimensionsFromData(header);
  if (image?.type !== 'jpeg' && image?.type !== 'png') return undefined;
  if (image.width * image.height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo may have ${limits.photoPixels / 1e6} megapixels at most`,
    );
  }
  return `image/${image.type}`;
}
