import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, radius, sizes, space, textStyles } from '@/theme';

interface TextBoxProps extends TextInputProps {
  label: string;
}

export function TextBox({ label, style, ...rest }: TextBoxProps) {
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.mutedInk}
      {...rest}
      style={[inputOutline, styles.text, rest.readOnly && styles.readOnly, style]}
    />
  );
}

export const inputOutline = {
  minHeight: sizes.target,
  paddingHorizontal: space.m,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radius.control,
  backgroundColor: colors.card,
} as const;

const styles = StyleSheet.create({
  text: {
    paddingVertical: space.m,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
  },
  readOnly: { backgroundColor: colors.page, borderColor: colors.line },
});
