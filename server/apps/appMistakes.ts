import type { AppDefinition } from '@waypost/domain/apps';
import type { AgentDef } from '@waypost/domain/assistant';
import type { Widget } from '@waypost/domain/dashboards';
import { holdsPictures } from '@waypost/domain/forms';
import { limits } from '@waypost/domain/limits';
import type { WorkflowDef } from '@waypost/domain/workflows';
import { isCron } from '../jobs/cron';
import { findPart, PART_KINDS, type PublishedApp } from './catalog';
import {
  conditionMistakes,
  fieldOf,
  formMistakes,
  missingField,
  repeats,
  type Findings,
  type Path,
} from './formMistakes';

/** What a definition is checked against, beyond itself. */
export interface Surroundings {
  otherApps: PublishedApp[];
  managerEmails: string[];
}

/** The mistakes that a schema cannot see: repeated ids and references that lead nowhere. */
export function* appMistakes(
  app: AppDefinition,
  { otherApps, managerEmails }: Surroundings,
): Findings {
  yield* repeats(app.tabs, (index) => ['tabs', index]);
  yield* idMistakes(app, otherApps);
  for (const [index, form] of app.forms.entries()) {
    if (form.fields.length <= limits.fieldsPerForm) yield* formMistakes(form, ['forms', index]);
  }
  for (const [index, workflow] of app.workflows.entries()) {
    yield* triggerMistakes(app, workflow, ['workflows', index]);
    yield* stepMistakes(app, workflow, managerEmails, ['workflows', index, 'steps']);
  }
  for (const [index, agent] of app.agents.entries()) {
    yield* agentMistakes(app, agent, ['agents', index]);
  }
  for (const [index, { widgets }] of app.dashboards.entries()) {
    for (const [place, widget] of widgets.entries()) {
      yield* widgetMistakes(app, widget, ['dashboards', index, 'widgets', place]);
    }
  }
  for (const [index, { formId, schedule, recipients }] of app.reports.entries()) {
    yield* missingForm(app, formId, ['reports', index, 'formId']);
    yield* badSchedule(schedule, ['reports', index, 'schedule']);
    if (schedule && recipients.length === 0) {
      yield {
        path: ['reports', index, 'recipients'],
        message: 'A scheduled report needs recipients',
      };
    }
  }
}

function formOf(app: AppDefinition, formId: string | undefined) {
  return app.forms.find(({ id }) => id === formId);
}

function* missingForm(app: AppDefinition, formId: string | undefined, path: Path): Findings {
  if (formId && !formOf(app, formId)) yield { path, message: `This app has no form "${formId}"` };
}

function* badSchedule(schedule: string | undefined, path: Path): Findings {
  if (schedule && !isCron(schedule)) {
    yield { path, message: 'Use a cron schedule such as "0 7 * * 1"' };
  }
}

function* idMistakes(app: AppDefinition, otherApps: PublishedApp[]): Findings {
  for (const kind of PART_KINDS) {
    const ids = app[kind].map(({ id }) => id);
    yield* repeats(ids, (index) => [kind, index, 'id']);
    for (const [index, id] of ids.entries()) {
      const owner = findPart(otherApps, kind, id)?.appId;
      if (owner) {
        yield { path: [kind, index, 'id'], message: `The app "${owner}" already uses "${id}"` };
      }
    }
  }
}

const NEEDED_BY_TRIGGER: Record<WorkflowDef['trigger'], string[]> = {
  submission_created: ['formId'],
  field_equals: ['formId', 'when'],
  schedule: ['schedule'],
  manual: [],
};

function* triggerMistakes(app: AppDefinition, workflow: WorkflowDef, path: Path): Findings {
  const { trigger, formId, when, schedule } = workflow;
  for (const setting of ['formId', 'when', 'schedule'] as const) {
    const needed = NEEDED_BY_TRIGGER[trigger].includes(setting);
    if (needed !== (workflow[setting] !== undefined)) {
      yield {
        path: [...path, setting],
        message: `The trigger "${trigger}" ${needed ? 'needs' : 'does not use'} this`,
      };
    }
  }
  yield* missingForm(app, formId, [...path, 'formId']);
  yield* badSchedule(schedule, [...path, 'schedule']);
  const form = formOf(app, formId);
  if (form && when) yield* conditionMistakes(form, when, [...path, 'when']);
}

function* stepMistakes(
  app: AppDefinition,
  { steps, formId }: WorkflowDef,
  managerEmails: string[],
  path: Path,
): Findings {
  yield* repeats(
    steps.map(({ id }) => id),
    (index) => [...path, index, 'id'],
  );
  const form = formOf(app, formId);
  const addedKeys = new Set<string>();
  for (const [index, { kind, config }] of steps.entries()) {
    const configPath = [...path, index, 'config'];
    if (kind === 'set_field') addedKeys.add(config.key);
    if (kind === 'condition' && form && !addedKeys.has(config.key)) {
      yield* conditionMistakes(form, config, configPath);
    }
    if (kind !== 'approval') continue;
    for (const [place, email] of config.approvers?.entries() ?? []) {
      if (managerEmails.includes(email)) continue;
      yield {
        path: [...configPath, 'approvers', place],
        message: `${email} is not a manager in this organization`,
      };
    }
  }
}

function* agentMistakes(
  app: AppDefinition,
  { dataScopes, actions }: AgentDef,
  path: Path,
): Findings {
  for (const [index, scope] of dataScopes.entries()) {
    yield* missingForm(app, scope.split(':')[1], [...path, 'dataScopes', index]);
  }
  yield* repeats(
    actions.map(({ name }) => name),
    (index) => [...path, 'actions', index, 'name'],
  );
  for (const [index, { workflowId }] of actions.entries()) {
    if (app.workflows.some(({ id }) => id === workflowId)) continue;
    yield {
      path: [...path, 'actions', index, 'workflowId'],
      message: `This app has no workflow "${workflowId}"`,
    };
  }
}

function* widgetMistakes(
  app: AppDefinition,
  { formId, fieldKey, groupBy, agg }: Widget,
  path: Path,
): Findings {
  yield* missingForm(app, formId, [...path, 'formId']);
  const form = formOf(app, formId);
  if (!form) return;
  yield* missingField(form, groupBy, [...path, 'groupBy']);
  const grouped = fieldOf(form, groupBy);
  if (grouped && (holdsPictures(grouped) || grouped.type === 'location')) {
    yield { path: [...path, 'groupBy'], message: `A ${grouped.type} field cannot be grouped by` };
  }
  if (agg === 'count') yield* missingField(form, fieldKey, [...path, 'fieldKey']);
  else if (fieldOf(form, fieldKey)?.type !== 'number') {
    yield {
      path: [...path, 'fieldKey'],
      message: `"${agg}" needs a number field of the form "${formId}"`,
    };
  }
}
