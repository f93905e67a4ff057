import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showSuccessToast, showToastForError } from '../../../components';
import { syncFeed } from '../../../services/feeds';

/** The "Sync now" mutation. It starts by itself for an address that has not been read yet. */
export function useFeedSync(feed) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => syncFeed(feed.id),
    onError: showToastForError,
    onSuccess({ errorCode }) {
      if (errorCode) showErrorToast(t('feeds.sync.failed'));
      else showSuccessToast(t('feeds.sync.done'));
    },
  });

  useEffect(() => {
    if (feed.status === 'pending') mutate();
  }, [feed.status, mutate]);

  return { startSync: () => mutate(), isSyncing: isPending };
}
