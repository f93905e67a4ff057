import { useTranslation } from 'react-i18next';

import { BookingFiguresCard } from './BookingFiguresCard';
import { DailyOccupancyCard } from './DailyOccupancyCard';
import { DonutCard } from './DonutCard';
import { HeadlineGrid } from './HeadlineGrid';
import { NetRevenueCard } from './NetRevenueCard';
import { PaymentsCard } from './PaymentsCard';
import { UnitRevenueCard } from './UnitRevenueCard';
import { WeekdayCard } from './WeekdayCard';
import { Button, EmptyState } from '../../../components';
import { formatPeriod } from '../periods';

/** A period without a sold night can still have cancellations and payments. */
export function StatisticsReport({ statistics, period, onChoosePeriod }) {
  const { t } = useTranslation();
  const hasSoldNights = statistics.soldNights > 0;
  return (
    <>
      {hasSoldNights ? (
        <>
          <HeadlineGrid statistics={statistics} period={period} />
          <DailyOccupancyCard statistics={statistics} />
          <UnitRevenueCard statistics={statistics} period={period} />
          <DonutCard dimension="channel" statistics={statistics} period={period} />
          <DonutCard dimension="country" statistics={statistics} period={period} />
          <NetRevenueCard statistics={statistics} period={period} />
          <WeekdayCard weekdays={statistics.occupancyByWeekday} />
        </>
      ) : (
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
      )}
      {(hasSoldNights || statistics.cancelledCount > 0) && (
        <BookingFiguresCard statistics={statistics} period={period} />
      )}
      {statistics.paymentsByMethod.length > 0 && <PaymentsCard statistics={statistics} />}
    </>
  );
}
