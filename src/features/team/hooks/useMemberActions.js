import { useTranslation } from 'react-i18next';

import { confirmAction, showSuccessToast } from '../../../components';
import { useWrite } from '../../../hooks/useWrite';
import { buildMemberRemoval, buildRoleChange } from '../../../queries/team';
import { useCurrentProperty } from '../../../session/currentProperty';

export function useRoleChange(member, onDone) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const mutation = useWrite({
    ...buildRoleChange(property.id, member.userId),
    onSuccess() {
      showSuccessToast(t('team.roleChange.done'));
      onDone();
    },
  });

  async function confirmRoleChange(role) {
    if (role === member.role) return;
    const isConfirmed = await confirmAction({
      icon: 'account-switch-outline',
      title: t(`team.roleChange.title.${role}`, { name: member.displayName }),
      message: t(`team.roleDescriptions.${role}`),
      confirmLabel: t('team.roleChange.confirm'),
    });
    if (isConfirmed) mutation.mutate(role);
  }

  return { mutation, confirmRoleChange };
}

export function useMemberRemoval(member, onDone) {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const mutation = useWrite({
    ...buildMemberRemoval(property.id, member.userId),
    onSuccess() {
      showSuccessToast(t('team.remove.done'));
      onDone();
    },
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      icon: 'account-remove-outline',
      title: t('team.remove.title', { name: member.displayName }),
      message: t('team.remove.message', { propertyName: property.name }),
      confirmLabel: t('team.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { mutation, confirmRemoval };
}
