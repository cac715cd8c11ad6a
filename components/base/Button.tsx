import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';

const LOOKS = { main: tones.filled, quiet: tones.accent, danger: tones.bad };

export interface ButtonProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a `ButtonRow` with others. */
  grows?: boolean;
  onPress(): unknown;
}

export function Button({
  label,
  icon,
  look = 'main',
  isBusy,
  disabled,
  grows,
  onPress,
}: ButtonProps) {
  const { ink, surface } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, grows && styles.grows, surface]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <AppText kind="strong" color={ink} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Buttons side by side, or one above the other when their words do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return <Row wraps>{children}</Row>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  grows: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
