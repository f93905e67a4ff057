import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { formatPeriod } from '../periods';

export function EmptyPeriod({ period, isFiltered = false, onChoosePeriod }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chart-box-outline"
      title={t('statistics.emptyTitle')}
      message={t(isFiltered ? 'statistics.filters.empty' : 'statistics.emptyMessage', {
        period: formatPeriod(period),
      })}
    >
      <Button
        label={t('statistics.chooseAnotherPeriod')}
        icon="calendar-range"
        variant="tinted"
        onPress={onChoosePeriod}
      />
    </EmptyState>
  );
}
