import type { Core } from '../core';
import { meansOffline, reasonFor, type Reason } from '../failure';
import { LONGEST_WAIT_MS } from './backOff';
import { pullForAWhile } from './pull';
import { startPush } from './push';

export interface SyncEngine {
  /** Sends what is due, then pulls. Never rejects: the outcome is in the sync status. */
  run(): Promise<void>;
  /** The same, without waiting out any back-off. */
  runNow(): Promise<void>;
  /** Resolves once the sync in flight has ended. No other starts. */
  close(): Promise<void>;
}

/** One sync runs at a time. A request that comes during one gets another straight after it. */
export function createSyncEngine(core: Core): SyncEngine {
  const { db, device, status } = core;
  let running: Promise<void> | undefined;
  let requested: { skipWaits: boolean } | undefined;
  let isClosed = false;

  async function syncOnce(skipWaits: boolean): Promise<Reason | null> {
    // A wait longer than the longest can only come from a clock that has since been set back.
    await db.write(({ outbox }) =>
      outbox.skipWaitsBeyond(skipWaits ? 0 : device.system.now() + LONGEST_WAIT_MS),
    );
    const sendForAWhile = startPush(core);
    let pushFailure: Reason | null = null;
    let hasMore = true;
    while (hasMore && !isClosed) {
      try {
        hasMore = !pushFailure && (await sendForAWhile());
      } catch (error) {
        pushFailure = reasonFor(error);
        hasMore = false;
      }
      if (await pullForAWhile(core)) hasMore = true;
    }
    return pushFailure;
  }

  async function runRequested() {
    status.setState({ isRunning: true });
    while (requested && !isClosed) {
      const { skipWaits } = requested;
      requested = undefined;
      const failure = await syncOnce(skipWaits).catch(reasonFor);
      // A weak signal can come back without the system ever reporting a change.
      const hasReconnected = !failure && meansOffline(status.getState().failure);
      if (hasReconnected && !skipWaits) requested = { skipWaits: true };
      status.setState({ failure, hasFinished: true });
    }
    running = undefined;
    status.setState({ isRunning: false });
  }

  async function request(skipWaits: boolean): Promise<void> {
    if (isClosed) return;
    requested = { skipWaits: skipWaits || Boolean(requested?.skipWaits) };
    await (running ??= runRequested());
  }

  return {
    run: () => request(false),
    runNow: () => request(true),
    async close() {
      isClosed = true;
      await running;
    },
  };
}
