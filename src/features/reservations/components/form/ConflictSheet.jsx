import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Notice, Sheet, SheetFooter, Text } from '../../../../components';
import { ReservationSummary } from '../../../../components/reservations/ReservationSummary';
import { HistoryEntryRow } from '../../../history/components/HistoryEntryRow';

/** Shows what others changed during an edit. Closing it leaves the form as it is. */
export function ConflictSheet({ isOpen, onClose, conflict, onKeepChanges, onReload }) {
  const { t } = useTranslation();
  const { latestReservation, history, merge } = conflict;
  const hasOwnChanges = merge.keptInputs.length > 0;

  function joinLabels(inputs) {
    return inputs.map(({ labelKey }) => t(`reservationForm.${labelKey}`)).join(', ');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reservationForm.conflict.title')}
      subtitle={t('reservationForm.conflict.subtitle')}
    >
      <Column>
        <Text role="heading" variant="label" color="textSecondary">
          {t('reservationForm.conflict.history')}
        </Text>
        {history.map((entry) => (
          <HistoryEntryRow key={entry.id} entry={entry} currency={latestReservation.currency} />
        ))}
      </Column>
      <Column gap="sm">
        <Text role="heading" variant="label" color="textSecondary">
          {t('reservationForm.conflict.latest')}
        </Text>
        <Card>
          <ReservationSummary reservation={latestReservation} />
        </Card>
      </Column>
      {hasOwnChanges && (
        <Notice
          tint="blue"
          icon="pencil-outline"
          title={t('reservationForm.conflict.ownChanges', { fields: joinLabels(merge.keptInputs) })}
          message={t('reservationForm.conflict.explanation')}
        />
      )}
      {merge.conflictingInputs.length > 0 && (
        <Notice
          tint="amber"
          message={t('reservationForm.conflict.overlap', {
            fields: joinLabels(merge.conflictingInputs),
          })}
        />
      )}
      {merge.dropsStayChanges && (
        <Notice tint="amber" message={t('reservationForm.conflict.stayDropped')} />
      )}
      <SheetFooter>
        {hasOwnChanges && (
          <Button label={t('reservationForm.conflict.keep')} onPress={onKeepChanges} />
        )}
        <Button
          label={t('reservationForm.conflict.reload')}
          icon="refresh"
          variant={hasOwnChanges ? 'neutral' : 'primary'}
          onPress={onReload}
        />
      </SheetFooter>
    </Sheet>
  );
}
