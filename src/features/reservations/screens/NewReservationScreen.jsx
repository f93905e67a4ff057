import { useQueryClient } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard, FormLayout, FormScreen, showSuccessToast } from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useMutationForm } from '../../../hooks/useMutationForm';
import { useStaleFeedRefresh } from '../../../queries/feeds';
import { cacheReservation } from '../../../queries/reservations';
import { buildReservationCreation } from '../../../queries/reservationWrites';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useToday } from '../../../session/useToday';
import { BookingFields } from '../components/form/BookingFields';
import { MainGuestFields } from '../components/form/MainGuestFields';
import { NewReservationFooter } from '../components/form/NewReservationFooter';
import { PriceField } from '../components/form/PriceField';
import { StayFields } from '../components/form/StayFields';
import { StayQuoteProvider } from '../components/form/StayQuoteProvider';
import {
  createReservationSchema,
  getNewReservationValues,
  SUGGESTION_CLEARANCE,
} from '../reservationForm';

/**
 * The optional route parameters `arrival`, `departure` and `unitId` set the stay. `prefill` sets any
 * of `mainGuestName`, `guestCountry`, `phone`, `email`, `contactId`, `adults` and `children`.
 */
export function NewReservationScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { form, mutation } = useNewReservationForm(route.params);

  useAfterSuccess(mutation, (reservation) => {
    showSuccessToast(t('reservationForm.saved'));
    navigation.replace('ReservationDetail', { reservationId: reservation.id });
  });

  return (
    <FormScreen title={t('reservations.add')}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <StayQuoteProvider control={form.control} mutation={mutation}>
        <FormLayout
          focusClearance={SUGGESTION_CLEARANCE}
          footer={<NewReservationFooter form={form} mutation={mutation} />}
        >
          <NewReservationFields form={form} prefill={route.params?.prefill} />
        </FormLayout>
      </StayQuoteProvider>
    </FormScreen>
  );
}

// useForm renders its screen a second time before the first paint.
const NewReservationFields = memo(function NewReservationFields({ form, prefill }) {
  return (
    <>
      <StayFields control={form.control} />
      <MainGuestFields form={form} prefill={prefill} />
      <BookingFields form={form} priceField={<PriceField form={form} />} />
    </>
  );
});

/** Without arguments, the stay is tonight in the first free unit. */
function useNewReservationForm(params = {}) {
  const queryClient = useQueryClient();
  const { currency } = useCurrentProperty();
  const today = useToday();
  useStaleFeedRefresh();
  return useMutationForm({
    schema: createReservationSchema(currency),
    defaultValues: getNewReservationValues({ ...params, arrival: params.arrival ?? today }),
    ...buildReservationCreation(),
    onSuccess: (reservation) => cacheReservation(queryClient, reservation),
  });
}
