import { z } from 'zod';
import type { Answers } from './answers';
import { conditionSchema } from './conditions';
import { limits } from './limits';
import { isPattern } from './patterns';
import { fieldKeySchema, listOf, noteSchema, slugSchema, titleSchema } from './primitives';

const DEFAULT_MAX_PHOTOS = 10;

const fieldSchema = z.strictObject({
  key: fieldKeySchema,
  label: noteSchema.min(1),
  type: z.enum([
    'text',
    'number',
    'date',
    'choice',
    'checkbox',
    'photo',
    'signature',
    'location',
    'qr',
  ]),
  hint: noteSchema.optional(),
  required: z.boolean().default(false),
  min: z.number().optional(),
  max: z.number().optional(),
  regex: z
    .string()
    .max(500)
    .refine(isPattern, 'Not a valid regex (lookarounds and backreferences are not supported)')
    .optional(),
  options: listOf(
    z
      .array(titleSchema)
      .min(1)
      .max(limits.optionsPerField, `A field may have ${limits.optionsPerField} options at most`),
  ).optional(),
  maxPhotos: z.int().min(1).max(50).optional(),
  visibleIf: conditionSchema.optional(),
});
export type FieldDef = z.infer<typeof fieldSchema>;
export type FieldType = FieldDef['type'];

export const formSchema = z.strictObject({
  id: slugSchema,
  title: titleSchema,
  titleField: fieldKeySchema.optional(),
  sharedHistory: z.boolean().default(false),
  fields: listOf(
    z
      .array(fieldSchema)
      .min(1)
      .max(limits.fieldsPerForm, `A form may have ${limits.fieldsPerForm} fields at most`),
  ),
});

/** One published version of a form. It never changes. */
export interface FormDef extends Omit<z.infer<typeof formSchema>, 'sharedHistory'> {
  appId: string;
  version: number;
}

export function formVersionId(formId: string, version: number): string {
  return `${formId}@${version}`;
}

export function photoLimit(field: FieldDef): number {
  return field.maxPhotos ?? DEFAULT_MAX_PHOTOS;
}

export function holdsPictures(field: FieldDef): boolean {
  return field.type === 'photo' || field.type === 'signature';
}

/** The answer that titles a row and names its asset, or '' while there is none. */
export function titleOf(form: Pick<FormDef, 'titleField'>, answers: Answers): string {
  const answer = form.titleField ? answers[form.titleField] : undefined;
  if (typeof answer !== 'string' && typeof answer !== 'number') return '';
  return Array.from(String(answer).trim()).slice(0, limits.titleCharacters).join('');
}

/** What a submission is called in lists, notices and reports. */
export function submissionName(
  form: Pick<FormDef, 'title' | 'titleField'>,
  answers: Answers,
): string {
  return titleOf(form, answers) || form.title;
}
