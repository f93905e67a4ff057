import { useTranslation } from 'react-i18next';

import {
  confirmAction,
  showMessageDialog,
  showSuccessToast,
  showToastForError,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildBulkEditUndo } from '../../../queries/rates';
import { useUnitsQuery } from '../../../queries/units';
import { describeRanges, describeUnits } from '../bulkEditMessages';
import { mergeRanges } from '../dateRanges';

/** `undoEdit(editId)` reports what it restored and skipped. `confirmUndo` asks first. */
export function useBulkEditUndo(onUndone) {
  const { t } = useTranslation();
  const { data: units = [] } = useUnitsQuery();

  function reportResult({ restoredUnitDayCount, skippedUnitDayCount, skippedDays }) {
    const title = t('rateEdits.restoredCount', { count: restoredUnitDayCount });
    if (skippedUnitDayCount === 0) {
      showSuccessToast(title);
      return;
    }
    const unitIds = skippedDays.flatMap((day) => day.unitIds);
    const message = [
      t('rateEdits.skippedCount', { count: skippedUnitDayCount }),
      describeUnits(unitIds, units),
      describeRanges(mergeRanges(skippedDays.map(({ date }) => ({ from: date, to: date })))),
    ].join('\n');
    showMessageDialog({
      icon: 'undo-variant',
      title,
      message,
      confirmLabel: t('rateEdits.acknowledge'),
    });
  }

  const mutation = useWrite({
    ...buildBulkEditUndo(),
    onError: showToastForError,
    onSuccess(result) {
      reportResult(result);
      onUndone?.();
    },
  });

  async function confirmUndo(editId) {
    const isConfirmed = await confirmAction({
      icon: 'undo-variant',
      title: t('rateEdits.undoQuestion'),
      message: t('rateEdits.undoMessage'),
      confirmLabel: t('rateEdits.undoConfirm'),
    });
    if (isConfirmed) mutation.mutate(editId);
  }

  return { undoEdit: mutation.mutate, confirmUndo, isPending: mutation.isPending };
}
