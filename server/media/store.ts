import type { Readable } from 'node:stream';

/** Where photos and report files are kept. A key is written once and never changes. */
export interface MediaStore {
  /** Fails, naming the setting, when the store cannot be used. */
  check(): Promise<void>;
  /** Resolves once the bytes are durable. On failure, nothing is left under the key. */
  put(key: string, bytes: AsyncIterable<Buffer> | Buffer[]): Promise<void>;
  open(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
}
