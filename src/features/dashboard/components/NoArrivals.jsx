import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { formatDate } from '../../../utils/dateFormats';
import { shiftDate } from '../../../utils/dates';
import { describeEmptyList } from '../stayLists';

export function NoArrivals({ dashboard: { date, nextArrival }, today }) {
  const { t } = useTranslation();

  function describeNextArrival({ arrival, unitName }) {
    return arrival === shiftDate(today, 1)
      ? t('dashboard.nextArrivalTomorrow', { unitName })
      : t('dashboard.nextArrival', { date: formatDate(arrival, 'weekdayDayMonth'), unitName });
  }

  return (
    <EmptyState
      icon="bag-suitcase-outline"
      title={describeEmptyList('arrivals', date === today)}
      message={nextArrival ? describeNextArrival(nextArrival) : t('dashboard.noArrivalsHint')}
    />
  );
}
