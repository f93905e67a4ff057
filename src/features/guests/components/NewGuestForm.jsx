import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestFormLayout } from './GuestFormLayout';
import { PartySizeNotice } from './PartySizeNotice';
import { ReturningGuestsRow, useOfferedGuests } from './ReturningGuestsRow';
import {
  Button,
  ButtonRow,
  DiscardGuard,
  IconTile,
  ListCard,
  ListRow,
  Notice,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { countUnlistedGuests, isPartySizeAssumed } from '../../../utils/guestList';
import { useNewGuestForm } from '../hooks/useNewGuestForm';
import { useOpenScanner } from '../hooks/useOpenScanner';

/**
 * "Save and add next" calls `onAddNext(savedGuest)` instead of closing the screen. `notice` replaces
 * the offer to scan, `warnings` highlights fields by name, and `children` follow the fields.
 * `onDone` replaces going back after Save.
 */
export function NewGuestForm({
  reservation,
  defaultValues,
  isCheckingIn,
  notice,
  warnings,
  addNextLabel,
  onAdded,
  onAddNext,
  onDone,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAddingNext, setIsAddingNext] = useState(false);
  // Saving adds this guest to `reservation` while the form is still on screen.
  const [otherGuests] = useState(reservation.guests);
  const { form, mutation, submitForm } = useNewGuestForm({
    reservation,
    defaultValues,
    isCheckingIn,
    onAdded,
  });
  useAfterSuccess(mutation, (guest) =>
    isAddingNext ? onAddNext(guest) : (onDone ?? navigation.goBack)(),
  );

  function buildButtonProps({ addsNext }) {
    return {
      requiresConnection: true,
      isLoading: mutation.isPending && isAddingNext === addsNext,
      disabled: mutation.isPending && isAddingNext !== addsNext,
      onPress() {
        setIsAddingNext(addsNext);
        submitForm();
      },
    };
  }

  return (
    <>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      <GuestFormLayout
        form={form}
        otherGuests={otherGuests}
        error={mutation.error}
        warnings={warnings}
        notice={
          <>
            {isCheckingIn && !notice && (
              <Notice
                tint="blue"
                title={t('guestForm.checkInTitle')}
                message={t('guestForm.checkInMessage')}
              />
            )}
            {isPartySizeAssumed(reservation) && <PartySizeNotice reservation={reservation} />}
            {notice ?? <Shortcuts reservation={reservation} isCheckingIn={isCheckingIn} />}
          </>
        }
        buttons={
          <ButtonRow>
            {onAddNext && countUnlistedGuests(reservation) > 1 && (
              <Button
                label={addNextLabel ?? t('guestForm.saveAndAddNext')}
                variant="tinted"
                {...buildButtonProps({ addsNext: true })}
              />
            )}
            <Button
              label={isCheckingIn ? t('guestForm.saveAndCheckIn') : t('common.save')}
              {...buildButtonProps({ addsNext: false })}
            />
          </ButtonRow>
        }
      >
        {children}
      </GuestFormLayout>
    </>
  );
}

/** Leads from an empty Guest form to the people of earlier stays, or to the camera. */
function Shortcuts({ reservation, isCheckingIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offeredGuests = useOfferedGuests(reservation);
  const openScanner = useOpenScanner({ reservation, isCheckingIn });
  return (
    <ListCard>
      {offeredGuests.length > 0 && (
        <ReturningGuestsRow
          guests={offeredGuests}
          onPress={() => navigation.replace('ReturningGuests', { reservationId: reservation.id })}
        />
      )}
      <ListRow
        leading={<IconTile icon="line-scan" tint="purple" />}
        title={t('scanner.title')}
        subtitle={t('scanner.scanOffer')}
        onPress={openScanner}
      />
    </ListCard>
  );
}
