import type { Role } from '@waypost/domain/people';
import { Refusal } from '@waypost/domain/refusals';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Caller } from '../auth/callers';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The lowest role that may call the route. Without it, any signed-in member may. */
    access?: 'public' | Role;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

const RANK: Record<Role, number> = { worker: 0, manager: 1, admin: 2 };

/** Checks every route's caller before its body is read. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller');
  app.addHook('preParsing', async (request) => {
    const access = request.routeOptions.config.access ?? 'worker';
    if (access === 'public' || request.is404) return;

    request.caller = await identify(context, request);
    if (RANK[request.caller.role] < RANK[access]) {
      throw new Refusal('forbidden', `This needs the ${access} role`);
    }
  });
}

async function identify(context: Context, request: FastifyRequest): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized', 'Send a bearer token');

  // A token that cannot be checked is not a bad one: a 401 here would sign people out.
  const caller = await context.findCaller(token).catch((error: unknown) => {
    request.log.error({ err: error }, 'A token could not be checked');
    throw new Refusal('unavailable', 'The database is not answering');
  });
  if (!caller) throw new Refusal('unauthorized', 'The token is unknown or has expired');
  return caller;
}
