import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

import { Text } from './Text';

const THUMB_TRAVEL = 20;

type SwitchProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
};

export function Switch({ label, value, isDisabled = false, onChange }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={clsx('h-11 justify-center active:opacity-75', isDisabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'w-12 items-start rounded-full p-0.5',
          value ? 'bg-primary' : 'bg-neutralIndicator',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-onPrimary" />
        </Animated.View>
      </View>
    </Pressable>
  );
}

export function SwitchRow({
  description,
  ...switchProps
}: SwitchProps & { description: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-1 py-3">
      <View className="flex-1">
        <Text weight="semibold">{switchProps.label}</Text>
        <Text variant="small" color="textTertiary">
          {description}
        </Text>
      </View>
      <Switch {...switchProps} />
    </View>
  );
}
