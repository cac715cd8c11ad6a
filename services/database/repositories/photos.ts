import type { Mark } from '../../business/marks';
import { LIST, type Sql } from '../sql';

/** A picture whose file is on this phone: an original, a marked-up copy or a signature. */
export interface Photo {
  id: string;
  submissionId: string;
  /** What a copy was flattened from, kept so that a draft's marks can be edited again. */
  marks: Mark[];
}

const AS_RECORD = `json_object('id', photos.id, 'submissionId', submission_id, 'marks', json(marks)) AS data`;

export function photoRepository(sql: Sql) {
  return {
    ofSubmission: (id: string) =>
      sql.records<Photo>(`SELECT ${AS_RECORD} FROM photos WHERE submission_id = ?`, id),

    /**
     * Photos of submissions that the server has held since before this time, or that were deleted.
     */
    noLongerNeeded: (syncedBefore: string) =>
      sql.records<Photo>(
        `SELECT ${AS_RECORD} FROM photos LEFT JOIN submissions ON submissions.id = submission_id
         WHERE submissions.id IS NULL
           OR status = 'synced' AND NOT unconfirmed AND submissions.data ->> 'syncedAt' < ?`,
        syncedBefore,
      ),

    add: ({ id, submissionId, marks }: Photo) =>
      sql.change(
        'photos',
        'INSERT INTO photos VALUES (?, ?, ?)',
        id,
        submissionId,
        JSON.stringify(marks),
      ),

    remove: (ids: string[]) =>
      sql.change('photos', `DELETE FROM photos WHERE id IN ${LIST}`, JSON.stringify(ids)),
  };
}
