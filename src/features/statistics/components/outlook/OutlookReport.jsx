import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MonthRow } from './MonthRow';
import { PickupCard } from './PickupCard';
import { EmptyState, ListCard, Notice, Text } from '../../../../components';
import { explainForecast, explainLastYear } from '../../paceTexts';
import { getPeriod } from '../../periods';
import { Legend } from '../charts/Legend';

// These gaps need no notice: the month ends today, or its forecast only has not started yet.
const EXPECTED_GAPS = ['ended', 'too_far_ahead'];

/** Returns what the months lack, each sentence once. */
function listLimits(months) {
  const withoutForecast = months.filter(
    ({ forecastGap }) => forecastGap && !EXPECTED_GAPS.includes(forecastGap),
  );
  const sentences = [...withoutForecast.map(explainForecast), ...months.map(explainLastYear)];
  return [...new Set(sentences.filter(Boolean))];
}

export function OutlookReport({ report: { months, pickup, currency } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = months.every((month) => !month.bookedNights && !month.lastYear.finalNights);
  if (isEmpty && pickup.cancelledCount === 0) {
    return (
      <EmptyState
        icon="chart-timeline-variant"
        title={t('statistics.outlook.emptyTitle')}
        message={t('statistics.outlook.emptyMessage')}
      />
    );
  }

  const forecastMonths = months.filter((month) => month.forecast);
  const explainedMonth =
    forecastMonths.find((month) => !month.forecast.isSeasonal) ?? forecastMonths[0];
  const limits = listLimits(months);

  return (
    <>
      <PickupCard pickup={pickup} currency={currency} />
      <Legend
        items={[
          { mark: 'area', label: t('statistics.series.booked') },
          months.some((month) => !month.lastYearGap) && {
            mark: 'marker',
            isVertical: true,
            label: t('statistics.sameTime'),
          },
          explainedMonth && { mark: 'forecastArea', label: t('statistics.outlook.forecastRange') },
        ]}
      />
      {explainedMonth && (
        <Text variant="caption" color="textMuted">
          {explainForecast(explainedMonth)}
        </Text>
      )}
      {limits.length > 0 && <Notice tint="grey" message={limits.join(' ')} />}
      <ListCard>
        {months.map((month) => (
          <MonthRow
            key={month.from}
            month={month}
            currency={currency}
            onPress={() => navigation.navigate('StatisticsPace', { period: getPeriod(month) })}
          />
        ))}
      </ListCard>
      {explainedMonth && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('statistics.outlook.forecastGaps.too_far_ahead')}
        </Text>
      )}
    </>
  );
}
