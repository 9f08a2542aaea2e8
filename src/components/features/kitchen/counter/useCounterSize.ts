import { useWindowDimensions } from 'react-native';

/** Below this window height, a four-row keypad leaves too little room for an order. */
const MIN_MEDIUM_HEIGHT = 760;
const MIN_LARGE_SIZE = 600;

type CounterSize = 'compact' | 'medium' | 'large';

export function useCounterSize(): CounterSize {
  const { width, height, fontScale } = useWindowDimensions();
  const scaledHeight = height / fontScale;
  if (Math.min(width, scaledHeight) >= MIN_LARGE_SIZE) return 'large';
  return scaledHeight >= MIN_MEDIUM_HEIGHT ? 'medium' : 'compact';
}
