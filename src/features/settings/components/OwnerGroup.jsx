import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PropertiesRow } from './PropertiesRow';
import { IconTile, ListRow, SettingsGroup } from '../../../components';
import { ChannelsRow } from '../../feeds/components/ChannelsRow';
import { useCurrentProperty } from '../../properties/hooks/useCurrentProperty';
import { useUnitsQuery } from '../../properties/hooks/useUnitsQuery';
import { RegistrationSettingsRow } from '../../registration/components/RegistrationSettingsRow';
import { isInSlovenia } from '../../registration/registrationStatus';
import { useTeamQuery } from '../../team/hooks/useTeamQuery';

export function OwnerGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const { data: units } = useUnitsQuery();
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
      <ChannelsRow />
      <ListRow
        leading={<IconTile icon="account-group-outline" />}
        title={t('settings.team')}
        value={team?.members.length}
        onPress={() => navigation.navigate('Team')}
      />
      {isInSlovenia(property) && <RegistrationSettingsRow property={property} />}
      <ListRow
        leading={<IconTile icon="file-import-outline" />}
        title={t('imports.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </SettingsGroup>
  );
}
