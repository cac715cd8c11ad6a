import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, column, sizes, space } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TappablePanel } from './Panel';
import { Grow, Row } from './Row';

interface ToastCardProps extends ToastConfigParams<unknown> {
  icon: IconName;
}

function ToastCard({ icon, text1, text2, isVisible, hide, onPress }: ToastCardProps) {
  if (!isVisible) return null;
  function press() {
    hide();
    onPress();
  }
  return (
    <View role="alert" aria-live="assertive" style={styles.column}>
      <TappablePanel onPress={press} style={styles.card}>
        <Row>
          <Icon name={icon} color="onAccent" />
          <Grow>
            <AppText kind="label" color="onAccent" numberOfLines={5}>
              {text1}
            </AppText>
            {text2 ? (
              <AppText kind="note" color="mutedOnNight" numberOfLines={3}>
                {text2}
              </AppText>
            ) : null}
          </Grow>
        </Row>
      </TappablePanel>
    </View>
  );
}

const config: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="checkmark-circle" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" />,
  info: (params) => <ToastCard {...params} icon="notifications" />,
};

/** Below the title card, so that Back stays within reach. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + sizes.target + space.xl} />;
}

const styles = StyleSheet.create({
  column: { ...column, paddingHorizontal: space.l },
  card: { backgroundColor: colors.figures },
});
