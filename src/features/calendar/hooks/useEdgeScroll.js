import { clamp, scrollTo, useFrameCallback } from 'react-native-reanimated';

import { GRID_BOTTOM_PADDING } from '../gridMetrics';
import { useGrid } from './useGrid';

const EDGE_SIZE = 28;
const MIN_TRANSLATION = 16;
const POINTS_PER_MS = 0.3;

// Returns 0 unless `translation` points to the nearby edge, so that a long press alone does not
// scroll.
function getScrollDirection(position, translation, viewportSize) {
  'worklet';
  if (position < EDGE_SIZE && translation < -MIN_TRANSLATION) return -1;
  return position > viewportSize - EDGE_SIZE && translation > MIN_TRANSLATION ? 1 : 0;
}

/** Scrolls the grid while the touch of `drag` is at an edge of the visible cells. */
export function useEdgeScroll(drag, touch, { listRef, listHeight, scrollY }) {
  const { scrollX, maxScrollX, viewportWidth, height } = useGrid();
  const isDropped = Boolean(drag.fixedTarget);
  const contentHeight = height + GRID_BOTTOM_PADDING;

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (isDropped) return;
    const { x, y, translationX, translationY } = touch.get();
    const distance = (timeSincePreviousFrame ?? 0) * POINTS_PER_MS;

    const directionX = getScrollDirection(x, translationX, viewportWidth);
    if (directionX !== 0) scrollX.set(clamp(scrollX.get() + directionX * distance, 0, maxScrollX));

    const directionY = getScrollDirection(y, translationY, listHeight.get());
    if (directionY !== 0) {
      const maxScrollY = Math.max(0, contentHeight - listHeight.get());
      scrollTo(listRef, 0, clamp(scrollY.get() + directionY * distance, 0, maxScrollY), false);
    }
  });
}
