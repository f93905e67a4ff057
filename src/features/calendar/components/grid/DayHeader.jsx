import { memo, useState } from 'react';
import { View } from 'react-native';

import { DayTrack } from './DayTrack';
import { GridText } from './GridText';
import { GroupCounts, GroupHeading } from './GroupRow';
import { Icon, Sheet, Touchable } from '../../../../components';
import { createStyles, fonts } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { formatPercentage } from '../../../../utils/numberFormats';
import { HEADER_HEIGHT } from '../../gridMetrics';
import { useGrid, useMountedColumnCount } from '../../hooks/useGrid';
import { Legend } from '../sheets/Legend';

/** The dates with their occupancy, and the row of `group`, whose units are at the top of the list. */
export const DayHeader = memo(function DayHeader({ group, onPressDate }) {
  const styles = useStyles();
  const { days, unitColumnWidth } = useGrid();
  return (
    <View style={styles.header}>
      <View style={{ width: unitColumnWidth }}>
        <LegendButton />
        <GroupHeading group={group} />
      </View>
      <DayTrack>
        <View style={styles.days}>
          {days.slice(0, useMountedColumnCount()).map((day, column) => (
            <DayHeading key={column} day={day} onPressDate={onPressDate} />
          ))}
        </View>
        <GroupCounts group={group} />
      </DayTrack>
    </View>
  );
});

const DayHeading = memo(function DayHeading({ day, onPressDate }) {
  const { date, label, occupancyPct, freeUnitCount, isToday } = day;
  const styles = useStyles();
  const { t, dayWidth, isCompact } = useGrid();
  const margin = isCompact ? 1 : 3;
  const occupancy = formatPercentage(occupancyPct, 0);
  const detailColor = isToday ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      aria-label={t(isToday ? 'calendar.todayLabel' : 'calendar.dayLabel', {
        date: label,
        occupancy,
        freeUnits: t('calendar.freeCount', { count: freeUnitCount }),
      })}
      accessibilityHint={t('calendar.dayHint')}
      hitSlop={margin}
      onPress={() => onPressDate(date)}
      style={[
        styles.day,
        isToday && styles.today,
        { width: dayWidth - 2 * margin, marginHorizontal: margin },
      ]}
    >
      <GridText variant="small" color={detailColor}>
        {formatDate(date, isCompact ? 'weekdayInitial' : 'weekday')}
      </GridText>
      <GridText variant="title" color={isToday ? 'onPrimary' : 'text'} style={styles.dayNumber}>
        {Number(date.slice(-2))}
      </GridText>
      <GridText variant="small" color={detailColor}>
        {isCompact ? Math.round(occupancyPct) : occupancy}
      </GridText>
    </Touchable>
  );
});

function LegendButton() {
  const styles = useStyles();
  const { t, channels, isCompact } = useGrid();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('calendar.legend.title');
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsOpen(true)} style={styles.legendButton}>
        <Icon name="information-outline" size={isCompact ? 18 : 14} color="textMuted" />
        {!isCompact && (
          <GridText variant="small" color="textMuted">
            {title}
          </GridText>
        )}
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Legend channels={channels} />
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row' },
  legendButton: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  days: { height: HEADER_HEIGHT, flexDirection: 'row' },
  day: { marginVertical: 2, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  today: { backgroundColor: colors.primary },
  dayNumber: { alignSelf: 'stretch', textAlign: 'center', fontFamily: fonts.bold, lineHeight: 17 },
}));
