import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PropertiesRow } from './PropertiesRow';
import { SettingsGroup } from './SettingsGroup';
import { IconTile, ListRow } from '../../../components';
import { useChannelsQuery } from '../../channels/hooks/useChannelsQuery';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useUnitsQuery } from '../../properties/hooks/useUnitsQuery';
import { useTeamQuery } from '../../team/hooks/useTeamQuery';

export function OwnerGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const { data: units } = useUnitsQuery();
  const { data: channels } = useChannelsQuery();
  const { data: team } = useTeamQuery();
  return (
    <SettingsGroup title={property.name}>
      <PropertiesRow />
      <ListRow
        leading={<IconTile icon="door" />}
        title={t('units.title')}
        value={units?.filter((unit) => unit.active).length}
        onPress={() => navigation.navigate('Units')}
      />
      <ListRow
        leading={<IconTile icon="sync" />}
        title={t('channels.title')}
        value={channels?.length}
        onPress={() => navigation.navigate('Channels')}
      />
      <ListRow
        leading={<IconTile icon="account-group-outline" />}
        title={t('settings.team')}
        value={team?.members.length}
        onPress={() => navigation.navigate('Team')}
      />
    </SettingsGroup>
  );
}
