import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderButton, Text } from '../../../../components';
import { createStyles, radii } from '../../../../theme';

/** The header's filter button, with the number of filters in use. */
export function FilterButton({ activeCount, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label =
    activeCount > 0
      ? t('reservations.filters.buttonWithCount', { count: activeCount })
      : t('reservations.filters.title');
  return (
    <HeaderButton icon="tune-variant" label={label} onPress={onPress}>
      {activeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="amber" isCentered>
            {activeCount}
          </Text>
        </View>
      )}
    </HeaderButton>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    minHeight: 18,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.tints.amber.background,
  },
}));
