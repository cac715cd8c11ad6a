import { MANAGER_TABS, type Tab } from '@waypost/domain/apps';
import type { FieldDef, FormDef } from '@waypost/domain/forms';
import { manages, type User } from '@waypost/domain/people';
import { DEFAULT_CHOICES, mergeChoices, type Choices } from '@waypost/domain/preferences';
import type { Core } from '../core';
import type { LocalApp } from '../database/repositories/apps';

export function createPreferences({ db }: Core) {
  return {
    /** The server's copy, with unsent changes laid over it. */
    of: (appId: string): Promise<Choices> =>
      db.read(async ({ preferences, outbox }) => {
        const unsent = (await outbox.unsent('preferences')).filter(
          ({ entityId }) => entityId === appId,
        );
        const stored: Partial<Choices> = (await preferences.find(appId)) ?? {};
        return {
          ...DEFAULT_CHOICES,
          ...unsent.map(({ payload }) => payload).reduce(mergeChoices, stored),
        };
      }),

    change: (appId: string, changes: Partial<Choices>): Promise<void> =>
      db.write(async ({ apps, outbox }) => {
        const label = (await apps.find(appId))?.name ?? '';
        await outbox.add({ kind: 'preferences', entityId: appId, appId, label, payload: changes });
      }),
  };
}

/** An app's sections in the user's order. One that they have never placed goes last. */
export function tabsFor(app: LocalApp, user: User, order: Tab[]): Tab[] {
  const offered = app.withdrawn
    ? []
    : app.tabs.filter((tab) => manages(user) || !MANAGER_TABS.includes(tab));
  // A code or a task can open a form in any app, and its drafts must be within reach afterwards.
  const tabs: Tab[] =
    app.forms.length > 0 || offered.length === 0 ? [...offered, 'forms'] : offered;
  return [...new Set([...order.filter((tab) => tabs.includes(tab)), ...tabs])];
}

/** A field that must be answered, or that decides whether another shows, cannot be hidden. */
export function canBeHidden(form: FormDef, field: FieldDef): boolean {
  return !field.required && !form.fields.some(({ visibleIf }) => visibleIf?.key === field.key);
}
