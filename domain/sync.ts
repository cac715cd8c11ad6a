import { z } from 'zod';
import type { AppDef } from './apps';
import type { ChatMessage } from './assistant';
import type { FormDef } from './forms';
import type { Notice } from './notices';
import type { Org, User } from './people';
import type { UserPrefs } from './preferences';
import type { ReportRun } from './reports';
import type { Submission } from './submissions';
import type { Task } from './tasks';
import type { WorkflowRun } from './workflows';

/** Everything that a pull can bring, by the name it has in a change. */
export interface Entities {
  org: Org;
  user: User;
  app: AppDef;
  form: FormDef;
  submission: Submission;
  task: Task;
  workflowRun: WorkflowRun;
  notice: Notice;
  reportRun: ReportRun;
  chatMessage: ChatMessage;
  userPrefs: UserPrefs;
}
export type EntityName = keyof Entities;

const changeSchema = z.object({
  entity: z.string(),
  id: z.string(),
  data: z.unknown().describe('The entity, or null when it was removed'),
});
export type Change = z.infer<typeof changeSchema>;

export const syncPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: z.iso.datetime(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
