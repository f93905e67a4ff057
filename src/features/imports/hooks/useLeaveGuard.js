import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../../components';

/** Asks before the screen is left with a file that has been read but not yet imported. */
export function useLeaveGuard({ step, importMutation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(step !== 'file' && !importMutation.isSuccess, async ({ data }) => {
    const context = importMutation.isPending ? 'running' : undefined;
    const isConfirmed = await confirmAction({
      icon: 'file-import-outline',
      title: t('imports.leave.title', { context }),
      message: t('imports.leave.message', { context }),
      confirmLabel: t('imports.leave.confirm'),
      cancelLabel: t('imports.leave.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
