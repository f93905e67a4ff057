import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionMenu } from './ActionMenu';
import { CheckOutForm } from './CheckOutForm';
import { ConflictSummary } from './ConflictSummary';
import { MessageOptions } from './MessageOptions';
import { NoShowForm } from './NoShowForm';
import { RebookingOffer } from './RebookingOffer';
import { QueryContent, Sheet, Skeleton, SkeletonRow } from '../../../../components';
import { spacing } from '../../../../theme';
import { formatDateRange } from '../../../../utils/dateFormats';
import { joinDetails } from '../../../../utils/text';
import { useReservationQuery } from '../../hooks/useReservationQuery';

const CONTENTS_BY_NAME = {
  menu: ActionMenu,
  check_out: CheckOutForm,
  no_show: NoShowForm,
  message: MessageOptions,
  rebooking: RebookingOffer,
  conflict: ConflictSummary,
};

/** The sheet of `useReservationActions`. It loads the detail of `reservation` for its content. */
export function ActionSheet({ name, reservation, error, resultMessage, isOpen, onClose, actions }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(reservation.id, {
    enabled: isOpen,
    // The request can fail before the sheet has mounted and tracked the error state.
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
            reservation={detail}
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

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: 0, gap: spacing.xl } });
