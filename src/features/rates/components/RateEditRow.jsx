import { useTranslation } from 'react-i18next';

import { ListRow, StatusPill, TextButton } from '../../../components';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatDateTime } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { describeChanges, describeRanges, describeUnits } from '../bulkEditMessages';
import { useBulkEditUndo } from '../hooks/useBulkEditUndo';
import { formatWeekdays, WEEKDAY_PRESETS } from '../weekdays';

/** One applied edit and its Undo. With `isLastEdit`, the title says so in place of the change. */
export function RateEditRow({ edit, units, isLastEdit = false }) {
  const { t } = useTranslation();
  const { currency, timeZone } = useCurrentProperty();
  const { confirmUndo, isPending } = useBulkEditUndo();
  const changes = describeChanges(edit.changes, currency);
  const time = formatDateTime(edit.createdAt, timeZone);
  const selection = joinDetails(
    describeUnits(edit.unitIds, units),
    describeRanges(edit.ranges),
    edit.weekdays.length < WEEKDAY_PRESETS.all.length && formatWeekdays(edit.weekdays),
  );
  const isPartlyUndone = !edit.undoneAt && edit.restoredUnitDayCount > 0;
  const lines = isLastEdit
    ? [joinDetails(changes, selection)]
    : [selection, joinDetails(edit.userName, time)];
  if (isPartlyUndone) lines.push(t('rateEdits.partlyUndone'));
  const accessory = edit.undoneAt ? (
    <StatusPill label={t('rateEdits.undone')} tint="grey" />
  ) : (
    <TextButton
      icon="undo-variant"
      label={t('rateEdits.undo')}
      aria-label={`${t('rateEdits.undo')}: ${changes}`}
      requiresConnection
      disabled={isPending}
      onPress={() => confirmUndo(edit.id)}
    />
  );
  return (
    <ListRow
      title={isLastEdit ? t('rateEdits.lastEdit', { time }) : changes}
      subtitle={lines.join('\n')}
      accessory={accessory}
      minTextWidth={150}
    />
  );
}
