import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import {
  BackButton,
  BottomBar,
  Button,
  Card,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showSuccessToast,
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  Text,
} from '../../../components';
import { openLink } from '../../../components/contactLinks';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useWriteAction } from '../../../hooks/useWriteAction';
import {
  buildGuestLinkCreation,
  buildGuestLinkRevocation,
  useGuestLinkQuery,
} from '../../../queries/guestPage';
import { useReservationQuery } from '../../../queries/reservations';
import { useIsOffline } from '../../../stores/connectionStore';
import { radii } from '../../../theme';
import { formatDate } from '../../../utils/dateFormats';

const QR_CODE_SIZE = 200;

/** Creates, shares and revokes the secret link to the page of a reservation's guest. */
export function GuestLinkScreen({ route }) {
  const { t } = useTranslation();
  const { reservationId } = route.params;
  const { data: reservation } = useReservationQuery(reservationId);
  const linkQuery = useGuestLinkQuery(reservationId);
  const header = (
    <ScreenHeader
      title={t('guestLink.title')}
      subtitle={reservation?.mainGuestName}
      left={<BackButton />}
    />
  );

  function renderLink(link) {
    if (link.isExpired) {
      return (
        <EmptyState
          icon="link-variant-off"
          tint="grey"
          title={t('guestLink.expiredTitle')}
          message={t('guestLink.expiredMessage')}
        />
      );
    }
    if (!link.url) return <MissingLink reservationId={reservationId} />;
    return <ActiveLink reservationId={reservationId} link={link} />;
  }

  return (
    <Screen header={header} dataUpdatedAt={linkQuery.dataUpdatedAt}>
      <QueryContent query={linkQuery} skeleton={<LinkSkeleton />}>
        {renderLink}
      </QueryContent>
    </Screen>
  );
}

function MissingLink({ reservationId }) {
  const { t } = useTranslation();
  const creation = useWriteAction({
    ...buildGuestLinkCreation(reservationId),
    successMessage: t('guestLink.created'),
  });
  return (
    <EmptyState
      icon="cellphone-link"
      title={t('guestLink.missingTitle')}
      message={t('guestLink.introduction')}
    >
      <Button
        icon="link-variant"
        label={t('guestLink.create')}
        requiresConnection
        isLoading={creation.isPending}
        onPress={() => creation.runAction()}
      />
    </EmptyState>
  );
}

function ActiveLink({ reservationId, link: { url, qrCodeUri, validUntil } }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const isOffline = useIsOffline();
  const revocation = useWriteAction({
    ...buildGuestLinkRevocation(reservationId),
    confirmation: {
      icon: 'link-variant-off',
      title: t('guestLink.revokeQuestion'),
      message: t('guestLink.revokeMessage'),
      confirmLabel: t('guestLink.revoke'),
      isDestructive: true,
    },
    successMessage: t('guestLink.revoked'),
  });

  async function copyLink() {
    await setStringAsync(url);
    showSuccessToast(t('guestLink.copied'));
  }

  return (
    <>
      <ScreenScrollView>
        <Card>
          <Image
            accessible
            aria-label={t('guestLink.qrCode')}
            source={{ uri: qrCodeUri }}
            style={styles.qrCode}
          />
          <Text color="textSecondary" isCentered>
            {t('guestLink.introduction')}
          </Text>
          <Text variant="caption" color="textMuted" isCentered>
            {t('guestLink.validity', { date: formatDate(validUntil) })}
          </Text>
        </Card>
        <ListCard>
          <ListRow
            leading={<IconTile icon="content-copy" tint="blue" />}
            title={t('guestLink.copy')}
            subtitle={url}
            isSubtitleSingleLine
            trailing={null}
            onPress={copyLink}
          />
          <ListRow
            leading={<IconTile icon="open-in-new" tint="purple" />}
            title={t('guestLink.open')}
            trailing={null}
            onPress={() => openLink(url, t('guestLink.openFailed'))}
          />
          <ListRow
            leading={<IconTile icon="link-variant-off" tint="red" />}
            title={t('guestLink.revoke')}
            titleColor="danger"
            trailing={null}
            disabled={isOffline || revocation.isPending}
            onPress={() => revocation.runAction()}
          />
        </ListCard>
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="share-variant-outline"
          label={t('guestLink.share')}
          onPress={() => sharing.shareText(url)}
        />
      </BottomBar>
    </>
  );
}

function LinkSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width={QR_CODE_SIZE} height={QR_CODE_SIZE} style={styles.qrCode} />
        <SkeletonBlock />
      </Card>
      <SkeletonCard />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    alignSelf: 'center',
    borderRadius: radii.control,
  },
});
