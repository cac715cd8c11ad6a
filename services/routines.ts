import { ALL_APPS } from '@waypost/domain/preferences';
import type { i18n } from 'i18next';
import { keepReminders } from './business/reminders';
import { tidyUp } from './business/tidyUp';
import { localeFor } from './i18n';
import type { Services } from './services';
import { keepSyncing } from './sync/triggers';

/** Starts what goes on by itself while someone is signed in, and returns the way to stop it. */
export async function startRoutines(services: Services, i18n: i18n): Promise<() => Promise<void>> {
  const { db, device, status, preferences } = services;

  async function applySettings() {
    const { language } = await preferences.of(ALL_APPS);
    const locale = localeFor(language, device.system.locales());
    if (locale !== i18n.language) await i18n.changeLanguage(locale);
    device.crashReports.setEnabled(
      (await db.read(({ settings }) => settings.get('diagnosticsConsent'))) ?? false,
    );
  }

  await applySettings();
  const stopReminders = keepReminders(services, services.tasks, i18n);
  const subscriptions = [
    db.onChange(['preferences', 'queued', 'settings'], () =>
      applySettings().catch(device.crashReports.report),
    ),
    keepSyncing(services, services.sync),

    status.subscribe(
      (now, before) =>
        before.isRunning &&
        !now.isRunning &&
        !now.failure &&
        tidyUp(services).catch(device.crashReports.report),
    ),
  ];

  return async () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    await stopReminders();
    device.crashReports.setEnabled(false);
    await i18n.changeLanguage(localeFor(null, device.system.locales()));
  };
}
