import { getMonthStart, shiftDate, shiftMonth } from '../../utils/dates';

/** `period` is `{ dateField, from, to }`. The other filters list the values that they accept. */
export const EMPTY_FILTERS = { period: null, status: [], channel: [], unit: [] };

/** Returns the query parameters of each segment above the list. */
export function getParamsBySegment(today) {
  return {
    upcoming: { status: ['tentative', 'confirmed'], dateField: 'stay', from: today },
    inHouse: { status: ['checked_in'] },
    unpaid: { hasBalance: true },
    options: { status: ['tentative'] },
    all: {},
  };
}

export function buildFilterParams({ period, ...valueFilters }) {
  return { ...period, ...valueFilters };
}

function getDayRange(today, firstOffset, lastOffset = firstOffset) {
  return { from: shiftDate(today, firstOffset), to: shiftDate(today, lastOffset) };
}

function getMonthRange(today, monthOffset) {
  const from = shiftMonth(getMonthStart(today), monthOffset);
  return { from, to: shiftDate(shiftMonth(from, 1), -1) };
}

/** Returns `{ name, from, to }` items. Creation dates get no presets in the future. */
export function listPeriodPresets(dateField, today) {
  if (dateField === 'created') {
    return [
      { name: 'today', ...getDayRange(today, 0) },
      { name: 'yesterday', ...getDayRange(today, -1) },
      { name: 'lastSevenDays', ...getDayRange(today, -6, 0) },
      { name: 'thisMonth', ...getMonthRange(today, 0) },
      { name: 'lastMonth', ...getMonthRange(today, -1) },
    ];
  }
  return [
    { name: 'today', ...getDayRange(today, 0) },
    { name: 'tomorrow', ...getDayRange(today, 1) },
    { name: 'nextSevenDays', ...getDayRange(today, 0, 6) },
    { name: 'thisMonth', ...getMonthRange(today, 0) },
    { name: 'nextMonth', ...getMonthRange(today, 1) },
    { name: 'lastMonth', ...getMonthRange(today, -1) },
  ];
}
