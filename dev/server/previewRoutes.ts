import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import type { Context } from '@/server/context';

const MOST_HTML_BYTES = 64 * 1024 * 1024;

/** What only the browser preview needs of a server: CORS, and a printer in place of the phone's. */
export async function servePreview(
  app: FastifyInstance,
  { printPdf }: Context,
  origins: string[],
): Promise<void> {
  await app.register(cors, { origin: origins, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  app.post<{ Body: string }>(
    '/preview/print',
    { config: { access: 'public' }, bodyLimit: MOST_HTML_BYTES, schema: { hide: true } },
    async ({ body }, reply) => reply.type('application/pdf').send(await printPdf(body)),
  );
}
