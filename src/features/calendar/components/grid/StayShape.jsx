import { StyleSheet, View } from 'react-native';

import { Hatching } from './Hatching';
import { useTheme } from '../../../../theme';

/**
 * A bar behind its siblings. It leans `slant` points beyond `width`, into the departure day, so
 * back-to-back bars meet along a diagonal gap. A cut end extends past the edge of the page.
 * Android 9 and older ignore the skew, and draw the bar upright.
 */
export function StayShape({ status, width, height, slant, isStartCut, isEndCut }) {
  const backgroundColor = useTheme().colors.statusBars[status];
  const gap = slant / 3;
  // `left` and `right` are measured at half the height, where the skew causes no offset.
  const left = isStartCut ? -slant : slant / 2 + gap;
  const right = width + (isEndCut ? slant : slant / 2);
  const transform = [{ skewX: `${-Math.atan(slant / height)}rad` }];
  return (
    <View style={[styles.bar, { left, width: right - left, height, backgroundColor, transform }]}>
      {status === 'tentative' && (
        <Hatching width={right - left} height={height} color="optionHatching" lineWidth={3} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderRadius: 2, pointerEvents: 'none' },
});
