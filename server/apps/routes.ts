import { appDefinitionSchema } from '@waypost/domain/apps';
import { limits } from '@waypost/domain/limits';
import { refusalNaming } from '@waypost/domain/refusals';
import { z } from 'zod';
import { checkedByHandler, idReply, slugParams, type Routes } from '../http/routes';
import { appAsSeenBy } from './catalog';
import { getForm } from './forms';
import { publishApp, publishedSchema, withdrawApp } from './publish';

export const appRoutes: Routes = async (app, { db, catalogs }) => {
  app.get('/apps', { schema: { summary: 'List the published apps' } }, async ({ caller }) => {
    const { apps } = await catalogs.of(caller);
    return { apps: apps.map((published) => appAsSeenBy(caller, published)) };
  });

  app.get(
    '/forms/:id',
    {
      schema: {
        summary: 'Get a form, at its current version or an earlier one',
        params: slugParams,
        querystring: z.object({ version: z.coerce.number().pipe(z.int32().min(1)).optional() }),
      },
    },
    ({ caller, params, query }) => getForm(db, caller.orgId, params.id, query.version),
  );

  app.put(
    '/admin/apps/:id',
    {
      config: { access: 'admin' },
      bodyLimit: limits.appDefinitionBytes,
      validatorCompiler: checkedByHandler,
      schema: {
        summary: 'Publish an app',
        params: slugParams,
        body: appDefinitionSchema,
        response: { 200: publishedSchema },
      },
    },
    async ({ caller, params, body }) => {
      if (body?.id !== params.id) {
        throw refusalNaming('invalid_definition', [
          { place: 'id', message: 'Must be the id in the address' },
        ]);
      }
      return publishApp(db, caller.orgId, body);
    },
  );

  app.delete(
    '/admin/apps/:id',
    {
      config: { access: 'admin' },
      schema: { summary: 'Withdraw an app', params: slugParams, response: { 200: idReply } },
    },
    ({ caller, params }) => withdrawApp(db, caller.orgId, params.id),
  );
};
