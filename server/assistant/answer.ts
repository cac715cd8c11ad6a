import type { ChatMessage, Question } from '@waypost/domain/assistant';
import { Refusal } from '@waypost/domain/refusals';
import { spendTry } from '../auth/allowances';
import type { Context } from '../context';
import type { EventStream } from '../http/eventStream';
import { converse } from './converse';
import { findExchange, recentMessages, storeExchange } from './messages';
import { openingMessages } from './prompt';
import type { Scope } from './tool';

const QUESTIONS_A_WINDOW = 60;

/** Streams the reply to one question, and always ends with `done` or `error`. */
export async function answer(
  context: Context,
  scope: Scope,
  question: Question,
  stream: EventStream,
): Promise<void> {
  try {
    const messages = await exchange(context, scope, question, stream);
    for (const { id, role, actionName, text } of messages) {
      if (role === 'action') {
        stream.send('action', { proposalId: id, name: actionName, note: text });
      }
    }
    stream.send('done', { messages });
  } catch (error) {
    // Only the kind is logged: a provider's error can quote the prompt or the key.
    if (!stream.closed.aborted) {
      context.log.warn({ kind: error?.constructor.name }, 'The assistant did not answer');
    }
    const { code, message } =
      error instanceof Refusal
        ? error
        : new Refusal('assistant_failed', 'The assistant could not answer. Try again.');
    stream.send('error', { code, message });
  } finally {
    stream.end();
  }
}

async function exchange(
  { db, model }: Context,
  scope: Scope,
  question: Question,
  stream: EventStream,
): Promise<ChatMessage[]> {
  if (!model) {
    throw new Refusal('assistant_not_set_up', 'The assistant has not been set up on this server.');
  }
  const { caller, agent } = scope;
  const onText = (text: string) => stream.send('token', { text });
  const [answered, history] = await Promise.all([
    findExchange(db, caller.id, question.id),
    recentMessages(db, caller.id, agent.id),
    spendTry(db, [{ key: `ask ${caller.id}`, tries: QUESTIONS_A_WINDOW }]),
  ]);

  const [asked, replied] = answered;
  if (asked && replied) {
    if (asked.text !== question.text || asked.agentId !== agent.id) {
      throw new Refusal('id_in_use', 'Another message already has this id');
    }
    onText(replied.text);
    return answered;
  }
  const reply = await converse(model, scope, openingMessages(scope, history, question.text), {
    onText,
    left: stream.closed,
  });
  return storeExchange(db, caller, agent.id, question, reply);
}
