import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup } from '../../../components';
import { useIsOwner } from '../../properties/hooks/useCurrentProperty';

const STEPS = [
  { name: 'import', icon: 'file-import-outline', tint: 'blue', routeName: 'Import' },
  { name: 'channels', icon: 'sync', tint: 'purple', routeName: 'Channels' },
  { name: 'rates', icon: 'tag-outline', tint: 'amber', routeName: 'BulkEdit' },
  { name: 'team', icon: 'account-group-outline', tint: 'green', routeName: 'Team' },
];

/** Leads an owner to the set-up screens until the property has a reservation. */
export function FirstSteps({ dashboard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  if (!isOwner || dashboard.newestReservations.length > 0) return null;

  return (
    <SettingsGroup title={t('dashboard.firstSteps.title')}>
      {STEPS.map(({ name, icon, tint, routeName }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} tint={tint} />}
          title={t(`dashboard.firstSteps.${name}.title`)}
          subtitle={t(`dashboard.firstSteps.${name}.hint`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </SettingsGroup>
  );
}
