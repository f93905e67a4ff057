import { useTranslation } from 'react-i18next';

import { TrendPill } from './TrendPill';
import { Column, Divider, Text } from '../../../../components';
import { useDrillDown } from '../../hooks/useDrillDown';
import {
  describeForecastRange,
  explainForecast,
  explainLastYear,
  formatNightChange,
  formatShare,
  getForecastShares,
} from '../../paceTexts';
import { getPeriod } from '../../periods';
import { Legend } from '../charts/Legend';
import { PaceChart } from '../charts/PaceChart';
import { FigureRow, RowsCard } from '../RowsCard';

export function PaceCard({ pace }) {
  const { t } = useTranslation();
  const { openRows } = useDrillDown(getPeriod(pace));
  const forecast = getForecastShares(pace);
  const pickupTitle = t('statistics.outlook.pickup.title');
  const summary = [
    t('statistics.pace.summary', { value: formatShare(pace.bookedPct) }),
    !pace.lastYearGap &&
      t('statistics.sameTimeValue', { value: formatShare(pace.lastYear.bookedPct) }),
    forecast && t('statistics.outlook.forecast', { value: formatShare(forecast.expected) }),
    forecast && describeForecastRange(forecast),
  ];

  return (
    <RowsCard title={t('statistics.pace.title')} action={<TrendPill item={pace} />}>
      <Column gap="sm">
        <PaceChart pace={pace} summary={summary.filter(Boolean).join(', ')} />
        <Legend
          items={[
            { mark: 'line', label: t('statistics.series.booked') },
            !pace.lastYearGap && { mark: 'lastYearLine', label: t('statistics.lastYear') },
            forecast && { mark: 'forecastArea', label: t('statistics.outlook.forecastRange') },
          ]}
        />
        <Text variant="caption" color="textMuted">
          {[explainForecast(pace), explainLastYear(pace)].filter(Boolean).join(' ')}
        </Text>
        <Divider />
      </Column>
      <FigureRow
        title={pickupTitle}
        value={formatNightChange(pace.pickupNights)}
        onPress={() => openRows(pickupTitle, { figure: 'pickup' })}
      />
    </RowsCard>
  );
}
