import { limits } from '@waypost/domain/limits';
import { slugParams, type Routes } from '../http/routes';
import { sheetBodySchema } from '../sheets/readSheet';
import { printLabels } from './printLabels';

export const labelRoutes: Routes = async (app, context) => {
  app.post(
    '/admin/forms/:id/labels',
    {
      config: { access: 'admin' },
      bodyLimit: limits.adminFileBytes,
      schema: {
        summary: 'Print a PDF of QR labels from a CSV of prefilled answers',
        consumes: ['text/csv'],
        params: slugParams,
        body: sheetBodySchema,
      },
    },
    async ({ caller, params, body }, reply) => {
      const pdf = await printLabels(context, caller.orgId, params.id, body);
      return reply.type('application/pdf').send(pdf);
    },
  );
};
