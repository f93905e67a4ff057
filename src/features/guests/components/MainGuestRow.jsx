import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, StayNumberPill, Text, Touchable } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { sizes, spacing } from '../../../theme';

const MIN_NOTE_WIDTH = 150;

/** The stay number and the standing notes of a ReservationDetail. It opens the booker's profile. */
export function MainGuestRow({ reservation: { contactId, stayNumber, guestNote } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = MIN_NOTE_WIDTH * useFontScale();
  const isReturning = stayNumber > 1;
  if (!isReturning && !guestNote) return null;
  return (
    <Touchable
      disabled={!contactId}
      onPress={() => navigation.navigate('GuestProfile', { contactId })}
      style={styles.row}
    >
      <Row gap="md" isWrapping style={styles.content}>
        {isReturning ? (
          <StayNumberPill stayNumber={stayNumber} />
        ) : (
          <Icon name="pin-outline" size={18} color="purple" />
        )}
        <Text variant="secondary" color="textSecondary" style={[styles.note, { flexBasis }]}>
          {guestNote || t('contacts.showEarlierStays')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, marginVertical: -spacing.xs, justifyContent: 'center' },
  content: { rowGap: spacing.xs },
  note: { flexGrow: 1, flexShrink: 0, maxWidth: '100%' },
});
