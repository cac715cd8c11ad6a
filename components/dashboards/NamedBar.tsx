import { G, Rect, Text } from 'react-native-svg';
import { colors, fonts, space, textStyles } from '@/theme';

const { fontSize } = textStyles.note;
const POINTS_A_LETTER = 0.52 * fontSize;

interface NamedBarProps {
  box: { x: number; y: number; width: number; height: number };
  name: string;
  figure: string;
  chartWidth: number;
}

export function shortened(label: string, letters: number): string {
  return label.length > letters ? `${label.slice(0, letters - 1)}…` : label;
}

/** A sideways bar under its name and figure, so that a long name has the chart's whole width. */
export function NamedBar({
  box: { x, y, width, height },
  name,
  figure,
  chartWidth,
}: NamedBarProps) {
  const line = { y: y - space.xs - space.hair, fontSize, fill: colors.ink };
  return (
    <G>
      <Text {...line} x={space.m} fontFamily={fonts.regular}>
        {shortened(name, Math.floor(chartWidth / POINTS_A_LETTER) - figure.length - 4)}
      </Text>
      <Text {...line} x={chartWidth - space.m} textAnchor="end" fontFamily={fonts.bold}>
        {figure}
      </Text>
      <Rect x={x} y={y} width={width} height={height} rx={space.xs} fill={colors.accent} />
    </G>
  );
}
