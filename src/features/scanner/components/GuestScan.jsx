import { useNavigation } from '@react-navigation/native';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraSkeleton } from './CameraSkeleton';
import { CameraStep } from './CameraStep';
import { ScannedGuestForm } from './ScannedGuestForm';
import { ScannerLayout } from './ScannerLayout';
import { Button, EmptyState, Notice, NoticeButton } from '../../../components';
import { canAddGuest, countUnlistedGuests, getPartySize } from '../../../utils/guestList';
import { NewGuestForm } from '../../guests/components/NewGuestForm';
import { getNewGuestValues, getNextGuestValues } from '../../guests/guestForm';
import { useCameraStatus } from '../hooks/useCameraStatus';

/** One guest's steps: the camera, then the Guest form with the scan or for manual entry. */
export function GuestScan({ reservation, previousGuest, isCheckingIn, onAddNext }) {
  const { t } = useTranslation();
  const { status, reportFailure } = useCameraStatus();
  const navigation = useNavigation();
  const [result, setResult] = useState(null);
  const [isManual, setIsManual] = useState(false);
  // Saving adds this guest to `reservation` while the form is still on screen.
  const [initialReservation] = useState(reservation);

  // The form stays once it is shown, so that granting the permission discards no typed value.
  const lacksCamera = status === 'denied' || status === 'unavailable';
  if (lacksCamera && !isManual) setIsManual(true);

  if (!canAddGuest(initialReservation)) return <ClosedGuestList reservation={reservation} />;

  const subtitle = t('guestForm.position', {
    position: initialReservation.guests.length + 1,
    partySize: getPartySize(reservation),
  });
  // The detail's main button leads on to check-in, registration and payment.
  const openNextStep = () =>
    navigation.popTo('ReservationDetail', { reservationId: reservation.id });
  const formProps = {
    reservation,
    isCheckingIn,
    onAddNext,
    onDone: countUnlistedGuests(initialReservation) === 1 ? openNextStep : undefined,
    addNextLabel: lacksCamera ? undefined : t('scanner.scanNext'),
  };
  const manualValues = previousGuest
    ? getNextGuestValues(previousGuest)
    : getNewGuestValues(reservation);

  if (result || isManual) {
    return (
      <ScannerLayout title={t('guests.add')} subtitle={subtitle}>
        {result ? (
          <ScannedGuestForm
            {...result}
            {...formProps}
            defaultAddressCountry={manualValues.addressCountry}
          />
        ) : (
          <NewGuestForm
            {...formProps}
            defaultValues={manualValues}
            notice={lacksCamera ? <CameraNotice status={status} /> : undefined}
          />
        )}
      </ScannerLayout>
    );
  }
  if (status === 'pending') {
    return (
      <ScannerLayout subtitle={subtitle}>
        <CameraSkeleton />
      </ScannerLayout>
    );
  }
  return (
    <CameraStep
      subtitle={subtitle}
      onRead={setResult}
      onEnterManually={() => setIsManual(true)}
      onFailure={reportFailure}
    />
  );
}

/** Says why the manual form is shown. `status` is "denied" or "unavailable". */
function CameraNotice({ status }) {
  const { t } = useTranslation();
  return (
    <Notice
      tint="amber"
      icon="camera-off-outline"
      title={t(`scanner.${status}Title`)}
      message={t(`scanner.${status}Message`)}
    >
      {status === 'denied' && (
        <NoticeButton
          label={t('scanner.openSettings')}
          icon="open-in-new"
          color="amber"
          onPress={() => openSettings()}
        />
      )}
    </Notice>
  );
}

/** Says why `reservation` takes no more guests. */
function ClosedGuestList({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isComplete = !reservation.isCancelled;
  return (
    <ScannerLayout>
      <EmptyState
        icon={isComplete ? 'account-check-outline' : 'account-off-outline'}
        title={isComplete ? t('scanner.completeTitle') : t('scanner.closedTitle')}
        message={isComplete ? t('scanner.completeMessage') : t('scanner.closedMessage')}
      >
        <Button label={t('common.back')} variant="tinted" onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScannerLayout>
  );
}
