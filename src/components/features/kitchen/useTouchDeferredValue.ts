import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Longer than the interval between the two taps of a double tap. */
export const DOUBLE_TAP_GUARD_MS = 600;

/** Bounds the deferral, since a touch whose target unmounts reports no end. */
const TOUCH_TIMEOUT_MS = 10_000;

type TouchDeferredValue<Value> = {
  deferredValue: Value;
  scrollViewProps: Pick<
    ScrollViewProps,
    'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScrollBeginDrag' | 'onScrollEndDrag'
  >;
};

/**
 * Follows `value` after a delay, and not during a touch of the scroll view that receives
 * `scrollViewProps`. A list laid out from `deferredValue` therefore does not move during a press,
 * a drag or a double tap. `value` must be memoized.
 */
export function useTouchDeferredValue<Value>(value: Value): TouchDeferredValue<Value> {
  const [deferredValue, setDeferredValue] = useState(value);
  const [isTouching, setIsTouching] = useState(false);
  // Android cancels the touch when a drag begins.
  const [isDragging, setIsDragging] = useState(false);
  const isStale = deferredValue !== value;
  const delayMs = isTouching || isDragging ? TOUCH_TIMEOUT_MS : DOUBLE_TAP_GUARD_MS;
  const applyValue = useEffectEvent(() => setDeferredValue(value));

  useEffect(() => {
    if (!isStale) return;
    const timeoutId = setTimeout(() => applyValue(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [isStale, delayMs, deferredValue]);

  const scrollViewProps = useMemo(
    () => ({
      onTouchStart: () => setIsTouching(true),
      onTouchEnd: () => setIsTouching(false),
      onTouchCancel: () => setIsTouching(false),
      onScrollBeginDrag: () => setIsDragging(true),
      onScrollEndDrag: () => setIsDragging(false),
    }),
    [],
  );
  return { deferredValue, scrollViewProps };
}
