import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

const SLIDE_TIMING = { duration: ANIMATION_DURATION_MS };
const DISMISS_DRAG_DISTANCE = 80;

type SheetAnimation = {
  panelStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  dismissSheet: () => void;
};

/** Slides a sheet in on mount. `dismissSheet` and a long drag slide it out, then call `onClose`. */
export function useSheetAnimation(
  onClose: () => void,
  onDismissAttempt?: () => void,
): SheetAnimation {
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  function dismissSheet(): void {
    if (onDismissAttempt) {
      offset.set(withTiming(0, SLIDE_TIMING));
      onDismissAttempt();
      return;
    }
    offset.set(
      withTiming(windowHeight, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) dismissSheet();
      else offset.set(withTiming(0, SLIDE_TIMING));
    });

  return { panelStyle, backdropStyle, dragGesture, dismissSheet };
}
