import { useTranslation } from 'react-i18next';

import { RevenueTable } from './RevenueTable';
import { ShowAllButton } from './ShowAllButton';
import { SegmentedControl } from '../../../../components';
import { buildRevenueEntry, listRankingEntries } from '../../rankings';
import { RowsCard } from '../RowsCard';

const MAX_ROW_COUNT = 12;

export function UnitsCard({ breakdown, drillDown, choices, onChoicesChange }) {
  const { t } = useTranslation();
  const { currency, revenueByUnit, revenueByUnitGroup } = breakdown;
  const hasGroups = revenueByUnitGroup.length > 0;
  const dimension = hasGroups ? choices.unitDimension : 'unit';
  const entries = listRankingEntries(breakdown, dimension, choices.sort);
  const total = buildRevenueEntry(breakdown, currency, {
    id: 'total',
    name: t('statistics.table.allUnits', { count: revenueByUnit.length }),
    filters: {},
  });

  return (
    <RowsCard
      title={t(`statistics.rankings.${dimension}`)}
      action={
        entries.length > MAX_ROW_COUNT && (
          <ShowAllButton
            dimension={dimension}
            count={entries.length}
            onPress={() => drillDown.openRanking(dimension, choices.sort)}
          />
        )
      }
    >
      {hasGroups && (
        <SegmentedControl
          label={t('statistics.table.dimension')}
          options={['unit', 'unitGroup'].map((value) => ({
            value,
            label: t(`statistics.filters.${value}`),
          }))}
          value={dimension}
          onChange={(unitDimension) => onChoicesChange({ unitDimension })}
        />
      )}
      <RevenueTable
        entries={entries.slice(0, MAX_ROW_COUNT)}
        total={total}
        maxValue={Math.max(...entries.map((entry) => entry.value))}
        currency={currency}
        sort={choices.sort}
        onSortChange={(sort) => onChoicesChange({ sort })}
        onPress={drillDown.openEntry}
      />
    </RowsCard>
  );
}
