import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BookingFiguresCard } from './BookingFiguresCard';
import { DailyOccupancyCard } from './DailyOccupancyCard';
import { HeadlineTiles } from './HeadlineTiles';
import { PaymentsCard, TotalRevenueCard } from './moneyCards';
import { LastYearRows, SeriesCard } from './SeriesCard';
import { WeekdayCard } from './WeekdayCard';
import { Notice, NoticeButton } from '../../../../components';
import { useIsFirstPaint } from '../../../../hooks/useIsFirstPaint';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { formatMoney } from '../../../../utils/numberFormats';
import { HEADLINE_FIGURES } from '../../headlineFigures';
import { formatPeriod } from '../../periods';
import { AccountingRows } from '../AccountingRows';
import { EmptyPeriod } from '../EmptyPeriod';
import { RowsCard } from '../RowsCard';

export function OverviewReport({ report, period, choices, onChoicesChange, onChoosePeriod }) {
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const today = useToday();
  const isFirstPaint = useIsFirstPaint();
  const figure = HEADLINE_FIGURES.find(({ name }) => name === choices.figureName);
  const cardProps = { statistics: report, period };
  // It resets a chart's selected day or month when `period` changes.
  const periodKey = formatPeriod(period);
  if (report.soldNights === 0)
    return <EmptyReport {...cardProps} onChoosePeriod={onChoosePeriod} />;

  return (
    <>
      <HeadlineTiles
        {...cardProps}
        selectedFigure={figure}
        onSelect={({ name }) => onChoicesChange({ figureName: name })}
      />
      <EstimateNotice {...cardProps} />
      <SeriesCard key={`series ${periodKey}`} {...cardProps} figure={figure} />
      {!isFirstPaint && (
        <>
          <DailyOccupancyCard key={periodKey} {...cardProps} />
          <TotalRevenueCard {...cardProps} />
          <WeekdayCard weekdays={report.occupancyByWeekday} period={period} />
          <BookingFiguresCard {...cardProps} />
          <PaymentsCard {...cardProps} />
          <AccountingRows
            property={property}
            period={period}
            today={today}
            navigation={navigation}
          />
        </>
      )}
    </>
  );
}

/** A period without a sold night can still have a last year, cancellations and payments. */
function EmptyReport({ onChoosePeriod, ...cardProps }) {
  const { t } = useTranslation();
  const { statistics, period } = cardProps;
  return (
    <>
      <EmptyPeriod period={period} onChoosePeriod={onChoosePeriod} />
      {statistics.comparison && (
        <RowsCard title={t('statistics.lastYearRevenue')}>
          <LastYearRows {...cardProps} figure={HEADLINE_FIGURES[0]} />
        </RowsCard>
      )}
      {statistics.cancelledCount > 0 && <BookingFiguresCard {...cardProps} />}
      <TotalRevenueCard {...cardProps} />
      <PaymentsCard {...cardProps} />
    </>
  );
}

function EstimateNotice({ statistics: { estimatedRevenue, currency }, period }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (Number(estimatedRevenue) === 0) return null;

  function openEstimates() {
    navigation.navigate('FilteredReservations', {
      title: t('statistics.estimates.listTitle'),
      subtitle: formatPeriod(period),
      filters: {
        from: period.startDate,
        to: period.endDate,
        dateField: 'stay',
        isSold: true,
        priceEstimated: true,
      },
    });
  }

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
        onPress={openEstimates}
      />
    </Notice>
  );
}
