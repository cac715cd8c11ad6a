import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import { extendMark, type Mark, type Point } from '@/services/business/marks';
import type { Size } from '@/services/device/images';
import { MarkLayer } from './MarkLayer';

interface SketchPadProps extends Pick<Mark, 'tool' | 'color'> {
  label: string;
  marks: Mark[];
  pixels: Size;
  /** The size on screen, in points. */
  size: Size;
  /** What is drawn on. */
  children: ReactNode;
  onMark(mark: Mark): void;
}

export function SketchPad({
  label,
  tool,
  color,
  marks,
  pixels,
  size,
  children,
  onMark,
}: SketchPadProps) {
  // A store, because several touches can arrive between two renders.
  const [stroke] = useState(() => createStore<{ mark: Mark | null }>(() => ({ mark: null })));
  const drawing = useStore(stroke, ({ mark }) => mark);

  function pointAt({ x, y }: { x: number; y: number }): Point {
    const within = (value: number, edge: keyof Size) =>
      Math.round(Math.min(Math.max(value / size[edge], 0), 1) * pixels[edge]);
    return [within(x, 'width'), within(y, 'height')];
  }

  function finish() {
    const { mark } = stroke.getState();
    stroke.setState({ mark: null });
    // A mere tap makes a dot or places text, but no arrow or box.
    if (mark && (mark.points.length > 1 || tool === 'pen' || tool === 'text')) onMark(mark);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => stroke.setState({ mark: { tool, color, points: [pointAt(touch)] } }))
    .onUpdate((touch) =>
      stroke.setState(({ mark }) => ({ mark: mark && extendMark(mark, pointAt(touch)) })),
    )
    .onFinalize(finish);

  return (
    <GestureDetector gesture={pan}>
      <View role="img" aria-label={label} accessible collapsable={false} style={size}>
        <View aria-hidden style={styles.under}>
          {children}
        </View>
        <MarkLayer
          marks={drawing && tool !== 'text' ? [...marks, drawing] : marks}
          pixels={pixels}
          size={size}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  under: { flex: 1, pointerEvents: 'none' },
});
