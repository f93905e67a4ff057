// A dimension is "unit", "channel" or "country", which are also filters of the reservation list.
// A ranking entry is `{ id, name, value, valueText, detail }`, where `id` is that filter's value.
import { i18n } from '../../i18n';
import { getCountryName } from '../../utils/countries';
import { formatMoney, formatPercentage } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';

export const OTHER_ID = 'other';

function buildUnitEntry(unit, currency) {
  return {
    id: unit.unitId,
    name: unit.unitName,
    value: Number(unit.revenue),
    valueText: formatMoney(unit.revenue, currency),
    detail: joinDetails(
      i18n.t('reservations.count', { count: unit.reservationCount }),
      i18n.t('statistics.nightCount', { count: unit.soldNights }),
    ),
  };
}

function buildCountEntry(id, name, count, totalCount) {
  return {
    id,
    name,
    value: count,
    valueText: formatPercentage((100 * count) / totalCount),
    detail: i18n.t('reservations.count', { count }),
  };
}

const ENTRY_BUILDERS = {
  unit: ({ revenueByUnit, currency }) =>
    revenueByUnit.map((unit) => buildUnitEntry(unit, currency)),
  channel: (statistics) =>
    statistics.reservationsByChannel.map(({ channelId, channelName, reservationCount }) =>
      buildCountEntry(channelId, channelName, reservationCount, statistics.reservationCount),
    ),
  country: (statistics) =>
    statistics.reservationsByCountry.map(({ countryCode, reservationCount }) =>
      buildCountEntry(
        countryCode ?? 'unknown',
        countryCode ? getCountryName(countryCode) : i18n.t('statistics.unknownCountry'),
        reservationCount,
        statistics.reservationCount,
      ),
    ),
};

/** Returns the entries of `dimension`, largest first. */
export function listRankingEntries(statistics, dimension) {
  return ENTRY_BUILDERS[dimension](statistics);
}

/** Keeps `namedCount` entries and merges the rest into Other. A single extra entry is kept too. */
export function mergeSmallestEntries(entries, namedCount, totalCount) {
  if (entries.length <= namedCount + 1) return entries;
  const otherCount = entries.slice(namedCount).reduce((sum, entry) => sum + entry.value, 0);
  const other = buildCountEntry(OTHER_ID, i18n.t('statistics.other'), otherCount, totalCount);
  return [...entries.slice(0, namedCount), other];
}

export function describeEntry({ name, valueText, detail }) {
  return [name, valueText, detail].join(', ');
}
