import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.s,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  done: { flex: 1, backgroundColor: colors.accent },
});
