import { syncPageSchema } from '@waypost/domain/sync';
import { z } from 'zod';
import { contactSchema, recordContact } from '../crew/contacts';
import type { Routes } from '../http/routes';
import { pull } from './pull';

export const syncRoutes: Routes = async (app, context) => {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Pull one page of changes. 410 means: start again without `since`.',
        querystring: contactSchema.extend({ since: z.string().optional() }),
        response: { 200: syncPageSchema },
      },
    },
    async ({ caller, query }) => {
      const [page] = await Promise.all([
        pull(context, caller, query.since),
        recordContact(context.db, caller.id, query),
      ]);
      return page;
    },
  );
};
