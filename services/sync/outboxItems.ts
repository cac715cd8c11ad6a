import type { Choices } from '@waypost/domain/preferences';
import type { ReportRequest } from '@waypost/domain/reports';
import type { SubmissionBody } from '@waypost/domain/submissions';
import type { Task, TaskEdit } from '@waypost/domain/tasks';
import type { Decision } from '@waypost/domain/workflows';
import type { Reason } from '../failure';

/** What each kind of item carries. It is frozen when queued, so that a resend is the same. */
interface Payloads {
  submission: SubmissionBody;
  photo: { submissionId: string };
  deletion: null;
  newTask: Task;
  taskEdit: TaskEdit;
  decision: Decision;
  report: ReportRequest;
  preferences: Partial<Choices>;
  dismissal: { agentId: string };
}
export type Kind = keyof Payloads;

interface Subject {
  entityId: string;
  appId: string;
  /** What the queue's details call it. */
  label: string;
}

export interface QueueEntry extends Subject {
  seq: number;
  kind: Kind;
  attempts: number;
  /** By the phone's own clock. */
  nextTryAt: number;
  /** Refused for good. It stays, with its reason, until the user deals with it. */
  stopped: boolean;
  reason: Reason | null;
}

type Content<Of extends Kind> = { [Name in Of]: { kind: Name; payload: Payloads[Name] } }[Of];

export type OutboxItem<Of extends Kind = Kind> = QueueEntry & Content<Of>;

export type NewItem = Subject &
  Content<Kind> & {
    /** Ids of entities whose earlier items must be delivered first. */
    waitsFor?: string[];
  };
