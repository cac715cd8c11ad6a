import type { FastifyInstance } from 'fastify';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createContext, type Context } from '@/server/context';
import { createLog } from '@/server/log';
import { readSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import { createScratchDatabase, dropDatabase } from './databases';
import { withStandInSignIn } from './standInSignIn';

export type Environment = Record<string, string | undefined>;

/** A database and a media folder of their own, as the settings that name them. */
export async function createScratchStorage() {
  const settings = {
    DATABASE_URL: await createScratchDatabase(),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'waypost-media-')),
    PUBLIC_URL: 'http://127.0.0.1',
  };
  async function remove() {
    await dropDatabase(settings.DATABASE_URL);
    await rm(settings.MEDIA_DIR, { recursive: true, force: true });
  }
  return { settings, remove };
}

type BeforeListen = (app: FastifyInstance, context: Context) => unknown;

/**
 * The real server in this process, on loopback and on scratch storage, with the stand-in sign-in.
 */
export async function startScratchServer(
  environment: Environment = {},
  beforeListen?: BeforeListen,
) {
  const storage = await createScratchStorage();
  const settings = { ...storage.settings, ...environment };
  const logLines: string[] = [];
  const context = withStandInSignIn({
    ...createContext(readSettings({ CHROMIUM_PATH: process.env.CHROMIUM_PATH, ...settings })),
    log: createLog('info', { write: (line) => void logLines.push(line) }),
  });
  const server = await startServer(context, {
    host: '127.0.0.1',
    port: 0,
    beforeListen: (app) => beforeListen?.(app, context),
  });

  return {
    url: server.address,
    context,
    settings,
    logLines,
    async stop() {
      await server.stop();
      await storage.remove();
    },
  };
}
