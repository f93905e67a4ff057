import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconTile,
  ListRow,
  Notice,
  NoticeButton,
  showErrorToast,
  showSuccessToast,
  showToastForError,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildFeedSync } from '../../../queries/feeds';
import { joinDetails } from '../../../utils/text';
import { describeAge, STATUS_STYLES } from '../feedStatus';

// Another sync cannot fix these.
const ADDRESS_ERROR_CODES = ['forbidden_address', 'invalid_calendar', 'not_found', 'too_large'];

export function ImportCard({ feed, now, onEditPress }) {
  const { t } = useTranslation();
  const { startSync, isSyncing } = useFeedSync(feed);
  const { channelName, importHost, status, errorCode } = feed;
  const details = importHost
    ? joinDetails(describeAge('feeds.synced', feed.lastImportedAt, now), importHost)
    : t('feeds.import.missing', { channelName });

  return (
    <Card title={t('feeds.import.title', { channelName })}>
      <ListRow
        leading={<IconTile {...STATUS_STYLES[status]} />}
        title={t(`feeds.status.${status}`)}
        subtitle={details}
      />
      {errorCode && (
        <Notice message={t(`feeds.errors.${errorCode}`, { channelName })}>
          {ADDRESS_ERROR_CODES.includes(errorCode) && (
            <NoticeButton
              label={t('feeds.import.pasteAgain')}
              color="red"
              requiresConnection
              onPress={onEditPress}
            />
          )}
        </Notice>
      )}
      <Button
        label={importHost ? t('feeds.sync.action') : t('feeds.import.add')}
        icon={importHost ? 'sync' : 'link-plus'}
        variant="tinted"
        requiresConnection
        isLoading={isSyncing}
        onPress={importHost ? startSync : onEditPress}
      />
    </Card>
  );
}

/** The "Sync now" write. It also runs, without a toast, when `feed.status` is "pending". */
function useFeedSync(feed) {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite({
    ...buildFeedSync(feed.id),
    onError: showToastForError,
  });

  function showOutcome({ errorCode }) {
    if (errorCode) showErrorToast(t('feeds.sync.failed'));
    else showSuccessToast(t('feeds.sync.done'));
  }

  useEffect(() => {
    if (feed.status === 'pending') mutate();
  }, [feed.status, mutate]);

  return { startSync: () => mutate(undefined, { onSuccess: showOutcome }), isSyncing: isPending };
}
