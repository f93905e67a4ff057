import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, ListRow, OfflineNotice } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { BillDetailsRow } from '../../billing/components/BillActions';
import { listEligibleMembers, MEMBER_ACTIONS } from '../memberActions';

const MENU_ACTIONS = ['move', 'change-units', 'undo-check-in', 'unlink', 'cancel'];

/** The group's less frequent actions. `onOpen` takes the name of the GroupSheet to show next. */
export function GroupMenu({ group, onOpen, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function renderRow(name, { icon, tint }) {
    return (
      <ListRow
        key={name}
        leading={<IconTile icon={icon} tint={tint} />}
        title={t(`groups.actions.${name}.title`)}
        disabled={isOffline}
        onPress={() => onOpen(name)}
      />
    );
  }

  return (
    <>
      <OfflineNotice />
      <View>
        {renderRow('link', { icon: 'link-variant', tint: 'blue' })}
        <BillDetailsRow reservationId={group.payerReservationId} onOpen={onClose} />
        {MENU_ACTIONS.filter((action) => listEligibleMembers(group, action).length > 0).map(
          (action) => renderRow(action, MEMBER_ACTIONS[action]),
        )}
      </View>
    </>
  );
}
