import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../stores/connectionStore';
import { createStyles, radii, sizes } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const CIRCLE_SIZE = 34;

/** The "+" of a tab's header. It is disabled while offline. `arrival` defaults to today. */
export function NewReservationButton({ arrival }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={t('reservations.add')}
      disabled={isOffline}
      onPress={() => navigation.navigate('NewReservation', { arrival })}
      style={[styles.button, isOffline && styles.disabled]}
    >
      <View style={styles.circle}>
        <Icon name="plus" size={24} color="onHeaderAction" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerAction,
  },
}));
