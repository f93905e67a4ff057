import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow, Text } from '../../../components';
import { formatNumber } from '../../../utils/numberFormats';

const TILES_BY_COUNT = {
  createCount: { icon: 'calendar-plus', tint: 'green' },
  updateCount: { icon: 'calendar-sync-outline', tint: 'blue' },
  changedCount: { icon: 'calendar-question', tint: 'amber' },
  duplicateCount: { icon: 'calendar-check-outline', tint: 'grey' },
  errorCount: { icon: 'alert-circle-outline', tint: 'red' },
};

export function countSavedRows({ createCount, updateCount, dateCorrectionCount }) {
  return createCount + updateCount + dateCorrectionCount;
}

export function OutcomeCounts({ counts }) {
  const { t } = useTranslation();
  const names = Object.keys(TILES_BY_COUNT).filter(
    (name) => name === 'createCount' || counts[name] > 0,
  );
  return (
    <ListCard>
      {names.map((name) => (
        <ListRow
          key={name}
          accessible
          leading={<IconTile {...TILES_BY_COUNT[name]} />}
          title={t(`imports.counts.${name}`)}
          trailing={
            <Text variant="figure" isTabular>
              {formatNumber(counts[name])}
            </Text>
          }
        />
      ))}
    </ListCard>
  );
}
