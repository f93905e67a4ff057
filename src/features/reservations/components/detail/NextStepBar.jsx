import { useTranslation } from 'react-i18next';

import { BottomBar, Button } from '../../../../components';
import { formatDate } from '../../../../utils/dateFormats';
import { listActions } from '../../reservationActions';

const NEXT_STEP_NAMES = ['check_in', 'check_out', 'book_again'];

export function NextStepBar({ reservation, actions }) {
  const { t } = useTranslation();
  const nextStep = listActions(reservation).find(({ name }) => NEXT_STEP_NAMES.includes(name));
  return (
    <BottomBar>
      {nextStep ? (
        <Button
          icon={nextStep.icon}
          label={t(`reservations.actions.${nextStep.name}`)}
          requiresConnection
          disabled={actions.isPaused && actions.pendingChange === null}
          isLoading={actions.pendingChange !== null}
          onPress={() => actions.runAction(nextStep.name, reservation)}
        />
      ) : (
        <Button
          icon="calendar-clock-outline"
          label={t('reservations.detail.checkInFrom', {
            date: formatDate(reservation.arrival, 'weekdayDayMonth'),
          })}
          disabled
        />
      )}
    </BottomBar>
  );
}
