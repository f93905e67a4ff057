import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { useIsOffline } from '../../../stores/connectionStore';
import { useLeaveProperty } from '../hooks/useLeaveProperty';

export function LeavePropertyRow() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { confirmLeaving, isLeaving } = useLeaveProperty();
  return (
    <ListRow
      leading={<IconTile icon="door-open" tint="red" />}
      title={t('team.leave.action')}
      titleColor="danger"
      trailing={null}
      disabled={isOffline || isLeaving}
      onPress={confirmLeaving}
    />
  );
}
