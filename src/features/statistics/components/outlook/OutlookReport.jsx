import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MonthRow } from './MonthRow';
import { PickupCard } from './PickupCard';
import { EmptyState, ListCard, Text } from '../../../../components';
import { explainForecast, explainLastYear } from '../../paceTexts';
import { getPeriod } from '../../periods';
import { Legend } from '../charts/Legend';

// These gaps need no note: the month ends today, or its forecast only has not started yet.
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
  const methodNotes = explainedMonth
    ? [explainForecast(explainedMonth), t('statistics.outlook.forecastGaps.too_far_ahead')]
    : [];
  const notes = [...methodNotes, ...listLimits(months)];
  const hasLastYear = months.some((month) => !month.lastYearGap);

  return (
    <>
      <PickupCard pickup={pickup} currency={currency} />
      {(hasLastYear || explainedMonth) && (
        <Legend
          items={[
            { mark: 'area', label: t('statistics.series.booked') },
            hasLastYear && { mark: 'marker', isVertical: true, label: t('statistics.sameTime') },
            explainedMonth && {
              mark: 'forecastArea',
              label: t('statistics.outlook.forecastRange'),
            },
          ]}
        />
      )}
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
      {notes.map((note) => (
        <Text key={note} variant="caption" color="textMuted">
          {note}
        </Text>
      ))}
    </>
  );
}
