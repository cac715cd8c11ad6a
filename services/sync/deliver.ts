import { chatMessageSchema } from '@waypost/domain/assistant';
import { preferencesSchema } from '@waypost/domain/preferences';
import { reportRunSchema } from '@waypost/domain/reports';
import { batchReplySchema, receiptSchema, type Receipt } from '@waypost/domain/submissions';
import { taskSchema } from '@waypost/domain/tasks';
import { runSchema } from '@waypost/domain/workflows';
import { z } from 'zod';
import { refusalIn, type Call } from '../api/transport';
import { photoPath } from '../business/paths';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';
import { Failure } from '../failure';
import type { OutboxItem } from './outboxItems';

export interface Undelivered {
  item: OutboxItem;
  error: unknown;
}

/** Sends one item. Its reply is stored in the transaction that takes it out of the outbox. */
export async function deliverOne(core: Core, item: OutboxItem): Promise<void> {
  const storeReply = await send(core, item);
  await core.db.write(async (repositories) => {
    await repositories.outbox.remove(item.seq);
    await storeReply?.(repositories);
  });
}

type StoreReply = (repositories: Repositories) => Promise<void>;

async function send(core: Core, item: OutboxItem): Promise<StoreReply | undefined> {
  const { kind, entityId: id, payload } = item;
  async function call<Reply extends { id: string }>(
    method: Call['method'],
    path: string,
    schema: z.ZodType<Reply>,
    body?: object,
  ) {
    return namingItem(item, await core.api.call({ method, path, body }, schema));
  }

  switch (kind) {
    case 'submission': {
      const receipt = await call('POST', '/submissions', receiptSchema, payload);
      return ({ submissions }) => submissions.markSynced([receipt]);
    }
    case 'photo':
      namingItem(item, await uploadPhoto(core, id));
      return undefined;
    case 'deletion':
      await call('DELETE', `/submissions/${id}`, z.object({ id: z.string() }));
      return ({ submissions }) => submissions.remove([id]);
    case 'newTask': {
      const task = await call('POST', '/tasks', taskSchema, payload);
      return ({ tasks }) => tasks.put([task]);
    }
    case 'taskEdit': {
      const task = await call('PATCH', `/tasks/${id}`, taskSchema, payload);
      return ({ tasks }) => tasks.put([task]);
    }
    case 'decision': {
      const run = await call('POST', `/approvals/${id}`, runSchema, payload);
      return ({ runs }) => runs.put([run]);
    }
    case 'report': {
      const run = await call('POST', '/reports/runs', reportRunSchema, payload);
      return ({ reportRuns }) => reportRuns.put([run]);
    }
    case 'preferences': {
      const stored = await call('PATCH', `/preferences/${id}`, preferencesSchema, payload);
      return ({ preferences }) => preferences.put([stored]);
    }
    case 'dismissal': {
      const message = await call(
        'DELETE',
        `/agents/${payload.agentId}/proposals/${id}`,
        chatMessageSchema,
      );
      return ({ chat }) => chat.put([message]);
    }
  }
}

/** An item is delivered only when our server's own reply names its id. */
function namingItem<Reply extends { id: string }>(item: OutboxItem, reply: Reply): Reply {
  if (reply.id !== item.entityId) throw new Failure('not_our_server');
  return reply;
}

async function uploadPhoto({ api, device, userId, status }: Core, id: string) {
  const path = photoPath(userId, id);
  if (!(await device.files.uriOf(path))) throw new Failure('photo_missing');
  return api.uploadPhoto(id, path, (fraction) =>
    status.setState(({ uploads }) => ({ uploads: { ...uploads, [id]: fraction } })),
  );
}

/** Sends submissions together, and returns those that the server did not take. */
export async function deliverBatch({ api, db }: Core, items: OutboxItem[]): Promise<Undelivered[]> {
  const body = { submissions: items.map(({ payload }) => payload) };
  const { results } = await api.call(
    { method: 'POST', path: '/submissions/batch', body },
    batchReplySchema,
  );
  const resultById = new Map(results.map((result) => [result.id, result]));

  const receipts: Receipt[] = [];
  const undelivered: Undelivered[] = [];
  for (const item of items) {
    const result = resultById.get(item.entityId);
    if (result && 'syncedAt' in result) receipts.push(result);
    else undelivered.push({ item, error: refusalIn(result) });
  }
  await db.write(async ({ outbox, submissions }) => {
    await outbox.removeSubmissions(receipts.map(({ id }) => id));
    await submissions.markSynced(receipts);
  });
  return undelivered;
}
