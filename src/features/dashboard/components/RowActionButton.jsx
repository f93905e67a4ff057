import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { radii, sizes, spacing, useTheme } from '../../../theme';

/** `actionName` is "check_in" or "check_out". */
export function RowActionButton({ actionName, stay, actions }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const tint = isOffline ? 'grey' : 'green';
  const { background, foreground } = useTheme().colors.tints[tint];
  const isSaving = actions.pendingChange?.reservation.id === stay.id;
  const runAction = actionName === 'check_in' ? actions.checkIn : actions.checkOut;

  return (
    <Touchable
      aria-label={t(`dashboard.actionLabels.${actionName}`, { guestName: stay.mainGuestName })}
      aria-busy={isSaving}
      disabled={isOffline || isSaving || actions.isPaused}
      onPress={() => runAction(stay)}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { backgroundColor: background }]}>
        <Text variant="label" color={tint} style={isSaving && styles.hidden}>
          {t(`dashboard.actions.${actionName}`)}
        </Text>
        {isSaving && (
          <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { paddingHorizontal: spacing.md, paddingVertical: 9, borderRadius: radii.pill },
  hidden: { opacity: 0 },
});
