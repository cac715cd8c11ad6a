import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, sizes, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Admins name an app's icon, and may name one that does not exist. */
export function iconNamed(name: string): IconName {
  return Object.hasOwn(Ionicons.glyphMap, name) ? (name as IconName) : 'apps-outline';
}

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'accent', size = sizes.icon }: IconProps) {
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
