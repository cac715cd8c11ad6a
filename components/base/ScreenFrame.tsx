import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, sizes, space } from '@/theme';
import { TitleBar } from './TitleBar';

export interface ScreenFrameProps {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  /** For content that scrolls by itself, such as a list, or fills the screen. */
  isFixed?: boolean;
  isDark?: boolean;
  isAboveTabs?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Goes back in the navigator, unless given. Null on a screen with no way back. */
  onBack?: (() => void) | null;
}

export function ScreenFrame({
  title,
  actions,
  footer,
  children,
  isFixed,
  isDark,
  isAboveTabs,
  scrollRef,
  onBack,
}: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const goBack = onBack === undefined ? navigation?.goBack : (onBack ?? undefined);
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabs ? 0 : insets.bottom };

  return (
    <View style={[styles.page, isDark && styles.dark, safeArea]}>
      <KeyboardAvoidingView behavior="padding" enabled={Boolean(isFixed)} style={styles.column}>
        <TitleBar title={title} actions={actions} isDark={isDark} onBack={goBack} />
        {isFixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={sizes.target}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={pageContent}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export const pageContent = {
  flexGrow: 1,
  gap: space.m,
  padding: space.l,
  paddingTop: space.s,
} as const;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.night },
  column: { ...column, flex: 1 },
  fill: { flex: 1 },
  footer: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
});
