import type { Tab } from '@waypost/domain/apps';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { useDevice } from '@/contexts/session';
import { colors, column, space } from '@/theme';
import { TAB_ICONS } from './tabIcons';

interface TabBarProps {
  tabs: Tab[];
  current: Tab | undefined;
  onPress(tab: Tab): void;
}

/** Each tab is as wide as its word needs, so that five fit a narrow phone in any language. */
export function TabBar({ tabs, current, onPress }: TabBarProps) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const safeArea = { paddingBottom: useSafeAreaInsets().bottom };
  if (tabs.length < 2) return <View style={safeArea} />;

  function renderTab(tab: Tab) {
    const isCurrent = tab === current;
    const color = isCurrent ? 'accent' : 'mutedInk';
    function press() {
      system.tap();
      onPress(tab);
    }
    return (
      <Tappable key={tab} role="tab" aria-selected={isCurrent} onPress={press} style={styles.tab}>
        <Icon name={isCurrent ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`} color={color} />
        <AppText kind="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {t(`tabs.${tab}`)}
        </AppText>
      </Tappable>
    );
  }

  return (
    <View style={[styles.bar, safeArea]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.s,
  },
});
