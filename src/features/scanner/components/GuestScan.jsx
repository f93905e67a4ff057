import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraNotice } from './CameraNotice';
import { CameraSkeleton } from './CameraSkeleton';
import { CameraStep } from './CameraStep';
import { ClosedGuestList } from './ClosedGuestList';
import { ScannedGuestForm } from './ScannedGuestForm';
import { ScannerLayout } from './ScannerLayout';
import { NewGuestForm } from '../../guests/components/NewGuestForm';
import { getNewGuestValues, getNextGuestValues } from '../../guests/guestForm';
import { canAddGuest, getPartySize } from '../../guests/guestList';
import { useCameraStatus } from '../hooks/useCameraStatus';

/** One guest's steps: the camera, then the Guest form with the scan or for manual entry. */
export function GuestScan({ reservation, previousGuest, isCheckingIn, onAddNext }) {
  const { t } = useTranslation();
  const { status, reportFailure } = useCameraStatus();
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
  const formProps = {
    reservation,
    isCheckingIn,
    onAddNext,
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
