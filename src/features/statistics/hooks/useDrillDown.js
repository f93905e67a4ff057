import { useNavigation } from '@react-navigation/native';

import { formatPeriod } from '../periods';

/** Returns the functions that open what is behind a figure of `period`. */
export function useDrillDown(period) {
  const navigation = useNavigation();

  /** Lists the sold stays with a night in the period. `filters` narrow or override that. */
  function openReservations(title, filters) {
    navigation.navigate('FilteredReservations', {
      title,
      subtitle: formatPeriod(period),
      filters: {
        from: period.startDate,
        to: period.endDate,
        dateField: 'stay',
        isSold: true,
        ...filters,
      },
    });
  }

  return {
    openReservations,
    openEntry: (dimension, entry) => openReservations(entry.name, { [dimension]: [entry.id] }),
    openRanking: (dimension) => navigation.navigate('StatisticsRanking', { dimension, period }),
  };
}
