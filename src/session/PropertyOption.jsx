import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow } from '../components';
import { useCurrentProperty } from './currentProperty';
import { playSelectionHaptic } from '../device/haptics';
import { selectProperty } from '../stores/preferencesStore';
import { getCountryName } from '../utils/countries';
import { formatPercentage } from '../utils/numberFormats';
import { joinDetails } from '../utils/text';

function describeDay(t, { arrivalCount, departureCount, freeUnitCount, occupancyPct }) {
  const movements = joinDetails(
    t('properties.day.arrivals', { count: arrivalCount }),
    t('properties.day.departures', { count: departureCount }),
  );
  const night = joinDetails(
    t('properties.day.occupancy', { percentage: formatPercentage(occupancyPct, 0) }),
    t('properties.day.freeUnits', { count: freeUnitCount }),
  );
  return `${movements}\n${night}`;
}

/**
 * A row that makes `property` the current one, and then calls `onSelect`. The optional `day` is
 * its PropertyDay.
 */
export function PropertyOption({ property, day, onSelect }) {
  const { t } = useTranslation();
  const isCurrent = useCurrentProperty()?.id === property.id;

  function switchProperty() {
    playSelectionHaptic();
    selectProperty(property.id);
    onSelect?.();
  }

  return (
    <ListRow
      role="radio"
      aria-checked={isCurrent}
      leading={<IconTile icon="home-city-outline" tint={isCurrent ? 'green' : 'grey'} size={44} />}
      title={property.name}
      subtitle={
        day
          ? describeDay(t, day)
          : joinDetails(t(`roles.${property.role}`), getCountryName(property.countryCode))
      }
      trailing={isCurrent ? <Icon name="check-circle" size={22} color="primary" /> : null}
      onPress={switchProperty}
    />
  );
}
