import { HEARTBEAT_MS } from '@waypost/domain/notices';
import type { FastifyReply } from 'fastify';
import { PassThrough } from 'node:stream';

export interface EventStream {
  send(event: string, data: object): void;
  end(): void;
  /** Aborted once the client has gone, or the stream has ended. */
  closed: AbortSignal;
}

/** Starts the reply as server-sent events. */
export function openEventStream(reply: FastifyReply): EventStream {
  const body = new PassThrough();
  const closing = new AbortController();

  function write(text: string) {
    if (body.writable) body.write(text);
  }

  const heartbeat = setInterval(() => write(':\n\n'), HEARTBEAT_MS);
  body.once('close', () => {
    clearInterval(heartbeat);
    closing.abort();
  });

  // Without the second header, nginx holds events back until its buffer is full.
  reply.type('text/event-stream').header('x-accel-buffering', 'no').send(body);
  write(':\n\n');
  return {
    send: (event, data) => write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`),
    end: () => body.end(),
    closed: closing.signal,
  };
}
