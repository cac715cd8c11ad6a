import { Directory, File, Paths } from 'expo-file-system';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(bytes: number, totalBytes: number): void;
}

/** Paths are relative to the documents folder, which moves when iOS updates the app. */
export interface Files {
  /** Undefined when the file is not there. */
  uriOf(path: string): Promise<string | undefined>;
  /** Moves a temporary file into durable storage. */
  keep(temporaryUri: string, path: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  remove(path: string): Promise<void>;
  removeFolder(path: string): Promise<void>;
  folderBytes(path: string): Promise<number>;
  /** Undefined when the phone does not say. */
  freeBytes(): number | undefined;
  /** Streams the file as a PUT. Resolves on any status. */
  upload(path: string, transfer: Transfer): Promise<{ status: number; body: string }>;
  /** Rejects on a bad status, and never leaves part of a file at the path. */
  download(path: string, transfer: Transfer): Promise<void>;
}

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function placeFor(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async uriOf(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : undefined;
  },
  keep: async (temporaryUri, path) =>
    new File(temporaryUri).move(placeFor(path), { overwrite: true }),
  copy: async (from, to) => fileAt(from).copy(placeFor(to)),
  remove: async (path) => removeIfThere(fileAt(path)),
  removeFolder: async (path) => removeIfThere(new Directory(Paths.document, path)),
  async folderBytes(path) {
    const folder = new Directory(Paths.document, path);
    return folder.exists ? (folder.size ?? 0) : 0;
  },
  freeBytes: () => Paths.availableDiskSpace ?? undefined,
  upload: (path, { url, headers, signal, onProgress }) =>
    fileAt(path).upload(url, {
      httpMethod: 'PUT',
      // An iOS background session would retry by itself for days, out of the outbox's sight.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),
  async download(path, { url, headers, signal, onProgress }) {
    const partial = await File.downloadFileAsync(url, placeFor(`${path}.part`), {
      idempotent: true,
      headers,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
    await partial.move(fileAt(path), { overwrite: true });
  },
};
