import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard, FormLayout, FormScreen, showSuccessToast } from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { BookingFields } from '../components/form/BookingFields';
import { MainGuestFields } from '../components/form/MainGuestFields';
import { NewReservationFooter } from '../components/form/NewReservationFooter';
import { PriceField } from '../components/form/PriceField';
import { StayFields } from '../components/form/StayFields';
import { useNewReservationForm } from '../hooks/useNewReservationForm';
import { SUGGESTION_CLEARANCE } from '../reservationForm';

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
      <FormLayout
        focusClearance={SUGGESTION_CLEARANCE}
        footer={<NewReservationFooter form={form} mutation={mutation} />}
      >
        <NewReservationFields form={form} />
      </FormLayout>
    </FormScreen>
  );
}

// useForm renders its screen a second time before the first paint.
const NewReservationFields = memo(function NewReservationFields({ form }) {
  return (
    <>
      <StayFields control={form.control} />
      <MainGuestFields form={form} />
      <BookingFields form={form} priceField={<PriceField form={form} />} />
    </>
  );
});
