import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { pathOf, type Mark } from '@/services/business/marks';
import type { Size } from '@/services/device/images';
import { colors, fonts } from '@/theme';

// As shares of the picture's long edge, so that marks look the same on any photo.
const STROKE = 1 / 130;
const LETTER_HEIGHT = 1 / 20;
const LETTER_WIDTH_TO_HEIGHT = 0.62;

interface MarkShapeProps {
  mark: Mark;
  pixels: Size;
}

const MarkShape = memo(function MarkShape({ mark, pixels }: MarkShapeProps) {
  const longEdge = Math.max(pixels.width, pixels.height);
  const stroke = longEdge * STROKE;
  if (!mark.text) {
    return (
      <Path
        d={pathOf(mark, stroke)}
        stroke={mark.color}
        strokeWidth={stroke}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    );
  }

  // Text shrinks and moves inwards rather than run off the edge.
  const widthInHeights = mark.text.length * LETTER_WIDTH_TO_HEIGHT;
  const fontSize = Math.min(longEdge * LETTER_HEIGHT, pixels.width / widthInHeights);
  const [x, y] = mark.points[0] ?? [0, 0];
  const letters = {
    x: Math.min(x, pixels.width - fontSize * widthInHeights),
    y: Math.max(y, fontSize),
    fontSize,
    fontFamily: fonts.bold,
  };
  return (
    <G>
      <Text {...letters} stroke={colors.night} strokeWidth={fontSize / 7} strokeLinejoin="round">
        {mark.text}
      </Text>
      <Text {...letters} fill={mark.color}>
        {mark.text}
      </Text>
    </G>
  );
});

interface MarkLayerProps {
  marks: Mark[];
  pixels: Size;
  /** The size on screen, in points. */
  size: Size;
}

export function MarkLayer({ marks, pixels, size }: MarkLayerProps) {
  return (
    <Svg {...size} viewBox={`0 0 ${pixels.width} ${pixels.height}`} style={styles.layer}>
      {marks.map((mark, index) => (
        <MarkShape key={index} mark={mark} pixels={pixels} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
});
