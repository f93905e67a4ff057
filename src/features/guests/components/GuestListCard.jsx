import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuestRow } from './GuestRow';
import { PartySizeNotice } from './PartySizeNotice';
import { ListCard, SectionHeader, Text, TextButton } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { canAddGuest, getPartySize, isPartySizeAssumed } from '../../../utils/guestList';
import { GuestProblemNotice } from '../../registration/components/GuestProblemNotice';
import { RegisterRow } from '../../registration/components/RegisterRow';
import { canRegister } from '../../registration/registrationStatus';

/** The listed guests of a ReservationDetail. */
export function GuestListCard({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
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
      {guests.length === 0 && (
        <Text variant="secondary" color="textSecondary" style={styles.row}>
          {t('guests.emptyList')}
        </Text>
      )}
      {guests.map((guest) => (
        <View key={guest.id}>
          <GuestRow guest={guest} />
          {guest.registrationProblem && <GuestProblemNotice guest={guest} guests={guests} />}
        </View>
      ))}
      {isPartySizeAssumed(reservation) && (
        <View style={styles.row}>
          <PartySizeNotice reservation={reservation} />
        </View>
      )}
      {canRegister(property, reservation) && <RegisterRow reservation={reservation} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
