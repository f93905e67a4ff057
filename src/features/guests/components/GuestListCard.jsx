import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuestRow } from './GuestRow';
import { ListCard, SectionHeader, Text, TextButton } from '../../../components';
import { spacing } from '../../../theme';
import { canAddGuest, getPartySize } from '../guestList';

/** The listed guests of a ReservationDetail. */
export function GuestListCard({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guests } = reservation;
  if (guests.length === 0 && !canAddGuest(reservation)) return null;

  return (
    <ListCard>
      <SectionHeader
        title={t('guests.listTitle', {
          listedCount: guests.length,
          partySize: getPartySize(reservation),
        })}
        action={
          canAddGuest(reservation) && (
            <TextButton
              label={t('guests.add')}
              icon="plus"
              isInline
              requiresConnection
              onPress={() => navigation.navigate('GuestForm', { reservationId: reservation.id })}
            />
          )
        }
        style={styles.row}
      />
      {guests.map((guest) => (
        <GuestRow key={guest.id} guest={guest} />
      ))}
      {guests.length === 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.row}>
          {t('guests.emptyList')}
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
