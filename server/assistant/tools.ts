import { formIdsInScope, type Agent } from '@waypost/domain/assistant';
import { manages } from '@waypost/domain/people';
import { slugSchema, titleSchema } from '@waypost/domain/primitives';
import { Refusal } from '@waypost/domain/refusals';
import { taskStatusSchema } from '@waypost/domain/tasks';
import { sql } from 'kysely';
import { z } from 'zod';
import { tasksSeenBy } from '../tasks/queries';
import { findSubmissions, totalSubmissions } from './submissionTools';
import { bounded, defineTool, type Tool } from './tool';

const MOST_TASKS = 50;
const MOST_PROPOSALS = 3;

const listTasks = defineTool(
  'list_tasks',
  "List this app's tasks, soonest due first.",
  z.strictObject({ statuses: z.array(taskStatusSchema).min(1).default(['open', 'in_progress']) }),
  async ({ db, caller, agent }, { statuses }) => {
    const rows = await tasksSeenBy(db, caller)
      .select(sql`(select display_name from users where id = assignee_id)`.as('assignee'))
      .select(sql<number>`count(*) over ()`.as('matching'))
      .where('appId', '=', agent.appId)
      .where('status', 'in', statuses)
      .orderBy('dueAt')
      .limit(MOST_TASKS)
      .execute();
    const tasks = bounded(
      rows.map(({ title, notes, status, dueAt, assignee }) => ({
        title,
        notes,
        status,
        dueAt,
        assignee,
      })),
    );
    const covers = manages(caller)
      ? "Everyone's tasks in this app"
      : "Only this user's own tasks. Not the whole organization's.";
    return { covers, matching: rows[0]?.matching ?? 0, shown: tasks.length, tasks };
  },
);

const proposeAction = defineTool(
  'propose_action',
  'Show the user a card asking them to confirm an action. Nothing runs until they do.',
  z.strictObject({
    name: slugSchema,
    note: titleSchema.describe('What it concerns and why, in one short sentence'),
  }),
  async ({ agent, proposals }, proposal) => {
    const names = agent.actions.map(({ name }) => name);
    if (!names.includes(proposal.name)) {
      throw new Refusal('not_found', `name must be one of: ${names.join(', ')}`);
    }
    if (proposals.length === MOST_PROPOSALS) {
      throw new Refusal('too_large', `One reply may propose ${MOST_PROPOSALS} actions at most`);
    }
    if (!proposals.some(({ name, note }) => name === proposal.name && note === proposal.note)) {
      proposals.push(proposal);
    }
    return { state: 'Proposed, and not run. The user will see a card to confirm or dismiss.' };
  },
);

export function toolsOf(agent: Agent): Tool[] {
  return [
    ...(formIdsInScope(agent).length > 0 ? [findSubmissions, totalSubmissions] : []),
    ...(agent.dataScopes.includes('tasks') ? [listTasks] : []),
    ...(agent.actions.length > 0 ? [proposeAction] : []),
  ];
}
