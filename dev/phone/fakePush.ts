import type { PushService } from '@/services/api/push';

/** Push with no server behind it. `emit` delivers a test notification. */
export function createFakePush() {
  const handlers = new Set<() => void>();
  const push = {
    token: undefined as string | undefined,
    register: (token: string) => void (push.token = token),
    unregister: () => void (push.token = undefined),
    onReceive(handler: () => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit() {
      if (push.token) for (const handler of handlers) handler();
    },
  };
  return push satisfies PushService;
}
