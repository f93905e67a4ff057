import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the functions that open what is behind a figure of `period`, narrowed by `filters`. */
export function useDrillDown(period, filters) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  /**
   * Lists the rows that add up to a figure. `rowFilters` are parameters of `GET /stats/rows`.
   * `options` can have another `period`, the `figureName` to explain, and its `availableNights`.
   */
  function openRows(title, rowFilters, options) {
    navigation.navigate('StatisticsRows', {
      title,
      period,
      filters: { ...filters, ...rowFilters },
      ...options,
    });
  }

  /** `figure` is one of HEADLINE_FIGURES, and `figures` has its value. */
  function openFigure({ name }, { availableNights }) {
    openRows(t(`statistics.figures.${name}.name`), {}, { figureName: name, availableNights });
  }

  return {
    openRows,
    openFigure,
    openEntry: (entry) => openRows(entry.name, entry.filters),
    openRanking: (dimension, sort) =>
      navigation.navigate('StatisticsRanking', { dimension, period, filters, sort }),
  };
}
