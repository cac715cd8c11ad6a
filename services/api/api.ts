import { userSchema } from '@waypost/domain/people';
import { uploadedSchema } from '@waypost/domain/submissions';
import { createParser } from 'eventsource-parser';
import type { z } from 'zod';
import type { Device } from '../device/device';
import { createAuthorizer, type Credentials, type Headers, type SessionEvents } from './authorize';
import { parseJson, readReply, refusalIn, send, whileProgressing, type Call } from './transport';

export interface StreamCall {
  path: string;
  body: object;
  cancel: AbortSignal;
  onEvent(name: string | undefined, data: unknown): void;
}

/** The server, as one signed-in user. */
export function createApi(device: Device, credentials: Credentials, events: SessionEvents) {
  const closing = new AbortController();
  const authorized = createAuthorizer(device, credentials, events, closing.signal);

  function call<Schema extends z.ZodType>(
    request: Call,
    schema: Schema,
  ): Promise<z.output<Schema>> {
    return authorized(async (headers) =>
      readReply(await send(device, request, headers, closing.signal), schema),
    );
  }

  let uploadsInFlight = 0;

  function uploadPhoto(id: string, file: string, onProgress: (fraction: number) => void) {
    uploadsInFlight += 1;
    return authorized(async (headers) => {
      const reply = await whileProgressing(
        (signal, progressed) =>
          device.files.upload(file, {
            url: `${device.apiUrl}/media/${id}`,
            headers: { ...headers, 'Content-Type': 'image/jpeg' },
            signal,
            onProgress(bytes, totalBytes) {
              // They share one link, so each needs the time of all of them.
              progressed(bytes * uploadsInFlight);
              onProgress(bytes / totalBytes);
            },
          }),
        closing.signal,
      );
      return readReply(reply, uploadedSchema);
    }).finally(() => (uploadsInFlight -= 1));
  }

  async function download(path: string, file: string): Promise<void> {
    const attempt = (headers: Headers) =>
      whileProgressing(
        (signal, progressed) =>
          device.files.download(file, {
            url: device.apiUrl + path,
            headers,
            signal,
            onProgress: () => progressed(),
          }),
        closing.signal,
      );
    try {
      await authorized(attempt);
    } catch {
      // A failed download does not say why. An ordinary call does, and renews the token if need be.
      await call({ method: 'GET', path: '/me' }, userSchema);
      await authorized(attempt);
    }
  }

  return {
    call,
    uploadPhoto,
    download,
    /** Resolves when the stream ends, whether or not it had said all it meant to. */
    stream: (request: StreamCall) => authorized((headers) => readEvents(device, request, headers)),
    close: () => closing.abort(),
  };
}
export type Api = ReturnType<typeof createApi>;

function readEvents(
  { apiUrl, network }: Device,
  { path, body, cancel, onEvent }: StreamCall,
  headers: Headers,
): Promise<void> {
  return whileProgressing(async (signal, progressed) => {
    const response = await network.fetch(apiUrl + path, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json', Accept: 'text/event-stream' },
      body: JSON.stringify(body),
      signal,
    });
    if (!response.ok || !response.body) {
      throw refusalIn(parseJson(await response.text()), response.status);
    }

    const parser = createParser({ onEvent: ({ event, data }) => onEvent(event, parseJson(data)) });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      progressed();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }, cancel);
}
