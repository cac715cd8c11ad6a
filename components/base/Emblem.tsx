import { StyleSheet, View } from 'react-native';
import { radius, sizes, tones, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

interface EmblemProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function Emblem({ icon, tone = 'accent', isLarge }: EmblemProps) {
  const { ink, surface } = tones[tone];
  return (
    <View style={[styles.emblem, isLarge && styles.large, surface]}>
      <Icon name={icon} color={ink} size={isLarge ? sizes.largeIcon : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.emblem, height: sizes.emblem, borderRadius: radius.round, borderWidth: 1 },
});
