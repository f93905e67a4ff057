// `pace` is a PeriodPace of the API.
import { i18n } from '../../i18n';
import { formatNumber, formatPercentage, roundHalfUp } from '../../utils/numberFormats';

export const formatShare = (percentage) => formatPercentage(percentage, 0);

// Hermes on iOS ignores the `signDisplay` of Intl.NumberFormat.
export function formatSignedCount(count) {
  return `${count > 0 ? '+' : ''}${formatNumber(count)}`;
}

/** Returns "+3 nights". */
export function formatNightChange(count) {
  const value = formatSignedCount(count);
  return i18n.t('statistics.outlook.nightChange', { count: Math.abs(count), value });
}

/** Returns the forecast and its range as percentages, or null. */
export function getForecastShares({ forecast, availableNights }) {
  if (!forecast) return null;
  // Rounded like `bookedPct`, so that the same nights are shown as the same percentage.
  const getShare = (nightCount) => roundHalfUp((100 * nightCount) / availableNights, 1);
  return {
    expected: getShare(forecast.nights),
    lower: getShare(forecast.lowerNights),
    upper: getShare(forecast.upperNights),
  };
}

export function describeForecastRange({ lower, upper }) {
  return i18n.t('statistics.outlook.likely', {
    lower: formatNumber(roundHalfUp(lower, 0)),
    upper: formatShare(upper),
  });
}

/** Returns the sentence that explains the forecast, or what it lacks. */
export function explainForecast({ forecast, forecastGap }) {
  if (!forecast) return i18n.t(`statistics.outlook.forecastGaps.${forecastGap}`);
  return i18n.t(`statistics.outlook.${forecast.isSeasonal ? 'method' : 'unseasonalMethod'}`);
}

/** Returns what limits the comparison with last year, or null. */
export function explainLastYear({ lastYear, lastYearGap }) {
  if (lastYearGap) return i18n.t(`statistics.outlook.lastYearGaps.${lastYearGap}`);
  return lastYear.hasUndatedCancellations ? i18n.t('statistics.undatedCancellations') : null;
}

export function describeTrend({ trend, pacePoints }) {
  const count = roundHalfUp(Math.abs(pacePoints), 0);
  return trend && i18n.t(`statistics.outlook.trends.${trend}`, { count });
}
