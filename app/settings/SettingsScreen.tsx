import { ALL_APPS } from '@waypost/domain/preferences';
import { useTranslation } from 'react-i18next';
import { LinkGroup, LinkRow, SwitchRow } from '@/components/base/LinkGroup';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { useAccount, useSession } from '@/contexts/session';
import { useChoices } from '@/hooks/queries';
import type { ScreenProps } from '@/hooks/routes';
import { useAction } from '@/hooks/useAction';
import { usePhoneSettings } from '@/hooks/usePhoneSettings';
import { useSignOut } from '@/hooks/useSignOut';
import { useSpelling } from '@/hooks/useSpelling';
import { useSyncNow, useSyncStatus } from '@/hooks/useSync';
import { LANGUAGE_NAMES } from '@/locales/names';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const spelling = useSpelling();
  const session = useSession();
  const { user, org } = useAccount();
  const { state, waiting, stopped } = useSyncStatus();
  const { pulledAt, megabytes, hasConsent, setConsent } = usePhoneSettings();
  const language = useChoices(ALL_APPS)?.language;
  const syncNow = useSyncNow();
  const switchUser = useAction(session.switchUser);
  const signOut = useSignOut();

  const syncFacts = [
    t(`sync.${syncNow.isBusy ? 'syncing' : state}`, { waiting }),
    pulledAt && t('common.lastUpdated', { time: spelling.instant(pulledAt) }),
  ];
  return (
    <ScreenFrame title={t('settings.title')}>
      <LinkGroup title={t('settings.account')}>
        <LinkRow icon="person-outline" title={user.displayName} note={user.email} />
        <LinkRow icon="business-outline" title={org.name} note={t(`settings.roles.${user.role}`)} />
        <LinkRow
          icon="language-outline"
          title={t('settings.language')}
          note={language ? LANGUAGE_NAMES[language] : t('settings.phoneLanguage')}
          onPress={() => navigation.navigate('Language')}
        />
      </LinkGroup>
      <LinkGroup title={t('settings.sync')}>
        <LinkRow
          icon="sync-outline"
          title={t('sync.now')}
          note={syncFacts.filter(Boolean).join('\n')}
          onPress={syncNow.run}
        />
        <LinkRow
          icon="cloud-upload-outline"
          title={t('queue.title')}
          note={
            waiting + stopped > 0
              ? t('apps.unsynced', { count: waiting + stopped })
              : t('apps.nothingWaiting')
          }
          onPress={() => navigation.navigate('Queue')}
        />
      </LinkGroup>
      <LinkGroup title={t('settings.privacy')}>
        <SwitchRow
          icon="bug-outline"
          title={t('settings.diagnostics')}
          note={t('settings.diagnosticsNote')}
          isOn={hasConsent}
          onChange={setConsent}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </LinkGroup>
      <LinkGroup title={t('settings.thisPhone')}>
        <LinkRow
          icon="server-outline"
          title={t('settings.storage')}
          note={t('settings.megabytes', { size: spelling.figure(megabytes) })}
        />
        <LinkRow
          icon="information-circle-outline"
          title={t('settings.version')}
          note={`Waypost ${session.device.system.appVersion}`}
        />
        <LinkRow
          icon="people-outline"
          title={t('settings.switchUser')}
          note={t('settings.switchUserNote')}
          onPress={switchUser.run}
        />
        <LinkRow
          icon="log-out-outline"
          color="bad"
          title={t('settings.signOut')}
          note={t('settings.signOutNote')}
          onPress={signOut.run}
        />
      </LinkGroup>
    </ScreenFrame>
  );
}
