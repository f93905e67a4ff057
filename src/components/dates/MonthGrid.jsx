import { useCalendar } from '@marceloterreiro/flash-calendar';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, sizes } from '../../theme';
import { formatDate } from '../../utils/dateFormats';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const SUNDAY = 1;
const DAY_SIZE = 40;
const WEEKDAY_ROW_HEIGHT = 24;

/** The height of a month of six weeks. */
export const MONTH_GRID_HEIGHT = WEEKDAY_ROW_HEIGHT + 6 * sizes.touchTarget;

/**
 * The days of `month`, with `startDate` to `endDate` highlighted. Either can be null. `fullDates`
 * are struck through, but can be chosen. `getHighlight(date)` returns the two dates for one day, to
 * highlight several ranges.
 */
export function MonthGrid({
  month,
  today,
  startDate,
  endDate,
  minDate,
  maxDate,
  fullDates = [],
  getHighlight = () => ({ startDate, endDate }),
  onDayPress,
}) {
  const styles = useStyles();
  const { weeksList } = useCalendar({
    calendarMonthId: month,
    calendarMinDateId: minDate,
    calendarMaxDateId: maxDate,
    calendarFirstDayOfWeek: getCalendars()[0].firstWeekday === SUNDAY ? 'sunday' : 'monday',
  });

  return (
    <View>
      <View aria-hidden style={styles.weekdayRow}>
        {weeksList[0].map((day) => (
          <Text key={day.id} variant="caption" color="textMuted" isCentered style={styles.weekday}>
            {formatDate(day.id, 'weekday')}
          </Text>
        ))}
      </View>
      {weeksList.map((week) => (
        <View key={week[0].id} style={styles.week}>
          {week.map((day) =>
            day.isDifferentMonth ? (
              <View key={day.id} style={styles.cell} />
            ) : (
              <DayCell
                key={day.id}
                day={day}
                isToday={day.id === today}
                isFull={fullDates.includes(day.id)}
                {...getHighlight(day.id)}
                onPress={() => onDayPress(day.id)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({ day, isToday, isFull, startDate, endDate, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEndpoint = day.id === startDate || day.id === endDate;
  const isInRange = Boolean(endDate) && startDate <= day.id && day.id <= endDate;
  const freeColor = isInRange ? 'green' : 'text';
  const unselectedColor = isFull ? 'red' : freeColor;
  const date = formatDate(day.id, 'full');
  return (
    <Touchable
      role="checkbox"
      aria-label={isFull ? t('datePicker.fullDate', { date }) : date}
      aria-checked={isEndpoint || isInRange}
      disabled={day.isDisabled}
      onPress={onPress}
      style={[styles.cell, day.isDisabled && styles.disabled]}
    >
      {isInRange && (
        <View
          style={[
            styles.band,
            day.id === startDate && styles.bandStart,
            day.id === endDate && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.day, isToday && styles.today, isEndpoint && styles.endpoint]}>
        <Text
          variant={isEndpoint || isToday ? 'title' : 'body'}
          color={isEndpoint ? 'onPrimary' : unselectedColor}
          style={isFull && styles.full}
        >
          {day.date.getDate()}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  weekdayRow: { flexDirection: 'row', height: WEEKDAY_ROW_HEIGHT },
  weekday: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  full: { textDecorationLine: 'line-through' },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: DAY_SIZE,
    backgroundColor: colors.tints.green.background,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary },
}));
