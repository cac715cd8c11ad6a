import { byId } from '@waypost/domain/collections';
import { stringify } from 'csv-stringify/sync';
import { Readable } from 'node:stream';
import { listFormVersions } from '../apps/forms';
import type { Context } from '../context';
import { listUsers } from '../people/queries';
import { pagesOf } from '../submissions/pages';
import type { SubmissionQuery } from '../submissions/queries';
import { columnsFor } from './columns';

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that looks like a formula gets an apostrophe. A number such as -0.4 is left alone.
function toLines(rows: unknown[][]): string {
  return stringify(rows, { escape_formulas: true });
}

/** Streams one form's submissions as a CSV that opens properly in Excel. */
export async function exportCsv(
  { db, publicUrl }: Context,
  orgId: string,
  formId: string,
  submissions: SubmissionQuery,
): Promise<Readable> {
  const [versions, people] = await Promise.all([
    listFormVersions(db, orgId, formId),
    listUsers(db, orgId),
  ]);
  const columns = columnsFor({ versions, people: byId(people), publicUrl });

  async function* chunks() {
    yield BYTE_ORDER_MARK + toLines([columns.map(([heading]) => heading)]);
    for await (const page of pagesOf(submissions.where('formId', '=', formId))) {
      yield toLines(page.map((row) => columns.map(([, cellOf]) => cellOf(row))));
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
