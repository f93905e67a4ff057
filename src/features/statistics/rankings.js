// A dimension is "unit", "unitGroup", "channel" or "country". A ranking entry is
// `{ id, name, label?, value, valueText, detail, filters, item }`, where `filters` select its rows
// and `item` is its part of the breakdown.
import { i18n } from '../../i18n';
import { getCountryFlag, getCountryName } from '../../utils/countries';
import { formatMoney, formatPercentage } from '../../utils/numberFormats';
import { joinDetails } from '../../utils/text';

/** `field` is "name", or one of HeadlineFigures. */
export const DEFAULT_SORT = { field: 'revenue', isDescending: true };

/** `entry` has the `id`, `name` and `filters` of `item`, which is any HeadlineFigures. */
export function buildRevenueEntry(item, currency, entry) {
  const rate = item.adr === null ? null : formatMoney(item.adr, currency);
  return {
    ...entry,
    item,
    value: Number(item.revenue),
    valueText: formatMoney(item.revenue, currency),
    detail: joinDetails(
      i18n.t('statistics.table.occupancyValue', { value: formatPercentage(item.occupancyPct) }),
      rate && i18n.t('statistics.table.adrValue', { value: rate }),
    ),
  };
}

function buildCountEntry(item, totalCount, entry) {
  const count = item.reservationCount;
  return {
    ...entry,
    item,
    value: count,
    valueText: formatPercentage((100 * count) / totalCount, 0),
    detail: i18n.t('reservations.count', { count }),
  };
}

function buildCountryEntry(item, totalCount) {
  const { countryCode } = item;
  const id = countryCode ?? 'unknown';
  const name = countryCode ? getCountryName(countryCode) : i18n.t('statistics.unknownCountry');
  const label = countryCode ? `${getCountryFlag(countryCode)}\u00a0${name}` : name;
  return buildCountEntry(item, totalCount, { id, name, label, filters: { country: id } });
}

const ENTRY_BUILDERS = {
  unit: ({ revenueByUnit, currency }) =>
    revenueByUnit.map((unit) =>
      buildRevenueEntry(unit, currency, {
        id: unit.unitId,
        name: unit.unitName,
        filters: { unit: [unit.unitId], unitGroup: [] },
      }),
    ),
  unitGroup: ({ revenueByUnitGroup, currency }) =>
    revenueByUnitGroup.map((group) =>
      buildRevenueEntry(group, currency, {
        id: group.unitGroupId ?? 'none',
        name: group.unitGroupName ?? i18n.t('statistics.table.ungrouped'),
        filters: { unit: group.unitIds, unitGroup: [] },
      }),
    ),
  channel: ({ reservationsByChannel, reservationCount }) =>
    reservationsByChannel
      .filter((channel) => channel.reservationCount > 0)
      .map((channel) =>
        buildCountEntry(channel, reservationCount, {
          id: channel.channelId,
          name: channel.channelName,
          filters: { channel: [channel.channelId] },
        }),
      ),
  country: ({ reservationsByCountry, reservationCount }) =>
    reservationsByCountry.map((country) => buildCountryEntry(country, reservationCount)),
};

export function sortEntries(entries, { field, isDescending }) {
  const collator = new Intl.Collator(i18n.language, { numeric: true });
  const compareEntries = (first, second) =>
    field === 'name'
      ? collator.compare(first.name, second.name)
      : first.item[field] - second.item[field];
  return [...entries].sort((...pair) => (isDescending ? -1 : 1) * compareEntries(...pair));
}

/** Returns the entries of `dimension` in the order of `sort`, or largest first. */
export function listRankingEntries(breakdown, dimension, sort) {
  const entries = ENTRY_BUILDERS[dimension](breakdown);
  return sort ? sortEntries(entries, sort) : entries;
}

export function describeEntry({ name, valueText, detail }) {
  return [name, valueText, detail].join(', ');
}
