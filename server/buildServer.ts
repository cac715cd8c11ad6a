import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { limits } from '@waypost/domain/limits';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { appRoutes } from './apps/routes';
import { assistantRoutes } from './assistant/routes';
import { pageRoutes } from './auth/pageRoutes';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { crewRoutes } from './crew/routes';
import { dashboardRoutes } from './dashboards/routes';
import { exportRoutes } from './exports/routes';
import { guardRoutes } from './http/access';
import { answerErrors } from './http/errors';
import { openapi, serviceRoutes } from './http/serviceRoutes';
import { labelRoutes } from './labels/routes';
import { mediaRoutes } from './media/routes';
import { pushRoutes } from './notices/routes';
import { orgRoutes } from './orgs/routes';
import { peopleRoutes } from './people/routes';
import { preferenceRoutes } from './preferences/routes';
import { reportRoutes } from './reports/routes';
import { submissionRoutes } from './submissions/routes';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';
import { approvalRoutes } from './workflows/routes';

const features = [
  serviceRoutes,
  authRoutes,
  pageRoutes,
  orgRoutes,
  peopleRoutes,
  appRoutes,
  labelRoutes,
  syncRoutes,
  submissionRoutes,
  mediaRoutes,
  taskRoutes,
  pushRoutes,
  approvalRoutes,
  dashboardRoutes,
  reportRoutes,
  exportRoutes,
  assistantRoutes,
  preferenceRoutes,
  crewRoutes,
];

export async function buildServer(context: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const app = fastify({
    loggerInstance,
    // An address can hold a password link.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.submissionBytes,
    // Idle time only: a photo on a weak link may take many minutes.
    connectionTimeout: 120_000,
    trustProxy: context.trustProxy,
  });

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas type the handlers and fill the OpenAPI document. Checking replies would only
  // cost.
  app.setSerializerCompiler(() => JSON.stringify);
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.addHook('onRequest', (_request, reply, done) => {
    // Android keeps a disk cache of replies unless told not to.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  answerErrors(app);
  guardRoutes(app, context);

  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 4 },
    globalDecompression: false,
  });
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });
  for (const routes of features) await app.register(routes, context);
  return app;
}
