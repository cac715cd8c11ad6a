import type { TaskFields } from './tasks';

/** What happened. The phone puts it into words, in its user's language. */
export type NoticeEvent =
  | { kind: 'task_assigned' }
  | { kind: 'task_edit_lost'; lost: Partial<TaskFields> }
  | { kind: 'approval_waiting' }
  | { kind: 'approved' | 'rejected'; comment: string }
  | { kind: 'decision_lost' }
  | { kind: 'run_failed' }
  | { kind: 'message'; message: string };

export interface Notice {
  id: string;
  appId: string;
  /** The record that the notice is about, and its name at the time. */
  entity: 'task' | 'workflowRun';
  entityId: string;
  subject: string;
  /** Who caused it, or null when a schedule did. */
  actorId: string | null;
  event: NoticeEvent;
  createdAt: string;
}

/** The event stream says something this often, so that a phone can tell a dead link. */
export const HEARTBEAT_MS = 15_000;
