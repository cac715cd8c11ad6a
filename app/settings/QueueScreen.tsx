import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { CardList } from '@/components/base/CardList';
import { NothingHere } from '@/components/base/NothingHere';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { QueueRow } from '@/components/sync/QueueRow';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSyncNow, useSyncStatus } from '@/hooks/useSync';

export function QueueScreen() {
  const { t } = useTranslation();
  const { failure } = useSyncStatus();
  const syncNow = useSyncNow();
  const entries = useLiveQuery({
    on: ['outbox'],
    load: ({ db }) => db.read(({ outbox }) => outbox.entries()),
  });
  return (
    <ScreenFrame
      isFixed
      title={t('queue.title')}
      footer={
        <Button
          icon="sync-outline"
          label={t('sync.now')}
          isBusy={syncNow.isBusy}
          onPress={syncNow.run}
        />
      }
    >
      <CardList
        data={entries}
        keyExtractor={({ seq }) => String(seq)}
        renderItem={({ item }) => <QueueRow entry={item} />}
        ListHeaderComponent={
          failure && (
            <Banner tone="caution" text={t(`reasons.${failure.code}`)} detail={t('queue.safe')} />
          )
        }
        ListEmptyComponent={
          <NothingHere
            icon="cloud-done-outline"
            tone="good"
            title={t('apps.nothingWaiting')}
            hint={t('queue.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
