import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChips } from './FilterChips';
import { PeriodFilterSheet } from './PeriodFilterSheet';
import {
  Button,
  IconTile,
  ListRow,
  MultiOptionSheet,
  Sheet,
  TextButton,
} from '../../../../components';

const TILES_BY_FILTER_NAME = {
  period: { icon: 'calendar-range', tint: 'blue' },
  status: { icon: 'progress-check', tint: 'green' },
  channel: { icon: 'web', tint: 'purple' },
  unit: { icon: 'bed-outline', tint: 'amber' },
};

/** The chips of `listFilters`, the sheet of each filter, and an overview sheet of them all. */
export function FilterBar({ listFilters, listQuery, isOverviewOpen, onCloseOverview }) {
  const { t } = useTranslation();
  const { filters, activeCount, clearFilters } = listFilters;
  const [openFilterName, setOpenFilterName] = useState(null);
  const closeFilter = () => setOpenFilterName(null);

  function renderFilterSheet({ name, title, value, options, setValue }) {
    const props = {
      title,
      isOpen: name === openFilterName,
      onClose: closeFilter,
      onChange: setValue,
    };
    if (name === 'period') return <PeriodFilterSheet key={name} period={value} {...props} />;
    return (
      <MultiOptionSheet
        key={name}
        options={options}
        values={value}
        footer={<ShowResultsButton listQuery={listQuery} onPress={closeFilter} />}
        {...props}
      />
    );
  }

  return (
    <>
      <FilterChips filters={filters} onOpen={setOpenFilterName} />
      <Sheet
        isOpen={isOverviewOpen}
        onClose={onCloseOverview}
        title={t('reservations.filters.title')}
      >
        <View>
          {filters.map(({ name, title, summary }) => (
            <ListRow
              key={name}
              leading={<IconTile {...TILES_BY_FILTER_NAME[name]} />}
              title={title}
              subtitle={summary ?? t('reservations.filters.any')}
              onPress={() => setOpenFilterName(name)}
            />
          ))}
        </View>
        <ShowResultsButton listQuery={listQuery} onPress={onCloseOverview} />
        <TextButton
          label={t('reservations.filters.clear')}
          disabled={activeCount === 0}
          onPress={clearFilters}
        />
      </Sheet>
      {filters.map(renderFilterSheet)}
    </>
  );
}

function ShowResultsButton({ listQuery, onPress }) {
  const { t } = useTranslation();
  const hasExactCount = listQuery.data && !listQuery.data.isCountCapped;
  const label = hasExactCount
    ? t('reservations.filters.show', { count: listQuery.data.totalCount })
    : t('common.done');
  return <Button label={label} onPress={onPress} />;
}
