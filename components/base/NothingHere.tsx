import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Emblem } from './Emblem';
import type { IconName } from './Icon';

interface NothingHereProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint: string;
  tone?: Tone;
}

export function NothingHere({ icon, title, hint, tone }: NothingHereProps) {
  return (
    <View style={styles.centre}>
      <Emblem icon={icon} tone={tone} isLarge />
      <AppText kind="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="mutedInk" style={styles.text}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.xl,
  },
  text: { textAlign: 'center' },
});
