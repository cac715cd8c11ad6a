import { z } from 'zod';
import { prefillSchema } from './prefill';
import { instantSchema, noteSchema, slugSchema, titleSchema, uuidSchema } from './primitives';

export const taskStatusSchema = z.enum(['open', 'in_progress', 'done', 'cancelled']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

/** What people can edit. Each field wins or loses a conflict on its own. */
const taskFieldsSchema = z.object({
  title: titleSchema,
  notes: noteSchema,
  assigneeId: uuidSchema,
  dueAt: instantSchema.nullable(),
  remindAt: instantSchema.nullable(),
  status: taskStatusSchema,
  submissionId: uuidSchema.nullable(),
  formId: slugSchema.nullable(),
  prefill: prefillSchema,
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type TaskField = keyof TaskFields;

export const TASK_FIELDS = taskFieldsSchema.keyof().options;
export const WORKER_TASK_FIELDS: readonly TaskField[] = ['status', 'remindAt'];

export const TASK_DEFAULTS: Omit<TaskFields, 'title' | 'assigneeId'> = {
  notes: '',
  dueAt: null,
  remindAt: null,
  status: 'open',
  submissionId: null,
  formId: null,
  prefill: {},
};

export const newTaskSchema = taskFieldsSchema
  .partial()
  .required({ title: true, assigneeId: true })
  .extend({ id: uuidSchema, appId: slugSchema, updatedAt: instantSchema.optional() });
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskEditSchema = taskFieldsSchema.partial().extend({
  updatedAt: instantSchema,
  editId: uuidSchema.optional().describe('Makes a resend harmless'),
  seenRevision: z.int32().optional().describe('The revision that the editor was looking at'),
});
export type TaskEdit = z.infer<typeof taskEditSchema>;

export const taskSchema = taskFieldsSchema.extend({
  id: z.string(),
  appId: z.string(),
  creatorId: z.string(),
  revision: z.int(),
  updatedAt: z.string(),
});
export type Task = z.infer<typeof taskSchema>;

export function pickTaskFields(
  source: Partial<TaskFields>,
  fields: readonly TaskField[] = TASK_FIELDS,
): Partial<TaskFields> {
  const given = fields.filter((field) => source[field] !== undefined);
  return Object.fromEntries(given.map((field) => [field, source[field]]));
}

export function isActive(task: Pick<Task, 'status'>): boolean {
  return task.status === 'open' || task.status === 'in_progress';
}

export function isOverdue(task: Task, now: number): boolean {
  return isActive(task) && task.dueAt !== null && Date.parse(task.dueAt) < now;
}
