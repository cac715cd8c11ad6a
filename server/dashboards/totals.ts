import {
  groupingOf,
  groupsFrom,
  type AnswerTotal,
  type Group,
  type Widget,
} from '@waypost/domain/dashboards';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { notReplaced, type SubmissionQuery } from '../submissions/queries';

const NOTHING: Group = { key: '', count: 0, sum: 0 };

function answerTo(key: string) {
  return sql`answers -> ${key}::text`;
}

/** What one submission gives a widget: the group that it falls in, and the value to count. */
function shareOf(widget: Widget, index: number) {
  const { formId, fieldKey, agg } = widget;
  const grouping = groupingOf(widget);
  const group =
    typeof grouping === 'object'
      ? answerTo(grouping.fieldKey)
      : { none: sql`null::jsonb`, day: sql`to_jsonb(day)` }[grouping];
  const value = fieldKey ? answerTo(fieldKey) : sql`'true'::jsonb`;
  return sql`(${sql.lit(index)}, ${formId}, ${sql.lit(agg === 'count')}, ${group}, ${value})`;
}

/**
 * Each widget's groups, from one pass over the submissions. A blank is not a zero, and an unticked
 * box is not counted.
 */
export async function totalsOf(
  db: Database,
  submissions: SubmissionQuery,
  widgets: Widget[],
): Promise<Group[][]> {
  const counted = notReplaced(submissions)
    .select(['formId', 'day', 'answers'])
    .where('formId', 'in', [...new Set(widgets.map(({ formId }) => formId))]);
  const { rows } = await sql<AnswerTotal & { widget: number }>`
    select widget, answer, count(*),
      coalesce(sum(value::numeric) filter (where jsonb_typeof(value) = 'number'), 0)::float8 as sum
    from ${counted} as counted,
      lateral (values ${sql.join(widgets.map(shareOf))}) as shares (widget, form, only_counts, answer, value)
    where form = form_id and (jsonb_typeof(value) = 'number' or only_counts and value <> 'false')
    group by widget, answer`.execute(db);

  return widgets.map(({ type }, index) => {
    const groups = groupsFrom(rows.filter(({ widget }) => widget === index));
    return type === 'kpi' && groups.length === 0 ? [NOTHING] : groups;
  });
}
