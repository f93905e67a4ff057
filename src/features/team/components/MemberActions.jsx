import { useTranslation } from 'react-i18next';

import { RoleOptions, RoleRow } from './RoleOptions';
import { Button, ErrorNotice, Notice } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { useLeaveProperty } from '../hooks/useLeaveProperty';
import { useMemberRemoval, useRoleChange } from '../hooks/useMemberActions';

export function MemberActions({ member, isCurrentUser, onDone }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutation, confirmRoleChange } = useRoleChange(member, onDone);

  if (member.lastOwner) {
    return (
      <>
        <RoleRow memberRole={member.role} />
        <Notice tint="blue" message={t('team.lastOwnerHint')} />
      </>
    );
  }
  return (
    <>
      <RoleOptions
        value={mutation.isPending ? mutation.variables : member.role}
        disabled={isOffline || mutation.isPending}
        onChange={confirmRoleChange}
      />
      <ErrorNotice error={mutation.error} />
      {isCurrentUser ? <LeaveButton /> : <RemoveButton member={member} onDone={onDone} />}
    </>
  );
}

function LeaveButton() {
  const { t } = useTranslation();
  const { confirmLeaving, isLeaving } = useLeaveProperty();
  return (
    <Button
      label={t('team.leave.action')}
      icon="door-open"
      variant="dangerTinted"
      requiresConnection
      isLoading={isLeaving}
      onPress={confirmLeaving}
    />
  );
}

function RemoveButton({ member, onDone }) {
  const { t } = useTranslation();
  const { mutation, confirmRemoval } = useMemberRemoval(member, onDone);
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={t('team.remove.action')}
        icon="account-remove-outline"
        variant="dangerTinted"
        requiresConnection
        isLoading={mutation.isPending}
        onPress={confirmRemoval}
      />
    </>
  );
}
