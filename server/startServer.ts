import type { FastifyInstance } from 'fastify';
import { buildServer } from './buildServer';
import type { Context } from './context';
import { migrate } from './database/migrate';
import { startJobs } from './jobs/runner';

interface StartOptions {
  host: string;
  port: number;
  beforeListen?(app: FastifyInstance): unknown;
}

export interface RunningServer {
  address: string;
  /** Finishes the requests and jobs in flight, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(context: Context, options: StartOptions): Promise<RunningServer> {
  await migrate(context);
  await context.media.check();

  const app = await buildServer(context);
  await options.beforeListen?.(app);
  const address = await app.listen({ host: options.host, port: options.port });
  const jobs = await startJobs(context);

  async function shutDown() {
    await Promise.all([app.close(), jobs.stop()]);
    await context.db.destroy();
  }

  let stopping: Promise<void> | undefined;
  return { address, stop: () => (stopping ??= shutDown()) };
}
