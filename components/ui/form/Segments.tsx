import { ScrollView, StyleSheet } from 'react-native';
import { cardSurface, colors, sizes, space } from '@/theme';
import { Chip, type Option } from './Chip';

interface SegmentsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice out of a few, in a single line that scrolls when its words do not fit. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.line}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, options.length === 2 && styles.half]}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { ...cardSurface, flexGrow: 0, flexShrink: 0 },
  line: { flexGrow: 1, padding: space.xs },
  half: { minWidth: sizes.segment },
  segment: { paddingHorizontal: space.s, backgroundColor: colors.card },
});
