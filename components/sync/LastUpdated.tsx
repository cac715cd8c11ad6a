import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { useSpelling } from '@/hooks/useSpelling';
import { meansOffline, type Reason } from '@/services/failure';

interface LastUpdatedProps {
  at: string;
  /** Why nothing newer could be fetched. */
  failure: Reason | null;
}

export function LastUpdated({ at, failure }: LastUpdatedProps) {
  const { t } = useTranslation();
  const text = t('common.lastUpdated', { time: useSpelling().instant(at) });
  if (!failure) {
    return (
      <AppText kind="note" style={styles.centred}>
        {text}
      </AppText>
    );
  }
  return (
    <Banner
      tone="caution"
      icon="cloud-offline-outline"
      text={meansOffline(failure) ? t('sync.offline') : t(`reasons.${failure.code}`)}
      detail={text}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
