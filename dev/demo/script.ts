import { lastDays } from '@waypost/domain/days';
import type { FieldDef } from '@waypost/domain/forms';
import type { ModelCall, Turn } from '../server/scriptedModel';

const DISCLAIMER = '(I am a scripted stand-in, not a real model.)';

/** What the server's system prompt tells any model. */
interface Briefing {
  today: string;
  form: { formId: string; titleField: string; fields: FieldDef[] } | undefined;
  action: string | undefined;
}

interface ToolResult {
  error?: string;
  state?: string;
  covers?: string;
  matching?: number;
  submissions?: { day: string; by: string; answers: Record<string, unknown> }[];
  groups?: { value: number | null; submissions: number }[];
  tasks?: { title: string; assignee: string }[];
}

function readBriefing(prompt: string): Briefing {
  const line = (name: string) => new RegExp(`^${name}: (.*)$`, 'm').exec(prompt)?.[1] ?? '';
  return {
    today: line('Today'),
    form: JSON.parse(line('Forms'))[0],
    action: JSON.parse(line('Actions'))[0]?.name,
  };
}

/** Picks a real tool by the words in the question, then reads its result out. */
export function demoScript({ messages }: ModelCall): Turn {
  const briefing = readBriefing(messages[0]?.content ?? '');
  const { role, content } = messages.at(-1) ?? {};
  if (role === 'tool') {
    return { text: `${readOut(JSON.parse(content ?? ''), briefing)}\n\n${DISCLAIMER}` };
  }
  return { call: chooseTool(content ?? '', briefing) };
}

function chooseTool(question: string, { today, form, action }: Briefing): Turn['call'] {
  const mentions = (word: string) => question.toLowerCase().includes(word.toLowerCase());
  if (action && /call.?out/i.test(question)) {
    return { name: 'propose_action', input: { name: action, note: question.slice(0, 200) } };
  }
  if (!form || /task|tarea|tâche/i.test(question)) return { name: 'list_tasks', input: {} };

  const where = form.fields.flatMap(({ key, options = [] }) =>
    options.filter(mentions).map((value) => ({ key, op: 'eq', value })),
  );
  const selection = {
    formId: form.formId,
    where,
    ...(/week|semana|semaine/i.test(question) && lastDays(7, today)),
  };
  const fieldKey = form.fields.find(({ key, type }) => type === 'number' && mentions(key))?.key;
  if (fieldKey) return { name: 'total_submissions', input: { ...selection, agg: 'avg', fieldKey } };
  if (/how many|cuánt|combien/i.test(question)) {
    return { name: 'total_submissions', input: { ...selection, agg: 'count' } };
  }
  return { name: 'find_submissions', input: { ...selection, limit: 8 } };
}

function readOut(
  { error, state, covers, matching, submissions = [], groups, tasks = [] }: ToolResult,
  { form }: Briefing,
): string {
  if (error) return `I could not look that up. ${error}`;
  if (state) return 'Confirm below, and I will send the request.';
  const [total] = groups ?? [];
  if (total) {
    return `It comes to ${Math.round((total.value ?? 0) * 100) / 100}, from ${total.submissions} submissions.\nThis covers: ${covers}`;
  }
  const lines = [
    ...submissions.map(
      ({ day, by, answers }) => `• ${String(answers[form?.titleField ?? ''])}, on ${day}, by ${by}`,
    ),
    ...tasks.map(({ title, assignee }) => `• ${title} (${assignee})`),
  ];
  return [`I found ${matching}.`, ...lines, `This covers: ${covers}`].join('\n');
}
