import { z } from 'zod';
import { agentSchema, type Agent } from './assistant';
import { dashboardSchema } from './dashboards';
import { formSchema } from './forms';
import { listOf, slugSchema, titleSchema } from './primitives';
import { reportTemplateSchema } from './reports';
import { workflowSchema } from './workflows';

export const tabSchema = z.enum(['forms', 'tasks', 'assistant', 'dashboards', 'reports']);
export type Tab = z.infer<typeof tabSchema>;

export const MANAGER_TABS: readonly Tab[] = ['dashboards', 'reports'];

/** The document that an admin publishes. */
export const appDefinitionSchema = z.strictObject({
  id: slugSchema,
  name: titleSchema,
  icon: slugSchema.default('apps-outline'),
  tabs: listOf(z.array(tabSchema).min(1)).default(['forms']),
  forms: listOf(z.array(formSchema)).default([]),
  workflows: listOf(z.array(workflowSchema)).default([]),
  agents: listOf(z.array(agentSchema)).default([]),
  dashboards: listOf(z.array(dashboardSchema)).default([]),
  reports: listOf(z.array(reportTemplateSchema)).default([]),
});
export type AppDefinition = z.infer<typeof appDefinitionSchema>;

/** A form's current version. Its fields travel apart, as a `FormDef`. */
export interface FormListing {
  id: string;
  title: string;
  version: number;
  sharedHistory: boolean;
}

/** A published app as one user may see it. */
export interface AppDef extends Omit<AppDefinition, 'forms' | 'agents'> {
  orgId: string;
  version: number;
  publishedAt: string;
  forms: FormListing[];
  agents: Agent[];
}
