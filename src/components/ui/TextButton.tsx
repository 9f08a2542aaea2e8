import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './Text';

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function TextButton({
  label,
  onPress,
  color = 'infoText',
  isDisabled = false,
  accessibilityLabel,
  className,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('min-h-11 min-w-11 items-center justify-center active:opacity-60', className)}
    >
      <Text variant="small" weight="semibold" color={isDisabled ? 'textTertiary' : color}>
        {label}
      </Text>
    </Pressable>
  );
}
