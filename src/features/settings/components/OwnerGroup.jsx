import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PropertiesRow } from './PropertiesRow';
import { IconTile, ListRow, SettingsGroup } from '../../../components';
import { useTeamQuery } from '../../../queries/team';
import { useUnitsQuery } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';
import { ChannelsRow } from '../../feeds/components/ChannelsRow';
import { isInSlovenia, isRegistrationSetUp } from '../../registration/registrationStatus';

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
      <ListRow
        leading={<IconTile icon="tag-outline" />}
        title={t('prices.title')}
        onPress={() => navigation.navigate('Prices')}
      />
      <ListRow
        leading={<IconTile icon="tag-multiple-outline" />}
        title={t('extras.title')}
        onPress={() => navigation.navigate('Extras')}
      />
      <ChannelsRow />
      <ListRow
        leading={<IconTile icon="web" />}
        title={t('bookingPage.title')}
        onPress={() => navigation.navigate('BookingPage')}
      />
      <ListRow
        leading={<IconTile icon="account-group-outline" />}
        title={t('settings.team')}
        value={team?.members.length}
        onPress={() => navigation.navigate('Team')}
      />
      <ListRow
        leading={<IconTile icon="receipt-text-outline" />}
        title={t('billPdf.profile.title')}
        onPress={() => navigation.navigate('BillingProfile')}
      />
      <ListRow
        leading={<IconTile icon="cellphone-link" />}
        title={t('hostProfile.title')}
        onPress={() => navigation.navigate('HostProfile')}
      />
      <ListRow
        leading={<IconTile icon="message-text-outline" />}
        title={t('messages.settings.title')}
        onPress={() => navigation.navigate('MessageSettings')}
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

function getStateName(property) {
  if (!isRegistrationSetUp(property)) return 'notSetUp';
  return property.registrationEnabled ? 'on' : 'off';
}

function RegistrationSettingsRow({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="shield-check-outline" />}
      title={t('registration.title')}
      value={t(`registration.states.${getStateName(property)}`)}
      onPress={() => navigation.navigate('RegistrationSettings')}
    />
  );
}
