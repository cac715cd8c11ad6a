import { Refusal, refusalNaming } from '@waypost/domain/refusals';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';

export function notFound(what: string): never {
  throw new Refusal('not_found', `There is no such ${what}`);
}

export function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const mistakes = error.validation.map(({ instancePath, message }) => ({
      place: instancePath.slice(1).replaceAll('/', '.'),
      message: message ?? 'Invalid',
    }));
    return refusalNaming('invalid_request', mistakes);
  }
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
    return new Refusal('too_large', `The body may be ${limit} at most`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('malformed_request', error.message);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  return new Refusal('server_error', 'Something went wrong on the server. Try again.');
}

/**
 * Every failure leaves as `{code, message}`, which is how a phone tells our answer from a proxy's.
 */
export function answerErrors(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw new Refusal('no_such_route', 'There is no such route');
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { status, code, message, mistakes } = refusalFor(error, request);
    request.log.info({ method: request.method, route: request.routeOptions.url, code }, 'Refused');
    return reply.status(status).type('application/json').send({ code, message, mistakes });
  });
}
