import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/components/base/NothingHere';
import { Waiting } from '@/components/base/Waiting';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSyncStatus } from '@/hooks/useSync';

/** Says that no app is published only once the server has said so. */
export function NoApps() {
  const { t } = useTranslation();
  const { failure } = useSyncStatus();
  const pulledAt = useLiveQuery({
    on: ['settings'],
    load: ({ db }) => db.read(({ settings }) => settings.get('pulledAt')),
  });

  if (pulledAt) {
    return <NothingHere icon="apps-outline" title={t('apps.empty')} hint={t('apps.emptyHint')} />;
  }
  if (!failure) return <Waiting text={t('apps.fetching')} />;
  return (
    <NothingHere
      icon="cloud-offline-outline"
      tone="caution"
      title={t('apps.notFetched')}
      hint={t(`reasons.${failure.code}`)}
    />
  );
}
