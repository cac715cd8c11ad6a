import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import type { StatusLook } from '@/components/base/StatusChip';
import { Tappable } from '@/components/base/Tappable';
import { useGo } from '@/hooks/routes';
import { useSyncStatus } from '@/hooks/useSync';
import type { SyncState } from '@/services/sync/status';
import { radius, sizes, space, tones } from '@/theme';

const LOOKS: Record<SyncState, StatusLook> = {
  synced: { icon: 'cloud-done-outline', tone: 'good' },
  syncing: { icon: 'sync-outline', tone: 'accent' },
  pending: { icon: 'cloud-upload-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'caution' },
  error: { icon: 'alert-circle-outline', tone: 'bad' },
};

/** With `onlyTrouble`, it takes no room while all is well. */
export function SyncBar({ onlyTrouble }: { onlyTrouble?: boolean }) {
  const { t } = useTranslation();
  const go = useGo();
  const { state, waiting, stopped } = useSyncStatus();
  const isTrouble = state === 'offline' || state === 'error';
  if (onlyTrouble && !isTrouble) return null;

  const { ink, surface } = tones[LOOKS[state].tone];
  const parts = [
    t(`sync.${state}`, { waiting }),
    isTrouble && waiting > 0 && t('sync.pending', { waiting }),
    stopped > 0 && t('sync.needAttention', { count: stopped }),
  ];
  return (
    <Tappable
      accessibilityHint={t('queue.title')}
      onPress={() => go.navigate('Queue')}
      style={[styles.bar, surface]}
    >
      <Icon name={LOOKS[state].icon} color={ink} />
      <AppText aria-live="polite" kind="label" color={ink} style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
      <Icon name="chevron-forward" color={ink} size={sizes.smallIcon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
