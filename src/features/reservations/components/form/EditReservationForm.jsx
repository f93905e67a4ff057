import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Alternatives } from './Alternatives';
import { BookingFields } from './BookingFields';
import { ConflictSheet } from './ConflictSheet';
import { EditReservationFooter } from './EditReservationFooter';
import { MainGuestFields } from './MainGuestFields';
import { StayFields } from './StayFields';
import { AfterFirstQuotes, StayQuoteProvider } from './StayQuoteProvider';
import { StoredPriceField } from './StoredPriceField';
import {
  Card,
  Column,
  DiscardGuard,
  FormLayout,
  IconLabel,
  Notice,
  ReservationStatusPill,
  showSuccessToast,
} from '../../../../components';
import { useAfterSuccess } from '../../../../hooks/useAfterSuccess';
import { formatDateRange, formatNightCount } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { useEditReservationForm } from '../../hooks/useEditReservationForm';
import { SUGGESTION_CLEARANCE } from '../../reservationForm';

export function EditReservationForm({ initialReservation, proposedDeparture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useEditReservationForm(initialReservation);
  const { form, mutation, reservation } = edit;
  const [isMergeUnsaved, setIsMergeUnsaved] = useState(false);

  const { setValue } = form;
  useEffect(() => {
    if (proposedDeparture) setValue('departure', proposedDeparture, { shouldDirty: true });
  }, [proposedDeparture, setValue]);

  useAfterSuccess(mutation, () => {
    showSuccessToast(t('reservationForm.changesSaved'));
    navigation.goBack();
  });

  function keepOwnChanges() {
    setIsMergeUnsaved(true);
    edit.keepOwnChanges();
  }

  function saveChanges(requestFields) {
    setIsMergeUnsaved(false);
    return edit.saveChanges(requestFields);
  }

  const footer = (
    <>
      {isMergeUnsaved && <Notice tint="blue" message={t('reservationForm.conflict.merged')} />}
      <EditReservationFooter
        form={form}
        mutation={mutation}
        reservation={reservation}
        refusal={edit.hasConflict ? null : mutation.error}
        onSave={saveChanges}
      />
    </>
  );

  return (
    <StayQuoteProvider control={form.control} mutation={mutation} reservation={reservation}>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <FormLayout focusClearance={SUGGESTION_CLEARANCE} footer={footer}>
        {reservation.isCancelled ? (
          <ReadOnlyStay reservation={reservation} />
        ) : (
          <StayFields key={reservation.version} control={form.control} reservation={reservation} />
        )}
        <Alternatives form={form} mutation={mutation} />
        <MainGuestFields form={form} />
        <AfterFirstQuotes>
          <BookingFields
            form={form}
            priceField={<StoredPriceField form={form} reservation={reservation} />}
          />
        </AfterFirstQuotes>
      </FormLayout>
      {edit.lastConflict && (
        <ConflictSheet
          isOpen={edit.hasConflict}
          onClose={mutation.reset}
          conflict={edit.lastConflict}
          onKeepChanges={keepOwnChanges}
          onReload={edit.reloadLatestVersion}
        />
      )}
    </StayQuoteProvider>
  );
}

/** Replaces StayFields for a cancelled or no-show reservation. */
function ReadOnlyStay({ reservation }) {
  const { t } = useTranslation();
  const { arrival, departure, adults, children, status } = reservation;
  return (
    <Card title={t('reservationForm.stay')} action={<ReservationStatusPill status={status} />}>
      <Column gap="sm">
        <IconLabel
          icon="calendar-range"
          text={joinDetails(
            formatDateRange(arrival, departure, 'weekdayDayMonth'),
            formatNightCount(arrival, departure),
          )}
        />
        <IconLabel icon="bed-outline" text={reservation.unitName} />
        <IconLabel
          icon="account-multiple-outline"
          text={t('common.guestCount', { count: adults + children })}
        />
      </Column>
      <Notice tint="grey" icon="lock-outline" message={t(`reservationForm.finalStay.${status}`)} />
    </Card>
  );
}
