import { isValid, parseISO } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton, NewReservationButton, Row, Screen } from '../../../components';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { useCalendarMonthsQuery, useCalendarQuery } from '../../../queries/calendar';
import { useHasPermission } from '../../../session/currentProperty';
import { PropertyHeader } from '../../../session/PropertyHeader';
import { useToday } from '../../../session/useToday';
import { sizes } from '../../../theme';
import { formatDate, formatDateRange } from '../../../utils/dateFormats';
import { shiftMonth } from '../../../utils/dates';
import { SearchReservationsButton } from '../../reservations/components/SearchReservationsButton';
import { CalendarToolbar } from '../components/CalendarToolbar';
import { DaysView } from '../components/DaysView';
import { MonthView } from '../components/month/MonthView';
import { useCalendarView } from '../hooks/useCalendarView';

/** The route parameter `date` starts the grid on that day. */
export function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const canManageRates = useHasPermission('manage_rates');
  const today = useToday();
  const view = useCalendarView(today);
  useRequestedDate(navigation, route.params?.date, view.zoomInOnDate);
  const isMonthMode = view.mode === 'month';
  const daysQuery = useCalendarQuery(view);
  const monthsQuery = useCalendarMonthsQuery(view.startMonth, { enabled: isMonthMode });
  const query = isMonthMode ? monthsQuery : daysQuery;
  useRefetchOnFocus(query);
  const [scrolledMonthCount, setScrolledMonthCount] = useState(0);
  const rangeTexts = isMonthMode
    ? describeMonths(shiftMonth(view.startMonth, scrolledMonthCount), today)
    : describeDays(view);

  const actions = (
    <Row style={styles.actions}>
      {canManageRates && (
        <HeaderButton
          icon="playlist-edit"
          label={t('calendar.bulkEdit')}
          onPress={() => navigation.navigate('BulkEdit')}
        />
      )}
      <NewReservationButton arrival={view.page.startDate > today ? view.startDate : undefined} />
    </Row>
  );

  return (
    <Screen
      header={
        <PropertyHeader
          title={t('tabs.calendar')}
          left={
            <View style={canManageRates && styles.twoButtonWidth}>
              <SearchReservationsButton />
            </View>
          }
          right={actions}
        />
      }
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <CalendarToolbar view={view} today={today} {...rangeTexts} />
      {isMonthMode ? (
        <MonthView
          query={monthsQuery}
          view={view}
          today={today}
          onScrollToMonth={setScrolledMonthCount}
        />
      ) : (
        <DaysView query={daysQuery} view={view} today={today} />
      )}
    </Screen>
  );
}

/** Clears `date` once it is shown, because pressing the tab passes the parameters again. */
function useRequestedDate(navigation, date, showDate) {
  useEffect(() => {
    if (!date) return;
    if (isValid(parseISO(date))) showDate(date);
    navigation.setParams({ date: undefined });
  }, [navigation, date, showDate]);
}

function describeDays({ startDate, endDate }) {
  return {
    title: formatDateRange(startDate, endDate),
    label: formatDateRange(startDate, endDate, 'dayLongMonth'),
  };
}

/** Describes `month` and the next one, which fill the screen together. */
function describeMonths(month, today) {
  const nextMonth = shiftMonth(month, 1);
  const isThisYear = nextMonth.slice(0, 4) === today.slice(0, 4);
  const endText = formatDate(nextMonth, isThisYear ? 'month' : 'axisMonthYear');
  return {
    title: `${formatDate(month, 'month')} – ${endText}`,
    label: `${formatDate(month, 'monthYear')} – ${formatDate(nextMonth, 'monthYear')}`,
  };
}

const styles = StyleSheet.create({
  actions: { columnGap: 0 },
  // Keeps the title centred.
  twoButtonWidth: { width: 2 * sizes.touchTarget },
});
