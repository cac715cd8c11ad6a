import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { Refusal } from '@waypost/domain/refusals';
import { version } from '../package.json';
import type { Routes } from './routes';

export const openapi: FastifyDynamicSwaggerOptions['openapi'] = {
  openapi: '3.1.0',
  info: { title: 'Waypost', version, description: 'A refusal is `{code, message}`.' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  security: [{ bearer: [] }],
};

export const serviceRoutes: Routes = async (app, { pool }) => {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: { summary: '200 when the database answers', security: [] },
    },
    async () => {
      await pool.query('select 1').catch(() => {
        throw new Refusal('unavailable', 'The database is not answering');
      });
      return { ok: true };
    },
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document', security: [] } },
    async () => app.swagger(),
  );
};
