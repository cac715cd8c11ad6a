import { Client } from 'pg';

const RECONNECT_MS = 500;

export interface HeldConnection {
  release(): Promise<void>;
}

/** Keeps one connection open outside the pool, and sets it up again whenever it is lost. */
export async function holdConnection(
  url: string,
  setUp: (client: Client) => Promise<void>,
): Promise<HeldConnection> {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let released = false;

  async function open() {
    client = new Client({ connectionString: url, keepAlive: true });
    client.on('error', () => {});
    client.once('end', () => {
      if (!released) retry = setTimeout(open, RECONNECT_MS);
    });
    try {
      await client.connect();
      await setUp(client);
    } catch {
      await client.end();
    }
  }

  await open();
  return {
    async release() {
      released = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
