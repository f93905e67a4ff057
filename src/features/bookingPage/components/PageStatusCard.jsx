import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Card, IconTile, ListRow, Switch, Text } from '../../../components';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { buildBookingPageUpdate } from '../../../queries/bookingPage';
import { useIsOffline } from '../../../stores/connectionStore';
import { createStyles, radii } from '../../../theme';

/** The page's cover, its address, and the switch that publishes it. */
export function PageStatusCard({ page }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { runAction, isPending } = useWriteAction({
    ...buildBookingPageUpdate(page.propertyId),
    successMessage: t(page.isEnabled ? 'bookingPage.turnedOff' : 'bookingPage.turnedOn'),
  });
  const [cover] = [...page.photos, ...page.listings.flatMap((listing) => listing.photos)];

  return (
    <Card>
      {cover && <Image source={{ uri: cover.smallUrl }} style={styles.cover} />}
      <ListRow
        leading={<IconTile icon="web" tint={page.isEnabled ? 'green' : 'grey'} />}
        title={t(page.isEnabled ? 'bookingPage.isOn' : 'bookingPage.isOff')}
        subtitle={page.url.replace(/^https?:\/\//, '')}
        isSubtitleSingleLine
        trailing={
          <Switch
            label={t('bookingPage.switch')}
            value={page.isEnabled}
            disabled={isOffline || isPending}
            onValueChange={(isEnabled) => runAction({ isEnabled })}
          />
        }
        style={styles.row}
      />
      {!page.isEnabled && (
        <Text variant="secondary" color="textSecondary">
          {t('bookingPage.introduction')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    width: '100%',
    aspectRatio: 9 / 4,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  row: { minHeight: 0, paddingVertical: 0 },
}));
