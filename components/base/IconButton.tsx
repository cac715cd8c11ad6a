import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  count?: number;
  disabled?: boolean;
  onPress(): unknown;
}

export function IconButton({
  icon,
  label,
  color,
  fill,
  count = 0,
  disabled,
  onPress,
}: IconButtonProps) {
  return (
    <Tappable
      aria-label={count > 0 ? `${label} (${count})` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText kind="tag" color="onAccent" maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  badge: {
    position: 'absolute',
    top: space.hair,
    right: 0,
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.bad,
  },
});
