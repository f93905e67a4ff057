import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingFiguresCard } from './BookingFiguresCard';
import { DailyOccupancyCard } from './DailyOccupancyCard';
import { DonutCard } from './DonutCard';
import { EstimateNotice } from './EstimateNotice';
import { HeadlineGrid } from './HeadlineGrid';
import { NetRevenueCard } from './NetRevenueCard';
import { PaymentsCard } from './PaymentsCard';
import { UnitRevenueCard } from './UnitRevenueCard';
import { WeekdayCard } from './WeekdayCard';
import { Button, EmptyState } from '../../../components';
import { formatPeriod } from '../periods';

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
      <PaymentsCard statistics={statistics} />
    </>
  );
}
