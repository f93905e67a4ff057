import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow } from '../components';
import { useCurrentProperty } from './currentProperty';
import { playSelectionHaptic } from '../device/haptics';
import { selectProperty } from '../stores/preferencesStore';
import { getCountryName } from '../utils/countries';
import { joinDetails } from '../utils/text';

/** A row that makes `property` the current one, and then calls `onSelect`. */
export function PropertyOption({ property, onSelect }) {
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
      subtitle={joinDetails(t(`roles.${property.role}`), getCountryName(property.countryCode))}
      trailing={isCurrent ? <Icon name="check-circle" size={22} color="primary" /> : null}
      onPress={switchProperty}
    />
  );
}
