import type { LocalNotification, Notifications } from '@/services/device/notifications';

const LONGEST_TIMER_MS = 2 ** 31 - 1;
const BANNER_STYLE = `position: fixed; inset: 8px 8px auto; z-index: 9999; padding: 16px; border: 0;
  border-radius: 16px; background: #333; color: white; font: 16px system-ui; text-align: left`;

/** Timers that show a banner like the system's, for as long as the tab is open. */
export function createNotifications(): Notifications {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const tapListeners = new Set<(id: string) => void>();

  async function cancel(id: string) {
    clearTimeout(timers.get(id));
    timers.delete(id);
  }

  function show({ id, title, body }: LocalNotification) {
    timers.delete(id);
    const banner = document.body.appendChild(document.createElement('button'));
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${body}: ${title}`;
    banner.onclick = () => {
      banner.remove();
      for (const listener of tapListeners) listener(id);
    };
  }

  return {
    isAllowed: async () => true,
    askPermission: async () => true,
    async schedule(notification) {
      await cancel(notification.id);
      const wait = (notification.at?.getTime() ?? 0) - Date.now();
      timers.set(
        notification.id,
        setTimeout(() => show(notification), Math.min(Math.max(wait, 0), LONGEST_TIMER_MS)),
      );
    },
    scheduledIds: async () => [...timers.keys()],
    cancel,
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
