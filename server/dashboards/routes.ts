import { dashboardDataSchema } from '@waypost/domain/dashboards';
import { z } from 'zod';
import { findPart } from '../apps/catalog';
import { notFound } from '../http/errors';
import { dayRangeQuery, slugParams, type Routes } from '../http/routes';
import { submissionsOf, withinDays } from '../submissions/queries';
import { totalsOf } from './totals';

export const dashboardRoutes: Routes = async (app, { db, catalogs }) => {
  app.get(
    '/dashboards/:id/data',
    {
      config: { access: 'manager' },
      schema: {
        summary: "A dashboard's counts and sums, in the order of its widgets",
        params: slugParams,
        querystring: dayRangeQuery.safeExtend({ exclude: z.literal('mine').optional() }),
        response: { 200: dashboardDataSchema },
      },
    },
    async ({ caller, params, query }) => {
      const { apps } = await catalogs.of(caller);
      const { widgets, appVersion } =
        findPart(apps, 'dashboards', params.id) ?? notFound('dashboard');
      const everyones = withinDays(submissionsOf(db, caller.orgId), query);
      const counted = query.exclude ? everyones.where('userId', '!=', caller.id) : everyones;
      return {
        widgets: (await totalsOf(db, counted, widgets)).map((groups) => ({ groups })),
        appVersion,
        updatedAt: new Date().toISOString(),
      };
    },
  );
};
