import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Text } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';
import { formatPercentage } from '../../../utils/numberFormats';

export function OccupancyCard({ occupancy }) {
  const { t } = useTranslation();
  return (
    <Card
      title={t('dashboard.todayTitle', { date: formatDate(occupancy.date, 'weekdayDayMonth') })}
      action={<Text variant="figure">{formatPercentage(occupancy.occupancyPct, 0)}</Text>}
    >
      <ProgressBar fraction={occupancy.occupancyPct / 100} />
      <Text variant="secondary" color="textSecondary">
        {t('dashboard.occupiedUnits', {
          soldCount: occupancy.soldUnitCount,
          count: occupancy.activeUnitCount,
        })}
      </Text>
    </Card>
  );
}
