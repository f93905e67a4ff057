import { useLayoutEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '../../../device/haptics';

const OVERSCROLL_RESISTANCE = 0.5;
const PAGE_TURN_OVERSCROLL = 36;
const SLIDE_DISTANCE = 96;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** Scrolls the days sideways on the UI thread. Pulling past either end turns the page. */
export function useGridSwipe({ page, turnPage }, maxScrollX, suppressPress) {
  const scrollX = useSharedValue(0);

  useLayoutEffect(() => {
    const initialScrollX = page.opensAtEnd ? maxScrollX : 0;
    scrollX.set(initialScrollX - page.direction * SLIDE_DISTANCE);
    scrollX.set(withTiming(initialScrollX, SLIDE_TIMING));
  }, [scrollX, page, maxScrollX]);

  function continueOnPage(direction) {
    playSelectionHaptic();
    turnPage(direction, { opensAtEnd: direction < 0 });
  }

  const swipeGesture = usePanGesture({
    // Below the 10 pt at which the list's own scrolling would take the touch.
    activeOffsetX: [-8, 8],
    failOffsetY: [-10, 10],
    onBegin: () => {
      'worklet';
      // A touch stops a fling, so that the cells do not drift under a long press.
      if (scrollX.get() > 0 && scrollX.get() < maxScrollX) cancelAnimation(scrollX);
    },
    onActivate: () => {
      'worklet';
      cancelAnimation(scrollX);
    },
    onUpdate: ({ changeX }) => {
      'worklet';
      const isOverscrolled = scrollX.get() < 0 || scrollX.get() > maxScrollX;
      scrollX.set(scrollX.get() - changeX * (isOverscrolled ? OVERSCROLL_RESISTANCE : 1));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      suppressPress();
      const boundedScrollX = clamp(scrollX.get(), 0, maxScrollX);
      const overscroll = scrollX.get() - boundedScrollX;
      if (overscroll === 0) {
        scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, maxScrollX] }));
      } else if (Math.abs(overscroll) >= PAGE_TURN_OVERSCROLL && !canceled) {
        scheduleOnRN(continueOnPage, Math.sign(overscroll));
      } else {
        scrollX.set(withTiming(boundedScrollX, SLIDE_TIMING));
      }
    },
  });

  return { scrollX, swipeGesture };
}
