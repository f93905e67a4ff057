import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelsQuery } from '../../../queries/channels';
import { useUnitsQuery } from '../../../queries/units';
import { formatDateRange } from '../../../utils/dateFormats';
import { buildNameOptions } from '../../../utils/options';
import { buildFilterParams, EMPTY_FILTERS } from '../listFilters';

const STATUSES = ['tentative', 'confirmed', 'checked_in', 'checked_out', 'cancelled', 'no_show'];

function describePeriod(t, period) {
  if (period === null) return null;
  const dates = formatDateRange(period.from, period.to);
  return t(`reservations.filters.periods.${period.dateField}`, { dates });
}

function describeSelection(t, values, options) {
  if (values.length === 0) return null;
  const firstOption = options.find((option) => values.includes(option.value));
  const first = firstOption?.label ?? t('reservations.filters.deletedOption');
  if (values.length === 1) return first;
  return t('reservations.filters.selection', { first, otherCount: values.length - 1 });
}

/**
 * The state of the list's filters. Each of `filters` has a `summary`, which is null while the
 * filter is not in use, and an `optionsQuery` if its options come from the server. That query runs
 * when the filter is opened. `params` are the query parameters of `GET /reservations`.
 */
export function useListFilters() {
  const { t } = useTranslation();
  const [values, setValues] = useState(EMPTY_FILTERS);
  const [openFilterName, setOpenFilterName] = useState(null);
  const buildQueryOptions = (name) => ({
    enabled: name === openFilterName || values[name].length > 0,
    // The request can fail before the sheet has mounted and tracked the error state.
    notifyOnChangeProps: 'all',
  });
  const queriesByName = {
    channel: useChannelsQuery(buildQueryOptions('channel')),
    unit: useUnitsQuery(buildQueryOptions('unit')),
  };
  const optionsByName = {
    status: STATUSES.map((value) => ({ value, label: t(`reservations.status.${value}`) })),
    channel: buildNameOptions(queriesByName.channel.data),
    unit: buildNameOptions(queriesByName.unit.data),
  };

  const filters = Object.entries(values).map(([name, value]) => {
    const options = optionsByName[name];
    const setValue = (nextValue) => setValues((current) => ({ ...current, [name]: nextValue }));
    return {
      name,
      title: t(`reservations.filters.${name}`),
      value,
      options,
      optionsQuery: queriesByName[name],
      summary: options ? describeSelection(t, value, options) : describePeriod(t, value),
      setValue,
      clearValue: () => setValue(EMPTY_FILTERS[name]),
    };
  });

  return {
    filters,
    openFilterName,
    setOpenFilterName,
    activeCount: filters.filter(({ summary }) => summary !== null).length,
    params: buildFilterParams(values),
    clearFilters: () => setValues(EMPTY_FILTERS),
  };
}
