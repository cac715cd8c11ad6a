import { z } from 'zod';
import { fieldKeySchema } from './primitives';
import { cleanText, foldText } from './text';

export const scalarSchema = z.union([z.string().overwrite(cleanText), z.number(), z.boolean()]);
export type Scalar = z.infer<typeof scalarSchema>;

export const conditionSchema = z.strictObject({
  key: fieldKeySchema,
  op: z.enum(['eq', 'ne', 'gt', 'gte', 'lt', 'lte', 'contains']),
  value: scalarSchema,
});
export type Condition = z.infer<typeof conditionSchema>;

export function holds({ op, value }: Omit<Condition, 'key'>, answer: unknown): boolean {
  switch (op) {
    case 'eq':
      return equals(answer, value);
    case 'ne':
      return !equals(answer, value);
    case 'gt':
      return isSameKind(answer, value) && answer > value;
    case 'gte':
      return isSameKind(answer, value) && answer >= value;
    case 'lt':
      return isSameKind(answer, value) && answer < value;
    case 'lte':
      return isSameKind(answer, value) && answer <= value;
    case 'contains':
      return contains(answer, value);
  }
}

function equals(answer: unknown, value: Scalar): boolean {
  // A box that nobody touched is unticked.
  if (answer === undefined) return value === false || value === '';
  if (Array.isArray(answer)) return answer.length === 1 && answer[0] === value;
  return answer === value;
}

function isSameKind(answer: unknown, value: Scalar): answer is Scalar {
  return typeof answer === typeof value;
}

function contains(answer: unknown, value: Scalar): boolean {
  if (Array.isArray(answer)) return answer.includes(value);
  return typeof answer === 'string' && foldText(answer).includes(foldText(String(value)));
}
