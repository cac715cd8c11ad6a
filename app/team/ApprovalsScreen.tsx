import { useTranslation } from 'react-i18next';
import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { CardList } from '@/components/base/CardList';
import { NothingHere } from '@/components/base/NothingHere';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { SyncBar } from '@/components/sync/SyncBar';
import { useApprovals, usePeople } from '@/hooks/queries';
import { useSyncNow } from '@/hooks/useSync';

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const approvals = useApprovals();
  const { nameOf } = usePeople();
  const syncNow = useSyncNow();
  return (
    <ScreenFrame isFixed title={t('approvals.title')}>
      <CardList
        data={approvals}
        keyExtractor={({ run }) => run.id}
        renderItem={({ item }) => (
          <ApprovalRow approval={item} starterName={nameOf(item.run.starterId)} />
        )}
        pull={syncNow}
        ListHeaderComponent={<SyncBar onlyTrouble />}
        ListEmptyComponent={
          <NothingHere
            icon="file-tray-outline"
            title={t('approvals.empty')}
            hint={t('approvals.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
