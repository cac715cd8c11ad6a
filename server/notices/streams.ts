import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { holdConnection } from '../database/holdConnection';
import type { EventStream } from '../http/eventStream';

// A stream is checked only when it opens, so it lasts no longer than an access token.
const STREAM_LIFE_MS = 60 * 60 * 1000;

/** What travels between processes. Without a notice, it ends the person's streams. */
interface Signal {
  userId: string;
  noticeId?: string;
}

export async function endStreams(db: Database, userId: string): Promise<void> {
  await sql`select pg_notify('push', ${JSON.stringify({ userId })})`.execute(db);
}

export interface Streams {
  add(userId: string, stream: EventStream): void;
  close(): Promise<void>;
}

/** Passes notices from PostgreSQL to the phones connected to this process. */
export async function openStreams(databaseUrl: string): Promise<Streams> {
  const byUser = new Map<string, Set<EventStream>>();

  function deliver({ userId, noticeId }: Signal) {
    for (const stream of byUser.get(userId) ?? []) {
      if (noticeId) stream.send('notice', { id: noticeId });
      else stream.end();
    }
  }

  function endAll() {
    for (const userId of byUser.keys()) deliver({ userId });
  }

  const listener = await holdConnection(databaseUrl, async (client) => {
    client.on('notification', ({ payload = '{}' }) => deliver(JSON.parse(payload)));
    await client.query('listen push');
    // Signals were missed while the connection was down. A phone that reconnects also syncs.
    endAll();
  });

  return {
    add(userId, stream) {
      const streams = byUser.get(userId) ?? new Set();
      byUser.set(userId, streams.add(stream));
      const expiry = setTimeout(stream.end, STREAM_LIFE_MS).unref();
      stream.closed.addEventListener('abort', () => {
        clearTimeout(expiry);
        streams.delete(stream);
        if (streams.size === 0) byUser.delete(userId);
      });
    },
    close() {
      endAll();
      return listener.release();
    },
  };
}
