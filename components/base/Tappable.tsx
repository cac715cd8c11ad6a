import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** The base of every control: large enough for a glove, and dimmed while pressed. */
export function Tappable({ style, disabled, onPress, ...rest }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
