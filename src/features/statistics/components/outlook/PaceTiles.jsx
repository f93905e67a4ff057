import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../../../../hooks/useIsCompactLayout';
import { useDrillDown } from '../../hooks/useDrillDown';
import { describeForecastRange, formatShare, getForecastShares } from '../../paceTexts';
import { getPeriod } from '../../periods';
import { FigureTile, TileGrid } from '../FigureTile';

export function PaceTiles({ pace }) {
  const { t } = useTranslation();
  const { openRows } = useDrillDown(getPeriod(pace));
  const style = useIsCompactLayout() ? undefined : styles.narrowTile;
  const { bookedNights, availableNights, lastYear, lastYearGap } = pace;
  const forecast = getForecastShares(pace);
  const noValue = t('statistics.noValue');

  function openLastYear() {
    const options = { period: getPeriod(lastYear), availableNights: lastYear.availableNights };
    if (lastYearGap) openRows(t('statistics.lastYear'), {}, options);
    else openRows(t('statistics.sameTime'), { asOf: lastYear.asOf }, options);
  }

  return (
    <TileGrid>
      <FigureTile
        name={t('statistics.series.booked')}
        value={formatShare(pace.bookedPct)}
        caption={t('statistics.pace.nights', { bookedNights, count: availableNights })}
        tint="green"
        onPress={() => openRows(t('statistics.series.booked'), {}, { availableNights })}
        style={style}
      />
      <FigureTile
        name={t('statistics.lastYear')}
        value={lastYearGap ? noValue : formatShare(lastYear.bookedPct)}
        caption={
          lastYearGap === 'no_records'
            ? t('statistics.pace.noRecords')
            : t('statistics.pace.endedAt', { value: formatShare(lastYear.finalPct) })
        }
        tint="grey"
        onPress={lastYearGap === 'no_records' ? undefined : openLastYear}
        style={style}
      />
      <FigureTile
        name={t('statistics.figures.forecast.name')}
        value={forecast ? formatShare(forecast.expected) : noValue}
        caption={forecast ? describeForecastRange(forecast) : t('statistics.pace.noForecast')}
        tint="blue"
        style={style}
      />
    </TileGrid>
  );
}

const styles = StyleSheet.create({ narrowTile: { flexBasis: '28%' } });
