import { dayRangeQuery, slugParams, type Routes } from '../http/routes';
import { submissionsOf, withinDays } from '../submissions/queries';
import { exportCsv } from './csv';

export const exportRoutes: Routes = async (app, context) => {
  app.get(
    '/forms/:id/submissions.csv',
    {
      config: { access: 'manager' },
      schema: {
        summary: "Export a form's submissions",
        params: slugParams,
        querystring: dayRangeQuery,
      },
    },
    async ({ caller: { orgId }, params, query }, reply) => {
      const csv = await exportCsv(
        context,
        orgId,
        params.id,
        withinDays(submissionsOf(context.db, orgId), query),
      );
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${params.id}.csv"`)
        .send(csv);
    },
  );
};
