import type { SqlValue } from '../device/sqlite';

export type MirrorTable =
  | 'orgs'
  | 'users'
  | 'apps'
  | 'forms'
  | 'submissions'
  | 'tasks'
  | 'workflow_runs'
  | 'notices'
  | 'report_runs'
  | 'chat_messages'
  | 'preferences';

/** What a commit can announce: a table that changed, or that something new was `queued`. */
export type Topic = MirrorTable | 'open_questions' | 'photos' | 'outbox' | 'settings' | 'queued';

/** What a repository needs of the connection. */
export interface Sql {
  rows<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]>;
  /** For a statement that selects one JSON column, named `data`. */
  records<Data>(statement: string, ...values: SqlValue[]): Promise<Data[]>;
  change(topics: Topic | Topic[], statement: string, ...values: SqlValue[]): Promise<void>;
}

/** For `column IN ${LIST}` with a JSON array: one value, however long the list. */
export const LIST = '(SELECT value FROM json_each(?))';
