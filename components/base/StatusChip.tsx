import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusLook {
  icon: IconName;
  tone: Tone;
}

export function StatusChip({ icon, tone, label }: StatusLook & { label: string }) {
  const { ink, surface } = tones[tone];
  return (
    <View style={[styles.chip, surface]}>
      <Icon name={icon} color={ink} size={sizes.smallIcon} />
      <AppText kind="tag" color={ink} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
