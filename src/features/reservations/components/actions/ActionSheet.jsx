import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExtendHoldForm } from './ExtendHoldForm';
import {
  Button,
  Column,
  Notice,
  QueryContent,
  Sheet,
  Skeleton,
  SkeletonRow,
  Text,
} from '../../../../components';
import { useReservationQuery } from '../../../../queries/reservations';
import { useToday } from '../../../../session/useToday';
import { spacing } from '../../../../theme';
import { formatDateRange } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { CancellationFeeForm } from '../../../billing/components/CancellationFeeForm';
import { CancellationWarning } from '../../../registration/components/CancellationWarning';
import { describeCancellationEffect } from '../../actionConfirmations';
import { canRestoreBooking, isActionAllowed } from '../../reservationActions';
import { RefusalNotice } from '../RefusalNotice';
import { ActionMenu } from './ActionMenu';
import { AddNightForm } from './AddNightForm';
import { CheckOutForm } from './CheckOutForm';
import { ConflictSummary } from './ConflictSummary';
import { NoShowForm } from './NoShowForm';

const CONTENTS_BY_NAME = {
  menu: ActionMenu,
  check_out: CheckOutForm,
  cancel: PaidCancellationForm,
  no_show: NoShowForm,
  add_night: AddNightForm,
  extend_hold: ExtendHoldForm,
  rebooking: RebookingOffer,
  conflict: ConflictSummary,
};

/**
 * Returns `detail`, unless the sheet's own request may have produced it. The sheet then keeps the
 * reservation that the request was built from, so that an unchanged retry has the same body.
 */
function selectShownDetail(sheetName, detail, unansweredChange) {
  const actionName = sheetName === 'rebooking' ? 'rebook' : sheetName;
  const isOwnChange =
    unansweredChange?.actionName === actionName && unansweredChange.reservation.id === detail.id;
  return isOwnChange && !isActionAllowed(detail, actionName)
    ? unansweredChange.reservation
    : detail;
}

/**
 * The sheet of `useReservationActions`. It loads the detail of `reservation` for its content.
 * `unansweredChange` is the status change that is pending or whose response was lost, or null.
 */
export function ActionSheet({
  name,
  reservation,
  error,
  resultMessage,
  isOpen,
  onClose,
  actions,
  unansweredChange,
}) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(reservation.id, {
    enabled: isOpen,
    // Subscribes to `error` from the start, because the request can fail before the sheet has read
    // it.
    notifyOnChangeProps: 'all',
  });
  const { mainGuestName, unitName, arrival, departure } = reservationQuery.data ?? reservation;
  const dates = arrival && formatDateRange(arrival, departure);
  const isTitledByGuest = name === 'menu' && Boolean(mainGuestName);
  const Content = CONTENTS_BY_NAME[name];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={isTitledByGuest ? mainGuestName : t(`reservations.sheetTitles.${name}`)}
      subtitle={joinDetails(!isTitledByGuest && mainGuestName, unitName, dates)}
    >
      <QueryContent query={reservationQuery} skeleton={<ContentSkeleton />}>
        {(detail) => (
          <Content
            key={detail.id}
            reservation={selectShownDetail(name, detail, unansweredChange)}
            actions={actions}
            error={error}
            resultMessage={resultMessage}
            onClose={onClose}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}

function ContentSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Skeleton>
  );
}

function PaidCancellationForm({ reservation, actions }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{describeCancellationEffect(reservation)}</Text>
      <CancellationFeeForm
        reservation={reservation}
        submitLabel={t('reservations.cancellation.confirm')}
        isPending={actions.pendingChange !== null}
        onSubmit={(fields) => actions.changeStatus('cancel', reservation, fields)}
      >
        <CancellationWarning guests={reservation.guests} />
      </CancellationFeeForm>
    </>
  );
}

function RebookingOffer({ reservation, resultMessage, error, actions, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  // A retry after a lost response needs the button, although the booking is restored by then.
  const [canRestore] = useState(canRestoreBooking(reservation, today));
  const restoreBooking = (fields) => actions.changeStatus('rebook', reservation, fields);
  const openForm = () => actions.runAction('book_other_stay', reservation);
  return (
    <>
      {resultMessage && <Notice tint="green" title={resultMessage} />}
      <Text color="textSecondary">
        {t(canRestore ? 'reservations.rebooking.restoreMessage' : 'reservations.rebooking.message')}
      </Text>
      <RefusalNotice
        error={error}
        onOverride={() => restoreBooking({ overrideRestrictions: true })}
      />
      <Column gap="sm">
        <Button
          icon="calendar-refresh-outline"
          label={t('reservations.actions.book_again')}
          requiresConnection
          isLoading={actions.pendingChange !== null}
          onPress={canRestore ? () => restoreBooking() : openForm}
        />
        {canRestore && (
          <Button
            label={t('reservations.rebooking.otherStay')}
            variant="tinted"
            onPress={openForm}
          />
        )}
        <Button label={t('reservations.rebooking.decline')} variant="neutral" onPress={onClose} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: 0, gap: spacing.xl } });
