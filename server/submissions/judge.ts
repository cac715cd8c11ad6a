import { mediaIdsIn, type Answers } from '@waypost/domain/answers';
import { dayIn, type Day } from '@waypost/domain/days';
import { formVersionId, holdsPictures, type FormDef } from '@waypost/domain/forms';
import { limits } from '@waypost/domain/limits';
import { parseOrRefuse, Refusal, refusalNaming } from '@waypost/domain/refusals';
import { submissionBodySchema, type SubmissionBody } from '@waypost/domain/submissions';
import { checkAnswers } from '@waypost/domain/validation';
import { oldestAcceptedVersion } from '@waypost/domain/versions';
import { configure } from 'safe-stable-stringify';
import type { Catalog } from '../apps/catalog';
import { digest } from '../auth/secrets';
import { describeProblem } from './problems';

// No valid body is this deep, so cutting here only spares the stack.
const stableJson = configure({ maximumDepth: 8 });

/** A body as it was received. Its fingerprint is how a resend is known. */
export interface Arrival extends SubmissionBody {
  fingerprint: string;
  bytes: number;
}

export interface Accepted extends Arrival {
  values: Answers;
  mediaIds: string[];
  day: Day;
}

export function readArrival(input: unknown): Arrival {
  const body = parseOrRefuse(submissionBodySchema, input);
  const json = stableJson(body);
  return Object.assign(body, { fingerprint: digest(json), bytes: Buffer.byteLength(json) });
}

/** Everything that can be judged without the database. Throws the refusal. */
export function judge(arrival: Arrival, catalog: Catalog, timeZone: string): Accepted {
  if (arrival.bytes > limits.submissionBytes) {
    throw new Refusal(
      'too_large',
      `A submission may be ${limits.submissionBytes / 1024} KB at most`,
    );
  }
  const form = formOf(arrival, catalog);
  const { answers, problems } = checkAnswers(form, arrival.values);
  const mistakes = [...problems].map(([key, problem]) => ({
    place: `values.${key}`,
    message: describeProblem(problem),
  }));
  for (const key of Object.keys(arrival.values)) {
    if (!Object.hasOwn(answers, key) && !form.fields.some((field) => field.key === key)) {
      mistakes.push({ place: `values.${key}`, message: 'The form has no such field' });
    }
  }
  if (mistakes.length > 0) throw refusalNaming('invalid_answers', mistakes);
  const mediaIds = form.fields.some(holdsPictures) ? mediaIdsIn(answers) : [];
  return { mediaIds, day: dayIn(timeZone, arrival.submittedAt), ...arrival, values: answers };
}

export function formOf({ appId, formId, formVersion }: Arrival, catalog: Catalog): FormDef {
  const oldest = oldestAcceptedVersion(catalog.currentVersions.get(formId) ?? 0);
  if (formVersion < oldest) {
    throw new Refusal(
      'form_version_too_old',
      `Version ${formVersion} of this form is too old. The oldest accepted is ${oldest}.`,
    );
  }
  const form = catalog.forms.get(formVersionId(formId, formVersion));
  if (!form) {
    throw new Refusal(
      'form_version_unknown',
      `Version ${formVersion} of "${formId}" is not published here`,
    );
  }
  if (form.appId !== appId) {
    throw new Refusal('invalid_request', `appId: This form belongs to "${form.appId}"`);
  }
  return form;
}
