import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction, showSuccessToast } from '../../../components';
import { playErrorHaptic } from '../../../device/haptics';
import { useAfterSuccess } from '../../../hooks/useAfterSuccess';
import { useWrite } from '../../../hooks/useWrite';
import { buildChannelDeletion } from '../../../queries/channels';

/** `confirmRemoval` asks, deletes `channel` and closes the screen. */
export function useChannelRemoval(channel) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useWrite({
    ...buildChannelDeletion(channel?.id),
    onError: playErrorHaptic,
  });

  useAfterSuccess(removal, () => {
    showSuccessToast(t('channels.remove.done'));
    navigation.goBack();
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      title: t('channels.remove.title', { name: channel.name }),
      message: t('channels.remove.message'),
      confirmLabel: t('channels.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return { removal, confirmRemoval };
}
