import { View } from 'react-native';

import { Hatching } from './Hatching';
import { createStyles } from '../../../../theme';
import { BAR_HEIGHT } from '../../gridMetrics';

const TINTS = ['green', 'blue', 'amber', 'purple', 'grey'];

/** A tinted bar that fills the width of its parent. A cut end continues on another page. */
export function BarShape({ tint, hatchedWidth, isStartCut, isEndCut, style, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bar,
        styles[tint],
        hatchedWidth && styles.hatched,
        isStartCut && styles.cutStart,
        isEndCut && styles.cutEnd,
        style,
      ]}
    >
      {hatchedWidth && (
        <Hatching width={hatchedWidth} height={BAR_HEIGHT} color="optionHatching" lineWidth={3} />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    height: BAR_HEIGHT,
    marginHorizontal: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: 7,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  ...Object.fromEntries(
    TINTS.map((tint) => [
      tint,
      { backgroundColor: colors.tints[tint].background, borderColor: colors.barBorders[tint] },
    ]),
  ),
  hatched: {
    borderStyle: 'dashed',
    borderColor: colors.tints.blue.foreground,
    backgroundColor: colors.surface,
  },
  cutStart: { marginLeft: -1, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  cutEnd: { marginRight: -1, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
}));
