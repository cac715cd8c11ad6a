import { z } from 'zod';
import { limits } from './limits';
import { listOf, slugSchema, titleSchema, uuidSchema } from './primitives';
import { cleanText } from './text';

export const agentSchema = z.strictObject({
  id: slugSchema,
  name: titleSchema,
  systemPrompt: z.string().overwrite(cleanText).max(limits.textCharacters),
  dataScopes: listOf(
    z.array(z.string().regex(/^(tasks|form:[\w-]+)$/, 'Use "tasks" or "form:<form id>"')),
  ).default([]),
  actions: listOf(z.array(z.strictObject({ name: slugSchema, workflowId: slugSchema }))).default(
    [],
  ),
  suggestions: listOf(z.array(titleSchema).max(6)).optional(),
});
export type AgentDef = z.infer<typeof agentSchema>;

/** An agent as phones see it. */
export type Agent = Omit<AgentDef, 'systemPrompt'>;

export function formIdsInScope(agent: Pick<Agent, 'dataScopes'>): string[] {
  return agent.dataScopes
    .filter((scope) => scope !== 'tasks')
    .map((scope) => scope.slice('form:'.length));
}

export const questionSchema = z.object({
  id: uuidSchema,
  text: z
    .string()
    .overwrite(cleanText)
    .trim()
    .min(1)
    .max(limits.chatCharacters, `A message may have ${limits.chatCharacters} characters at most`),
});
export type Question = z.infer<typeof questionSchema>;

export const chatMessageSchema = z.object({
  /** An action's id is the `proposalId` that confirms it. */
  id: z.string(),
  agentId: z.string(),
  userId: z.string(),
  /** The user's message that this one answers, or its own id. */
  questionId: z.string(),
  role: z.enum(['user', 'assistant', 'action']),
  /** An action's text is its note. */
  text: z.string(),
  actionName: z.string().nullable(),
  actionState: z.enum(['proposed', 'confirmed', 'dismissed']).nullable(),
  runId: z.string().nullable(),
  createdAt: z.string(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const tokenEventSchema = z.object({ text: z.string() });

/** Carries the exchange as stored, so that the phone need not wait for a sync to keep it. */
export const doneEventSchema = z.object({ messages: z.array(chatMessageSchema) });
