import type { ChatMessage, Question } from '@waypost/domain/assistant';
import type { Reason } from '../../failure';
import type { Sql } from '../sql';
import { mirrorRepository } from './mirror';

export function chatRepository(sql: Sql) {
  return {
    ...mirrorRepository<ChatMessage>(sql, 'chat_messages'),

    // An exchange can be stored within one millisecond. By name, its roles sort last to first.
    newest: (agentId: string, limit: number) =>
      sql.records<ChatMessage>(
        `SELECT data FROM chat_messages WHERE data ->> 'agentId' = ?
         ORDER BY data ->> 'createdAt' DESC, data ->> 'role' LIMIT ?`,
        agentId,
        limit,
      ),
  };
}

/** A question without a whole reply yet. Only this phone knows of it. */
export interface OpenQuestion extends Question {
  agentId: string;
  createdAt: string;
  partialReply: string;
  reason: Reason | null;
}

export function openQuestionRepository(sql: Sql) {
  return {
    of: (agentId: string) =>
      sql.records<OpenQuestion>(
        `SELECT data FROM open_questions
         WHERE data ->> 'agentId' = ? AND id NOT IN (SELECT id FROM chat_messages)`,
        agentId,
      ),
    put: (question: OpenQuestion) =>
      sql.change(
        'open_questions',
        'REPLACE INTO open_questions VALUES (?, ?)',
        question.id,
        JSON.stringify(question),
      ),
    remove: (id: string) =>
      sql.change('open_questions', 'DELETE FROM open_questions WHERE id = ?', id),
  };
}
