import { chatMessageSchema, type ChatMessage, type Question } from '@waypost/domain/assistant';
import type { Caller } from '../auth/callers';
import type { Database } from '../database/connect';

const HISTORY_MESSAGES = 20;

export interface Proposal {
  name: string;
  note: string;
}

export interface Reply {
  text: string;
  proposals: Proposal[];
}

export function messagesOf(db: Database, userId: string) {
  return db
    .selectFrom('chatMessages')
    .select(chatMessageSchema.keyof().options)
    .where('userId', '=', userId);
}

/** Oldest first. */
export async function recentMessages(
  db: Database,
  userId: string,
  agentId: string,
): Promise<ChatMessage[]> {
  const newest = await messagesOf(db, userId)
    .where('agentId', '=', agentId)
    .orderBy('createdAt', 'desc')
    .limit(HISTORY_MESSAGES)
    .execute();
  return newest.reverse();
}

/** A question with its reply and proposals, or nothing when it has not been answered. */
export function findExchange(
  db: Database,
  userId: string,
  questionId: string,
): Promise<ChatMessage[]> {
  return messagesOf(db, userId).where('questionId', '=', questionId).orderBy('createdAt').execute();
}

/** Stored whole or not at all. Of two tries at one question, the first to finish stands. */
export async function storeExchange(
  db: Database,
  caller: Caller,
  agentId: string,
  question: Question,
  reply: Reply,
): Promise<ChatMessage[]> {
  const common = { orgId: caller.orgId, userId: caller.id, agentId, questionId: question.id };
  await db.transaction().execute(async (tx) => {
    const isFirst = await tx
      .insertInto('chatMessages')
      .values({ ...common, ...question, role: 'user' })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isFirst) return;
    await tx
      .insertInto('chatMessages')
      .values({ ...common, role: 'assistant', text: reply.text })
      .execute();
    for (const { name, note } of reply.proposals) {
      await tx
        .insertInto('chatMessages')
        .values({
          ...common,
          role: 'action',
          text: note,
          actionName: name,
          actionState: 'proposed',
        })
        .execute();
    }
  });
  return findExchange(db, caller.id, question.id);
}
