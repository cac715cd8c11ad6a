import {
  groupingOf,
  groupsFrom,
  type Group,
  type Grouping,
  type Widget,
} from '@waypost/domain/dashboards';
import { sql, type SqlBool } from 'kysely';
import { notReplaced, type SubmissionQuery } from '../submissions/queries';

function answerTo(key: string) {
  return sql`(answers -> ${key}::text)`;
}

function groupedBy(grouping: Grouping) {
  if (grouping === 'none') return sql`null`;
  return grouping === 'day' ? sql`day` : answerTo(grouping.fieldKey);
}

/** A blank is not a zero, and an unticked box is not counted. */
function isCounted({ fieldKey, agg }: Widget) {
  if (!fieldKey) return sql<SqlBool>`true`;
  if (agg === 'count') return sql<SqlBool>`${answerTo(fieldKey)} <> 'false'`;
  return isNumber(fieldKey);
}

function isNumber(key: string) {
  return sql<SqlBool>`jsonb_typeof(${answerTo(key)}) = 'number'`;
}

export async function totalsOf(submissions: SubmissionQuery, widget: Widget): Promise<Group[]> {
  const { formId, fieldKey } = widget;
  const grouping = groupingOf(widget);
  const sum = fieldKey
    ? sql`sum(${answerTo(fieldKey)}::numeric) filter (where ${isNumber(fieldKey)})`
    : sql`0`;
  const totals = notReplaced(submissions)
    .select([
      groupedBy(grouping).as('answer'),
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(${sum}, 0)::float8`.as('sum'),
    ])
    .where('formId', '=', formId)
    .where(isCounted(widget));
  return groupsFrom(await (grouping === 'none' ? totals : totals.groupBy('answer')).execute());
}
