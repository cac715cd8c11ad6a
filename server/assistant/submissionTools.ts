import { formIdsInScope } from '@waypost/domain/assistant';
import { conditionSchema, type Condition } from '@waypost/domain/conditions';
import { figureOf, widgetSchema } from '@waypost/domain/dashboards';
import { manages } from '@waypost/domain/people';
import { daySchema, slugSchema } from '@waypost/domain/primitives';
import { Refusal } from '@waypost/domain/refusals';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { currentForm } from '../apps/catalog';
import { totalsOf } from '../dashboards/totals';
import {
  notReplaced,
  sharedFormIds,
  submissionsReadableBy,
  withinDays,
} from '../submissions/queries';
import { bounded, defineTool, type Scope } from './tool';

const selectionSchema = z.strictObject({
  formId: slugSchema,
  from: daySchema.optional().describe('The first day of submission to include'),
  to: daySchema.optional().describe('The last day of submission to include'),
  where: z
    .array(conditionSchema)
    .max(5)
    .default([])
    .describe('Conditions on answers. All must hold.'),
});
type Selection = z.infer<typeof selectionSchema>;

const COMPARISONS = { eq: '==', gt: '>', gte: '>=', lt: '<', lte: '<=' };

function matches({ key, op, value }: Condition): RawBuilder<SqlBool> {
  if (op === 'ne') return sql`not ${matches({ key, op: 'eq', value })}`;
  if (op === 'contains') {
    return sql`strpos(lower(answers ->> ${key}::text), lower(${String(value)})) > 0`;
  }
  // A box that nobody touched is unticked.
  const answer = sql`coalesce(answers -> ${key}::text, 'false')`;
  return sql`jsonb_path_exists(${answer}, ${`$ ? (@ ${COMPARISONS[op]} $value)`}, ${JSON.stringify({ value })})`;
}

/** The submissions that both the agent and the user may read, and those limits in words. */
function select(
  { db, caller, catalog, agent }: Scope,
  selection: Selection,
  otherKeys: (string | undefined)[] = [],
) {
  const { formId, where } = selection;
  const form = formIdsInScope(agent).includes(formId) && currentForm(catalog, formId);
  if (!form) {
    throw new Refusal('forbidden', `formId must be one of: ${formIdsInScope(agent).join(', ')}`);
  }
  for (const key of [...where.map((condition) => condition.key), ...otherKeys]) {
    if (key && !form.fields.some((field) => field.key === key)) {
      throw new Refusal('not_found', `The form has no field "${key}"`);
    }
  }

  const readable = submissionsReadableBy(db, caller, catalog).where('formId', '=', formId);
  const submissions = withinDays(readable, selection).where(({ and }) => and(where.map(matches)));
  if (manages(caller)) return { submissions, covers: "The whole organization's submissions" };
  const shared = sharedFormIds(catalog).includes(formId)
    ? `, and the crew's from the last ${caller.historyDays} days`
    : '';
  return {
    submissions,
    covers: `Only this user's own submissions and those linked from their tasks${shared}. Not the whole organization's.`,
  };
}

export const findSubmissions = defineTool(
  'find_submissions',
  "Find a form's submissions, newest first.",
  selectionSchema.extend({ limit: z.int().min(1).max(50).default(20) }),
  async (scope, input) => {
    const { submissions, covers } = select(scope, input);
    const rows = await notReplaced(submissions)
      .select(['day', 'answers', 'additions'])
      .select(sql`(select display_name from users where id = user_id)`.as('by'))
      .select(sql<number>`count(*) over ()`.as('matching'))
      .orderBy('day', 'desc')
      .orderBy('submittedAt', 'desc')
      .limit(input.limit)
      .execute();
    const shown = bounded(rows.map(({ matching: _matching, ...row }) => row));
    return { covers, matching: rows[0]?.matching ?? 0, shown: shown.length, submissions: shown };
  },
);

export const totalSubmissions = defineTool(
  'total_submissions',
  "Count a form's submissions, or sum or average a number field. Can group by a field, or by day.",
  selectionSchema
    .extend({
      ...widgetSchema.pick({ agg: true, fieldKey: true, groupBy: true }).shape,
      byDay: z.boolean().default(false),
    })
    .refine(({ agg, fieldKey }) => agg === 'count' || fieldKey, 'sum and avg need a fieldKey'),
  async (scope, input) => {
    const { submissions, covers } = select(scope, input, [input.fieldKey, input.groupBy]);
    const type = input.groupBy || input.byDay ? 'bar' : 'kpi';
    const [groups = []] = await totalsOf(scope.db, submissions, [{ ...input, type }]);
    const shown = bounded(
      groups.map((group) => ({
        key: group.key,
        value: figureOf(input.agg, group),
        submissions: group.count,
      })),
    );
    return { covers, matching: groups.length, shown: shown.length, groups: shown };
  },
);
