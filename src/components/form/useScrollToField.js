import { useCallback, useRef } from 'react';

/**
 * `scrollToField(fieldView)` scrolls the view of `scrollViewRef` until the field is `topMargin` points
 * below its top. `contentRef` is for the view at the top of its content, which contains the field.
 */
export function useScrollToField(topMargin) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const scrollToField = useCallback(
    (fieldView) => {
      fieldView?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - topMargin) });
      });
    },
    [topMargin],
  );
  return { scrollViewRef, contentRef, scrollToField };
}
