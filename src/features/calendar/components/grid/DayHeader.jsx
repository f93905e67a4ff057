import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayTrack } from './DayTrack';
import { GridText } from './GridText';
import { Icon, Sheet, Touchable } from '../../../../components';
import { createStyles, fonts, radii } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { formatPercentage } from '../../../../utils/numberFormats';
import { HEADER_HEIGHT } from '../../gridMetrics';
import { useGrid } from '../../hooks/useGrid';
import { Legend } from '../sheets/Legend';

const DAY_BADGE_SIZE = 26;

export function DayHeader({ mountedColumnCount, onPressDate }) {
  const styles = useStyles();
  const { days, unitColumnWidth } = useGrid();
  return (
    <View style={styles.header}>
      <View style={[styles.corner, { width: unitColumnWidth }]}>
        <LegendButton />
      </View>
      <DayTrack>
        {days.slice(0, mountedColumnCount).map((day, column) => (
          <DayHeading key={column} day={day} onPressDate={onPressDate} />
        ))}
      </DayTrack>
    </View>
  );
}

const DayHeading = memo(function DayHeading({ day, onPressDate }) {
  const { date, label, occupancyPct, isToday } = day;
  const styles = useStyles();
  const { t, dayWidth, isCompact } = useGrid();
  const occupancy = formatPercentage(occupancyPct, 0);
  const badgeSize = Math.min(DAY_BADGE_SIZE, dayWidth - 1);
  return (
    <Touchable
      aria-label={t(isToday ? 'calendar.todayLabel' : 'calendar.dayLabel', {
        date: label,
        occupancy,
      })}
      accessibilityHint={t('calendar.dayHint')}
      onPress={() => onPressDate(date)}
      style={[styles.day, { width: dayWidth }]}
    >
      <GridText variant="caption" color="textMuted">
        {formatDate(date, isCompact ? 'weekdayInitial' : 'weekday')}
      </GridText>
      <View
        style={[styles.badge, { width: badgeSize, height: badgeSize }, isToday && styles.today]}
      >
        <GridText variant="title" color={isToday ? 'onPrimary' : 'text'} style={styles.dayNumber}>
          {formatDate(date, 'day')}
        </GridText>
      </View>
      <GridText variant="small" color="textMuted">
        {isCompact ? Math.round(occupancyPct) : occupancy}
      </GridText>
    </Touchable>
  );
});

function LegendButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('calendar.legend.title');
  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsOpen(true)} style={styles.button}>
        <Icon name="information-outline" color="textMuted" />
        <GridText variant="small" color="textMuted">
          {title}
        </GridText>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Legend />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});

const useStyles = createStyles((colors) => ({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  corner: { borderRightWidth: 1, borderRightColor: colors.border },
  day: { paddingVertical: 4, alignItems: 'center', justifyContent: 'space-evenly' },
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  today: { backgroundColor: colors.primary },
  dayNumber: { fontFamily: fonts.bold },
}));
