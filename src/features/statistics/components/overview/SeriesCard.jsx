import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Text } from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { formatDate } from '../../../../utils/dateFormats';
import { formatNumber, getCurrencySymbol, roundHalfUp } from '../../../../utils/numberFormats';
import { chooseLabelUnit } from '../../chartGeometry';
import { formatFigure } from '../../headlineFigures';
import { useDrillDown } from '../../hooks/useDrillDown';
import { formatPeriod, getPeriod } from '../../periods';
import { BarChart } from '../charts/BarChart';
import { Legend } from '../charts/Legend';
import { FigureRow, RowsCard } from '../RowsCard';

function chooseTickFormat({ series, seriesInterval }) {
  if (seriesInterval === 'month') return series.length > 12 ? 'axisMonthYear' : 'month';
  if (seriesInterval === 'day') return series.length > 31 ? 'axisDayMonth' : 'day';
  return 'year';
}

function listBars(statistics, figure, today) {
  const tickFormat = chooseTickFormat(statistics);
  return statistics.series.map((item) => ({
    value: Number(item[figure.field]),
    stayedShare: figure.getStayedShare(item) || 0,
    lastYearValue: item.lastYear && Number(item.lastYear[figure.field]),
    tickLabel: formatDate(item.from, tickFormat),
    isCurrent: item.from <= today && today <= item.to,
  }));
}

/** `figure` by day, month or year, above its exact value for the period or for the touched bar. */
export function SeriesCard({ statistics, period, figure }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const { series, seriesInterval, comparison, currency } = statistics;
  const bars = listBars(statistics, figure, today);
  const selectedItem = series[selectedIndex];
  const title = t(`statistics.series.titles.${seriesInterval}`, {
    name: t(`statistics.figures.${figure.name}.name`),
  });
  const highestValue = Math.max(...bars.map((bar) => bar.value));
  const highestItem = series[bars.findIndex((bar) => bar.value === highestValue)];
  const unit = chooseLabelUnit(highestValue);

  function formatLabel(value) {
    const number = value / unit.divisor;
    const fractionDigits = unit.divisor > 1 && number < 10 ? 1 : 0;
    return formatNumber(roundHalfUp(number, fractionDigits), { useGrouping: false });
  }

  return (
    <RowsCard
      title={title}
      action={
        <Text variant="caption" color="textMuted">
          {figure.isPercentage
            ? '%'
            : t(`statistics.series.units.${unit.name}`, { symbol: getCurrencySymbol(currency) })}
        </Text>
      }
    >
      <Column gap="sm">
        <BarChart
          bars={bars}
          formatLabel={formatLabel}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
          summary={t('statistics.series.summary', {
            title,
            period: formatPeriod(getPeriod(highestItem)),
            value: formatFigure(figure, highestItem, currency),
          })}
        />
        <Legend
          items={[
            period.startDate < today && { mark: 'area', label: t('statistics.series.stayed') },
            period.endDate >= today && { mark: 'softArea', label: t('statistics.series.booked') },
            comparison?.isComparable && {
              mark: 'marker',
              label: t(comparison.asOf ? 'statistics.sameTime' : 'statistics.lastYear'),
            },
          ]}
        />
        <Divider />
      </Column>
      <PeriodRow
        figure={figure}
        figures={selectedItem ?? statistics}
        period={selectedItem ? getPeriod(selectedItem) : period}
        currency={currency}
      />
      {selectedItem?.lastYear && (
        <PeriodRow
          title={comparison.asOf && t('statistics.sameTime')}
          figure={figure}
          figures={selectedItem.lastYear}
          period={getPeriod(selectedItem.lastYear)}
          asOf={comparison.asOf}
          currency={currency}
        />
      )}
      {!selectedItem && comparison && <LastYearRows statistics={statistics} figure={figure} />}
    </RowsCard>
  );
}

/** Last year's `figure` at the same time, where that is known, and as it stands today. */
export function LastYearRows({ statistics: { comparison, currency }, figure }) {
  const { t } = useTranslation();
  const today = useToday();
  const rowProps = { figure, currency, period: getPeriod(comparison) };
  const finalTitle = t(
    comparison.to < today ? 'statistics.finalPeriod' : 'statistics.periodSoFar',
    {
      period: formatPeriod(rowProps.period),
    },
  );
  return (
    <>
      {comparison.asOf && comparison.isComparable && (
        <PeriodRow
          {...rowProps}
          title={t('statistics.sameTime')}
          figures={comparison}
          asOf={comparison.asOf}
        />
      )}
      <PeriodRow {...rowProps} title={comparison.asOf && finalTitle} figures={comparison.final} />
    </>
  );
}

function PeriodRow({ title, figure, figures, period, asOf, currency }) {
  const { t } = useTranslation();
  const { openFigure } = useDrillDown(period, asOf ? { asOf } : {});
  const { soldNights, availableNights } = figures;
  return (
    <FigureRow
      title={title ?? formatPeriod(period)}
      subtitle={t('statistics.figures.occupancy.detail', { soldNights, count: availableNights })}
      value={formatFigure(figure, figures, currency)}
      onPress={soldNights > 0 ? () => openFigure(figure, figures) : undefined}
    />
  );
}
