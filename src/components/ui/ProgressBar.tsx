import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

type ProgressBarProps = { ratio: number; color?: ColorName };

/** A decorative bar filled to `ratio` (0 to 1). The text beside it carries the value. */
export function ProgressBar({ ratio, color = 'primary' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%`, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-surfaceMuted">
      <Animated.View
        style={[{ backgroundColor: colors[color], borderRadius: RADII.control }, fillStyle]}
      />
    </View>
  );
}
