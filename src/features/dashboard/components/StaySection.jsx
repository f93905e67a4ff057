import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StayRow } from './StayRow';
import { Column, EmptyState, ListCard, Row, Text, TextButton } from '../../../components';
import { useIsFirstPaint } from '../../../hooks/useIsFirstPaint';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { sumAmounts } from '../../../utils/amounts';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/numberFormats';
import { describeEmptyList, getStayList } from '../stayLists';

const MAX_ROW_COUNT = 8;
// As many as fit below the tiles of a large phone.
const FIRST_PAINT_ROW_COUNT = 4;

/** The first rows of the selected list, and its totals. */
export function StaySection({ dashboard, listName, today, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = getStayList(dashboard, listName, useCurrentProperty());
  const rowCount = useIsFirstPaint() ? FIRST_PAINT_ROW_COUNT : MAX_ROW_COUNT;

  return (
    <Column role="group" aria-label={t(`dashboard.titles.${listName}`)} gap="sm">
      <ListCard style={styles.card}>
        {list.count === 0 && <EmptyList dashboard={dashboard} listName={listName} today={today} />}
        {list.stays.slice(0, rowCount).map((stay) => (
          <StayRow key={stay.id} stay={stay} list={list} actions={actions} />
        ))}
        {list.count > MAX_ROW_COUNT && (
          <TextButton
            label={t('dashboard.seeAll', { totalCount: list.count })}
            onPress={() => navigation.navigate('DashboardList', { date: dashboard.date, listName })}
          />
        )}
      </ListCard>
      {list.count > 0 && listName !== 'newestReservations' && (
        <ListTotals list={list} hasProgress={'completedCount' in list && dashboard.date <= today} />
      )}
    </Column>
  );
}

function ListTotals({ list: { name, stays, count, completedCount }, hasProgress }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const unpaidStays = stays.filter((stay) => stay.balance > 0 && !stay.paymentsUnknown);
  const dueAmount = sumAmounts(unpaidStays.map((stay) => stay.balance));
  return (
    <Row isSpread isWrapping style={styles.totals}>
      <Text variant="caption" color="textSecondary">
        {hasProgress
          ? t(`dashboard.progress.${name}`, { completedCount, totalCount: count })
          : t('reservations.count', { count })}
      </Text>
      {dueAmount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('dashboard.toCollect')}{' '}
          <Text variant="captionStrong">{formatMoney(dueAmount, currency)}</Text>
        </Text>
      )}
    </Row>
  );
}

const EMPTY_ICONS = {
  arrivals: 'bag-suitcase-outline',
  departures: 'logout',
  inHouse: 'bed-outline',
  newestReservations: 'book-open-page-variant-outline',
};

function EmptyList({ dashboard: { date, nextArrival }, listName, today }) {
  const { t } = useTranslation();

  function describeNextStep() {
    if (listName === 'departures') return null;
    if (!nextArrival) return listName === 'inHouse' ? null : t('dashboard.noArrivalsHint');
    const { arrival, unitName } = nextArrival;
    return arrival === shiftDate(today, 1)
      ? t('dashboard.nextArrivalTomorrow', { unitName })
      : t('dashboard.nextArrival', { date: formatDate(arrival, 'weekdayDayMonth'), unitName });
  }

  return (
    <EmptyState
      icon={EMPTY_ICONS[listName]}
      title={describeEmptyList(listName, date === today)}
      message={describeNextStep()}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  totals: { paddingHorizontal: spacing.xs },
});
