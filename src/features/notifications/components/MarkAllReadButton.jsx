import { useTranslation } from 'react-i18next';

import { showToastForError, TextButton } from '../../../components';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { playSuccessHaptic } from '../../../device/haptics';
import { useWrite } from '../../../hooks/useWrite';
import { buildAllNotificationsRead, useUnreadCount } from '../../../queries/notifications';

export function MarkAllReadButton() {
  const { t } = useTranslation();
  const { tray } = useDeviceServices().pushService;
  const { unreadCount } = useUnreadCount();
  const mutation = useWrite({
    ...buildAllNotificationsRead(),
    onSuccess() {
      playSuccessHaptic();
      tray.dismissAlerts();
    },
    onError: showToastForError,
  });
  if (unreadCount === 0) return null;

  return (
    <TextButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      isInline
      requiresConnection
      disabled={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
