import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAction, showErrorToast, showSuccessToast } from '../../../components';
import { removeMember } from '../../../services/team';
import { useCurrentUser } from '../../../stores/sessionStore';
import { getErrorMessage } from '../../../utils/errorMessages';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { PROPERTIES_QUERY_KEY } from '../../properties/hooks/usePropertiesQuery';

export function useLeaveProperty() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const currentProperty = useCurrentProperty();
  const mutation = useMutation({
    mutationFn: (property) => removeMember(property.id, user.id),
    onSuccess(_response, property) {
      queryClient.setQueryData(PROPERTIES_QUERY_KEY, (properties) =>
        properties.filter(({ id }) => id !== property.id),
      );
      showSuccessToast(t('team.leave.done', { propertyName: property.name }));
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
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
