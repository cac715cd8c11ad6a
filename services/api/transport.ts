import { isRefusalCode, Refusal, refusalSchema } from '@waypost/domain/refusals';
import axios from 'axios';
import type { z } from 'zod';
import type { Device } from '../device/device';
import { Failure } from '../failure';

const IDLE_MS = 20_000;
// 64 kbit/s, the slowest link that an upload is given time for.
const SLOWEST_BYTES_A_MS = 8;
const MOST_BUFFERED_BYTES = 2 * 1024 * 1024;

export interface Call {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
}

export interface RawReply {
  status: number;
  body: string;
}

/**
 * Gives up after 20 s without progress. A fixed deadline would never let a photo through a weak
 * link.
 */
export async function whileProgressing<Result>(
  transfer: (signal: AbortSignal, progressed: (bytesSent?: number) => void) => Promise<Result>,
  cancel?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, cancel?.aborted ? 0 : IDLE_MS);
  let isOver = false;
  const startedAt = performance.now();
  cancel?.addEventListener('abort', abort);
  try {
    return await transfer(controller.signal, (bytesSent = 0) => {
      // The system reports bytes as sent once it has buffered them, long before they have left.
      const mayBeBuffered = bytesSent - (performance.now() - startedAt) * SLOWEST_BYTES_A_MS;
      const drainMs =
        Math.min(Math.max(mayBeBuffered, 0), MOST_BUFFERED_BYTES) / SLOWEST_BYTES_A_MS;
      clearTimeout(timer);
      if (!isOver) timer = setTimeout(abort, IDLE_MS + drainMs);
    });
  } catch (error) {
    throw error instanceof Refusal || error instanceof Failure ? error : new Failure('unreachable');
  } finally {
    isOver = true;
    clearTimeout(timer);
    cancel?.removeEventListener('abort', abort);
  }
}

export function send(
  { apiUrl, network }: Device,
  call: Call,
  headers: Record<string, string> = {},
  cancel?: AbortSignal,
): Promise<RawReply> {
  return whileProgressing(async (signal, progressed) => {
    const { status, data } = await axios.request<string>({
      adapter: network.adapter,
      method: call.method,
      url: apiUrl + call.path,
      params: call.query,
      data: call.body,
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      maxRedirects: 0,
      onUploadProgress: ({ loaded }) => progressed(loaded),
      onDownloadProgress: () => progressed(),
    });
    return { status, body: data };
  }, cancel);
}

/** Believes only our own server's JSON. A Wi-Fi login page or half a body settles nothing. */
export function readReply<Schema extends z.ZodType>(
  { status, body }: RawReply,
  schema: Schema,
): z.output<Schema> {
  const json = parseJson(body);
  if (status !== 200) throw refusalIn(json, status);
  const reply = schema.safeParse(json);
  if (!reply.success) throw new Failure('not_our_server');
  return reply.data;
}

export function refusalIn(json: unknown, status?: number): Refusal | Failure {
  const { code = '', message = '' } = refusalSchema.safeParse(json).data ?? {};
  if (isRefusalCode(code)) return new Refusal(code, message);
  // A proxy in front of our server answers like this while the server is down.
  return status && status >= 500
    ? new Refusal('unavailable', `HTTP ${status}`)
    : new Failure('not_our_server');
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
