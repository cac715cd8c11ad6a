import { AwsClient } from 'aws4fetch';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import type { Settings } from '../settings';
import type { MediaStore } from './store';

type S3Settings = Pick<
  Settings,
  'S3_URL' | 'S3_REGION' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY'
>;

export function createS3Store(settings: S3Settings): MediaStore {
  const client = new AwsClient({
    service: 's3',
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    retries: 2,
  });

  async function call(method: string, key: string, body?: Blob): Promise<Response> {
    const response = await client.fetch(`${settings.S3_URL}/${key}`, { method, body });
    if (response.ok) return response;
    await response.body?.cancel();
    throw new Error(`The object store answered ${method} with ${response.status}`);
  }

  return {
    async check() {
      await call('HEAD', '').catch((error: Error) => {
        throw new Error(`S3_URL: the bucket cannot be reached (${error.message})`);
      });
    },

    // S3 needs the length first. A temporary file gives it without holding the photo in memory.
    async put(key, bytes) {
      const path = join(tmpdir(), `waypost-${randomUUID()}`);
      try {
        await writeFile(path, bytes, { mode: 0o600 });
        await call('PUT', key, await openAsBlob(path));
      } finally {
        await rm(path, { force: true });
      }
    },

    open: async (key) => Readable.from((await call('GET', key)).body ?? [], { objectMode: false }),

    async remove(key) {
      await call('DELETE', key);
    },
  };
}
