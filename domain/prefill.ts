import { z } from 'zod';
import { isAnswered, type Answer, type Answers } from './answers';
import { scalarSchema } from './conditions';
import { holdsPictures, type FieldDef, type FormDef } from './forms';
import { fieldKeySchema } from './primitives';
import { cleanText, foldText } from './text';
import { parseTypedDay } from './typedDays';
import { parseTypedNumber } from './typedNumbers';

/** Answers given ahead by a label or a task. */
export const prefillSchema = z.record(
  fieldKeySchema,
  z.union([scalarSchema, z.array(z.string().overwrite(cleanText))]),
);
export type Prefill = z.infer<typeof prefillSchema>;

export function canBePrefilled(field: FieldDef): boolean {
  return !holdsPictures(field) && field.type !== 'location';
}

const TICKED = ['true', 'yes', 'y', 'x', '1'];
const UNTICKED = ['false', 'no', 'n', '0'];

/**
 * Turns prefilled values into the answers a person would have typed. A value that does not fit
 * stays as text, so that validation names it.
 */
export function answersFromPrefill(
  form: Pick<FormDef, 'fields'>,
  prefill: Record<string, unknown>,
): Answers {
  const answers: Answers = {};
  for (const field of form.fields) {
    const answer = answerFrom(field, prefill[field.key]);
    if (isAnswered(answer)) answers[field.key] = answer;
  }
  return answers;
}

function answerFrom(field: FieldDef, value: unknown): Answer | undefined {
  if (field.type === 'checkbox' && field.options) return optionsFrom(field, value);
  const text = textOf(value);
  switch (field.type) {
    case 'text':
    case 'qr':
      return text;
    case 'number':
      return typeof value === 'number' ? value : (parseTypedNumber(text, '.') ?? text);
    case 'date':
      return parseTypedDay(text) ?? text;
    case 'choice':
      return optionNamed(field, text) ?? text;
    case 'checkbox':
      if (TICKED.includes(foldText(text))) return true;
      return UNTICKED.includes(foldText(text)) ? false : text;
    default:
      return undefined;
  }
}

function textOf(value: unknown): string {
  return String(scalarSchema.safeParse(value).data ?? '').trim();
}

function optionNamed({ options = [] }: FieldDef, name: string): string | undefined {
  if (options.includes(name)) return name;
  return options.find((option) => foldText(option) === foldText(name));
}

function optionsFrom(field: FieldDef, value: unknown): string[] {
  const names = [value]
    .flat()
    .map(textOf)
    .flatMap((text) => (optionNamed(field, text) ? [text] : text.split(/\s*[;,]\s*/)))
    .filter(isAnswered);
  return [...new Set(names.map((name) => optionNamed(field, name) ?? name))];
}
