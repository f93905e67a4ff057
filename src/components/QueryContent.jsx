import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useIsOffline } from '../stores/connectionStore';
import { getErrorMessage } from '../utils/errorMessages';

/**
 * Renders `children(data)` once `query` has data, even if a later refetch fails. Until then it
 * renders `skeleton`, or the cause of the failure with a Retry button.
 */
export function QueryContent({ query, skeleton, children }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (query.data !== undefined) return children(query.data);

  // Each automatic retry clears `query.error`, which must not bring the skeleton back.
  const isUnreachable = isOffline && query.errorUpdateCount > 0;
  if (!isUnreachable && !query.isError) return skeleton;

  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tint={isUnreachable ? 'amber' : 'red'}
      title={isUnreachable ? t('offline.noDataTitle') : t('loadError.title')}
      message={isUnreachable ? t('offline.noDataMessage') : getErrorMessage(query.error)}
    >
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="tinted"
        isLoading={query.isFetching}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
