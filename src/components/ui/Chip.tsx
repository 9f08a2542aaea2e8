import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ChipProps = Pick<ViewProps, 'onLayout' | 'accessibilityLabel'> & {
  label: string;
  onPress: () => void;
  /** `radio` for one of a group, `checkbox` for any of a group, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  badgeCount?: number;
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** A 38-point pill inside a 44-point touch target, so wrapped rows need only `gap-x-2`. */
export function Chip({
  label,
  onPress,
  role = 'radio',
  icon,
  badgeCount,
  isSelected = false,
  isDisabled = false,
  accessibilityLabel,
  onLayout,
}: ChipProps): ReactNode {
  const unselectedColor = isDisabled ? 'neutralIndicator' : 'textSecondary';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLayout={onLayout}
      className="py-[3px] active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="small"
          weight="semibold"
          color={color}
          numberOfLines={1}
          className="max-w-60"
        >
          {label}
        </Text>
        {badgeCount !== undefined && (
          <View className="absolute -top-1 left-0 right-0">
            <CountBadge count={badgeCount} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
