import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomBar,
  Button,
  ButtonRow,
  CheckRow,
  EmptyState,
  ErrorNotice,
  FormScreen,
  IconButton,
  ListCard,
  QueryContent,
  Row,
  ScreenScrollView,
  showSuccessToast,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useWrite } from '../../../hooks/useWrite';
import { buildReturningGuestsCreation, useReturningGuestsQuery } from '../../../queries/guests';
import { useReservationQuery, waitForReservation } from '../../../queries/reservations';
import { appendCountryFlag, getCountryName } from '../../../utils/countries';
import { countUnlistedGuests, formatGuestName } from '../../../utils/guestList';
import { joinDetails } from '../../../utils/text';
import { UnreadyUnitsNotice } from '../../cleaning/components/UnreadyUnitsNotice';
import { formatDateText } from '../dateText';
import { hasDocument } from '../guestForm';
import { useCheckInCompletion } from '../hooks/useCheckInCompletion';

/** Adds people from earlier stays to the reservation of the route parameter `reservationId`. */
export function ReturningGuestsScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const guestsQuery = useReturningGuestsQuery(reservationId);
  const skeleton = (
    <Skeleton>
      <SkeletonCard />
    </Skeleton>
  );
  return (
    <FormScreen title={t('returningGuests.title')} subtitle={reservationQuery.data?.mainGuestName}>
      <QueryContent query={reservationQuery} skeleton={skeleton}>
        {(reservation) => (
          <QueryContent query={guestsQuery} skeleton={skeleton}>
            {(guests) => <GuestChoice latestOffer={{ reservation, guests }} />}
          </QueryContent>
        )}
      </QueryContent>
    </FormScreen>
  );
}

function GuestChoice({ latestOffer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [checkedIds, setCheckedIds] = useState([]);
  const completeCheckIn = useCheckInCompletion(latestOffer.reservation, 'returningGuests');
  const mutation = useWrite({
    ...buildReturningGuestsCreation(latestOffer.reservation.id),
    async onSuccess({ items }, { isCheckingIn }) {
      if (isCheckingIn) await completeCheckIn();
      else showSuccessToast(t('returningGuests.added', { count: items.length }));
      await waitForReservation(queryClient, latestOffer.reservation);
    },
  });
  useAfterSuccess(mutation, () => navigation.goBack());

  // Saved guests leave `latestOffer` while the request can still need a retry.
  const isSent = mutation.isPending || mutation.isSuccess || mutation.isOutcomeUnknown;
  const offer = isSent ? mutation.variables.offer : latestOffer;
  const { reservation, guests } = offer;
  const guestIds = guests.map(({ id }) => id).filter((id) => checkedIds.includes(id));
  const unlistedCount = countUnlistedGuests(reservation);
  const canCheckIn = reservation.allowedActions.includes('check_in');

  function toggleGuest(guestId) {
    const otherIds = guestIds.filter((id) => id !== guestId);
    setCheckedIds(guestIds.includes(guestId) ? otherIds : [...otherIds, guestId]);
  }

  function buildButtonProps(isCheckingIn) {
    const isLoading = mutation.isPending && mutation.variables.isCheckingIn === isCheckingIn;
    return {
      requiresConnection: true,
      isLoading,
      disabled: guestIds.length === 0 || (mutation.isPending && !isLoading),
      onPress: () => mutation.mutate({ guestIds, isCheckingIn, offer }),
    };
  }

  if (guests.length === 0 || unlistedCount === 0) {
    return (
      <EmptyState
        icon="account-check-outline"
        title={t('returningGuests.emptyTitle')}
        message={t('returningGuests.emptyMessage')}
      >
        <Button label={t('common.back')} variant="tinted" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <>
      <ScreenScrollView>
        <Text color="textSecondary">{t('returningGuests.instruction')}</Text>
        <ListCard>
          {guests.map((guest) => (
            <OfferedGuestRow
              key={guest.id}
              guest={guest}
              reservationId={reservation.id}
              isChecked={guestIds.includes(guest.id)}
              disabled={guestIds.length >= unlistedCount && !guestIds.includes(guest.id)}
              onPress={() => toggleGuest(guest.id)}
            />
          ))}
        </ListCard>
        {guests.length > unlistedCount && (
          <Text variant="secondary" color="textSecondary">
            {t('returningGuests.capacity', { count: unlistedCount })}
          </Text>
        )}
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={mutation.error} />
        <UnreadyUnitsNotice reservations={[reservation]} />
        <ButtonRow>
          <Button
            label={t('returningGuests.add')}
            variant={canCheckIn ? 'tinted' : 'primary'}
            {...buildButtonProps(false)}
          />
          {canCheckIn && (
            <Button label={t('returningGuests.addAndCheckIn')} {...buildButtonProps(true)} />
          )}
        </ButtonRow>
      </BottomBar>
    </>
  );
}

function OfferedGuestRow({ guest, reservationId, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = formatGuestName(guest);
  const documentText = hasDocument(guest)
    ? t(`returningGuests.document.${guest.documentType}`, { number: guest.documentNumber })
    : t('registration.documentKind.none');
  const personText = joinDetails(
    formatDateText(guest.birthDate),
    getCountryName(guest.nationality),
  );
  return (
    <Row>
      <CheckRow
        title={appendCountryFlag(name, guest.nationality)}
        subtitle={`${documentText}\n${personText}`}
        style={styles.checkRow}
        {...rowProps}
      />
      <IconButton
        icon="pencil-outline"
        color="primary"
        size={22}
        label={t('returningGuests.edit', { name })}
        disabled={rowProps.disabled}
        onPress={() => navigation.navigate('GuestForm', { reservationId, sourceGuestId: guest.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ checkRow: { flex: 1 } });
