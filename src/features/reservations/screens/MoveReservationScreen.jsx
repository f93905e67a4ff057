import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DiscardGuard,
  FormLayout,
  ReservationFormScreen,
  ScreenScrollView,
  showSuccessToast,
} from '../../../components';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useReservationQuery } from '../../../queries/reservations';
import { ConflictSummary } from '../components/actions/ConflictSummary';
import { RevisedPriceNotice } from '../components/form/PriceProposal';
import { UnavailableUnitNotice } from '../components/form/QuoteNotices';
import { DestinationCard } from '../components/move/DestinationCard';
import { MovePreviewCard } from '../components/move/MovePreviewCard';
import { RefusalNotice } from '../components/RefusalNotice';
import { useMoveForm } from '../hooks/useMoveForm';
import { useMoveQuotes } from '../hooks/useMoveQuotes';
import { usePriceProposal } from '../hooks/usePriceProposal';

export function MoveReservationScreen({ route }) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);
  return (
    <ReservationFormScreen title={t('reservations.move.title')} reservationQuery={reservationQuery}>
      {(reservation) => <MoveForm reservation={reservation} />}
    </ReservationFormScreen>
  );
}

function MoveForm({ reservation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, mutation, saveMove, acceptLatestVersion } = useMoveForm(reservation);
  const selection = useMoveQuotes(form.control, mutation, reservation);
  const { selectedQuote, fromDate } = selection;
  const isQuoting = selection.query.isPlaceholderData;
  const proposal = usePriceProposal(
    form,
    reservation,
    [fromDate, selectedQuote?.unitId].join(),
    selectedQuote?.isBookable && !isQuoting ? selectedQuote : undefined,
  );
  const { error, variables } = mutation;
  // The error applies only while the unit and `fromDate` equal those of the last request.
  const isLastAttemptShown =
    variables?.unitId === selectedQuote?.unitId && variables?.fromDate === fromDate;

  useAfterSuccess(mutation, ({ unitName }) => {
    showSuccessToast(t('reservations.move.saved', { unitName }));
    navigation.goBack();
  });

  const footer = (
    <>
      <UnavailableUnitNotice form={form} mutation={mutation} selection={selection} />
      {!isQuoting && <RevisedPriceNotice proposal={proposal} />}
      {isLastAttemptShown && !proposal.isOpen && (
        <RefusalNotice error={error} onOverride={() => saveMove(selectedQuote.unitId, true)} />
      )}
      <Button
        icon="swap-horizontal"
        label={
          selectedQuote?.isBookable
            ? t('reservations.move.confirm', { unitName: selectedQuote.unitName })
            : t('reservations.move.chooseUnit')
        }
        requiresConnection
        disabled={!selectedQuote?.isBookable || proposal.isOpen}
        isLoading={mutation.isPending || isQuoting}
        onPress={() => saveMove(selectedQuote.unitId, false)}
      />
    </>
  );

  return (
    <>
      <DiscardGuard control={form.control} isSaved={mutation.isSuccess} />
      {error?.code === 'version_conflict' ? (
        <ScreenScrollView>
          <Card title={t('reservations.sheetTitles.conflict')}>
            <ConflictSummary error={error} onClose={acceptLatestVersion} />
          </Card>
        </ScreenScrollView>
      ) : (
        <FormLayout footer={footer}>
          <DestinationCard control={form.control} reservation={reservation} selection={selection} />
          <MovePreviewCard
            form={form}
            reservation={reservation}
            selection={selection}
            price={proposal.price}
          />
        </FormLayout>
      )}
    </>
  );
}
