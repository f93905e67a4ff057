import { View } from 'react-native';

import { GridText } from './GridText';
import { createStyles } from '../../../../theme';
import { getSpanFrame } from '../../gridMetrics';
import { estimateTextWidth } from '../../gridText';
import { useGrid } from '../../hooks/useGrid';

const FONT_SIZE = 11;
const MIN_ARMS_WIDTH = 12;

/** Spans the consecutive nights of `run`, which share a minimum stay. Their cells name it too. */
export function MinStayBracket({ run }) {
  const styles = useStyles();
  const { t, dayWidth, textScale } = useGrid();
  const frame = getSpanFrame(run, dayWidth);
  const count = run.minStay;
  const text =
    [t('calendar.minStayLong', { count }), t('calendar.minStayShort', { count })].find(
      (candidate) =>
        estimateTextWidth(candidate, FONT_SIZE * textScale) + MIN_ARMS_WIDTH <= frame.width,
    ) ?? count;
  return (
    <View aria-hidden style={[styles.bracket, frame]}>
      {/* The text of a long run stays near its start, where it is in view. */}
      <View style={[styles.arm, styles.startArm, { maxWidth: dayWidth }]} />
      <GridText variant="small" color="textSecondary" style={styles.text}>
        {text}
      </GridText>
      <View style={[styles.arm, styles.endArm]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bracket: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: 2,
    flexDirection: 'row',
    gap: 2,
    pointerEvents: 'none',
  },
  text: { flexShrink: 0 },
  arm: { flex: 1, height: 5, marginTop: 3, borderBottomWidth: 1, borderColor: colors.textMuted },
  startArm: { borderLeftWidth: 1 },
  endArm: { borderRightWidth: 1 },
}));
