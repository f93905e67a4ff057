import { useTranslation } from 'react-i18next';

import { SettingsRow } from './SettingsRow';
import { ListCard, SettingsGroup } from '../../../components';
import { usePropertiesQuery } from '../../../queries/properties';
import { useTeamQuery } from '../../../queries/team';
import { useUnitsQuery } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';
import { ChannelsRow } from '../../feeds/components/ChannelsRow';
import { isInSlovenia, isRegistrationSetUp } from '../../registration/registrationStatus';
import { LeavePropertyRow } from '../../team/components/LeavePropertyRow';

function getRegistrationState(property) {
  if (!isRegistrationSetUp(property)) return 'notSetUp';
  return property.registrationEnabled ? 'on' : 'off';
}

export function OwnerGroups() {
  const { t } = useTranslation();
  const property = useCurrentProperty();
  const { data: units } = useUnitsQuery();
  const { data: team } = useTeamQuery();
  return (
    <>
      <SettingsGroup title={property.name}>
        <SettingsRow
          icon="home-edit-outline"
          title={t('properties.details')}
          subtitle={t('settings.hints.details')}
          screenName="EditProperty"
          screenParams={{ propertyId: property.id }}
        />
        <SettingsRow
          icon="door"
          title={t('units.title')}
          value={units?.filter((unit) => unit.active).length}
          screenName="Units"
        />
        <SettingsRow
          icon="tag-outline"
          title={t('prices.title')}
          subtitle={t('settings.hints.prices')}
          screenName="Prices"
        />
        <ChannelsRow />
        <SettingsRow
          icon="cellphone-link"
          title={t('settings.guests')}
          subtitle={t('settings.hints.guests')}
          screenName="GuestSettings"
        />
        {isInSlovenia(property) && (
          <SettingsRow
            icon="shield-check-outline"
            title={t('registration.title')}
            subtitle={t('settings.hints.registration')}
            value={t(`registration.states.${getRegistrationState(property)}`)}
            screenName="RegistrationSettings"
          />
        )}
        <SettingsRow
          icon="account-group-outline"
          title={t('settings.team')}
          value={team?.members.length}
          screenName="Team"
        />
      </SettingsGroup>
      <ListCard>
        <SettingsRow icon="file-import-outline" title={t('imports.title')} screenName="Import" />
        <PropertiesRow />
      </ListCard>
    </>
  );
}

/** For staff and cleaners. */
export function MemberGroup() {
  const property = useCurrentProperty();
  return (
    <SettingsGroup title={property.name}>
      <PropertiesRow />
      <LeavePropertyRow />
    </SettingsGroup>
  );
}

function PropertiesRow() {
  const { t } = useTranslation();
  const { data: properties } = usePropertiesQuery();
  return (
    <SettingsRow
      icon="home-city-outline"
      title={t('properties.title')}
      value={properties?.length}
      screenName="Properties"
    />
  );
}
