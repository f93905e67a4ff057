import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { previewBulkEdit } from '../../../services/rates';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { findSelectionError, parsePriceChange } from '../bulkEditForm';

const TYPING_DELAY_MS = 300;

/** Counts the unit-days of the form's `values`. It has no data while the selection is invalid. */
export function useBulkEditPreview(values) {
  const { id: propertyId, currency } = useCurrentProperty();
  const { unitIds, from, to, weekdays } = values;
  const isSelectionValid = findSelectionError(values) === null;

  // Only a relative price change can make a unit-day fail, so no other change affects the counts.
  const { change } = parsePriceChange(values, currency);
  const [priceChangePct] = useDebounce(change?.priceChangePct, TYPING_DELAY_MS);
  const [priceChangeAmount] = useDebounce(change?.priceChangeAmount, TYPING_DELAY_MS);
  const request = { unitIds, from, to, weekdays, changes: { priceChangePct, priceChangeAmount } };

  return useQuery({
    queryKey: ['property', propertyId, 'bulkEditPreview', request],
    queryFn: () => previewBulkEdit({ ...request, propertyId }),
    enabled: isSelectionValid,
    placeholderData: isSelectionValid ? keepPreviousData : undefined,
  });
}
