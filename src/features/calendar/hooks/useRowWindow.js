import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { findRowIndex, ROW_HEIGHT } from '../gridMetrics';

// The screen's header, the toolbar, the dates and the tab bar take at least this much of the safe area.
const MIN_CHROME_HEIGHT = 230;
const OVERSCAN_ROW_COUNT = 6;

/**
 * Virtualizes the rows of the grid. Their positions are known, so nothing is measured, and all of
 * them can share one horizontally scrolling parent, which a list component does not allow.
 *
 * `slots` are the `{ key, row }` to mount. A row that leaves hands its `key` to one that enters.
 * `listScroll` makes the list's offset and height readable on the UI thread.
 */
export function useRowWindow({ rows, rowTops }, hasOverscan) {
  const listRef = useAnimatedRef();
  const listHeight = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const handleLayout = (event) => listHeight.set(event.nativeEvent.layout.height);

  const [scrolledIndex, setScrolledIndex] = useState(0);
  useAnimatedReaction(
    () => findRowIndex(rowTops, scrollY.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setScrolledIndex, index);
    },
  );

  const topIndex = Math.min(scrolledIndex, rows.length - 1);
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const listMaxHeight = Math.max(safeHeight - MIN_CHROME_HEIGHT, ROW_HEIGHT);
  const visibleCount = Math.ceil(listMaxHeight / ROW_HEIGHT);
  const slotCount = visibleCount + 2 * OVERSCAN_ROW_COUNT;
  const overscanCount = hasOverscan ? OVERSCAN_ROW_COUNT : 0;
  const startIndex = Math.max(topIndex - overscanCount, 0);
  const slots = rows
    .slice(startIndex, topIndex + visibleCount + overscanCount)
    .map((row, index) => ({ key: (startIndex + index) % slotCount, row }));

  const listScroll = { listRef, listHeight, scrollY, handleScroll, handleLayout };
  return { listScroll, topRow: rows[topIndex], slots };
}
