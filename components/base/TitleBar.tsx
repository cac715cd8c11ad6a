import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, sizes, space } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleBarProps {
  title: string;
  actions?: ReactNode;
  isDark?: boolean;
  onBack?(): void;
}

export function TitleBar({ title, actions, isDark, onBack }: TitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, isDark && styles.dark]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color={isDark ? 'onAccent' : 'accent'}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        kind="title"
        color={isDark ? 'onAccent' : 'ink'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, !onBack && styles.indented]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target + space.s,
    marginHorizontal: space.l,
    marginTop: space.s,
    marginBottom: space.xs,
    padding: space.xs,
  },
  dark: { backgroundColor: colors.nightCard },
  title: { flex: 1 },
  indented: { marginLeft: space.m },
});
