import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
  columns: number;
  gap: number;
  children: ReactNode;
}

/**
 * Cells of equal width. The gap is padding, so that percentages add up and a short row stays in
 * line.
 */
export function Grid({ columns, gap, children }: GridProps) {
  const cell = { width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 } as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (
        <View style={cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
