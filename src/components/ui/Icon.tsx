import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
