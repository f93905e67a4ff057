import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AccessoryRow,
  BackButton,
  Card,
  ChannelMark,
  Column,
  EmptyState,
  PagedList,
  QueryContent,
  Row,
  RowValue,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonCard,
  SkeletonValueRow,
  Text,
  Touchable,
  useCardRowStyle,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useFigureRowsQuery } from '../../../queries/statistics';
import { spacing } from '../../../theme';
import { appendCountryFlag } from '../../../utils/countries';
import { formatDate, formatDateRange } from '../../../utils/dateFormats';
import { countDaysBetween } from '../../../utils/dates';
import { formatMoney } from '../../../utils/numberFormats';
import { joinDetails } from '../../../utils/text';
import { formatPeriod } from '../periods';

// Their rows include charges or payments, so they are not counted as reservations.
const RECORD_FIGURES = ['extras', 'fees', 'total_revenue', 'payments'];

/** The stays, charges or payments behind a figure, each with its part of it. */
export function FigureRowsScreen({ route }) {
  const { t } = useTranslation();
  const { title, period, filters } = route.params;
  const rowsQuery = useFigureRowsQuery(period, filters);
  const refreshControl = useRefreshControl(rowsQuery.refetch);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={formatPeriod(period)} left={<BackButton />} />}
      dataUpdatedAt={rowsQuery.dataUpdatedAt}
    >
      <QueryContent
        query={rowsQuery}
        skeleton={
          <Skeleton>
            <SkeletonCard rowCount={2} RowComponent={SkeletonValueRow} />
            <SkeletonCard rowCount={7} RowComponent={SkeletonValueRow} />
          </Skeleton>
        }
      >
        {(page) => (
          <PagedList
            query={rowsQuery}
            data={page.items}
            renderItem={({ item, index }) => (
              <ItemRow
                row={item}
                currency={page.currency}
                isFirst={index === 0}
                isLast={index === page.items.length - 1}
              />
            )}
            ListHeaderComponent={page.totalCount > 0 && <Totals page={page} {...route.params} />}
            ListEmptyComponent={
              <EmptyState icon="chart-box-outline" tint="grey" title={t('statistics.rows.empty')} />
            }
            refreshControl={refreshControl}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function Totals({ page, filters: { figure = 'revenue', asOf }, figureName, availableNights }) {
  const { t } = useTranslation();
  const { totalCount, totalNightCount } = page;
  const nightsText = availableNights
    ? t('statistics.figures.occupancy.detail', {
        soldNights: totalNightCount,
        count: availableNights,
      })
    : t('statistics.nightCount', { count: totalNightCount });

  return (
    <Card style={styles.totals}>
      <Text variant="secondary" color="textSecondary">
        {t(`statistics.rows.totals.${figure}`)}
      </Text>
      <Text variant="display" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(page.totalAmount, page.currency)}
      </Text>
      <Text variant="label">
        {RECORD_FIGURES.includes(figure)
          ? t('statistics.rows.entryCount', { count: totalCount })
          : joinDetails(t('reservations.count', { count: totalCount }), nightsText)}
      </Text>
      {asOf && (
        <Text variant="secondary" color="textSecondary">
          {t('statistics.rows.asOf', { date: formatDate(asOf, 'dayLongMonth') })}
        </Text>
      )}
      {figureName && (
        <Text variant="secondary" color="textSecondary">
          {t(`statistics.figures.${figureName}.explanation`)}
        </Text>
      )}
    </Card>
  );
}

function describeRecord(t, row) {
  const name = row.method
    ? t(`payments.methods.${row.method}`)
    : row.description ||
      t(`statistics.rows.fees.${row.status === 'no_show' ? 'noShow' : 'cancellation'}`);
  return joinDetails(formatDate(row.date), name);
}

/** Says how much of the stay the amount is for, unless that is all of it. */
function describeNights(t, row, currency) {
  const stayLength = countDaysBetween(row.arrival, row.departure);
  const nightCount = Math.abs(row.nightCount);
  if (nightCount === stayLength) return t('statistics.nightCount', { count: stayLength });
  return t('statistics.rows.partialStay', {
    nightCount,
    count: stayLength,
    price: formatMoney(row.totalPrice, currency),
  });
}

function ItemRow({ row, currency, isFirst, isLast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardStyle = useCardRowStyle({ isFirst, isLast });
  const isRecord = row.nightCount === 0;
  const amount = formatMoney(row.amount, currency);
  const stay = joinDetails(formatDateRange(row.arrival, row.departure), row.unitName);
  const isCancelled = !isRecord && ['cancelled', 'no_show'].includes(row.status);
  const detail = joinDetails(
    isRecord ? describeRecord(t, row) : describeNights(t, row, currency),
    isCancelled && t(`statistics.rows.statuses.${row.status}`),
  );

  return (
    <Touchable
      aria-label={[row.mainGuestName, amount, row.channelName, stay, detail].join(', ')}
      onPress={() => navigation.navigate('ReservationDetail', { reservationId: row.reservationId })}
      style={[cardStyle, styles.row]}
    >
      <AccessoryRow accessory={<RowValue value={amount} />}>
        <Text variant="title">{appendCountryFlag(row.mainGuestName, row.guestCountry)}</Text>
      </AccessoryRow>
      <Column>
        <Row gap="xs">
          <ChannelMark kind={row.channelKind} name={row.channelName} />
          <Text variant="secondary" color="textSecondary">
            {stay}
          </Text>
        </Row>
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingBottom: 2 * spacing.xxl },
  totals: { marginBottom: spacing.md, gap: spacing.xs },
  row: { paddingHorizontal: spacing.lg, paddingVertical: 10, gap: 2 },
});
