import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from './FilterChips';
import { PeriodFilterSheet } from './PeriodFilterSheet';
import {
  Button,
  IconTile,
  ListRow,
  MultiOptionSheet,
  QueryContent,
  Sheet,
  Skeleton,
  SkeletonBlock,
  TextButton,
} from '../../../../components';
import { spacing } from '../../../../theme';

const TILES_BY_FILTER_NAME = {
  period: { icon: 'calendar-range', tint: 'blue' },
  status: { icon: 'progress-check', tint: 'green' },
  channel: { icon: 'web', tint: 'purple' },
  unit: { icon: 'bed-outline', tint: 'amber' },
};

/** The chips of `listFilters`, the sheet of each filter, and an overview sheet of them all. */
export function FilterBar({ listFilters, listQuery, isOverviewOpen, onCloseOverview }) {
  const { t } = useTranslation();
  const { filters, openFilterName, setOpenFilterName, activeCount, clearFilters } = listFilters;
  const closeFilter = () => setOpenFilterName(null);

  function renderFilterSheet({ name, title, value, options, optionsQuery, setValue }) {
    const props = {
      title,
      isOpen: name === openFilterName,
      onClose: closeFilter,
      onChange: setValue,
    };
    if (name === 'period') return <PeriodFilterSheet key={name} period={value} {...props} />;
    const resultsButton = <ShowResultsButton listQuery={listQuery} onPress={closeFilter} />;
    const footer = optionsQuery ? (
      <QueryContent query={optionsQuery} skeleton={<OptionsSkeleton />}>
        {() => resultsButton}
      </QueryContent>
    ) : (
      resultsButton
    );
    return (
      <MultiOptionSheet key={name} options={options} values={value} footer={footer} {...props} />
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

function OptionsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {['40%', '55%', '35%', '50%'].map((width) => (
        <SkeletonBlock key={width} width={width} height={20} />
      ))}
    </Skeleton>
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

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: 0, gap: spacing.xxl } });
