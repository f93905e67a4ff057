import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  Button,
  Card,
  confirmAction,
  ErrorNotice,
  Icon,
  Notice,
  QueryContent,
  Row,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  showSuccessToast,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { useWrite } from '../../../hooks/useWrite';
import {
  buildContactErasure,
  evictContact,
  useContactQuery,
  useErasurePreviewQuery,
} from '../../../queries/contacts';
import { fetchPersonalDataFile } from '../../../services/contacts';
import { useCurrentProperty } from '../../../session/currentProperty';
import { formatDate } from '../../../utils/dateFormats';
import { formatMoney } from '../../../utils/numberFormats';

// This screen and the profile below it.
const ERASED_SCREEN_COUNT = 2;
const OPEN_AMOUNT_NAMES = ['amountDue', 'refundAmount'];

/** Exports or erases the contact of the route parameter `contactId`. */
export function PersonalDataScreen({ route }) {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const name = useContactQuery(contactId).data?.name;
  const previewQuery = useErasurePreviewQuery(contactId);
  return (
    <Screen
      header={
        <ScreenHeader title={t('personalData.title')} subtitle={name} left={<BackButton />} />
      }
    >
      <QueryContent query={previewQuery} skeleton={<PersonalDataSkeleton />}>
        {(preview) => (
          <ScreenScrollView>
            <ExportCard contactId={contactId} />
            <ErasureCard contactId={contactId} name={name} preview={preview} />
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

function ExportCard({ contactId }) {
  const { t } = useTranslation();
  const { shareFile, pendingRequest, error } = useFileSharing({ fetchFile: fetchPersonalDataFile });
  return (
    <Card title={t('personalData.exportTitle')}>
      <Text color="textSecondary">{t('personalData.exportMessage')}</Text>
      <ErrorNotice error={error} />
      <Button
        label={t('personalData.export')}
        icon="export-variant"
        variant="tinted"
        requiresConnection
        isLoading={pendingRequest !== null}
        onPress={() => shareFile(contactId)}
      />
    </Card>
  );
}

function ErasureCard({ contactId, name, preview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const erasure = useWrite({
    ...buildContactErasure(contactId),
    onSuccess() {
      showSuccessToast(t('personalData.erased'));
      navigation.pop(ERASED_SCREEN_COUNT);
      evictContact(queryClient, { id: contactId, name });
    },
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: t('personalData.confirmTitle', { name }),
      message: t('personalData.confirmMessage'),
      confirmLabel: t('personalData.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate();
  }

  return (
    <Card title={t('personalData.erasureTitle')}>
      {preview.hasActiveStay ? (
        <Notice tint="blue" message={t('errors.guest_has_active_stay')} />
      ) : (
        <ErasureEffects preview={preview} />
      )}
      <ErrorNotice error={erasure.error} />
      <Button
        label={t('personalData.erase')}
        icon="trash-can-outline"
        variant="dangerTinted"
        requiresConnection
        disabled={preview.hasActiveStay}
        isLoading={erasure.isPending}
        onPress={confirmErasure}
      />
    </Card>
  );
}

function ErasureEffects({ preview }) {
  const { t } = useTranslation();
  const { currency } = useCurrentProperty();
  const { reservationCount, deletedEntryCount, retainedEntryCount } = preview;
  return (
    <>
      <Effect text={t('personalData.effects.profile')} />
      {reservationCount > 0 && (
        <Effect text={t('personalData.effects.reservations', { count: reservationCount })} />
      )}
      {deletedEntryCount > 0 && (
        <Effect text={t('personalData.effects.deletedEntries', { count: deletedEntryCount })} />
      )}
      {retainedEntryCount > 0 && (
        <Effect
          isKept
          text={t('personalData.effects.retainedEntries', {
            count: retainedEntryCount,
            date: formatDate(preview.retainedUntil, 'dayMonthWithYear'),
          })}
        />
      )}
      <Effect isKept text={t('personalData.effects.amounts')} />
      {deletedEntryCount > 0 && !preview.isRetentionKnown && (
        <Notice tint="amber" message={t('personalData.unknownRetention')} />
      )}
      {OPEN_AMOUNT_NAMES.filter((name) => preview[name] > 0).map((name) => (
        <Notice
          key={name}
          tint="amber"
          message={t(`personalData.${name}`, { amount: formatMoney(preview[name], currency) })}
        />
      ))}
    </>
  );
}

function Effect({ text, isKept = false }) {
  return (
    <Row gap="md" style={styles.effect}>
      <Icon name={isKept ? 'lock-outline' : 'close'} color={isKept ? 'textSecondary' : 'red'} />
      <Text>{text}</Text>
    </Row>
  );
}

function PersonalDataSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ effect: { alignItems: 'flex-start' } });
