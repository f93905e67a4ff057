import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Divider,
  EmptyState,
  IconTile,
  Notice,
  NoticeButton,
  ValueRow,
} from '../../../components';
import { formatMoney } from '../../../utils/numberFormats';
import { ICONS_BY_METHOD } from '../../billing/paymentMethods';
import { useDrillDown } from '../hooks/useDrillDown';
import { formatPeriod } from '../periods';
import { BookingFiguresCard } from './BookingFiguresCard';
import { DailyOccupancyCard } from './DailyOccupancyCard';
import { DonutCard } from './DonutCard';
import { HeadlineGrid } from './HeadlineGrid';
import { NetRevenueCard } from './NetRevenueCard';
import { RowsCard } from './RowsCard';
import { UnitRevenueCard } from './UnitRevenueCard';
import { WeekdayCard } from './WeekdayCard';

export function StatisticsReport({ statistics, period, onChoosePeriod }) {
  // The cards below the first screen mount in a second render, so the headline appears sooner.
  const isFirstRender = useDeferredValue(false, true);
  if (statistics.soldNights === 0) {
    return <EmptyReport statistics={statistics} period={period} onChoosePeriod={onChoosePeriod} />;
  }

  return (
    <>
      <HeadlineGrid statistics={statistics} period={period} />
      <EstimateNotice statistics={statistics} period={period} />
      <DailyOccupancyCard statistics={statistics} />
      {!isFirstRender && (
        <>
          <UnitRevenueCard statistics={statistics} period={period} />
          <DonutCard dimension="channel" statistics={statistics} period={period} />
          <DonutCard dimension="country" statistics={statistics} period={period} />
          <TotalRevenueCard statistics={statistics} />
          <NetRevenueCard statistics={statistics} period={period} />
          <WeekdayCard weekdays={statistics.occupancyByWeekday} />
          <BookingFiguresCard statistics={statistics} period={period} />
          <PaymentsCard statistics={statistics} />
        </>
      )}
    </>
  );
}

/** A period without a sold night can still have cancellations and payments. */
function EmptyReport({ statistics, period, onChoosePeriod }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="chart-box-outline"
        title={t('statistics.emptyTitle')}
        message={t('statistics.emptyMessage', { period: formatPeriod(period) })}
      >
        <Button
          label={t('statistics.chooseAnotherPeriod')}
          icon="calendar-range"
          variant="tinted"
          onPress={onChoosePeriod}
        />
      </EmptyState>
      {statistics.cancelledCount > 0 && (
        <BookingFiguresCard statistics={statistics} period={period} />
      )}
      <TotalRevenueCard statistics={statistics} />
      <PaymentsCard statistics={statistics} />
    </>
  );
}

function EstimateNotice({ statistics: { estimatedRevenue, currency }, period }) {
  const { t } = useTranslation();
  const { openReservations } = useDrillDown(period);
  if (Number(estimatedRevenue) === 0) return null;

  return (
    <Notice
      tint="blue"
      icon="approximately-equal"
      title={t('statistics.estimates.title', { amount: formatMoney(estimatedRevenue, currency) })}
      message={t('statistics.estimates.message')}
    >
      <NoticeButton
        label={t('statistics.estimates.action')}
        icon="tag-edit-outline"
        color="blue"
        onPress={() =>
          openReservations(t('statistics.estimates.listTitle'), { priceEstimated: true })
        }
      />
    </Notice>
  );
}

/** Without extras or fees, the total would only repeat the headline's revenue. */
function TotalRevenueCard({ statistics }) {
  const { t } = useTranslation();
  const { extrasRevenue, feeRevenue, totalRevenue, currency } = statistics;
  if (!(extrasRevenue > 0 || feeRevenue > 0)) return null;

  return (
    <RowsCard title={t('statistics.figures.totalRevenue.name')}>
      {['revenue', 'extrasRevenue', 'feeRevenue'].map((name) => (
        <ValueRow
          key={name}
          title={t(`statistics.revenueParts.${name}`)}
          value={formatMoney(statistics[name], currency)}
        />
      ))}
      <Divider />
      <ValueRow title={t('statistics.total')} value={formatMoney(totalRevenue, currency)} isTotal />
    </RowsCard>
  );
}

function PaymentsCard({ statistics }) {
  const { t } = useTranslation();
  const { paymentsByMethod, paymentTotal, currency } = statistics;
  if (paymentsByMethod.length === 0) return null;

  return (
    <RowsCard title={t('statistics.figures.payments.name')}>
      {paymentsByMethod.map(({ method, amount }) => (
        <ValueRow
          key={method}
          leading={<IconTile icon={ICONS_BY_METHOD[method]} size={32} />}
          title={t(`payments.methods.${method}`)}
          value={formatMoney(amount, currency)}
        />
      ))}
      <Divider />
      <ValueRow title={t('statistics.total')} value={formatMoney(paymentTotal, currency)} isTotal />
    </RowsCard>
  );
}
