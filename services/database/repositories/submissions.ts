import type { Answers } from '@waypost/domain/answers';
import { formVersionId, titleOf, type FormDef } from '@waypost/domain/forms';
import type { Receipt, Submission, SubmissionStatus } from '@waypost/domain/submissions';
import { foldText } from '@waypost/domain/text';
import type { Reason } from '../../failure';
import { LIST, type Sql } from '../sql';
import { mirrorRepository } from './mirror';
import { submissionQueries } from './submissionQueries';

export interface LocalSubmission extends Submission {
  /** Why it was rejected. */
  error?: Reason;
  /** For a draft, the rejected or sent-back submission that it was copied from. */
  copyOfId?: string;
}

export type FormHeading = Pick<FormDef, 'title' | 'titleField'>;

function searchTextOf(values: Answers): string {
  const words = Object.values(values)
    .flat()
    .filter((answer) => typeof answer === 'string' || typeof answer === 'number');
  return foldText(words.join('\n'));
}

export function submissionRepository(sql: Sql) {
  /** Looks up what titles these submissions, without loading their forms' fields. */
  async function headingsFor(
    submissions: Submission[],
  ): Promise<(submission: Submission) => FormHeading> {
    const idOf = ({ formId, formVersion }: Submission) => formVersionId(formId, formVersion);
    const rows = await sql.rows<FormHeading & { id: string }>(
      `SELECT id, data ->> 'title' AS title, data ->> 'titleField' AS titleField
       FROM forms WHERE id IN ${LIST}`,
      JSON.stringify([...new Set(submissions.map(idOf))]),
    );
    const headings = new Map(rows.map((row) => [row.id, row]));
    return (submission) => headings.get(idOf(submission)) ?? { title: submission.formId };
  }

  return {
    ...mirrorRepository<LocalSubmission>(sql, 'submissions'),
    ...submissionQueries(sql),
    headingsFor,

    async put(submissions: LocalSubmission[]) {
      const headingOf = await headingsFor(submissions);
      const rows = submissions.map((submission) => [
        submission.id,
        foldText(titleOf(headingOf(submission), submission.values)),
        searchTextOf(submission.values),
        submission,
      ]);
      await sql.change(
        'submissions',
        `REPLACE INTO submissions (id, asset, search, data)
         SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
        JSON.stringify(rows),
      );
    },

    doubtAll: () =>
      sql.change([], `UPDATE submissions SET unconfirmed = 1 WHERE status = 'synced'`),

    /** In the order that the server first took them, so that a correction follows its original. */
    unconfirmedOf: (userId: string) =>
      sql.records<LocalSubmission>(
        `SELECT data FROM submissions INDEXED BY submissions_unconfirmed
         WHERE unconfirmed = 1 AND user_id = ? ORDER BY data ->> 'syncedAt'`,
        userId,
      ),

    setStatus: (ids: string[], status: SubmissionStatus, error?: Reason) =>
      sql.change(
        'submissions',
        `UPDATE submissions SET data = json_patch(data, ?) WHERE id IN ${LIST}`,
        JSON.stringify({ status, error }),
        JSON.stringify(ids),
      ),

    /**
     * Stays unconfirmed until a pull brings it back, in case the server is restored before then.
     */
    markSynced: (receipts: Receipt[]) =>
      sql.change(
        'submissions',
        `UPDATE submissions
         SET unconfirmed = 1, data = json_set(data, '$.status', 'synced', '$.syncedAt', value ->> 'syncedAt')
         FROM json_each(?) WHERE submissions.id = value ->> 'id'`,
        JSON.stringify(receipts),
      ),

    /** For a send that failed, or that the app did not live to finish. */
    requeueSyncing: () =>
      sql.change(
        'submissions',
        `UPDATE submissions SET data = json_set(data, '$.status', 'queued')
         WHERE status <> 'synced' AND status = 'syncing'`,
      ),

    /**
     * Drops other people's work from before the history window, unless a task or an approval needs
     * it.
     */
    pruneOthers: (userId: string, syncedBefore: string) =>
      sql.change(
        'submissions',
        `DELETE FROM submissions
         WHERE app_id IN (SELECT id FROM apps) AND made_at < ? AND data ->> 'syncedAt' < ? AND user_id <> ?
           AND id NOT IN (SELECT coalesce(data ->> 'submissionId', '') FROM tasks)
           AND id NOT IN (SELECT coalesce(data ->> 'submissionId', '') FROM workflow_runs
             WHERE data ->> 'status' = 'waiting_approval')`,
        syncedBefore,
        syncedBefore,
        userId,
      ),
  };
}
