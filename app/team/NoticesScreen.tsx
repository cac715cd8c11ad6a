import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/base/AppText';
import { CardList } from '@/components/base/CardList';
import { NothingHere } from '@/components/base/NothingHere';
import { TappablePanel } from '@/components/base/Panel';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SyncBar } from '@/components/sync/SyncBar';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useOpenTarget } from '@/hooks/useNoticeAlerts';
import { useSpelling } from '@/hooks/useSpelling';
import { useSyncNow } from '@/hooks/useSync';
import { listNotices } from '@/services/business/notices';

export function NoticesScreen() {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const openTarget = useOpenTarget();
  const syncNow = useSyncNow();
  const notices = useLiveQuery({ on: ['notices'], load: (services) => listNotices(services, t) });
  return (
    <ScreenFrame isFixed title={t('notices.title')}>
      <CardList
        data={notices}
        renderItem={({ item }) => (
          <TappablePanel onPress={() => openTarget(item)}>
            <AppText kind="strong">{item.subject}</AppText>
            <AppText>{item.text}</AppText>
            <AppText kind="note">{spelling.instant(item.createdAt)}</AppText>
          </TappablePanel>
        )}
        pull={syncNow}
        ListHeaderComponent={<SyncBar onlyTrouble />}
        ListEmptyComponent={
          <NothingHere
            icon="notifications-outline"
            title={t('notices.empty')}
            hint={t('notices.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
