import { useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Makes a list's vertical offset and height readable on the UI thread. */
export function useListScroll() {
  const listRef = useAnimatedRef();
  const listHeight = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const handleLayout = (event) => listHeight.set(event.nativeEvent.layout.height);
  return { listRef, listHeight, scrollY, handleScroll, handleLayout };
}
