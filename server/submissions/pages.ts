import type { Submission } from '@waypost/domain/submissions';
import type { WorkflowRun } from '@waypost/domain/workflows';
import { sql, type SqlBool } from 'kysely';
import { SUBMISSION_COLUMNS, type SubmissionQuery } from './queries';

const FIRST_PAGE_ROWS = 50;
const MOST_PAGE_ROWS = 500;
const PAGE_BYTES = 1024 * 1024;

export interface Listed extends Submission {
  bytes: number;
  runs: Pick<WorkflowRun, 'status' | 'history'>[] | null;
}

const runs = sql<Listed['runs']>`(
  select json_agg(json_build_object('status', status, 'history', history)) from workflow_runs
  where org_id = submissions.org_id and submission_id = submissions.id)`;

/**
 * Reads any number of one form's submissions, oldest first, holding no connection between pages.
 */
export async function* pagesOf(query: SubmissionQuery): AsyncGenerator<Listed[]> {
  const inOrder = query
    .select([...SUBMISSION_COLUMNS, 'bytes', runs.as('runs')])
    .orderBy('day')
    .orderBy('submissions.submittedAt')
    .orderBy('id');

  let page = await inOrder.limit(FIRST_PAGE_ROWS).execute();
  for (let last = page.at(-1); last; last = page.at(-1)) {
    const largest = Math.max(...page.map(({ bytes }) => bytes));
    const next = inOrder
      .where(sql<SqlBool>`(day, submitted_at, id) > (${last.day}, ${last.submittedAt}, ${last.id})`)
      .limit(Math.min(MOST_PAGE_ROWS, Math.ceil(PAGE_BYTES / largest)))
      .execute();
    // PostgreSQL reads ahead while this page is used. A reader that stops early never awaits it.
    next.catch(() => {});
    yield page;
    page = await next;
  }
}
