import { z } from 'zod';
import { fieldKeySchema, listOf, slugSchema, titleSchema } from './primitives';

export const widgetSchema = z.strictObject({
  title: titleSchema.optional(),
  type: z.enum(['kpi', 'line', 'bar']),
  formId: slugSchema,
  fieldKey: fieldKeySchema.optional(),
  agg: z.enum(['count', 'sum', 'avg']),
  groupBy: fieldKeySchema.optional(),
});
export type Widget = z.infer<typeof widgetSchema>;

export const dashboardSchema = z.strictObject({
  id: slugSchema,
  title: titleSchema.optional(),
  widgets: listOf(z.array(widgetSchema).min(1).max(50)),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

/**
 * `count` is how many submissions answered the widget's field, or all of them when it names no
 * field. `key` is '' for a KPI, and for submissions that left the `groupBy` field blank.
 */
const groupSchema = z.object({ key: z.string(), count: z.number(), sum: z.number() });
export type Group = z.infer<typeof groupSchema>;

export const dashboardDataSchema = z.object({
  widgets: z.array(z.object({ groups: z.array(groupSchema) })),
  /** The version of the app whose widgets these are. */
  appVersion: z.int(),
  updatedAt: z.string(),
});
export type DashboardData = z.infer<typeof dashboardDataSchema>;

export type Grouping = 'none' | 'day' | { fieldKey: string };

export function groupingOf({ type, groupBy }: Pick<Widget, 'type' | 'groupBy'>): Grouping {
  if (type === 'kpi') return 'none';
  return groupBy ? { fieldKey: groupBy } : 'day';
}

export function mergeGroups(groups: Group[]): Group[] {
  const merged = new Map<string, Group>();
  for (const { key, count, sum } of groups) {
    const known = merged.get(key) ?? { count: 0, sum: 0 };
    merged.set(key, { key, count: known.count + count, sum: known.sum + sum });
  }
  return [...merged.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
}

/** Null for an average of nothing. */
export function figureOf(agg: Widget['agg'], group: Omit<Group, 'key'> | undefined): number | null {
  const { count, sum } = group ?? { count: 0, sum: 0 };
  if (agg === 'avg') return count === 0 ? null : sum / count;
  return agg === 'count' ? count : sum;
}

/** Totals for one distinct answer to the field that a widget groups by. */
export interface AnswerTotal {
  answer: unknown;
  count: number;
  sum: number;
}

/** A submission that picked several options counts once under each. */
export function groupsFrom(totals: AnswerTotal[]): Group[] {
  return mergeGroups(
    totals.flatMap(({ answer, count, sum }) =>
      [answer ?? ''].flat().map((key) => ({ key: String(key), count, sum })),
    ),
  );
}
