import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface RowProps extends ViewProps {
  wraps?: boolean;
  isTight?: boolean;
}

export function Row({ wraps, isTight = wraps, style, ...rest }: RowProps) {
  return (
    <View {...rest} style={[styles.row, wraps && styles.wraps, isTight && styles.tight, style]} />
  );
}

/** Takes the room that its row has left. */
export function Grow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.grow, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  wraps: { flexWrap: 'wrap' },
  tight: { gap: space.s },
  grow: { flex: 1, gap: space.hair },
});
