import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True where a full-size picture would push the content below it out of view. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
