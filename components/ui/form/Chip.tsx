import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Tappable } from '@/components/base/Tappable';
import { colors, radius, space } from '@/theme';

export interface Option<Value> {
  value: Value;
  label: string;
  note?: string;
}

interface ChipProps {
  label: string;
  /** For a screen reader, when the label alone does not say what is being chosen. */
  spokenLabel?: string;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Chip({ label, spokenLabel = label, role, isChosen, style, onPress }: ChipProps) {
  const ink = isChosen ? 'onAccent' : 'ink';
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, style, isChosen && styles.chosen]}
    >
      {role === 'checkbox' && <Icon name={isChosen ? 'checkbox' : 'square-outline'} color={ink} />}
      <AppText
        kind="label"
        color={ink}
        style={role === 'checkbox' ? styles.besideBox : styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center' },
  besideBox: { flex: 1 },
});
