import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Tests whether a line holds little text, because the screen is narrow or the text is large. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
