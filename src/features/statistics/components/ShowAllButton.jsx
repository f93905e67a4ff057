import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../components';
import { useDrillDown } from '../hooks/useDrillDown';

/** Opens the full ranking of `dimension`, which has `count` entries. */
export function ShowAllButton({ dimension, period, count }) {
  const { t } = useTranslation();
  const { openRanking } = useDrillDown(period);
  if (count === 1) return null;

  const title = t(`statistics.rankings.${dimension}`);
  return (
    <TextButton
      label={t('statistics.showAll', { count })}
      aria-label={t('statistics.showAllLabel', { title, count })}
      isInline
      style={styles.button}
      onPress={() => openRanking(dimension)}
    />
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'flex-end' } });
