import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioCards, Text } from '../../../../components';
import { CancellationFeeForm } from '../../../billing/components/CancellationFeeForm';
import { CancellationWarning } from '../../../registration/components/CancellationWarning';

export function NoShowForm({ reservation, actions }) {
  const { t } = useTranslation();
  const [releaseNights, setReleaseNights] = useState(false);
  const options = [
    {
      value: false,
      label: t('reservations.noShow.keep'),
      description: t('reservations.noShow.keepDescription'),
    },
    {
      value: true,
      label: t('reservations.noShow.release'),
      description: t('reservations.noShow.releaseDescription'),
    },
  ];

  return (
    <>
      <Text color="textSecondary">{t('reservations.noShow.question')}</Text>
      <RadioCards
        label={t('reservations.noShow.question')}
        options={options}
        value={releaseNights}
        onChange={setReleaseNights}
      />
      <CancellationFeeForm
        reservation={reservation}
        submitLabel={t('reservations.actions.no_show')}
        isPending={actions.pendingChange !== null}
        onSubmit={(fields) =>
          actions.changeStatus('no_show', reservation, { ...fields, releaseNights })
        }
      >
        <CancellationWarning guests={reservation.guests} />
      </CancellationFeeForm>
    </>
  );
}
