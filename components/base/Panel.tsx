import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardSurface, space } from '@/theme';
import { Tappable, type TappableProps } from './Tappable';

interface PanelProps extends ViewProps {
  ref?: Ref<View>;
}

export function Panel({ style, ...rest }: PanelProps) {
  return <View {...rest} style={[styles.panel, style]} />;
}

/** A row of a list. */
export function TappablePanel({ style, ...rest }: TappableProps) {
  return <Tappable {...rest} style={[styles.panel, styles.row, style]} />;
}

const styles = StyleSheet.create({
  panel: { ...cardSurface, padding: space.l, gap: space.s },
  row: { paddingVertical: space.m, gap: space.xs },
});
