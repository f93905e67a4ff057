import { getISODay, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text, Touchable } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { createStyles, fonts, MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';
import { formatMoney, formatPercentage } from '../../../../utils/numberFormats';
import { estimateTextWidth } from '../../gridText';
import { CellPrice } from '../CellPrice';

export const MONTH_MARGIN = 12;
export const DAY_GAP = 3;
export const DAY_HEIGHT = 47;
const DAY_PADDING = 4;
const COUNT_FONT_SIZE = 14;
const SUFFIX_FONT_SIZE = 11;
// With fewer empty cells before the first day, the month's title gets a row of its own.
const MIN_TITLE_CELL_COUNT = 3;

/** One CalendarMonth as weeks. `weekdays` are the ISO numbers of its columns. */
export function MonthSection({ month: { days, occupancyPct }, weekdays, ...dayProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency } = useCurrentProperty();
  const { width } = useWindowDimensions();
  // Rounded down, so that seven days never wrap.
  const dayWidth = Math.floor((10 * (width - 2 * MONTH_MARGIN - 6 * DAY_GAP)) / 7 - 1) / 10;
  const emptyCellCount = weekdays.indexOf(getISODay(parseISO(days[0].date)));
  const emptyWidth = emptyCellCount * (dayWidth + DAY_GAP) - DAY_GAP;
  const isTitleInline = emptyCellCount >= MIN_TITLE_CELL_COUNT;

  return (
    <View style={styles.month}>
      <View style={[styles.title, { width: isTitleInline ? emptyWidth : '100%' }]}>
        <Text role="heading" variant="section" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatDate(days[0].date, 'monthYear')}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('calendar.month.booked', { percentage: formatPercentage(occupancyPct, 0) })}
        </Text>
      </View>
      {!isTitleInline && emptyCellCount > 0 && <View style={{ width: emptyWidth }} />}
      {days.map((day, index) => (
        <MonthDay key={index} day={day} width={dayWidth} currency={currency} t={t} {...dayProps} />
      ))}
    </View>
  );
}

/** A night without a free unit and without a sold one is closed or blocked, and not "full". */
function getAppearance({ date, freeUnitCount, soldUnitCount }, today, heatLevels, colors) {
  const muted = { backgroundColor: colors.surfaceMuted, color: 'textMuted' };
  if (date < today) return { ...muted, isPast: true };
  if (freeUnitCount === 0) {
    return soldUnitCount > 0
      ? { backgroundColor: colors.primary, color: 'onPrimary', isFull: true }
      : muted;
  }
  const { colorIndex } = heatLevels.findLast(({ minCount }) => minCount <= freeUnitCount);
  const isOutlined = colorIndex === colors.heatScale.length - 1;
  return {
    backgroundColor: colors.heatScale[colorIndex],
    color: isOutlined ? 'text' : 'onHeat',
    isOutlined,
  };
}

function MonthDay({ day, width, today, heatLevels, currency, t, onPressDate }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { date, freeUnitCount, lowestPrice } = day;
  const appearance = getAppearance(day, today, heatLevels, colors);
  const { backgroundColor, color, isPast, isFull, isOutlined } = appearance;
  const isToday = date === today;
  const textWidth = width - 2 * DAY_PADDING;
  const suffix = ` ${t('calendar.freeSuffix')}`;
  // A narrow "1" must not be the only count with a suffix.
  const hasSuffix =
    estimateTextWidth(String(Math.max(freeUnitCount, 2)), COUNT_FONT_SIZE) +
      estimateTextWidth(suffix, SUFFIX_FONT_SIZE) <=
    textWidth;
  const details = [
    isFull ? t('calendar.full') : t('calendar.freeCount', { count: freeUnitCount }),
    lowestPrice && t('calendar.month.fromPrice', { price: formatMoney(lowestPrice, currency) }),
  ];
  const label = [
    formatDate(date, 'full'),
    ...(isPast ? [] : details),
    isToday && t('common.today'),
  ];
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: 1 };

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      accessibilityHint={t('calendar.dayHint')}
      onPress={() => onPressDate(date)}
      style={[styles.day, isOutlined && styles.outlined, { width, backgroundColor }]}
    >
      <Text variant="small" {...textProps} style={[styles.date, isToday && styles.todayDate]}>
        {isToday && estimateTextWidth(t('common.today'), 11) < textWidth
          ? t('common.today')
          : Number(date.slice(-2))}
      </Text>
      {!isPast && (
        <Text variant="label" {...textProps} style={isFull ? styles.full : styles.count}>
          {isFull ? t('calendar.full') : freeUnitCount}
          {!isFull && hasSuffix && (
            <Text variant="small" {...textProps}>
              {suffix}
            </Text>
          )}
        </Text>
      )}
      {!isPast && lowestPrice && <CellPrice price={lowestPrice} width={textWidth} color={color} />}
      {isToday && <View style={styles.todayFrame} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: DAY_GAP,
    paddingHorizontal: MONTH_MARGIN,
    paddingBottom: spacing.md,
  },
  title: { paddingLeft: DAY_PADDING, paddingBottom: 2, justifyContent: 'center' },
  day: {
    minHeight: DAY_HEIGHT,
    paddingHorizontal: DAY_PADDING - 1,
    paddingBottom: 1,
    alignItems: 'flex-start',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  outlined: { borderColor: colors.borderStrong },
  date: { alignSelf: 'flex-end', marginTop: 1 },
  todayDate: { fontFamily: fonts.bold },
  todayFrame: {
    position: 'absolute',
    inset: -3,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  count: { fontFamily: fonts.bold, fontSize: COUNT_FONT_SIZE, lineHeight: 16 },
  full: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: -0.2 },
}));
