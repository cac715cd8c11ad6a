import { z } from 'zod';
import { limits } from './limits';
import { cleanText } from './text';

/** An id that an admin chose, such as `pump-inspection`. */
export const slugSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}$/, 'Use up to 64 letters, digits, "-" or "_"');

// Answers live in plain objects, where a key such as "constructor" already has a value.
export const fieldKeySchema = slugSchema.refine(
  (key) => !(key in Object.prototype),
  'This key is reserved; choose another',
);

export const uuidSchema = z.guid().toLowerCase();

// ISO 8601 has a year 0000, and PostgreSQL does not.
const PLAUSIBLE_YEAR = /^[12]/;
export const daySchema = z.iso.date().regex(PLAUSIBLE_YEAR, 'The year is out of range');
export const instantSchema = z.iso
  .datetime({ offset: true })
  .regex(PLAUSIBLE_YEAR, 'The year is out of range');

const MOST_BAD_ITEMS = 20;

/**
 * A list that is read only as far as its twentieth bad item, so that a file of junk cannot fill
 * memory with errors.
 */
export function listOf<List extends z.ZodArray>(list: List) {
  return z.preprocess((items) => {
    if (!Array.isArray(items)) return items;
    let bad = 0;
    return items.filter((item) => {
      if (bad === MOST_BAD_ITEMS) return false;
      if (!z.validate(list.element, item)) bad += 1;
      return true;
    });
  }, list);
}

export function isDay(value: unknown): value is string {
  return daySchema.safeParse(value).success;
}

export const titleSchema = z
  .string()
  .overwrite(cleanText)
  .trim()
  .min(1)
  .max(limits.titleCharacters);
export const noteSchema = z.string().overwrite(cleanText).trim().max(limits.noteCharacters);
export const emailSchema = z.string().trim().toLowerCase().check(z.email()).max(254);
