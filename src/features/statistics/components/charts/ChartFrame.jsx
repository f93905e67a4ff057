import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/**
 * Renders `children(width)` as one image with the text `summary`. `onTouch(x, width, isTap)` is
 * called for a tap, and for each step of a horizontal drag.
 */
export function ChartFrame({ height, summary, onTouch, children }) {
  const [width, setWidth] = useState(0);
  const handleDrag = ({ x }) => onTouch?.(x, width, false);
  const panGesture = usePanGesture({
    disableReanimated: true,
    enabled: Boolean(onTouch),
    // A drag that starts vertically scrolls the screen instead.
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: handleDrag,
    onUpdate: handleDrag,
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: ({ x }) => onTouch?.(x, width, true),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && children(width)}
      </View>
    </GestureDetector>
  );
}
