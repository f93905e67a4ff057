import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge, HeaderButton } from '../../../../components';

/** The header's filter button, with the number of filters in use. */
export function FilterButton({ activeCount, onPress }) {
  const { t } = useTranslation();
  const label =
    activeCount > 0
      ? t('reservations.filters.buttonWithCount', { count: activeCount })
      : t('reservations.filters.title');
  return (
    <HeaderButton icon="tune-variant" label={label} onPress={onPress}>
      <CountBadge count={activeCount} style={styles.badge} />
    </HeaderButton>
  );
}

const styles = StyleSheet.create({ badge: { top: 2, right: 0 } });
