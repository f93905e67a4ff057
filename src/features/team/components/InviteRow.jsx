import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodePanel } from './InviteCodePanel';
import { Button, ErrorNotice, IconTile, ListRow, Notice, Sheet, Text } from '../../../components';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { formatDate } from '../../../utils/dateFormats';
import { useInviteActions } from '../hooks/useInviteActions';

function getStatusKey({ expired, isUndeliverable }) {
  if (expired) return 'team.inviteExpired';
  return isUndeliverable ? 'team.inviteUndeliverable' : 'team.inviteExpires';
}

export function InviteRow({ invite }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompactLayout();
  const closeSheet = () => setIsSheetOpen(false);
  const hasProblem = invite.expired || invite.isUndeliverable;
  const status = t(getStatusKey(invite), {
    role: t(`roles.${invite.role}`),
    date: formatDate(invite.expiresAt),
  });

  return (
    <>
      <ListRow
        leading={
          !isCompact && (
            <IconTile
              icon={hasProblem ? 'email-alert-outline' : 'email-outline'}
              tint={hasProblem ? 'red' : 'amber'}
              size={44}
              isRound
            />
          )
        }
        title={invite.email}
        isTitleSingleLine
        subtitle={status}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={invite.email} subtitle={status}>
        <InviteActions invite={invite} onRevoked={closeSheet} />
      </Sheet>
    </>
  );
}

function InviteActions({ invite, onRevoked }) {
  const { t } = useTranslation();
  const { resendMutation, revokeMutation, confirmRevocation } = useInviteActions(invite, onRevoked);

  if (resendMutation.isSuccess) {
    return (
      <>
        <Notice tint="green" message={t('team.resend.done')} />
        <InviteCodePanel invite={resendMutation.data} />
      </>
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('team.resend.hint')}</Text>
      <ErrorNotice error={resendMutation.error ?? revokeMutation.error} />
      <Button
        label={t('team.resend.action')}
        icon="email-fast-outline"
        requiresConnection
        isLoading={resendMutation.isPending}
        onPress={() => resendMutation.mutate()}
      />
      <Button
        label={t('team.revoke.action')}
        icon="email-remove-outline"
        variant="dangerTinted"
        requiresConnection
        isLoading={revokeMutation.isPending}
        onPress={confirmRevocation}
      />
    </>
  );
}
