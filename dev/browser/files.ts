import type { Files } from '@/services/device/files';

// The Cache API is a durable store of blobs by path, which is all that is needed of a file system.
const openStore = () => caches.open('waypost-files');
const keyOf = (path: string) => `${location.origin}/files/${path}`;

async function read(path: string): Promise<Blob | undefined> {
  return (await (await openStore()).match(keyOf(path)))?.blob();
}

async function write(path: string, blob: Blob): Promise<void> {
  await (await openStore()).put(keyOf(path), new Response(blob));
}

async function pathsIn(folder: string): Promise<string[]> {
  const keys = await (await openStore()).keys();
  return keys
    .map(({ url }) => url.slice(keyOf('').length))
    .filter((path) => path.startsWith(`${folder}/`));
}

export const files: Files = {
  async uriOf(path) {
    const blob = await read(path);
    return blob && URL.createObjectURL(blob);
  },
  keep: async (temporaryUri, path) => write(path, await (await fetch(temporaryUri)).blob()),
  async copy(from, to) {
    const blob = await read(from);
    if (!blob) throw new Error(`There is no file at ${from}`);
    await write(to, blob);
  },
  async remove(path) {
    await (await openStore()).delete(keyOf(path));
  },
  async removeFolder(folder) {
    for (const path of await pathsIn(folder)) await files.remove(path);
  },
  async folderBytes(folder) {
    const blobs = await Promise.all((await pathsIn(folder)).map(read));
    return blobs.reduce((bytes, blob) => bytes + (blob?.size ?? 0), 0);
  },
  freeBytes: () => undefined,
  async upload(path, { url, headers, signal, onProgress }) {
    const body = await read(path);
    // `fetch` takes the whole file at once, and reports nothing more.
    if (body) onProgress(body.size, body.size);
    const response = await fetch(url, { method: 'PUT', headers, signal, body });
    return { status: response.status, body: await response.text() };
  },
  async download(path, { url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`The download answered ${response.status}`);
    await write(path, await response.blob());
  },
};
