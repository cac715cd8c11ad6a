import { Refusal } from '@waypost/domain/refusals';
import { reportRequestSchema, reportRunSchema } from '@waypost/domain/reports';
import { findPart } from '../apps/catalog';
import { notFound } from '../http/errors';
import { uuidParams, type Routes } from '../http/routes';
import { getReportRun, requestReport } from './runs';

const config = { access: 'manager' } as const;

export const reportRoutes: Routes = async (app, { db, catalogs, media }) => {
  app.post(
    '/reports/runs',
    {
      config,
      schema: {
        summary: 'Build a report, and mail it if asked. Safe to send again.',
        body: reportRequestSchema,
        response: { 200: reportRunSchema },
      },
    },
    async ({ caller, body }) => {
      const { apps } = await catalogs.of(caller);
      const template = findPart(apps, 'reports', body.templateId) ?? notFound('report');
      return requestReport(db, caller.orgId, template, body);
    },
  );

  app.get(
    '/reports/runs/:id',
    {
      config,
      schema: {
        summary: "A report run's state",
        params: uuidParams,
        response: { 200: reportRunSchema },
      },
    },
    ({ caller, params }) => getReportRun(db, caller.orgId, params.id),
  );

  app.get(
    '/reports/runs/:id/file',
    { config, schema: { summary: "A report run's PDF", params: uuidParams } },
    async ({ caller, params }, reply) => {
      const { fileKey } = await getReportRun(db, caller.orgId, params.id);
      if (!fileKey) throw new Refusal('not_ready', 'The PDF has not been built');
      const pdf = await media.open(fileKey);
      return reply.type('application/pdf').send(pdf);
    },
  );
};
