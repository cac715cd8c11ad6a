import { accessSchema, signedInSchema, signInStartSchema } from '@waypost/domain/auth';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { getOrg, typedOrgSchema } from '../orgs/orgs';
import { endSession, refreshSession, startSession } from './sessions';

const config = { access: 'public' } as const;
const refreshBody = z.object({ refreshToken: z.string() });

export const authRoutes: Routes = async (app, { db }) => {
  app.post(
    '/auth/start',
    {
      config,
      schema: {
        summary: "Find an organization's sign-in page",
        security: [],
        body: z.object({ org: typedOrgSchema }),
        response: { 200: signInStartSchema },
      },
    },
    async ({ body }) => ({ org: (await getOrg(db, body.org)).id, signInPath: '/auth/sign-in' }),
  );

  app.post(
    '/auth/token',
    {
      config,
      schema: {
        summary: 'Exchange a sign-in code for a session',
        security: [],
        body: z.object({ code: z.string(), codeVerifier: z.string(), redirectUri: z.string() }),
        response: { 200: signedInSchema },
      },
    },
    ({ body }) => startSession(db, body),
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Get a new access token',
        security: [],
        body: refreshBody,
        response: { 200: accessSchema },
      },
    },
    ({ body }) => refreshSession(db, body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { config, schema: { summary: 'End a session', security: [], body: refreshBody } },
    async ({ body }) => {
      await endSession(db, body.refreshToken);
      return {};
    },
  );
};
