import { chatMessageSchema, questionSchema } from '@waypost/domain/assistant';
import { slugSchema, uuidSchema } from '@waypost/domain/primitives';
import { runSchema } from '@waypost/domain/workflows';
import { z } from 'zod';
import { findPart } from '../apps/catalog';
import { notFound } from '../http/errors';
import { openEventStream } from '../http/eventStream';
import { slugParams, type Routes } from '../http/routes';
import { confirmProposal, dismissProposal } from './actions';
import { answer } from './answer';

export const assistantRoutes: Routes = async (app, context) => {
  const { db, catalogs } = context;

  app.post(
    '/agents/:id/messages',
    {
      compress: false,
      schema: {
        summary:
          'Ask an agent. Streams `token`, `action`, then `done` or `error`. Safe to send again.',
        params: slugParams,
        body: questionSchema,
      },
    },
    async ({ caller, params, body }, reply) => {
      const catalog = await catalogs.of(caller);
      const agent = findPart(catalog.apps, 'agents', params.id) ?? notFound('agent');
      await answer(
        context,
        { db, caller, catalog, agent, proposals: [] },
        body,
        openEventStream(reply),
      );
      return reply;
    },
  );

  app.post(
    '/agents/:id/actions/:name',
    {
      schema: {
        summary: 'Confirm a proposed action. Safe to send again.',
        params: slugParams.extend({ name: slugSchema }),
        body: z.object({ proposalId: uuidSchema }),
        response: { 200: runSchema },
      },
    },
    async ({ caller, params, body }) => {
      const { apps } = await catalogs.of(caller);
      const action =
        findPart(apps, 'agents', params.id)?.actions.find(({ name }) => name === params.name) ??
        notFound('action');
      const workflow = findPart(apps, 'workflows', action.workflowId) ?? notFound('workflow');
      return confirmProposal(
        db,
        caller,
        { id: body.proposalId, agentId: params.id, actionName: action.name },
        workflow,
      );
    },
  );

  app.delete(
    '/agents/:id/proposals/:proposalId',
    {
      schema: {
        summary: 'Dismiss a proposed action',
        params: slugParams.extend({ proposalId: uuidSchema }),
        response: { 200: chatMessageSchema },
      },
    },
    ({ caller, params }) =>
      dismissProposal(db, caller, { id: params.proposalId, agentId: params.id }),
  );
};
