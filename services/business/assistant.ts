import {
  doneEventSchema,
  questionSchema,
  tokenEventSchema,
  type ChatMessage,
} from '@waypost/domain/assistant';
import { byId } from '@waypost/domain/collections';
import { parseOrRefuse } from '@waypost/domain/refusals';
import { runSchema, type WorkflowRun } from '@waypost/domain/workflows';
import { createStore } from 'zustand/vanilla';
import { refusalIn } from '../api/transport';
import type { Core } from '../core';
import type { OpenQuestion } from '../database/repositories/chat';
import { Failure, reasonFor } from '../failure';
import type { SyncEngine } from '../sync/engine';

export type ThreadItem = (ChatMessage & { run?: WorkflowRun }) | (OpenQuestion & { role: 'open' });

/**
 * The latest reply as it arrives. It is kept apart from the thread, so that a token redraws nothing
 * else.
 */
export interface LiveReply {
  questionId: string | null;
  text: string;
  isStreaming: boolean;
  hasFailed: boolean;
}

export function createAssistant({ db, api, device, clock }: Core, sync: SyncEngine) {
  const live = createStore<LiveReply>(() => ({
    questionId: null,
    text: '',
    isStreaming: false,
    hasFailed: false,
  }));
  let stopping = new AbortController();

  /** Only `done` makes a reply whole: a stream can end early without any error. */
  async function streamReply({ id, text, agentId }: OpenQuestion): Promise<ChatMessage[]> {
    let messages: ChatMessage[] | undefined;
    await api.stream({
      path: `/agents/${agentId}/messages`,
      body: { id, text },
      cancel: stopping.signal,
      onEvent(name, data) {
        if (name === 'token') {
          live.setState((reply) => ({ text: reply.text + tokenEventSchema.parse(data).text }));
        }
        if (name === 'done') messages = doneEventSchema.parse(data).messages;
        if (name === 'error') throw refusalIn(data);
      },
    });
    if (!messages) throw new Failure('interrupted');
    return messages;
  }

  /** Sending the same question again is safe: the server answers each id once. */
  async function put(question: OpenQuestion): Promise<void> {
    if (live.getState().isStreaming) return;
    stopping = new AbortController();
    live.setState({ questionId: question.id, text: '', isStreaming: true, hasFailed: false });
    try {
      await db.write(({ openQuestions }) => openQuestions.put(question));
      const messages = await streamReply(question);
      await db.write(async ({ chat, openQuestions }) => {
        await chat.put(messages);
        await openQuestions.remove(question.id);
      });
    } catch (error) {
      live.setState({ hasFailed: true });
      const partialReply = live.getState().text || question.partialReply;
      const reason = reasonFor(stopping.signal.aborted ? new Failure('interrupted') : error);
      await db.write(({ openQuestions }) =>
        openQuestions.put({ ...question, partialReply, reason }),
      );
    } finally {
      live.setState({ isStreaming: false });
    }
  }

  return {
    live,
    retry: put,
    stop: () => stopping.abort(),

    async ask(agentId: string, text: string): Promise<void> {
      const question = parseOrRefuse(questionSchema, { id: device.system.newId(), text });
      await put({
        ...question,
        agentId,
        createdAt: clock.instant(),
        partialReply: '',
        reason: null,
      });
    },

    /** Newest first. */
    thread: (agentId: string, limit: number): Promise<ThreadItem[]> =>
      db.read(async ({ chat, openQuestions, outbox, runs }) => {
        const messages = await chat.newest(agentId, limit);
        const dismissed = (await outbox.unsent('dismissal')).map(({ entityId }) => entityId);
        const started = byId(await runs.findAll(messages.flatMap(({ runId }) => runId ?? [])));
        const items: ThreadItem[] = [
          ...(await openQuestions.of(agentId)).map((question) => ({
            ...question,
            role: 'open' as const,
          })),
          ...messages.map((message) => ({
            ...message,
            actionState: dismissed.includes(message.id)
              ? ('dismissed' as const)
              : message.actionState,
            run: started.get(message.runId ?? ''),
          })),
        ];
        return items.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
      }),

    /** Never queued: an action should run when the user means it to, not hours later. */
    async confirm({ id, agentId, actionName }: ChatMessage): Promise<void> {
      const run = await api.call(
        {
          method: 'POST',
          path: `/agents/${agentId}/actions/${actionName}`,
          body: { proposalId: id },
        },
        runSchema,
      );
      await db.write(async ({ chat }) =>
        chat.put([{ ...(await chat.get(id)), actionState: 'confirmed', runId: run.id }]),
      );
      void sync.run();
    },

    dismiss: (appId: string, { id, agentId, text }: ChatMessage) =>
      db.write(({ outbox }) =>
        outbox.add({ kind: 'dismissal', entityId: id, appId, label: text, payload: { agentId } }),
      ),
  };
}
