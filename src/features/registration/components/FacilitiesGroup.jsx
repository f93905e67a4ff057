import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, SettingsGroup, TextButton } from '../../../components';
import { useUnitsQuery } from '../../../queries/units';
import { useCurrentProperty } from '../../../session/currentProperty';

export function FacilitiesGroup({ account, unitFacilities }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const property = useCurrentProperty();
  const { data: units = [] } = useUnitsQuery();

  function describeFacility({ facilityId, nextSerialNumber }) {
    return t('registration.facility.summary', { facilityId, nextSerialNumber });
  }

  function renderUnitRow(unit) {
    const facility = unitFacilities.find(({ unitId }) => unitId === unit.id);
    if (!facility) return null;
    return (
      <ListRow
        key={unit.id}
        leading={<IconTile icon="door" />}
        title={unit.name}
        subtitle={describeFacility(facility)}
        onPress={() => navigation.navigate('UnitFacilityForm', { facility })}
      />
    );
  }

  return (
    <SettingsGroup title={t('registration.facility.title')}>
      <ListRow
        leading={<IconTile icon="home-city-outline" />}
        title={property.name}
        subtitle={describeFacility(account)}
        onPress={() => navigation.navigate('RegistrationAccountForm', { account })}
      />
      {units.map(renderUnitRow)}
      <TextButton
        icon="plus"
        label={t('registration.facility.addUnit')}
        requiresConnection
        onPress={() => navigation.navigate('UnitFacilityForm')}
      />
    </SettingsGroup>
  );
}
