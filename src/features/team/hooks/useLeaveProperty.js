import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction, showToastForError } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildPropertyRemoval } from '../../../queries/revokedAccess';
import { buildMemberRemoval } from '../../../queries/team';
import { useCurrentProperty } from '../../../session/currentProperty';
import { useCurrentUser } from '../../../stores/sessionStore';

export function useLeaveProperty() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const { id: propertyId, name: propertyName } = useCurrentProperty();
  const mutation = useWrite({
    ...buildPropertyRemoval(queryClient, buildMemberRemoval(propertyId, user.id), {
      propertyId,
      successMessage: t('team.leave.done', { propertyName }),
    }),
    onError: showToastForError,
  });

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      icon: 'door-open',
      title: t('team.leave.title', { propertyName }),
      message: t('team.leave.message'),
      confirmLabel: t('team.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { confirmLeaving, isLeaving: mutation.isPending };
}
