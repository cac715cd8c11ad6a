import { z } from 'zod';
import { placeSchema, type Answers, type Place } from './answers';
import type { Scalar } from './conditions';
import type { Day } from './days';
import { instantSchema, slugSchema, uuidSchema } from './primitives';
import { refusalSchema } from './refusals';

export const submissionBodySchema = z.object({
  id: uuidSchema,
  appId: slugSchema,
  formId: slugSchema,
  formVersion: z.int32().min(1),
  values: z.record(z.string(), z.unknown()),
  location: placeSchema.nullish(),
  taskId: uuidSchema.nullish(),
  replacesId: uuidSchema.nullish(),
  createdAt: instantSchema,
  submittedAt: instantSchema,
});
export type SubmissionBody = z.infer<typeof submissionBodySchema>;

export const receiptSchema = z.object({ id: z.string(), syncedAt: z.string() });
export type Receipt = z.infer<typeof receiptSchema>;

export const uploadedSchema = z.object({ id: z.string(), remoteKey: z.string() });

export const batchReplySchema = z.object({
  results: z.array(z.union([receiptSchema, refusalSchema.extend({ id: z.string().nullable() })])),
});

/** About delivery only. A reviewer's decision belongs to the workflow run. */
export type SubmissionStatus = 'draft' | 'queued' | 'syncing' | 'synced' | 'rejected';

/** What a workflow's `set_field` wrote beside the answers, by key. */
export type Additions = Record<string, { label: string; value: Scalar }>;

export interface Submission {
  id: string;
  appId: string;
  formId: string;
  formVersion: number;
  userId: string;
  values: Answers;
  additions: Additions;
  location: Place | null;
  taskId: string | null;
  replacesId: string | null;
  replacedById: string | null;
  status: SubmissionStatus;
  createdAt: string;
  updatedAt: string;
  submittedAt: string | null;
  /** The day of `submittedAt` in the org's time zone. */
  day: Day | null;
  syncedAt: string | null;
}

/** A resend must give the same body, even from a copy that came back from the server. */
export function bodyOf(submission: Submission): SubmissionBody {
  return {
    id: submission.id,
    appId: submission.appId,
    formId: submission.formId,
    formVersion: submission.formVersion,
    values: submission.values,
    location: submission.location ?? undefined,
    taskId: submission.taskId ?? undefined,
    replacesId: submission.replacesId ?? undefined,
    createdAt: submission.createdAt,
    submittedAt: submission.submittedAt ?? submission.createdAt,
  };
}
