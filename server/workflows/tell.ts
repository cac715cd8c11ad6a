import type { NoticeEvent } from '@waypost/domain/notices';
import type { User } from '@waypost/domain/people';
import type { Context } from '../context';
import type { Database } from '../database/connect';
import { enqueue } from '../jobs/queue';
import { notify, type NewNotice } from '../notices/notices';
import type { OrgRun } from './queries';

/** A run's transaction, and whether mail is set up. */
export type RunContext = Pick<Context, 'db' | 'mailer'>;

export function noticeAbout(run: OrgRun, event: NoticeEvent): NewNotice {
  const lastDecider = run.history.findLast(({ by }) => by)?.by;
  return {
    appId: run.appId,
    entity: 'workflowRun',
    entityId: run.id,
    subject: run.note ? `${run.name}: ${run.note}` : run.name,
    actorId: lastDecider ?? run.starterId,
    event,
  };
}

export async function tellStarter(db: Database, run: OrgRun, event: NoticeEvent): Promise<void> {
  if (run.starterId) await notify(db, run.orgId, [run.starterId], noticeAbout(run, event));
}

/** Also by mail, since nothing wakes an app that is closed. */
export async function tellAndMail(
  { db, mailer }: RunContext,
  run: OrgRun,
  people: User[],
  event: NoticeEvent,
  text: string,
): Promise<void> {
  const notice = noticeAbout(run, event);
  await notify(
    db,
    run.orgId,
    people.map(({ id }) => id),
    notice,
  );
  if (!mailer) return;
  const letter = { subject: notice.subject, paragraphs: [text] };
  await enqueue(
    db,
    'sendLetter',
    people.map(({ email }) => ({ orgId: run.orgId, to: email, letter })),
  );
}
