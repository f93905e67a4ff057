import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackButton,
  BottomBar,
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showSuccessToast,
  Skeleton,
  SkeletonCard,
  StepHeading,
  TextButton,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildSubmissionAcceptance, useSubmissionsQuery } from '../../../queries/guestPage';
import { cacheReservation, useReservationQuery } from '../../../queries/reservations';
import { formatDateRange, formatTimeOfDay } from '../../../utils/dateFormats';
import { getPartySize } from '../../../utils/guestList';
import { joinDetails } from '../../../utils/text';
import { UnreadyUnitsNotice } from '../../cleaning/components/UnreadyUnitsNotice';
import { useCheckInUndo } from '../../guests/hooks/useCheckInUndo';
import { SubmissionCard } from '../components/SubmissionCard';
import { useSubmissionSelection } from '../hooks/useSubmissionSelection';

/**
 * The desk compares what the guests of `reservationId` have entered with their documents. It then
 * continues on the reservation, or with `isFromGroup` on the group.
 */
export function OnlineCheckInScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId, correction, isFromGroup } = route.params;
  const reservationQuery = useReservationQuery(reservationId);
  const submissionsQuery = useSubmissionsQuery(reservationId);
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard rowCount={2} />
    </Skeleton>
  );
  const header = (
    <ScreenHeader
      title={t('onlineCheckIn.title')}
      subtitle={reservationQuery.data?.mainGuestName}
      left={<BackButton />}
    />
  );
  return (
    <Screen header={header} dataUpdatedAt={submissionsQuery.dataUpdatedAt}>
      <QueryContent query={submissionsQuery} skeleton={skeleton}>
        {(submissions) => (
          <QueryContent query={reservationQuery} skeleton={skeleton}>
            {(reservation) => (
              <Review
                reservation={reservation}
                submissions={submissions}
                correction={correction}
                isFromGroup={isFromGroup}
              />
            )}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

/** `correction` is the `{ id, version }` that the desk has just saved itself. */
function Review({ reservation, submissions: storedSubmissions, correction, isFromGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const acceptance = useAcceptance(reservation, closeReview);
  // The refetch after an acceptance would empty the list while the screen is closing.
  const [sentSubmissions, setSentSubmissions] = useState([]);
  const isClosing = acceptance.isPending || acceptance.isSuccess;
  const submissions = isClosing ? sentSubmissions : storedSubmissions;
  const selection = useSubmissionSelection(submissions);
  const markCorrected = useEffectEvent(selection.markCompared);
  useEffect(() => {
    if (correction) markCorrected(correction);
  }, [correction]);

  function closeReview() {
    if (isFromGroup) navigation.goBack();
    else navigation.popTo('ReservationDetail', { reservationId: reservation.id });
  }

  function acceptSelection({ checkIn }) {
    setSentSubmissions(storedSubmissions);
    const items = selection.selectedSubmissions.map(({ id, version }) => ({ id, version }));
    acceptance.mutate({ submissions: items, checkIn });
  }

  if (submissions.length === 0) {
    return (
      <EmptyState
        icon="account-check-outline"
        title={t('onlineCheckIn.emptyTitle')}
        message={t('onlineCheckIn.emptyMessage')}
      >
        <Button
          label={t(isFromGroup ? 'onlineCheckIn.openGroup' : 'onlineCheckIn.openReservation')}
          variant="tinted"
          onPress={closeReview}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <ScreenScrollView>
        <StepHeading title={t('onlineCheckIn.heading')} message={describeStay(t, reservation)} />
        <UnreadyUnitsNotice reservations={[reservation]} />
        {!isClosing && <PartyNotice reservation={reservation} submissions={submissions} />}
        {submissions.map((submission) => (
          <SubmissionCard
            key={submission.id}
            submission={submission}
            isSelected={selection.isSelected(submission)}
            isChanged={selection.isChanged(submission)}
            onToggle={() => selection.toggleSubmission(submission)}
            onCorrect={() =>
              navigation.navigate('SubmissionForm', {
                reservationId: reservation.id,
                submissionId: submission.id,
              })
            }
          />
        ))}
      </ScreenScrollView>
      <AcceptanceBar
        reservation={reservation}
        count={selection.selectedSubmissions.length}
        acceptance={acceptance}
        onAccept={acceptSelection}
      />
    </>
  );
}

function describeStay(t, { unitName, arrival, departure, arrivalTime }) {
  return joinDetails(
    unitName,
    formatDateRange(arrival, departure),
    arrivalTime && t('onlineCheckIn.expectedAt', { time: formatTimeOfDay(arrivalTime) }),
  );
}

function useAcceptance(reservation, onAccepted) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const buildUndoButton = useCheckInUndo();
  return useWrite({
    ...buildSubmissionAcceptance(reservation.id),
    onSuccess(result, { submissions, checkIn }) {
      cacheReservation(queryClient, result);
      if (checkIn) {
        showSuccessToast(
          t('reservations.actionResults.check_in', { guestName: result.mainGuestName }),
          buildUndoButton(result),
        );
      } else {
        showSuccessToast(t('onlineCheckIn.accepted', { count: submissions.length }));
      }
      onAccepted();
    },
  });
}

/** Says when the entered guests are more or fewer than the booked ones. */
function PartyNotice({ reservation, submissions }) {
  const { t } = useTranslation();
  const partySize = getPartySize(reservation);
  const enteredCount =
    reservation.guests.length + submissions.filter(({ isDuplicate }) => !isDuplicate).length;
  if (enteredCount === partySize) return null;
  const name = enteredCount > partySize ? 'largerParty' : 'incompleteParty';
  return <Notice tint="blue" message={t(`onlineCheckIn.${name}`, { enteredCount, partySize })} />;
}

function AcceptanceBar({ reservation, count, acceptance, onAccept }) {
  const { t } = useTranslation();
  const canCheckIn = reservation.allowedActions.includes('check_in');
  // The listed guests can arrive before those whose details are waiting.
  const isCheckInOnly = canCheckIn && count === 0 && reservation.guests.length > 0;
  const acceptLabel = t(canCheckIn ? 'onlineCheckIn.acceptAndCheckIn' : 'onlineCheckIn.accept', {
    count,
  });
  return (
    <BottomBar>
      <ErrorNotice error={acceptance.error} />
      <Button
        icon={canCheckIn ? 'login' : 'check'}
        label={isCheckInOnly ? t('reservations.actions.check_in') : acceptLabel}
        requiresConnection
        disabled={count === 0 && !isCheckInOnly}
        isLoading={acceptance.isPending}
        onPress={() => onAccept({ checkIn: canCheckIn })}
      />
      {canCheckIn && (
        <TextButton
          label={t('onlineCheckIn.acceptOnly')}
          isInline
          requiresConnection
          disabled={count === 0 || acceptance.isPending}
          onPress={() => onAccept({ checkIn: false })}
        />
      )}
    </BottomBar>
  );
}
