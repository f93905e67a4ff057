import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../../../components';

/** Opens the full ranking of `dimension`, which has `count` entries. */
export function ShowAllButton({ dimension, count, onPress }) {
  const { t } = useTranslation();
  const title = t(`statistics.rankings.${dimension}`);
  return (
    <TextButton
      label={t('statistics.showAll', { count })}
      aria-label={t('statistics.showAllLabel', { title, count })}
      isInline
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'flex-end' } });
