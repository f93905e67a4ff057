import { memo } from 'react';
import { View } from 'react-native';

import { DayTrackLayer } from './DayTrack';
import { Icon } from '../../../../components';
import { createStyles } from '../../../../theme';
import { GROUP_ROW_HEIGHT, HEADER_HEIGHT } from '../../gridMetrics';
import { useGrid } from '../../hooks/useGrid';

/** The columns' lines and tints, drawn once behind all rows. An overscroll reveals the arrows. */
export const DayColumns = memo(function DayColumns() {
  const styles = useStyles();
  const { days, height } = useGrid();
  return (
    <DayTrackLayer style={{ maxHeight: HEADER_HEIGHT + GROUP_ROW_HEIGHT + height }}>
      {days.map(({ date, isToday, isWeekend }) => (
        <View
          key={date}
          style={[styles.column, isWeekend && styles.weekend, isToday && styles.today]}
        />
      ))}
      <Icon name="chevron-double-left" size={24} color="primary" style={styles.previousArrow} />
      <Icon name="chevron-double-right" size={24} color="primary" style={styles.nextArrow} />
    </DayTrackLayer>
  );
});

const useStyles = createStyles((colors) => ({
  column: { flex: 1, borderRightWidth: 1, borderRightColor: colors.border },
  weekend: { backgroundColor: colors.weekendColumn },
  today: { backgroundColor: colors.primarySubtle },
  previousArrow: { position: 'absolute', top: 15, left: -32 },
  nextArrow: { position: 'absolute', top: 15, right: -32 },
}));
