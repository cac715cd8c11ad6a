import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Grow, Row } from './Row';
import { Tappable } from './Tappable';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  text: string;
  detail?: string;
  action?: { label: string; onPress(): unknown };
}

export function Banner({ tone, icon = 'alert-circle-outline', text, detail, action }: BannerProps) {
  const { ink, surface } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, surface]}>
      <Row>
        <Icon name={icon} color={ink} />
        <Grow>
          <AppText kind="label" color={ink}>
            {text}
          </AppText>
          {detail ? (
            <AppText kind="note" color="ink">
              {detail}
            </AppText>
          ) : null}
        </Grow>
      </Row>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText kind="label" color="accent">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.s, padding: space.m, borderRadius: radius.control, borderWidth: 1 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});
