import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '../../../../components';
import { HistoryEntryRow } from '../../../history/components/HistoryEntryRow';

/** Lists the changes that made an action fail with the `version_conflict` in `error`. */
export function ConflictSummary({ reservation, actions, error }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tint="amber" message={t('reservations.staleAction.message')} />
      <View>
        {error.details.history.map((entry) => (
          <HistoryEntryRow key={entry.id} entry={entry} currency={reservation.currency} />
        ))}
      </View>
      <Button label={t('reservations.staleAction.acknowledge')} onPress={actions.closeSheet} />
    </>
  );
}
