import { manages } from '@waypost/domain/people';
import { useTranslation } from 'react-i18next';
import { ApprovalsButton } from '@/components/approvals/ApprovalsButton';
import { CardList } from '@/components/base/CardList';
import { IconButton } from '@/components/base/IconButton';
import { LinkGroup, LinkRow } from '@/components/base/LinkGroup';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { AppCard } from '@/components/home/AppCard';
import { NoApps } from '@/components/home/NoApps';
import { OrgBanner } from '@/components/home/OrgBanner';
import { SyncBar } from '@/components/sync/SyncBar';
import { useAccount } from '@/contexts/session';
import type { ScreenProps } from '@/hooks/routes';
import { useLinkOpener } from '@/hooks/useLinks';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNoticeAlerts } from '@/hooks/useNoticeAlerts';
import { useSyncNow } from '@/hooks/useSync';

export function AppListScreen({ navigation }: ScreenProps<'AppList'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const summaries = useLiveQuery({
    on: ['apps', 'outbox', 'submissions'],
    load: ({ apps }) => apps.list(),
  });
  const syncNow = useSyncNow();
  // This screen stays mounted under all the others, so it listens for the whole app.
  useLinkOpener();
  useNoticeAlerts();

  const actions = (
    <>
      <ApprovalsButton />
      <IconButton
        icon="notifications-outline"
        label={t('notices.title')}
        onPress={() => navigation.navigate('Notices')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <ScreenFrame isFixed title={t('apps.title')} actions={actions} onBack={null}>
      <CardList
        data={summaries}
        keyExtractor={({ app }) => app.id}
        renderItem={({ item }) => <AppCard summary={item} />}
        pull={syncNow}
        ListHeaderComponent={
          <>
            <OrgBanner />
            <SyncBar />
          </>
        }
        ListEmptyComponent={<NoApps />}
        ListFooterComponent={
          <LinkGroup title={t('forms.team')}>
            {manages(user) && (
              <LinkRow
                icon="people-outline"
                title={t('crew.title')}
                note={t('crew.note')}
                onPress={() => navigation.navigate('Crew')}
              />
            )}
          </LinkGroup>
        }
      />
    </ScreenFrame>
  );
}
