import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RadioCards, Text } from '../../../../components';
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
      <CancellationWarning guests={reservation.guests} />
      <Button
        label={t('reservations.actions.no_show')}
        variant="danger"
        requiresConnection
        isLoading={actions.pendingChange !== null}
        onPress={() => actions.changeStatus('no_show', reservation, { releaseNights })}
      />
    </>
  );
}
