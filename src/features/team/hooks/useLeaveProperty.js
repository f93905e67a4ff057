import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction, showSuccessToast, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { removeLeftProperty } from '../../../queries/revokedAccess';
import { buildMemberRemoval } from '../../../queries/team';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useCurrentUser } from '../../../stores/sessionStore';

export function useLeaveProperty() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const currentProperty = useCurrentProperty();
  const mutation = useWrite({
    ...buildMemberRemoval(user.id),
    onSuccess(_response, property) {
      removeLeftProperty(queryClient, property.id);
      showSuccessToast(t('team.leave.done', { propertyName: property.name }));
    },
    onError: showToastForError,
  });

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      icon: 'door-open',
      title: t('team.leave.title', { propertyName: currentProperty.name }),
      message: t('team.leave.message'),
      confirmLabel: t('team.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(currentProperty);
  }

  return { confirmLeaving, isLeaving: mutation.isPending };
}
