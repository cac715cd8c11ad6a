import { z } from 'zod';
import { daySchema, emailSchema, listOf, slugSchema, titleSchema, uuidSchema } from './primitives';

export const reportTemplateSchema = z.strictObject({
  id: slugSchema,
  title: titleSchema,
  formId: slugSchema,
  recipients: listOf(z.array(emailSchema).max(100)).default([]),
  schedule: titleSchema.optional(),
});
export type ReportTemplate = z.infer<typeof reportTemplateSchema>;

/** `file` only builds the PDF, `mail` also sends it, and `schedule` is a mail nobody asked for. */
const deliverySchema = z.enum(['file', 'mail', 'schedule']);

export const reportRequestSchema = z
  .object({
    id: uuidSchema,
    templateId: slugSchema,
    rangeFrom: daySchema,
    rangeTo: daySchema,
    delivery: deliverySchema.exclude(['schedule']),
  })
  .refine(({ rangeFrom, rangeTo }) => rangeFrom <= rangeTo, 'The range ends before it starts');
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportRunSchema = z.object({
  id: z.string(),
  appId: z.string(),
  templateId: z.string(),
  title: z.string(),
  rangeFrom: z.string(),
  rangeTo: z.string(),
  delivery: deliverySchema,
  status: z.enum(['queued', 'ready', 'sent', 'failed']),
  failure: z.enum(['build_failed', 'mail_not_set_up', 'mail_failed', 'mail_refused']).nullable(),
  fileKey: z.string().nullable(),
  sentAt: z.string().nullable(),
  createdAt: z.string(),
});
export type ReportRun = z.infer<typeof reportRunSchema>;
