import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice, TextButton } from '../../../../components';
import { useToday } from '../../../../session/useToday';
import { spacing } from '../../../../theme';
import { formatDate } from '../../../../utils/dateFormats';

/** Points out an overdue stay, and says whether a cancellation or a no-show holds its nights. */
export function StatusNotice({ reservation, actions }) {
  const { t } = useTranslation();
  const today = useToday();
  const { status, arrival, departure, nightsReleased } = reservation;

  function renderActionButton(actionName) {
    return (
      <TextButton
        label={t(`reservations.actions.${actionName}`)}
        color="amber"
        requiresConnection
        onPress={() => actions.runAction(actionName, reservation)}
        style={styles.button}
      />
    );
  }

  if (nightsReleased) {
    return <Notice tint="grey" message={t('reservations.detail.nightsReleased')} />;
  }
  if (status === 'no_show') {
    return (
      <Notice tint="amber" message={t('reservations.detail.nightsHeld')}>
        {renderActionButton('release_nights')}
      </Notice>
    );
  }
  if (status === 'confirmed' && arrival < today) {
    const message = t('reservations.detail.arrivalOverdue', { date: formatDate(arrival) });
    return (
      <Notice tint="amber" message={message}>
        {renderActionButton('no_show')}
      </Notice>
    );
  }
  if (status === 'checked_in' && departure < today) {
    const message = t('reservations.detail.departureOverdue', { date: formatDate(departure) });
    return <Notice tint="amber" message={message} />;
  }
  return null;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
