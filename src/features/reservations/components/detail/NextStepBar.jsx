import { useTranslation } from 'react-i18next';

import { BottomBar, Button, ButtonRow } from '../../../../components';
import { useCurrentProperty } from '../../../../session/currentProperty';
import { useToday } from '../../../../session/useToday';
import { getBalanceState } from '../../../../utils/balances';
import { formatDate } from '../../../../utils/dateFormats';
import { canAddGuest } from '../../../../utils/guestList';
import { useRegisterGuests } from '../../../registration/hooks/useRegisterGuests';
import { hasOnlineCheckIn, listActions } from '../../reservationActions';

const STATUS_STEP_NAMES = ['confirm', 'check_in', 'check_out', 'book_again'];

/** Returns the desk's task that comes before the status change `statusStepName`, if there is one. */
function findOpenTask(reservation, statusStepName, property, today) {
  // Check in opens the review itself.
  if (hasOnlineCheckIn(reservation))
    return statusStepName === 'check_in' ? null : 'review_check_in';
  const isStaying = statusStepName === 'check_out' && reservation.departure > today;
  const isUnsent = (guest) => guest.registrationStatus === 'not_sent' && !guest.registrationPending;
  if ((statusStepName === 'check_in' || isStaying) && canAddGuest(reservation)) return 'scan_id';
  if (isStaying && property.registrationEnabled && reservation.guests.some(isUnsent))
    return 'register';
  const isDue = getBalanceState(reservation).name === 'due';
  return isDue && (isStaying || reservation.status === 'checked_out') ? 'record_payment' : null;
}

export function NextStepBar({ reservation, actions }) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const today = useToday();
  // StatusNotice leads to the reservation that has replaced this one.
  if (reservation.rebookedAsId) return null;
  const step = listActions(reservation).find(({ name }) => STATUS_STEP_NAMES.includes(name));
  const taskName = findOpenTask(reservation, step?.name, property, today);
  return (
    <BottomBar>
      {step ? (
        <ButtonRow>
          <Button
            icon={taskName ? undefined : step.icon}
            label={t(`reservations.actions.${step.name}`)}
            variant={taskName ? 'tinted' : 'primary'}
            requiresConnection
            disabled={actions.isPaused && actions.pendingChange === null}
            isLoading={actions.pendingChange !== null}
            onPress={() => actions.runAction(step.name, reservation)}
          />
          {taskName && (
            <TaskButton taskName={taskName} reservation={reservation} actions={actions} />
          )}
        </ButtonRow>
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

const ICONS_BY_TASK = {
  review_check_in: 'account-check-outline',
  scan_id: 'line-scan',
  register: 'shield-check-outline',
  record_payment: 'cash',
};

function TaskButton({ taskName, reservation, actions }) {
  const { t } = useTranslation();
  const registration = useRegisterGuests(reservation);
  return (
    <Button
      icon={ICONS_BY_TASK[taskName]}
      label={t(`reservations.tasks.${taskName}`, {
        position: reservation.guests.length + 1,
        amount: getBalanceState(reservation).amount,
      })}
      requiresConnection
      isLoading={registration.isPending}
      onPress={() =>
        taskName === 'register' ? registration.mutate() : actions.runAction(taskName, reservation)
      }
    />
  );
}
