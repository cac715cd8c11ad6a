import { byId } from '@waypost/domain/collections';
import type { Notice } from '@waypost/domain/notices';
import type { User } from '@waypost/domain/people';
import { TASK_FIELDS, type TaskFields } from '@waypost/domain/tasks';
import type { TFunction } from 'i18next';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';

const MOST_LISTED = 100;
const MOST_ANNOUNCED = 5;

/** The record that a notice or a reminder opens. */
export type Target = Pick<Notice, 'entity' | 'entityId'>;

export interface WordedNotice extends Notice {
  text: string;
}

export function notificationId({ entity, entityId }: Target, purpose: string): string {
  return `${entity}/${entityId}/${purpose}`;
}

export function targetOf(id: string): Target | undefined {
  const [entity, entityId] = id.split('/');
  return (entity === 'task' || entity === 'workflowRun') && entityId
    ? { entity, entityId }
    : undefined;
}

function describeLost(t: TFunction, lost: Partial<TaskFields>, people: Map<string, User>): string {
  const time = (instant: string | null | undefined) =>
    instant && t('common.time', { time: new Date(instant) });
  const spelled: Record<keyof TaskFields, string | null | undefined> = {
    title: lost.title,
    notes: lost.notes,
    formId: lost.formId,
    submissionId: lost.submissionId,
    assigneeId: people.get(lost.assigneeId ?? '')?.displayName,
    dueAt: time(lost.dueAt),
    remindAt: time(lost.remindAt),
    status: lost.status && t(`tasks.status.${lost.status}`),
    prefill: Object.values(lost.prefill ?? {}).join(', '),
  };
  return TASK_FIELDS.filter((field) => field in lost)
    .map((field) =>
      t('common.labelled', {
        label: t(`tasks.fields.${field}`),
        value: spelled[field] || t('common.none'),
      }),
    )
    .join('; ');
}

async function putIntoWords(
  t: TFunction,
  { users }: Repositories,
  notices: Notice[],
): Promise<WordedNotice[]> {
  const people = byId(notices.length > 0 ? await users.all() : []);
  function textOf({ event, actorId }: Notice): string {
    const name = people.get(actorId ?? '')?.displayName ?? 'Waypost';
    if (event.kind === 'message') return actorId ? `${event.message} (${name})` : event.message;
    if (event.kind === 'task_edit_lost') {
      return t('notices.task_edit_lost', { name, lost: describeLost(t, event.lost, people) });
    }
    const text = t(`notices.${event.kind}`, { name });
    return 'comment' in event && event.comment
      ? t('common.labelled', { label: text, value: event.comment })
      : text;
  }
  return notices.map((notice) => ({ ...notice, text: textOf(notice) }));
}

export function listNotices({ db }: Core, t: TFunction): Promise<WordedNotice[]> {
  return db.read(async (repositories) =>
    putIntoWords(t, repositories, await repositories.notices.newest(MOST_LISTED)),
  );
}

/** The notices that this phone has not shown yet, oldest first. Each is returned only once. */
export function takeNewNotices({ db }: Core, t: TFunction): Promise<WordedNotice[]> {
  return db.write(async (repositories) =>
    putIntoWords(t, repositories, await repositories.notices.takeUnannounced()),
  );
}

/** What a background sync found is shown by the system, where the user has allowed it. */
export async function announceInBackground(core: Core, t: TFunction): Promise<void> {
  const { notifications } = core.device;
  if (!(await notifications.isAllowed())) return;
  for (const notice of (await takeNewNotices(core, t)).slice(-MOST_ANNOUNCED)) {
    await notifications.schedule({
      id: notificationId(notice, notice.id),
      title: notice.subject,
      body: notice.text,
    });
  }
}
