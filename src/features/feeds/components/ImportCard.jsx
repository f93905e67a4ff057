import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, ListRow, Notice } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { describeAge, STATUS_STYLES } from '../feedStatus';
import { useFeedSync } from '../hooks/useFeedSync';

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
      {errorCode && <Notice message={t(`feeds.errors.${errorCode}`, { channelName })} />}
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
