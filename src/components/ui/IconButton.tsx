import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  plain: 'h-11 w-11 rounded-full',
  primary: 'h-11 w-11 rounded-full bg-primary',
  surface: 'h-11 w-11 rounded-full bg-surface shadow-card',
  muted: 'h-11 w-11 rounded-control bg-surfaceMuted',
  outlined: 'h-12 w-12 rounded-control border border-border bg-surface',
};

const DISABLED_PRIMARY_CLASS = 'h-11 w-11 rounded-full bg-surfaceMuted';

type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  badgeCount,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center active:opacity-60',
        isDisabled && variant === 'primary' ? DISABLED_PRIMARY_CLASS : VARIANT_CLASSES[variant],
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={isDisabled ? 'neutralIndicator' : color} />
      )}
      {badgeCount !== undefined && <CountBadge count={badgeCount} />}
    </Pressable>
  );
}
