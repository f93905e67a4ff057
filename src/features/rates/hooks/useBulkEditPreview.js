import { useDebounce } from 'use-debounce';

import { useBulkEditPreviewQuery } from '../../../queries/rates';
import { useCurrentProperty } from '../../../session/currentProperty';
import { findSelectionError, parsePriceChange } from '../bulkEditForm';

const TYPING_DELAY_MS = 300;

/**
 * Previews the form's `values`. It has no `preview` while the selection is invalid, and `isStale`
 * while that belongs to earlier values.
 */
export function useBulkEditPreview(values) {
  const { currency } = useCurrentProperty();
  const { unitIds, ranges, weekdays } = values;
  // No restriction affects the counts or the prices.
  const changeJson = JSON.stringify(parsePriceChange(values, currency).change ?? {});
  const [settledJson] = useDebounce(changeJson, TYPING_DELAY_MS);
  const request = { unitIds, ranges, weekdays, changes: JSON.parse(settledJson) };
  const query = useBulkEditPreviewQuery(findSelectionError(values) ? null : request);
  return {
    preview: query.data,
    isError: query.isError,
    isStale: query.isPlaceholderData || settledJson !== changeJson,
  };
}
