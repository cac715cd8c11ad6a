import { z } from 'zod';
import { uuidSchema } from './primitives';

export const photoAnswerSchema = z.strictObject({
  id: uuidSchema,
  annotatedId: uuidSchema.optional(),
});
export type PhotoAnswer = z.infer<typeof photoAnswerSchema>;

export const signatureAnswerSchema = z.strictObject({ id: uuidSchema });
export type SignatureAnswer = z.infer<typeof signatureAnswerSchema>;

export const placeSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0),
});
export type Place = z.infer<typeof placeSchema>;

export type Answer = string | number | boolean | string[] | PhotoAnswer[] | SignatureAnswer | Place;

/** An unanswered field has no key. */
export type Answers = Record<string, Answer>;

/** 0 and an unticked box are answers; blank text and an empty list are not. */
export function isAnswered<Value>(value: Value): value is NonNullable<Value> {
  if (typeof value === 'string') return value.trim() !== '';
  if (Array.isArray(value)) return value.length > 0;
  return value !== undefined && value !== null;
}

export function isPlace(answer: Answer | undefined): answer is Place {
  return typeof answer === 'object' && 'lat' in answer;
}

export function optionsIn(answer: Answer | undefined): string[] {
  return [answer].flat().filter((item) => typeof item === 'string');
}

/** The photos of a photo answer, or the one picture of a signature. */
export function picturesIn(answer: Answer | undefined): PhotoAnswer[] {
  if (typeof answer !== 'object') return [];
  return [answer].flat().filter((item) => typeof item === 'object' && 'id' in item);
}

/** People are shown the marked-up copy when there is one. */
export function shownMediaId(picture: PhotoAnswer): string {
  return picture.annotatedId ?? picture.id;
}

export function mediaIdsIn(answers: Answers): string[] {
  return Object.values(answers)
    .filter((answer) => typeof answer === 'object')
    .flatMap(picturesIn)
    .flatMap(({ id, annotatedId }) => (annotatedId ? [id, annotatedId] : [id]));
}
