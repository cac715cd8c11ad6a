import {
  isAnswered,
  photoAnswerSchema,
  placeSchema,
  signatureAnswerSchema,
  type Answers,
} from './answers';
import { photoLimit, type FieldDef, type FormDef } from './forms';
import { limits } from './limits';
import { matchesWhole } from './patterns';
import { isDay } from './primitives';
import { cleanText } from './text';
import { isExact, looksAmbiguous } from './typedNumbers';
import { isVisible } from './visibility';

export interface Problem {
  code:
    | 'required'
    | 'too_long'
    | 'no_match'
    | 'not_a_number'
    | 'ambiguous_number'
    | 'below_min'
    | 'above_max'
    | 'not_a_date'
    | 'not_an_option'
    | 'too_many_photos'
    | 'wrong_type';
  limit?: number;
}

const WRONG_TYPE: Problem = { code: 'wrong_type' };
const photosSchema = photoAnswerSchema.array();

export function problemWith(field: FieldDef, answer: unknown): Problem | undefined {
  // A location never blocks Submit: the phone may have no fix.
  const mustAnswer = field.required && field.type !== 'location';
  if (mustAnswer && (!isAnswered(answer) || answer === false)) return { code: 'required' };
  if (!isAnswered(answer)) return undefined;

  switch (field.type) {
    case 'text':
    case 'qr':
      return problemWithText(field, answer);
    case 'number':
      return problemWithNumber(field, answer);
    case 'date':
      return isDay(answer) ? undefined : { code: 'not_a_date' };
    case 'choice':
      return problemWithOptions(field, [answer]);
    case 'checkbox':
      if (field.options) return problemWithOptions(field, answer);
      return typeof answer === 'boolean' ? undefined : WRONG_TYPE;
    case 'photo':
      return problemWithPhotos(field, answer);
    case 'signature':
      return signatureAnswerSchema.safeParse(answer).success ? undefined : WRONG_TYPE;
    case 'location':
      return placeSchema.safeParse(answer).success ? undefined : WRONG_TYPE;
  }
}

function problemWithText({ regex }: FieldDef, answer: unknown): Problem | undefined {
  if (typeof answer !== 'string') return WRONG_TYPE;
  if (answer.length > limits.textCharacters) {
    return { code: 'too_long', limit: limits.textCharacters };
  }
  if (regex && !matchesWhole(regex, answer)) return { code: 'no_match' };
  return undefined;
}

function problemWithNumber({ min, max }: FieldDef, answer: unknown): Problem | undefined {
  // A draft keeps text that is not a number yet exactly as it was typed.
  if (typeof answer === 'string' && looksAmbiguous(answer)) return { code: 'ambiguous_number' };
  if (typeof answer !== 'number' || !isExact(answer)) return { code: 'not_a_number' };
  if (min !== undefined && answer < min) return { code: 'below_min', limit: min };
  if (max !== undefined && answer > max) return { code: 'above_max', limit: max };
  return undefined;
}

function problemWithOptions({ options = [] }: FieldDef, picked: unknown): Problem | undefined {
  if (!Array.isArray(picked) || new Set(picked).size < picked.length) return WRONG_TYPE;
  return picked.every((option) => options.includes(option)) ? undefined : { code: 'not_an_option' };
}

function problemWithPhotos(field: FieldDef, answer: unknown): Problem | undefined {
  const photos = photosSchema.safeParse(answer).data;
  if (!photos) return WRONG_TYPE;
  const limit = photoLimit(field);
  return photos.length > limit ? { code: 'too_many_photos', limit } : undefined;
}

export interface CheckedAnswers {
  /** What is submitted: cleaned, without blanks and without hidden fields. */
  answers: Answers;
  /** By field key, in the form's order. */
  problems: Map<string, Problem>;
}

export function checkAnswers(
  form: Pick<FormDef, 'fields'>,
  given: Record<string, unknown>,
): CheckedAnswers {
  const answers: Record<string, unknown> = {};
  const problems = new Map<string, Problem>();
  for (const field of form.fields) {
    if (!isVisible(form, field, given)) continue;
    const raw = given[field.key];
    const answer = typeof raw === 'string' ? cleanText(raw) : raw;
    const problem = problemWith(field, answer);
    if (problem) problems.set(field.key, problem);
    else if (isAnswered(answer)) answers[field.key] = answer;
  }
  return { answers: answers as Answers, problems };
}
