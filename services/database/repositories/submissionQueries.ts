import {
  groupingOf,
  groupsFrom,
  type AnswerTotal,
  type Group,
  type Widget,
} from '@waypost/domain/dashboards';
import type { DayRange } from '@waypost/domain/days';
import type { SubmissionStatus } from '@waypost/domain/submissions';
import { foldText } from '@waypost/domain/text';
import type { SqlValue } from '../../device/sqlite';
import type { Sql } from '../sql';
import type { LocalSubmission } from './submissions';

export interface SubmissionFilter {
  appId: string;
  formId?: string;
  userId?: string;
  status?: Exclude<SubmissionStatus, 'syncing'>;
  search?: string;
  /** The answer to the form's title field. */
  asset?: string;
  days?: Partial<DayRange>;
  /** Only what figures and reports count: submitted, not rejected, and not since corrected. */
  counted?: boolean;
}

const ORDERS = { newest: 'made_at DESC', oldest: 'made_at', title: 'asset, made_at' };
export type SubmissionOrder = keyof typeof ORDERS;

// SQLite uses the small index of unsynced rows only when a query repeats its condition.
const UNSYNCED = `status <> 'synced'`;
const ON_ITS_WAY = `${UNSYNCED} AND status IN ('queued', 'syncing')`;
const HAS_STATUS = {
  draft: `${UNSYNCED} AND status = 'draft'`,
  queued: ON_ITS_WAY,
  rejected: `${UNSYNCED} AND status = 'rejected'`,
  synced: `status = 'synced'`,
};
const COUNTED = `status IN ('queued', 'syncing', 'synced') AND id NOT IN (
    SELECT replaces_id FROM submissions WHERE replaces_id NOT NULL AND status NOT IN ('draft', 'rejected')
  ) AND data ->> 'replacedById' IS NULL`;

type Clause = [text: string, ...values: SqlValue[]];

function matching({
  appId,
  formId,
  userId,
  status,
  search = '',
  asset,
  days,
  counted,
}: SubmissionFilter): Clause {
  const clauses: Clause[] = [['app_id = ?', appId]];
  if (formId) clauses.push(['form_id = ?', formId]);
  if (userId) clauses.push(['user_id = ?', userId]);
  if (status) clauses.push([HAS_STATUS[status]]);
  if (asset) clauses.push(['asset = ?', foldText(asset)]);
  if (days?.from) clauses.push(['day >= ?', days.from]);
  if (days?.to) clauses.push(['day <= ?', days.to]);
  if (counted) clauses.push([COUNTED]);
  for (const word of foldText(search).match(/\S+/g) ?? []) clauses.push(['instr(search, ?)', word]);
  return [
    `FROM shown_submissions WHERE ${clauses.map(([text]) => text).join(' AND ')}`,
    ...clauses.flatMap(([, ...values]) => values),
  ];
}

function pathTo(fieldKey: string): string {
  return `$.values."${fieldKey}"`;
}

export function submissionQueries(sql: Sql) {
  return {
    list(
      filter: SubmissionFilter,
      order: SubmissionOrder,
      limit: number,
    ): Promise<LocalSubmission[]> {
      const [from, ...values] = matching(filter);
      return sql.records(`SELECT data ${from} ORDER BY ${ORDERS[order]} LIMIT ?`, ...values, limit);
    },

    /** The same sums as the server's dashboards. A test holds the two together. */
    async totals(filter: SubmissionFilter, widget: Widget): Promise<Group[]> {
      const grouping = groupingOf(widget);
      const groupPath =
        typeof grouping === 'object'
          ? pathTo(grouping.fieldKey)
          : { none: null, day: '$.day' }[grouping];
      const fieldPath = widget.fieldKey ? pathTo(widget.fieldKey) : '$.id';
      const isNumber = `type IN ('integer', 'real')`;
      const [from, ...values] = matching({ ...filter, formId: widget.formId, counted: true });
      const rows = await sql.rows<AnswerTotal & { answer: string | null }>(
        `SELECT answer, count(*) AS count, total(iif(${isNumber}, value, 0)) AS sum
         FROM (SELECT data -> ? AS answer, data ->> ? AS value, json_type(data, ?) AS type ${from})
         WHERE ${widget.agg === 'count' ? `type <> 'false'` : isNumber} GROUP BY answer`,
        groupPath,
        fieldPath,
        fieldPath,
        ...values,
      );
      return groupsFrom(rows.map((row) => ({ ...row, answer: JSON.parse(row.answer ?? 'null') })));
    },

    draftCounts: () =>
      sql.rows<{ appId: string; drafts: number }>(
        `SELECT app_id AS appId, count(*) AS drafts FROM submissions WHERE ${HAS_STATUS.draft} GROUP BY app_id`,
      ),

    /** The copy or correction that was made of a submission, if there is one. */
    async successorOf(id: string): Promise<LocalSubmission | undefined> {
      const [copy] = await sql.records<LocalSubmission>(
        `SELECT data FROM submissions WHERE ${UNSYNCED} AND data ->> 'copyOfId' = ?
         UNION ALL SELECT data FROM submissions WHERE replaces_id = ?`,
        id,
        id,
      );
      return copy;
    },
  };
}
