import { z } from 'zod';

/**
 * Every refusal the server gives. A final one stops the queued item it names; any other is
 * tried again, so a code is final only when sending the same thing again can never work.
 */
const refusals = {
  unauthorized: { status: 401, final: false },
  session_ended: { status: 401, final: false },
  invalid_grant: { status: 400, final: false },
  malformed_request: { status: 400, final: false },
  no_such_route: { status: 404, final: false },
  unknown_org: { status: 404, final: false },
  form_version_unknown: { status: 409, final: false },
  media_missing: { status: 409, final: false },
  original_missing: { status: 409, final: false },
  not_ready: { status: 409, final: false },
  cursor_expired: { status: 410, final: false },
  too_many_requests: { status: 429, final: false },
  server_error: { status: 500, final: false },
  unavailable: { status: 503, final: false },
  assistant_not_set_up: { status: 503, final: false },
  assistant_failed: { status: 502, final: false },

  forbidden: { status: 403, final: true },
  not_found: { status: 404, final: true },
  id_in_use: { status: 409, final: true },
  form_version_too_old: { status: 409, final: true },
  already_decided: { status: 409, final: true },
  already_replaced: { status: 409, final: true },
  too_large: { status: 413, final: true },
  not_an_image: { status: 415, final: true },
  invalid_request: { status: 422, final: true },
  invalid_answers: { status: 422, final: true },
  invalid_definition: { status: 422, final: true },
} as const;

export type RefusalCode = keyof typeof refusals;

export const refusalSchema = z.object({ code: z.string(), message: z.string() });

export interface Mistake {
  place: string;
  message: string;
}

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(refusals, code);
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly mistakes?: Mistake[];

  constructor(code: RefusalCode, message: string, mistakes?: Mistake[]) {
    super(message);
    this.code = code;
    this.mistakes = mistakes;
  }

  get status(): number {
    return refusals[this.code].status;
  }

  get isFinal(): boolean {
    return refusals[this.code].final;
  }
}

const MOST_MISTAKES_NAMED = 200;

export function refusalNaming(code: RefusalCode, mistakes: Mistake[]): Refusal {
  const named = mistakes.slice(0, MOST_MISTAKES_NAMED);
  const lines = named.map(({ place, message }) => (place ? `${place}: ${message}` : message));
  if (mistakes.length > named.length) lines.push(`and ${mistakes.length - named.length} more`);
  return new Refusal(code, lines.join('\n'), named);
}

export function mistakesIn(error: z.ZodError): Mistake[] {
  return error.issues.map(({ path, message }) => ({ place: z.core.toDotPath(path), message }));
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw refusalNaming('invalid_request', mistakesIn(parsed.error));
  return parsed.data;
}
