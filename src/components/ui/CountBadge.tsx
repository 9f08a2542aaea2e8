import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

import { Text } from './Text';

const BOUNCE_SCALE = 1.35;
const BOUNCE_TIMING = { duration: ANIMATION_DURATION_MS / 2 };

/** Sits on its parent's top right corner, and bounces when `count` increases. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const scale = useSharedValue(1);
  const previousCount = useRef(count);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count > previousCount.current) {
      scale.set(
        withSequence(withTiming(BOUNCE_SCALE, BOUNCE_TIMING), withTiming(1, BOUNCE_TIMING)),
      );
    }
    previousCount.current = count;
  }, [count, scale]);

  if (count === 0) return null;
  return (
    <View aria-hidden className="absolute -right-1 -top-1">
      <Animated.View style={animatedStyle}>
        <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1">
          <Text
            variant="caption"
            weight="bold"
            color="onAccent"
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {count}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
