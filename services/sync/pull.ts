import { groupBy } from '@waypost/domain/collections';
import {
  syncPageSchema,
  type Change,
  type Entities,
  type EntityName,
  type SyncPage,
} from '@waypost/domain/sync';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';
import type { Mirror } from '../database/repositories/mirror';
import { reasonFor } from '../failure';
import { queueSubmission } from './queueSubmission';
import { totalOf } from './status';

function mirrorsIn(repositories: Repositories): Record<string, Mirror<unknown>> {
  return {
    org: repositories.orgs,
    user: repositories.users,
    app: repositories.apps,
    form: repositories.forms,
    submission: repositories.submissions,
    task: repositories.tasks,
    workflowRun: repositories.runs,
    notice: repositories.notices,
    reportRun: repositories.reportRuns,
    chatMessage: repositories.chat,
    userPrefs: repositories.preferences,
  } satisfies { [Name in EntityName]: Mirror<Entities[Name]> };
}

/** Pulls until the end, or until the outbox has something to send. Says whether there is more. */
export async function pullForAWhile(core: Core): Promise<boolean> {
  const { db, status } = core;
  try {
    let page = await fetchPage(core, await db.read(({ settings }) => settings.get('cursor')));
    if (page.more) status.setState({ failure: null, hasFinished: false });
    while (page.more && !(await isAnythingDue(core))) {
      // The next page travels while this one is stored.
      [page] = await Promise.all([fetchPage(core, page.cursor), storePage(core, page)]);
    }
    await storePage(core, page);
    return page.more;
  } catch (error) {
    if (reasonFor(error).code !== 'cursor_expired') throw error;
    await db.write(startOver);
    return true;
  }
}

async function isAnythingDue({ db, device }: Core): Promise<boolean> {
  return (await db.read(({ outbox }) => outbox.due(device.system.now(), 1))).length > 0;
}

async function fetchPage({ api, db, device }: Core, cursor?: string | null): Promise<SyncPage> {
  const { waiting, stopped } = totalOf(await db.read(({ outbox }) => outbox.counts()));
  const query = {
    since: cursor ?? undefined,
    unsent: waiting + stopped,
    appVersion: device.system.appVersion || undefined,
  };
  return api.call({ method: 'GET', path: '/sync', query }, syncPageSchema);
}

/** A page is stored with its cursor, all or nothing. */
function storePage({ db, clock, userId }: Core, page: SyncPage): Promise<void> {
  const clockOffsetMs = clock.learn(page.serverTime);
  return db.write(async (repositories) => {
    const { settings } = repositories;
    await applyChanges(repositories, page.changes);
    await settings.set('cursor', page.cursor);
    await settings.set('clockOffsetMs', clockOffsetMs);
    if (!page.more) await settleUnconfirmed(repositories, userId);
    await settings.set('pulledAt', page.more ? null : page.serverTime);
  });
}

async function applyChanges(repositories: Repositories, changes: Change[]): Promise<void> {
  for (const [entity, ofEntity] of groupBy(changes, (change) => change.entity)) {
    // A newer server may send kinds that this version of the app does not know.
    const mirror = mirrorsIn(repositories)[entity];
    await mirror?.put(ofEntity.map(({ data }) => data).filter(Boolean));
    await mirror?.remove(ofEntity.filter(({ data }) => !data).map(({ id }) => id));
    // The server has these, even if its reply to the push never arrived.
    if (entity === 'submission') {
      await repositories.outbox.removeSubmissions(ofEntity.map(({ id }) => id));
    }
  }
}

/**
 * The server was restored, or this user's rights changed. Nothing is dropped until the new pull is
 * whole.
 */
async function startOver(repositories: Repositories): Promise<void> {
  for (const mirror of Object.values(mirrorsIn(repositories))) await mirror.doubtAll();
  await repositories.settings.set('cursor', null);
  await repositories.settings.set('pulledAt', null);
}

/**
 * After a whole pull, what it did not bring is gone from the server. Our own work is sent again.
 */
async function settleUnconfirmed(repositories: Repositories, userId: string): Promise<void> {
  // Their photos are uploaded again only if the server says that it lacks them too.
  for (const lost of await repositories.submissions.unconfirmedOf(userId)) {
    await queueSubmission(repositories, lost, []);
  }
  for (const mirror of Object.values(mirrorsIn(repositories))) {
    const ids = await mirror.unconfirmedIds();
    if (ids.length > 0) await mirror.remove(ids);
  }
}
