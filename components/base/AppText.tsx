import { Text, type TextProps } from 'react-native';
import { colors, textStyles, type ColorName } from '@/theme';

interface AppTextProps extends TextProps {
  kind?: keyof typeof textStyles;
  color?: ColorName;
}

export function AppText({
  kind = 'body',
  color = kind === 'note' ? 'mutedInk' : 'ink',
  style,
  ...rest
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[textStyles[kind], { color: colors[color] }, style]}
    />
  );
}
