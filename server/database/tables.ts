import type { Answers, Place } from '@waypost/domain/answers';
import type { AppDefinition, FormListing } from '@waypost/domain/apps';
import type { ChatMessage } from '@waypost/domain/assistant';
import type { FormDef } from '@waypost/domain/forms';
import type { Notice, NoticeEvent } from '@waypost/domain/notices';
import type { Org, User } from '@waypost/domain/people';
import type { Choices } from '@waypost/domain/preferences';
import type { Prefill } from '@waypost/domain/prefill';
import type { ReportRun } from '@waypost/domain/reports';
import type { Additions } from '@waypost/domain/submissions';
import type { Task, TaskField } from '@waypost/domain/tasks';
import type { HistoryEntry, Step, WorkflowRun } from '@waypost/domain/workflows';
import type { ColumnType, Generated } from 'kysely';

// Written as JSON text, because pg would turn a JavaScript array into a PostgreSQL one.
type Json<Value> = ColumnType<Value, string, string>;
type JsonWithDefault<Value> = ColumnType<Value, string | undefined, string>;

/** The table of an entity: its fields, with the columns that differ or are extra. */
type Stored<Entity, Columns> = Omit<Entity, keyof Columns> & Columns;

interface Secret {
  hash: string;
  userId: string;
  expiresAt: string;
}

export interface StoredApp extends Omit<AppDefinition, 'forms'> {
  forms: FormListing[];
}

export interface Stamp {
  at: string;
  by: string;
  revision: number;
}

export interface Tables {
  orgs: Stored<Org, { historyDays: Generated<number>; catalogTag: Generated<string> }>;
  users: Stored<
    User,
    {
      id: Generated<string>;
      disabled: Generated<boolean>;
      passwordHash: string | null;
      pushToken: string | null;
    }
  >;
  sessions: { id: Generated<string>; userId: string; refreshHash: string; expiresAt: string };
  tokens: Stored<Secret, { sessionId: string | null; expiresAt: string | null }>;
  signInCodes: Secret & { challenge: string; redirectUri: string };
  passwordLinks: Secret;
  tries: { key: string; count: number; expiresAt: string };
  contacts: { userId: string; at: string; appVersion: string | null; unsentCount: number | null };
  apps: {
    orgId: string;
    id: string;
    version: number;
    definition: Json<StoredApp>;
    publishedAt: string;
    withdrawn: boolean;
  };
  forms: {
    orgId: string;
    id: string;
    version: number;
    definition: Json<FormDef>;
    publishedAt: Generated<string>;
  };
  submissions: {
    orgId: string;
    id: string;
    appId: string;
    formId: string;
    formVersion: number;
    userId: string;
    answers: Json<Answers>;
    additions: JsonWithDefault<Additions>;
    location: JsonWithDefault<Place | null>;
    taskId: string | null;
    replacesId: string | null;
    replacedById: string | null;
    fingerprint: string;
    bytes: number;
    day: string;
    createdAt: string;
    submittedAt: string;
    syncedAt: Generated<string>;
    deletedAt: string | null;
  };
  media: {
    orgId: string;
    id: string;
    userId: string;
    key: string;
    contentType: string;
    bytes: number;
    sha256: string;
    createdAt: Generated<string>;
  };
  submissionMedia: { orgId: string; mediaId: string; submissionId: string };
  tasks: Stored<
    Task,
    {
      orgId: string;
      prefill: Json<Prefill>;
      stamps: Json<Record<TaskField, Stamp>>;
      revision: Generated<number>;
    }
  >;
  taskEdits: { userId: string; id: string };
  workflowRuns: Stored<
    WorkflowRun,
    {
      orgId: string;
      id: Generated<string>;
      cause: string;
      steps: Json<Step[]>;
      status: Generated<WorkflowRun['status']>;
      history: JsonWithDefault<HistoryEntry[]>;
      createdAt: Generated<string>;
    }
  >;
  notices: Stored<
    Notice,
    {
      orgId: string;
      id: Generated<string>;
      userId: string;
      event: Json<NoticeEvent>;
      createdAt: Generated<string>;
    }
  >;
  reportRuns: Stored<
    ReportRun,
    {
      orgId: string;
      id: Generated<string>;
      formId: string;
      recipients: string[];
      dueAt: string | null;
      lateSince: string | null;
      cutOff: string | null;
      isPartial: Generated<boolean>;
      status: Generated<ReportRun['status']>;
      createdAt: Generated<string>;
    }
  >;
  chatMessages: Stored<
    ChatMessage,
    { orgId: string; id: Generated<string>; createdAt: Generated<string> }
  >;
  preferences: { orgId: string; userId: string; appId: string; choices: Json<Partial<Choices>> };
  changes: {
    seq: number;
    tag: number;
    orgId: string;
    entity: string;
    entityId: string;
    userId: string | null;
    audience: string | null;
    bytes: number;
    loggedAt: string;
  };
}
