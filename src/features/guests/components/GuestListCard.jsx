import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuestRow } from './GuestRow';
import { PartySizeNotice } from './PartySizeNotice';
import { ReturningGuestsRow, useOfferedGuests } from './ReturningGuestsRow';
import { ChecklistRow, ListCard, TextButton } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { spacing } from '../../../theme';
import { canAddGuest, getPartySize, isPartySizeAssumed } from '../../../utils/guestList';
import { GuestProblemNotice } from '../../registration/components/GuestProblemNotice';
import { RegisterRow } from '../../registration/components/RegisterRow';
import { needsRegistration } from '../../registration/registrationStatus';

/** The guests of a ReservationDetail and their registration. `children` are further rows. */
export function GuestListCard({ reservation, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const offeredGuests = useOfferedGuests(reservation);
  const { guests } = reservation;
  if (guests.length === 0 && !canAddGuest(reservation)) return <ListCard>{children}</ListCard>;

  return (
    <ListCard>
      <ChecklistRow
        progress={guests.length / getPartySize(reservation)}

        title={t('guests.listTitle', {
          listedCount: guests.length,
          partySize: getPartySize(reservation),
        })}
        accessory={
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
        subtitle={guests.length === 0 ? t('guests.emptyList') : undefined}
      />

      {guests.map((guest) => (
        <View key={guest.id}>
          <GuestRow guest={guest} />
          {guest.registrationProblem && <GuestProblemNotice guest={guest} guests={guests} />}
        </View>
      ))}
      {offeredGuests.length > 0 && (
        <ReturningGuestsRow
          guests={offeredGuests}
          iconSize={26}
          onPress={() => navigation.navigate('ReturningGuests', { reservationId: reservation.id })}
        />
      )}
      {isPartySizeAssumed(reservation) && (
        <View style={styles.row}>
          <PartySizeNotice reservation={reservation} />
        </View>
      )}
      {needsRegistration(property, reservation) && <RegisterRow reservation={reservation} />}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
