import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberActions } from './MemberActions';
import { RolePill } from './RolePill';
import { Avatar, Icon, ListRow, Row, Sheet } from '../../../components';
import { useCurrentUser } from '../../../stores/sessionStore';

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
        subtitleLineCount={1}
        trailing={
          <Row gap="xs">
            <RolePill role={member.role} />
            <Icon name="chevron-right" size={22} />
          </Row>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={name} subtitle={member.email}>
        <MemberActions member={member} isCurrentUser={isCurrentUser} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
