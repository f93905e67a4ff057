import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../../components';
import { formatPercentage } from '../../../../utils/numberFormats';
import { joinDetails } from '../../../../utils/text';
import { useDrillDown } from '../../hooks/useDrillDown';
import { FigureRow, RowsCard } from '../RowsCard';

export function BookingFiguresCard({ statistics, period }) {
  const { t } = useTranslation();
  const { openRows } = useDrillDown(period);
  const { comparison, cancelledCount, reservationCount } = statistics;

  const formatStay = (figures) => t('statistics.nightCount', { count: figures.averageStayNights });
  const formatLeadTime = (figures) =>
    figures.averageLeadTimeDays === null
      ? t('statistics.unknownLeadTime')
      : t('statistics.dayCount', { count: figures.averageLeadTimeDays });
  const formatCancellationRate = (figures) => formatPercentage(figures.cancellationPct);
  const describeLastYear = (formatFigure) =>
    comparison?.isComparable &&
    comparison.reservationCount > 0 &&
    t(comparison.asOf ? 'statistics.yearAgoValue' : 'statistics.lastYearValue', {
      value: formatFigure(comparison),
    });
  const openCancellations = () =>
    openRows(t('statistics.cancelledTitle'), { figure: 'cancellations' });

  return (
    <RowsCard title={t('statistics.bookingsTitle')}>
      {reservationCount > 0 && (
        <>
          <FigureRow
            leading={<IconTile icon="weather-night" tint="blue" />}
            title={t('statistics.figures.averageStay.name')}
            subtitle={describeLastYear(formatStay)}
            value={formatStay(statistics)}
            onPress={() => openRows(t('statistics.figures.averageStay.name'))}
          />
          <FigureRow
            leading={<IconTile icon="calendar-clock" tint="purple" />}
            title={t('statistics.figures.leadTime.name')}
            subtitle={describeLastYear(formatLeadTime)}
            value={formatLeadTime(statistics)}
            onPress={() =>
              openRows(t('statistics.figures.leadTime.name'), { hasBookingDate: true })
            }
          />
        </>
      )}
      <FigureRow
        leading={<IconTile icon="calendar-remove" tint="red" />}
        title={t('statistics.figures.cancellationRate.name')}
        subtitle={joinDetails(
          t('statistics.cancelledCount', { count: cancelledCount }),
          describeLastYear(formatCancellationRate),
        )}
        value={formatCancellationRate(statistics)}
        onPress={cancelledCount > 0 ? openCancellations : undefined}
      />
    </RowsCard>
  );
}
