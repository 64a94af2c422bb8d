import { useWindowDimensions } from 'react-native';

/** Below this window width, divided by the font scale, a word needs the full width of a row. */
const MIN_SCALED_WINDOW_WIDTH = 240;

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
