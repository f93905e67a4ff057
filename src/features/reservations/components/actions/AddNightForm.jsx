import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Notice,
  QueryContent,
  showSuccessToast,
  SkeletonBlock,
  Text,
} from '../../../../components';
import { useWrite } from '../../../../hooks/useWrite';
import { buildReservationUpdate } from '../../../../queries/reservationWrites';
import { formatDate } from '../../../../utils/dateFormats';
import { shiftDate } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/numberFormats';
import { useAddedNightQuote } from '../../hooks/useAddedNightQuote';
import { closeOnVersionConflict } from '../../versionConflicts';
import { QuoteButton } from '../form/QuoteSheet';
import { RefusalNotice } from '../RefusalNotice';

/** The content of ActionSheet that extends a stay by one night at that night's rate. */
export function AddNightForm({ reservation: latestReservation, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A retry, or a colleague's extension, must not lead to a second night.
  const [firstReservation] = useState(latestReservation);
  // A charge changes `billAmount` but not `version`.
  const reservation =
    latestReservation.version === firstReservation.version ? latestReservation : firstReservation;
  const { id, version, unitId, arrival, adults, mainGuestName, currency } = reservation;
  const departure = shiftDate(reservation.departure, 1);
  const mutation = useWrite({
    ...buildReservationUpdate(id),
    onError: (error) => closeOnVersionConflict(error, onClose),
    onSuccess() {
      showSuccessToast(t('reservations.actionResults.add_night'));
      onClose();
    },
  });
  const quoteQuery = useAddedNightQuote(reservation);

  function openForm() {
    onClose();
    navigation.navigate('EditReservation', { reservationId: id, departure });
  }

  function renderQuote(quote) {
    if (!quote) {
      return (
        <>
          <Notice
            tint="amber"
            message={t('reservations.addNight.unavailable', { unitName: reservation.unitName })}
          />
          <Button label={t('reservations.addNight.otherWays')} onPress={openForm} />
        </>
      );
    }
    const { totalPrice, billAmount, addedAmount } = quote;
    const body = { version, unitId, arrival, departure, adults, mainGuestName, totalPrice };
    return (
      <>
        <Text color="textSecondary">
          {t('reservations.addNight.message', {
            date: formatDate(departure, 'weekdayDayMonth'),
            price: formatMoney(billAmount, currency),
          })}
        </Text>
        <QuoteButton icon="receipt-text-outline" quote={quote} />
        <RefusalNotice
          error={mutation.error}
          onOverride={() => mutation.mutate({ ...body, overrideRestrictions: true })}
        />
        <Button
          label={t('reservations.addNight.confirm', { price: formatMoney(addedAmount, currency) })}
          requiresConnection
          // A quote that is being refetched can predate the stay's current price.
          disabled={quoteQuery.isFetching && mutation.isIdle}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate(body)}
        />
      </>
    );
  }

  return (
    <QueryContent query={quoteQuery} skeleton={<SkeletonBlock height={160} />}>
      {renderQuote}
    </QueryContent>
  );
}
