import { FlashList } from '@shopify/flash-list';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { DAY_GAP, DAY_HEIGHT, MONTH_MARGIN, MonthSection } from './MonthSection';
import {
  QueryContent,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  TextButton,
} from '../../../../components';
import { useRefreshControl } from '../../../../hooks/useRefreshControl';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { createStyles, MAX_BAR_FONT_SCALE, spacing, useTheme } from '../../../../theme';
import { formatWeekday } from '../../../../utils/dateFormats';
import { getCurrencySymbol } from '../../../../utils/numberFormats';
import { GRID_BOTTOM_PADDING } from '../../gridMetrics';
import { buildHeatLevels } from '../../heatScale';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 30 };
const SKELETON_WEEK_COUNT = 11;

/** Returns the ISO numbers of the weekdays, in the order of the phone's week. */
function listWeekdays() {
  const startsOnSunday = getCalendars()[0].firstWeekday === 1;
  return startsOnSunday ? [7, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 7];
}

/** The months that `query` loads. `onScrollToMonth` takes the index of the first one in view. */
export function MonthView({ query, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.view}>
      <QueryContent query={query} skeleton={<MonthSkeleton />}>
        {(months) => <MonthList months={months} query={query} {...props} />}
      </QueryContent>
    </View>
  );
}

function MonthList({ months, query, view, today, onScrollToMonth }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const refreshControl = useRefreshControl(query.refetch);
  const weekdays = listWeekdays();
  const unitCount = Math.max(
    ...months.flatMap(({ days }) => days.map((day) => day.activeUnitCount)),
  );
  const heatLevels = buildHeatLevels(unitCount);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    return () => onScrollToMonth(0);
  }, [view.page, onScrollToMonth]);

  function loadNextMonths() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <>
      <HeatLegend levels={heatLevels} />
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'weekday')}
          </Text>
        ))}
      </View>
      <FlashList
        ref={listRef}
        data={months}
        keyExtractor={(month) => month.days[0].date}
        renderItem={({ item }) => (
          <MonthSection
            month={item}
            today={today}
            weekdays={weekdays}
            heatLevels={heatLevels}
            onPressDate={view.zoomInOnDate}
          />
        )}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && onScrollToMonth(first.index)
        }
        onEndReached={loadNextMonths}
        ListFooterComponent={<NextMonthsFooter query={query} />}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

function HeatLegend({ levels }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const currency = getCurrencySymbol(useCurrentProperty().currency);
  const swatches = [
    { label: t('calendar.full'), color: colors.primary },
    ...levels.map(({ label, colorIndex }) => ({ label, color: colors.heatScale[colorIndex] })),
  ];
  return (
    <Row isSpread isWrapping style={styles.legend}>
      <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('calendar.month.legend', { currency })}
      </Text>
      <Row aria-hidden style={styles.swatches}>
        {swatches.map(({ label, color }) => (
          <Row key={label} style={styles.swatchItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Row>
  );
}

function NextMonthsFooter({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return <TextButton label={t('calendar.month.showLater')} onPress={() => query.fetchNextPage()} />;
}

function MonthSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="45%" style={styles.skeletonLegend} />
      {Array.from({ length: SKELETON_WEEK_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={DAY_HEIGHT} />
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  view: { flex: 1, backgroundColor: colors.surface },
  legend: {
    paddingHorizontal: MONTH_MARGIN,
    paddingVertical: 6,
    rowGap: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  swatches: { columnGap: 6 },
  swatchItem: { columnGap: 3 },
  swatch: {
    width: 10,
    height: 10,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  weekdays: { flexDirection: 'row', paddingHorizontal: MONTH_MARGIN, paddingVertical: 6 },
  weekday: { flex: 1 },
  list: { paddingBottom: GRID_BOTTOM_PADDING },
  spinner: { padding: spacing.md },
  skeleton: { padding: MONTH_MARGIN, gap: DAY_GAP },
  skeletonLegend: { marginBottom: spacing.xl },
}));
