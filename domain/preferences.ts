import { z } from 'zod';
import { tabSchema } from './apps';
import { limits } from './limits';
import { fieldKeySchema, slugSchema } from './primitives';

export const languageSchema = z.enum(['en', 'es', 'fr']);
export type Language = z.infer<typeof languageSchema>;

/** Takes the place of an app's id for choices that hold in every app. No app can have this id. */
export const ALL_APPS = '_all';

const choicesSchema = z.object({
  layout: z.enum(['list', 'grid']),
  tabOrder: z.array(tabSchema).max(tabSchema.options.length),
  hiddenFields: z.record(slugSchema, z.array(fieldKeySchema).max(limits.fieldsPerForm)),
  /** Null follows the phone. */
  language: languageSchema.nullable(),
});
export type Choices = z.infer<typeof choicesSchema>;

export const choiceChangesSchema = choicesSchema.partial();

export const DEFAULT_CHOICES: Choices = {
  layout: 'list',
  tabOrder: [],
  hiddenFields: {},
  language: null,
};

export const preferencesSchema = choiceChangesSchema.extend({
  id: z.string(),
  userId: z.string(),
  appId: z.string(),
});
export type UserPrefs = z.infer<typeof preferencesSchema>;

/** Hidden fields merge form by form, so that two phones can each change their own form's view. */
export function mergeChoices(known: Partial<Choices>, changes: Partial<Choices>): Partial<Choices> {
  return { ...known, ...changes, hiddenFields: { ...known.hiddenFields, ...changes.hiddenFields } };
}
