import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/base/CardList';
import { NothingHere } from '@/components/base/NothingHere';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { CrewRow } from '@/components/crew/CrewRow';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { useServices } from '@/contexts/session';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRefreshing } from '@/hooks/useRefreshing';

export function CrewScreen() {
  const { t } = useTranslation();
  const { failure, pull } = useRefreshing('crew', useServices().crew.refreshContacts);
  const contacts = useLiveQuery({ on: ['settings'], load: ({ crew }) => crew.contacts() });
  const asOf = Date.parse(contacts?.updatedAt ?? '');
  return (
    <ScreenFrame isFixed title={t('crew.title')}>
      <CardList
        data={contacts?.members ?? (failure && [])}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <CrewRow member={item} now={asOf} />}
        pull={pull}
        ListHeaderComponent={contacts && <LastUpdated at={contacts.updatedAt} failure={failure} />}
        ListEmptyComponent={
          <NothingHere
            icon="cloud-offline-outline"
            tone="caution"
            title={t('crew.notFetched')}
            hint={t('crew.notFetchedHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
