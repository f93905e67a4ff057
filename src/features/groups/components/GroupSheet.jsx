import { useTranslation } from 'react-i18next';

import { GroupHoldForm } from './GroupHoldForm';
import { GroupMenu } from './GroupMenu';
import { LinkableStays } from './LinkableStays';
import { MemberActionForm } from './MemberActionForm';
import { NameForm } from './NameForm';
import { UnitChangeForm } from './UnitChangeForm';
import { Sheet } from '../../../components';

const CONTENTS_BY_ACTION = {
  menu: GroupMenu,
  link: LinkableStays,
  rename: NameForm,
  'change-units': UnitChangeForm,
  'extend-hold': GroupHoldForm,
};

/** `action` is a key of CONTENTS_BY_ACTION or MEMBER_ACTIONS. Its content gets all the props. */
export function GroupSheet({ isOpen, ...props }) {
  const { t } = useTranslation();
  const { action, group, onClose } = props;
  const Content = CONTENTS_BY_ACTION[action] ?? MemberActionForm;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`groups.actions.${action}.title`)}
      subtitle={group.name}
    >
      <Content key={action} {...props} />
    </Sheet>
  );
}
