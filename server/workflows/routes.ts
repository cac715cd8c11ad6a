import { uuidSchema } from '@waypost/domain/primitives';
import { decisionSchema, runSchema } from '@waypost/domain/workflows';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { decide } from './decide';

export const approvalRoutes: Routes = async (app, context) => {
  app.post(
    '/approvals/:runId',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Approve or reject the step that a run waits at. Safe to send again.',
        params: z.object({ runId: uuidSchema }),
        body: decisionSchema,
        response: { 200: runSchema },
      },
    },
    ({ caller, params, body }) => decide(context, caller, params.runId, body),
  );
};
