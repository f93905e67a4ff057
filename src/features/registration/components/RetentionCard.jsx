import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  confirmAction,
  ErrorNotice,
  Notice,
  showSuccessToast,
  Text,
} from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildGuestDataErasure } from '../../../queries/registration';
import { useCurrentProperty } from '../../../session/currentProperty';

export function RetentionCard({ retention }) {
  const { t } = useTranslation();
  const propertyId = useCurrentProperty().id;
  const { lastYear, hasExpiredData, expiredGuestCount, expiredBookerCount } = retention;
  const mutation = useWrite({
    ...buildGuestDataErasure(),
    onSuccess: () => showSuccessToast(t('retention.erased')),
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      icon: 'delete-clock-outline',
      title: t('retention.question', { year: lastYear }),
      message: t('retention.consequences'),
      confirmLabel: t('retention.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ propertyId, lastYear });
  }

  function describeExpiredData() {
    const guestText = t('retention.expired', { count: expiredGuestCount, year: lastYear });
    if (!expiredBookerCount) return guestText;
    const bookerText = t('retention.expiredBookers', { count: expiredBookerCount });
    return expiredGuestCount > 0 ? `${guestText} ${bookerText}` : bookerText;
  }

  return (
    <Card title={t('retention.title')}>
      <Text variant="secondary" color="textSecondary">
        {t('retention.rule')}
      </Text>
      {hasExpiredData ? (
        <>
          <Notice tint="amber" message={describeExpiredData()} />
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('retention.erase')}
            icon="delete-clock-outline"
            variant="dangerTinted"
            requiresConnection
            isLoading={mutation.isPending}
            onPress={confirmErasure}
          />
        </>
      ) : (
        <Notice tint="green" message={t('retention.nothingExpired')} />
      )}
    </Card>
  );
}
