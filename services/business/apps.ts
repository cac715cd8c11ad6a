import type { FormCode } from '@waypost/domain/codes';
import type { FormDef } from '@waypost/domain/forms';
import type { Core } from '../core';
import type { Repositories } from '../database/repositories';
import type { LocalApp } from '../database/repositories/apps';

export interface AppSummary {
  app: LocalApp;
  unsynced: number;
  drafts: number;
}

/** The version that a new submission would use. Undefined once the form has been withdrawn. */
export async function currentForm(
  { apps, forms }: Repositories,
  formId: string,
): Promise<FormDef | undefined> {
  const listing = (await apps.all())
    .filter(({ withdrawn }) => !withdrawn)
    .flatMap((app) => app.forms)
    .find(({ id }) => id === formId);
  return listing && forms.get(listing.id, listing.version);
}

export function createApps({ db }: Core) {
  return {
    /** A withdrawn app stays listed for as long as it holds work that the server lacks. */
    list: (): Promise<AppSummary[]> =>
      db.read(async ({ apps, outbox, submissions }) => {
        const queues = await outbox.counts();
        const draftCounts = await submissions.draftCounts();
        return (await apps.all())
          .map((app) => {
            const { waiting = 0, stopped = 0 } = queues.find(({ appId }) => appId === app.id) ?? {};
            const { drafts = 0 } = draftCounts.find(({ appId }) => appId === app.id) ?? {};
            return { app, unsynced: waiting + stopped, drafts };
          })
          .filter(({ app, unsynced, drafts }) => !app.withdrawn || unsynced + drafts > 0)
          .sort((a, b) => a.app.name.localeCompare(b.app.name));
      }),

    async canOpen({ appId, formId }: FormCode): Promise<boolean> {
      const form = await db.read((repositories) => currentForm(repositories, formId));
      return form?.appId === appId;
    },
  };
}
