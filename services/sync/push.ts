import { limits } from '@waypost/domain/limits';
import { Refusal } from '@waypost/domain/refusals';
import { byteLength } from '@waypost/domain/text';
import type { Core } from '../core';
import { reasonFor } from '../failure';
import { deliverBatch, deliverOne, type Undelivered } from './deliver';
import type { OutboxItem } from './outboxItems';
import { recordSetback } from './setbacks';

const PHOTOS_AT_ONCE = 3;
const TURN_MS = 30_000;
const MOST_FRUITLESS_TRIES = 3;

/**
 * Starts one pass over what is due in the outbox. The returned function sends for a while, so that
 * a long queue of photos does not starve the pull, and says whether more may be due.
 */
export function startPush(core: Core): () => Promise<boolean> {
  const { db, device } = core;
  const startedAt = device.system.now();
  let batchSize: number = limits.batchItems;
  let fruitlessTries = 0;

  async function sendLoad(items: OutboxItem[]): Promise<Undelivered[]> {
    if (items[0]?.kind !== 'submission') return deliverEach(core, items);

    const ids = items.map(({ entityId }) => entityId);
    await db.write(({ submissions }) => submissions.setStatus(ids, 'syncing'));
    const deliver = items.length > 1 ? deliverBatch : deliverEach;
    try {
      const undelivered = await deliver(core, items);
      if (undelivered.length < items.length) batchSize = Math.min(batchSize * 2, limits.batchItems);
      return undelivered;
    } catch {
      // Nobody is blamed for a failed batch. It shrinks until it gets through, or the culprit is
      // alone.
      batchSize = Math.ceil(items.length / 4);
      return [];
    }
  }

  async function recordSetbacks(undelivered: Undelivered[]) {
    // Never before `startedAt`, or a clock set back would make them due again in this same pass.
    const now = Math.max(startedAt, device.system.now());
    await db.write(async (repositories) => {
      await repositories.submissions.requeueSyncing();
      for (const setback of undelivered) await recordSetback(repositories, setback, now);
    });
  }

  return async function sendForAWhile() {
    const turnEnds = Date.now() + TURN_MS;
    while (Date.now() < turnEnds) {
      const items = nextLoad(await db.read(({ outbox }) => outbox.due(startedAt, batchSize)));
      if (items.length === 0) return false;

      const undelivered = await sendLoad(items);
      core.status.setState({ uploads: {} });
      await recordSetbacks(undelivered);

      const outages = undelivered.filter(({ error }) => isOutage(error));
      if (outages.length === items.length) fruitlessTries += 1;
      else if (undelivered.length < items.length) fruitlessTries = 0;
      if (fruitlessTries === MOST_FRUITLESS_TRIES) throw outages[0]?.error;
    }
    return true;
  };
}

/** Whether the fault is not the item's own, so that the next would meet it too. */
function isOutage(error: unknown): boolean {
  if (error instanceof Refusal) {
    return error.status === 401 || error.status === 429 || error.status === 503;
  }
  return reasonFor(error).code !== 'photo_missing';
}

/** The first item due, with those of its kind that can travel with it. */
function nextLoad(due: OutboxItem[]): OutboxItem[] {
  const kind = due[0]?.kind;
  const alike = due.filter((item) => item.kind === kind);
  if (kind !== 'submission') return alike.slice(0, kind === 'photo' ? PHOTOS_AT_ONCE : 1);

  let room = limits.batchBytes - byteLength('{"submissions":[]}');
  return alike.filter(({ payload }, index) => {
    room -= byteLength(JSON.stringify(payload)) + 1;
    return index === 0 || room >= 0;
  });
}

async function deliverEach(core: Core, items: OutboxItem[]): Promise<Undelivered[]> {
  const undelivered: Undelivered[] = [];
  await Promise.all(
    items.map((item) =>
      deliverOne(core, item).catch((error: unknown) => undelivered.push({ item, error })),
    ),
  );
  return undelivered;
}
