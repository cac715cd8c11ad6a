import { isActive, type Task } from '@waypost/domain/tasks';
import type { i18n } from 'i18next';
import pLimit from 'p-limit';
import type { Core } from '../core';
import type { LocalNotification } from '../device/notifications';
import { notificationId } from './notices';
import type { Tasks } from './tasks';

// iOS keeps 64 at most. The later ones are scheduled as their time comes nearer.
const MOST_SCHEDULED = 60;

function remindersFor(tasks: Task[], { userId, device }: Core, body: string): LocalNotification[] {
  return tasks
    .filter((task) => isActive(task) && (task.assigneeId === userId || task.creatorId === userId))
    .map(({ id, title, remindAt }) => ({
      id: notificationId({ entity: 'task', entityId: id }, 'reminder'),
      title,
      body,
      at: new Date(remindAt ?? 0),
    }))
    .filter(({ at }) => at.getTime() > device.system.now())
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MOST_SCHEDULED);
}

/** Keeps the phone's scheduled notifications in step with the tasks. Stopping it cancels them. */
export function keepReminders(core: Core, tasks: Tasks, i18n: i18n): () => Promise<void> {
  const { notifications, lifecycle, crashReports } = core.device;
  const inTurn = pLimit(1);
  let scheduled: string | undefined;
  let hasAsked = false;

  async function mayNotify(): Promise<boolean> {
    if (hasAsked) return notifications.isAllowed();
    hasAsked = true;
    return notifications.askPermission(i18n.t('tasks.reminders'));
  }

  async function scheduleOnly(wanted: LocalNotification[]) {
    if (JSON.stringify(wanted) === scheduled) return;
    for (const id of await notifications.scheduledIds()) {
      if (!wanted.some((reminder) => reminder.id === id)) await notifications.cancel(id);
    }
    if (wanted.length > 0 && (await mayNotify())) {
      for (const reminder of wanted) await notifications.schedule(reminder);
    }
    scheduled = JSON.stringify(wanted);
  }

  function reconcile() {
    if (inTurn.pendingCount > 0) return;
    inTurn(async () =>
      scheduleOnly(remindersFor(await tasks.list(), core, i18n.t('tasks.reminderBody'))),
    ).catch(crashReports.report);
  }

  const subscriptions = [
    core.db.onChange(['tasks', 'outbox'], reconcile),
    lifecycle.onChange((isInForeground) => {
      if (!isInForeground) return;
      // The user may have just allowed notifications, or exact alarms, in the system's settings.
      scheduled = undefined;
      reconcile();
    }),
  ];
  reconcile();

  return async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    await inTurn(() => scheduleOnly([])).catch(crashReports.report);
  };
}
