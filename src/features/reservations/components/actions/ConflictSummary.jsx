import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '../../../../components';
import { HistoryEntryRow } from '../../../history/components/HistoryEntryRow';

/** Lists the changes that made an action fail with the `version_conflict` in `error`. */
export function ConflictSummary({ error, onClose }) {
  const { t } = useTranslation();
  const { history, latestReservation } = error.details;
  return (
    <>
      <Notice tint="amber" message={t('reservations.staleAction.message')} />
      <View>
        {history.map((entry) => (
          <HistoryEntryRow key={entry.id} entry={entry} currency={latestReservation.currency} />
        ))}
      </View>
      <Button label={t('reservations.staleAction.acknowledge')} onPress={onClose} />
    </>
  );
}
