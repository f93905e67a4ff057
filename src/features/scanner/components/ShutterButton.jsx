import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Touchable } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { createStyles, radii, spacing, useTheme } from '../../../theme';

export const SHUTTER_SIZE = 72;

export function ShutterButton({ isReading, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={t('scanner.takePhoto')}
      aria-busy={isReading}
      disabled={isReading || isOffline}
      onPress={onPress}
      style={[styles.ring, isOffline && styles.disabled]}
    >
      <View style={styles.disc}>
        {isReading && <ActivityIndicator aria-hidden color={colors.camera.background} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.camera.text,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.camera.text,
  },
  disabled: { opacity: 0.35 },
}));
