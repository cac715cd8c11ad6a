import type { Reason } from '../../failure';
import type { Kind, NewItem, OutboxItem, QueueEntry } from '../../sync/outboxItems';
import { LIST, type Sql } from '../sql';

const ENTRY = `'seq', seq, 'kind', kind, 'entityId', entity_id, 'appId', app_id, 'label', label,
  'attempts', attempts, 'nextTryAt', next_try_at, 'reason', json(reason),
  'stopped', json(iif(stopped, 'true', 'false'))`;
const ITEMS = `SELECT json_object(${ENTRY}, 'payload', json(payload)) AS data FROM outbox`;

// A stopped item holds up nothing: what waited for it is sent, and gets an answer of its own.
const IS_READY = `NOT item.stopped AND NOT EXISTS (
  SELECT 1 FROM json_each(item.waits_for) CROSS JOIN outbox earlier ON earlier.entity_id = value
  WHERE earlier.seq < item.seq AND NOT earlier.stopped)`;
// Whatever keeps failing goes last, and photos, which are slow, go after the rest.
const IN_TURN = `ORDER BY attempts, kind = 'photo', seq`;

export interface QueueCount {
  appId: string;
  waiting: number;
  failing: number;
  stopped: number;
}

export function outboxRepository(sql: Sql) {
  return {
    /** Items about one entity are always sent in the order they were added. */
    add: ({ kind, entityId, appId, label, payload, waitsFor = [] }: NewItem) =>
      sql.change(
        ['outbox', 'queued'],
        'INSERT INTO outbox (kind, entity_id, app_id, label, waits_for, payload) VALUES (?, ?, ?, ?, ?, ?)',
        kind,
        entityId,
        appId,
        label,
        JSON.stringify([entityId, ...waitsFor]),
        JSON.stringify(payload),
      ),

    due: (now: number, limit: number) =>
      sql.records<OutboxItem>(
        `${ITEMS} WHERE seq IN (
           SELECT seq FROM outbox item WHERE next_try_at <= ? AND ${IS_READY} ${IN_TURN} LIMIT ?
         ) ${IN_TURN}`,
        now,
        limit,
      ),

    async nextTryAt(): Promise<number | undefined> {
      const [next] = await sql.rows<{ at: number | null }>(
        `SELECT min(next_try_at) AS at FROM outbox item WHERE ${IS_READY}`,
      );
      return next?.at ?? undefined;
    },

    /** What is still on its way, oldest first. */
    unsent: <Of extends Kind>(kind: Of) =>
      sql.records<OutboxItem<Of>>(`${ITEMS} WHERE kind = ? AND NOT stopped ORDER BY seq`, kind),

    /** Whatever will change a task once it arrives, oldest first. */
    unsentForTasks: () =>
      sql.records<OutboxItem<'newTask' | 'taskEdit' | 'submission'>>(
        `${ITEMS} WHERE NOT stopped
           AND (kind IN ('newTask', 'taskEdit') OR kind = 'submission' AND payload ->> 'taskId' NOT NULL)
         ORDER BY seq`,
      ),

    entries: () =>
      sql.records<QueueEntry>(
        `SELECT json_object(${ENTRY}) AS data FROM outbox ORDER BY stopped DESC, seq`,
      ),

    /** To the user a photo is part of its submission, and not an item of its own. */
    counts: () =>
      sql.rows<QueueCount>(
        `SELECT app_id AS appId, sum(NOT stopped AND kind <> 'photo') AS waiting,
           sum(NOT stopped AND attempts > 0) AS failing, sum(stopped) AS stopped
         FROM outbox GROUP BY app_id`,
      ),

    postpone: (entityId: string, attempts: number, nextTryAt: number, reason: Reason) =>
      sql.change(
        'outbox',
        'UPDATE outbox SET attempts = ?, next_try_at = ?, reason = ? WHERE entity_id = ? AND NOT stopped',
        attempts,
        nextTryAt,
        JSON.stringify(reason),
        entityId,
      ),

    stop: (entityId: string, reason: Reason) =>
      sql.change(
        'outbox',
        `UPDATE outbox SET stopped = 1, reason = ?
         WHERE seq = (SELECT min(seq) FROM outbox WHERE entity_id = ? AND NOT stopped)`,
        JSON.stringify(reason),
        entityId,
      ),

    skipWaitsBeyond: (time: number) =>
      sql.change([], 'UPDATE outbox SET next_try_at = 0 WHERE next_try_at > ?', time),

    remove: (seq: number) => sql.change('outbox', 'DELETE FROM outbox WHERE seq = ?', seq),

    /** Takes these submissions out of the queue, with their photos. */
    async removeSubmissions(ids: string[]) {
      const list = JSON.stringify(ids);
      await sql.change(
        'outbox',
        `DELETE FROM outbox WHERE kind = 'submission' AND entity_id IN ${LIST}
           OR kind = 'photo' AND payload ->> 'submissionId' IN ${LIST}`,
        list,
        list,
      );
    },

    removePhotosOf: (submissionId: string) =>
      sql.change(
        'outbox',
        `DELETE FROM outbox WHERE kind = 'photo' AND payload ->> 'submissionId' = ?`,
        submissionId,
      ),
  };
}
