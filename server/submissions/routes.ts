import { limits } from '@waypost/domain/limits';
import { Refusal } from '@waypost/domain/refusals';
import { batchReplySchema, receiptSchema, submissionBodySchema } from '@waypost/domain/submissions';
import { sql } from 'kysely';
import { z } from 'zod';
import { notFound } from '../http/errors';
import { checkedByHandler, idReply, uuidParams, type Routes } from '../http/routes';
import { receiveSubmissions } from './receive';

export const submissionRoutes: Routes = async (app, context) => {
  app.post(
    '/submissions',
    {
      validatorCompiler: checkedByHandler,
      schema: {
        summary: 'Send one submission. Safe to send again.',
        body: submissionBodySchema,
        response: { 200: receiptSchema },
      },
    },
    async ({ caller, body }) => {
      const [result] = await receiveSubmissions(context, caller, [body]);
      if (result instanceof Refusal) throw result;
      return result;
    },
  );

  app.post(
    '/submissions/batch',
    {
      bodyLimit: limits.batchBytes,
      schema: {
        summary: 'Send several submissions, each judged alone',
        body: z.object({ submissions: z.array(z.unknown().describe('As for POST /submissions')) }),
        response: { 200: batchReplySchema },
      },
    },
    async ({ caller, body: { submissions } }) => {
      if (submissions.length > limits.batchItems) {
        throw new Refusal('too_large', `A batch may have ${limits.batchItems} items at most`);
      }
      const results = await receiveSubmissions(context, caller, submissions);
      return {
        results: results.map((result, index) => {
          if (!(result instanceof Refusal)) return result;
          const id = idReply.safeParse(submissions[index]).data?.id ?? null;
          return { id, code: result.code, message: result.message };
        }),
      };
    },
  );

  app.delete(
    '/submissions/:id',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Soft-delete a submission',
        params: uuidParams,
        response: { 200: idReply },
      },
    },
    async ({ caller, params }) => {
      const deleted = await context.db
        .updateTable('submissions')
        .set({ deletedAt: sql`coalesce(deleted_at, now())` })
        .where((match) => match.and({ orgId: caller.orgId, id: params.id }))
        .returning('id')
        .executeTakeFirst();
      return deleted ?? notFound('submission');
    },
  );
};
