import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, and when a large text size leaves as little room for each word. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
