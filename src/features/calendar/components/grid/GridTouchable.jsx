import { StyleSheet } from 'react-native';

import { Touchable } from '../../../../components';
import { useGrid } from '../../hooks/useGrid';

/** A touch target as tall as its row. `frame` is its `left` and `width`. */
export function GridTouchable({ frame, onPress, style, ...props }) {
  const { isPressSuppressed } = useGrid();

  function handlePress() {
    if (!isPressSuppressed.get()) onPress();
  }

  return <Touchable onPress={handlePress} style={[styles.touchTarget, frame, style]} {...props} />;
}

const styles = StyleSheet.create({
  touchTarget: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
});
