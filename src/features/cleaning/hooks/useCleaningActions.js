import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccessToast, showToastForError } from '../../../components';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildCleaningStatusChange,
  buildCleaningUndo,
  cacheCleanedUnit,
} from '../../../queries/housekeeping';
import { usePropertyId } from '../../../stores/currentPropertyContext';

/** Changes the cleaning status of units. Several changes can be pending at once. */
export function useCleaningActions() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const propertyId = usePropertyId();
  const [pendingUnitIds, setPendingUnitIds] = useState([]);
  // A saved row leaves its section, which puts the next unit under a double tap's second tap.
  const { isPaused, pauseTaps } = useDoubleTapGuard();

  const sharedOptions = {
    onMutate({ unitId }) {
      setPendingUnitIds((unitIds) => [...unitIds, unitId]);
      pauseTaps();
    },
    onError: showToastForError,
    onSettled: (_result, _error, { unitId }) =>
      setPendingUnitIds((unitIds) => unitIds.filter((id) => id !== unitId)),
  };
  const undo = useWrite({
    ...buildCleaningUndo(),
    ...sharedOptions,
    onSuccess: (_result, { unitName }) => showSuccessToast(t('cleaning.undone', { unitName })),
  });
  const statusChange = useWrite({
    ...buildCleaningStatusChange(),
    ...sharedOptions,
    onSuccess(item) {
      const message = t(`cleaning.marked.${item.status}`, { unitName: item.unitName });
      if (!item.cleaning) return showSuccessToast(message);
      cacheCleanedUnit(queryClient, propertyId, item);
      return showSuccessToast(message, {
        label: t('cleaning.undo'),
        onPress: () => undo.mutate(item),
      });
    },
  });

  return {
    /** With a `departure`, the guests count as gone even if the desk checks them out later. */
    markClean: ({ unitId, departure }) =>
      statusChange.mutate({ unitId, status: 'clean', coversDeparture: Boolean(departure) }),
    markDirty: ({ unitId }) => statusChange.mutate({ unitId, status: 'dirty' }),
    undoCleaning: undo.mutate,
    pendingUnitIds,
    isPaused,
  };
}
