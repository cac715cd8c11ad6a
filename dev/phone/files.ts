import axios from 'axios';
import type { Files } from '@/services/device/files';
import type { Disk, Gate } from './disk';

/** A temporary file, as a camera or a printer would hand one over. */
export function uriHolding(bytes: Buffer): string {
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

export function bytesAt(uri: string): Buffer {
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

/** Files in memory, with real HTTP for uploads and downloads. */
export function filesOn({ files }: Disk, gate: Gate): Files {
  function read(path: string): Buffer {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}`);
    return bytes;
  }
  async function write(path: string, bytes: Buffer) {
    await gate(`file write ${path}`);
    files.set(path, bytes);
  }
  const pathsIn = (folder: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

  return {
    async uriOf(path) {
      await gate(`file read ${path}`);
      return files.has(path) ? uriHolding(read(path)) : undefined;
    },
    keep: (temporaryUri, path) => write(path, bytesAt(temporaryUri)),
    copy: async (from, to) => write(to, read(from)),
    async remove(path) {
      await gate(`file remove ${path}`);
      files.delete(path);
    },
    removeFolder: async (folder) => pathsIn(folder).forEach((path) => files.delete(path)),
    folderBytes: async (folder) =>
      pathsIn(folder).reduce((bytes, path) => bytes + read(path).length, 0),
    freeBytes: () => undefined,
    async upload(path, { url, headers, signal, onProgress }) {
      await gate(`network PUT ${url}`);
      const { status, data } = await axios.put<string>(url, read(path), {
        adapter: 'http',
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        maxRedirects: 0,
        onUploadProgress: ({ loaded, total = loaded }) => onProgress(loaded, total),
      });
      return { status, body: data };
    },
    async download(path, { url, headers, signal }) {
      await gate(`network GET ${url}`);
      await write(
        path,
        (
          await axios.get<Buffer>(url, {
            adapter: 'http',
            headers,
            signal,
            responseType: 'arraybuffer',
          })
        ).data,
      );
    },
  };
}
