import { z } from 'zod';
import { conditionSchema, holds, scalarSchema } from './conditions';
import type { User } from './people';
import {
  emailSchema,
  fieldKeySchema,
  listOf,
  noteSchema,
  slugSchema,
  titleSchema,
  uuidSchema,
} from './primitives';
import type { Submission } from './submissions';

function stepOfKind<Kind extends string, Config extends z.ZodType>(kind: Kind, config: Config) {
  return z.strictObject({ id: slugSchema, kind: z.literal(kind), config });
}

const approvalSchema = z.strictObject({
  title: titleSchema.optional(),
  approvers: listOf(z.array(emailSchema).min(1)).optional(),
});
const notifySchema = z.strictObject({
  to: z.enum(['starter', 'managers', 'everyone']),
  message: noteSchema.min(1),
});
const setFieldSchema = z.strictObject({
  key: fieldKeySchema,
  label: titleSchema.optional(),
  value: scalarSchema,
});

const stepSchema = z.discriminatedUnion('kind', [
  stepOfKind('approval', approvalSchema.default({})),
  stepOfKind('notify', notifySchema),
  stepOfKind('condition', conditionSchema),
  stepOfKind('set_field', setFieldSchema),
]);
export type Step = z.infer<typeof stepSchema>;
export type ApprovalStep = Extract<Step, { kind: 'approval' }>;

export const workflowSchema = z.strictObject({
  id: slugSchema,
  name: titleSchema.optional(),
  trigger: z.enum(['submission_created', 'field_equals', 'schedule', 'manual']),
  formId: slugSchema.optional(),
  when: conditionSchema.omit({ op: true }).optional(),
  schedule: titleSchema.optional(),
  steps: listOf(z.array(stepSchema).min(1).max(100)),
});
export type WorkflowDef = z.infer<typeof workflowSchema>;

const historyEntrySchema = z.object({
  stepId: z.string(),
  /** Null when the step ran by itself. */
  by: z.string().nullable(),
  at: z.string(),
  comment: z.string(),
  outcome: z.enum(['approved', 'rejected', 'done', 'not_met', 'failed']),
  decisionId: z.string().optional(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const runSchema = z.object({
  id: z.string(),
  appId: z.string(),
  workflowId: z.string(),
  name: z.string(),
  /** The steps as they were defined when the run started. */
  steps: z.array(stepSchema),
  submissionId: z.string().nullable(),
  starterId: z.string().nullable(),
  /** What the run is about: its submission's title, or the note on an assistant's action. */
  note: z.string(),
  currentStepId: z.string().nullable(),
  status: z.enum(['running', 'waiting_approval', 'approved', 'rejected', 'done', 'failed']),
  failure: z.enum(['no_submission', 'no_starter', 'no_approver', 'step_error']).nullable(),
  history: z.array(historyEntrySchema),
  createdAt: z.string(),
});
export type WorkflowRun = z.infer<typeof runSchema>;
export type RunStatus = WorkflowRun['status'];
export type RunFailure = NonNullable<WorkflowRun['failure']>;

export const decisionSchema = z
  .object({
    id: uuidSchema,
    stepId: slugSchema,
    decision: z.enum(['approve', 'reject']),
    comment: noteSchema.default(''),
  })
  .refine(({ decision, comment }) => decision === 'approve' || comment !== '', {
    path: ['comment'],
    message: 'Rejecting needs a comment',
  });
export type Decision = z.infer<typeof decisionSchema>;

export function isStartedBy(
  workflow: WorkflowDef,
  submission: Pick<Submission, 'formId' | 'values'>,
): boolean {
  const { trigger, formId, when } = workflow;
  if (formId !== submission.formId) return false;
  if (trigger === 'field_equals' && when) {
    return holds({ op: 'eq', value: when.value }, submission.values[when.key]);
  }
  return trigger === 'submission_created';
}

export function waitingStep(run: WorkflowRun): ApprovalStep | undefined {
  const step = run.steps.find(({ id }) => id === run.currentStepId);
  return run.status === 'waiting_approval' && step?.kind === 'approval' ? step : undefined;
}

export function mayDecide(user: Pick<User, 'role' | 'email'>, step: ApprovalStep): boolean {
  if (user.role !== 'manager') return user.role === 'admin';
  return step.config.approvers?.includes(user.email) ?? true;
}

export type Review = 'waiting' | 'approved' | 'rejected';

/** Where reviewers stand on a submission, over all the runs it started. */
export function reviewOf(runs: Pick<WorkflowRun, 'status' | 'history'>[]): Review | null {
  if (runs.some(({ status }) => status === 'rejected')) return 'rejected';
  if (runs.some(({ status }) => status === 'waiting_approval')) return 'waiting';
  const outcomes = runs.flatMap(({ history }) => history.map(({ outcome }) => outcome));
  return outcomes.includes('approved') ? 'approved' : null;
}
