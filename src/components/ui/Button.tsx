import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  tonal: { className: 'bg-info', color: 'infoText' },
  neutral: { className: 'bg-surfaceMuted', color: 'text' },
  success: { className: 'bg-successSolid', color: 'onPrimary' },
  danger: { className: 'bg-dangerSolid', color: 'onPrimary' },
  dangerTonal: { className: 'bg-danger', color: 'dangerText' },
} as const;

const DISABLED_APPEARANCE = { className: 'bg-surfaceMuted', color: 'textTertiary' } as const;

const SIZES = {
  small: { className: 'min-h-11 px-4', textVariant: 'body' },
  medium: { className: 'min-h-[52px] px-[18px]', textVariant: 'body' },
  large: { className: 'min-h-[60px] px-[18px]', textVariant: 'title' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Text at the trailing edge, such as a total. */
  detail?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  detail,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { color, className: colorClass } = isDisabled ? DISABLED_APPEARANCE : VARIANTS[variant];
  const { textVariant, className: sizeClass } = SIZES[size];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-75',
        colorClass,
        sizeClass,
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={textVariant}
        weight="semibold"
        color={color}
        className={detail === undefined ? 'shrink text-center' : 'flex-1 text-left'}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
      {detail !== undefined && (
        <Text variant={textVariant} weight="semibold" color={color} isTabular>
          {detail}
        </Text>
      )}
    </Pressable>
  );
}
