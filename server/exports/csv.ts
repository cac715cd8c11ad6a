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
const STARTS_A_FORMULA = /^[=+\-@\t\r＝＋－＠]/;

// Only text is guarded, so -0.4 stays a number.
function asText<Cell>(cell: Cell): Cell | string {
  return typeof cell === 'string' && STARTS_A_FORMULA.test(cell) ? `'${cell}` : cell;
}

function toLines(rows: unknown[][]): string {
  return stringify(rows, { record_delimiter: 'windows', quoted_match: /[\r\n]/ });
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
    yield BYTE_ORDER_MARK + toLines([columns.map(([heading]) => asText(heading))]);
    for await (const page of pagesOf(submissions.where('formId', '=', formId))) {
      yield toLines(page.map((row) => columns.map(([, cellOf]) => asText(cellOf(row)))));
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
