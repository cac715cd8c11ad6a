import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { AppText } from './AppText';

export function Waiting({ text }: { text?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
      {text && <AppText color="mutedInk">{text}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
});
