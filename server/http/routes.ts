import { daySchema, slugSchema, uuidSchema } from '@waypost/domain/primitives';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';

/** One feature's routes. */
export type Routes = FastifyPluginAsyncZod<Context>;

export const slugParams = z.object({ id: slugSchema });
export const uuidParams = z.object({ id: uuidSchema });
export const idReply = z.object({ id: z.string() });

export const dayRangeQuery = z
  .object({ from: daySchema.optional(), to: daySchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, 'The range ends before it starts');

/** For a route whose schema is only documentation, because its logic applies that schema itself. */
export function checkedByHandler() {
  return () => true;
}
