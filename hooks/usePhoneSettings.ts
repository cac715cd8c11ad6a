import { useServices } from '@/contexts/session';
import { userFolder } from '@/services/business/paths';
import { useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export function usePhoneSettings() {
  const { db, device, userId } = useServices();
  const fileBytes = useLiveQuery({
    on: ['photos'],
    load: () => device.files.folderBytes(userFolder(userId)),
  });
  const stored = useLiveQuery({
    on: ['settings'],
    load: () =>
      db.read(async ({ settings }) => ({
        pulledAt: await settings.get('pulledAt'),
        hasConsent: await settings.get('diagnosticsConsent'),
        bytes: await settings.databaseBytes(),
      })),
  });
  const setConsent = useAction((consents: boolean) =>
    db.write(({ settings }) => settings.set('diagnosticsConsent', consents)),
  );

  return {
    pulledAt: stored?.pulledAt,
    megabytes: ((stored?.bytes ?? 0) + (fileBytes ?? 0)) / 1e6,
    hasConsent: stored?.hasConsent ?? false,
    setConsent: setConsent.run,
  };
}
