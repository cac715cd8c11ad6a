import type { Core } from '../core';
import type { Unsubscribe } from '../device/device';
import { backOff } from './backOff';
import type { SyncEngine } from './engine';

const POLL_MS = 60_000;
const SHORTEST_PAUSE_MS = 1000;

/** Starts a sync whenever one may do some good. */
export function keepSyncing(core: Core, engine: SyncEngine): Unsubscribe {
  const { db, device, api, status } = core;
  const push = device.createPush(api);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failuresInARow = 0;
  let isStopped = false;

  async function planNext() {
    failuresInARow = status.getState().failure ? failuresInARow + 1 : 0;
    const nextTryAt = await db.read(({ outbox }) => outbox.nextTryAt()).catch(() => undefined);
    const untilDue = Math.max((nextTryAt ?? Infinity) - device.system.now(), SHORTEST_PAUSE_MS);
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(
        engine.run,
        Math.min(failuresInARow > 0 ? backOff(failuresInARow - 1) : untilDue, POLL_MS),
      );
    }
  }

  async function wake() {
    void engine.runNow();
    try {
      const token = await pushTokenOf(core);
      if (!isStopped && device.lifecycle.isInForeground()) push.register(token);
    } catch {
      // Without push, notices still come with each sync.
    }
  }

  const subscriptions = [
    db.onChange(['queued'], engine.run),
    push.onReceive(() => void (status.getState().failure ? engine.runNow() : engine.run())),
    device.network.onChange(wake),
    device.lifecycle.onChange((isInForeground) => (isInForeground ? wake() : push.unregister())),
    status.subscribe((now, before) => before.isRunning && !now.isRunning && planNext()),
  ];
  void wake();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    push.unregister();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** With no vendor to issue one, the token is an id that this phone made up once. */
function pushTokenOf({ db, device }: Core): Promise<string> {
  return db.write(async ({ settings }) => {
    const token = (await settings.get('pushToken')) ?? device.system.newId();
    await settings.set('pushToken', token);
    return token;
  });
}
