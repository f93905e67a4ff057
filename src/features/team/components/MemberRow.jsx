import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberActions } from './MemberActions';
import { RolePill } from './RolePill';
import { Avatar, ListRow, Sheet } from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';

const MIN_EMAIL_WIDTH = 160;

export function MemberRow({ member }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCurrentUser = useCurrentUser().id === member.userId;
  const name = member.displayName;
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        leading={<Avatar name={name} tint={isCurrentUser ? 'green' : undefined} />}
        title={isCurrentUser ? t('team.currentUserName', { name }) : name}
        subtitle={member.email}
        isSubtitleSingleLine
        minTextWidth={MIN_EMAIL_WIDTH}
        accessory={<RolePill role={member.role} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={name} subtitle={member.email}>
        <MemberActions member={member} isCurrentUser={isCurrentUser} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
