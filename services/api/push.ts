import type { Unsubscribe } from '../device/device';
import type { Api } from './api';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export interface PushService {
  register(token: string): void;
  unregister(): void;
  /** Says only that there is news. The notices themselves come by sync, so each shows once. */
  onReceive(handler: () => void): Unsubscribe;
}

/** Push without a vendor: an event stream to our own server, held while the app is open. */
export function createStreamPush(api: Api): PushService {
  const handlers = new Set<() => void>();
  let registration: AbortController | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function listen(token: string, cancel: AbortSignal, lastWait: number) {
    let wait = Math.min(lastWait * 2, LONGEST_WAIT_MS);
    function onEvent() {
      wait = FIRST_WAIT_MS;
      // `ready` counts as news too: something may have happened while no stream was open.
      for (const handler of handlers) handler();
    }
    // The app carries on without push.
    await api.stream({ path: '/push', body: { token }, cancel, onEvent }).catch(() => {});
    // Spread out, so that a restarted server is not met by every phone at once.
    if (!cancel.aborted) {
      retry = setTimeout(() => listen(token, cancel, wait), wait * (0.5 + Math.random()));
    }
  }

  function unregister() {
    registration?.abort();
    clearTimeout(retry);
  }

  return {
    register(token) {
      unregister();
      registration = new AbortController();
      void listen(token, registration.signal, FIRST_WAIT_MS);
    },
    unregister,
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
