import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { SiteSteps } from './SiteSteps';
import {
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  Row,
  showSuccessToast,
  Text,
} from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { createStyles, radii, spacing } from '../../../theme';
import { describeAge, STATUS_STYLES } from '../feedStatus';

export function ExportCard({ feed: { channelName, channelSite, exportUrl, lastExportedAt }, now }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDeviceServices();
  const isUnread = lastExportedAt === null;

  async function copyAddress() {
    await setStringAsync(exportUrl);
    showSuccessToast(t('feeds.export.copied'));
  }

  return (
    <Card title={t('feeds.export.title', { channelName })}>
      <ListRow
        leading={<IconTile {...STATUS_STYLES[isUnread ? 'unread' : 'synced']} />}
        title={describeAge('feeds.export.read', lastExportedAt, now, { channelName })}
        subtitle={isUnread ? t('feeds.export.unreadHint') : t('feeds.export.readHint')}
      />
      {isUnread && <SiteSteps site={channelSite} direction="export" />}
      <Column gap="xs" style={styles.address}>
        <Text variant="captionStrong" color="textSecondary">
          {t('feeds.export.address')}
        </Text>
        <Text variant="secondary" selectable>
          {exportUrl}
        </Text>
      </Column>
      <Row>
        <Button
          label={t('feeds.export.copy')}
          icon="content-copy"
          variant={isUnread ? 'primary' : 'tinted'}
          onPress={copyAddress}
          style={styles.button}
        />
        <Button
          label={t('feeds.export.share')}
          icon="share-variant-outline"
          variant="tinted"
          onPress={() => sharing.shareText(exportUrl)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  address: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  button: { flex: 1 },
}));
